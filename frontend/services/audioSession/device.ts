import { setAudioModeAsync } from 'expo-audio';
import InCallManager from 'react-native-incall-manager';
import type { AudioDevice } from './types';

export const device: AudioDevice = {
  canChooseSpeaker: true,
  prepare: (use) => setAudioModeAsync({ allowsRecording: use === 'recording', playsInSilentMode: true }),
  openCall() {
    InCallManager.start({ media: 'audio' });
    return {
      setSpeaker: (on) => InCallManager.setForceSpeakerphoneOn(on),
      close: () => InCallManager.stop(),
    };
  },
};
