import { useIsFocused } from '@react-navigation/native';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LogOrVeiledLog, VeiledLog } from '../../api/generatedApi';
import { useIsAppLocked } from '../../application/appLock';
import { useIsForeground } from '../../application/device';
import { useFeed, type ObservationResult } from '../../application/feed';
import { Button } from '../../components/Button';
import { PagedList, type PagedListHandle } from '../../components/lists/PagedList';
import { TopEdgeFade } from '../../components/lists/TopEdgeFade';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import type { TabScreenProps } from '../../navigation/routes';
import { useActiveTabPress } from '../useActiveTabPress';
import { FeedRow } from './FeedRow';
import { ObserveSheet } from './ObserveSheet';
import { SkyHeader } from './SkyHeader';

export function SkyScreen({ navigation }: TabScreenProps<'Sky'>): ReactElement {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const feed = useFeed(isFocused);
  const isForeground = useIsForeground();
  const isLocked = useIsAppLocked();
  const isVisible = isFocused && isForeground && !isLocked;
  const listRef = useRef<PagedListHandle>(null);
  const [prompt, setPrompt] = useState<{ log: VeiledLog; isOldest: boolean } | null>(null);

  useActiveTabPress(() => listRef.current?.refreshFromTop());

  const openLog = useCallback(
    (log: LogOrVeiledLog) =>
      'text' in log
        ? navigation.navigate('LogDetail', { logId: log.id })
        : setPrompt({ log, isOldest: false }),
    [navigation],
  );

  const renderItem = useCallback(
    (log: LogOrVeiledLog, index: number) => (
      <FeedRow log={log} index={index} isAnimated={isVisible} onOpen={openLog} />
    ),
    [isVisible, openLog],
  );

  function handleObserved(logId: string, result: ObservationResult): void {
    if (result !== 'first') {
      showToast(t(`observe.${result}`));
    }
    if (result !== 'unavailable') {
      navigation.navigate('LogDetail', { logId, isNewlyOpened: true });
    }
  }

  return (
    <Screen hasBottomBar>
      <PagedList
        ref={listRef}
        testID="feed-list"
        list={feed}
        renderItem={renderItem}
        getItemKey={(log) => log.id}
        getItemType={(log) => log.state}
        header={
          <SkyHeader
            isFeedEmpty={feed.isLoaded && feed.items.length === 0}
            onOpenActivity={() => navigation.navigate('Activity')}
            onOldestFound={(log) => setPrompt({ log, isOldest: true })}
          />
        }
        emptyState={
          <View style={styles.emptyAction}>
            <Button
              variant="secondary"
              isCompact
              icon="pencil-outline"
              label={t('common.writeLine')}
              onPress={() => navigation.navigate('Write')}
            />
          </View>
        }
      />
      <TopEdgeFade />
      {prompt && (
        <ObserveSheet
          {...prompt}
          onObserved={(result) => handleObserved(prompt.log.id, result)}
          onClosed={() => setPrompt(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyAction: { alignItems: 'center' },
});
