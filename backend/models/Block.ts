import { model, Schema } from 'mongoose';
import { uuidField } from './fields.ts';

export interface BlockRecord {
  _id: string;
  blockerId: string;
  blockedId: string;
  /** Set when the block was made from a date, whose partner is never named. */
  dateId: string | null;
  /** Whether the blocked list may show the first name: the blocker knew it, and nothing has hidden it since. */
  named: boolean;
  createdAt: Date;
  /** A lifted block stays stored, so that the two are never paired. */
  liftedAt: Date | null;
}

const schema = new Schema<BlockRecord>(
  {
    _id: uuidField,
    blockerId: { type: String, required: true },
    blockedId: { type: String, required: true },
    dateId: { type: String, default: null },
    named: { type: Boolean, default: false },
    createdAt: { type: Date, required: true },
    liftedAt: { type: Date, default: null },
  },
  { versionKey: false },
);

// A block from a date and one by id stay apart: merging them would tell who the date was with.
schema.index({ blockerId: 1, blockedId: 1, dateId: 1 }, { unique: true });
schema.index({ blockedId: 1 });

export const Block = model<BlockRecord>('Block', schema);
