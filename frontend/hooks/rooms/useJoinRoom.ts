import { useMutation } from '@tanstack/react-query';
import { showToast } from '../../components/ui';
import { live } from '../../services/live/liveClient';
import { useLive } from '../live/useLive';
import { useOnline } from '../useOnline';

/** Starts the match's audio room, or joins it if it is open. A refusal is shown as a toast. */
export function useJoinRoom(matchId: string): { possible: boolean; joining: boolean; join(): void } {
  const [online, connected] = [useOnline(), useLive((view) => view.connected)];
  const { mutate, isPending } = useMutation({
    mutationFn: () => live.joinRoom(matchId),
    onError: (error) => showToast(error.message),
  });
  return { possible: online && connected, joining: isPending, join: () => isPending || mutate() };
}
