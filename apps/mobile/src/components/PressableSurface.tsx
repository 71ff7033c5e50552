import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
// React Native's Pressable can lose taps on a moving view. A swipe cancels this button.
import { BaseButton } from 'react-native-gesture-handler';

import { colors } from '../theme/colors';
import { radii } from '../theme/metrics';
import { Surface } from './Surface';

type Props = Readonly<{
  /** The whole card is one screen-reader stop, so this must describe all of its content. */
  accessibilityLabel: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}>;

export function PressableSurface({
  accessibilityLabel,
  onPress,
  style,
  children,
}: Props): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <BaseButton
      accessible
      accessibilityRole="button"
      accessibilityLabel={accessibilityLabel}
      foreground
      rippleColor={colors.separator}
      style={styles.button}
      onActiveStateChange={setIsPressed}
      onPress={() => onPress()}
    >
      <Surface style={[style, isPressed && styles.pressed]}>{children}</Surface>
    </BaseButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: radii.card },
  pressed: { backgroundColor: colors.inputSurface },
});
