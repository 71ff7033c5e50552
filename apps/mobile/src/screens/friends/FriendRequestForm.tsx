import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { requestFriendship } from '../../application/friendships';
import { useRuntime } from '../../application/runtimeContext';
import { useTravelerCode } from '../../application/session';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CodeField } from '../../components/CodeField';
import { CodeSentence } from '../../components/CodeSentence';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Surface } from '../../components/Surface';
import { showToast } from '../../components/toast';
import { useAction } from '../../components/useAction';
import { isTypedCodeError } from '../../errors';
import { translateFriendRequestError } from '../../i18n/translateError';
import { spacing } from '../../theme/metrics';

export function FriendRequestForm(): ReactElement {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const ownCode = useTravelerCode();
  const { control, handleSubmit, reset } = useForm({ defaultValues: { code: '' } });
  const { field } = useController({ control, name: 'code' });

  const sending = useAction(
    handleSubmit(async (values) => {
      const { code, status } = await requestFriendship(runtime, values.code);
      reset();
      Keyboard.dismiss();
      showToast(
        status === 'accepted'
          ? t('friends.accepted', { code })
          : t('friends.requestSent', { code }),
      );
    }),
  );

  function handleChangeText(text: string): void {
    field.onChange(text);
    sending.clearError();
  }

  return (
    <Surface style={styles.card}>
      <AppText>{t('friends.add')}</AppText>
      <View style={styles.row}>
        <CodeField
          label={t('friends.codeLabel')}
          placeholder={t('friends.codePlaceholder')}
          value={field.value}
          isInvalid={isTypedCodeError(sending.errorCode)}
          onChangeText={handleChangeText}
          onSubmitEditing={() => sending.run()}
          style={styles.field}
        />
        <Button
          isCompact
          label={t('friends.sendRequest')}
          isDisabled={field.value === ''}
          isBusy={sending.isBusy}
          onPress={sending.run}
        />
      </View>
      {sending.errorCode && (
        <ErrorMessage message={translateFriendRequestError(t, sending.errorCode)} />
      )}
      <CodeSentence
        variant="caption"
        sentence={t('friends.notice', { code: ownCode })}
        code={ownCode}
      />
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10, marginHorizontal: spacing.large, marginBottom: spacing.medium },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
  field: { flexGrow: 1, flexBasis: 100, width: 100, letterSpacing: 4 },
});
