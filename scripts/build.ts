import { exitAfter } from '../backend/config/setupError.ts';
import { buildApps } from './builds.ts';

await exitAfter(buildApps);
