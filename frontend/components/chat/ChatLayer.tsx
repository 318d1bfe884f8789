import { useChatUpdates } from '../../hooks/chat/useChatUpdates';

/** What chat does on every screen. It draws nothing itself. */
export function ChatLayer(): null {
  useChatUpdates();
  return null;
}
