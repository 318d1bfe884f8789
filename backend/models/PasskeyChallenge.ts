import { model, Schema } from 'mongoose';

interface PasskeyChallengeRecord {
  /** The challenge itself. */
  _id: string;
  /** The member who is adding a passkey, or null for a sign-in. */
  userId: string | null;
  expiresAt: Date;
}

const schema = new Schema<PasskeyChallengeRecord>(
  {
    _id: String,
    userId: { type: String, default: null, index: true },
    expiresAt: { type: Date, expires: 0 },
  },
  { versionKey: false },
);

export const PasskeyChallenge = model<PasskeyChallengeRecord>('PasskeyChallenge', schema);
