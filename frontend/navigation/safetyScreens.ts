import { BlockedListScreen } from '../screens/safety/BlockedListScreen';
import { RecentDatesScreen } from '../screens/safety/RecentDatesScreen';
import type { SafetyParamList } from './SafetyParamList';
import type { ScreenTable } from './screenTable';

export const safetyScreens: ScreenTable<SafetyParamList> = {
  RecentDates: RecentDatesScreen,
  BlockedList: BlockedListScreen,
};
