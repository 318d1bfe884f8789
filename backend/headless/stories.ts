import type { HeadlessMember } from './HeadlessMember.ts';

/** Puts two members who fit only each other on a date with audio flowing, and returns its id. */
export async function startDate(one: HeadlessMember, other: HeadlessMember): Promise<string> {
  await Promise.all([one.joinQueue(), other.joinQueue()]);
  const [{ dateId }, theirs] = await Promise.all([one.waitForDate(), other.waitForDate()]);
  if (theirs.dateId !== dateId) throw new Error('The two were paired with others who were still waiting.');
  return dateId;
}

/** Matches two connected members by mutual likes, and returns the match's id. */
export async function matchByLikes(one: HeadlessMember, other: HeadlessMember): Promise<string> {
  const earlier = new Set(one.received('match:created').map(({ matchId }) => matchId));
  await one.ok('POST', '/likes', { toUser: other.id, kind: 'like' });
  await other.ok('POST', '/likes', { toUser: one.id, kind: 'like' });
  return (await one.waitFor('match:created', ({ matchId }) => !earlier.has(matchId))).matchId;
}
