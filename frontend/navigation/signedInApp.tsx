import type { ReactNode } from 'react';
import { ChatLayer } from '../components/chat/ChatLayer';
import { SafetyLayer } from '../components/safety/SafetyLayer';
import type { Stage } from '../hooks/useStage';
import { RestrictedScreen } from '../screens/account/RestrictedScreen';
import { AgeRefusedScreen } from '../screens/onboarding/AgeRefusedScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { accountScreens } from './accountScreens';
import { LiveLayer } from './LiveLayer';
import { profileScreens } from './profileScreens';
import type { RootParamList } from './RootParamList';
import { safetyScreens } from './safetyScreens';
import type { ScreenTable } from './screenTable';
import { socialScreens } from './socialScreens';
import { TabsNavigator } from './TabsNavigator';

/** The screens that exist at one stage. The first is where the stage opens. */
export type StageScreens = Partial<ScreenTable<RootParamList>>;

export interface SignedInApp {
  screens: Record<Exclude<Stage, 'signedOut'>, StageScreens>;
  layers: ReactNode;
}

const { DeleteAccount, Legal, YourData } = accountScreens;

/** All that follows sign-in. It loads as one piece, so whoever can join a date already has Leave. */
export const signedInApp: SignedInApp = {
  screens: {
    ageRefused: { AgeRefused: AgeRefusedScreen, DeleteAccount, YourData, Legal },
    restricted: { Restricted: RestrictedScreen, ...accountScreens },
    onboarding: { Onboarding: OnboardingScreen, DeleteAccount, YourData, Legal },
    member: { Tabs: TabsNavigator, ...accountScreens, ...profileScreens, ...safetyScreens, ...socialScreens },
  },
  layers: (
    <>
      <ChatLayer />
      <LiveLayer />
      <SafetyLayer />
    </>
  ),
};
