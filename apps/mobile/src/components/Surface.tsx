import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';

/** The flat card on which every group of content sits. */
export function Surface({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[styles.surface, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  surface: {
    gap: spacing.small,
    padding: spacing.large,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
});
