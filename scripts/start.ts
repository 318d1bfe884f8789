import { exitAfter } from '../backend/config/setupError.ts';
import { runServer } from '../backend/runServer.ts';
import { buildApps } from './builds.ts';
import { stopWithNpm } from './stopWithNpm.ts';

stopWithNpm();
await exitAfter(() => runServer(buildApps));
