import type { NavigatorScreenParams } from '@react-navigation/native';
import type { AccountParamList } from './AccountParamList';
import type { ProfileParamList } from './ProfileParamList';
import type { SafetyParamList } from './SafetyParamList';
import type { SocialParamList } from './SocialParamList';

export type TabParamList = { Home: undefined; Discover: undefined; Matches: undefined; Me: undefined };

export type EntryParamList = {
  Welcome: undefined;
  Code: undefined;
  Onboarding: undefined;
  AgeRefused: undefined;
  Restricted: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
};

export type RootParamList = EntryParamList &
  AccountParamList &
  ProfileParamList &
  SafetyParamList &
  SocialParamList;

type AppParamList = RootParamList;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AppParamList {}
  }
}
