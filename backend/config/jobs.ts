import type { Logger } from 'pino';

/** Stored jobs, which survive a restart and run on one server. */
export interface Jobs {
  define<Data>(name: string, run: (data: Data) => Promise<void>): void;
  /** Defines a job that repeats. */
  every(name: string, seconds: number, run: () => Promise<void>): void;
  schedule(name: string, when: Date, data: object): Promise<void>;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export function createJobs(log: Logger): Jobs {
  throw new Error('SEAM ops');
}
