import type { MatchSummary } from '@audio-dating/contracts/chat';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { matchesQuery } from '../../services/chat/chatCache';
import { itemsOf } from '../../services/paging';

export function useMatches(): UseInfiniteQueryResult<MatchSummary[]> {
  return useInfiniteQuery({ ...matchesQuery, select: itemsOf });
}

/** How many of the loaded threads hold something unread. */
export function useUnreadCount(): number {
  const { data = 0 } = useInfiniteQuery({
    ...matchesQuery,
    select: (list) => itemsOf(list).filter(({ unread }) => unread).length,
  });
  return data;
}
