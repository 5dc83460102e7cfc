import { lerp } from '../../studio/math.js';
import { sampleNoise } from '../../studio/random.js';
import {
  formatBumps,
  formatColorMap,
  formatMaterial,
  formatMottling,
  formatRadialGradient,
  mixColors,
  scaleColor,
} from '../materials.js';
import { groupParts, placePart, transformPart } from '../part.js';
import { createRevolvedPart, getRingPoint } from '../solids.js';
import { arrangeCopies, arrangeWithCut, sampleSpread } from './arrangements.js';
import {
  createBowedPath,
  createCrosswiseCut,
  createLumps,
  createStem,
  createTube,
  getEndTaper,
} from './forms.js';
import { createHerbLeaf } from './herbs.js';

const BEET_PROFILE = [
  [0, -6],
  [0.3, -3.4, 1.1],
  [3.7, -1.6, 2.2],
  [3.2, 2.8, 2.2],
  [0.8, 3.1, 0.3],
  [0, 3.4],
];

/** [x, y, angle, length, radius] of each lobe of a ginger root. */
const GINGER_LOBES = [
  [-5, 0, -84, 10.5, 1.45],
  [-2.6, -0.4, 24, 5.4, 1.2],
  [0.4, 0, -12, 6.2, 1.3],
  [1, 2.8, -62, 3.8, 0.95],
  [2.8, 0.6, -52, 4.4, 1.05],
  [-0.6, 1, -150, 4.2, 1.1],
  [-3.6, 2.4, 70, 2.8, 0.8],
];

function createCarrots({ color = '#ec7418' }) {
  const skin = formatMaterial({
    pigment: formatMottling(color, mixColors(color, '#f8c890', 0.2), [3, 0.2, 3]),
    normal: formatBumps(0.5, [2, 0.15, 2]),
  });
  const root = createTube(
    createBowedPath(11, 0.3),
    (fraction) => lerp(0.3, 1.6, fraction ** 0.7) * getEndTaper(fraction, 20),
    skin,
  );
  const tops = [-1.4, -0.4, 0.5, 1.5].map((lean) =>
    createStem({ base: [lean * 0.15, 10.8, 0], length: 3.5, lean, radii: 0.2, color: '#5c9430' }),
  );
  return arrangeCopies(groupParts([root, ...tops]), [
    { rotation: [84, 0, 0], heading: 60, z: 1 },
    { rotation: [84, 0, 0], heading: 76, x: 0.5, z: -0.5 },
    { rotation: [68, 0, 0], heading: 68, lift: 0.3 },
  ]);
}

function createBeet({ color = '#4e1428', accent = '#9c1444', random }) {
  const skin = formatMaterial({
    pigment: formatMottling(color, '#6c3438', [1.5, 0.3, 1.5]),
    normal: formatBumps(0.5, [1, 0.15, 1]),
  });
  const leaves = [-24, -6, 12, 30].map((angle) => {
    const length = lerp(2.6, 4, random());
    const leaf = transformPart(createHerbLeaf({ herb: 'basil', length: 5, seed: angle }), {
      position: [0, length - 0.3, 0],
    });
    return transformPart(
      groupParts([createStem({ length, radii: [0.26, 0.14], color: accent }), leaf]),
      { rotation: [sampleSpread(random, 14), 0, angle], position: [0, 3, 0] },
    );
  });
  const whole = groupParts([
    createRevolvedPart(BEET_PROFILE, skin, { displacePoint: createLumps(0.04, 2) }),
    ...leaves,
  ]);
  const flesh = formatMaterial({
    pigment: `onion turbulence .08 sine_wave ${formatColorMap([
      [0.2, scaleColor(accent, 0.4)],
      [1, accent],
    ])} scale .55`,
    finish: 'moist',
  });
  return arrangeWithCut(
    transformPart(whole, { rotation: [0, 0, -52] }),
    createCrosswiseCut({ radius: 2.9, depth: 2.6, skin, flesh }),
  );
}

function createGinger({ color = '#c8a068', accent = '#a07444' }) {
  const lobes = GINGER_LOBES.map(([x, y, angle, length, radius]) => {
    const rings = `gradient y turbulence .22 ${formatColorMap([
      [0, accent],
      [0.12, color],
      [0.7, mixColors(color, '#f0dcb0', 0.25)],
      [0.94, color],
      [1, accent],
    ])} scale .95`;
    const getRadius = (fraction, turn) => {
      const [ringX, , ringZ] = getRingPoint(1, 0, turn);
      return (
        radius *
        getEndTaper(fraction, 6) *
        (1 +
          0.1 * Math.sin(fraction * length * 2.2) +
          0.12 * sampleNoise(ringX + x, fraction * length * 0.8, ringZ))
      );
    };
    const lobe = createTube(
      createBowedPath(length, 0.3),
      getRadius,
      formatMaterial({ pigment: rings, normal: 'wrinkles .4 scale <.5,.2,.5>' }),
      { rowCount: 32 },
    );
    return transformPart(lobe, { rotation: [0, 0, angle], position: [x, y, 0] });
  });
  const flesh = formatMaterial({
    pigment: formatRadialGradient(
      [
        [0, '#ecd470'],
        [0.68, '#e8cc60'],
        [0.74, '#d0b048'],
        [0.8, '#f0dc88'],
        [0.98, color],
      ],
      1.5,
    ),
    normal: formatBumps(0.4, 0.06),
  });
  const slice = createCrosswiseCut({
    radius: 1.5,
    depth: 0.4,
    fullness: 0.03,
    skin: formatMaterial({ color }),
    flesh,
  });
  const part = groupParts([
    placePart(groupParts(lobes), { rotation: [66, 0, 0], heading: -8 }),
    placePart(slice, { rotation: [90, 0, 0], x: -3.8, z: -4 }),
    placePart(slice, { rotation: [72, 0, 0], heading: -50, x: -1.9, z: -4.6 }),
  ]);
  return { part, elevation: 38 };
}

export const ROOT_MODELS = { carrots: createCarrots, beet: createBeet, ginger: createGinger };
