import { useEffect, useEffectEvent } from 'react';
import {
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { durationsMs } from '../theme/metrics';

type Transition = Readonly<{
  /** Runs once from 0 to 1 on the UI thread. */
  progress: SharedValue<number>;
  /** Multiply each distance by this. It is 0 with reduced motion, which leaves only the fades. */
  motionScale: 0 | 1;
}>;

export function useTransitionProgress(durationMs: number, onFinished?: () => void): Transition {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);
  const duration = isMotionReduced ? durationsMs.fade : durationMs;
  const handleFinished = useEffectEvent(() => onFinished?.());

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration,
        easing: Easing.inOut(Easing.cubic),
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setTimeout(() => handleFinished(), duration);
    return () => clearTimeout(timer);
  }, [duration, progress]);

  return { progress, motionScale: isMotionReduced ? 0 : 1 };
}
