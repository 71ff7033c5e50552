import { createRetryTimer } from '../retryTimer';

beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.useRealTimers();
});

function measureNextDelayMs() {
  const startTime = Date.now();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

test('doubles the delay from one second up to a minute, with jitter of up to half', () => {
  const timer = createRetryTimer(jest.fn());

  for (const maxDelayMs of [1000, 2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]) {
    timer.scheduleRetry();
    const delayMs = measureNextDelayMs();
    expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
  }
});

test('waits at least minDelayMs', () => {
  createRetryTimer(jest.fn()).scheduleRetry(90_000);

  expect(measureNextDelayMs()).toBe(90_000);
});

test('resetBackoff returns to the initial delay', () => {
  const timer = createRetryTimer(jest.fn());
  timer.scheduleRetry();
  timer.scheduleRetry();

  timer.resetBackoff();
  timer.scheduleRetry();

  expect(measureNextDelayMs()).toBeLessThanOrEqual(1000);
});

test('resetBackoff cancels the scheduled retry', () => {
  const onRetry = jest.fn();
  const timer = createRetryTimer(onRetry);
  timer.scheduleRetry();

  timer.resetBackoff();
  jest.runAllTimers();

  expect(onRetry).not.toHaveBeenCalled();
});
