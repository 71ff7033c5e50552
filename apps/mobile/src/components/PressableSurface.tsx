import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
// React Native's own Pressable can lose taps on a moving view.
import { Pressable } from 'react-native-gesture-handler';

import { colors } from '../theme/colors';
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
  return (
    <Pressable
      accessible
      role="button"
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
    >
      {({ pressed }) => <Surface style={[style, pressed && styles.pressed]}>{children}</Surface>}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pressed: { backgroundColor: colors.inputSurface },
});
