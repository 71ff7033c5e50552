import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Variant = 'primary' | 'secondary' | 'plain' | 'destructive';

type Props = Readonly<{
  label: string;
  onPress: () => void;
  variant?: Variant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  accessibilityLabel?: string;
}>;

const CONTENT_COLORS: Record<Variant, ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  plain: 'textSecondary',
  destructive: 'onAccent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
}: Props): ReactElement {
  const contentColor = isDisabled ? 'textSecondary' : CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && variant !== 'plain' && styles.disabled,
      ]}
    >
      <View style={[styles.content, isBusy && styles.invisible]}>
        {icon && <Icon name={icon} color={contentColor} size={18} />}
        <AppText
          variant={isCompact ? 'buttonSmall' : 'button'}
          color={contentColor}
          isCentered
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {isBusy && <ActivityIndicator color={colors[contentColor]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    paddingHorizontal: spacing.extraLarge,
    paddingVertical: spacing.small,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.large },
  primary: { backgroundColor: colors.accent },
  secondary: { borderColor: colors.outline },
  plain: {},
  destructive: { backgroundColor: colors.danger },
  disabled: { backgroundColor: 'transparent', borderColor: colors.outline },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
  },
  invisible: { opacity: 0 },
  label: { flexShrink: 1 },
});
