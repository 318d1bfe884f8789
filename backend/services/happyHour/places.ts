import { QUEUE } from '@audio-dating/contracts/limits';
import { BlindDate } from '../../models/BlindDate.ts';
import type { QueuePlace } from '../../models/LiveSeat.ts';
import { seatOf, secondsAfter } from '../live/callRules.ts';
import type { LiveContext } from '../live/liveContext.ts';
import { openSessionFor } from './sessions.ts';

/** What stands in for "this Happy Hour" where it never closes. */
export const ENDLESS_SESSION_SEC = 3600;

/** A place at the back of the queue, or null outside Happy Hour. */
export async function newPlace(live: LiveContext, userId: string): Promise<QueuePlace | null> {
  const session = await openSessionFor(live, userId);
  if (!session) return null;
  const now = live.clock.now();
  const since = session.endsAt ? session.startsAt : secondsAfter(now, -ENDLESS_SESSION_SEC);
  // Only a date that reached Reveal gave a profile away.
  const revealed = await BlindDate.find({
    members: userId,
    startedAt: { $gte: since },
    decideBy: { $ne: null },
  })
    .sort({ startedAt: -1 })
    .lean();
  const early = revealed.filter((date) => seatOf(date, userId).leftEarly);
  const lastAt = early.length >= QUEUE.earlyLeavesBeforeWait ? early[0]?.endedAt : null;
  const until = lastAt ? secondsAfter(lastAt, QUEUE.cooldownSec) : now;
  return { sessionId: session._id, joinedAt: now, cooldownUntil: until > now ? until : null };
}
