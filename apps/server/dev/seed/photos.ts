import sharp from 'sharp';

const WIDTH = 1600;
const HEIGHT = 1200;

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Returns a repeatable pseudorandom number in [0, 1). */
function getNoise(seed: number): number {
  return Math.abs(Math.sin(seed * 91.7 + 1) * 10_000) % 1;
}

function drawStars(count: number): string {
  return repeatShape(
    count,
    (index) => `<circle cx="${getNoise(index) * WIDTH}" cy="${getNoise(index + 0.3) * 620}"
      r="${1 + getNoise(index + 0.5) * 1.6}" fill="#fff" opacity="${getNoise(index + 0.7)}"/>`,
  );
}

function drawMoon(x: number, y: number, radius: number): string {
  return `<circle cx="${x}" cy="${y}" r="${radius * 5}" fill="url(#glow)"/>
    <circle cx="${x}" cy="${y}" r="${radius}" fill="#fbf3dc"/>`;
}

function drawRidge(baseline: number, amplitude: number, color: string): string {
  const points = repeatShape(101, (index) => {
    const angle = index / 11 + baseline;
    const offset = Math.sin(angle) + Math.sin(angle * 2.3) / 2 + Math.sin(angle * 6.1) / 7;
    return `${index * 16},${baseline + offset * amplitude} `;
  });
  return `<polygon points="0,${HEIGHT} ${points} ${WIDTH},${HEIGHT}" fill="${color}"/>`;
}

function drawRipple(index: number): string {
  const width = 30 + index * 3 + getNoise(index) * 130;
  const x = 1020 - width / 2 + (getNoise(index + 0.4) - 0.5) * index * 4;
  return `<rect x="${x}" y="${728 + index * 10}" width="${width}" height="3" rx="2"
    fill="#fbf3dc" opacity="${0.75 - index / 70}"/>`;
}

function drawBuilding(index: number): string {
  const x = index * 134;
  const top = 620 + getNoise(index + 0.2) * 330;
  const windows = repeatShape(56, (windowIndex) => {
    const opacity = getNoise(index * 60 + windowIndex) > 0.72 ? 0.9 : 0.05;
    return `<rect x="${x + 16 + (windowIndex % 4) * 27}" width="13" height="18" fill="#ffd591"
      y="${top + 26 + Math.floor(windowIndex / 4) * 42}" opacity="${opacity}"/>`;
  });
  return `<rect x="${x}" y="${top}" width="128" height="${HEIGHT}" fill="#14142b"/>${windows}`;
}

const SCENES = {
  sea: {
    skyColors: ['#0a1230', '#47679a'],
    shapes: [
      drawStars(90),
      drawMoon(1020, 370, 62),
      `<rect y="720" width="${WIDTH}" height="480" fill="#0d1b38"/>`,
      repeatShape(46, drawRipple),
    ],
  },
  mountains: {
    skyColors: ['#56679f', '#ffcfa8'],
    shapes: [
      drawMoon(430, 270, 36),
      drawRidge(660, 55, '#a891ad'),
      drawRidge(780, 65, '#776f9b'),
      drawRidge(910, 60, '#4a4d7a'),
      drawRidge(1060, 50, '#252a4d'),
    ],
  },
  city: {
    skyColors: ['#1c1f4d', '#e58f7b'],
    shapes: [drawStars(30), drawMoon(1240, 250, 44), repeatShape(12, drawBuilding)],
  },
  aurora: {
    skyColors: ['#040a1c', '#0f3345'],
    shapes: [
      `<path d="M-100 620C300 180 620 720 980 380S1500 260 1750 90" fill="none" stroke="#5ef2b0"
        stroke-width="130" opacity="0.65" filter="url(#blur)"/>`,
      drawStars(160),
      drawRidge(900, 70, '#14283a'),
      drawRidge(1050, 40, '#060d18'),
    ],
  },
};

export type SeedPhotoName = keyof typeof SCENES;

export function renderSeedPhoto(name: SeedPhotoName): Promise<Buffer> {
  const { skyColors, shapes } = SCENES[name];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <linearGradient id="sky" x2="0" y2="0.75">
      <stop stop-color="${skyColors[0]}"/><stop offset="1" stop-color="${skyColors[1]}"/>
    </linearGradient>
    <radialGradient id="glow">
      <stop stop-color="#fbf3dc" stop-opacity="0.4"/>
      <stop offset="0.45" stop-color="#fbf3dc" stop-opacity="0.08"/>
      <stop offset="1" stop-color="#fbf3dc" stop-opacity="0"/>
    </radialGradient>
    <filter id="blur" y="-100%" height="300%"><feGaussianBlur stdDeviation="30 75"/></filter>
    <rect width="100%" height="100%" fill="url(#sky)"/>${shapes.join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
