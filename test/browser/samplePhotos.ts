import { Resvg } from '@resvg/resvg-js';

const PALETTES = {
  bright: {
    sky: '#4aa8ff',
    horizon: '#ffffff',
    disc: '#fff3a0',
    hills: ['#7fd6c2', '#ffe9b8', '#ffffff'],
  },
  dark: {
    sky: '#000000',
    horizon: '#5a1e8a',
    disc: '#ffffff',
    hills: ['#1c1450', '#0a2a33', '#000000'],
  },
};

export type SamplePhotoName = keyof typeof PALETTES;

/** Draws a landscape as a PNG. The palettes reach pure white and pure black, the worst cases for text. */
export function createSamplePhoto(name: SamplePhotoName): Buffer {
  const { sky, horizon, disc, hills } = PALETTES[name];
  const hillPaths = hills.map(
    (color, index) =>
      `<path transform="translate(${-90 * index} ${260 * index})" fill="${color}" d="M0 900 Q250 620 520 860 T1200 780 V1700 H0Z"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1700">
    <linearGradient id="sky" x2="0" y2="0.55"><stop stop-color="${sky}"/><stop offset="1" stop-color="${horizon}"/></linearGradient>
    <rect width="800" height="1700" fill="url(#sky)"/>
    <circle cx="190" cy="230" r="130" fill="${disc}"/>
    ${hillPaths.join('')}
  </svg>`;
  return new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng();
}
