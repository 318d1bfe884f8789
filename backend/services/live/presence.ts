import type { LiveSeatRecord } from '../../models/LiveSeat.ts';
import { dates } from '../dates/dates.ts';
import { rooms } from '../rooms/rooms.ts';
import type { ContactCommand } from './callRules.ts';
import type { Connection, LiveContext } from './liveContext.ts';
import { isHeldBy } from './seatRules.ts';
import { changeSeat, deviceOf, readSeat } from './seats.ts';
import type { CallPlan, Contact } from './switchboard.ts';
import { insist } from './turns.ts';

async function tellCall(live: LiveContext, seat: LiveSeatRecord, command: ContactCommand): Promise<void> {
  if (seat.callId) await (seat.activity === 'paired' ? dates : rooms).commit(live, seat.callId, command);
}

/** With `keep`, only the device that already holds the seat is recorded. */
type Claim = 'take' | 'keep';

function recordDevice(live: LiveContext, connection: Connection, claim: Claim): Promise<LiveSeatRecord> {
  return changeSeat(connection.userId, (seat) =>
    claim === 'take' || isHeldBy(seat, connection) ? { ...seat, device: deviceOf(live, connection) } : seat,
  );
}

/** A device has connected or dialled, so its member is back in their call. */
export async function holdSeat(
  live: LiveContext,
  connection: Connection,
  claim: Claim,
): Promise<LiveSeatRecord> {
  const seat = await recordDevice(live, connection, claim);
  if (isHeldBy(seat, connection)) await tellCall(live, seat, { type: 'back', userId: connection.userId });
  return seat;
}

/** This is no sign of being back: a page that is closing also goes to the background. */
export async function setForeground(
  live: LiveContext,
  connection: Connection,
  foreground: boolean,
): Promise<void> {
  connection.foreground = foreground;
  await recordDevice(live, connection, 'keep');
}

/** A socket has gone. `at` is when it was really lost, which may be some seconds before anyone noticed. */
export async function socketLost(
  live: LiveContext,
  { userId, socketId }: Connection,
  at: Date,
): Promise<void> {
  let held = false;
  await insist(live.stopped, async () => {
    const seat = await changeSeat(userId, (current) => {
      if (current.device?.socketId !== socketId) return current;
      held = true;
      return { ...current, device: { ...current.device, socketId: null } };
    });
    if (!held) return;
    await live.cluster.callAll('release', userId);
    await tellCall(live, seat, { type: 'lost', userId, via: 'socket', at });
    // The member may have come back through another server while this was being written.
    if ((await readSeat(userId)).device?.socketId) await tellCall(live, seat, { type: 'back', userId });
  });
}

/** Passes on what the switchboard notices about a line, in the order in which it noticed. */
export async function lineChanged(
  live: LiveContext,
  call: CallPlan,
  userId: string,
  contact: Contact,
): Promise<void> {
  const command: ContactCommand =
    contact.type === 'lost'
      ? { type: 'lost', userId, via: 'line', at: new Date(live.clock.now().getTime() - contact.agoMs) }
      : contact.type === 'quality'
        ? { type: 'status', userId, weak: contact.weak }
        : { type: 'heard', userId };
  const calls = call.kind === 'date' ? dates : rooms;
  await live.writes.take(`line of ${userId}`, () =>
    insist(live.stopped, () => calls.commit(live, call.id, command)),
  );
}
