import { parseSrgb } from './color.js';
import { lerp, smoothstep } from './math.js';
import { memoizeByKey } from './memoize.js';
import { sampleNoise, sampleVoronoi } from './random.js';
import { createPixelTexture } from './texture.js';

const TEXTURE_SIZE = 448;
const SEGMENT_COUNT = 10;
const SEGMENT_ANGLE = (2 * Math.PI) / SEGMENT_COUNT;
const CORE_RADIUS = 0.07;
const PULP_RADIUS = 0.86;
const CORNER_SHARPNESS = 28;

export const CITRUS_COLORS = {
  lime: {
    darkPulp: '#96b430',
    lightPulp: '#c8d668',
    pith: '#e8edbe',
    rind: '#96ba34',
    zest: '#3f7d14',
  },
  lemon: {
    darkPulp: '#e6c230',
    lightPulp: '#f6e27c',
    pith: '#fbf5d2',
    rind: '#f8dc48',
    zest: '#f2c40e',
  },
  orange: {
    darkPulp: '#f08410',
    lightPulp: '#fcb23c',
    pith: '#fdebc0',
    rind: '#fbab2c',
    zest: '#f47c0c',
  },
  grapefruit: {
    darkPulp: '#e2452f',
    lightPulp: '#f7826a',
    pith: '#fce6cc',
    rind: '#fac06a',
    zest: '#f59a38',
  },
};

/** A smooth minimum, which rounds the corners of each segment. */
function getSoftMinimum(distances) {
  const sum = distances.reduce(
    (total, distance) => total + Math.exp(-CORNER_SHARPNESS * distance),
    0,
  );
  return -Math.log(sum) / CORNER_SHARPNESS;
}

function shadeCrossSection(palette, x, y) {
  const radius = Math.hypot(x, y) * (1 + 0.012 * sampleNoise(x * 5, y * 5));
  const angle = Math.atan2(y, x);
  const segment =
    (angle + Math.PI) / SEGMENT_ANGLE + 0.14 * Math.sin(angle * 3) + 0.08 * Math.sin(angle * 7);
  const segmentIndex = Math.floor(segment);
  const offset = (segment - segmentIndex - 0.5) * SEGMENT_ANGLE * radius;
  const membraneDistance = getSoftMinimum([
    (SEGMENT_ANGLE / 2) * radius - Math.abs(offset),
    PULP_RADIUS - radius,
    radius - CORE_RADIUS,
  ]);
  const vesicle = sampleVoronoi((offset / (radius + 0.25)) * 26, radius * 6.5, segmentIndex);
  const lightness = vesicle.cellValue * 0.6 + 0.25 + 0.3 * sampleNoise(x * 4, y * 4);
  const vesicleEdge = smoothstep(0.16, 0, vesicle.secondNearest - vesicle.nearest);

  let color = lerp(palette.darkPulp, palette.lightPulp, lightness);
  color = lerp(color, palette.pith, 0.35 * vesicleEdge);
  color = lerp(palette.pith, color, smoothstep(0.002, 0.02, membraneDistance));
  color = lerp(
    color,
    palette.rind,
    smoothstep(0.885, 0.945, radius + 0.012 * sampleNoise(x * 60, y * 60)),
  );
  return lerp(color, palette.zest, smoothstep(0.935, 0.985, radius));
}

/** The cross-section of a fruit in CITRUS_COLORS: a disc that fills the square. */
export const getCitrusTexture = memoizeByKey((fruit) => {
  const palette = Object.fromEntries(
    Object.entries(CITRUS_COLORS[fruit]).map(([name, color]) => [name, parseSrgb(color)]),
  );
  return createPixelTexture(TEXTURE_SIZE, (u, v) =>
    shadeCrossSection(palette, u * 2 - 1, v * 2 - 1),
  );
});
