// The access rule, as SQL conditions that every statement about shared content includes.
// Enum values are literals, because a generic plan cannot match a partial index to a parameter.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { blocks, comments, friendships, logs, reports, travelers } from '../db/schema.ts';
import type { LogState } from '../logs/schemas.ts';

/** The default viewer of each condition. A batch statement passes a column instead. */
export const viewerIdParameter = sql`${sql.placeholder('viewerId')}::uuid`;

/** Matches the row of `friendships` between the viewer and `travelerId`, in either direction. */
export function isFriendshipWith(travelerId: SQLWrapper): SQL {
  const rowPair = sql`${friendships.requesterId}, ${friendships.addresseeId}`;
  const pair = sql`${viewerIdParameter}, ${travelerId}`;
  return sql`(least(${rowPair}) = least(${pair}) and greatest(${rowPair}) = greatest(${pair}))`;
}

export function selectFriendIds(viewerId: SQLWrapper): SQL {
  return sql`(
    select addressee_id from ${friendships} where requester_id = ${viewerId} and status = 'accepted'
    union all
    select requester_id from ${friendships} where addressee_id = ${viewerId} and status = 'accepted'
  )`;
}

/** True unless the viewer blocks `travelerId` or is blocked by them. */
function isUnblocked(travelerId: SQLWrapper, viewerId: SQLWrapper): SQL {
  return sql`${travelerId} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewerId}
    union all
    select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewerId}
  )`;
}

export function isTravelerVisible(
  travelerId: SQLWrapper,
  viewerId: SQLWrapper = viewerIdParameter,
): SQL {
  return sql`(${isUnblocked(travelerId, viewerId)} and not exists (
    select from ${travelers}
    where ${travelers.id} = ${travelerId} and ${travelers.bannedAt} is not null
  ))`;
}

function isUnreported(targetId: SQLWrapper, reportColumn: SQLWrapper, viewerId: SQLWrapper): SQL {
  return sql`${targetId} not in (
    select ${reportColumn} from ${reports}
    where ${reports.reporterId} = ${viewerId} and ${reportColumn} is not null
  )`;
}

export function isOwnLog(viewerId: SQLWrapper = viewerIdParameter): SQL<boolean> {
  return sql`(${logs.authorId} = ${viewerId})`;
}

export function isOwnComment(viewerId: SQLWrapper = viewerIdParameter): SQL<boolean> {
  return sql`(${comments.authorId} = ${viewerId})`;
}

export const isLogVeiled = sql`(${logs.visibility} = 'public' and ${logs.observedAt} is null)`;

/** The state of a log that is not deleted. */
export const logState = sql<LogState>`case
  when ${logs.hiddenAt} is not null then 'hidden'
  when ${isLogVeiled} then 'veiled'
  else 'observed'
end`;

/** The viewer may know that the log exists, if only as a veiled card. */
export function isLogAccessible(viewerId: SQLWrapper = viewerIdParameter): SQL {
  return sql`(${logs.deletedAt} is null and (${isOwnLog(viewerId)} or (
    ${logs.hiddenAt} is null
    and (
      ${logs.visibility} = 'public'
      or (${logs.visibility} = 'friends' and ${logs.authorId} in ${selectFriendIds(viewerId)})
    )
    and ${isTravelerVisible(logs.authorId, viewerId)}
    and ${isUnreported(logs.id, reports.logId, viewerId)}
  )))`;
}

export function isVeiledForViewer(viewerId: SQLWrapper = viewerIdParameter): SQL<boolean> {
  return sql`(${isLogVeiled} and not ${isOwnLog(viewerId)})`;
}

/** The viewer has full access to the log. */
export function isLogReadable(): SQL {
  return sql`(${isLogAccessible()} and not ${isVeiledForViewer()})`;
}

function isBlocking(blockerId: SQLWrapper, blockedId: SQLWrapper): SQL {
  return sql`(
    select true from ${blocks}
    where ${blocks.blockerId} = ${blockerId} and ${blocks.blockedId} = ${blockedId}
  ) is not null`;
}

/** The viewer may read the comment, given that they may read its row of `logs`. */
export function isCommentVisible(viewerId: SQLWrapper = viewerIdParameter): SQL {
  return sql`(${comments.deletedAt} is null and (${isOwnComment(viewerId)} or (
    ${comments.hiddenAt} is null
    and (${isOwnLog(viewerId)} or not (${comments.isFriendsOnly} and ${logs.visibility} = 'public'))
    and ${isTravelerVisible(comments.authorId, viewerId)}
    and not ${isBlocking(logs.authorId, comments.authorId)}
    and not ${isBlocking(comments.authorId, logs.authorId)}
    and ${isUnreported(comments.id, reports.commentId, viewerId)}
  )))`;
}
