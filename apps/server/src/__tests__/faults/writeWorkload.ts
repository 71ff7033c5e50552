import pLimit from 'p-limit';
import { expect } from 'vitest';

import type { ApiClient } from '../../test-utils/apiClient.ts';
import {
  buildCommentRequest,
  buildLogRequest,
  runConcurrently,
} from '../../test-utils/fixtures.ts';
import type { TestApi } from '../../test-utils/testApi.ts';

const WRITES_PER_KIND = 20;
const CONCURRENT_WRITE_COUNT = 16;
const RESPONSES_BEFORE_FAULT = 20;

interface Write {
  /** What `listStoredKeys` returns for this write. */
  key: string;
  request: Parameters<ApiClient['sendRequest']>;
}

/** The result of `getTotals` when every write has taken effect exactly once. */
export const EXPECTED_TOTALS = {
  logs: WRITES_PER_KIND,
  voyageLogs: WRITES_PER_KIND,
  likes: WRITES_PER_KIND,
  comments: WRITES_PER_KIND,
  commentNotifications: WRITES_PER_KIND,
  observationNotifications: WRITES_PER_KIND,
};

/** Prepares a mix of logs, comments, likes and observations by one traveler. */
export async function prepareWriteWorkload(api: TestApi) {
  const [author, observer, writer] = await api.createTravelers(3);
  const writeGroups = await runConcurrently(WRITES_PER_KIND, async (): Promise<Write[]> => {
    const veiledLog = await author.createLog();
    const { id } = await observer.observeLog((await author.createLog()).id);
    const [log, comment] = [buildLogRequest(), buildCommentRequest()];
    return [
      { key: log.id, request: ['POST', '/logs', log] },
      { key: comment.id, request: ['POST', `/logs/${id}/comments`, comment] },
      { key: id, request: ['PUT', `/logs/${id}/like`] },
      { key: veiledLog.id, request: ['POST', `/logs/${veiledLog.id}/observe`] },
    ];
  });
  const [{ id: writerId }] = await api.queryRows('select id from travelers where code = $1', [
    writer.code,
  ]);

  async function sendWrites(baseUrl: string, injectFault?: () => void) {
    const client = writer.switchServer(baseUrl);
    let responseCount = 0;
    return pLimit(CONCURRENT_WRITE_COUNT).map(writeGroups.flat(), async ({ key, request }) => {
      const response = await client.sendRequest(...request).catch(() => undefined);
      if (++responseCount === RESPONSES_BEFORE_FAULT) {
        injectFault?.();
      }
      return { key, errorCode: response ? response.errorCode : 'connection_failed' };
    });
  }

  return {
    sendWrites,
    /** Calls `injectFault` while writes are in progress. */
    async sendInterruptedWrites(baseUrl: string, injectFault: () => void) {
      const results = await sendWrites(baseUrl, injectFault);
      const acknowledgedKeys = results.flatMap(({ key, errorCode }) => (errorCode ? [] : key));
      expect(acknowledgedKeys.length).toBeGreaterThanOrEqual(RESPONSES_BEFORE_FAULT);
      expect(acknowledgedKeys.length).toBeLessThan(results.length);
      const errorCodes = new Set(results.flatMap(({ errorCode }) => errorCode ?? []));
      return { acknowledgedKeys, errorCodes: [...errorCodes] };
    },
    async listStoredKeys() {
      const rows = await api.queryRows(
        `select id from logs where author_id = $1 or first_observer_id = $1
        union all select id from comments where author_id = $1
        union all select log_id from likes where traveler_id = $1`,
        [writerId],
      );
      return rows.map((row) => row.id);
    },
    async getTotals() {
      const [totals] = await api.queryRows(
        `select
          (select count(*)::int from logs where author_id = $1) as logs,
          (select total_log_count from travelers where id = $1) as "voyageLogs",
          (select sum(like_count)::int from logs) as likes,
          (select sum(comment_count)::int from logs) as comments,
          count(*) filter (where kind = 'comment')::int as "commentNotifications",
          count(*) filter (where kind = 'first_observation')::int as "observationNotifications"
        from notifications where actor_id = $1`,
        [writerId],
      );
      return totals;
    },
  };
}
