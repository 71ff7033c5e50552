import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  confirmRecoveryCodeReplacement,
  getReplacementRecoveryCode,
} from '../../application/recoveryCode';
import { useRuntime } from '../../application/runtimeContext';
import { Button } from '../../components/Button';
import { CenteredLayout } from '../../components/CenteredLayout';
import { ErrorMessage } from '../../components/ErrorMessage';
import { HeadingText } from '../../components/HeadingText';
import { SkeletonCards } from '../../components/lists/SkeletonCards';
import { useActionOnMount, useToastAction } from '../../components/useAction';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';
import { RecoveryCodeCard } from './RecoveryCodeCard';

export function NewRecoveryCodeScreen({
  navigation,
}: StackScreenProps<'NewRecoveryCode'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [recoveryCode, setRecoveryCode] = useState<string | null>(null);
  const request = useActionOnMount(async () =>
    setRecoveryCode(await getReplacementRecoveryCode(runtime)),
  );
  // After Android's back button, a second visit would send a request that races this one.
  usePreventRemove(request.isBusy, () => undefined);
  const confirmation = useToastAction(async () => {
    await confirmRecoveryCodeReplacement(runtime);
    navigation.goBack();
  });
  const actions = request.errorMessage ? (
    <>
      <Button label={t('common.retry')} onPress={request.run} />
      <Button variant="plain" label={t('common.notNow')} onPress={navigation.goBack} />
    </>
  ) : (
    <Button
      label={t('recoveryCode.confirmSaved')}
      isBusy={!recoveryCode || confirmation.isBusy}
      onPress={confirmation.run}
    />
  );
  return (
    <CenteredLayout actions={actions}>
      <View style={styles.heading}>
        <HeadingText
          variant="display"
          title={t('recoveryCode.newTitle')}
          message={recoveryCode ? t('recoveryCode.newMessage') : t('recoveryCode.missingMessage')}
        />
        {request.errorMessage && <ErrorMessage message={request.errorMessage} />}
      </View>
      {request.isBusy && <SkeletonCards count={1} />}
      {recoveryCode && <RecoveryCodeCard recoveryCode={recoveryCode} />}
    </CenteredLayout>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.medium, paddingBottom: spacing.extraLarge },
});
