import type { InfiniteData } from '@reduxjs/toolkit/query';

import { api, type Cursor, type Page } from '../api/api';
import { COLLECTION_TAGS } from '../api/baseApi';
import type { Comment, Log, LogOrVeiledLog } from '../api/generatedApi';
import type { AppStore, RootState } from './store';

type Pages<Item> = InfiniteData<Page<Item>, Cursor>;

const { invalidateTags, selectCachedArgsForQuery, updateQueryData } = api.util;

function removeItems<Item>({ pages }: Pages<Item>, isRemoved: (item: Item) => boolean): void {
  for (const page of pages) {
    page.items = page.items.filter((item) => !isRemoved(item));
  }
}

function createEmptyPages(): Pages<never> {
  return { pages: [], pageParams: [] };
}

function updateLogLists(store: AppStore, updateList: (list: Pages<LogOrVeiledLog>) => void): void {
  store.dispatch(updateQueryData('listFeedPages', undefined, updateList));
  for (const query of selectCachedArgsForQuery(store.getState(), 'listRecordPages')) {
    store.dispatch(updateQueryData('listRecordPages', query, updateList));
  }
}

/** Returns a readable copy of the log from any cached list. */
export function findCachedLog(state: RootState, logId: string): Log | undefined {
  const lists = [
    ...selectCachedArgsForQuery(state, 'listRecordPages').map(
      (query) => api.endpoints.listRecordPages.select(query)(state).data,
    ),
    api.endpoints.listFeedPages.select(undefined)(state).data,
  ];
  return lists
    .flatMap((list) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((log): log is Log => log.id === logId && 'text' in log);
}

/** Merges `changes` into every cached copy of the log. A veiled copy takes only a whole log. */
export function updateCachedLog(store: AppStore, changes: Partial<Log> & { id: string }): void {
  function mergeChanges(log: LogOrVeiledLog): void {
    if (log.id === changes.id && ('text' in log || 'text' in changes)) {
      Object.assign(log, changes);
    }
  }
  store.dispatch(updateQueryData('getLog', changes.id, mergeChanges));
  updateLogLists(store, ({ pages }) => pages.forEach((page) => page.items.forEach(mergeChanges)));
}

export function insertCachedOwnLog(store: AppStore, log: Log): void {
  store.dispatch(
    updateQueryData('listRecordPages', { segment: 'mine' }, (list) => {
      removeItems(list, (item) => item.id === log.id);
      list.pages[0]?.items.unshift(log);
    }),
  );
}

export function removeCachedLog(store: AppStore, logId: string): void {
  updateLogLists(store, (list) => removeItems(list, (log) => log.id === logId));
  // RTK Query cannot remove one entry. A veiled copy has no text, and reads as unavailable.
  store.dispatch(
    updateQueryData('getLog', logId, ({ id, moonPhase, region }) => ({
      id,
      state: 'veiled' as const,
      moonPhase,
      region,
    })),
  );
  store.dispatch(updateQueryData('listCommentPages', logId, createEmptyPages));
  store.dispatch(
    updateQueryData('listNotificationPages', undefined, (list) =>
      removeItems(list, (notification) => notification.logId === logId),
    ),
  );
}

export function hasCachedComment(state: RootState, logId: string, commentId: string): boolean {
  const { data } = api.endpoints.listCommentPages.select(logId)(state);
  return data?.pages.some(({ items }) => items.some(({ id }) => id === commentId)) ?? false;
}

export function insertCachedComment(store: AppStore, logId: string, comment: Comment): void {
  store.dispatch(
    updateQueryData('listCommentPages', logId, ({ pages }) => {
      pages.at(-1)?.items.push(comment);
    }),
  );
  // A list that failed to load may have no page to take the comment.
  if (api.endpoints.listCommentPages.select(logId)(store.getState()).isError) {
    store.dispatch(invalidateTags([{ type: 'Log', id: logId }]));
  }
}

export function removeCachedComment(store: AppStore, logId: string, commentId: string): void {
  store.dispatch(
    updateQueryData('listCommentPages', logId, (list) =>
      removeItems(list, (comment) => comment.id === commentId),
    ),
  );
}

/** A public log does not name its author, so after a block none of the cached ones can be kept. */
export function clearOtherTravelersContent(store: AppStore): void {
  store.dispatch(updateQueryData('listFeedPages', undefined, createEmptyPages));
  store.dispatch(updateQueryData('listRecordPages', { segment: 'saved' }, createEmptyPages));
  store.dispatch(updateQueryData('listRecordPages', { segment: 'observed' }, createEmptyPages));
  store.dispatch(updateQueryData('listNotificationPages', undefined, createEmptyPages));
  for (const logId of selectCachedArgsForQuery(store.getState(), 'listCommentPages')) {
    store.dispatch(updateQueryData('listCommentPages', logId, createEmptyPages));
  }
  store.dispatch(invalidateTags([...COLLECTION_TAGS, 'Log']));
}
