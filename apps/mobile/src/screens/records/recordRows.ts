import type { TFunction } from 'i18next';

import type { Log } from '../../api/generatedApi';
import type { OutboxEntry } from '../../application/outbox';
import { formatDate, getDisplayDate } from '../../i18n/dates';
import { translateRegion } from '../../i18n/translateRegion';

/** A row without a `caption` shows its date and region. */
export type RecordRow =
  | Readonly<{ type: 'heading'; key: string; title: string }>
  | Readonly<{ type: 'note'; key: string; message: string }>
  | Readonly<{ type: 'log'; key: string; log: Log; caption?: string }>
  | Readonly<{ type: 'unsent'; key: string; entry: OutboxEntry; caption?: string }>;

export function createLogRow(item: Log | OutboxEntry, caption?: string): RecordRow {
  return 'refusalCode' in item
    ? { type: 'unsent', key: `unsent:${item.id}`, entry: item, caption }
    : { type: 'log', key: item.id, log: item, caption };
}

export function formatDateAndRegion(t: TFunction, item: Log | OutboxEntry): string {
  return `${formatDate(t, getDisplayDate(item), 'dayMonth')} · ${translateRegion(t, item.region)}`;
}

/** Latest first. A log whose acknowledgement was lost is in both lists and appears once. */
export function mergeUnsentLogs(
  logs: readonly Log[],
  outbox: readonly OutboxEntry[],
): (Log | OutboxEntry)[] {
  const sentIds = new Set(logs.map((log) => log.id));
  return [...outbox.filter((entry) => !sentIds.has(entry.id)), ...logs].sort(
    (left, right) => Date.parse(right.writtenAt) - Date.parse(left.writtenAt),
  );
}

export function createRowsByMonth(
  t: TFunction,
  items: readonly (Log | OutboxEntry)[],
): RecordRow[] {
  const rows: RecordRow[] = [];
  const monthKeys = new Set<string>();
  for (const item of items) {
    const date = getDisplayDate(item);
    const key = `${date.getFullYear()}-${date.getMonth()}`;
    if (!monthKeys.has(key)) {
      monthKeys.add(key);
      rows.push({ type: 'heading', key, title: formatDate(t, date, 'monthYear') });
    }
    rows.push(createLogRow(item));
  }
  return rows;
}
