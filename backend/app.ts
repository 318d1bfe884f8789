import type { Express, RequestHandler } from 'express';
import type { Context } from './services/context.ts';

export interface AppParts {
  /** Whether the forwarder is up and the server is not shutting down. */
  isReady(): boolean;
  /** Answers `POST /peer`, the calls of other servers. It authenticates them itself and must not wait on the database. */
  peerCalls: RequestHandler;
  liveCounts(): { sockets: number; lines: number; calls: number };
}
export function createApp(ctx: Context, parts: AppParts): Express {
  throw new Error('SEAM ops');
}
