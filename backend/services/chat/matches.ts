import type { MatchRecord } from '../../models/Match.ts';
import type { Context } from '../context.ts';

/** Makes the pair's one match and sends `match:created`. Safe to repeat or race. Null if they are kept apart or had unmatched. */
export async function createMatch(
  ctx: Context,
  one: string,
  other: string,
  source: MatchRecord['source'],
): Promise<MatchRecord | null> {
  throw new Error('SEAM social');
}
/** The member's match, if it stands and both may still talk; otherwise a refusal. */
export async function requireMatch(
  ctx: Context,
  userId: string,
  matchId: string,
): Promise<{ match: MatchRecord; partnerId: string }> {
  throw new Error('SEAM social');
}
/** Ends the pair's match, if any, and takes the thread from both. It does not touch live calls. */
export async function undoMatch(ctx: Context, one: string, other: string): Promise<void> {
  throw new Error('SEAM social');
}
