import { readFileSync } from 'node:fs';

import { parse, type Options } from 'csv-parse/sync';
import { z } from 'zod';

import type { Example } from '../dataset.ts';

/** The lines of one source that share a label. */
export type LineGroup = Readonly<{ source: string; label: Example['label']; texts: string[] }>;
export type Row = Record<string, string | undefined>;

export const TSV: Options = { delimiter: '\t', quote: false };

const rowsSchema = z.array(z.record(z.string(), z.coerce.string()));

export function readTable(filePath: string, options: Options = {}): Row[] {
  const defaults = { columns: true, bom: true, relax_quotes: true, relax_column_count: true };
  return rowsSchema.parse(parse(readFileSync(filePath), { ...defaults, ...options }));
}

export function readJsonTable(filePath: string): Row[] {
  return rowsSchema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
}

/** Groups `textColumn` of `rows` by label. A row that satisfies no predicate is dropped. */
export function groupLines(
  source: string,
  rows: Row[],
  textColumn: string,
  predicates: Partial<Record<Example['label'], (row: Row) => boolean>> = { accept: () => true },
): LineGroup[] {
  return (['reject', 'accept'] as const).map((label) => ({
    source,
    label,
    texts: rows.filter((row) => predicates[label]?.(row)).map((row) => row[textColumn] ?? ''),
  }));
}

/** Groups rows by their comma-separated `emotions`, dropping those with one of `hostileIds`. */
export function groupByEmotion(
  rows: Row[],
  emotionIdsBySource: Record<string, number[]>,
  hostileIds: number[],
): LineGroup[] {
  const hasEmotion = (row: Row, ids: number[]): boolean =>
    (row.emotions ?? '').split(',').some((id) => ids.includes(Number(id)));
  return Object.entries(emotionIdsBySource).flatMap(([source, ids]) =>
    groupLines(source, rows, 'text', {
      accept: (row) => hasEmotion(row, ids) && !hasEmotion(row, hostileIds),
    }),
  );
}

/** KoSBi has each sentence in Korean and in English; `textColumn` selects the language. */
export function readKosbi(root: string, textColumn: string): LineGroup[] {
  const rows = readJsonTable(`${root}/korean-safety-benchmarks/data/KoSBi/kosbi_v2_train.json`);
  return groupLines('kosbi-identity', rows, textColumn, {
    accept: (row) => row.sentence_label === 'safe',
  });
}
