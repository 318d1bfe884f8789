import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const KEY = 'audio-dating.device';

/** Tells this installation apart from the member's other devices. */
export const deviceId: Promise<string> = AsyncStorage.getItem(KEY).then(async (kept) => {
  if (kept) return kept;
  const id = randomUUID();
  await AsyncStorage.setItem(KEY, id);
  return id;
});
