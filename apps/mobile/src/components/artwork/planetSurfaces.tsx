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
        d="M-44-14q4-3 5 2t-5 4ZM4 22q5-2 7 1t-3 4-4-5ZM30 30q6-3 8 0t-5 6-3-6ZM-4-44q8-3 12 1t-4 6-8-7Z"
        fill="#7FAE86"
      />
      <Path
        d="M22-22q10-4 18 4-2 8-10 7t-8-11ZM-30-24q6-6 12-3-2 8-7 10Z"
        fill="#C9C08E"
        fillOpacity={0.5}
      />
      <Path
        d="M-50 7q17-8 38-1-19-2-38 1ZM-42 12q11-4 22-1-11 0-22 1ZM-2-21q17-8 38-1-19-2-38 1ZM10-16q12-4 25 0-13-1-25 0ZM-14 31q22-8 48-2-24-1-48 2ZM-2 36q12-3 24-2-12 1-24 2ZM-34-33q12-6 28-3-14-1-28 3Z"
        fill="#FFFFFF"
        fillOpacity={0.5}
      />
      <Ellipse cy={-50} rx={20} ry={5} fill="#EEF3F8" fillOpacity={0.85} />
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
      <Circle cx={16} cy={-28} r={2.6} fill="#9A5238" fillOpacity={0.3} />
      <Circle cx={-34} cy={-14} r={1.8} fill="#E39C72" fillOpacity={0.55} />
      <Circle cx={-8} cy={21} r={2.2} fill="#E39C72" fillOpacity={0.4} />
      <Ellipse cy={-49} rx={19} ry={7} fill="#F4E6DA" fillOpacity={0.9} />
    </G>
  ),
  jupiter: (
    <G>
      {renderBands(JUPITER_BAND_COLORS)}
      <Path
        d="M-50-28q12 5 24 3t24 2 26-1 26-3M-50-9q14 6 26 4t26 2 24-2 24-3M-50 6q12 5 26 3t24 2 26-1 24-3M-50 28q14 5 26 3t24 3 26-2 24-3"
        fill="none"
        stroke="#F6EBD6"
        strokeOpacity={0.3}
        strokeWidth={1.2}
      />
      <Ellipse cx={-12} cy={15} rx={13} ry={7.5} fill="#E4D0B0" />
      <Ellipse cx={-12} cy={15} rx={10} ry={5.5} fill="#BE6444" />
    </G>
  ),
  saturn: <G>{renderBands(SATURN_BAND_COLORS)}</G>,
};
