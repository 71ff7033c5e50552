import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, type ColorName } from '../theme/colors';
import { opacities } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<{
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  isBusy?: boolean;
}>;

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textSecondary',
  size = 24,
  isDisabled = false,
  isBusy = false,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, isDisabled && styles.disabled]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} color={color} size={size} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  disabled: { opacity: opacities.disabled },
});
