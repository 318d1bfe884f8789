import type { Logger } from 'pino';
import type { Settings } from './settings.ts';

export function createLog(settings: Settings): Logger {
  throw new Error('SEAM ops');
}
