import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RECORD_SEGMENTS, type RecordSegment } from '../../application/records';
import { ClearableField } from '../../components/ClearableField';
import { IconButton } from '../../components/IconButton';
import type { PagedListHandle } from '../../components/lists/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TitleBar } from '../../components/TitleBar';
import type { TabScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { useActiveTabPress } from '../useActiveTabPress';
import { RecordList } from './RecordList';
import { RecordsEmptyState } from './RecordsEmptyState';
import { useRecordRows } from './useRecordRows';

export function RecordsScreen(props: TabScreenProps<'Records'>): ReactElement {
  return <RecordsContent key={props.route.params?.resetKey} {...props} />;
}

function RecordsContent({ navigation }: TabScreenProps<'Records'>): ReactElement {
  const { t } = useTranslation();
  const [segment, setSegment] = useState<RecordSegment>('mine');
  const [scrollIndexes, setScrollIndexes] = useState<Partial<Record<RecordSegment, number>>>({});
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const rows = useRecordRows(segment, searchText ?? '');
  const listRef = useRef<PagedListHandle>(null);
  const segments = RECORD_SEGMENTS.map((value) => ({
    value,
    label: t(`records.segments.${value}`),
  }));

  useActiveTabPress(() => listRef.current?.refreshFromTop());

  function changeSegment(nextSegment: RecordSegment): void {
    setScrollIndexes({ ...scrollIndexes, [segment]: listRef.current?.getFirstVisibleIndex() });
    setSegment(nextSegment);
  }

  function changeSearchText(text: string | null): void {
    setSegment('mine');
    setSearchText(text);
    listRef.current?.scrollToTop();
  }

  return (
    <Screen hasBottomBar>
      <TitleBar title={t('records.title')}>
        {searchText === null && (
          <IconButton
            icon="magnify"
            label={t('records.search')}
            onPress={() => changeSearchText('')}
          />
        )}
        <IconButton
          icon="calendar-month-outline"
          label={t('calendar.title')}
          onPress={() => navigation.navigate('Calendar')}
        />
      </TitleBar>
      <View style={styles.controls}>
        {searchText === null ? (
          <SegmentedControl
            label={t('records.title')}
            segmentRole="tab"
            segments={segments}
            value={segment}
            onChange={changeSegment}
          />
        ) : (
          <ClearableField
            autoFocus
            label={t('records.search')}
            placeholder={t('records.search')}
            clearLabel={t('records.closeSearch')}
            returnKeyType="search"
            value={searchText}
            onChangeText={changeSearchText}
            onClear={() => changeSearchText(null)}
          />
        )}
      </View>
      <RecordList
        key={segment}
        ref={listRef}
        testID="record-list"
        rows={rows}
        initialIndex={searchText === null ? scrollIndexes[segment] : 0}
        emptyState={
          <RecordsEmptyState
            segment={segment}
            isSearching={Boolean(searchText)}
            onOpenTab={(tab) => navigation.navigate(tab)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.large, paddingBottom: spacing.medium },
});
