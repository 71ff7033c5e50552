import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import {
  useCallback,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  RefreshControl,
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';

import type { PagedItems } from '../../application/usePagedItems';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { useBottomInset } from '../Screen';
import { LoadFailure } from './LoadFailure';
import { OfflineBadge } from './OfflineBadge';
import { RetryRow } from './RetryRow';
import { SkeletonCards } from './SkeletonCards';

const TOP_SCROLL_THRESHOLD = 40;

export type PagedListHandle = Readonly<{
  getFirstVisibleIndex: () => number;
  refreshFromTop: () => void;
  scrollToTop: () => void;
  scrollToEnd: () => void;
}>;

type Props<Item> = Readonly<{
  list: PagedItems<Item>;
  renderItem: (item: Item, index: number) => ReactElement;
  getItemKey: (item: Item) => string;
  getItemType?: (item: Item) => string;
  header?: ReactNode;
  emptyState: ReactNode;
  /** Set when the header is the main content, so that the list's own states stay small. */
  isSecondary?: boolean;
  initialIndex?: number;
  testID: string;
  ref?: Ref<PagedListHandle>;
}>;

/** A virtualized list with its loading, empty, failed, offline and paging states. */
export function PagedList<Item>({
  list,
  renderItem,
  getItemKey,
  getItemType,
  header,
  emptyState,
  isSecondary = false,
  initialIndex = 0,
  testID,
  ref,
}: Props<Item>): ReactElement {
  const { t } = useTranslation();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Item>>(null);
  const initialScrollIndex =
    initialIndex > 0 && initialIndex < list.items.length ? initialIndex : undefined;
  const isAtTopRef = useRef(initialScrollIndex === undefined);
  const firstItemKey = list.items[0] && getItemKey(list.items[0]);

  function scrollToTop(): void {
    isAtTopRef.current = true;
    listRef.current?.scrollToTop({ animated: false });
  }

  useImperativeHandle(ref, () => ({
    getFirstVisibleIndex: () =>
      isAtTopRef.current ? 0 : (listRef.current?.getFirstVisibleIndex() ?? 0),
    refreshFromTop: () => {
      scrollToTop();
      void list.refreshItems();
    },
    scrollToTop,
    scrollToEnd: () => listRef.current?.scrollToEnd({ animated: true }),
  }));

  // FlashList holds the visible rows still, which would leave a new first row off screen.
  useEffect(() => {
    if (isAtTopRef.current) {
      listRef.current?.scrollToTop({ animated: false });
    }
  }, [firstItemKey]);

  const renderRow = useCallback(
    ({ item, index }: ListRenderItemInfo<Item>) => (
      <View style={styles.row}>{renderItem(item, index)}</View>
    ),
    [renderItem],
  );

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await list.refreshItems();
    setIsRefreshing(false);
  }

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void {
    isAtTopRef.current = event.nativeEvent.contentOffset.y <= TOP_SCROLL_THRESHOLD;
  }

  function renderPlaceholder(): ReactNode {
    if (list.isLoaded) {
      return emptyState;
    }
    if (!list.errorCode) {
      return <SkeletonCards count={isSecondary ? 1 : 4} />;
    }
    return isSecondary ? (
      <RetryRow
        message={list.isOffline ? t('common.loadsWhenOnline') : t('common.loadFailed')}
        onRetry={list.refreshItems}
      />
    ) : (
      <LoadFailure errorCode={list.errorCode} onRetry={list.refreshItems} />
    );
  }

  function renderStaleNotice(): ReactNode {
    if (!list.isLoaded || !(list.isOffline || list.errorCode)) {
      return null;
    }
    return (
      <View style={styles.row}>
        {list.isOffline ? (
          <OfflineBadge />
        ) : (
          <RetryRow message={t('common.refreshFailed')} onRetry={list.refreshItems} />
        )}
      </View>
    );
  }

  function renderFooter(): ReactNode {
    if (list.isLoadingMore) {
      return <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />;
    }
    return (
      list.hasMore &&
      list.errorCode && (
        <RetryRow message={t('common.loadMoreFailed')} onRetry={list.loadMoreItems} />
      )
    );
  }

  return (
    <FlashList
      ref={listRef}
      testID={testID}
      data={list.items}
      initialScrollIndex={initialScrollIndex}
      renderItem={renderRow}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={
        <>
          {header}
          {renderStaleNotice()}
        </>
      }
      ListEmptyComponent={<View style={styles.row}>{renderPlaceholder()}</View>}
      ListFooterComponent={<View style={styles.row}>{renderFooter()}</View>}
      onEndReached={list.loadMoreItems}
      onEndReachedThreshold={1}
      onScroll={handleScroll}
      maintainVisibleContentPosition={{ autoscrollToTopThreshold: TOP_SCROLL_THRESHOLD }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.inputSurface}
        />
      }
      contentContainerStyle={{ paddingBottom: bottomInset }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      indicatorStyle="white"
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.large, paddingBottom: spacing.medium },
});
