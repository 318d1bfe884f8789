import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { sessionToken } from '../services/sessionToken';
import { loadSignedInApp } from './loadSignedInApp';
import type { SignedInApp } from './signedInApp';

/** Loads what follows sign-in as soon as there is a token. With `fetchAhead`, it doesn't wait for one. */
export function useSignedInApp({ fetchAhead }: { fetchAhead: boolean }): UseQueryResult<SignedInApp> {
  const token = useSyncExternalStore(sessionToken.subscribe, sessionToken.get);
  useEffect(() => {
    // Nobody is waiting for it yet, and sign-in tries again.
    if (fetchAhead) loadSignedInApp().catch(() => undefined);
  }, [fetchAhead]);

  return useQuery({
    queryKey: ['signedInApp'],
    queryFn: loadSignedInApp,
    enabled: Boolean(token),
    staleTime: Infinity,
    structuralSharing: false,
  });
}
