import { exitAfter } from '../backend/config/setupError.ts';
import { runServer } from '../backend/runServer.ts';
import { buildApps } from './builds.ts';

await exitAfter(() => runServer(buildApps));
