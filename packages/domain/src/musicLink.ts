import type { ParseResult } from './parseResult.ts';
import { normalizeText } from './text.ts';

const WATCH_LINK = /^(?:https?:\/\/)?(?:(?:www|m|music)\.)?youtube\.com\/watch\/?\?\S+$/i;
const SHORT_LINK = /^(?:https?:\/\/)?youtu\.be\/([\w-]+)\/?(?:[?#]\S*)?$/i;
const VIDEO_ID_PARAMETER = /[?&]v=([^&#]*)/;
const VIDEO_ID = /^[\w-]{11}$/;
const START_TIME_PARAMETER = /[?&#]t=(?:(\d{1,3})h)?(?:(\d{1,4})m)?(?:(\d{1,6})s?)?(?:[&#]|$)/;

function getVideoId(link: string): string | undefined {
  return (WATCH_LINK.test(link) ? VIDEO_ID_PARAMETER : SHORT_LINK).exec(link)?.[1];
}

function getStartSeconds(link: string): number {
  const [, hours = '0', minutes = '0', seconds = '0'] = START_TIME_PARAMETER.exec(link) ?? [];
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/**
 * Rebuilds a YouTube link from its video id and start time. Every other parameter is dropped,
 * because `si` identifies the person who shared the link.
 */
export function parseMusicLink(input: string): ParseResult<'music_link_invalid'> {
  const link = normalizeText(input);
  const videoId = getVideoId(link);
  if (videoId === undefined || !VIDEO_ID.test(videoId)) {
    return { isValid: false, errorCode: 'music_link_invalid' };
  }
  const startSeconds = getStartSeconds(link);
  const startParameter = startSeconds > 0 ? `&t=${startSeconds}` : '';
  return { isValid: true, value: `https://www.youtube.com/watch?v=${videoId}${startParameter}` };
}
