import { randomInt, randomUUID } from 'node:crypto';
import mongoose from 'mongoose';
import { BlindDate, type BlindDateRecord } from '../../models/BlindDate.ts';
import { isDuplicateKey } from '../../models/fields.ts';
import { LiveSeat, type LiveSeatRecord } from '../../models/LiveSeat.ts';
import { collectionOf } from '../../models/versioned.ts';
import { refresh } from '../live/calls.ts';
import type { LiveContext } from '../live/liveContext.ts';
import { toDate } from '../live/seatRules.ts';
import { newDate } from './dateRules.ts';
import { dates } from './dates.ts';

export type SeatPair = [LiveSeatRecord, LiveSeatRecord];

const STARTER_RANGE = 1_000_000;

class SeatMoved extends Error {}

/** Stores all of the dates in one transaction, or none and answers null. */
async function store(
  live: LiveContext,
  sessionId: string,
  pairs: SeatPair[],
): Promise<BlindDateRecord[] | null> {
  const started = pairs.map(([one, other]) => {
    const starter = randomInt(STARTER_RANGE);
    const opening = { _id: randomUUID(), roomId: randomUUID(), sessionId, starter, host: live.cluster.id };
    return newDate(opening, [one._id, other._id], live.clock.now(), live.settings.dateSeconds);
  });
  const claims = pairs.flatMap((pair, at) =>
    pair.map((seat) => ({
      replaceOne: {
        filter: { _id: seat._id, version: seat.version },
        replacement: { ...toDate(seat, started[at]!._id), version: seat.version + 1 },
      },
    })),
  );
  try {
    await mongoose.connection.transaction(async (session) => {
      const { matchedCount } = await collectionOf(LiveSeat).bulkWrite(claims, { session });
      if (matchedCount < claims.length) throw new SeatMoved();
      await collectionOf(BlindDate).insertMany(started, { session });
    });
    return started;
  } catch (error) {
    if (error instanceof SeatMoved || isDuplicateKey(error)) return null;
    throw error;
  }
}

async function begin(live: LiveContext, date: BlindDateRecord): Promise<void> {
  await dates.connect(live, date);
  for (const userId of date.members) {
    live.notify.send(userId, 'date:paired', {
      dateId: date._id,
      roomId: date.roomId,
      endsAt: date.endsAt.toISOString(),
      serverNow: live.clock.now().toISOString(),
    });
  }
  await refresh(live, date.members);
}

/** Starts each pair's date, unless either seat has changed since it was read: by a Cancel, a block or anything else. */
export async function startDates(live: LiveContext, sessionId: string, pairs: SeatPair[]): Promise<void> {
  const started = await store(live, sessionId, pairs);
  if (started) await Promise.all(started.map((date) => begin(live, date)));
  // One seat that moved must not cost the other pairs their dates.
  else if (pairs.length > 1) await Promise.all(pairs.map((pair) => startDates(live, sessionId, [pair])));
}
