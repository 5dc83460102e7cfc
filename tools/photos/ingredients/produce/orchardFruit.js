// Fruit that is shown whole and halved along its axis. `color` and `accent` mottle the skin.
import { createRange } from '../../studio/math.js';
import {
  formatBumps,
  formatColorMap,
  formatMaterial,
  formatMottling,
  formatRadialGradient,
  formatSpeckles,
  mixColors,
} from '../materials.js';
import { groupParts, transformPart } from '../part.js';
import { createEllipsoid, createRevolvedPart, createWire } from '../solids.js';
import { arrangeWithCut } from './arrangements.js';
import { createLengthwiseHalf, createLumps, createStem } from './forms.js';
import { createFruitLeaf } from './herbs.js';

const APPLE_PROFILE = [
  [0, -2.9],
  [1.5, -3.8, 1.1],
  [3.3, -2.4, 1.6],
  [4.4, 1.6, 2.4],
  [2.2, 4.1, 1.6],
  [0.5, 3, 0.4],
  [0, 2.5],
];
const PEAR_PROFILE = [
  [0, -3.1],
  [2.2, -3.6, 1.5],
  [4, -0.6, 2.4],
  [1.9, 2.9, 1.6],
  [1.3, 6.1, 1.4],
  [0, 6.1],
];
const PEACH_PROFILE = [
  [0, -3.7],
  [2.4, -3.3, 1.6],
  [4.2, -0.2, 2.2],
  [3, 3.6, 2],
  [0.7, 3.4, 0.6],
  [0, 2.8],
];
const FIG_PROFILE = [
  [0, -1.9],
  [1.7, -2, 1.1],
  [2.7, 0.2, 1.5],
  [0.6, 2.1, 1.1],
  [0.25, 3.3, 0.1],
  [0, 3.3],
];
const STEM_COLOR = '#5a3c1e';
const SEGMENT_COUNT = 64;

function formatBlush(color, accent) {
  return formatColorMap([
    [0.38, color],
    [0.72, accent],
  ]);
}

function createCore(height) {
  const seedMaterial = formatMaterial({ color: '#4a2410', finish: 'waxy' });
  const chamberMaterial = formatMaterial({ color: '#d8c48a' });
  const chambers = [-1, 1].map((side) =>
    transformPart(
      groupParts([
        createEllipsoid([0, 0, 0], [0.38, 0.85, 0.04], chamberMaterial),
        createEllipsoid([0, -0.1, 0], [0.21, 0.42, 0.14], seedMaterial),
      ]),
      { rotation: [0, 0, side * 14], position: [side * 0.5, 0, 0] },
    ),
  );
  return [
    ...chambers,
    createWire(
      [
        [0, -2.8, 0],
        [0, height, 0],
      ],
      0.05,
      chamberMaterial,
    ),
  ];
}

function createPome(profile, { pigment, random }) {
  const top = profile.at(-1)[1];
  const skin = formatMaterial({
    pigment: formatSpeckles(pigment, '#cdb878', 0.3),
    finish: 'waxy',
    normal: formatBumps(0.05, 0.5),
  });
  const flesh = formatMaterial({
    pigment: formatRadialGradient(
      [
        [0, '#e6d8a4'],
        [0.34, '#f2e8c0'],
        [0.38, '#e0d498'],
        [0.43, '#f5edca'],
        [1, '#ece6ae'],
      ],
      [4, 5, 4],
    ),
    normal: formatBumps(0.15, 0.08),
  });
  const stem = createStem({
    base: [0, top - 0.1, 0],
    length: 2.2,
    lean: -0.6,
    radii: [0.1, 0.15],
    color: STEM_COLOR,
  });
  const whole = groupParts([
    createRevolvedPart(profile, skin, {
      displacePoint: createLumps(0.04, 2.6, random() * 50),
      segmentCount: SEGMENT_COUNT,
    }),
    stem,
    transformPart(createFruitLeaf(4.2), { rotation: [15, 0, -64], position: [-0.2, top + 1.2, 0] }),
  ]);
  const half = groupParts([createLengthwiseHalf(profile, skin, flesh), stem, ...createCore(top)]);
  return arrangeWithCut(
    transformPart(whole, { rotation: [-6, 0, 5] }),
    transformPart(half, { scale: 0.9 }),
    { tilt: 22 },
  );
}

