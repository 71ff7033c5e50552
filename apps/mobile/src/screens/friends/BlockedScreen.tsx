import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Block } from '../../api/generatedApi';
import { unblockTraveler, useBlocks } from '../../application/blocks';
import { useRuntime } from '../../application/runtimeContext';
import { joinLabels } from '../../components/accessibility';
import { Button } from '../../components/Button';
import { CodeRow } from '../../components/CodeRow';
import { PagedList } from '../../components/lists/PagedList';
import { StatusMessage } from '../../components/lists/StatusMessage';
import { Screen } from '../../components/Screen';
import { Confirmation } from '../../components/sheets/Confirmation';
import { Sheet } from '../../components/sheets/Sheet';
import { TitleBar } from '../../components/TitleBar';
import { showToast } from '../../components/toast';
import { formatDate } from '../../i18n/dates';
import type { StackScreenProps } from '../../navigation/routes';

export function BlockedScreen({ navigation }: StackScreenProps<'Blocked'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const blocks = useBlocks();
  const [selectedCode, setSelectedCode] = useState<string | null>(null);

  function renderBlock({ code, createdAt }: Block): ReactElement {
    return (
      <CodeRow code={code} caption={formatDate(t, new Date(createdAt), 'shortMonthYear')}>
        <Button
          variant="secondary"
          isCompact
          label={t('blocked.unblock')}
          accessibilityLabel={joinLabels(t('blocked.unblock'), code)}
          onPress={() => setSelectedCode(code)}
        />
      </CodeRow>
    );
  }

  return (
    <Screen>
      <TitleBar title={t('blocked.title')} onBack={navigation.goBack} />
      <PagedList
        testID="block-list"
        list={blocks}
        renderItem={renderBlock}
        getItemKey={(block) => block.code}
        emptyState={
          <StatusMessage
            icon="cancel"
            title={t('blocked.empty')}
            message={t('blocked.emptyHint')}
          />
        }
      />
      {selectedCode && (
        <Sheet onClosed={() => setSelectedCode(null)}>
          <Confirmation
            title={t('blocked.unblockTitle', { code: selectedCode })}
            message={t('blocked.unblockMessage')}
            confirmLabel={t('blocked.unblock')}
            onConfirm={() => unblockTraveler(runtime, selectedCode)}
            onConfirmed={() => showToast(t('blocked.unblocked'))}
          />
        </Sheet>
      )}
    </Screen>
  );
}
