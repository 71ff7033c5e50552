import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getStoredRecoveryCode,
  startRecoveryCodeReplacement,
  useRecoveryCode,
} from '../../application/recoveryCode';
import { useRuntime } from '../../application/runtimeContext';
import { Button } from '../../components/Button';
import { Confirmation } from '../../components/sheets/Confirmation';
import { SheetContent } from '../../components/sheets/SheetContent';
import { SheetDismissButton } from '../../components/sheets/SheetDismissButton';
import { SheetHeading } from '../../components/sheets/SheetHeading';
import { RecoveryCodeCard } from '../recovery/RecoveryCodeCard';

export function RecoveryCodePanel({
  onReplacementStarted,
}: Readonly<{ onReplacementStarted: () => void }>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const recoveryCode = useRecoveryCode(getStoredRecoveryCode);
  const [step, setStep] = useState<'confirmShow' | 'shown' | 'confirmReplace'>('confirmShow');

  switch (step) {
    case 'confirmShow':
      return (
        <SheetContent
          footer={
            <>
              <Button label={t('recoveryCode.showConfirm')} onPress={() => setStep('shown')} />
              <SheetDismissButton />
            </>
          }
        >
          <SheetHeading
            title={t('recoveryCode.showTitle')}
            message={t('recoveryCode.showMessage')}
          />
        </SheetContent>
      );
    case 'shown':
      return (
        <SheetContent
          footer={
            <>
              <Button
                variant="secondary"
                icon="autorenew"
                label={t('recoveryCode.replace')}
                onPress={() => setStep('confirmReplace')}
              />
              <SheetDismissButton label={t('common.done')} />
            </>
          }
        >
          {recoveryCode && <RecoveryCodeCard recoveryCode={recoveryCode} />}
        </SheetContent>
      );
    case 'confirmReplace':
      return (
        <Confirmation
          isDestructive
          title={t('recoveryCode.replaceTitle')}
          message={t('recoveryCode.replaceMessage')}
          confirmLabel={t('recoveryCode.replaceConfirm')}
          onConfirm={() => startRecoveryCodeReplacement(runtime)}
          onConfirmed={onReplacementStarted}
        />
      );
  }
}
