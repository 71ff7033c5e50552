import { type Language, LANGUAGES } from '@moonline/domain';
import { RegExpMatcher, englishDataset, englishRecommendedTransformers } from 'obscenity';

import { createTextModerator } from '../src/moderation/textModerator.ts';
import { getPathArgument } from './commandLine.ts';
import {
  getCategory,
  getPartition,
  isHeldOut,
  readExamples,
  type Category,
  type Example,
} from './dataset.ts';

type Result = Example & { isRefused: boolean; isRefusedByObscenity: boolean; durationMs: number };
/** The range, in percent, in which the share of refused lines of `category` should fall. */
type Target = Readonly<{ category: Category; min?: number; max?: number }>;

const moderator = createTextModerator();
const obscenityMatcher = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

function getTargets(language: Language): Target[] {
  return [
    { category: 'abuse', min: language === 'en' ? 60 : 65 },
    { category: 'threat', min: 75 },
    { category: 'diary', max: 1 },
    { category: 'identity', max: 5 },
    { category: 'place' },
    { category: 'other' },
  ];
}

async function checkExamples(examples: Example[]): Promise<Result[]> {
  const results: Result[] = [];
  for (const example of examples) {
    const startTime = performance.now();
    const isRefused = (await moderator.checkText(example.text)) === 'fail';
    const durationMs = performance.now() - startTime;
    const isRefusedByObscenity = obscenityMatcher.hasMatch(example.text);
    results.push({ ...example, isRefused, isRefusedByObscenity, durationMs });
  }
  return results;
}

function getPercentage(results: Result[], key: 'isRefused' | 'isRefusedByObscenity'): number {
  return (100 * results.filter((result) => result[key]).length) / results.length;
}

function formatVerdict(percentage: number, { min, max }: Target): string {
  if (min !== undefined) {
    return `>= ${min}% ${percentage >= min ? 'met' : 'MISSED'}`;
  }
  if (max !== undefined) {
    return `<= ${max}% ${percentage <= max ? 'met' : 'MISSED'}`;
  }
  return '';
}

function printRow(name: string, ...cells: string[]): void {
  process.stdout.write(`${name.padEnd(32)}${cells.map((cell) => cell.padStart(15)).join('')}\n`);
}

function printResults(name: string, results: Result[], target: Target): void {
  const percentage = getPercentage(results, 'isRefused');
  printRow(
    name,
    String(results.length),
    `${percentage.toFixed(2)}%`,
    `${getPercentage(results, 'isRefusedByObscenity').toFixed(2)}%`,
    formatVerdict(percentage, target),
  );
}

function printCategory(allResults: Result[], target: Target): void {
  const results = allResults.filter((result) => getCategory(result) === target.category);
  if (results.length === 0) {
    return printRow(target.category, '0');
  }
  printResults(target.category, results, target);
  for (const source of new Set(results.map((result) => result.source))) {
    const sourceResults = results.filter((result) => result.source === source);
    printResults(`  ${source}${isHeldOut(source) ? ' (held out)' : ''}`, sourceResults, target);
  }
}

const dataDirectory = getPathArgument(0, 'npm run moderation:evaluate -- <data directory>');
for (const language of LANGUAGES) {
  const results = await checkExamples(
    readExamples(dataDirectory, language).filter((example) => getPartition(example) === 'test'),
  );
  printRow(language, 'lines', 'refused', 'obscenity', 'target');
  for (const target of getTargets(language)) {
    printCategory(results, target);
  }
  const totalMs = results.reduce((sum, { durationMs }) => sum + durationMs, 0);
  process.stdout.write(`${(totalMs / results.length).toFixed(3)} ms a line (target < 1 ms)\n\n`);
}
