import { DATE } from '@audio-dating/contracts/limits';
import type { CallSide } from '@audio-dating/contracts/live';
import type { CallRecord, CallSeat } from '../../models/callSeat.ts';

/** What dates and audio rooms both track about each end. */
export type ContactCommand =
  | { type: 'heard'; userId: string }
  | { type: 'lost'; userId: string; via: 'socket' | 'line'; at: Date }
  | { type: 'back'; userId: string }
  | { type: 'status'; userId: string; muted?: boolean; interrupted?: boolean; weak?: boolean };

/** What the server's own upkeep tells a date or room. `adopt` moves it from a server that has gone. */
export type UpkeepCommand = { type: 'tick' } | { type: 'adopt'; from: string; host: string };

export const NEW_CALL_SEAT: CallSeat = {
  heard: false,
  muted: false,
  interrupted: false,
  weak: false,
  socketLostAt: null,
  lineLostAt: null,
};

export function secondsAfter(time: Date, seconds: number): Date {
  return new Date(time.getTime() + seconds * 1000);
}

export function earliest(...times: (Date | null)[]): Date | null {
  return times.reduce((first, time) => (time && (!first || time < first) ? time : first), null);
}

export function isDue(time: Date | null, now: Date): time is Date {
  return time !== null && time <= now;
}

export function seatOf<Seat extends CallSeat>(call: CallRecord<Seat>, userId: string): Seat {
  return call.userA === userId ? call.seatA : call.seatB;
}

export function partnerOf(call: CallRecord, userId: string): string {
  return call.userA === userId ? call.userB : call.userA;
}

export function lostAt(seat: CallSeat): Date | null {
  return earliest(seat.socketLostAt, seat.lineLostAt);
}

export function dropsAt(seat: CallSeat): Date | null {
  const lost = lostAt(seat);
  return lost && secondsAfter(lost, DATE.reconnectSec);
}

export function trackContact(seat: CallSeat, command: ContactCommand): void {
  switch (command.type) {
    case 'heard':
      seat.heard = true;
      seat.lineLostAt = null;
      break;
    case 'lost':
      if (command.via === 'socket') seat.socketLostAt ??= command.at;
      else if (seat.heard) seat.lineLostAt ??= command.at;
      seat.weak = false;
      break;
    case 'back':
      seat.socketLostAt = null;
      break;
    case 'status':
      seat.muted = command.muted ?? seat.muted;
      seat.interrupted = command.interrupted ?? seat.interrupted;
      seat.weak = command.weak ?? seat.weak;
  }
}

/** The old server's lines went with it, and its downtime is nobody's fault: the reconnect window starts afresh. */
export function restartContact(seat: CallSeat, now: Date): void {
  seat.lineLostAt = now;
  seat.socketLostAt = null;
  seat.weak = false;
}

export function toCallSide(seat: CallSeat, reconnectBy = dropsAt(seat)): CallSide {
  const { muted, interrupted, weak } = seat;
  return { muted, interrupted, weak, reconnectBy: reconnectBy?.toISOString() ?? null };
}
