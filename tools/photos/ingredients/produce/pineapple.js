import { createRange, lerp, smoothstep } from '../../studio/math.js';
import { memoizeByKey } from '../../studio/memoize.js';
import { parseSrgb } from '../../studio/color.js';
import { sampleNoise } from '../../studio/random.js';
import { createPixelTexture, formatImageMap } from '../../studio/texture.js';
import {
  formatBumps,
  formatMaterial,
  formatMottling,
  formatRadialGradient,
  scaleColor,
} from '../materials.js';
import { groupParts, placePart, repeatPart, transformPart } from '../part.js';
import { createSurfacePart, getRingPoint, GOLDEN_TURN } from '../solids.js';
import { sampleSpread } from './arrangements.js';
import { createBlade, createCrosswiseCut, formatBladeMaterial, getEndTaper } from './forms.js';

const PINEAPPLE = { radius: 5.6, height: 14, eyesAround: 11, eyesHigh: 5.5, leafCount: 46 };

/** 0 in the groove between a pineapple's eyes and 1 at the centre of an eye. */
function getEyeHeight(u, v) {
  const [x, y] = [
    u * PINEAPPLE.eyesAround,
    v * PINEAPPLE.eyesHigh + 0.06 * sampleNoise(Math.sin(u * 2 * Math.PI) * 5, v * 9),
  ];
  const [first, second] = [x + y, x - y].map((value) => Math.abs(value - Math.round(value)) * 2);
  return Math.max(0, 1 - (first ** 4 + second ** 4) ** 0.25);
}

const getPineappleTexture = memoizeByKey((color) => {
  const [ripe, green, groove, bract] = [color, '#6c7424', '#3e3010', '#7c4a20'].map(parseSrgb);
  return createPixelTexture(640, (u, v) => {
    const height = getEyeHeight(u, v) + 0.07 * sampleNoise(u * 220, v * 120);
    const body = lerp(
      ripe,
      green,
      smoothstep(0.25, 0.7, height) * (0.5 + 0.4 * sampleNoise(u * 12, v * 6)),
    );
    return lerp(
      lerp(groove, body, smoothstep(-0.04, 0.16, height)),
      bract,
      smoothstep(0.68, 0.82, height),
    );
  });
});

function createPineapple({ color = '#dc9c24', accent = '#f6d44c', random }) {
  const { radius, height, leafCount } = PINEAPPLE;
  const texture = getPineappleTexture(color);
  const getPoint = (u, v) =>
    getRingPoint(getEndTaper(v, 3.6) * (radius + 0.5 * getEyeHeight(u, v) ** 0.7), v * height, u);
  const body = createSurfacePart(
    getPoint,
    formatMaterial({ pigment: `uv_mapping ${formatImageMap(texture)}` }),
    { columnCount: 132, rowCount: 66, textures: [texture] },
  );
  const leaf = createBlade(
    { length: 1, width: 0.19, widestAt: 0.25, curl: -0.26, fold: 0.5 },
    formatBladeMaterial('#47703c'),
  );
  const crown = repeatPart(leaf, (copy) =>
    createRange(leafCount).map((index) => {
      const fraction = index / leafCount;
      return transformPart(copy, {
        scale: lerp(4.5, 8.5, fraction),
        rotation: [lerp(52, -4, fraction) + sampleSpread(random, 6), index * GOLDEN_TURN * 360, 0],
        position: [0, height - 0.6 + 2.6 * fraction, 0],
      });
    }),
  );
  const flesh = formatMaterial({
    pigment: formatRadialGradient(
      [
        [0.2, '#f8eaa0'],
        [0.26, scaleColor(accent, 0.85)],
        [0.4, accent],
        [0.9, scaleColor(accent, 0.92)],
        [0.96, '#7c5c1c'],
      ],
      4.8,
    ),
    finish: 'moist',
    normal: 'radial .5 frequency 40 sine_wave turbulence .12 rotate x*90',
  });
  const skin = formatMaterial({
    pigment: formatMottling('#5c4c18', color, 0.6),
    normal: formatBumps(1, 0.6),
  });
  const slice = createCrosswiseCut({ radius: 4.8, depth: 2.4, fullness: 0.1, skin, flesh });
  return {
    part: groupParts([
      body,
      crown,
      placePart(slice, { rotation: [22, 0, 0], heading: -8, x: 6, z: -7 }),
    ]),
    elevation: 12,
  };
}

export const PINEAPPLE_MODELS = { pineapple: createPineapple };
