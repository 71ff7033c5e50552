import { expect, test } from 'vitest';

import { getPartition } from '../dataset.ts';

const TEXTS = Array.from({ length: 100 }, (_, index) => `rain ${'a'.repeat(index)}`);

function listPartitions(texts: string[], source: string) {
  return texts.map((text) => getPartition({ text, source, label: 'accept', language: 'en' }));
}

test('assigns every line of a held-out source to the test partition', () => {
  expect(new Set(listPartitions(TEXTS, 'isear-diary'))).toEqual(new Set(['test']));
});

test('splits a training source into three partitions', () => {
  expect(new Set(listPartitions(TEXTS, 'goemotions-sad'))).toEqual(
    new Set(['training', 'validation', 'test']),
  );
});

test('assigns lines that differ only in case and punctuation to the same partition', () => {
  const variants = TEXTS.map((text) => `${text.toUpperCase()}!`);

  expect(listPartitions(variants, 'jigsaw')).toEqual(listPartitions(TEXTS, 'davidson'));
});
