import { setImmediate as breathe } from 'node:timers/promises';
import { QUEUE } from '@audio-dating/contracts/limits';
import { fitEachOther } from '@audio-dating/contracts/preferences';
import { HappyHourSession, type HappyHourSessionRecord } from '../../models/HappyHourSession.ts';
import { LiveSeat, type LiveSeatRecord } from '../../models/LiveSeat.ts';
import { type SeatPair, startDates } from '../dates/startDates.ts';
import { isDue, secondsAfter } from '../live/callRules.ts';
import { refresh } from '../live/calls.ts';
import type { LiveContext } from '../live/liveContext.ts';
import { afterCooldown, canBePaired, toIdle } from '../live/seatRules.ts';
import { changeSeat, withoutDeadSocket } from '../live/seats.ts';
import { choosePairs, type Pair } from './choosePairs.ts';
import { ENDLESS_SESSION_SEC } from './places.ts';
import { barredAmong, loadCandidates, loadPairable } from './pool.ts';
import { isOpen, takeVacantLease } from './sessions.ts';

/** How many writes a round has under way at once, so that it leaves the database free for a Leave. */
const BATCH = 25;

const idsOf = (seats: LiveSeatRecord[]): string[] => seats.map((seat) => seat._id);

async function inBatches<Item>(items: Item[], run: (batch: Item[]) => Promise<unknown>): Promise<void> {
  for (let from = 0; from < items.length; from += BATCH) await run(items.slice(from, from + BATCH));
}

/** Changes seats that are still as they were read, and tells their members. */
async function changeAll(
  live: LiveContext,
  seats: LiveSeatRecord[],
  change: (seat: LiveSeatRecord) => LiveSeatRecord,
): Promise<void> {
  await inBatches(seats, async (batch) => {
    await Promise.all(
      batch.map(({ _id, version }) =>
        changeSeat(_id, (seat) => (seat.version === version ? change(seat) : seat)),
      ),
    );
    await refresh(live, idsOf(batch));
  });
}

async function choose(live: LiveContext, ready: LiveSeatRecord[], now: Date): Promise<SeatPair[]> {
  if (ready.length < 2) return [];
  const [candidates, barred] = await Promise.all([
    loadPairable(live, ready, now),
    barredAmong(idsOf(ready), now),
  ]);
  const pool = ready.filter(({ _id }) => candidates.has(_id));
  const positions = new Map(pool.map(({ _id }, index) => [_id, index]));
  const choosing = choosePairs(
    pool.map(({ _id }) => candidates.get(_id)!),
    barred
      .map((pair) => pair.map((id) => positions.get(id) ?? -1) as Pair)
      .filter((pair) => !pair.includes(-1)),
  );
  for (let step = choosing.next(); ; step = choosing.next()) {
    if (step.done) return step.value.map(([one, other]) => [pool[one]!, pool[other]!]);
    await breathe();
  }
}

/** A long round may be overtaken by a profile edit or a failed line, so each pair is checked once more. */
async function commitPairs(live: LiveContext, sessionId: string, pairs: SeatPair[]): Promise<void> {
  const candidates = await loadCandidates(idsOf(pairs.flat()), live.clock.now());
  const eligible = pairs.filter((pair) => {
    const [one, other] = pair.map(({ _id }) => live.switchboard.hasOpenLine(_id) && candidates.get(_id));
    return one && other && fitEachOther(one, other);
  });
  if (eligible.length > 0) await startDates(live, sessionId, eligible);
}

async function pairWaiting(live: LiveContext, sessionId: string, waiting: LiveSeatRecord[]): Promise<void> {
  const now = live.clock.now();
  const ready = waiting.filter(
    (seat) =>
      canBePaired(seat, now) &&
      live.cluster.knows(seat.device!.server) &&
      live.switchboard.hasOpenLine(seat._id),
  );
  const pairs = await choose(live, ready, now);
  await inBatches(pairs, (batch) => commitPairs(live, sessionId, batch));

  const paired = new Set(pairs.flat());
  const longAgo = secondsAfter(now, -QUEUE.nobodyFitsSec);
  const leftOver = ready.filter(
    (seat) => !paired.has(seat) && !seat.nobodyFits && seat.place!.joinedAt <= longAgo,
  );
  const rested = waiting.filter((seat) => isDue(seat.place!.cooldownUntil, now));
  await changeAll(live, rested, afterCooldown);
  await changeAll(live, leftOver, (seat) => ({ ...seat, nobodyFits: true }));
}

async function runRound(live: LiveContext, session: HappyHourSessionRecord): Promise<void> {
  const tookOver = await takeVacantLease(live, session);
  if (!tookOver && session.host !== live.cluster.id) return;
  const waiting = await LiveSeat.find({ activity: 'waiting', 'place.sessionId': session._id })
    .sort({ 'place.joinedAt': 1, _id: 1 })
    .lean();
  // Their lines were on the former server, and their state now tells them to dial again.
  if (tookOver) await refresh(live, idsOf(waiting));

  if (!(await isOpen(live, session))) {
    await changeAll(live, waiting, (seat) => toIdle(seat, 'happyHourClosed'));
    await Promise.all(waiting.map(({ _id }) => live.switchboard.release(_id)));
    return;
  }
  if (!session.endsAt) {
    const longAgo = secondsAfter(live.clock.now(), -ENDLESS_SESSION_SEC);
    const abandoned = waiting.filter(
      (seat) => !withoutDeadSocket(live, seat).device?.socketId && seat.place!.joinedAt < longAgo,
    );
    await changeAll(live, abandoned, toIdle);
  }
  if (!live.cluster.draining) await pairWaiting(live, session._id, waiting);
}

/** One round of every Happy Hour in which someone is waiting and which this server holds or may take over. */
export async function runRounds(live: LiveContext): Promise<void> {
  const ids = await LiveSeat.distinct('place.sessionId', { activity: 'waiting' });
  if (ids.length === 0) return;
  const sessions = await HappyHourSession.find({ _id: { $in: ids } }).lean();
  await Promise.all(sessions.map((session) => runRound(live, session)));
}
