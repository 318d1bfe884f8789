import type { Cluster } from '../cluster/cluster.ts';
import type { Caller, Context } from '../context.ts';
import type { Deadlines } from './deadlines.ts';
import type { Switchboard } from './switchboard.ts';
import type { Turns } from './turns.ts';

/** What one server may ask of any server, itself included. None of it but `refresh` needs the database. */
export interface ServerCalls extends Pick<
  Switchboard,
  'dial' | 'lineIdOf' | 'release' | 'plan' | 'cut' | 'hush'
> {
  /** Sends these members' live state to their sockets on that server. */
  refresh(userIds: string[]): Promise<void>;
}

/** `Context` with the parts that only queues, dates and rooms use. */
export interface LiveContext extends Context {
  cluster: Cluster<ServerCalls>;
  switchboard: Switchboard;
  deadlines: Deadlines;
  /** Keeps this server's writes to one document in order, so that they do not have to retry. */
  writes: Turns;
  stopped: AbortSignal;
}

/** One open socket. */
export interface Connection extends Caller {
  deviceId: string;
  socketId: string;
  foreground: boolean;
}
