import type { IsoTime } from './api.ts';

/** Where the member looks. Left and right are their own. */
export type Pose = 'ahead' | 'left' | 'right';

export const SELFIE = { poses: 5, validSec: 180, tries: 3 } as const;

/** `POST /me/verification/challenge`: the order of poses to photograph. It works once. */
export interface SelfieChallenge {
  challengeId: string;
  poses: Pose[];
  expiresAt: IsoTime;
}

/** The body of `POST /me/verification`: one uploaded selfie for each pose, in order. */
export interface SelfieAttempt {
  challengeId: string;
  selfieKeys: string[];
}

export type SelfieResult =
  { outcome: 'verified' | 'pending' } | { outcome: 'failed'; message: string; triesLeft: number };

/** An item of `GET /staff/verifications`. */
export interface VerificationReview {
  userId: string;
  firstName: string | null;
  age: number | null;
  /** `refusedBefore`: once a moderator has said no, only a moderator can say yes. */
  reason: 'failedTries' | 'cannotDo' | 'refusedBefore';
  requestedAt: IsoTime;
  photoKeys: string[];
  selfieKeys: string[];
}
