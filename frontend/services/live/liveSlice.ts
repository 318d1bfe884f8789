import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../../store';
import { NOT_LIVE, type LiveView } from './liveView';

const slice = createSlice({
  name: 'live',
  initialState: NOT_LIVE,
  reducers: { liveViewChanged: (_view, action: PayloadAction<LiveView>) => action.payload },
});

declare module '../../store' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface Slices extends WithSlice<typeof slice> {}
}

export const { liveViewChanged } = slice.actions;
export const { selectSlice: selectLiveView } = slice.injectInto(rootReducer);
