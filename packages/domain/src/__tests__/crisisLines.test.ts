import { expect, test } from 'vitest';

import { getCrisisLine } from '../crisisLines.ts';

test('returns the line of the country', () => {
  expect(getCrisisLine('KR')).toEqual({ name: '자살예방상담전화', contact: '109', url: 'tel:109' });
});

test('ignores the letter case of the country code', () => {
  expect(getCrisisLine('us').contact).toBe('988');
});

test('omits the separators of the number from the URL', () => {
  expect(getCrisisLine('JP')).toMatchObject({ contact: '0120-279-338', url: 'tel:0120279338' });
});

test.each([null, '', 'AQ'])('returns the worldwide directory for country code %j', (code) => {
  expect(getCrisisLine(code).url).toBe('https://findahelpline.com');
});
