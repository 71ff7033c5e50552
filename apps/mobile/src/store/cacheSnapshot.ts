import { createSelector } from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query';

import { api } from '../api/api';
import { logger } from '../logger';
import type { KeyValueStorage } from '../services/keyValueStorage';
import { readDocument } from './documents';
import { CACHE_KEY } from './storageKeys';
import type { AppStore, RootState } from './store';

const MAX_PAGES_PER_LIST = 3;
const MAX_COMMENT_THREADS = 20;
const PERSISTED_ENDPOINTS: readonly (keyof typeof api.endpoints)[] = [
  'getAccount',
  'getVoyage',
  'listBlockPages',
  'listFeedPages',
  'listFriendshipPages',
  'listNotificationPages',
  'listRecordPages',
];

type Query = NonNullable<RootState['api']['queries'][string]>;
type CacheEntries = Parameters<typeof api.util.upsertQueryEntries>[0];
type CacheSnapshot<Entries> = { travelerCode: string | null; entries: Entries };

function hasFilters({ endpointName, originalArgs }: Query): boolean {
  return endpointName === 'listRecordPages' && Object.keys(originalArgs ?? {}).length > 1;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown, unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}

function toCacheEntry({ endpointName, originalArgs, data }: Query, maxPageCount: number): object {
  const value = isInfiniteData(data)
    ? {
        pages: data.pages.slice(0, maxPageCount),
        pageParams: data.pageParams.slice(0, maxPageCount),
      }
    : data;
  return { endpointName, arg: originalArgs, value };
}

/** Selects the bounded part of the query cache that the app shows without a network. */
export const selectCacheSnapshot = createSelector(
  [(state: RootState) => state.session.travelerCode, (state: RootState) => state.api.queries],
  (travelerCode, queriesByKey): CacheSnapshot<object[]> => {
    const queries = Object.values(queriesByKey).flatMap((query) => (query?.data ? [query] : []));
    const collections = queries
      .filter(
        (query) =>
          PERSISTED_ENDPOINTS.some((name) => name === query.endpointName) && !hasFilters(query),
      )
      .map((query) => toCacheEntry(query, MAX_PAGES_PER_LIST));
    const commentThreads = queries
      .filter((query) => query.endpointName === 'listCommentPages')
      .sort((left, right) => (right.fulfilledTimeStamp ?? 0) - (left.fulfilledTimeStamp ?? 0))
      .slice(0, MAX_COMMENT_THREADS)
      .map((query) => toCacheEntry(query, 1));
    return { travelerCode, entries: travelerCode ? [...collections, ...commentThreads] : [] };
  },
);

/** Fills the query cache from storage. The server has all of it, so a failure is not fatal. */
export async function restoreCacheSnapshot(
  store: AppStore,
  storage: KeyValueStorage,
): Promise<void> {
  try {
    const snapshot = await readDocument<CacheSnapshot<CacheEntries>>(storage, CACHE_KEY);
    if (snapshot?.travelerCode === store.getState().session.travelerCode) {
      store.dispatch(api.util.upsertQueryEntries(snapshot.entries));
    }
  } catch (error) {
    logger.warn('restoreCacheSnapshot failed', error);
  }
}
