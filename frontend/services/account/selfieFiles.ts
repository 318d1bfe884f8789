import { File } from 'expo-file-system';

/** Removes a selfie from the phone's cache. */
export function discardSelfie(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}
