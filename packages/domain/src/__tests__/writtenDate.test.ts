import { expect, test } from 'vitest';

import { getWrittenDate, getWrittenTime } from '../writtenDate.ts';

test.each([
  ['2026-12-31T15:30Z', 540, '2027-01-01'],
  ['2027-01-01T07:30Z', -480, '2026-12-31'],
])('dates %s at offset %d as %s', (instant, utcOffsetMinutes, expectedDate) => {
  expect(getWrittenDate(new Date(instant), utcOffsetMinutes)).toBe(expectedDate);
});

test('returns the time of day at the location of writing', () => {
  expect(getWrittenTime(new Date('2026-12-31T15:30Z'), 540)).toBe('00:30');
});
