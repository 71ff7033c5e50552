import { useId, type ReactElement } from 'react';
import { Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../../theme/colors';
import { createParticlePath, createRandom, type Particle } from './particles';

const getRandom = createRandom('galaxy');

function createSpiralParticle(): Particle {
  const distance = 8 + getRandom() * 68;
  const armAngle = getRandom() < 0.5 ? 0 : Math.PI;
  const angle = armAngle + distance / 15 + getRandom() * 0.7;
  return {
    x: Math.cos(angle) * distance,
    y: Math.sin(angle) * distance * 0.42,
    radius: 0.12 + getRandom() ** 3 * 0.5,
  };
}

const STAR_PATH = createParticlePath(320, createSpiralParticle);

export function Galaxy(): ReactElement {
  const id = useId();
  return (
    <G transform="rotate(-28)">
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor="#FFF6DE" />
          <Stop offset={0.2} stopColor="#C9BDF2" stopOpacity={0.8} />
          <Stop offset={1} stopColor="#6A6FD0" stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse rx={76} ry={34} fill={`url(#${id})`} />
      <Ellipse rx={60} ry={12} fill={`url(#${id})`} />
      <Path d={STAR_PATH} fill={colors.textPrimary} fillOpacity={0.75} />
    </G>
  );
}
