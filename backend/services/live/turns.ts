import { setTimeout as sleep } from 'node:timers/promises';
import type { Logger } from 'pino';
import { Refusal } from '../refusal.ts';

const RETRY_MS = 500;

/** Runs the tasks given for one key one after another, in order. Different keys do not wait for each other. */
export class Turns {
  private readonly last = new Map<string, Promise<unknown>>();

  take<Result>(key: string, task: () => Promise<Result>): Promise<Result> {
    const result = (this.last.get(key) ?? Promise.resolve()).then(task);
    const finished = result.catch(() => undefined);
    this.last.set(key, finished);
    void finished.then(() => this.last.get(key) === finished && this.last.delete(key));
    return result;
  }

  /** Makes the key's later tasks wait for work that runs elsewhere, however that ends. */
  hold(key: string, work: Promise<unknown>): void {
    this.take(key, () => work).catch(() => undefined);
  }
}

/** Tries until the database takes it, for what must not be lost to an outage. A refusal is an answer. */
export async function insist(stopped: AbortSignal, task: () => Promise<unknown>): Promise<void> {
  for (;;) {
    try {
      await task();
      return;
    } catch (error) {
      if (error instanceof Refusal && error.status < 500) throw error;
      await sleep(RETRY_MS, undefined, { signal: stopped });
    }
  }
}

/** Runs `task` every `everyMs`, or as soon as the last run ends, until `stopped`. A run of failures is logged once. */
export async function repeat(
  { log, stopped }: { log: Logger; stopped: AbortSignal },
  everyMs: number,
  task: () => Promise<void>,
): Promise<void> {
  let failing = false;
  while (!stopped.aborted) {
    const next = sleep(everyMs, undefined, { signal: stopped }).catch(() => undefined);
    try {
      await task();
      failing = false;
    } catch (err) {
      if (!failing && !stopped.aborted) log.error({ err }, 'Live upkeep failed and will be tried again');
      failing = true;
    }
    await next;
  }
}
