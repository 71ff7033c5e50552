import { sql } from 'drizzle-orm';

import {
  isCommentVisible,
  isFriendshipWith,
  isLogReadable,
  isTravelerVisible,
  viewerIdParameter,
} from '../access/conditions.ts';
import { formatTime, nestExpression } from '../db/columns.ts';
import { comments, friendships, logs, notifications, sessions, travelers } from '../db/schema.ts';
import type { Notification } from './schemas.ts';

/** A stored notification, with what it takes to deliver it after the commit. */
export interface NotificationDelivery extends Notification {
  recipientId: string;
  recipientSessionIds: string[];
}

const actorCode = sql<string>`
  select ${travelers.code} from ${travelers} where ${travelers.id} = ${notifications.actorId}`;

// A log with a notification has been shared and is not editable, so it is one short line.
const logExcerpt = sql<string | null>`
  select ${logs.text} from ${logs} where ${logs.id} = ${notifications.logId}`;

const recipientSessionIds = sql<string[]>`array(
  select ${sessions.id} from ${sessions} where ${sessions.travelerId} = ${notifications.recipientId}
)`;

export const notificationColumns = {
  id: notifications.id,
  kind: notifications.kind,
  actorCode: nestExpression(actorCode),
  logId: notifications.logId,
  logExcerpt: nestExpression(logExcerpt),
  isRead: notifications.isRead,
  createdAt: formatTime(notifications.createdAt),
};

export const deliveryColumns = {
  ...notificationColumns,
  recipientId: notifications.recipientId,
  recipientSessionIds: nestExpression(recipientSessionIds),
};

const isRequestVisible = sql`
  select ${friendships.status} <> 'declined' and ${friendships.requesterId} = ${notifications.actorId}
  from ${friendships} where ${isFriendshipWith(notifications.actorId)}`;

const isContentVisible = sql`
  select ${isLogReadable()} and (${notifications.commentId} is null or (
    select ${isCommentVisible()} from ${comments} where ${comments.id} = ${notifications.commentId}
  ))
  from ${logs} where ${logs.id} = ${notifications.logId}`;

/** The notification is the viewer's, who can still see its actor and its subject. */
export const isNotificationVisible = sql`${notifications.recipientId} = ${viewerIdParameter}
  and ${isTravelerVisible(notifications.actorId)}
  and case when ${notifications.kind} = 'friend_request'
    then (${isRequestVisible}) else (${isContentVisible})
  end`;
