import { Block } from '../../models/Block.ts';
import { Report } from '../../models/Report.ts';
import { User, type UserRecord } from '../../models/User.ts';
import type { Context } from '../context.ts';
import { setStanding } from '../safety/standing.ts';

function wasRestricted({ formerStatus }: UserRecord): boolean {
  return formerStatus === 'suspended' || formerStatus === 'banned';
}

/** Whether a deleted account has anything that must apply again at a new sign-up. */
export async function hasAnythingAgainst(former: UserRecord): Promise<boolean> {
  if (former.ageRefused || wasRestricted(former)) return true;
  const found = await Promise.all([
    Block.exists({ blockedId: former._id }),
    Report.exists({ reportedId: former._id }),
  ]);
  return found.some(Boolean);
}

/** Moves what stands against an address's deleted accounts to its present one, if it has one. Safe to repeat. */
export async function carryOver(ctx: Context, emailHash: string): Promise<void> {
  const accounts = await User.find({ emailHash }).lean();
  const present = accounts.find(({ status }) => status !== 'deleted');
  if (!present) return;
  const { _id: userId } = present;

  for (const former of accounts.filter(({ status }) => status === 'deleted')) {
    if (wasRestricted(former) && !(await User.exists({ _id: userId, status: 'banned' }))) {
      await setStanding(ctx, userId, former.notice);
    }
    if (former.ageRefused) await User.updateOne({ _id: userId }, { ageRefused: true });
    await Block.updateMany({ blockedId: former._id, blockerId: { $ne: userId } }, { blockedId: userId });
    // A member has one open report per person, so one that would be a second stays where it is.
    const reporters = await Report.distinct('reporterId', { reportedId: userId, status: 'open' });
    await Report.updateMany(
      { reportedId: former._id, reporterId: { $nin: reporters } },
      { reportedId: userId },
    );
    await User.updateOne({ _id: former._id }, { formerStatus: 'active', notice: null, ageRefused: false });
  }
}
