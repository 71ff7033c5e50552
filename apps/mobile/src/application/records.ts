import { foldSearchText } from '@moonline/domain';
import { useEffect, useMemo, useState } from 'react';

import { api, type RecordQuery, type RecordSegment } from '../api/api';
import type { Log } from '../api/generatedApi';
import { usePagedItems, type PagedItems } from './usePagedItems';

export { RECORD_SEGMENTS, type RecordSegment } from '../api/api';

const SEARCH_DEBOUNCE_MS = 200;

export function useRecordQuery(query: RecordQuery): PagedItems<Log> {
  return usePagedItems(api.useListRecordPagesInfiniteQuery(query));
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return text === '' ? text : debouncedText;
}

export function filterByText<Item extends { text: string }>(
  items: readonly Item[],
  typedSearchText: string,
): readonly Item[] {
  const searchText = foldSearchText(typedSearchText);
  return searchText
    ? items.filter((item) => foldSearchText(item.text).includes(searchText))
    : items;
}

/** Lists a segment. A search shows the cached matches until the server's arrive, and offline. */
export function useRecords(segment: RecordSegment, typedSearchText: string): PagedItems<Log> {
  const searchText = foldSearchText(typedSearchText);
  const sentSearchText = useDebouncedText(searchText);
  const allLogs = useRecordQuery({ segment });
  const matchingLogs = useRecordQuery(
    sentSearchText ? { segment, searchText: sentSearchText } : { segment },
  );
  const cachedMatches = useMemo(
    () => filterByText(allLogs.items, searchText),
    [allLogs.items, searchText],
  );
  if (matchingLogs.isLoaded && sentSearchText === searchText) {
    return matchingLogs;
  }
  return { ...matchingLogs, items: cachedMatches, isLoaded: cachedMatches.length > 0 };
}
