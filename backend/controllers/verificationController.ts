import {
  reviewRequestSchema,
  selfieAttemptSchema,
  verifiedSchema,
} from '@audio-dating/contracts/accountSchemas';
import type { Page } from '@audio-dating/contracts/api';
import { idSchema } from '@audio-dating/contracts/text';
import type { SelfieChallenge, SelfieResult, VerificationReview } from '@audio-dating/contracts/verification';
import { checkSelfies, issueChallenge } from '../services/accounts/selfie/selfieCheck.ts';
import {
  decideReview,
  listPendingReviews,
  requestReview,
  setVerified,
} from '../services/accounts/verification.ts';
import { parse } from '../services/refusal.ts';
import { refuseOwnCase } from '../services/staff/actions.ts';
import { recordStaffAction } from '../services/staff/audit.ts';
import type { MemberCall } from './controller.ts';

export function postChallenge({ ctx, userId }: MemberCall): Promise<SelfieChallenge> {
  return issueChallenge(ctx, userId);
}

export function postSelfies({ ctx, req, userId }: MemberCall): Promise<SelfieResult> {
  return checkSelfies(ctx, userId, parse(selfieAttemptSchema, req.body));
}

export async function postReviewRequest({ ctx, req, userId }: MemberCall): Promise<SelfieResult> {
  await requestReview(ctx, userId, parse(reviewRequestSchema, req.body).selfieKey);
  return { outcome: 'pending' };
}

export async function getReviews({ ctx }: MemberCall): Promise<Page<VerificationReview>> {
  return { items: await listPendingReviews(ctx) };
}

async function decide(
  { ctx, req, userId }: MemberCall,
  apply: typeof setVerified,
): Promise<{ verified: boolean }> {
  const { verified } = parse(verifiedSchema, req.body);
  const memberId = parse(idSchema.label('id'), req.params.id);
  refuseOwnCase(userId, memberId);
  await apply(ctx, memberId, verified);
  await recordStaffAction(ctx, userId, verified ? 'verify' : 'unverify', { memberId });
  return { verified };
}

export function putReviewDecision(call: MemberCall): Promise<{ verified: boolean }> {
  return decide(call, decideReview);
}

export function putVerified(call: MemberCall): Promise<{ verified: boolean }> {
  return decide(call, setVerified);
}
