import { ageAt } from '@audio-dating/contracts/age';
import type { VerificationReview } from '@audio-dating/contracts/verification';
import { Media } from '../../models/Media.ts';
import { Profile } from '../../models/Profile.ts';
import { User } from '../../models/User.ts';
import { type PendingReview, Verification } from '../../models/Verification.ts';
import type { Context } from '../context.ts';
import { claimMedia, releaseMedia } from '../media/claim.ts';
import { refreshListing } from '../profiles/listing.ts';
import { notFound, Refusal } from '../refusal.ts';

const REVIEWS_SHOWN = 50;
const PENDING = { 'review.requestedAt': { $exists: true } };

/** Settles verification and erases the member's selfies. After a no, only a moderator can verify them. */
export async function setVerified(ctx: Context, userId: string, verified: boolean): Promise<void> {
  const { matchedCount } = await User.updateOne({ _id: userId, status: { $ne: 'deleted' } }, { verified });
  if (matchedCount === 0) throw notFound('member');
  await refreshListing(ctx, userId);

  await releaseMedia(ctx, await Media.distinct('_id', { ownerId: userId, kind: 'selfie' }));
  if (verified) await Verification.deleteOne({ _id: userId });
  else await Verification.replaceOne({ _id: userId }, { refused: true }, { upsert: true });
  ctx.notify.send(userId, 'account:changed', {});
}

/** Refuses unless the member is an adult who is neither verified nor waiting for a moderator. */
export async function requireUndecided(userId: string): Promise<void> {
  const user = await User.findById(userId).orFail().lean();
  if (!user.birthDate) throw new Refusal(403, 'birth_date_missing', 'Add your birth date first.');
  if (user.verified) throw new Refusal(409, 'already_verified', "You're already verified.");
  if (await Verification.exists({ _id: userId, ...PENDING })) {
    throw new Refusal(409, 'review_pending', 'A moderator is already reviewing your verification.');
  }
}

export async function queueReview(
  ctx: Context,
  userId: string,
  reason: PendingReview['reason'],
  selfieKeys: string[],
): Promise<void> {
  // Otherwise the clean-up of unused uploads could take them before a moderator looks.
  await Media.updateMany({ _id: { $in: selfieKeys } }, { reviewAt: null });
  const review: PendingReview = { reason, requestedAt: ctx.clock.now(), selfieKeys };
  await Verification.updateOne({ _id: userId }, { review, challenge: null }, { upsert: true });
  ctx.notify.send(userId, 'account:changed', {});
}

/** For someone who cannot make the turns, with one plain selfie if they can take one. */
export async function requestReview(ctx: Context, userId: string, selfieKey?: string): Promise<void> {
  await requireUndecided(userId);
  if (selfieKey) await claimMedia(ctx, userId, selfieKey, 'selfie');
  const refused = await Verification.exists({ _id: userId, refused: true });
  await queueReview(ctx, userId, refused ? 'refusedBefore' : 'cannotDo', selfieKey ? [selfieKey] : []);
}

export function countPendingReviews(): Promise<number> {
  return Verification.countDocuments(PENDING);
}

/** The reviews that have waited longest. */
export async function listPendingReviews(ctx: Context): Promise<VerificationReview[]> {
  const waiting = await Verification.find(PENDING)
    .sort({ 'review.requestedAt': 1 })
    .limit(REVIEWS_SHOWN)
    .lean();
  const members = { _id: { $in: waiting.map(({ _id }) => _id) } };
  const [users, profiles] = await Promise.all([User.find(members).lean(), Profile.find(members).lean()]);

  return waiting.flatMap(({ _id: userId, review }) => {
    if (!review) return [];
    const birthDate = users.find(({ _id }) => _id === userId)?.birthDate;
    const profile = profiles.find(({ _id }) => _id === userId);
    return {
      userId,
      firstName: profile?.firstName ?? null,
      age: birthDate ? ageAt(birthDate, ctx.clock.now()) : null,
      reason: review.reason,
      requestedAt: review.requestedAt.toISOString(),
      photoKeys: profile?.photoKeys ?? [],
      selfieKeys: review.selfieKeys,
    };
  });
}

/** Of two moderators on one review, the first decides and the second is told. */
export async function decideReview(ctx: Context, userId: string, verified: boolean): Promise<void> {
  const { modifiedCount } = await Verification.updateOne({ _id: userId, ...PENDING }, { review: null });
  if (modifiedCount === 0) throw new Refusal(409, 'already_decided', 'This review has already been decided.');
  await setVerified(ctx, userId, verified);
}
