const TILE_SIZE = 256;
/** Tiles overlap by one pixel, which hides the seams at fractional zoom levels. */
export const TILE_OVERLAP_SCALE = (TILE_SIZE + 1) / TILE_SIZE;

const PATTERN_WIDTH = 600;
const PATTERN_HEIGHT = 900;
const ROTATION_DEGREES = 7;
/** Web Mercator position of the Mur in Graz, where the pattern has its origin and its river. */
const ORIGIN = { x: 0.542872, y: 0.351438 };

const PALETTES = {
  light: {
    land: '#F0EEE7',
    street: '#FFFFFF',
    park: '#D3EAC8',
    water: '#B5DBF5',
  },
  dark: {
    land: '#22252A',
    street: '#353940',
    park: '#20382A',
    water: '#1A3553',
  },
};

const PARK_PATHS = [
  'M130 730c35-35 105-25 125 20s0 105-30 125-65-5-85-40-35-80-10-105z',
  'M455 150c25-15 65-5 75 25s0 60-30 70-60 0-62-30 0-55 17-65z',
  'M150 370c30-20 90-15 100 15s-5 55-40 65-70 0-75-25 0-45 15-55z',
  'M360 560c30-10 65 10 65 45s-20 75-50 70-45-35-45-65 10-43 30-50z',
];
const RIVER_PATH = 'M0 0c0 120 34 180 34 300s-46 200-46 330 12 170 12 270';

function drawStreets(
  width: number,
  xPositions: number[],
  yPositions: number[],
): string {
  const segments = [
    ...xPositions.map(x => `M${x} 0v${PATTERN_HEIGHT}`),
    ...yPositions.map(y => `M0 ${y}h${PATTERN_WIDTH}`),
  ];
  return `<path stroke-width="${width}" d="${segments.join('')}"/>`;
}

const STREETS = [
  drawStreets(
    2,
    [62, 104, 236, 290, 342, 452, 506, 556],
    [22, 128, 176, 290, 342, 462, 512, 566, 676, 728, 838, 882],
  ),
  drawStreets(4, [396], [236, 620]),
  drawStreets(8, [176], [72, 402, 782]),
].join('');

/** Repeats `content` in the cells that a rotated tile can reach from the first one. */
function repeatLayer(content: string, attributes: string): string {
  const cells = [0, 1].flatMap(column =>
    [-1, 0, 1].map(
      row =>
        `<g transform="translate(${column * PATTERN_WIDTH} ${row * PATTERN_HEIGHT})">${content}</g>`,
    ),
  );
  return `<g ${attributes}>${cells.join('')}</g>`;
}

function drawPattern(palette: (typeof PALETTES)['light']): string {
  const parks = `<path d="${PARK_PATHS.join('')}"/>`;
  return [
    repeatLayer(STREETS, `stroke="${palette.street}" stroke-linecap="square"`),
    repeatLayer(parks, `fill="${palette.park}"`),
    repeatLayer(
      `<path d="${RIVER_PATH}"/>`,
      `fill="none" stroke="${palette.water}" stroke-width="22" stroke-linecap="round"`,
    ),
  ].join('');
}

function wrapToPeriod(value: number, period: number): number {
  return ((value % period) + period) % period;
}

/** Returns a data URL with one tile of an endless, invented street pattern. */
export function drawSchematicTile(
  tile: { x: number; y: number; zoom: number },
  colorScheme: 'light' | 'dark',
): string {
  const left = (tile.x - ORIGIN.x * 2 ** tile.zoom) * TILE_SIZE;
  const top = (tile.y - ORIGIN.y * 2 ** tile.zoom) * TILE_SIZE;
  const angle = (ROTATION_DEGREES * Math.PI) / 180;
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const patternX = wrapToPeriod(left * cos + top * sin, PATTERN_WIDTH);
  const patternY = wrapToPeriod(top * cos - left * sin, PATTERN_HEIGHT);
  const palette = PALETTES[colorScheme];
  const size = TILE_SIZE * TILE_OVERLAP_SCALE;

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
    <rect width="100%" height="100%" fill="${palette.land}"/>
    <g transform="rotate(${ROTATION_DEGREES}) translate(${-patternX} ${-patternY})">${drawPattern(palette)}</g>
  </svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
}
