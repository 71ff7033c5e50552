import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { colors } from '../../theme/colors';
import { createHemispherePath, DISC_RADIUS, getElongation, isWaxing } from './moonGeometry';

const NEW_MOON_ELONGATION = Math.PI / 8;
const MIN_CRESCENT_ELONGATION = Math.PI / 3.5;

/** At this size a thin crescent is under one pixel wide and would pass for a new moon. */
function getLegibleElongation(age: number): number {
  const elongation = getElongation(age);
  return elongation < NEW_MOON_ELONGATION
    ? elongation
    : Math.max(elongation, MIN_CRESCENT_ELONGATION);
}

type Props = Readonly<{ age: number; size?: number }>;

/** A moon of 40 points or less, as two flat shapes. */
export const MoonGlyph = memo(function MoonGlyph({ age, size = 14 }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={DISC_RADIUS} fill={colors.halo} fillOpacity={0.24} />
        <Path
          d={createHemispherePath('lit', getLegibleElongation(age), DISC_RADIUS)}
          fill={colors.moonLit}
          transform={isWaxing(age) ? 'scale(1 1)' : 'scale(-1 1)'}
        />
      </Svg>
    </View>
  );
});
