import { isDeepStrictEqual } from 'node:util';
import { type BlindDateRecord, findDate } from '../../models/BlindDate.ts';
import { isDuplicateKey } from '../../models/fields.ts';
import { findSeat, LiveSeat, type LiveSeatRecord, type SeatDevice } from '../../models/LiveSeat.ts';
import { collectionOf } from '../../models/versioned.ts';
import type { Connection, LiveContext } from './liveContext.ts';
import { newSeat } from './seatRules.ts';

export async function readSeat(userId: string): Promise<LiveSeatRecord> {
  return (await findSeat({ _id: userId })) ?? newSeat(userId);
}

export async function dateOfSeat({ activity, callId }: LiveSeatRecord): Promise<BlindDateRecord | null> {
  return activity === 'paired' && callId ? findDate({ _id: callId }) : null;
}

/** Applies `change` by a conditional update, trying again on the newer seat if another write came first. */
export async function changeSeat(
  userId: string,
  change: (seat: LiveSeatRecord) => LiveSeatRecord | Promise<LiveSeatRecord>,
): Promise<LiveSeatRecord> {
  for (;;) {
    const before = await readSeat(userId);
    const changed = await change(before);
    if (isDeepStrictEqual(before, changed)) return before;
    const seat = { ...changed, version: before.version + 1 };
    try {
      await collectionOf(LiveSeat).replaceOne({ _id: userId, version: before.version }, seat, {
        upsert: true,
      });
      return seat;
    } catch (error) {
      if (!isDuplicateKey(error)) throw error;
    }
  }
}

export function deviceOf(live: LiveContext, connection: Connection): SeatDevice {
  const { sessionId, deviceId, socketId, foreground } = connection;
  return { sessionId, deviceId, socketId, foreground, server: live.cluster.id };
}

/** A server that crashed never recorded that its sockets went with it. */
export function withoutDeadSocket(live: LiveContext, seat: LiveSeatRecord): LiveSeatRecord {
  const { device } = seat;
  return !device || live.cluster.knows(device.server)
    ? seat
    : { ...seat, device: { ...device, socketId: null } };
}
