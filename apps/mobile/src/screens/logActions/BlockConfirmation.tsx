import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CreateBlockRequest } from '../../api/generatedApi';
import { blockTraveler } from '../../application/blocks';
import { useRuntime } from '../../application/runtimeContext';
import { Confirmation } from '../../components/sheets/Confirmation';
import { showToast } from '../../components/toast';

type Props = Readonly<{ target: CreateBlockRequest; onBlocked?: () => void }>;

export function BlockConfirmation({ target, onBlocked }: Props): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();

  function handleBlocked(): void {
    showToast(t('block.done'));
    onBlocked?.();
  }

  return (
    <Confirmation
      isDestructive
      title={'code' in target ? t('block.codeTitle', { code: target.code }) : t('block.title')}
      message={t('block.message')}
      confirmLabel={t('block.action')}
      onConfirm={() => blockTraveler(runtime, target)}
      onConfirmed={handleBlocked}
    />
  );
}