function createApple({ color = '#b4161c', accent = '#dc6a34', random }) {
  return createPome(APPLE_PROFILE, {
    pigment: `wrinkles turbulence .3 ${formatBlush(color, accent)} scale <1.3,6,1.3>`,
    random,
  });
}

function createPear({ color = '#a8b43a', accent = '#d2c248', random }) {
  return createPome(PEAR_PROFILE, { pigment: formatMottling(color, accent, 3), random });
}

function createPeach({ color = '#d23c2c', accent = '#f8b040', random }) {
  const skin = formatMaterial({
    pigment: `wrinkles ${formatBlush(color, accent)} scale 4.5`,
    finish: 'matte',
    normal: formatBumps(0.2, 0.04),
  });
  const flesh = formatMaterial({
    pigment: formatRadialGradient(
      [
        [0.3, '#a82820'],
        [0.47, accent],
        [1, mixColors(accent, '#fff0b0', 0.15)],
      ],
      [3.8, 4.8, 4],
    ),
    finish: 'moist',
    normal: formatBumps(0.2, 0.12),
  });
  const addLumps = createLumps(0.025, 3, random() * 50);
  const addCrease = ([x, y, z]) =>
    addLumps([x, y, z < 0 ? z * (1 - 0.09 * Math.exp(-Math.abs(x) * 2.2)) : z]);
  const whole = groupParts([
    createRevolvedPart(PEACH_PROFILE, skin, {
      displacePoint: addCrease,
      segmentCount: SEGMENT_COUNT,
    }),
    transformPart(createFruitLeaf(5), {
      scale: [0.7, 1, 1],
      rotation: [15, 0, -55],
      position: [0, 3, 0],
    }),
  ]);
  const stone = formatMaterial({
    pigment: formatMottling('#5c2414', '#94502c', 0.25),
    normal: formatBumps(1.4, [0.16, 0.3, 0.2]),
  });
  const half = groupParts([
    createLengthwiseHalf(PEACH_PROFILE, skin, flesh),
    createEllipsoid([0, 0, 0], [1.15, 1.55, 0.8], stone),
  ]);
  return arrangeWithCut(
    transformPart(whole, { rotation: [-14, 22, 0] }),
    transformPart(half, { scale: 0.92 }),
  );
}

function createFig({ color = '#8a5a30', accent = '#b88c54', random }) {
  const skin = formatMaterial({
    pigment: formatMottling(color, accent, [0.4, 2, 0.4]),
    normal: 'wrinkles .9 scale <.4,1.8,.4>',
  });
  const flesh = formatMaterial({
    pigment: formatRadialGradient(
      [
        [0, '#4c1410'],
        [0.62, '#96381e'],
        [0.76, '#d8b476'],
      ],
      [2.5, 2.2, 2],
    ),
    finish: 'moist',
    normal: formatBumps(0.7, 0.12),
  });
  const seedMaterial = formatMaterial({ color: '#e4bc6c' });
  const seeds = createRange(90).map(() => {
    const [angle, distance] = [random() * 2 * Math.PI, Math.sqrt(random())];
    return createEllipsoid(
      [1.5 * distance * Math.cos(angle), 1.3 * distance * Math.sin(angle), 0],
      0.05,
      seedMaterial,
    );
  });
  const whole = createRevolvedPart(FIG_PROFILE, skin, {
    displacePoint: createLumps(0.08, 0.9),
    segmentCount: SEGMENT_COUNT,
  });
  const half = groupParts([createLengthwiseHalf(FIG_PROFILE, skin, flesh), ...seeds]);
  return arrangeWithCut(whole, transformPart(half, { scale: 0.92, rotation: [0, 0, -14] }));
}

export const ORCHARD_FRUIT_MODELS = {
  apple: createApple,
  pear: createPear,
  peach: createPeach,
  fig: createFig,
};
