import { live } from '../../services/live/liveClient';
import { useLive } from '../live/useLive';
import { useLiveAction } from '../live/useLiveAction';
import { useOnline } from '../useOnline';

/** A button's props for starting the match's audio room, or joining it if it is open. */
export function useJoinRoom(matchId: string): { onPress(): void; busy: boolean; disabled: boolean } {
  const [online, connected] = [useOnline(), useLive((view) => view.connected)];
  return { ...useLiveAction(() => live.joinRoom(matchId)), disabled: !online || !connected };
}
