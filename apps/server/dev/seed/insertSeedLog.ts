import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { storeComment } from '../../src/comments/service.ts';
import type { Database } from '../../src/db/database.ts';
import { comments, logs, notifications } from '../../src/db/schema.ts';
import { insertLikeIfAllowed } from '../../src/likes/repository.ts';
import { insertLog } from '../../src/logs/creationRepository.ts';
import { recordFirstObservation } from '../../src/logs/observationRepository.ts';
import { encodePhoto } from '../../src/media/encodePhoto.ts';
import type { PhotoStore } from '../../src/media/photoStore.ts';
import { insertPhoto, updateLogPhoto } from '../../src/media/repository.ts';
import type { NotificationDelivery } from '../../src/notifications/columns.ts';
import { saveLog } from '../../src/saves/service.ts';
import { renderSeedPhoto } from './photos.ts';
import { DAY_MS, type ScheduledLog } from './schedule.ts';
import { SEED_TRAVELERS, type SeedCode } from './travelers.ts';

const MAX_REPLY_INTERVAL_MS = 50 * 60_000;

export interface SeedContext {
  db: Database;
  photoStore: PhotoStore;
  travelerIds: Record<SeedCode, string>;
}

/** Returns a past time for the observation (`replyIndex` 0) or for a comment (1 and above). */
function getReplyTime({ writtenAt }: ScheduledLog, replyIndex: number): Date {
  const intervalMs = Math.min(MAX_REPLY_INTERVAL_MS, (Date.now() - writtenAt.getTime()) / 5);
  return new Date(writtenAt.getTime() + intervalMs * (replyIndex + 1));
}

async function backdateNotification(
  db: Database,
  delivery: NotificationDelivery | undefined,
  createdAt: Date,
): Promise<void> {
  if (delivery) {
    const isRead = Date.now() - createdAt.getTime() > DAY_MS;
    await db
      .update(notifications)
      .set({ createdAt, isRead })
      .where(eq(notifications.id, delivery.id));
  }
}

async function insertReplies(
  { db, travelerIds }: SeedContext,
  logId: string,
  log: ScheduledLog,
): Promise<void> {
  if (log.observer) {
    const observer = { id: travelerIds[log.observer], code: log.observer };
    const observation = await recordFirstObservation(db, observer, logId);
    const observedAt = getReplyTime(log, 0);
    await db.update(logs).set({ observedAt }).where(eq(logs.id, logId));
    await backdateNotification(db, observation?.delivery, observedAt);
  }
  for (const [index, [author, text]] of (log.comments ?? []).entries()) {
    const id = randomUUID();
    const { delivery } = await storeComment(db, travelerIds[author], logId, { id, text });
    const createdAt = getReplyTime(log, index + 1);
    await db.update(comments).set({ createdAt }).where(eq(comments.id, id));
    await backdateNotification(db, delivery, createdAt);
  }
}

async function insertLikes(
  { db, travelerIds }: SeedContext,
  logId: string,
  log: ScheduledLog,
): Promise<void> {
  let remainingCount = log.likeCount ?? 0;
  for (const [code, travelerId] of Object.entries(travelerIds).reverse()) {
    if (
      remainingCount > 0 &&
      code !== log.author &&
      (await insertLikeIfAllowed(db, travelerId, logId))
    ) {
      remainingCount--;
    }
  }
}

/** Stores `log` through the API's own statements, then moves its times into the past. */
export async function insertSeedLog(context: SeedContext, log: ScheduledLog): Promise<void> {
  const { db, photoStore, travelerIds } = context;
  const { text, writtenAt, visibility = 'public', musicUrl = null } = log;
  const { region, utcOffsetMinutes } = SEED_TRAVELERS[log.author];
  const [photoName, photoDescription = null] = log.photo ?? [];
  const authorId = travelerIds[log.author];
  const id = randomUUID();

  await insertLog(db, authorId, {
    id,
    text,
    visibility,
    region,
    photoDescription,
    musicUrl,
    writtenAt,
    utcOffsetMinutes,
  });
  const publishedAt = visibility === 'private' ? null : writtenAt;
  await db.update(logs).set({ createdAt: writtenAt, publishedAt }).where(eq(logs.id, id));
  if (photoName) {
    const { bytes, aspectRatio } = await encodePhoto(await renderSeedPhoto(photoName));
    const photoId = await insertPhoto(db, authorId, aspectRatio);
    await photoStore.writePhoto(photoId, bytes);
    await updateLogPhoto(db, authorId, id, photoId);
  }
  await insertReplies(context, id, log);
  await insertLikes(context, id, log);
  if (log.savedBy) {
    await saveLog(db, travelerIds[log.savedBy], id);
  }
}
