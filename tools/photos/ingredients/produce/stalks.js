import { createRange, lerp, smoothstep } from '../../studio/math.js';
import { formatBumps, formatLengthGradient, formatMaterial } from '../materials.js';
import { groupParts, repeatPart, transformPart } from '../part.js';
import { arrangeBunch, sampleSpread } from './arrangements.js';
import {
  createBlade,
  createBowedPath,
  createTube,
  formatBladeMaterial,
  getEndTaper,
} from './forms.js';
import { createHerbLeaf, createSprig } from './herbs.js';

/** A ribbed stalk coloured by `stops` from base to tip. */
function createStalk({ length, getRadius, stops, random }) {
  const material = formatMaterial({
    pigment: formatLengthGradient(stops, -0.5, length + 0.5),
    finish: 'waxy',
    normal: formatBumps(0.5, [0.09, 8, 0.09]),
  });
  const getRibbedRadius = (fraction, turn) =>
    getRadius(fraction) * getEndTaper(fraction, 200) * (1 + 0.04 * Math.cos(turn * 24 * Math.PI));
  return createTube(createBowedPath(length, sampleSpread(random, 0.4)), getRibbedRadius, material, {
    columnCount: 48,
    rowCount: 20,
  });
}

function createLeafyStalks({ stops, leaf, leafAngles, random }) {
  const length = 16;
  const stalks = createRange(3).map(() => {
    const leaves = repeatPart(leaf, (copy) =>
      leafAngles.map((angle) =>
        transformPart(copy, {
          scale: lerp(0.75, 1.1, random()),
          rotation: [sampleSpread(random, 22), 0, angle + sampleSpread(random, 10)],
          position: [0, length - 0.4, 0],
        }),
      ),
    );
    return groupParts([
      createStalk({
        length,
        getRadius: (fraction) => lerp(1.15, 0.6, fraction ** 0.7),
        stops,
        random,
      }),
      leaves,
    ]);
  });
  return arrangeBunch(stalks, { spread: 9, gap: 1.9 });
}

function createCelery({ color = '#8cb844', accent = '#e0e8b4', random }) {
  const leaf = createSprig(createHerbLeaf({ herb: 'mint', length: 3.2 }), {
    length: 3.6,
    stemRadius: 0.25,
    stemColor: color,
    nodeCount: 2,
    start: 0.65,
    angle: 55,
    tipScale: 1,
    random,
  });
  return createLeafyStalks({
    stops: [
      [0, accent],
      [0.5, color],
    ],
    leaf,
    leafAngles: [-30, 0, 30],
    random,
  });
}

function createRhubarb({ color = '#b81c38', accent = '#9cac48', random }) {
  const leaf = transformPart(createHerbLeaf({ herb: 'mint', length: 7.5 }), {
    scale: [1.4, 1, 0.6],
  });
  return createLeafyStalks({
    stops: [
      [0, '#e8a8a4'],
      [0.14, color],
      [0.7, color],
      [1, accent],
    ],
    leaf,
    leafAngles: [0],
    random,
  });
}

function createLemongrass({ color = '#8ca848', accent = '#e6dcac', random }) {
  const getRadius = (fraction) =>
    0.42 + 0.5 * smoothstep(0.55, 0.08, fraction) * smoothstep(-0.12, 0.08, fraction);
  const blade = createBlade({ length: 8, width: 0.8, widestAt: 0.3 }, formatBladeMaterial(color));
  const stalks = createRange(4).map(() =>
    groupParts([
      createStalk({
        length: 18,
        getRadius,
        stops: [
          [0.02, '#b8946c'],
          [0.08, accent],
          [0.3, accent],
          [0.8, color],
        ],
        random,
      }),
      ...[-9, 7].map((angle) =>
        transformPart(blade, { rotation: [0, 0, angle], position: [0, 14.5, -0.2] }),
      ),
    ]),
  );
  return arrangeBunch(stalks, { spread: 6, gap: 1.6 });
}

export const STALK_MODELS = {
  celery: createCelery,
  rhubarb: createRhubarb,
  lemongrass: createLemongrass,
};
