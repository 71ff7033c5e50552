import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics';
import { ActionChip } from '../ActionChip';
import { AppText } from '../AppText';

type Props = Readonly<{ message: string; onRetry: () => void }>;

/** A failed load beside content that is still usable. */
export function RetryRow({ message, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <ActionChip icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.medium },
  message: { flex: 1 },
});
