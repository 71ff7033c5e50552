import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '../theme/colors';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export type IconLabelProps = Readonly<{
  icon: IconName;
  label: string;
  color?: ColorName;
  variant?: TextVariant;
}>;

export function IconLabel({
  icon,
  label,
  color = 'textSecondary',
  variant = 'caption',
}: IconLabelProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={color} size={16} />
      <AppText variant={variant} color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
