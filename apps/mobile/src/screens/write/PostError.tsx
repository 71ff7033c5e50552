import { useEffect, type ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Draft } from '../../application/draft';
import { ActionChip } from '../../components/ActionChip';
import { AppText } from '../../components/AppText';
import { ErrorMessage } from '../../components/ErrorMessage';
import { Surface } from '../../components/Surface';
import { RETRYABLE_REFUSAL_CODES, SHARING_REFUSAL_CODES, type AppErrorCode } from '../../errors';
import { translateError } from '../../i18n/translateError';
import { spacing } from '../../theme/metrics';

type Props = Readonly<{
  errorCode: AppErrorCode;
  onPost: (changes?: Partial<Draft>) => void;
  onDraftChanged: () => void;
}>;

export function PostError({ errorCode, onPost, onDraftChanged }: Props): ReactElement {
  const { t } = useTranslation();
  const { subscribe } = useFormContext<Draft>();
  useEffect(
    () => subscribe({ formState: { values: true }, callback: onDraftChanged }),
    [onDraftChanged, subscribe],
  );
  return (
    <Surface style={styles.card}>
      <ErrorMessage message={translateError(t, errorCode)} />
      <AppText variant="caption" color="textSecondary">
        {errorCode === 'moderation_rejected' ? t('write.moderationHint') : t('write.draftKept')}
      </AppText>
      <View style={styles.actions}>
        {RETRYABLE_REFUSAL_CODES.includes(errorCode) && (
          <ActionChip icon="refresh" label={t('common.retry')} onPress={onPost} />
        )}
        {SHARING_REFUSAL_CODES.includes(errorCode) && (
          <ActionChip
            icon="lock-outline"
            label={t('write.keepPrivate')}
            onPress={() => onPost({ visibility: 'private' })}
          />
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.small },
});
