import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getStoredRecoveryCode, useRecoveryCode } from '../../application/recoveryCode';
import { Button } from '../../components/Button';
import { useCloseSheet } from '../../components/sheets/Sheet';
import { SheetContent } from '../../components/sheets/SheetContent';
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
    <SheetContent
      footer={
        <>
          <Button
            label={t('recoveryCode.confirmSaved')}
            isDisabled={!recoveryCode}
            onPress={() => closeSheet(onConfirmed)}
          />
          <SheetDismissButton />
        </>
      }
    >
      <SheetHeading title={t('switchAccount.title')} message={t('switchAccount.message')} />
      {recoveryCode && <RecoveryCodeCard recoveryCode={recoveryCode} />}
    </SheetContent>
  );
}
