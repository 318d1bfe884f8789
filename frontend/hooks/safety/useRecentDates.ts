import type { Page } from '@audio-dating/contracts/api';
import type { RecentDate } from '@audio-dating/contracts/live';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { http } from '../../services/http';

export function useRecentDates(): UseInfiniteQueryResult<RecentDate[]> {
  return useInfiniteQuery({
    queryKey: ['recentDates'],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await http.get<Page<RecentDate>>('/dates', { params: { cursor }, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    staleTime: 0,
  });
}
