import type { Page } from '@audio-dating/contracts/api';
import type { BlockedEntry, BlockRequest } from '@audio-dating/contracts/safety';
import {
  queryOptions,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { http } from '../../services/http';
import { queryClient } from '../../services/queryClient';
import { refreshWhoIsVisible } from '../../services/safety/refreshWhoIsVisible';

const blocksQuery = queryOptions({
  queryKey: ['blocks'],
  queryFn: async ({ signal }) => (await http.get<Page<BlockedEntry>>('/blocks', { signal })).data.items,
  staleTime: 0,
});

export function useBlocks(): UseQueryResult<BlockedEntry[]> {
  return useQuery(blocksQuery);
}

/** `onBlocked` is called even if the block has already taken away the screen that asked. */
export function useBlock(onBlocked: () => void): UseMutationResult<unknown, Error, BlockRequest> {
  return useMutation({
    mutationFn: (target: BlockRequest) => http.post('/blocks', target),
    onSuccess() {
      onBlocked();
      refreshWhoIsVisible();
    },
  });
}

export function useUnblock(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (id: string) => http.delete(`/blocks/${id}`),
    onSuccess(_answer, id) {
      queryClient.setQueryData(blocksQuery.queryKey, (entries) =>
        entries?.filter((entry) => entry.id !== id),
      );
      refreshWhoIsVisible();
    },
  });
}
