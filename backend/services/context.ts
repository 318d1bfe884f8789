import type { ServerEvents } from '@audio-dating/contracts/events';
import type { Logger } from 'pino';
import type { Clock } from '../config/clock.ts';
import type { Jobs } from '../config/jobs.ts';
import type { Settings } from '../config/settings.ts';
import type { Storage } from '../config/storage.ts';

/** Reaches members' open sockets, on any server. */
export interface Notifier {
  send<Event extends keyof ServerEvents>(userId: string, event: Event, payload: ServerEvents[Event]): void;
  /** Closes the sockets of one sign-in session, or all of the member's. */
  disconnect(userId: string, sessionId?: string): void;
}

/** What other areas may do to queues, dates and audio rooms. Each call is harmless when nothing is live. */
export interface LiveControl {
  /** Ends a date that the member is on, with no Reveal. Its audio stops at once, and nothing waits for the database. */
  cut(userId: string, dateId: string, reason: 'reported' | 'removed'): Promise<void>;
  /** Ends the two members' date, Reveal or room. `userId` is the one who acted. */
  separate(userId: string, otherId: string, cause: 'reported' | 'blocked' | 'unmatched'): Promise<void>;
  /** Takes a suspended, banned or deleted member out of the queue, their date, Reveal or room. */
  evict(userId: string): Promise<void>;
  /** Counts as leaving, if this sign-in session holds the live seat. */
  signOut(userId: string, sessionId: string): Promise<void>;
}

/** The server's shared parts. Services are functions that take this first. */
export interface Context {
  settings: Settings;
  clock: Clock;
  log: Logger;
  storage: Storage;
  jobs: Jobs;
  notify: Notifier;
  live: LiveControl;
}

/** Who is calling. `sessionId` is the sign-in session. */
export interface Caller {
  userId: string;
  sessionId: string;
}
