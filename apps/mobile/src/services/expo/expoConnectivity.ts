import { addEventListener, configure, refresh } from '@react-native-community/netinfo';

import { logger } from '../../logger';
import type { Connectivity } from '../connectivity';

const HEALTHY_STATUS = 204;

/** Call it once: `configure` removes every existing NetInfo listener. */
export function createExpoConnectivity(apiUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  function setOnline(isNowOnline: boolean): void {
    if (isNowOnline !== isOnline) {
      isOnline = isNowOnline;
      listeners.forEach((listener) => listener(isNowOnline));
    }
  }

  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'HEAD',
    useNativeReachability: false,
    // On Android, NetInfo emits the system's own reachability on every refresh, and omits a probe
    // result that equals the previous one. A network that the system cannot validate would stay
    // offline unless each result is reported here.
    reachabilityTest: async (response) => {
      const isHealthy = response.status === HEALTHY_STATUS;
      setOnline(isHealthy);
      return isHealthy;
    },
  });

  return {
    subscribe(listener) {
      const removeNetInfoListener = addEventListener((state) =>
        setOnline(state.isConnected !== false && state.isInternetReachable !== false),
      );
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
        removeNetInfoListener();
      };
    },
    refreshState() {
      refresh().catch((error: unknown) => logger.warn('Connectivity refresh failed', error));
    },
  };
}
