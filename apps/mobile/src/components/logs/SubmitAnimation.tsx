import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '../../theme/colors';
import { durationsMs, radii, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { BackgroundGradient } from '../artwork/BackgroundGradient';
import { useTransitionProgress } from '../useTransitionProgress';

type Props = Readonly<{ text: string; onFinished: () => void }>;

/** Covers the screen while `text` rises, shrinks to a point and fades. */
export function SubmitAnimation({ text, onFinished }: Props): ReactElement {
  const { progress, motionScale } = useTransitionProgress(durationsMs.submit, onFinished);
  const riseDistance = useWindowDimensions().height * 0.33 * motionScale;
  const riseStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: -progress.get() * riseDistance }],
  }));
  const textStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.5, 0.92, 1], [1, 1, 0, 0]),
    transform: [{ scale: 1 - progress.get() * 0.98 * motionScale }],
  }));
  const pointStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.65, 0.93, 1], [0, 0, 1, 0]) * motionScale,
  }));
  return (
    <View aria-hidden testID="submit-animation" style={styles.overlay}>
      <BackgroundGradient />
      <Animated.View style={[styles.content, riseStyle]}>
        <Animated.View style={textStyle}>
          <AppText variant="displaySmall" isCentered numberOfLines={6}>
            {text}
          </AppText>
        </Animated.View>
        <Animated.View style={[styles.point, pointStyle]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'center' },
  content: { alignItems: 'center', justifyContent: 'center', padding: spacing.extraLarge },
  point: {
    position: 'absolute',
    width: 4,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    boxShadow: `0 0 12px 3px ${colors.selection}`,
  },
});
