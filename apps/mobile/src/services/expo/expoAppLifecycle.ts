import * as SplashScreen from 'expo-splash-screen';
import { AppState, type AppStateStatus } from 'react-native';

import type { AppLifecycle, LifecycleState } from '../appLifecycle';

function parseAppState(status: AppStateStatus): LifecycleState {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

/** Keeps the splash screen visible until `hideSplashScreen`. Call it before the first render. */
export function createExpoAppLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();

  return {
    getState: () => parseAppState(AppState.currentState),
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) =>
        listener(parseAppState(status)),
      );
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
