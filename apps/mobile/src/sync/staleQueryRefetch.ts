import { isAnyOf } from '@reduxjs/toolkit';

import { api } from '../api/api';
import type { Unsubscribe } from '../services/types';
import type { Runtime } from './runtime';

const { endpoints } = api;

/** The mutations whose result is written into the cache instead of invalidating it. */
const isCacheWritingMutation = isAnyOf(
  endpoints.createComment.matchFulfilled,
  endpoints.createReport.matchFulfilled,
  endpoints.launchVoyage.matchFulfilled,
  endpoints.likeLog.matchFulfilled,
  endpoints.observeLog.matchFulfilled,
  endpoints.saveLog.matchFulfilled,
  endpoints.unlikeLog.matchFulfilled,
  endpoints.unsaveLog.matchFulfilled,
  endpoints.updateAccount.matchFulfilled,
  endpoints.updateLog.matchFulfilled,
);

/** Repeats each query that was in flight during such a mutation, since its response can undo it. */
export function startStaleQueryRefetch({ store }: Runtime): Unsubscribe {
  const stopListening = store.startListening({
    matcher: isCacheWritingMutation,
    effect: async (_action, { pause }) => {
      const staleQueries = store.dispatch(api.util.getRunningQueriesThunk());
      await Promise.all(
        staleQueries.map(async (query) => {
          await pause<unknown>(query);
          void query.refetch();
        }),
      );
    },
  });
  return () => stopListening({ cancelActive: true });
}
