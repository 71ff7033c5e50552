import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  countLunationsBetween,
  getMoonAge,
  getMoonPhase,
  getPhaseCenterAge,
  getPhaseStartTime,
  SYNODIC_MONTH_DAYS,
} from '../moon.ts';

const EXAMPLES = [
  ['2027-01-07T20:25Z', 0.03, 'new'],
  ['2027-01-11T12:00Z', 3.68, 'waxing_crescent'],
  ['2027-01-22T12:18Z', 14.7, 'full'],
  ['2027-01-29T10:56Z', 21.64, 'last_quarter'],
  ['2024-04-08T18:21Z', 29.52, 'new'],
  ['2000-01-06T12:00Z', 29.43, 'new'],
];
const instants = fc.date({
  min: new Date('1900-01-01'),
  max: new Date('2200-01-01'),
  noInvalidDate: true,
});

test.each(EXAMPLES)('computes the age at %s as %d days', (instant, expectedAge) => {
  expect(getMoonAge(new Date(instant))).toBeCloseTo(expectedAge, 2);
});

test.each(EXAMPLES)('maps %s (age %d) to %s', (instant, _age, expectedPhase) => {
  expect(getMoonPhase(new Date(instant))).toBe(expectedPhase);
});

test('keeps the age within one synodic month', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      expect(getMoonAge(instant)).toBeGreaterThanOrEqual(0);
      expect(getMoonAge(instant)).toBeLessThan(SYNODIC_MONTH_DAYS);
    }),
  );
});

test('centers every bucket on its phase', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const offset = Math.abs(getMoonAge(instant) - getPhaseCenterAge(getMoonPhase(instant)));

      const distance = Math.min(offset, SYNODIC_MONTH_DAYS - offset);
      expect(distance).toBeLessThanOrEqual(SYNODIC_MONTH_DAYS / 16);
    }),
  );
});

test('starts a phase at the boundary with the previous one', () => {
  fc.assert(
    fc.property(instants, (instant) => {
      const startMs = getPhaseStartTime(instant).getTime();

      expect(getMoonPhase(new Date(startMs + 1000))).toBe(getMoonPhase(instant));
      expect(getMoonPhase(new Date(startMs - 1000))).not.toBe(getMoonPhase(instant));
    }),
  );
});

test('counts the lunations between two full moons', () => {
  expect(countLunationsBetween(new Date('2026-10-26'), new Date('2027-01-22'))).toBe(3);
});

test('throws for an invalid date', () => {
  expect(() => getMoonPhase(new Date(NaN))).toThrow(RangeError);
});
