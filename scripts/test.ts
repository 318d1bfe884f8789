import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism, tmpdir } from 'node:os';
import { join } from 'node:path';
import pLimit from 'p-limit';
import { ROOT_DIR } from '../backend/config/paths.ts';
import { exitAfter, SetupError } from '../backend/config/setupError.ts';
import { buildApps } from './builds.ts';
import { ensureChromium } from './chromium.ts';
import { run, TO_TERMINAL, tool, type Command } from './run.ts';
import { countTests, summary, type Tally } from './tally.ts';

interface Step {
  name: string;
  command: Command;
  cwd?: string;
  prepare?(): Promise<unknown>;
}

const reports = mkdtempSync(join(tmpdir(), 'audio-dating-reports-'));
const reportOf = (name: string): string => join(reports, `${name}.json`);
process.once('exit', () => rmSync(reports, { recursive: true, force: true }));

const tsc = (project: string): Step => ({
  name: 'types',
  command: tool('typescript', ['-p', project], 'tsc'),
});
const vitest = (name: string): Command =>
  tool('vitest', [
    'run',
    `--project=${name}`,
    '--reporter=default',
    '--reporter=json',
    `--outputFile.json=${reportOf(name)}`,
  ]);
const PACKAGES = ['contracts', 'backend', 'frontend', 'admin-panel', 'scripts', 'bench', 'e2e'];

/** These run side by side, and print only when they fail. */
const CHECKS: Step[] = [
  { name: 'format', command: tool('prettier', ['--check', '.']) },
  { name: 'lint', command: tool('eslint', ['--max-warnings=0', '.']) },
  tsc('.'),
  tsc('frontend'),
  tsc('admin-panel'),
  { name: 'imports', command: tool('dependency-cruiser', PACKAGES, 'depcruise') },
];

/** These run one at a time, since tests of live audio suffer on a busy machine. */
const SUITES: Step[] = [
  { name: 'server', command: vitest('server'), prepare: buildApps },
  {
    name: 'app',
    command: tool('jest', ['--ci', '--json', `--outputFile=${reportOf('app')}`]),
    cwd: 'frontend',
  },
  { name: 'native', command: vitest('native') },
  {
    name: 'browser',
    command: tool('@playwright/test', ['test', '--reporter=list,json'], 'playwright'),
    prepare: ensureChromium,
  },
];

const secondsSince = (start: number): string => `${Math.round((performance.now() - start) / 1000)} s`;

async function check({ name, command }: Step): Promise<Tally> {
  const start = performance.now();
  const { ok, output } = await run(command);
  console.log(
    `${ok ? 'ok' : `${output}\nFAILED`}  ${name}: ${command.slice(2).join(' ')} (${secondsSince(start)})`,
  );
  return { name, passed: 0, failed: ok ? 0 : 1, skipped: 0 };
}

async function suite({ name, command, cwd = '.', prepare }: Step): Promise<Tally> {
  const start = performance.now();
  console.log(`\n== ${name} tests ==`);
  const report = reportOf(name);
  const options = { cwd: join(ROOT_DIR, cwd), env: { PLAYWRIGHT_JSON_OUTPUT_FILE: report } };
  const ok = await Promise.resolve(prepare?.())
    .then(async () => (await run(command, { ...options, stdio: TO_TERMINAL })).ok)
    .catch((error: Error) => (console.error(error.message), false));
  console.log(`${ok ? 'ok' : 'FAILED'}  ${name} (${secondsSince(start)})`);
  return { name, ...countTests(existsSync(report) ? readFileSync(report, 'utf8') : undefined, ok) };
}

await exitAfter(async () => {
  const asked = process.argv.slice(2);
  const names = [...new Set([...CHECKS, ...SUITES].map(({ name }) => name))];
  if (!asked.every((name) => names.includes(name))) {
    throw new SetupError(`Usage: npm test -- [STEP...]\nSTEP is one of: ${names.join(', ')}`);
  }
  const isAsked = ({ name }: Step): boolean => asked.length === 0 || asked.includes(name);

  const limit = pLimit(availableParallelism());
  const tallies = await Promise.all(CHECKS.filter(isAsked).map((step) => limit(() => check(step))));
  for (const step of SUITES.filter(isAsked)) tallies.push(await suite(step));

  console.log(`\nTook ${secondsSince(0)}.\n${summary(tallies)}`);
  process.exitCode = tallies.some(({ failed }) => failed > 0) ? 1 : 0;
});
