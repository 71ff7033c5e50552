import { eq, type SQL, sql } from 'drizzle-orm';

import {
  isCommentVisible,
  isOwnLog,
  isVeiledForViewer,
  logState,
  viewerIdParameter,
} from '../access/conditions.ts';
import { nestExpression, packAsJson } from '../db/columns.ts';
import { comments, likes, logs, saves, travelers } from '../db/schema.ts';
import { PHOTO_URL_PREFIX } from '../media/photoUrl.ts';
import type { AccessibleLog } from './veil.ts';

const MAX_RECOUNTED_COMMENTS = 50;

function hasViewerRow(table: typeof likes | typeof saves): SQL<boolean> {
  return sql`(
    select true from ${table}
    where ${table.logId} = ${logs.id} and ${table.travelerId} = ${viewerIdParameter}
  ) is not null`;
}

const authorCode = sql<string | null>`case when ${logs.visibility} = 'friends'
  then (select ${travelers.code} from ${travelers} where ${travelers.id} = ${logs.authorId})
end`;

// A short thread is counted for the viewer, so that the number matches the list. A long one uses
// the stored total, which keeps the cost of a row bounded.
const commentCount = sql<number>`case when ${logs.commentCount} between 1 and ${MAX_RECOUNTED_COMMENTS}
  then (
    select count(*)::int from ${comments}
    where ${comments.logId} = ${logs.id} and ${isCommentVisible}
  )
  else ${logs.commentCount}
end`;

const photoUrl = sql<string | null>`${PHOTO_URL_PREFIX}::text || ${logs.photoId}`;

const utcOffsetMinutes = sql<number | null>`case when ${isOwnLog}
  then ${logs.utcOffsetMinutes}
end`;

// Text is editable only while nobody else can have read it.
const isTextEditable = sql<boolean>`${isOwnLog}
  and ${logs.observedAt} is null and not ${logs.hasBeenFriendsOnly}`;

export const isRequestedLog = eq(logs.id, sql.placeholder('logId'));

/** The fields of a Log as the viewer sees them. `applyVeil` uses `isVeiledForViewer`. */
export const logColumns = {
  id: logs.id,
  state: nestExpression(logState),
  visibility: logs.visibility,
  text: logs.text,
  moonPhase: logs.moonPhase,
  moonAge: logs.moonAge,
  region: logs.region,
  photoUrl: nestExpression(photoUrl),
  photoDescription: logs.photoDescription,
  photoAspectRatio: logs.photoAspectRatio,
  musicUrl: logs.musicUrl,
  writtenAt: logs.writtenAt,
  utcOffsetMinutes: nestExpression(utcOffsetMinutes),
  isViewerAuthor: nestExpression(isOwnLog),
  isTextEditable: nestExpression(isTextEditable),
  authorCode: nestExpression(authorCode),
  firstObserverCode: logs.firstObserverCode,
  observedAt: logs.observedAt,
  likeCount: logs.likeCount,
  commentCount: nestExpression(commentCount),
  isLiked: nestExpression(hasViewerRow(likes)),
  isSaved: nestExpression(hasViewerRow(saves)),
  isVeiledForViewer: nestExpression(isVeiledForViewer),
};

/** `logColumns` as one column. JSON carries the times as strings. */
export const packedLog = packAsJson(logColumns).mapWith((log): AccessibleLog => ({
  ...log,
  writtenAt: new Date(log.writtenAt),
  observedAt: log.observedAt && new Date(log.observedAt),
}));
