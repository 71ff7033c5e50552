import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutbox } from '../../application/outbox';
import { filterByText, useRecords, type RecordSegment } from '../../application/records';
import type { PagedItems } from '../../application/usePagedItems';
import { createLogRow, createRowsByMonth, mergeUnsentLogs, type RecordRow } from './recordRows';

/** Lists a segment as rows. Mine also has the unsent logs and a heading for each month. */
export function useRecordRows(segment: RecordSegment, searchText: string): PagedItems<RecordRow> {
  const { t } = useTranslation();
  const logs = useRecords(segment, searchText);
  const outbox = useOutbox();
  const items = useMemo(
    () =>
      segment === 'mine'
        ? createRowsByMonth(t, mergeUnsentLogs(logs.items, filterByText(outbox, searchText)))
        : logs.items.map((log) => createLogRow(log)),
    [logs.items, outbox, searchText, segment, t],
  );
  return { ...logs, items, isLoaded: logs.isLoaded || items.length > 0 };
}
