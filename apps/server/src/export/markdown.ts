import {
  getWrittenTime,
  type Language,
  type MoonPhase,
  UNKNOWN_REGION,
  type Visibility,
} from '@moonline/domain';

import type { Account } from '../account/schemas.ts';
import { getPhotoEntryName } from './json.ts';
import type { ExportedLog } from './repository.ts';

type Labels = Record<MoonPhase | Visibility | 'firstObserver', string>;

const LABELS: Record<Language, Labels> = {
  en: {
    new: 'New moon',
    waxing_crescent: 'Waxing crescent',
    first_quarter: 'First quarter',
    waxing_gibbous: 'Waxing gibbous',
    full: 'Full moon',
    waning_gibbous: 'Waning gibbous',
    last_quarter: 'Last quarter',
    waning_crescent: 'Waning crescent',
    private: 'Private',
    friends: 'Friends',
    public: 'Public',
    firstObserver: 'First observer',
  },
  ko: {
    new: '삭',
    waxing_crescent: '초승달',
    first_quarter: '상현달',
    waxing_gibbous: '차오르는 달',
    full: '보름달',
    waning_gibbous: '기우는 달',
    last_quarter: '하현달',
    waning_crescent: '그믐달',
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

function formatLog(log: ExportedLog, labels: Labels): string {
  const details = [
    labels[log.moonPhase],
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
    yield `\n${formatLog(log, LABELS[account.language])}\n`;
  }
}
