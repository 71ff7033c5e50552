import { countLunationsBetween } from '@moonline/domain';
import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';

import { useEarlierPhaseLogs, useLogsOfDay } from '../../application/calendar';
import { useOutbox } from '../../application/outbox';
import { combinePagedItems, type PagedItems } from '../../application/usePagedItems';
import { formatDate, getDisplayDate } from '../../i18n/dates';
import { translateRegion } from '../../i18n/translateRegion';
import { createLogRow, mergeUnsentLogs, type RecordRow } from '../records/recordRows';

function createSection(
  key: string,
  title: string,
  rows: RecordRow[],
  emptyMessage: string,
): RecordRow[] {
  const note: RecordRow = { type: 'note', key: `${key}:empty`, message: emptyMessage };
  return [{ type: 'heading', key, title }, ...(rows.length > 0 ? rows : [note])];
}

/** Lists the logs of `day`, and then those of its phase in earlier lunations. */
export function useCalendarRows(day: Date): PagedItems<RecordRow> {
  const { t } = useTranslation();
  const dayLogs = useLogsOfDay(day);
  const earlierLogs = useEarlierPhaseLogs(day);
  const unsentLogs = useOutbox().filter((entry) => isSameDay(getDisplayDate(entry), day));

  const dayRows = mergeUnsentLogs(dayLogs.items, unsentLogs).map((item) =>
    createLogRow(item, translateRegion(t, item.region)),
  );
  const earlierRows = earlierLogs.items.map((log) =>
    createLogRow(
      log,
      t('calendar.moonsAgo', { count: countLunationsBetween(new Date(log.writtenAt), day) }),
    ),
  );

  const daySection = createSection(
    'day',
    formatDate(t, day, 'weekdayDate'),
    dayRows,
    t('calendar.emptyDay'),
  );
  const earlierSection =
    earlierLogs.isLoaded && !dayLogs.hasMore
      ? createSection('earlier', t('calendar.earlier'), earlierRows, t('calendar.emptyEarlier'))
      : [];
  // Offline, the cache can hold the day's logs without those of earlier lunations.
  return {
    ...combinePagedItems(dayLogs, earlierLogs, []),
    items: dayLogs.isLoaded ? [...daySection, ...earlierSection] : [],
    isLoaded: dayLogs.isLoaded,
  };
}
