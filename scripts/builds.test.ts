import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { tempDir } from '../backend/test/support/testEnv.ts';
import { type Build, buildIfStale } from './builds.ts';

const COPY = `fs.mkdirSync(process.argv[1]); fs.copyFileSync('page.txt', process.argv[1] + '/page.txt')`;

test('callers at once share one build, and only a changed source brings another', async () => {
  const dir = await tempDir();
  onTestFinished(() => rm(dir, { recursive: true }));
  let runs = 0;
  const build: Build = {
    name: 'sample',
    outDir: join(dir, 'dist'),
    command: (outDir) => (runs++, [process.execPath, '-e', COPY, outDir]),
  };

  for (const [text, runsSoFar] of [
    ['one', 1],
    ['one', 1],
    ['two', 2],
  ] as const) {
    await writeFile(join(dir, 'page.txt'), text);
    await Promise.all([buildIfStale(build), buildIfStale(build)]);
    expect([await readFile(join(build.outDir, 'page.txt'), 'utf8'), runs]).toEqual([text, runsSoFar]);
  }
});
