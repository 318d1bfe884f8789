import { model, Schema } from 'mongoose';
import { uuidField } from './fields.ts';

export interface PasskeyRecord {
  _id: string;
  userId: string;
  credentialId: string;
  /** In base64url. */
  publicKey: string;
  counter: number;
  createdAt: Date;
  lastUsedAt: Date | null;
}

const schema = new Schema<PasskeyRecord>(
  {
    _id: uuidField,
    userId: { type: String, required: true, index: true },
    credentialId: { type: String, required: true, unique: true },
    publicKey: { type: String, required: true },
    counter: { type: Number, required: true },
    createdAt: { type: Date, required: true },
    lastUsedAt: { type: Date, default: null },
  },
  { versionKey: false },
);

export const Passkey = model<PasskeyRecord>('Passkey', schema);
