import { useSyncExternalStore } from 'react';
import { unsentReports } from '../../services/safety/reportOutbox';

export function useUnsentReports(): number {
  return useSyncExternalStore(unsentReports.subscribe, unsentReports.get);
}
