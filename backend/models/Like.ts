import type { LikeKind } from '@audio-dating/contracts/discover';
import { model, Schema } from 'mongoose';
import { uuidField } from './fields.ts';

export interface LikeRecord {
  _id: string;
  fromUser: string;
  toUser: string;
  kind: LikeKind;
  createdAt: Date;
}

const schema = new Schema<LikeRecord>(
  {
    _id: uuidField,
    fromUser: { type: String, required: true },
    toUser: { type: String, required: true },
    kind: { type: String, required: true },
    createdAt: { type: Date, required: true },
  },
  { versionKey: false },
);

schema.index({ fromUser: 1, toUser: 1 }, { unique: true });
schema.index({ toUser: 1 });

export const Like = model<LikeRecord>('Like', schema);
