import type { Dependencies } from '../dependencies.ts';
import type { NotificationDelivery } from './columns.ts';
import { NotificationSchema } from './schemas.ts';

/**
 * Sends a committed notification by push and then by socket, because the app fetches its push
 * messages on the socket event. It never throws: the request that caused it has succeeded.
 */
export async function deliverNotification(
  { pushGateway, socketServer, logger }: Dependencies,
  delivery: NotificationDelivery,
): Promise<void> {
  const { id, kind, actorCode, logId } = delivery;
  try {
    await pushGateway.send(delivery.recipientId, kind, { id, actorCode, logId });
  } catch (error) {
    logger.error({ error, notificationId: id }, 'Push message was not sent');
  }
  socketServer.emitNotification(delivery.recipientSessionIds, NotificationSchema.parse(delivery));
}
