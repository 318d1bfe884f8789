import setUpServers from '../../backend/test/support/globalSetup.ts';
import { buildApps } from '../../scripts/builds.ts';

export default async function globalSetup() {
  await buildApps();
  return setUpServers();
}
