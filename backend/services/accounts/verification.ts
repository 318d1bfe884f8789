import { User } from '../../models/User.ts';
import type { Context } from '../context.ts';
import { refreshListing } from '../profiles/listing.ts';
import { notFound } from '../refusal.ts';

export async function setVerified(ctx: Context, userId: string, verified: boolean): Promise<void> {
  const { matchedCount } = await User.updateOne({ _id: userId, status: { $ne: 'deleted' } }, { verified });
  if (matchedCount === 0) throw notFound('member');
  await refreshListing(ctx, userId);
  ctx.notify.send(userId, 'account:changed', {});
}
