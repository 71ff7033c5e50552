import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { TabRoutes } from '../navigation/routes';

/** Calls `onPress` when the traveler presses the tab that is already open. */
export function useActiveTabPress(onPress: () => void): void {
  const navigation = useNavigation<BottomTabNavigationProp<TabRoutes>>();
  const handleTabPress = useEffectEvent(() => {
    if (navigation.isFocused()) {
      onPress();
    }
  });
  useEffect(() => navigation.addListener('tabPress', () => handleTabPress()), [navigation]);
}
