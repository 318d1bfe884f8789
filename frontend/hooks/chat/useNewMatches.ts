import { useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef } from 'react';
import { KEPT_AT, matchesQuery } from '../../services/chat/chatCache';
import { useServerEvent } from '../useServerEvent';

/** Tells once of each match made while the app is open, even if its event was lost with the socket. */
export function useNewMatches(onMatch: (matchId: string) => void): void {
  const told = useRef(new Set<string>());
  function tell(matchId: string): void {
    if (told.current.has(matchId)) return;
    told.current.add(matchId);
    onMatch(matchId);
  }
  useServerEvent('match:created', ({ matchId }) => tell(matchId));

  const { data, dataUpdatedAt } = useInfiniteQuery(matchesQuery);
  const listed = dataUpdatedAt > KEPT_AT ? data?.pages[0]?.items : undefined;
  /** The list starts with the latest activity, so no match that existed at its first load is newer than this. */
  const since = useRef<string>(undefined);
  const tellOfListed = useEffectEvent(tell);
  useEffect(() => {
    if (!listed) return;
    since.current ??= listed[0]?.lastActivityAt ?? '';
    for (const { id, createdAt } of [...listed].reverse()) if (createdAt > since.current) tellOfListed(id);
  }, [listed]);
}
