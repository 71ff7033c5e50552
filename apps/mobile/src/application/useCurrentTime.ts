import { useCallback, useMemo, useSyncExternalStore } from 'react';

import { useIsForeground } from './device';

const MINUTE_MS = 60_000;

/** Returns the time, rounded down to `intervalMs`. It advances while the app is in the foreground. */
export function useCurrentTime(intervalMs: number = MINUTE_MS): Date {
  const isForeground = useIsForeground();
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const timer = isForeground ? setInterval(onTick, intervalMs) : undefined;
      return () => clearInterval(timer);
    },
    [intervalMs, isForeground],
  );
  const timeMs = useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(Date.now() / intervalMs) * intervalMs,
  );
  return useMemo(() => new Date(timeMs), [timeMs]);
}
