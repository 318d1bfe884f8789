import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '.';

export type UnsentContent =
  | { type: 'text'; text: string }
  /** `audioKey` is set once the file is uploaded, so that a retry does not upload it again. */
  | { type: 'voice'; fileId: string; durationSec: number; audioKey?: string };

/** A message that the server has not yet accepted. */
export type UnsentMessage = UnsentContent & {
  clientId: string;
  matchId: string;
  /** Why the server turned it down. It then waits for the member to retry or delete it. */
  refusal?: string;
};

const slice = createSlice({
  name: 'outbox',
  initialState: [] as UnsentMessage[],
  reducers: {
    restored: (outbox, { payload }: PayloadAction<UnsentMessage[]>) => [
      ...payload.filter((kept) => !outbox.some(({ clientId }) => clientId === kept.clientId)),
      ...outbox,
    ],
    queued: (outbox, { payload }: PayloadAction<UnsentMessage>) => [...outbox, payload],
    changed: (outbox, { payload }: PayloadAction<UnsentMessage>) =>
      outbox.map((message) => (message.clientId === payload.clientId ? payload : message)),
    removed: (outbox, { payload }: PayloadAction<string>) =>
      outbox.filter(({ clientId }) => clientId !== payload),
  },
});

declare module '.' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface Slices extends WithSlice<typeof slice> {}
}

export const outboxActions = slice.actions;
export const selectOutbox = slice.injectInto(rootReducer).selectSlice;
