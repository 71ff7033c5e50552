import { expect, test } from 'vitest';

import { getRegion, listBroaderRegions, listRegionChoices, parseRegion } from '../region.ts';

const SUWON = { city: 'Suwon', province: 'Gyeonggi', country: 'South Korea' };
const SEOUL = { city: 'Seoul', province: 'Seoul', country: 'South Korea' };

function listRegions(address) {
  return listRegionChoices(address).map((choice) => choice.region);
}

test('lists the choices from narrowest to broadest', () => {
  expect(listRegions(SUWON)).toEqual([
    'Suwon, South Korea',
    'Gyeonggi, South Korea',
    'South Korea',
    'Unknown',
  ]);
});

test('omits a province that equals the city', () => {
  expect(listRegions(SEOUL)).toEqual(['Seoul, South Korea', 'South Korea', 'Unknown']);
});

test('omits a choice over 40 characters', () => {
  const address = { city: 'L'.repeat(40), province: null, country: 'Wales' };

  expect(listRegions(address)).toEqual(['Wales', 'Unknown']);
});

test('offers only Unknown without an address', () => {
  expect(listRegions(null)).toEqual(['Unknown']);
});

test('uses a broader region when the chosen granularity has no choice', () => {
  expect(getRegion(SEOUL, 'province')).toBe('South Korea');
});

test('broadens a stored region to its country and Unknown', () => {
  expect(listBroaderRegions('Lisbon, Portugal')).toEqual([
    'Lisbon, Portugal',
    'Portugal',
    'Unknown',
  ]);
});

test.each([
  '37.5665, 126.9780',
  'Seoul 37°33′N',
  '37, 127',
  '３７．５６',
  '37N 127E',
  'N37 E127',
  '37º33 126º58',
])('refuses the coordinates in %j', (input) => {
  expect(parseRegion(input).errorCode).toBe('region_has_coordinates');
});

test.each(['District 1, Vietnam', '6th of October City, Egypt', '종로1가, 대한민국'])(
  'accepts the digits in %j',
  (input) => {
    expect(parseRegion(input).value).toBe(input);
  },
);
