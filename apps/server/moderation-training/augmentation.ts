import { readFileSync } from 'node:fs';

import type { Language } from '@moonline/domain';

import { listCountryNames } from '../src/moderation/placeNames.ts';
import { getCategory, sampleByHash, type Example } from './dataset.ts';

const MAX_LINES_PER_TEMPLATE = 150;
const PERSON_NOUN =
  /\b(?:people|guys?|friends?|kids?|person|someone|everyone|they|family|dude|fans?)\b|(?<![가-힣])(?:사람|친구)/i;
// One term stands for all, because the features replace every identity term with the same token.
const IDENTITY_NOUNS = { en: 'women', ko: '외국인' };

/** Expands every `{a|b}` in `template` to all of its combinations. */
function expandTemplate(template: string): string[] {
  const choice = /\{[^}]*\}/.exec(template)?.[0];
  if (choice === undefined) {
    return [template];
  }
  return choice
    .slice(1, -1)
    .split('|')
    .flatMap((option) => expandTemplate(template.replace(choice, option)));
}

function createExamples(texts: string[], language: Language, label: Example['label']): Example[] {
  return texts.map((text) => ({ text, label, language, source: 'generated' }));
}

function readTemplateExamples(language: Language, label: Example['label']): Example[] {
  return readFileSync(new URL(`templates/${language}.${label}.txt`, import.meta.url), 'utf8')
    .split('\n')
    .filter((line) => line !== '' && !line.startsWith('#'))
    .map((template) => createExamples(expandTemplate(template), language, label))
    .flatMap((examples) => sampleByHash(examples, MAX_LINES_PER_TEMPLATE));
}

/** Generates model-labelled lines for what public comments lack, such as a writer's own pain. */
export function generateExamples(language: Language): Example[] {
  return [
    ...readTemplateExamples(language, 'accept'),
    ...readTemplateExamples(language, 'reject'),
    ...createExamples(listCountryNames(language), language, 'accept'),
  ];
}

/** Makes a line of each English word of harmless lines, so "shoes" does not score like "hoes". */
export function extractVocabulary(examples: Example[]): Example[] {
  const words = examples
    .filter(({ language }) => language === 'en')
    .filter((example) => ['diary', 'identity'].includes(getCategory(example)))
    .flatMap(({ text }) => text.toLowerCase().match(/\p{L}+/gu) ?? []);
  return createExamples([...new Set(words)], 'en', 'accept');
}

/** Copies diary-like lines with an identity term for a person, so a mention does not mean abuse. */
export function substituteIdentities(examples: Example[]): Example[] {
  return examples
    .filter((example) => getCategory(example) === 'diary' && PERSON_NOUN.test(example.text))
    .map((example) => ({
      ...example,
      text: example.text.replace(PERSON_NOUN, IDENTITY_NOUNS[example.language]),
    }));
}
