import type { MiddlewareHandler } from 'hono';
import pLimit from 'p-limit';

// Also leaves half of Node's thread pool to other requests.
const limitConcurrency = pLimit(2);

/**
 * Parsing and decoding an upload take many times its size in memory, so uploads take turns. The
 * body arrives first, so that a slow client delays nobody. The validator reports a failed read.
 */
export const queueUpload: MiddlewareHandler = async (context, next) => {
  await Promise.allSettled([context.req.arrayBuffer()]);
  await limitConcurrency(next);
};
