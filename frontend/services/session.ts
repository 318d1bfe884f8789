import { signedOut, store } from '../store';
import { wipeAccountStorage } from './accountStorage';
import { queryClient } from './queryClient';
import { sessionToken } from './sessionToken';
import { tokenStore } from './tokenStore';

/** Signing out never waits longer than this for a task, so that it works on a bad network. */
const TASKS_MS = 2000;

const tasks = new Set<() => unknown>();
let leaving: Promise<void> | undefined;

export async function restoreSession(): Promise<void> {
  sessionToken.set(await tokenStore.read().catch(() => null));
}

export async function signIn(token: string): Promise<void> {
  await tokenStore.write(token);
  sessionToken.set(token);
}

/** Runs `task` at each sign-out, while the token is still held. Returns the way to withdraw it. */
export function beforeSignOut(task: () => unknown): () => void {
  tasks.add(task);
  return () => void tasks.delete(task);
}

async function endSession(): Promise<void> {
  const token = sessionToken.get();
  if (!token) return;
  let timer: ReturnType<typeof setTimeout> | undefined;
  await Promise.race([
    Promise.allSettled([...tasks].map(async (task) => task())),
    new Promise((resolve) => (timer = setTimeout(resolve, TASKS_MS))),
  ]);
  clearTimeout(timer);
  sessionToken.set(null);
  queryClient.clear();
  store.dispatch(signedOut());
  await Promise.all([tokenStore.clear(), wipeAccountStorage(token)]);
}

/** Ends the session on this device and forgets everything about the member. */
export function signOut(): Promise<void> {
  leaving ??= endSession().finally(() => (leaving = undefined));
  return leaving;
}
