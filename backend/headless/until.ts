import { setTimeout as sleep } from 'node:timers/promises';

const CHECK_EVERY_MS = 10;
export const DEFAULT_PATIENCE_MS = 20_000;

/** The first truthy result of `check`. The error says what was awaited, and `what` is asked only then. */
export async function until<Value>(
  check: () => Value | Promise<Value>,
  what: string | (() => string),
  timeoutMs = DEFAULT_PATIENCE_MS,
): Promise<Exclude<Value, false | null | undefined>> {
  const deadline = performance.now() + timeoutMs;
  for (;;) {
    const value = await check();
    if (value) return value as Exclude<Value, false | null | undefined>;
    if (performance.now() > deadline) {
      throw new Error(`Waited ${timeoutMs} ms for ${typeof what === 'string' ? what : what()}.`);
    }
    await sleep(CHECK_EVERY_MS);
  }
}
