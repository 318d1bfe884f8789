import { exitAfter } from './config/setupError.ts';
import { runServer } from './runServer.ts';

await exitAfter(runServer);
