/** A phone gives no word before it ends an app, so that counts as a lost connection. */
export function onPageClosing(_listener: () => void): () => void {
  return () => undefined;
}
