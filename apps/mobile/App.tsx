import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { i18n as I18n } from 'i18next';
import { useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { RuntimeContext } from './src/application/runtimeContext';
import { discardCacheSnapshot } from './src/application/startup';
import { useStartup } from './src/application/useStartup';
import { ToastHost } from './src/components/toast';
import { createI18n } from './src/i18n/createI18n';
import { RootStack } from './src/navigation/RootStack';
import { AppLockGate } from './src/screens/app/AppLockGate';
import { ErrorScreen } from './src/screens/app/ErrorScreen';
import type { Services } from './src/services/services';
import { colors } from './src/theme/colors';
import { fontAssets } from './src/theme/fontAssets';

type Props = Readonly<{ services: Services }>;

export function App({ services }: Props): ReactElement {
  const [i18n] = useState(() => createI18n(services.locale));
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <ErrorBoundary
              FallbackComponent={ErrorScreen}
              onError={() => services.lifecycle.hideSplashScreen()}
              onReset={() => discardCacheSnapshot(services)}
            >
              <AppContent services={services} i18n={i18n} />
            </ErrorBoundary>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
      <StatusBar style="light" />
    </GestureHandlerRootView>
  );
}

/** Renders nothing, behind the splash screen, until the fonts and the stored state have loaded. */
function AppContent({ services, i18n }: Props & Readonly<{ i18n: I18n }>): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const runtime = useStartup(services, i18n);
  if (!runtime || !(areFontsLoaded || fontError)) {
    return null;
  }
  return (
    <RuntimeContext value={runtime}>
      <Provider store={runtime.store}>
        <AppLockGate>
          <RootStack />
          <ToastHost />
        </AppLockGate>
      </Provider>
    </RuntimeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
