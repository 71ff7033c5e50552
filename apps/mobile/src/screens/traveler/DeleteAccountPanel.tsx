import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../application/runtimeContext';
import { deleteAccount } from '../../application/signOut';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/sheets/Confirmation';
import { showToast } from '../../components/toast';

export function DeleteAccountPanel({ onExport }: Readonly<{ onExport: () => void }>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  return (
    <Confirmation
      isDestructive
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmLabel={t('deleteAccount.confirm')}
      onConfirm={() => deleteAccount(runtime)}
      onConfirmed={() => showToast(t('deleteAccount.done'))}
    >
      <Button
        variant="secondary"
        icon="tray-arrow-down"
        label={t('deleteAccount.exportFirst')}
        onPress={onExport}
      />
    </Confirmation>
  );
}
