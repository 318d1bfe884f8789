import type { Page } from '@audio-dating/contracts/api';
import type { MatchSummary } from '@audio-dating/contracts/chat';
import { Match, matchesOf } from '../../models/Match.ts';
import { requireThread } from './matches.ts';
import { toMatchSummaries } from './views.ts';

const PAGE_SIZE = 30;

/** The time and id of the last match on the page before. */
export const MATCHES_CURSOR = /^\d{1,15}\.[\da-f-]{36}$/;

function after(cursor: string): object {
  const [time, id] = cursor.split('.');
  const at = new Date(Number(time));
  return { lastActivityAt: { $lte: at }, $nor: [{ lastActivityAt: at, _id: { $gte: id } }] };
}

/** The member's matches, the latest activity first. */
export async function listMatches(userId: string, cursor?: string): Promise<Page<MatchSummary>> {
  const rest = { unmatchedAt: null, ...(cursor && after(cursor)) };
  const found = await Match.find({ $or: matchesOf(userId).$or.map((side) => ({ ...side, ...rest })) })
    .sort({ lastActivityAt: -1, _id: -1 })
    .limit(PAGE_SIZE + 1)
    .lean();
  const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
  return {
    items: await toMatchSummaries(userId, found.slice(0, PAGE_SIZE)),
    next: last && `${last.lastActivityAt.getTime()}.${last._id}`,
  };
}

export async function showMatch(userId: string, matchId: string): Promise<MatchSummary | undefined> {
  const { match } = await requireThread(userId, matchId);
  const [summary] = await toMatchSummaries(userId, [match]);
  return summary;
}
