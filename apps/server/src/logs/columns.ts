import { eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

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

export const isRequestedLog = eq(logs.id, sql.placeholder('logId'));

function hasViewerRow(table: typeof likes | typeof saves, viewerId: SQLWrapper): SQL<boolean> {
  return sql`(
    select true from ${table} where ${table.logId} = ${logs.id} and ${table.travelerId} = ${viewerId}
  ) is not null`;
}

/**
 * A short thread is counted for the viewer, so that the number matches the list. A long one uses
 * the stored total, which keeps the cost of a row bounded.
 */
function countComments(viewerId: SQLWrapper): SQL<number> {
  return sql`case when ${logs.commentCount} between 1 and ${MAX_RECOUNTED_COMMENTS}
    then (
      select count(*)::int from ${comments}
      where ${comments.logId} = ${logs.id} and ${isCommentVisible(viewerId)}
    )
    else ${logs.commentCount}
  end`;
}

const authorCode = sql<string | null>`case when ${logs.visibility} = 'friends'
  then (select ${travelers.code} from ${travelers} where ${travelers.id} = ${logs.authorId})
end`;

/** Selects the row of `logs` for a viewer who has full access to it. */
export function packLog(viewerId: SQLWrapper = viewerIdParameter): SQL<Log> {
  const isViewerAuthor = isOwnLog(viewerId);
  return packAsJson({
    id: logs.id,
    state: logState,
    visibility: logs.visibility,
    text: logs.text,
    moonPhase: logs.moonPhase,
    moonAge: logs.moonAge,
    region: logs.region,
    photoUrl: sql<string | null>`${PHOTO_URL_PREFIX}::text || ${logs.photoId}`,
    photoDescription: logs.photoDescription,
    photoAspectRatio: logs.photoAspectRatio,
    musicUrl: logs.musicUrl,
    writtenAt: formatTime(logs.writtenAt),
    utcOffsetMinutes: sql<number | null>`case when ${isViewerAuthor}
      then ${logs.utcOffsetMinutes}
    end`,
    isViewerAuthor,
    // Text is editable only while nobody else can have read it.
    isTextEditable: sql<boolean>`${isViewerAuthor}
      and ${logs.observedAt} is null and not ${logs.hasBeenFriendsOnly}`,
    authorCode,
    firstObserverCode: logs.firstObserverCode,
    observedAt: formatTime(logs.observedAt),
    likeCount: logs.likeCount,
    commentCount: countComments(viewerId),
    isLiked: hasViewerRow(likes, viewerId),
    isSaved: hasViewerRow(saves, viewerId),
  });
}

export function packVeiledLog(): SQL<VeiledLog> {
  return packAsJson({
    id: logs.id,
    state: sql<'veiled'>`'veiled'`,
    moonPhase: logs.moonPhase,
    region: logs.region,
  });
}

/** Applies the veil, so that the content of a veiled log does not leave PostgreSQL. */
export function packLogOrVeiledLog(viewerId: SQLWrapper = viewerIdParameter): SQL<Log | VeiledLog> {
  return nestExpression(
    sql`case when ${isVeiledForViewer(viewerId)} then ${packVeiledLog()} else ${packLog(viewerId)} end`,
  );
}
