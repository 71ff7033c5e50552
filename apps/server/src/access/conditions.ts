// The access rule, as SQL conditions that every statement about shared content includes.
// Enum values are literals, because a generic plan cannot match a partial index to a parameter.
import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { blocks, comments, friendships, logs, reports, travelers } from '../db/schema.ts';
import type { LogState } from '../logs/schemas.ts';

/** Every statement that uses a condition from this module must supply `viewerId`. */
export const viewerIdParameter = sql`${sql.placeholder('viewerId')}::uuid`;

/** Matches the row of `friendships` between the viewer and `travelerId`, in either direction. */
export function isFriendshipWith(travelerId: SQLWrapper): SQL {
  const rowPair = sql`${friendships.requesterId}, ${friendships.addresseeId}`;
  const pair = sql`${viewerIdParameter}, ${travelerId}`;
  return sql`(least(${rowPair}) = least(${pair}) and greatest(${rowPair}) = greatest(${pair}))`;
}

export const viewerFriendIds = sql`(
  select addressee_id from ${friendships}
  where requester_id = ${viewerIdParameter} and status = 'accepted'
  union all
  select requester_id from ${friendships}
  where addressee_id = ${viewerIdParameter} and status = 'accepted'
)`;

/** True unless the viewer blocks `travelerId` or is blocked by them. */
function isUnblocked(travelerId: SQLWrapper): SQL {
  return sql`${travelerId} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${viewerIdParameter}
    union all
    select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${viewerIdParameter}
  )`;
}

export function isTravelerVisible(travelerId: SQLWrapper): SQL {
  return sql`(${isUnblocked(travelerId)} and not exists (
    select from ${travelers}
    where ${travelers.id} = ${travelerId} and ${travelers.bannedAt} is not null
  ))`;
}

function isUnreported(targetId: SQLWrapper, reportColumn: SQLWrapper): SQL {
  return sql`${targetId} not in (
    select ${reportColumn} from ${reports}
    where ${reports.reporterId} = ${viewerIdParameter} and ${reportColumn} is not null
  )`;
}

export const isOwnLog = sql<boolean>`(${logs.authorId} = ${viewerIdParameter})`;
export const isOwnComment = sql<boolean>`(${comments.authorId} = ${viewerIdParameter})`;

export const isLogVeiled = sql`(${logs.visibility} = 'public' and ${logs.observedAt} is null)`;

/** The state of a log that is not deleted. */
export const logState = sql<LogState>`case
  when ${logs.hiddenAt} is not null then 'hidden'
  when ${isLogVeiled} then 'veiled'
  else 'observed'
end`;

/** The viewer may know that the log exists, if only as a veiled card. */
export const isLogAccessible = sql`(${logs.deletedAt} is null and (${isOwnLog} or (
  ${logs.hiddenAt} is null
  and (
    ${logs.visibility} = 'public'
    or (${logs.visibility} = 'friends' and ${logs.authorId} in ${viewerFriendIds})
  )
  and ${isTravelerVisible(logs.authorId)}
  and ${isUnreported(logs.id, reports.logId)}
)))`;

export const isVeiledForViewer = sql<boolean>`(${isLogVeiled} and not ${isOwnLog})`;

/** The viewer has full access to the log. */
export const isLogReadable = sql`(${isLogAccessible} and not ${isVeiledForViewer})`;

function isBlocking(blockerId: SQLWrapper, blockedId: SQLWrapper): SQL {
  return sql`(
    select true from ${blocks}
    where ${blocks.blockerId} = ${blockerId} and ${blocks.blockedId} = ${blockedId}
  ) is not null`;
}

/** The viewer may read the comment, given that they may read its row of `logs`. */
export const isCommentVisible = sql`(${comments.deletedAt} is null and (${isOwnComment} or (
  ${comments.hiddenAt} is null
  and (${isOwnLog} or not (${comments.isFriendsOnly} and ${logs.visibility} = 'public'))
  and ${isTravelerVisible(comments.authorId)}
  and not ${isBlocking(logs.authorId, comments.authorId)}
  and not ${isBlocking(comments.authorId, logs.authorId)}
  and ${isUnreported(comments.id, reports.commentId)}
)))`;
