import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durationsMs } from '../../theme/metrics';
import { Veil } from '../artwork/Veil';
import { useTransitionProgress } from '../useTransitionProgress';

type Props = Readonly<{ logId: string; children: ReactNode }>;

/** Disperses the veil of `logId` while its children fade in. */
export function RevealAnimation({ logId, children }: Props): ReactElement {
  const { progress, motionScale } = useTransitionProgress(durationsMs.observe);
  const contentStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const veilStyle = useAnimatedStyle(() => {
    const spread = progress.get() * motionScale;
    return {
      opacity: 1 - progress.get(),
      transform: [{ scaleX: 1 + spread * 0.4 }, { scaleY: 1 + spread * 3 }],
    };
  });
  return (
    <View>
      <Animated.View style={contentStyle}>{children}</Animated.View>
      <Animated.View style={[styles.veil, veilStyle]}>
        <Veil logId={logId} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', inset: 0, justifyContent: 'center', pointerEvents: 'none' },
});
