/** Each worker's clock starts here and keeps running: Monday 20:00, under a waxing gibbous moon. */
const START_TIME = '2027-01-18T20:00:00+09:00';
const DAY_MS = 86_400_000;

export const TIME_ZONE = 'Asia/Seoul';
export const UTC_OFFSET_MINUTES = 540;

/** The browser, the API process and the database all add this to the real time. */
export const CLOCK_OFFSET_MS = Date.parse(START_TIME) - Date.now();

export function getTimestamp({ daysAgo = 0 } = {}): string {
  return new Date(Date.now() + CLOCK_OFFSET_MS - daysAgo * DAY_MS).toISOString();
}

/**
 * Shifts `Date` and, unlike Playwright's clock, keeps the real timers and animation frames.
 * It is serialized into the page, so it must not refer to its module.
 */
export function shiftDate(offsetMs: number): void {
  const getRealTime = Date.now;
  Date.now = () => getRealTime() + offsetMs;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget),
  });
}
