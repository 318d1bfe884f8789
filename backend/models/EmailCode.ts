import { model, Schema } from 'mongoose';

/** The newest sign-in code sent to an address. */
interface EmailCodeRecord {
  /** The keyed hash of the address. */
  _id: string;
  codeHash: string;
  /** One, except that local mode's fixed code works once for each request. */
  usesLeft: number;
  wrongTries: number;
  expiresAt: Date;
}

const schema = new Schema<EmailCodeRecord>(
  {
    _id: String,
    codeHash: String,
    usesLeft: Number,
    wrongTries: Number,
    // Kept an hour longer, so that a late try is told that the code has expired.
    expiresAt: { type: Date, expires: 3600 },
  },
  { versionKey: false },
);

export const EmailCode = model<EmailCodeRecord>('EmailCode', schema);
