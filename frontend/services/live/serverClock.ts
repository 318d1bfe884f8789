import type { IsoTime } from '@audio-dating/contracts/api';

let offsetMs = Date.now() - performance.now();
let settled = false;

/** The server's time, carried forward on a monotonic clock, because a phone's own clock may be wrong. */
export const serverClock = {
  now(): number {
    return performance.now() + offsetMs;
  },

  msUntil(time: IsoTime): number {
    return Date.parse(time) - serverClock.now();
  },

  /** A reading can only arrive late, so the one that puts the server furthest ahead is the truest. */
  sync(serverNow: IsoTime): void {
    const reading = Date.parse(serverNow) - performance.now();
    offsetMs = settled ? Math.max(offsetMs, reading) : reading;
    settled = true;
  },

  /** A new connection may reach a server with another clock, so its first reading is taken as it is. */
  unsettle(): void {
    settled = false;
  },
};
