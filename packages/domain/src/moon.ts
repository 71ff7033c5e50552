export const MOON_PHASES = [
  'new',
  'waxing_crescent',
  'first_quarter',
  'waxing_gibbous',
  'full',
  'waning_gibbous',
  'last_quarter',
  'waning_crescent',
] as const;
export type MoonPhase = (typeof MOON_PHASES)[number];

export const SYNODIC_MONTH_DAYS = 29.530588853;

const REFERENCE_NEW_MOON_JULIAN_DAY = 2451550.1;
const UNIX_EPOCH_JULIAN_DAY = 2440587.5;
const DAY_MS = 86_400_000;
const PHASE_DURATION_DAYS = SYNODIC_MONTH_DAYS / MOON_PHASES.length;

function getDaysSinceReference(instant: Date): number {
  return instant.getTime() / DAY_MS + UNIX_EPOCH_JULIAN_DAY - REFERENCE_NEW_MOON_JULIAN_DAY;
}

// Rounding centers each bucket on its principal phase. Buckets that start at age 0 would mislabel
// half of all real new, quarter and full moons.
function getPhaseCountSinceReference(instant: Date): number {
  return Math.round(getDaysSinceReference(instant) / PHASE_DURATION_DAYS);
}

/** Returns the days since the last mean new moon, in [0, SYNODIC_MONTH_DAYS). */
export function getMoonAge(instant: Date): number {
  const remainder = getDaysSinceReference(instant) % SYNODIC_MONTH_DAYS;
  return (remainder + SYNODIC_MONTH_DAYS) % SYNODIC_MONTH_DAYS;
}

export function getMoonPhase(instant: Date): MoonPhase {
  const remainder = getPhaseCountSinceReference(instant) % MOON_PHASES.length;
  const phase = MOON_PHASES[(remainder + MOON_PHASES.length) % MOON_PHASES.length];
  if (phase === undefined) {
    throw new RangeError(`instant must be a valid date; received ${String(instant)}`);
  }
  return phase;
}

/** Returns the moon age at the center of the bucket of `phase`. */
export function getPhaseCenterAge(phase: MoonPhase): number {
  return MOON_PHASES.indexOf(phase) * PHASE_DURATION_DAYS;
}

/** Returns the time at which the phase bucket that contains `instant` began. */
export function getPhaseStartTime(instant: Date): Date {
  const startDays = (getPhaseCountSinceReference(instant) - 0.5) * PHASE_DURATION_DAYS;
  return new Date((startDays + REFERENCE_NEW_MOON_JULIAN_DAY - UNIX_EPOCH_JULIAN_DAY) * DAY_MS);
}

/** Returns the number of lunations between two instants, rounded to the nearest. */
export function countLunationsBetween(earlier: Date, later: Date): number {
  return Math.round((later.getTime() - earlier.getTime()) / DAY_MS / SYNODIC_MONTH_DAYS);
}
