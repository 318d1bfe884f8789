import type { Pose, VerificationReview } from '@audio-dating/contracts/verification';
import { model, Schema } from 'mongoose';

export interface PendingReview {
  reason: VerificationReview['reason'];
  requestedAt: Date;
  selfieKeys: string[];
}

/** Where a member who is not verified stands. It is removed once they are. */
interface VerificationRecord {
  /** The member's id. */
  _id: string;
  challenge: { challengeId: string; poses: Pose[]; expiresAt: Date } | null;
  failedTries: number;
  review: PendingReview | null;
  /** A moderator said no. */
  refused: boolean;
}

const part = { _id: false };

const schema = new Schema<VerificationRecord>(
  {
    _id: String,
    challenge: {
      type: new Schema({ challengeId: String, poses: [String], expiresAt: Date }, part),
      default: null,
    },
    failedTries: { type: Number, default: 0 },
    review: {
      type: new Schema({ reason: String, requestedAt: Date, selfieKeys: [String] }, part),
      default: null,
    },
    refused: { type: Boolean, default: false },
  },
  { versionKey: false },
);

/** Matches the members who are waiting for a moderator. */
export const PENDING = { 'review.requestedAt': { $exists: true } };

schema.index({ 'review.requestedAt': 1 }, { sparse: true });

export const Verification = model<VerificationRecord>('Verification', schema);
