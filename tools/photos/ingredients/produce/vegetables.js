import { createRange, lerp, smoothstep } from '../../studio/math.js';
import { sampleNoise } from '../../studio/random.js';
import {
  formatBumps,
  formatColorMap,
  formatMaterial,
  formatMottling,
  formatRadialGradient,
  formatSpeckles,
  mixColors,
  scaleColor,
} from '../materials.js';
import { groupParts, placePart, transformPart } from '../part.js';
import { createEllipsoid, createRevolvedPart, createWire, getRingPoint } from '../solids.js';
import { arrangeCopies, arrangeWithCut, sampleSpread } from './arrangements.js';
import {
  createBlade,
  createBowedPath,
  createCrosswiseCut,
  createLumps,
  createOvoid,
  createRosette,
  createStem,
  createTube,
  formatBladeMaterial,
  getEndTaper,
} from './forms.js';
import { createHerbLeaf } from './herbs.js';

const PICK_MATERIAL = formatMaterial({ color: '#c9a468' });
const ONION_PROFILE = [
  [0, -1.05],
  [0.7, -1, 0.5],
  [1.25, 0, 0.8],
  [0.7, 0.9, 0.4],
  [0.2, 1.1, 0.15],
  [0.14, 1.3, 0.04],
  [0, 1.3],
];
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

/** Three pieces on a cocktail pick, with two loose ones in front. */
function arrangeOnPick(piece, spacing) {
  const skewer = groupParts([
    ...[-1, 0, 1].map((index) =>
      transformPart(piece, {
        rotation: [-62 + index * 14, index * 8, 0],
        position: [index * spacing, 0, 0],
      }),
    ),
    createWire(
      [
        [-2.2 * spacing, 0, 0],
        [2.1 * spacing, 0, 0],
      ],
      [0.04, 0.1],
      PICK_MATERIAL,
    ),
    createEllipsoid([2.1 * spacing, 0, 0], 0.3, PICK_MATERIAL),
  ]);
  const part = groupParts([
    placePart(skewer, { heading: -32, z: 1 }),
    placePart(piece, { rotation: [-80, 0, 0], heading: 55, x: 0.5, z: -2.6 }),
    placePart(piece, { rotation: [-75, 0, 0], heading: -30, x: 2.9, z: -1.2 }),
  ]);
  return { part, elevation: 32 };
}

function createOlives({ color = '#7f8a26', accent = '#c8341c' }) {
  const skin = formatMaterial({
    pigment: formatSpeckles(
      formatMottling(scaleColor(color, 0.8), color, 1),
      scaleColor(color, 1.4),
      0.2,
    ),
    finish: 'glossy',
    normal: formatBumps(0.06, 0.25),
  });
  const olive = groupParts([
    createEllipsoid([0, 0, 0], [1, 1.3, 1], skin),
    createEllipsoid(
      [0, 1.17, 0],
      [0.42, 0.17, 0.42],
      formatMaterial({ color: accent, finish: 'waxy' }),
    ),
  ]);
  return arrangeOnPick(olive, 2);
}

function createOnions({ color = '#eee6c8', accent = '#cfc294' }) {
  const pigment = `radial frequency 14 ${formatColorMap([
    [0, accent],
    [0.2, color],
    [0.8, color],
    [1, accent],
  ])}`;
  return arrangeOnPick(
    createRevolvedPart(ONION_PROFILE, formatMaterial({ pigment, finish: 'glossy' })),
    2.15,
  );
}

function createCucumber({ color = '#1e4a1a', accent = '#4c8028', random }) {
  const radius = 2.1;
  const length = lerp(14, 18, random());
  const skin = formatMaterial({
    pigment: formatSpeckles(formatMottling(color, accent, [0.4, 5, 0.4]), '#8cac54', 0.5),
    finish: 'waxy',
    normal: formatBumps(0.4, [0.25, 0.6, 0.25]),
  });
  const flesh = formatMaterial({
    pigment: formatRadialGradient(
      [
        [0, '#d4e2a4'],
        [0.5, '#b4d084'],
        [0.6, '#e0ecbc'],
        [0.86, '#c8e094'],
        [0.97, color],
      ],
      radius,
    ),
    finish: 'moist',
    normal: formatBumps(0.2, 0.1),
  });
  const seed = createEllipsoid(
    [0, 0.72, 0],
    [0.09, 0.27, 0.03],
    formatMaterial({ color: '#eef2d4' }),
  );
  const slice = groupParts([
    createCrosswiseCut({ radius, depth: 0.5, fullness: 0.03, skin, flesh }),
    ...createRange(9).map((index) =>
      transformPart(seed, { rotation: [0, 0, index * 30 + Math.floor(index / 3) * 30] }),
    ),
  ]);
  const whole = createTube(
    createBowedPath(length, -0.9),
    (fraction) => radius * getEndTaper(fraction, 8),
    skin,
  );
  const part = groupParts([
    placePart(whole, { rotation: [90, 0, 0], heading: 58, x: -7, z: -2 }),
    ...createRange(3).map((index) =>
      placePart(slice, {
        rotation: [48 + index * 8, 0, 0],
        heading: 10,
        x: 3.6 - index * 2.1,
        z: -0.6 - index * 1.7,
      }),
    ),
  ]);
  return { part, elevation: 32 };
}

