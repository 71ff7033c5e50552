import type { Planet } from '@moonline/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durationsMs } from '../../theme/metrics';
import { PlanetIllustration } from '../artwork/PlanetIllustration';
import { useTransitionProgress } from '../useTransitionProgress';

type Props = Readonly<{
  fromPlanet: Planet;
  toPlanet: Planet;
  diameter: number;
  onFinished: () => void;
}>;

export function LaunchAnimation({
  fromPlanet,
  toPlanet,
  diameter,
  onFinished,
}: Props): ReactElement {
  const { progress, motionScale } = useTransitionProgress(durationsMs.launch, onFinished);
  const departureStyle = useAnimatedStyle(() => {
    const distance = progress.get() * motionScale;
    return {
      opacity: 1 - progress.get() ** 3,
      transform: [
        { translateX: -distance * diameter },
        { translateY: distance * diameter * 0.35 },
        { scale: 1 - distance * 0.95 },
      ],
    };
  });
  const arrivalStyle = useAnimatedStyle(() => {
    const distance = (1 - progress.get()) * motionScale;
    return {
      opacity: 1 - (1 - progress.get()) ** 3,
      transform: [
        { translateX: distance * diameter },
        { translateY: -distance * diameter * 0.35 },
        { scale: 1 - distance * 0.95 },
      ],
    };
  });
  return (
    <View testID="launch-animation">
      <Animated.View style={arrivalStyle}>
        <PlanetIllustration planet={toPlanet} diameter={diameter} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, departureStyle]}>
        <PlanetIllustration planet={fromPlanet} diameter={diameter} />
      </Animated.View>
    </View>
  );
}
