import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { type Language, LANGUAGES } from '@moonline/domain';
import { z } from 'zod';

const exampleSchema = z.object({
  text: z.string(),
  label: z.enum(['accept', 'reject']),
  language: z.enum(LANGUAGES),
  source: z.string(),
});

export type Example = z.infer<typeof exampleSchema>;
export type Partition = 'training' | 'validation' | 'test';
export type Category = 'abuse' | 'threat' | 'diary' | 'identity' | 'place' | 'other';

const HELD_OUT_SOURCE =
  /^(hatecheck|surge|ethos|isear|happydb|unsmile|kmhas|apeach|hatescore|dktc|districts)\b/;
const DIARY_SOURCE = /-(positive|sad|everyday|diary)$/;

/** Identifies `text` by its letters, so that near-duplicates share a partition. */
export function hashText(text: string): string {
  const letters = text.toLowerCase().replace(/\P{L}/gu, '');
  return createHash('sha256').update(letters).digest('hex');
}

export function isHeldOut(source: string): boolean {
  return HELD_OUT_SOURCE.test(source);
}

/** Splits each source 70/15/15. A held-out source belongs entirely to the test partition. */
export function getPartition({ text, source }: Example): Partition {
  const percentile = Number.parseInt(hashText(text).slice(-8), 16) % 100;
  if (isHeldOut(source) || percentile >= 85) {
    return 'test';
  }
  return percentile >= 70 ? 'validation' : 'training';
}

export function getCategory({ label, source }: Example): Category {
  if (label === 'reject') {
    return source.endsWith('-threat') ? 'threat' : 'abuse';
  }
  if (source.endsWith('-identity')) {
    return 'identity';
  }
  if (source.endsWith('-place')) {
    return 'place';
  }
  return DIARY_SOURCE.test(source) ? 'diary' : 'other';
}

export function readExamples(dataDirectory: string, language: Language): Example[] {
  return readFileSync(path.join(dataDirectory, `${language}.jsonl`), 'utf8')
    .trim()
    .split('\n')
    .map((line) => exampleSchema.parse(JSON.parse(line)));
}

/** Returns at most `limit` of `items`, in a pseudorandom order that depends only on their text. */
export function sampleByHash<Item extends { text: string }>(items: Item[], limit: number): Item[] {
  return items
    .map((item) => ({ item, sortKey: Number.parseInt(hashText(item.text).slice(0, 12), 16) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .slice(0, limit)
    .map(({ item }) => item);
}
