import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { CrashGuard } from '../components/app/CrashGuard';
import type { Stage } from '../hooks/useStage';
import { RestrictedScreen } from '../screens/account/RestrictedScreen';
import { AgeRefusedScreen } from '../screens/onboarding/AgeRefusedScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { CodeScreen } from '../screens/signIn/CodeScreen';
import { WelcomeScreen } from '../screens/signIn/WelcomeScreen';
import { colors } from '../theme';
import { accountScreens } from './accountScreens';
import { linkingFor } from './linking';
import { MemberLayers } from './MemberLayers';
import { navigationRef } from './navigationRef';
import { profileScreens } from './profileScreens';
import type { RootParamList } from './RootParamList';
import { safetyScreens } from './safetyScreens';
import type { ScreenTable } from './screenTable';
import { socialScreens } from './socialScreens';
import { TabsNavigator } from './TabsNavigator';

const { DeleteAccount, Legal } = accountScreens;

/** The screens that exist at each stage. The first is where the stage opens. */
const SCREENS: Record<Stage, Partial<ScreenTable<RootParamList>>> = {
  signedOut: { Welcome: WelcomeScreen, Code: CodeScreen, Legal },
  ageRefused: { AgeRefused: AgeRefusedScreen, DeleteAccount, Legal },
  restricted: { Restricted: RestrictedScreen, ...accountScreens },
  onboarding: { Onboarding: OnboardingScreen, Legal },
  member: { Tabs: TabsNavigator, ...accountScreens, ...profileScreens, ...safetyScreens, ...socialScreens },
};

const linking = linkingFor(Object.values(SCREENS).flatMap((screens) => Object.keys(screens)));

const theme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.surface },
};

function guarded({ children }: { children: ReactNode }): ReactElement {
  return <CrashGuard>{children}</CrashGuard>;
}

const Stack = createNativeStackNavigator();

export function RootNavigator({ stage }: { stage: Stage }): ReactNode {
  const stack = (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guarded}>
      {Object.entries(SCREENS[stage]).map(([name, screen]) => (
        <Stack.Screen key={name} navigationKey={stage} name={name} component={screen as () => ReactNode} />
      ))}
    </Stack.Navigator>
  );
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <MemberLayers active={stage === 'member'}>{stack}</MemberLayers>
    </NavigationContainer>
  );
}
