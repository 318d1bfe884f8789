import { queryOptions } from '@tanstack/react-query';
import { accountStorage } from './accountStorage';
import type { ApiFailure } from './ApiFailure';
import { queryClient } from './queryClient';

type StoredQuery<Value> = ReturnType<typeof queryOptions<Value | null, ApiFailure, Value | null, string[]>>;

/** A small value that the device keeps for the member and that screens follow. */
export const storedQuery = <Value>(name: string): StoredQuery<Value> =>
  queryOptions({
    queryKey: ['stored', name],
    queryFn: () => accountStorage.get<Value>(name),
    staleTime: Infinity,
  });

/** Null removes it. */
export function setStored(name: string, value: unknown): void {
  queryClient.setQueryData(storedQuery(name).queryKey, value);
  void accountStorage.set(name, value);
}
