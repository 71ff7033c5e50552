import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../theme/colors';
import { sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<{
  icon: IconName;
  label: string;
  onPress: () => void;
  trailingIcon?: IconName;
  isActive?: boolean;
  accessibilityLabel?: string;
}>;

export function ActionChip({
  icon,
  label,
  onPress,
  trailingIcon,
  isActive = false,
  accessibilityLabel = label,
}: Props): ReactElement {
  const color = isActive ? 'accent' : 'textPrimary';
  return (
    <Touchable aria-label={accessibilityLabel} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, isActive && styles.active]}>
        <Icon name={icon} color={color} size={17} />
        <AppText variant="label" color={color} style={styles.label}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} color={color} size={16} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, maxWidth: '100%', paddingVertical: spacing.tiny },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  active: { borderColor: colors.accent },
  label: { flexShrink: 1 },
});
