import type { Logger } from 'pino';

import type { Config } from './config.ts';
import type { DatabasePool } from './db/database.ts';
import type { RateLimiter } from './http/rateLimiter.ts';
import type { PhotoStore } from './media/photoStore.ts';
import type { TextModerator } from './moderation/textModerator.ts';
import type { PushGateway } from './push/pushGateway.ts';
import type { SocketServer } from './realtime/socketServer.ts';

export interface Dependencies {
  config: Config;
  logger: Logger;
  db: DatabasePool;
  rateLimiter: RateLimiter;
  photoStore: PhotoStore;
  textModerator: TextModerator;
  pushGateway: PushGateway;
  socketServer: SocketServer;
}

/** What it takes to change stored content, in the API and in the command-line tools. */
export type StorageDependencies = Pick<Dependencies, 'db' | 'photoStore' | 'logger'>;
