import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useRuntime } from '../application/runtimeContext';
import { useSessionStage, useSessionToken } from '../application/session';
import { ActivityScreen } from '../screens/activity/ActivityScreen';
import { CalendarScreen } from '../screens/calendar/CalendarScreen';
import { EditLogScreen } from '../screens/editLog/EditLogScreen';
import { EditUnsentLogScreen } from '../screens/editLog/EditUnsentLogScreen';
import { BlockedScreen } from '../screens/friends/BlockedScreen';
import { FriendsScreen } from '../screens/friends/FriendsScreen';
import { LogDetailScreen } from '../screens/logDetail/LogDetailScreen';
import { PhotoScreen } from '../screens/logDetail/PhotoScreen';
import { AccountCodesScreen } from '../screens/onboarding/AccountCodesScreen';
import { LocationPermissionScreen } from '../screens/onboarding/LocationPermissionScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PoliciesScreen } from '../screens/policies/PoliciesScreen';
import { NewRecoveryCodeScreen } from '../screens/recovery/NewRecoveryCodeScreen';
import { RecoverScreen } from '../screens/recovery/RecoverScreen';
import { colors } from '../theme/colors';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.tabBar,
    text: colors.textPrimary,
    border: colors.separator,
    notification: colors.accent,
  },
};

export function RootStack(): ReactElement {
  const { services } = useRuntime();
  const stage = useSessionStage();
  const token = useSessionToken();
  const isMotionReduced = useReducedMotion();
  return (
    // The key discards every screen's state when the session or the stage changes.
    <NavigationContainer
      key={`${token}:${stage}`}
      theme={navigationTheme}
      onReady={() => services.lifecycle.hideSplashScreen()}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {stage === 'signedOut' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
        {stage === 'codes' && <Stack.Screen name="AccountCodes" component={AccountCodesScreen} />}
        {stage === 'location' && (
          <Stack.Screen name="LocationPermission" component={LocationPermissionScreen} />
        )}
        {stage === 'signedIn' && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="LogDetail" component={LogDetailScreen} />
            <Stack.Screen
              name="Photo"
              component={PhotoScreen}
              options={{ animation: 'fade', gestureEnabled: false }}
            />
            <Stack.Screen name="EditLog" component={EditLogScreen} />
            <Stack.Screen name="EditUnsentLog" component={EditUnsentLogScreen} />
            <Stack.Screen name="Activity" component={ActivityScreen} />
            <Stack.Screen name="Calendar" component={CalendarScreen} />
            <Stack.Screen name="Friends" component={FriendsScreen} />
            <Stack.Screen name="Blocked" component={BlockedScreen} />
            <Stack.Screen
              name="NewRecoveryCode"
              component={NewRecoveryCodeScreen}
              options={{ gestureEnabled: false }}
            />
          </>
        )}
        <Stack.Screen name="Recover" component={RecoverScreen} />
        <Stack.Screen name="Policies" component={PoliciesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
