import type { Account } from '../account/schemas.ts';
import type { ExportedLog } from './repository.ts';

/** Increase it when a field is removed or changes its meaning; see docs/export-format.md. */
const FORMAT_VERSION = 1;

export function getPhotoEntryName(photoId: string): string {
  return `photos/${photoId}.jpg`;
}

function serializeLog(log: ExportedLog): string {
  return JSON.stringify({
    id: log.id,
    text: log.text,
    visibility: log.visibility,
    state: log.state,
    writtenAt: log.writtenAt,
    utcOffsetMinutes: log.utcOffsetMinutes,
    writtenDate: log.writtenDate,
    moonPhase: log.moonPhase,
    moonAge: log.moonAge,
    region: log.region,
    photoPath: log.photoId && getPhotoEntryName(log.photoId),
    photoDescription: log.photoDescription,
    musicUrl: log.musicUrl,
    firstObserverCode: log.firstObserverCode,
    observedAt: log.observedAt,
    likeCount: log.likeCount,
    commentCount: log.commentCount,
  });
}

/** Yields the pieces of one JSON document, with one log on each line. */
export async function* generateJson(
  { code, nickname, language, createdAt }: Account,
  logs: AsyncIterable<ExportedLog>,
): AsyncGenerator<string> {
  yield `{
  "formatVersion": ${FORMAT_VERSION},
  "exportedAt": ${JSON.stringify(new Date())},
  "account": ${JSON.stringify({ code, nickname, language, createdAt })},
  "logs": [`;
  let separator = '';
  for await (const log of logs) {
    yield `${separator}\n    ${serializeLog(log)}`;
    separator = ',';
  }
  yield '\n  ]\n}\n';
}
