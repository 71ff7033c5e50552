import { getPhaseStartTime } from '@moonline/domain';

import { DIARIES } from './diaries.ts';
import { EARLIER_LOGS } from './earlierLogs.ts';
import { RECENT_LOGS } from './recentLogs.ts';
import type { SeedLog } from './seedLog.ts';

export const DAY_MS = 86_400_000;

export interface ScheduledLog extends SeedLog {
  writtenAt: Date;
}

/** Spreads each feed evenly over its phase, going back from `now` through one lunation. */
function scheduleFeedLogs(now: Date): ScheduledLog[] {
  const scheduledLogs: ScheduledLog[] = [];
  let endTime = now.getTime();
  for (const logs of [RECENT_LOGS, ...EARLIER_LOGS]) {
    const startTime = getPhaseStartTime(new Date(endTime)).getTime();
    const intervalMs = (endTime - startTime) / logs.length;
    for (const [index, log] of logs.entries()) {
      scheduledLogs.push({ ...log, writtenAt: new Date(endTime - intervalMs * (index + 0.1)) });
    }
    endTime = startTime - 1000;
  }
  return scheduledLogs;
}

export function scheduleLogs(now: Date): ScheduledLog[] {
  const diaryLogs = DIARIES.flatMap(({ author, entries }) =>
    entries.map(({ daysAgo, visibility = 'private', ...entry }) => ({
      ...entry,
      author,
      visibility,
      writtenAt: new Date(now.getTime() - daysAgo * DAY_MS),
    })),
  );
  return [...scheduleFeedLogs(now), ...diaryLogs];
}
