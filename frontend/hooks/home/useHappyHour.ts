import type { HappyHour } from '@audio-dating/contracts/live';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { http } from '../../services/http';
import { serverClock } from '../../services/live/serverClock';
import { useMe } from '../useMe';

const SOONEST_MS = 1000;

/** The session that is open, or else the next. It is asked for again as that session opens or closes. */
export function useHappyHour(): UseQueryResult<HappyHour> {
  const cityId = useMe().profile?.cityId;
  return useQuery({
    queryKey: ['happyHour', cityId],
    async queryFn({ signal }) {
      const { data } = await http.get<HappyHour>('/happy-hour', { signal });
      serverClock.sync(data.serverNow);
      return data;
    },
    refetchInterval: ({ state: { data } }) => {
      const turn = data && (data.open ? data.endsAt : data.startsAt);
      return turn ? Math.max(SOONEST_MS, serverClock.msUntil(turn)) : false;
    },
  });
}
