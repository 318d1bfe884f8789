import { DiscoverList } from '../../models/DiscoverList.ts';
import { Like } from '../../models/Like.ts';

/** A ranking that was under way at the deletion may still have found the member. */
const IN_FLIGHT_MS = 60_000;

/** Erases a deleted member's likes, the likes of them, and their own stored lists. Safe to repeat. */
export async function forgetDiscover(userId: string): Promise<void> {
  await Like.deleteMany({ $or: [{ fromUser: userId }, { toUser: userId }] });
  await DiscoverList.deleteMany({ viewerId: userId });
}

/**
 * Takes a deleted member's id out of the lists of others. No index can find it, so this is best called a day after
 * the deletion, when few lists that old are left to read.
 */
export async function forgetInLists(userId: string, deletedAt: Date): Promise<void> {
  const startedAt = { $not: { $gt: new Date(deletedAt.getTime() + IN_FLIGHT_MS) } };
  // Blanked, not pulled, so that the places after it stay where others' cursors expect them.
  await DiscoverList.updateMany({ startedAt, memberIds: userId }, { $set: { 'memberIds.$': '' } });
}
