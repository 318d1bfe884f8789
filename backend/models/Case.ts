import { model, Schema } from 'mongoose';

/** Where moderation of one member stands. */
interface CaseRecord {
  /** The member's id. */
  _id: string;
  /** Rises with each report and each moderator's action, so that nobody acts on a stale view. */
  version: number;
  /** Suspended by the count of reports, and not yet reviewed. */
  autoSuspended: boolean;
}

const schema = new Schema<CaseRecord>(
  { _id: String, version: { type: Number, default: 0 }, autoSuspended: { type: Boolean, default: false } },
  { versionKey: false },
);

schema.index({ autoSuspended: 1, _id: 1 }, { partialFilterExpression: { autoSuspended: true } });

export const Case = model<CaseRecord>('Case', schema);
