// Importing this module shifts `Date` in the current process, so that no test depends on the real
// date or moon phase. Time still passes and timers stay real. The test server imports it too.

/** Noon on Friday, March 14, 2025 in the tests' time zone, under a full moon. */
const START_TIME_MS = Date.parse('2025-03-14T19:00:00Z');

const SystemDate = Date;
let offsetMs = 0;

function getTimeMs() {
  return SystemDate.now() + offsetMs;
}

export function resetClock() {
  offsetMs = START_TIME_MS - SystemDate.now();
}

export function advanceClock(durationMs: number) {
  offsetMs += durationMs;
}

resetClock();
globalThis.Date = new Proxy(SystemDate, {
  construct: (target, args, newTarget) =>
    Reflect.construct(target, args.length > 0 ? args : [getTimeMs()], newTarget),
  get: (target, key) => (key === 'now' ? getTimeMs : Reflect.get(target, key)),
});
