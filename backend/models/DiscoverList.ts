import { model, Schema } from 'mongoose';

/** The order in which one visit to Discover shows members. It only grows, so its pages never shift. */
export interface DiscoverListRecord {
  _id: string;
  viewerId: string;
  memberIds: string[];
  usedAt: Date;
}

const KEEP_SEC = 24 * 60 * 60;

const schema = new Schema<DiscoverListRecord>(
  { _id: String, viewerId: String, memberIds: [String], usedAt: Date },
  { versionKey: false },
);

schema.index({ usedAt: 1 }, { expireAfterSeconds: KEEP_SEC });

export const DiscoverList = model<DiscoverListRecord>('DiscoverList', schema);
