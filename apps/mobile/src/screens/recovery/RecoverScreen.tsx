import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRecoveryCode } from '../../application/recoveryCode';
import { useRuntime } from '../../application/runtimeContext';
import {
  getOfferedRecoveryCode,
  recoverAccount,
  useRecoveryLockSeconds,
} from '../../application/signIn';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/CodeField';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TitleBar } from '../../components/TitleBar';
import { useAction } from '../../components/useAction';
import { isTypedCodeError } from '../../errors';
import { translateSignInError } from '../../i18n/translateError';
import type { StackScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme/metrics';

export function RecoverScreen({ navigation }: StackScreenProps<'Recover'>): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [typedCode, setTypedCode] = useState('');
  const offeredCode = useRecoveryCode(getOfferedRecoveryCode);
  const lockSeconds = useRecoveryLockSeconds();
  const isLocked = lockSeconds > 0;
  const recovery = useAction((code: string) => recoverAccount(runtime, code));

  function handleChangeText(text: string): void {
    setTypedCode(text);
    recovery.clearError();
  }

  return (
    <Screen>
      <TitleBar onBack={navigation.goBack} />
      <ScrollContent style={styles.content}>
        <AppText role="heading" variant="display">
          {t('recover.title')}
        </AppText>
        <AppText color="textSecondary">{t('recover.message')}</AppText>
        <CodeField
          label={t('recoveryCode.label')}
          placeholder={t('recover.placeholder')}
          value={typedCode}
          editable={!isLocked}
          isInvalid={isTypedCodeError(recovery.errorCode)}
          onChangeText={handleChangeText}
          onSubmitEditing={() => recovery.run(typedCode)}
          style={styles.field}
        />
        {recovery.errorCode && (
          <ErrorMessage message={translateSignInError(t, recovery.errorCode)} />
        )}
        <View style={styles.buttons}>
          <Button
            icon={isLocked ? 'timer-sand' : undefined}
            label={isLocked ? t('recover.locked', { seconds: lockSeconds }) : t('recover.submit')}
            isDisabled={isLocked || typedCode === ''}
            isBusy={recovery.isBusy}
            onPress={() => recovery.run(typedCode)}
          />
          {offeredCode && !isLocked && (
            <Button
              variant="secondary"
              icon="key-outline"
              label={t('recover.useStoredCode')}
              onPress={() => recovery.run(offeredCode)}
            />
          )}
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.extraLarge, paddingTop: spacing.large },
  field: { minHeight: 60, marginTop: spacing.extraLarge, textAlign: 'center' },
  buttons: { gap: spacing.medium, paddingTop: spacing.large },
});
