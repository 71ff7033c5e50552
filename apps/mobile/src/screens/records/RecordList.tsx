import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';

import type { OutboxEntry } from '../../application/outbox';
import type { PagedItems } from '../../application/usePagedItems';
import { AppText } from '../../components/AppText';
import { PagedList, type PagedListHandle } from '../../components/lists/PagedList';
import { SectionHeading } from '../../components/SectionHeading';
import type { StackScreenProps } from '../../navigation/routes';
import { OwnLogSheet } from '../logActions/OwnLogSheet';
import { UnsentLogSheet } from '../logActions/UnsentLogSheet';
import { LogRow, type LogActionTarget } from './LogRow';
import { formatDateAndRegion, type RecordRow } from './recordRows';
import { UnsentLogRow } from './UnsentLogRow';

type Props = Readonly<{
  rows: PagedItems<RecordRow>;
  header?: ReactNode;
  emptyState?: ReactNode;
  initialIndex?: number;
  testID: string;
  ref?: Ref<PagedListHandle>;
}>;

export function RecordList({
  rows,
  header,
  emptyState,
  initialIndex,
  testID,
  ref,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<StackScreenProps<'Tabs'>['navigation']>();
  const [actionTarget, setActionTarget] = useState<LogActionTarget | null>(null);
  const [selectedEntry, setSelectedEntry] = useState<OutboxEntry | null>(null);

  const openLog = useCallback(
    (logId: string) => navigation.navigate('LogDetail', { logId }),
    [navigation],
  );

  const renderRow = useCallback(
    (row: RecordRow) => {
      switch (row.type) {
        case 'heading':
          return <SectionHeading title={row.title} />;
        case 'note':
          return <AppText color="textSecondary">{row.message}</AppText>;
        case 'log':
          return (
            <LogRow
              log={row.log}
              caption={row.caption ?? formatDateAndRegion(t, row.log)}
              onOpen={openLog}
              onShowActions={setActionTarget}
            />
          );
        case 'unsent':
          return (
            <UnsentLogRow
              entry={row.entry}
              caption={row.caption ?? formatDateAndRegion(t, row.entry)}
              onShowActions={setSelectedEntry}
            />
          );
      }
    },
    [openLog, t],
  );

  return (
    <>
      <PagedList
        ref={ref}
        testID={testID}
        list={rows}
        initialIndex={initialIndex}
        renderItem={renderRow}
        getItemKey={(row) => row.key}
        getItemType={(row) => row.type}
        header={header}
        emptyState={emptyState}
        isSecondary={header !== undefined}
      />
      {actionTarget && <OwnLogSheet {...actionTarget} onClosed={() => setActionTarget(null)} />}
      {selectedEntry && (
        <UnsentLogSheet
          entry={selectedEntry}
          onEdit={() => navigation.navigate('EditUnsentLog', { entry: selectedEntry })}
          onClosed={() => setSelectedEntry(null)}
        />
      )}
    </>
  );
}
