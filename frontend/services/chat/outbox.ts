import type { ChatMessage, MessageRequest } from '@audio-dating/contracts/chat';
import { randomUUID } from 'expo-crypto';
import { store } from '../../store';
import { outboxActions, selectOutbox, type UnsentContent, type UnsentMessage } from '../../store/outbox';
import { accountStorage } from '../accountStorage';
import { ApiFailure } from '../ApiFailure';
import { online } from '../connectivity';
import { http } from '../http';
import { type LocalFile, localFiles } from '../localFiles';
import { uploadMedia } from '../uploads';
import { receiveMessage } from './chatCache';

const STORED_AS = 'outbox';
const RETRY_MS = 5000;

const unsent = (): UnsentMessage[] => selectOutbox(store.getState());

/** The threads whose messages are going out now. */
const sending = new Set<string>();
let restoring: Promise<unknown> = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;

/** Answers whether the device stored the change. If its storage is full, sending still goes on from memory. */
async function commit(
  action: ReturnType<(typeof outboxActions)[keyof typeof outboxActions]>,
): Promise<boolean> {
  await restoring;
  store.dispatch(action);
  return accountStorage.set(STORED_AS, unsent()).then(
    () => true,
    () => false,
  );
}

async function upload(fileId: string): Promise<string> {
  const file = await localFiles.open(fileId);
  if (!file)
    throw new ApiFailure({ code: 'file_lost', message: 'The recording is no longer on this device.' }, 410);
  return uploadMedia('voiceMessage', file);
}

async function requestFor(message: UnsentMessage): Promise<MessageRequest> {
  const { clientId } = message;
  if (message.type === 'text') return { clientId, type: 'text', text: message.text };
  const audioKey = message.audioKey ?? (await upload(message.fileId));
  await commit(outboxActions.changed({ ...message, audioKey }));
  return { clientId, type: 'voice', audioKey };
}

/** Whether sending the same again would get the same answer. */
function isRefusal(error: unknown): error is ApiFailure {
  const status = (error instanceof ApiFailure && error.status) || 0;
  return status >= 400 && status < 500 && ![401, 408, 429].includes(status);
}

/** Sends one message or marks it refused. It rejects if the message must wait. */
async function deliver(message: UnsentMessage): Promise<void> {
  try {
    const request = await requestFor(message);
    const { data } = await http.post<ChatMessage>(`/matches/${message.matchId}/messages`, request);
    receiveMessage(data);
    await discardMessage(message);
  } catch (error) {
    if (!isRefusal(error)) throw error;
    // The server erases an upload that waited too long, and the file is still here.
    const expired = error.code === 'upload_missing' && message.type === 'voice' && message.audioKey;
    await commit(
      outboxActions.changed(
        expired ? { ...message, audioKey: undefined } : { ...message, refusal: error.message },
      ),
    );
  }
}

/** One at a time, so that they arrive in the order in which they were written. */
async function sendThread(matchId: string): Promise<void> {
  if (sending.has(matchId)) return;
  sending.add(matchId);
  const next = (): UnsentMessage | undefined =>
    unsent().find((message) => message.matchId === matchId && !message.refusal);
  try {
    for (let message = next(); message; message = next()) await deliver(message);
  } catch {
    clearTimeout(retry);
    retry = setTimeout(sendAll, RETRY_MS);
  } finally {
    sending.delete(matchId);
  }
}

function sendAll(): void {
  if (online.get()) for (const { matchId } of unsent()) void sendThread(matchId);
}

/** Answers whether the message would outlive a restart. */
async function queue(matchId: string, content: UnsentContent): Promise<boolean> {
  // The server stores a `clientId` once, so a message whose answer was lost can safely go again.
  return commit(outboxActions.queued({ ...content, matchId, clientId: randomUUID() })).finally(sendAll);
}

export function queueText(matchId: string, text: string): Promise<boolean> {
  return queue(matchId, { type: 'text', text });
}

export async function queueVoice(
  matchId: string,
  recording: { file: LocalFile; durationSec: number },
): Promise<boolean> {
  const fileId = await localFiles.keep(recording.file);
  return queue(matchId, { type: 'voice', fileId, durationSec: recording.durationSec });
}

export async function retryMessage(message: UnsentMessage): Promise<void> {
  await commit(outboxActions.changed({ ...message, refusal: undefined }));
  sendAll();
}

export async function discardMessage(message: UnsentMessage): Promise<void> {
  await commit(outboxActions.removed(message.clientId));
  if (message.type === 'voice') await localFiles.remove(message.fileId);
}

/** Takes up the signed-in member's unsent messages, and sends them whenever it can. Returns the way to stop. */
export function startOutbox(): () => void {
  restoring = accountStorage
    .get<UnsentMessage[]>(STORED_AS)
    .catch(() => null)
    .then((kept) => store.dispatch(outboxActions.restored(kept ?? [])));
  void restoring.then(sendAll);
  const stopWatching = online.subscribe(sendAll);
  return () => {
    stopWatching();
    clearTimeout(retry);
  };
}