function createChiles({ radius, length, wrinkleDepth, skin, stemColor, random }) {
  const getRadius = (fraction, turn) => {
    const [x, , z] = getRingPoint(1.6, 0, turn);
    return (
      radius *
      getEndTaper(fraction, 12) *
      lerp(1, 0.26, fraction ** 2.2) *
      (1 + wrinkleDepth * sampleNoise(x, fraction * 7, z))
    );
  };
  const stalk = groupParts([
    createEllipsoid(
      [0, -0.1, 0],
      [radius * 0.72, 0.4, radius * 0.72],
      formatMaterial({ color: stemColor, normal: formatBumps(0.5, 0.2) }),
    ),
    createStem({ length: 2.2, lean: 0.9, radii: [0.22, 0.15], color: stemColor }),
  ]);
  const chile = groupParts([
    createTube(createBowedPath(length, 0.5, -lerp(0.6, 1.6, random())), getRadius, skin),
    transformPart(stalk, { rotation: [0, 0, 180] }),
  ]);
  const placements = [-1, 0, 1].map((index) => ({
    rotation: [-90, 0, 0],
    heading: 48 - index * 13,
    x: index * (radius + 0.7),
    z: -index * (radius + 0.7),
    scale: 1 - 0.08 * Math.abs(index),
  }));
  return arrangeCopies(chile, placements, 42);
}

function createFreshChiles(radius, { color = '#2c6a1a', random }) {
  const skin = formatMaterial({
    pigment: formatMottling(scaleColor(color, 0.7), color, 2),
    finish: 'glossy',
  });
  return createChiles({
    radius,
    length: 8.5,
    wrinkleDepth: 0.05,
    skin,
    stemColor: '#5c7c28',
    random,
  });
}

function createDriedChiles({ color = '#8c1810', random }) {
  const skin = formatMaterial({
    pigment: formatMottling(scaleColor(color, 0.4), color, 1),
    finish: 'waxy',
    normal: 'wrinkles .9 scale <.4,1,.4>',
  });
  return createChiles({
    radius: 0.85,
    length: 9,
    wrinkleDepth: 0.32,
    skin,
    stemColor: '#8c7438',
    random,
  });
}

function createTomatoes({ color = '#d42414' }) {
  const addLobes = ([x, y, z], direction) => {
    const lobe = 1 + 0.03 * smoothstep(-0.2, 0.8, direction[1]) * Math.cos(5 * Math.atan2(x, z));
    return [x * lobe, y * (1 - 0.16 * Math.exp(-0.7 * (x * x + z * z))), z * lobe];
  };
  const tomato = groupParts([
    createOvoid(
      [3.3, 2.8, 3.3],
      formatMaterial({ pigment: formatMottling(color, '#e4441c', 3), finish: 'glossy' }),
      { displacePoint: addLobes },
    ),
    createRosette(
      createBlade({ length: 2, width: 0.55, curl: -0.15 }, formatBladeMaterial('#3c7024')),
      { count: 6, tilt: 66, y: 2.45 },
    ),
    createStem({ base: [0, 2.3, 0], length: 1.3, lean: 0.4, radii: 0.16, color: '#4c7c28' }),
  ]);
  return arrangeCopies(tomato, [
    { x: -2, z: 2.6, rotation: [-12, 0, 6] },
    { x: 2, z: -2, rotation: [-32, 0, -16], scale: 0.85 },
  ]);
}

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

export const VEGETABLE_MODELS = {
  olives: createOlives,
  onions: createOnions,
  cucumber: createCucumber,
  chiles: (options) => createFreshChiles(1.3, options),
  'slender-chiles': (options) => createFreshChiles(0.85, options),
  'dried-chiles': createDriedChiles,
  tomatoes: createTomatoes,
  carrots: createCarrots,
  beet: createBeet,
  ginger: createGinger,
};
