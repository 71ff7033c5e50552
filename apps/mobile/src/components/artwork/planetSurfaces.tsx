import type { Planet } from '@moonline/domain';
import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import { DISC_RADIUS } from './moonGeometry';

const JUPITER_BAND_COLORS = [
  '#B79C7E',
  '#E2CFB0',
  '#B9835C',
  '#EFE0C6',
  '#E6D2B2',
  '#B47652',
  '#E4D0B0',
  '#C0A07E',
  '#A88E74',
];
const SATURN_BAND_COLORS = [
  '#BBA67C',
  '#D6C294',
  '#E8D7AA',
  '#DCC694',
  '#EAD9AE',
  '#CDB584',
  '#B8A276',
];

function renderBands(bandColors: string[]): ReactElement[] {
  return bandColors.map((color, index) => (
    <Path
      key={color}
      d={`M-52 ${-58 + (104 * index) / bandColors.length}q52 12 104 0V60H-52Z`}
      fill={color}
    />
  ));
}

export const PLANET_SURFACES: Record<Exclude<Planet, 'interstellar'>, ReactElement> = {
  earth: (
    <G>
      <Circle r={DISC_RADIUS} fill="#3F78B8" />
      <Path
        d="M-38-30q14-14 28-8 8 8-2 14-8 3-6 11 3 6 11 9 12 4 8 17-4 10-11 24-7-6-7-20-9-8-6-17-14-10-15-30ZM16-36q16-2 28 14 4 14-3 30-6 14-13 12-4-12-3-20-13-3-11-14 8-6 2-22Z"
        fill="#7FAE86"
      />
      <Path
        d="M-46 8q18-8 30-2M2-20q14-7 30-2M-8 30q20-6 38-1"
        stroke="#FFFFFF"
        strokeOpacity={0.4}
        strokeWidth={4}
        strokeLinecap="round"
        fill="none"
      />
    </G>
  ),
  mars: (
    <G>
      <Circle r={DISC_RADIUS} fill="#CE7A52" />
      <Path
        d="M-50-2q14-12 28-4t26-4q10-12 18-2t28 6v16q-16 8-30 0t-30 4q-20 8-40-2Z"
        fill="#9A5238"
        fillOpacity={0.5}
      />
      <Path d="M-34 28q16-6 30 0t32-2q-10 14-32 12t-30-10Z" fill="#9A5238" fillOpacity={0.35} />
      <Circle cx={-22} cy={-24} r={6} fill="#E39C72" fillOpacity={0.7} />
      <Ellipse cy={-49} rx={19} ry={7} fill="#F4E6DA" fillOpacity={0.9} />
    </G>
  ),
  jupiter: (
    <G>
      {renderBands(JUPITER_BAND_COLORS)}
      <Ellipse cx={-12} cy={15} rx={10} ry={5.5} fill="#BE6444" />
    </G>
  ),
  saturn: <G>{renderBands(SATURN_BAND_COLORS)}</G>,
};
