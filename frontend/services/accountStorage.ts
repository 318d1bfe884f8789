import AsyncStorage from '@react-native-async-storage/async-storage';
import { sessionToken } from './sessionToken';

/** Two browser tabs may hold different accounts, so keys carry the tail of the session's token. */
function prefixOf(token: string): string {
  return `account.${token.slice(-10)}.`;
}

function keyOf(name: string): string | null {
  const token = sessionToken.get();
  return token ? prefixOf(token) + name : null;
}

/** JSON kept on the device for the signed-in member, until they sign out. Signed out, it keeps nothing. */
export const accountStorage = {
  async get<Value>(name: string): Promise<Value | null> {
    const key = keyOf(name);
    const json = key && (await AsyncStorage.getItem(key));
    return json ? (JSON.parse(json) as Value) : null;
  },
  async set(name: string, value: unknown): Promise<void> {
    const key = keyOf(name);
    if (key) await AsyncStorage.setItem(key, JSON.stringify(value));
  },
  async remove(name: string): Promise<void> {
    const key = keyOf(name);
    if (key) await AsyncStorage.removeItem(key);
  },
};

export async function wipeAccountStorage(token: string): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(prefixOf(token))));
}
