import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Surface } from '../Surface';

export function SkeletonCards({ count }: Readonly<{ count: number }>): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Surface key={index} style={[styles.card, { opacity: 1 - index * 0.22 }]}>
          <View style={[styles.bar, { width: index % 2 === 0 ? '86%' : '68%' }]} />
          <View style={[styles.bar, styles.captionBar]} />
        </Surface>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.medium },
  card: { gap: spacing.large, paddingVertical: spacing.extraLarge },
  bar: { height: 14, borderRadius: radii.pill, backgroundColor: colors.selectedSurface },
  captionBar: { width: '38%', height: 10, backgroundColor: colors.inputSurface },
});
