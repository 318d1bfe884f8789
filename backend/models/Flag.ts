import type { FlagKind } from '@audio-dating/contracts/staff';
import { model, Schema } from 'mongoose';

/** Text that screening picked out for a moderator. */
export interface FlagRecord {
  /** A digest of the author, place and text, so that what was reviewed is not raised again. */
  _id: string;
  memberId: string;
  kind: FlagKind;
  source: 'profile' | 'message';
  /** Blank once reviewed. */
  text: string;
  open: boolean;
  createdAt: Date;
}

const schema = new Schema<FlagRecord>(
  {
    _id: String,
    memberId: String,
    kind: String,
    source: String,
    text: String,
    open: Boolean,
    createdAt: Date,
  },
  { versionKey: false },
);

schema.index({ memberId: 1, open: 1 });
schema.index({ open: 1, createdAt: 1 });

export const Flag = model<FlagRecord>('Flag', schema);
