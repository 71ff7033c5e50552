import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '../../theme/colors';
import { createParticlePath, createRandom } from './particles';

const WIDTH = 300;
const HEIGHT = 28;
const LAYERS = [
  { count: 80, radius: 0.55, opacity: 0.3 },
  { count: 40, radius: 0.8, opacity: 0.55 },
  { count: 12, radius: 1.1, opacity: 0.9 },
];

/** A band of particles that depends only on `logId`, so it reveals nothing about the text. */
export const Veil = memo(function Veil({ logId }: Readonly<{ logId: string }>): ReactElement {
  const getRandom = createRandom(logId);
  return (
    <View aria-hidden>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
        preserveAspectRatio="xMinYMid slice"
      >
        {LAYERS.map(({ count, radius, opacity }) => (
          <Path
            key={opacity}
            fill={colors.textPrimary}
            fillOpacity={opacity}
            d={createParticlePath(count, () => ({
              x: 2 + (1 - Math.sqrt(getRandom())) * WIDTH,
              y: 2 + ((getRandom() + getRandom()) * (HEIGHT - 4)) / 2,
              radius,
            }))}
          />
        ))}
      </Svg>
    </View>
  );
});
