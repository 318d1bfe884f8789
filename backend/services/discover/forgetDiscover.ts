import { DiscoverList } from '../../models/DiscoverList.ts';
import { Like } from '../../models/Like.ts';

/** Erases a deleted member's likes, the likes of them, and their place in stored lists. Safe to repeat. */
export async function forgetDiscover(userId: string): Promise<void> {
  await Like.deleteMany({ $or: [{ fromUser: userId }, { toUser: userId }] });
  await DiscoverList.deleteMany({ viewerId: userId });
  // Blanked, not pulled, so that the places after it stay where others' cursors expect them.
  await DiscoverList.updateMany({ memberIds: userId }, { $set: { 'memberIds.$': '' } });
}
