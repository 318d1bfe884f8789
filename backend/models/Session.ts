import { model, Schema } from 'mongoose';
import { uuidField } from './fields.ts';

/** One sign-in. Its token works only while this document exists. */
interface SessionRecord {
  _id: string;
  userId: string;
  createdAt: Date;
  expiresAt: Date;
}

const schema = new Schema<SessionRecord>(
  {
    _id: uuidField,
    userId: { type: String, required: true, index: true },
    createdAt: { type: Date, required: true },
    expiresAt: { type: Date, required: true, expires: 0 },
  },
  { versionKey: false },
);

export const Session = model<SessionRecord>('Session', schema);
