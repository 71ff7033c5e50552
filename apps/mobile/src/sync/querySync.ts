import { api, RECORD_SEGMENTS } from '../api/api';
import { COLLECTION_TAGS } from '../api/baseApi';
import { getErrorCode } from '../errors';
import type { Unsubscribe } from '../services/types';
import { removeCachedLog, updateCachedLog } from '../store/contentCache';
import { combineSubscriptions } from '../store/subscriptions';
import { subscribeToResume, type Runtime } from './runtime';

/** Loads every main list and keeps it current, so that each screen opens at once, also offline. */
export function startQuerySync({ store }: Runtime): Unsubscribe {
  const { endpoints } = api;
  const queries = [
    store.dispatch(endpoints.listFeedPages.initiate(undefined, { refetchCachedPages: false })),
    ...RECORD_SEGMENTS.map((segment) =>
      store.dispatch(endpoints.listRecordPages.initiate({ segment })),
    ),
    store.dispatch(endpoints.listNotificationPages.initiate(undefined)),
    store.dispatch(endpoints.getAccount.initiate()),
    store.dispatch(endpoints.getVoyage.initiate()),
    store.dispatch(endpoints.listFriendshipPages.initiate('pending')),
    store.dispatch(endpoints.listFriendshipPages.initiate('accepted')),
    store.dispatch(endpoints.listBlockPages.initiate(undefined)),
  ];
  return combineSubscriptions(
    ...queries.map((query) => query.unsubscribe),
    subscribeToResume(store, () => {
      store.dispatch(api.util.invalidateTags([...COLLECTION_TAGS]));
    }),
    store.startListening({
      matcher: endpoints.getLog.matchFulfilled,
      effect: ({ payload: log }) =>
        'text' in log ? updateCachedLog(store, log) : removeCachedLog(store, log.id),
    }),
    store.startListening({
      matcher: endpoints.getLog.matchRejected,
      effect: ({ payload: failure, meta }) => {
        if (getErrorCode(failure) === 'not_found') {
          removeCachedLog(store, meta.arg.originalArgs);
        }
      },
    }),
  );
}
