import { join } from 'node:path';
import { diskStorage } from '../storage/diskStorage.ts';
import type { Storage } from '../storage/storage.ts';
import type { Settings } from './settings.ts';

export type { Storage };

export function createStorage(settings: Settings): Storage {
  return diskStorage(join(settings.dataDir, 'media'));
}
