import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseMusicLink } from '../musicLink.ts';

const VIDEO_ID = 'aB3_-xYz901';
const CANONICAL_LINK = `https://www.youtube.com/watch?v=${VIDEO_ID}`;

test.each([
  CANONICAL_LINK,
  `youtube.com/watch?v=${VIDEO_ID}`,
  `http://m.youtube.com/watch?feature=share&v=${VIDEO_ID}`,
  `https://music.youtube.com/watch?v=${VIDEO_ID}&si=sharer`,
  `https://www.youtube.com/watch?v=${VIDEO_ID}&list=PL123`,
  `https://youtu.be/${VIDEO_ID}?si=sharer`,
  ` Youtu.be/${VIDEO_ID}\n`,
])('rebuilds %j', (input) => {
  expect(parseMusicLink(input).value).toBe(CANONICAL_LINK);
});

test.each([
  ['90', 90],
  ['90s', 90],
  ['1m30s', 90],
  ['1h2m', 3720],
])('converts the start time %s to %d seconds', (startTime, expectedSeconds) => {
  const result = parseMusicLink(`youtu.be/${VIDEO_ID}?t=${startTime}&si=sharer`);

  expect(result.value).toBe(`${CANONICAL_LINK}&t=${expectedSeconds}`);
});

test.each([
  '',
  'https://vimeo.com/123456789',
  `https://youtube.com.example.org/watch?v=${VIDEO_ID}`,
  `https://example.org/youtube.com/watch?v=${VIDEO_ID}`,
  `https://youtube.com@example.org/watch?v=${VIDEO_ID}`,
  `https://youtu.be/${VIDEO_ID.slice(1)}`,
  `https://www.youtube.com/watch?v=${VIDEO_ID}x`,
  'https://www.youtube.com/playlist?list=PL123',
  `https://www.youtube.com/shorts/${VIDEO_ID}`,
])('refuses %j', (input) => {
  expect(parseMusicLink(input).errorCode).toBe('music_link_invalid');
});

test('leaves a rebuilt link unchanged', () => {
  const videoIds = fc.stringMatching(/^[\w-]{11}$/);

  fc.assert(
    fc.property(videoIds, fc.integer({ min: 1, max: 86_400 }), (videoId, seconds) => {
      const link = `https://www.youtube.com/watch?v=${videoId}&t=${seconds}`;

      expect(parseMusicLink(link).value).toBe(link);
    }),
  );
});
