import { LiveSeat } from '../../models/LiveSeat.ts';

/**
 * Erases a deleted member's live seat. Their dates and rooms stay: they hold only ids and times, and the other
 * member needs them to report or block.
 */
export async function forgetLive(userId: string): Promise<void> {
  await LiveSeat.deleteOne({ _id: userId });
}
