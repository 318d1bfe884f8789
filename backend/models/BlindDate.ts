import type { Decision } from '@audio-dating/contracts/live';
import { model, Schema } from 'mongoose';
import { type CallSeat, callSeatFields } from './callSeat.ts';
import { uuidField } from './fields.ts';

/** `withheld` is a date that has ended while a report sheet is open. `void` never became a date. */
export type DatePhase = 'connecting' | 'live' | 'withheld' | 'reveal' | 'closed' | 'void';

/** `removed` stands for a block, suspension, ban or deletion. */
export type EndReason = 'timeout' | 'leftA' | 'leftB' | 'reported' | 'dropped' | 'removed';

export interface DateSeat extends CallSeat {
  heard: boolean;
  reportSheetOpen: boolean;
  closingAt: Date | null;
  decision: Decision | 'none';
  /** The member left, or dropped out of, this date in its first seconds. */
  leftEarly: boolean;
}

export interface BlindDateRecord {
  _id: string;
  sessionId: string;
  roomId: string;
  /** In `orderedPair` order. `members` holds the same two, for the index that allows one live date each. */
  userA: string;
  userB: string;
  members: string[];
  seatA: DateSeat;
  seatB: DateSeat;
  phase: DatePhase;
  starter: number;
  startedAt: Date;
  endsAt: Date;
  endedAt: Date | null;
  endReason: EndReason | null;
  endedBy: string | null;
  /** While the phase is `reveal` and until this time, the two may see each other. */
  decideBy: Date | null;
  /** How a closed date turned out. `hidden` had no Reveal, or had it closed early. */
  outcome: 'match' | 'noMatch' | 'hidden' | null;
  /** When the date next needs the server, or null once it and all that follows from it are settled. */
  dueAt: Date | null;
  /** The server that carries its audio and fires its deadlines. */
  host: string;
  version: number;
}

const seat = new Schema<DateSeat>(
  {
    ...callSeatFields,
    heard: Boolean,
    reportSheetOpen: Boolean,
    closingAt: Date,
    decision: String,
    leftEarly: Boolean,
  },
  { _id: false },
);

const schema = new Schema<BlindDateRecord>(
  {
    _id: uuidField,
    sessionId: String,
    roomId: String,
    userA: String,
    userB: String,
    members: [String],
    seatA: seat,
    seatB: seat,
    phase: String,
    starter: Number,
    startedAt: Date,
    endsAt: Date,
    endedAt: Date,
    endReason: String,
    endedBy: String,
    decideBy: Date,
    outcome: String,
    dueAt: Date,
    host: String,
    version: Number,
  },
  { versionKey: false },
);

/** The phases in which a member cannot start another date. */
export const BUSY_PHASES: DatePhase[] = ['connecting', 'live', 'withheld'];

schema.index({ members: 1 }, { unique: true, partialFilterExpression: { phase: { $in: BUSY_PHASES } } });
schema.index(
  { userA: 1, userB: 1 },
  { unique: true, partialFilterExpression: { phase: { $in: [...BUSY_PHASES, 'reveal', 'closed'] } } },
);
schema.index({ userA: 1, userB: 1, phase: 1 });
schema.index({ members: 1, startedAt: -1 });
schema.index({ host: 1, dueAt: 1 }, { partialFilterExpression: { dueAt: { $gt: new Date(0) } } });

export const BlindDate = model<BlindDateRecord>('BlindDate', schema);
