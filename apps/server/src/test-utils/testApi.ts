import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { afterAll, beforeAll, beforeEach, expect } from 'vitest';

import { createDevConfig } from '../../dev/config.ts';
import {
  createTemporaryStorage,
  deleteAllRows,
  type TemporaryStorage,
} from '../../dev/databases.ts';
import { authenticateToken } from '../auth/service.ts';
import { createLogger } from '../logger.ts';
import { runReviewCommand } from '../review/command.ts';
import { type RunningServer, type ServerOptions, startServer } from '../server.ts';
import { ApiClient } from './apiClient.ts';
import { runConcurrently } from './fixtures.ts';
import { TestTraveler } from './testTraveler.ts';

interface TestApiOptions extends ServerOptions {
  environment?: Record<string, string>;
}

export type TestApi = ReturnType<typeof setUpTestApi>;

/** Serves the real API to the enclosing suite, on a database that is emptied before each test. */
export function setUpTestApi({ environment, ...serverOptions }: TestApiOptions = {}) {
  let storage: TemporaryStorage;
  let server: RunningServer;

  const api = {
    /** Everything that the server's logger wrote during the current test. */
    loggerOutput: '',

    get baseUrl() {
      return `http://127.0.0.1:${server.port}`;
    },
    get dependencies() {
      return server.dependencies;
    },
    get storageEnvironment() {
      return storage.environment;
    },
    createClient: (headers?: Record<string, string>) => new ApiClient(api.baseUrl, headers),
    createTraveler: () => TestTraveler.beginAccount(api.baseUrl),
    createTravelers: (count: number) => runConcurrently(count, api.createTraveler),
    getViewer: (traveler: TestTraveler) =>
      authenticateToken(server.dependencies.db, traveler.token),
    listPhotoFiles: () => readdir(storage.environment.MEDIA_DIRECTORY),
    runReviewCommand: (...args: string[]) => runReviewCommand(server.dependencies, 'tester', args),

    async queryRows(text: string, values?: unknown[]) {
      return (await server.dependencies.db.$client.query(text, values)).rows;
    },
    /** Waits until exactly `count` API processes listen for each other's socket events. */
    async waitForListeners(count: number) {
      const listeners = `select from pg_stat_activity
        where datname = current_database() and state = 'idle' and query like 'LISTEN %'`;
      await expect.poll(() => api.queryRows(listeners)).toHaveLength(count);
    },
    async createObservedLog(overrides?: Record<string, unknown>) {
      const [author, observer] = await api.createTravelers(2);
      const { id } = await author.createLog(overrides);
      return { author, observer, log: await observer.observeLog(id) };
    },
    async createFriends() {
      const [author, friend] = await api.createTravelers(2);
      return { author, friend, friendship: await author.addFriend(friend) };
    },
    /** Reports the target from `count` new travelers at the same time. */
    async createReports(targetType: 'log' | 'comment', targetId: string, count: number) {
      const reporters = await api.createTravelers(count);
      await Promise.all(reporters.map((reporter) => reporter.createReport(targetType, targetId)));
    },
  };

  beforeAll(async () => {
    storage = await createTemporaryStorage();
    const config = createDevConfig({
      ...storage.environment,
      HOST: '127.0.0.1',
      PORT: '0',
      RATE_LIMIT_MULTIPLIER: '1000',
      ...environment,
    });
    const logger = createLogger('debug', { write: (line) => (api.loggerOutput += line) });
    server = await startServer(config, { logger, ...serverOptions });
  });

  beforeEach(async () => {
    await deleteAllRows(server.dependencies.db.$client);
    for (const fileName of await api.listPhotoFiles()) {
      await rm(join(storage.environment.MEDIA_DIRECTORY, fileName), { recursive: true });
    }
    api.loggerOutput = '';
  });

  afterAll(async () => {
    await server?.close();
    await storage?.remove();
  });

  return api;
}
