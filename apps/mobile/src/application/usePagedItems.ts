import { useEffect, useEffectEvent, useMemo, useRef } from 'react';

import type { Page } from '../api/api';
import { getErrorCode, type AppErrorCode } from '../errors';
import { useIsOnline } from './device';

export type PagedItems<Item> = Readonly<{
  items: readonly Item[];
  /** False until a page has arrived from the server or the cache. */
  isLoaded: boolean;
  isOffline: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  /** The reason why the latest request failed. */
  errorCode: AppErrorCode | null;
  /** Reloads the first page and drops the rest. It never rejects. */
  refreshItems: () => Promise<unknown>;
  loadMoreItems: () => void;
}>;

type InfiniteQueryResult<Item> = Readonly<{
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: (options: { refetchCachedPages: boolean }) => Promise<unknown>;
}>;

export function usePagedItems<Item>(query: InfiniteQueryResult<Item>): PagedItems<Item> {
  const isOnline = useIsOnline();
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  // RTK Query ignores a request for the next page during a refetch, so it is repeated afterwards.
  const isNextPageDeferredRef = useRef(false);

  function loadMoreItems(): void {
    isNextPageDeferredRef.current =
      query.hasNextPage && query.isFetching && !query.isFetchingNextPage;
    if (query.hasNextPage && !query.isFetching) {
      query.fetchNextPage();
    }
  }

  const loadDeferredPage = useEffectEvent(loadMoreItems);
  useEffect(() => {
    if (!query.isFetching && isNextPageDeferredRef.current) {
      loadDeferredPage();
    }
  }, [query.isFetching]);

  return {
    items,
    isLoaded: Boolean(pages?.length),
    isOffline: !isOnline,
    isLoadingMore: query.isFetchingNextPage,
    hasMore: query.hasNextPage,
    errorCode: query.error && !query.isFetching ? getErrorCode(query.error) : null,
    refreshItems: () => query.refetch({ refetchCachedPages: false }),
    loadMoreItems,
  };
}

/** Presents two lists as one that pages through `first` and then `second`. */
export function combinePagedItems<Item>(
  first: PagedItems<unknown>,
  second: PagedItems<unknown>,
  items: readonly Item[],
): PagedItems<Item> {
  const isLoaded = first.isLoaded && second.isLoaded;
  return {
    items: isLoaded ? items : [],
    isLoaded,
    isOffline: first.isOffline,
    isLoadingMore: first.isLoadingMore || second.isLoadingMore,
    hasMore: first.hasMore || second.hasMore,
    errorCode: first.errorCode ?? second.errorCode,
    refreshItems: () => Promise.all([first.refreshItems(), second.refreshItems()]),
    loadMoreItems: first.hasMore ? first.loadMoreItems : second.loadMoreItems,
  };
}
