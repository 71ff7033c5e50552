import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type Language, LANGUAGES } from '@moonline/domain';

import { getPathArgument } from './commandLine.ts';
import { hashText, sampleByHash, type Example } from './dataset.ts';
import { readEnglishSources } from './sources/englishSources.ts';
import { readKoreanSources } from './sources/koreanSources.ts';
import type { LineGroup } from './sources/sourceFiles.ts';

const USAGE = 'tsx moderation-training/prepare.ts <repositories directory> <data directory>';
const SOURCE_READERS = { en: readEnglishSources, ko: readKoreanSources };
const MAX_TEXT_LENGTH = 140;
const MAX_GROUP_SIZE = 12_000;
// Sources labelled by emotion or topic say nothing of abuse, so "accept" is assumed for their
// lines. The assumption is known to be wrong for a line with one of these words.
const ASSUMED_LABEL_SOURCE = /^(goemotions|chatbot|kote|nsmc)/;
const STRONG_PROFANITY = /fuck|씨발|ㅅㅂ|존나|ㅈㄴ|병신/i;

/** Removes URLs, handles, HTML entities and anonymization placeholders. */
function cleanText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/https?:\S+|www\.\S+|(?<!\w)@\w+:?|\bRT\b|&#?\w+;|\[[A-Z]+\]/g, ' ')
    .replace(/\s+/g, ' ')
    .replace(/^["\s]+|["\s]+$/g, '');
}

/** A line that occurs in several of `groups` stays in the first; held-out sources come last. */
function collectExamples(groups: LineGroup[], language: Language): Example[] {
  const seenHashes = new Set([hashText('')]);
  return groups.flatMap(({ source, label, texts }) => {
    const examples: Example[] = [];
    for (const text of texts.map(cleanText)) {
      if (text.length > MAX_TEXT_LENGTH) {
        continue;
      }
      if (ASSUMED_LABEL_SOURCE.test(source) && STRONG_PROFANITY.test(text)) {
        continue;
      }
      const hash = hashText(text);
      if (!seenHashes.has(hash)) {
        examples.push({ text, label, language, source });
      }
      seenHashes.add(hash);
    }
    return sampleByHash(examples, MAX_GROUP_SIZE);
  });
}

const repositoriesDirectory = getPathArgument(0, USAGE);
const dataDirectory = getPathArgument(1, USAGE);
mkdirSync(dataDirectory, { recursive: true });
for (const language of LANGUAGES) {
  const examples = collectExamples(SOURCE_READERS[language](repositoriesDirectory), language);
  const lines = examples.map((example) => `${JSON.stringify(example)}\n`);
  writeFileSync(path.join(dataDirectory, `${language}.jsonl`), lines.join(''));
  process.stdout.write(`${language}.jsonl: ${examples.length} lines\n`);
}
