import { QUEUE } from '@audio-dating/contracts/limits';
import { BlindDate } from '../../models/BlindDate.ts';
import type { QueuePlace } from '../../models/LiveSeat.ts';
import { sharedLookup } from '../../models/lookups.ts';
import { earliest, seatOf, secondsAfter } from '../live/callRules.ts';
import type { LiveContext } from '../live/liveContext.ts';
import { openSessionFor } from './sessions.ts';

/** What stands in for "this Happy Hour" where it never closes. */
export const ENDLESS_SESSION_SEC = 3600;

/** A member's dates since a time that reached Reveal, and so gave a profile away. The newest is first. */
const revealedDates = sharedLookup(
  (keys: readonly { userId: string; since: Date }[]) =>
    BlindDate.find({
      members: { $in: keys.map(({ userId }) => userId) },
      startedAt: { $gte: earliest(...keys.map(({ since }) => since))! },
      decideBy: { $ne: null },
    })
      .sort({ startedAt: -1 })
      .lean(),
  (date, { userId, since }) => date.members.includes(userId) && date.startedAt >= since,
);

/** A place at the back of the queue, or null outside Happy Hour. */
export async function newPlace(live: LiveContext, userId: string): Promise<QueuePlace | null> {
  const session = await openSessionFor(live, userId);
  if (!session) return null;
  const now = live.clock.now();
  const since = session.endsAt ? session.startsAt : secondsAfter(now, -ENDLESS_SESSION_SEC);
  const revealed = await revealedDates({ userId, since });
  const early = revealed.filter((date) => seatOf(date, userId).leftEarly);
  const lastAt = early.length >= QUEUE.earlyLeavesBeforeWait ? early[0]?.endedAt : null;
  const until = lastAt ? secondsAfter(lastAt, QUEUE.cooldownSec) : now;
  return { sessionId: session._id, joinedAt: now, cooldownUntil: until > now ? until : null };
}
