import { AudioRoom } from '../../models/AudioRoom.ts';
import { BlindDate } from '../../models/BlindDate.ts';
import { HappyHourSession } from '../../models/HappyHourSession.ts';
import type { LiveSeatRecord } from '../../models/LiveSeat.ts';
import { openSessionFor } from '../happyHour/sessions.ts';
import type { Connection, LiveContext } from './liveContext.ts';
import { holdSeat } from './presence.ts';
import { readSeat } from './seats.ts';

/** The server that carries the member's call, or pairs their queue. Both lines of a call are on one server. */
export async function hostOf(seat: LiveSeatRecord): Promise<string | undefined> {
  switch (seat.activity) {
    case 'idle':
      return undefined;
    case 'waiting':
      return (await HappyHourSession.findById(seat.place?.sessionId, 'host').lean())?.host;
    case 'paired':
      return (await BlindDate.findById(seat.callId, 'host').lean())?.host;
    case 'inRoom':
      return (await AudioRoom.findById(seat.callId, 'host').lean())?.host;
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
  const host = (await hostOf(await readSeat(userId))) ?? (await likelyHost(live, userId));
  // The seat moves first, or the other device would see its line go and dial to take it back.
  await holdSeat(live, connection, 'take');
  return live.cluster.call(host, 'dial', userId, offer);
}
