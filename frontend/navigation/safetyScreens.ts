import type { SafetyParamList } from './SafetyParamList';
import type { ScreenTable } from './screenTable';

export const safetyScreens: ScreenTable<SafetyParamList> = {
  RecentDates: () => null, // SEAM safety
  BlockedList: () => null, // SEAM safety
};
