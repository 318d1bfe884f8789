import { rm } from 'node:fs/promises';
import startSharedMongo from './sharedMongo.ts';
import { tempDir } from './testEnv.ts';

/** What the servers of one run of Vitest or Playwright share. Workers find it in the environment. */
export default async function globalSetup() {
  const conversions = (process.env.TEST_CONVERSIONS_DIR = await tempDir());
  const stopMongo = await startSharedMongo();
  return async () => {
    await stopMongo();
    await rm(conversions, { recursive: true, force: true });
  };
}
