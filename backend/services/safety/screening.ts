import type { Context } from '../context.ts';

/** Flags the author for moderators if the text looks like a scam or, on a profile, holds a slur. */
export async function screenText(
  ctx: Context,
  authorId: string,
  text: string,
  source: { kind: 'profile' } | { kind: 'message'; matchId: string },
): Promise<void> {
  /* SEAM safety */
}
