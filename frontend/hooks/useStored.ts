import { useQuery } from '@tanstack/react-query';
import { accountStorage } from '../services/accountStorage';
import { queryClient } from '../services/queryClient';

/** A value that the device keeps for the member: undefined until it is read, and null if there is none. */
export function useStored<Value>(name: string): [Value | null | undefined, (value: Value | null) => void] {
  const queryKey = ['stored', name];
  const { data } = useQuery({
    queryKey,
    queryFn: () => accountStorage.get<Value>(name),
    staleTime: Infinity,
  });
  return [
    data,
    (value) => {
      queryClient.setQueryData(queryKey, value);
      void (value === null ? accountStorage.remove(name) : accountStorage.set(name, value));
    },
  ];
}
