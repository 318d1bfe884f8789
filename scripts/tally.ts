interface Counts {
  passed: number;
  failed: number;
  skipped: number;
}

export type Tally = Counts & { name: string };

/** The JSON report of Playwright, or of Jest, whose form Vitest shares. */
type Report =
  | { stats: { expected: number; unexpected: number; flaky: number; skipped: number } }
  | { numPassedTests: number; numFailedTests: number; numPendingTests: number };

function countsIn(report: Report): Counts {
  if ('stats' in report) {
    const { expected, unexpected, flaky, skipped } = report.stats;
    return { passed: expected, failed: unexpected + flaky, skipped };
  }
  return { passed: report.numPassedTests, failed: report.numFailedTests, skipped: report.numPendingTests };
}

/** A runner that crashed, or ran nothing, counts as one failure even though no test failed. */
export function countTests(reportJson: string | undefined, exitedCleanly: boolean): Counts {
  const counts = reportJson
    ? countsIn(JSON.parse(reportJson) as Report)
    : { passed: 0, failed: 0, skipped: 0 };
  return exitedCleanly && counts.passed > 0 ? counts : { ...counts, failed: Math.max(counts.failed, 1) };
}

export function summary(tallies: Tally[]): string {
  const total = (key: keyof Counts): number => tallies.reduce((sum, tally) => sum + tally[key], 0);
  const failing = new Set(tallies.filter(({ failed }) => failed > 0).map(({ name }) => name));
  const heading = failing.size > 0 ? `Failed steps: ${[...failing].join(', ')}\n` : '';
  const skipped = total('skipped') > 0 ? `, ${total('skipped')} skipped` : '';
  return `${heading}${total('passed')} passed, ${total('failed')} failed${skipped}`;
}
