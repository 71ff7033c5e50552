import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isReplacingRecoveryCode } from '../application/recoveryCode';
import { useRuntime } from '../application/runtimeContext';
import { Icon, type IconName } from '../components/Icon';
import { RecordsScreen } from '../screens/records/RecordsScreen';
import { SkyScreen } from '../screens/sky/SkyScreen';
import { TravelerScreen } from '../screens/traveler/TravelerScreen';
import { VoyageScreen } from '../screens/voyage/VoyageScreen';
import { WriteScreen } from '../screens/write/WriteScreen';
import { colors } from '../theme/colors';
import type { StackScreenProps, TabRoutes } from './routes';

const TAB_BAR_HEIGHT = 56;

const Tab = createBottomTabNavigator<TabRoutes>();

function createTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={icon} color={focused ? 'accent' : 'textSecondary'} size={24} />
    ),
  };
}

export function TabNavigator({ navigation }: StackScreenProps<'Tabs'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();

  useEffect(
    () =>
      runtime.services.notifications.subscribeToTaps(({ logId }) =>
        logId ? navigation.push('LogDetail', { logId }) : navigation.navigate('Friends'),
      ),
    [navigation, runtime],
  );

  useEffect(() => {
    if (isReplacingRecoveryCode(runtime)) {
      navigation.navigate('NewRecoveryCode');
    }
  }, [navigation, runtime]);

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      <Tab.Screen
        name="Sky"
        component={SkyScreen}
        options={createTabOptions(t('sky.title'), 'weather-night')}
      />
      <Tab.Screen
        name="Voyage"
        component={VoyageScreen}
        options={createTabOptions(t('voyage.title'), 'rocket-launch-outline')}
      />
      <Tab.Screen
        name="Write"
        component={WriteScreen}
        // Mounted at launch, to receive a photo that was picked before Android restarted the app.
        options={{ ...createTabOptions(t('write.title'), 'pencil-outline'), lazy: false }}
      />
      <Tab.Screen
        name="Records"
        component={RecordsScreen}
        options={createTabOptions(t('records.title'), 'book-open-page-variant-outline')}
      />
      <Tab.Screen
        name="Traveler"
        component={TravelerScreen}
        options={createTabOptions(t('traveler.title'), 'star-four-points-outline')}
      />
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { fontSize: 11, lineHeight: 15 },
});
