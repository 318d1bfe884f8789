import { randomInt, randomUUID } from 'node:crypto';
import mongoose from 'mongoose';
import { BlindDate } from '../../models/BlindDate.ts';
import { isDuplicateKey } from '../../models/fields.ts';
import { LiveSeat, type LiveSeatRecord } from '../../models/LiveSeat.ts';
import { refresh } from '../live/calls.ts';
import type { LiveContext } from '../live/liveContext.ts';
import { toDate } from '../live/seatRules.ts';
import { newDate } from './dateRules.ts';
import { dates } from './dates.ts';

const STARTER_RANGE = 1_000_000;

class SeatMoved extends Error {}

/** Starts a date, unless either seat has changed since it was read: by a Cancel, a block or anything else. */
export async function startDate(
  live: LiveContext,
  sessionId: string,
  seats: [LiveSeatRecord, LiveSeatRecord],
): Promise<void> {
  const starter = randomInt(STARTER_RANGE);
  const opening = { _id: randomUUID(), roomId: randomUUID(), sessionId, starter, host: live.cluster.id };
  const date = newDate(opening, [seats[0]._id, seats[1]._id], live.clock.now(), live.settings.dateSeconds);
  try {
    await mongoose.connection.transaction(async (session) => {
      const claims = seats.map((seat) => ({
        replaceOne: {
          filter: { _id: seat._id, version: seat.version },
          replacement: { ...toDate(seat, date._id), version: seat.version + 1 },
        },
      }));
      const { matchedCount } = await LiveSeat.bulkWrite(claims, { session });
      if (matchedCount < seats.length) throw new SeatMoved();
      await BlindDate.insertMany([date], { session, lean: true });
    });
  } catch (error) {
    if (error instanceof SeatMoved || isDuplicateKey(error)) return;
    throw error;
  }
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
