import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStoredRecoveryCode, useRecoveryCode } from '../../application/recoveryCode';
import { Button } from '../../components/Button';
import { useCloseSheet } from '../../components/sheets/Sheet';
import { SheetDismissButton } from '../../components/sheets/SheetDismissButton';
import { SheetHeading } from '../../components/sheets/SheetHeading';
import { RecoveryCodeCard } from '../recovery/RecoveryCodeCard';

export function SwitchAccountPanel({
  onConfirmed,
}: Readonly<{ onConfirmed: () => void }>): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const recoveryCode = useRecoveryCode(getStoredRecoveryCode);
  return (
    <>
      <SheetHeading title={t('switchAccount.title')} message={t('switchAccount.message')} />
      {recoveryCode && <RecoveryCodeCard recoveryCode={recoveryCode} />}
      <Button
        label={t('recoveryCode.confirmSaved')}
        isDisabled={!recoveryCode}
        onPress={() => closeSheet(onConfirmed)}
      />
      <SheetDismissButton />
    </>
  );
}
