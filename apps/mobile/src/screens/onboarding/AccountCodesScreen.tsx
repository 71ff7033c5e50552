import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getStoredRecoveryCode, useRecoveryCode } from '../../application/recoveryCode';
import { useRuntime } from '../../application/runtimeContext';
import { useTravelerCode } from '../../application/session';
import { completeOnboardingStep } from '../../application/signIn';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CenteredLayout } from '../../components/CenteredLayout';
import { TravelerCode } from '../../components/TravelerCode';
import { useToastAction } from '../../components/useAction';
import { RecoveryCodeCard } from '../recovery/RecoveryCodeCard';

export function AccountCodesScreen(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const travelerCode = useTravelerCode();
  const recoveryCode = useRecoveryCode(getStoredRecoveryCode);
  const confirmation = useToastAction(() => completeOnboardingStep(runtime));
  return (
    <CenteredLayout
      actions={
        <Button
          label={t('recoveryCode.confirmSaved')}
          isDisabled={!recoveryCode}
          isBusy={confirmation.isBusy}
          onPress={confirmation.run}
        />
      }
    >
      <View style={styles.identity}>
        <AppText role="heading" color="textSecondary" isCentered>
          {t('onboarding.codeIntroduction')}
        </AppText>
        <TravelerCode code={travelerCode} />
        <AppText color="textSecondary" isCentered>
          {t('onboarding.codeHint')}
        </AppText>
      </View>
      {recoveryCode && <RecoveryCodeCard recoveryCode={recoveryCode} />}
    </CenteredLayout>
  );
}

const styles = StyleSheet.create({
  identity: { gap: 6, paddingBottom: '12%' },
});
