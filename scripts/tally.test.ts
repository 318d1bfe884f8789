import { expect, test } from 'vitest';
import { countTests, summary } from './tally.ts';

const jest = (passed, failed) =>
  JSON.stringify({ numPassedTests: passed, numFailedTests: failed, numPendingTests: 0 });

test('a runner that crashes or runs nothing is a failure', () => {
  expect(countTests(undefined, false).failed).toBe(1);
  expect(countTests(jest(5, 0), false)).toEqual({ passed: 5, failed: 1, skipped: 0 });
  expect(countTests(jest(0, 0), true).failed).toBe(1);
});

test('the last line adds up every runner', () => {
  const playwright = JSON.stringify({ stats: { expected: 3, unexpected: 2, flaky: 0, skipped: 1 } });
  const app = { name: 'app', ...countTests(jest(5, 0), true) };
  const browser = { name: 'browser', ...countTests(playwright, false) };
  expect(summary([app])).toBe('5 passed, 0 failed');
  expect(summary([app, browser])).toBe('Failed steps: browser\n8 passed, 2 failed, 1 skipped');
});
