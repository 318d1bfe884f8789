import type { AudioDevice } from './types';

/** A browser routes and shares audio by itself. */
export const device: AudioDevice = {
  canChooseSpeaker: false,
  askForExtras: async () => {},
  prepare: async () => {},
  openCall: () => ({ setSpeaker() {}, close() {} }),
};
