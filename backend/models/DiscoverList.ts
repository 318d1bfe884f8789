import { model, Schema } from 'mongoose';

/** The order in which one visit to Discover shows members. It only grows, so its pages never shift. */
interface DiscoverListRecord {
  _id: string;
  viewerId: string;
  memberIds: string[];
  startedAt: Date;
  usedAt: Date;
}

const KEEP_SEC = 24 * 60 * 60;

const schema = new Schema<DiscoverListRecord>(
  { _id: String, viewerId: String, memberIds: [String], startedAt: Date, usedAt: Date },
  { versionKey: false },
);

schema.index({ usedAt: 1 }, { expireAfterSeconds: KEEP_SEC });
schema.index({ viewerId: 1 });
schema.index({ startedAt: 1 });

export const DiscoverList = model<DiscoverListRecord>('DiscoverList', schema);
