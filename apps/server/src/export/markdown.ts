import {
  getWrittenTime,
  type Language,
  MOON_PHASE_NAMES,
  UNKNOWN_REGION,
  type Visibility,
} from '@moonline/domain';

import type { Account } from '../account/schemas.ts';
import { getPhotoEntryName } from './json.ts';
import type { ExportedLog } from './repository.ts';

type Labels = Record<Visibility | 'firstObserver', string>;

const LABELS: Record<Language, Labels> = {
  en: {
    private: 'Private',
    friends: 'Friends',
    public: 'Public',
    firstObserver: 'First observer',
  },
  ko: {
    private: '비공개',
    friends: '친구 공개',
    public: '전체 공개',
    firstObserver: '첫 관측자',
  },
};

const INLINE_SYNTAX = /[\\`*_[\]<>&#|~$]/g;
// A hyphen or plus sign at the start, or the delimiter after a leading number, would open a list.
const LIST_MARKER = /^[-+]|(?<=^\d+)[.)]/;

function escapeMarkdown(text: string): string {
  return text.replace(INLINE_SYNTAX, '\\$&').replace(LIST_MARKER, '\\$&');
}

function formatLog(log: ExportedLog, language: Language): string {
  const labels = LABELS[language];
  const details = [
    MOON_PHASE_NAMES[language][log.moonPhase],
    log.region !== UNKNOWN_REGION && escapeMarkdown(log.region),
    labels[log.visibility],
    log.firstObserverCode && `${labels.firstObserver} ${log.firstObserverCode}`,
  ];
  const blocks = [
    `## ${log.writtenDate} ${getWrittenTime(new Date(log.writtenAt), log.utcOffsetMinutes)}`,
    escapeMarkdown(log.text),
    log.photoId &&
      `![${escapeMarkdown(log.photoDescription ?? '')}](${getPhotoEntryName(log.photoId)})`,
    log.musicUrl && `<${log.musicUrl}>`,
    details.filter(Boolean).join(' · '),
  ];
  return blocks.filter(Boolean).join('\n\n');
}

/** Yields the pieces of one Markdown document, with labels in the account's language. */
export async function* generateMarkdown(
  account: Account,
  logs: AsyncIterable<ExportedLog>,
): AsyncGenerator<string> {
  yield `# Moonline · ${account.code}\n`;
  for await (const log of logs) {
    yield `\n${formatLog(log, account.language)}\n`;
  }
}
