import type { ChatMessage } from '@audio-dating/contracts/chat';

/**
 * Joins two parts of a thread, oldest first. Anything before a gap is dropped, to be loaded again as history, so
 * the screen never shows a thread with a hole in it.
 */
export function mergeMessages(
  known: readonly ChatMessage[],
  incoming: readonly ChatMessage[],
): ChatMessage[] {
  const bySeq = new Map([...known, ...incoming].map((message) => [message.seq, message]));
  const all = [...bySeq.values()].sort((one, other) => one.seq - other.seq);
  const newest = all.at(-1)?.seq ?? 0;
  return all.filter(({ seq }, at) => newest - seq === all.length - 1 - at);
}
