import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { run } from './run.ts';

const manifest = (folder) =>
  JSON.parse(readFileSync(new URL(`../${folder}/package.json`, import.meta.url), 'utf8'));
const command = (...args) => run([process.execPath, manifest('.').bin['audio-dating'], ...args]);

test("the package lists the backend's dependencies, since an install does not read workspaces", () => {
  expect(manifest('.').dependencies).toEqual(manifest('backend').dependencies);
});

test('the lock file names no registry, so it works behind any mirror', () => {
  expect(readFileSync(new URL('../package-lock.json', import.meta.url), 'utf8')).not.toMatch(
    /"resolved": "http/,
  );
});

test('the command tells its version and its use, and refuses other arguments', async () => {
  expect(await command('--version')).toEqual({ ok: true, output: `${manifest('.').version}\n` });
  expect(await command('--help')).toEqual({
    ok: true,
    output: expect.stringContaining('Usage: audio-dating'),
  });
  expect(await command('--prot')).toEqual({
    ok: false,
    output: 'Unknown argument: --prot. Run audio-dating --help.\n',
  });
});
