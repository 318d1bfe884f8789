import { findRoom } from '../../models/AudioRoom.ts';
import { findDate } from '../../models/BlindDate.ts';
import { HappyHourSession } from '../../models/HappyHourSession.ts';
import type { LiveSeatRecord } from '../../models/LiveSeat.ts';
import { lookupBy } from '../../models/lookups.ts';
import { openSessionFor } from '../happyHour/sessions.ts';
import type { Connection, LiveContext } from './liveContext.ts';
import { holdSeat } from './presence.ts';

const findSession = lookupBy(HappyHourSession, ['_id']);

/** The server that carries the member's call, or pairs their queue. Both lines of a call are on one server. */
export async function hostOf({ activity, place, callId }: LiveSeatRecord): Promise<string | undefined> {
  switch (activity) {
    case 'idle':
      return undefined;
    case 'waiting':
      return (await findSession({ _id: place!.sessionId }))?.host;
    case 'paired':
      return (await findDate({ _id: callId! }))?.host;
    case 'inRoom':
      return (await findRoom({ _id: callId! }))?.host;
  }
}

/** Where a line dialled ahead of Join will most likely be needed. */
async function likelyHost(live: LiveContext, userId: string): Promise<string> {
  const host = (await openSessionFor(live, userId))?.host;
  return host && live.cluster.knows(host) ? host : live.cluster.id;
}

/** Opens the member's one line, and gives their live seat to the device that dialled. */
export async function dialLine(
  live: LiveContext,
  connection: Connection,
  offer: string,
): Promise<{ lineId: string; sdp: string }> {
  const { userId } = connection;
  // The seat moves first, or the other device would see its line go and dial to take it back.
  const seat = await holdSeat(live, connection, 'take');
  const host = (await hostOf(seat)) ?? (await likelyHost(live, userId));
  return live.cluster.call(host, 'dial', userId, offer);
}
