import { useEffect, type ReactElement, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createRandom } from '../artwork/particles';

const AMPLITUDE = 4;
const MIN_PERIOD_MS = 7000;
const MAX_PERIOD_MS = 11_000;

type Props = Readonly<{ seed: string; isActive: boolean; style: ViewStyle; children: ReactNode }>;

/** Moves its children slowly on the UI thread, with a period and direction derived from `seed`. */
export function OscillatingView({ seed, isActive, style, children }: Props): ReactElement {
  const isMoving = !useReducedMotion() && isActive;
  const angle = useSharedValue(0);

  useEffect(() => {
    if (isMoving) {
      const getRandom = createRandom(seed);
      const duration = MIN_PERIOD_MS + getRandom() * (MAX_PERIOD_MS - MIN_PERIOD_MS);
      const fullTurn = getRandom() < 0.5 ? 2 * Math.PI : -2 * Math.PI;
      angle.set((startAngle) =>
        withRepeat(withTiming(startAngle + fullTurn, { duration, easing: Easing.linear }), -1),
      );
    }
    return () => cancelAnimation(angle);
  }, [angle, isMoving, seed]);

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.sin(angle.get()) * AMPLITUDE },
      { translateY: (Math.sin(2 * angle.get()) * AMPLITUDE) / 3 },
    ],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
