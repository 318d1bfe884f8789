import startSharedMongo from '../../backend/test/support/sharedMongo.ts';
import { buildApps } from '../../scripts/builds.ts';

export default async function globalSetup() {
  await buildApps();
  return startSharedMongo();
}
