import type { Settings } from './settings.ts';

export interface Storage {}
export function createStorage(settings: Settings): Storage {
  return {}; /* SEAM safety */
}
