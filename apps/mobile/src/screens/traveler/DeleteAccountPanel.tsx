import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Confirmation } from '../../components/sheets/Confirmation';

type Props = Readonly<{
  onExport: () => void;
  /** Called after the sheet has closed, since a sign-out must not unmount a presented sheet. */
  onConfirmed: () => void;
}>;

export function DeleteAccountPanel({ onExport, onConfirmed }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Confirmation
      isDestructive
      title={t('deleteAccount.title')}
      message={t('deleteAccount.message')}
      confirmLabel={t('deleteAccount.confirm')}
      onConfirm={() => Promise.resolve()}
      onConfirmed={onConfirmed}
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
