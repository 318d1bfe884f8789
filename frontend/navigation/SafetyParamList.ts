export type SafetyParamList = {
  RecentDates: undefined;
  BlockedList: undefined;
};
