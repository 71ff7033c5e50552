import { eq, type SQL, sql } from 'drizzle-orm';

import {
  isCommentVisible,
  isOwnLog,
  isVeiledForViewer,
  logState,
  viewerIdParameter,
} from '../access/conditions.ts';
import { formatTime, nestExpression, packAsJson } from '../db/columns.ts';
import { comments, likes, logs, saves, travelers } from '../db/schema.ts';
import { PHOTO_URL_PREFIX } from '../media/photoUrl.ts';
import type { Log, VeiledLog } from './schemas.ts';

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

/** The fields of a Log, for a viewer with full access to it. */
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
  writtenAt: formatTime(logs.writtenAt),
  utcOffsetMinutes: nestExpression(utcOffsetMinutes),
  isViewerAuthor: nestExpression(isOwnLog),
  isTextEditable: nestExpression(isTextEditable),
  authorCode: nestExpression(authorCode),
  firstObserverCode: logs.firstObserverCode,
  observedAt: formatTime(logs.observedAt),
  likeCount: logs.likeCount,
  commentCount: nestExpression(commentCount),
  isLiked: nestExpression(hasViewerRow(likes)),
  isSaved: nestExpression(hasViewerRow(saves)),
};

export const veiledLogColumns = {
  id: logs.id,
  state: sql<'veiled'>`'veiled'`,
  moonPhase: logs.moonPhase,
  region: logs.region,
};

export const packedLog = packAsJson(logColumns);

/** Applies the veil, so that the content of a veiled log does not leave PostgreSQL. */
export const packedLogOrVeiledLog = nestExpression(sql<
  Log | VeiledLog
>`case when ${isVeiledForViewer}
  then ${packAsJson(veiledLogColumns)}
  else ${packedLog}
end`);
