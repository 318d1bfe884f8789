import type { Logger } from 'pino';
import type { Settings } from './settings.ts';

/** Connects Mongoose (starting the local MongoDB if need be), migrates and builds indexes. Resolves to its closer. */
export async function openDatabase(settings: Settings, log: Logger): Promise<() => Promise<void>> {
  throw new Error('SEAM ops');
}
