import { useSyncExternalStore } from 'react';
import { keptReports } from '../../services/safety/reportOutbox';

export function useUnsentReports(): number {
  return useSyncExternalStore(keptReports.items.subscribe, () => keptReports.items.get().size);
}
