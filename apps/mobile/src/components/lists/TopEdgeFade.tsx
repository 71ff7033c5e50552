import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/colors';

const FADE_HEIGHT = 20;
const GRADIENT_COLORS = [colors.background, `${colors.background}00`] as const;

/** Fades out content that scrolls up to the status bar on a screen without a title bar. */
export function TopEdgeFade(): ReactElement {
  const { top } = useSafeAreaInsets();
  const height = top + FADE_HEIGHT;
  return (
    <LinearGradient
      colors={GRADIENT_COLORS}
      locations={[top / height, 1]}
      style={[styles.fade, { height }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
