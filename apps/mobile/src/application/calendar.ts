import { getMoonPhase, getPhaseStartTime } from '@moonline/domain';
import { lightFormat } from 'date-fns/lightFormat';

import { api, type RecordQuery } from '../api/api';
import type { Log } from '../api/generatedApi';
import { formatIsoDate, getDisplayDate } from '../i18n/dates';
import { useRecordQuery } from './records';
import type { PagedItems } from './usePagedItems';

export type WrittenDays = Readonly<{
  /** Maps each `YYYY-MM-DD` on which the traveler wrote to its number of logs. */
  logCountsByDate: ReadonlyMap<string, number>;
  refetchDays: () => Promise<unknown>;
}>;

function useCachedOwnLogs(): Readonly<{ cachedLogs: Log[]; isComplete: boolean }> {
  const { data } = api.endpoints.listRecordPages.useInfiniteQueryState({ segment: 'mine' });
  return {
    cachedLogs: data?.pages.flatMap((page) => page.items) ?? [],
    isComplete: data?.pages.at(-1)?.nextCursor === null,
  };
}

function formatWrittenDate(log: Log): string {
  return formatIsoDate(getDisplayDate(log));
}

function countLogsByDate(logs: readonly Log[]): Map<string, number> {
  const logCountsByDate = new Map<string, number>();
  for (const date of logs.map(formatWrittenDate)) {
    logCountsByDate.set(date, (logCountsByDate.get(date) ?? 0) + 1);
  }
  return logCountsByDate;
}

/** Counts the cached logs until the server's counts arrive, and offline. */
export function useWrittenDays(month: Date): WrittenDays {
  const { currentData, refetch } = api.endpoints.getCalendar.useQuery(
    lightFormat(month, 'yyyy-MM'),
  );
  const { cachedLogs } = useCachedOwnLogs();
  return {
    logCountsByDate: currentData
      ? new Map(currentData.days.map(({ date, logCount }) => [date, logCount]))
      : countLogsByDate(cachedLogs),
    refetchDays: refetch,
  };
}

/** When the request fails, lists the cached logs for which `isMatch` holds. */
function useFilteredOwnLogs(
  filters: Omit<RecordQuery, 'segment'>,
  isMatch: (log: Log) => boolean,
): PagedItems<Log> {
  const matchingLogs = useRecordQuery({ segment: 'mine', ...filters });
  const { cachedLogs, isComplete } = useCachedOwnLogs();
  if (matchingLogs.isLoaded || !matchingLogs.errorCode) {
    return matchingLogs;
  }
  const items = cachedLogs.filter(isMatch);
  return { ...matchingLogs, items, isLoaded: isComplete || items.length > 0 };
}

export function useLogsOfDay(day: Date): PagedItems<Log> {
  const writtenDate = formatIsoDate(day);
  return useFilteredOwnLogs({ writtenDate }, (log) => formatWrittenDate(log) === writtenDate);
}

/** Lists the traveler's logs from the phase of `instant` in earlier lunations. */
export function useEarlierPhaseLogs(instant: Date): PagedItems<Log> {
  const moonPhase = getMoonPhase(instant);
  const phaseStartTime = getPhaseStartTime(instant);
  return useFilteredOwnLogs(
    { moonPhase, writtenBefore: phaseStartTime.toISOString() },
    (log) => log.moonPhase === moonPhase && new Date(log.writtenAt) < phaseStartTime,
  );
}
