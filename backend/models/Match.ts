import { model, Schema } from 'mongoose';
import { uuidField } from './fields.ts';

export interface MatchRecord {
  _id: string;
  /** In `orderedPair` order. */
  userA: string;
  userB: string;
  source: 'happyHour' | 'discover';
  firstVoiceSent: boolean;
  createdAt: Date;
  /** An ended match stays stored, so that the two are never paired or matched again. */
  unmatchedAt: Date | null;
}

const schema = new Schema<MatchRecord>(
  {
    _id: uuidField,
    userA: { type: String, required: true },
    userB: { type: String, required: true },
    source: { type: String, required: true },
    firstVoiceSent: { type: Boolean, default: false },
    createdAt: { type: Date, required: true },
    unmatchedAt: { type: Date, default: null },
  },
  { versionKey: false },
);

schema.index({ userA: 1, userB: 1 }, { unique: true });

export const Match = model<MatchRecord>('Match', schema);
