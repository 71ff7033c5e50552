import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { IconLabel } from '../IconLabel';

export function OfflineBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.badge}>
      <IconLabel icon="cloud-off-outline" label={t('common.offline')} variant="label" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'center',
    paddingHorizontal: spacing.medium,
    paddingVertical: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
});
