import { undoMatch } from '../chat/matches.ts';
import type { Context } from '../context.ts';

/** Ends whatever the two have: a date, a Reveal, a room and a match. The cause must be stored already. */
export async function endContact(
  ctx: Context,
  userId: string,
  otherId: string,
  cause: 'reported' | 'blocked',
): Promise<void> {
  await ctx.live.separate(userId, otherId, cause);
  await undoMatch(ctx, userId, otherId);
}
