const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

export type RetryTimer = Readonly<{
  /** Waits twice as long as the previous time, with jitter, and at least `minDelayMs`. */
  scheduleRetry: (minDelayMs?: number) => void;
  /** Cancels the scheduled retry and returns to the initial delay. */
  resetBackoff: () => void;
}>;

export function createRetryTimer(onRetry: () => void): RetryTimer {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let delayMs = INITIAL_DELAY_MS;
  return {
    scheduleRetry: (minDelayMs = 0) => {
      clearTimeout(timer);
      timer = setTimeout(onRetry, Math.max(minDelayMs, delayMs * (0.5 + Math.random() / 2)));
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },
    resetBackoff: () => {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}
