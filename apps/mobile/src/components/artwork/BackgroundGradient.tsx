import { LinearGradient } from 'expo-linear-gradient';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme/colors';
import { createParticlePath, createRandom } from './particles';

const WIDTH = 390;
const HEIGHT = 844;

const getRandom = createRandom('background');
const STAR_LAYERS = [
  { count: 34, radius: 0.55, opacity: 0.22 },
  { count: 16, radius: 0.75, opacity: 0.34 },
  { count: 6, radius: 0.95, opacity: 0.42 },
].map(({ count, radius, opacity }) => ({
  opacity,
  // Squaring concentrates the stars at the top, where the gradient is darkest.
  path: createParticlePath(count, () => ({
    x: getRandom() * WIDTH,
    y: getRandom() ** 2 * HEIGHT,
    radius,
  })),
}));

export const BackgroundGradient = memo(function BackgroundGradient(): ReactElement {
  return (
    <LinearGradient
      aria-hidden
      colors={[colors.background, colors.backgroundMiddle, colors.backgroundEnd]}
      locations={[0, 0.55, 1]}
      style={StyleSheet.absoluteFill}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMidYMin slice"
      >
        {STAR_LAYERS.map(({ path, opacity }) => (
          <Path key={opacity} d={path} fill={colors.textPrimary} fillOpacity={opacity} />
        ))}
      </Svg>
    </LinearGradient>
  );
});
