import { createRange, lerp, smoothstep } from '../../studio/math.js';
import {
  formatBumps,
  formatLengthGradient,
  formatMaterial,
  formatMottling,
  formatRadialGradient,
  formatSpeckles,
  mixColors,
  scaleColor,
} from '../materials.js';
import { createPart, groupParts, repeatPart, transformPart } from '../part.js';
import {
  createEllipsoid,
  createRevolvedPart,
  getRingPoint,
  GOLDEN_TURN,
  listFractions,
} from '../solids.js';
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
  getEndTaper,
} from './forms.js';

/** A thick-skinned fruit whose cut face is packed with juicy seeds. */
function createSeededFruit({ skin, rindColor, pulpColor, seed, seedCount, top, random }) {
  const radius = 3;
  const flesh = formatMaterial({
    pigment: formatRadialGradient(
      [
        [0, pulpColor],
        [0.72, scaleColor(pulpColor, 0.7)],
        [0.77, '#f6ead6'],
        [0.87, '#f0d8c4'],
        [0.95, rindColor],
      ],
      radius,
    ),
    finish: 'moist',
    normal: formatBumps(0.3, 0.2),
  });
  const seeds = repeatPart(seed, (copy) =>
    createRange(seedCount).map((index) => {
      const [x, , y] = getRingPoint(
        radius * 0.68 * Math.sqrt((index + 0.5) / seedCount),
        0,
        index * GOLDEN_TURN + sampleSpread(random, 0.012),
      );
      return transformPart(copy, {
        rotation: [sampleSpread(random, 35), 0, random() * 360],
        position: [x, y, 0],
      });
    }),
  );
  const whole = groupParts([
    createOvoid([radius, radius * 1.05, radius], skin, {
      displacePoint: createLumps(0.035, 1.4),
      resolution: 48,
    }),
    top,
  ]);
  return arrangeWithCut(
    transformPart(whole, { rotation: [-8, 0, 20] }),
    groupParts([createCrosswiseCut({ radius, depth: radius, skin, flesh }), seeds]),
    { tilt: 42 },
  );
}

function createPassionFruit({ color = '#54203a', accent = '#f2a814', random }) {
  const seed = groupParts([
    createEllipsoid(
      [0, 0, 0],
      [0.3, 0.38, 0.16],
      formatMaterial({ color: accent, finish: 'glossy' }),
    ),
    createEllipsoid(
      [0, 0, -0.12],
      [0.12, 0.18, 0.08],
      formatMaterial({ color: '#241a0c', finish: 'glossy' }),
    ),
  ]);
  const pigment = formatSpeckles(
    formatMottling(scaleColor(color, 0.7), color, 1.5),
    mixColors(color, '#f0d8c0', 0.25),
    0.2,
  );
  const top = createStem({
    base: [0, 3, 0],
    length: 0.9,
    lean: 0.2,
    radii: [0.2, 0.1],
    color: '#77702c',
  });
  return createSeededFruit({
    skin: formatMaterial({ pigment, finish: 'waxy', normal: formatBumps(0.3, 0.6) }),
    rindColor: color,
    pulpColor: accent,
    seed,
    seedCount: 44,
    top,
    random,
  });
}

function createPomegranate({ color = '#a81824', accent = '#8c0a1e', random }) {
  const skin = formatMaterial({ pigment: formatMottling(color, '#cc4434', 2), finish: 'waxy' });
  const seed = createEllipsoid(
    [0, 0, 0],
    [0.23, 0.3, 0.22],
    formatMaterial({ color: accent, finish: 'glossy' }),
  );
  const top = createRosette(createBlade({ length: 1.2, width: 0.7, widestAt: 0.3 }, skin), {
    count: 6,
    tilt: 22,
    radius: 0.35,
    y: 2.9,
  });
  return createSeededFruit({
    skin,
    rindColor: color,
    pulpColor: '#e0a890',
    seed,
    seedCount: 60,
    top,
    random,
  });
}

function createMango({ color = '#d8402c', accent = '#f8b020' }) {
  const skin = formatMaterial({
    pigment: formatLengthGradient(
      [
        [0.1, '#9cac30'],
        [0.4, accent],
        [0.8, color],
      ],
      -5.5,
      5.5,
    ),
    finish: 'waxy',
  });
  const displacePoint = ([x, y, z]) => [x * (1 + 0.03 * y) + 0.035 * y * y, y, z];
  const flesh = formatMaterial({
    color: accent,
    finish: 'moist',
    normal: 'quilted .9 control0 1 control1 1 scale 1.4 rotate z*40',
  });
  const cheek = transformPart(createCrosswiseCut({ radius: 2.9, depth: 2, skin, flesh }), {
    scale: [1.3, 1, 1],
  });
  return arrangeWithCut(
    transformPart(createOvoid([3.6, 5, 3.2], skin, { displacePoint }), { rotation: [0, 0, 62] }),
    cheek,
    { tilt: 45 },
  );
}

function createBananas({ color = '#f2cc34' }) {
  const length = 17;
  const pigment = formatLengthGradient(
    [
      [0.03, '#30200e'],
      [0.05, color],
      [0.8, color],
      [0.93, '#9ca42c'],
      [0.98, '#4a3814'],
    ],
    -0.5,
    length + 0.5,
  );
  const getRadius = (fraction, turn) =>
    (0.45 + 1.4 * smoothstep(-0.04, 0.2, fraction) * smoothstep(0.94, 0.7, fraction)) *
    getEndTaper(fraction, 80) *
    (1 + 0.04 * Math.cos(turn * 10 * Math.PI));
  const banana = createTube(createBowedPath(length, 4), getRadius, formatMaterial({ pigment }), {
    columnCount: 30,
  });
  return arrangeCopies(banana, [
    { rotation: [0, -25, -78], z: 3 },
    { rotation: [0, -55, -84], z: -1.5, heading: -10 },
  ]);
}

function createCoconut({ color = '#4c2c16', accent = '#94683c' }) {
  const husk = formatMaterial({
    pigment: formatMottling(color, accent, [0.1, 1.6, 0.1]),
    finish: 'matte',
    normal: formatBumps(1, [0.08, 1.4, 0.08]),
  });
  const half = groupParts([
    createRevolvedPart(
      [
        [0, -4.5],
        [4.5, -4.5, 4.4],
        [4.5, 0, 0.05],
        [4.1, 0],
      ],
      husk,
    ),
    createRevolvedPart(
      [
        [4.15, 0],
        [3.2, 0.02, 0.1],
        [3.2, -3.2, 3.1],
        [0, -3.2],
      ],
      formatMaterial({ color: '#f4f0e6', normal: formatBumps(0.2, 0.2) }),
    ),
  ]);
  return arrangeWithCut(
    transformPart(createOvoid([4.7, 5.3, 4.7], husk), { rotation: [0, 0, 25] }),
    transformPart(half, { rotation: [-90, 0, 0] }),
    { tilt: 40 },
  );
}

/** Wedges with `color` flesh and an `accent` rind. */
function createMelon({ color, accent, seedCount }) {
  const radius = 8;
  const halfThickness = 1.1;
  const flesh = formatMaterial({
    pigment: formatRadialGradient(
      [
        [0, scaleColor(color, 0.85)],
        [0.78, color],
        [0.86, '#eaf0c4'],
        [0.93, '#b4d074'],
        [0.96, accent],
      ],
      radius,
    ),
    normal: formatBumps(0.4, 0.15),
  });
  const getFacePoint = (distance, fraction, z) => {
    const angle = lerp(-0.56, 0.56, fraction);
    return [distance * Math.sin(angle), -distance * Math.cos(angle), z];
  };
  const wedge = createPart(
    `intersection{cylinder{-z*${halfThickness},z*${halfThickness},${radius}} plane{x,0 rotate z*32} plane{-x,0 rotate -z*32} ${flesh}}`,
    [-halfThickness, halfThickness].flatMap((z) => [
      [0, 0, z],
      ...listFractions(6).map((fraction) => getFacePoint(radius, fraction, z)),
    ]),
  );
  const seeds = createRange(seedCount).map((index) =>
    createEllipsoid(
      getFacePoint(index % 2 ? 3.6 : 5, (index + 1) / (seedCount + 1), -halfThickness),
      [0.15, 0.27, 0.08],
      formatMaterial({ color: '#24140e', finish: 'waxy' }),
    ),
  );
  return arrangeCopies(groupParts([wedge, ...seeds]), [
    { x: 2.4, z: 2.4, rotation: [0, 0, -8] },
    { x: -1, z: -1.4, heading: 18, scale: 0.92 },
  ]);
}

export const TROPICAL_FRUIT_MODELS = {
  'passion-fruit': createPassionFruit,
  pomegranate: createPomegranate,
  mango: createMango,
  bananas: createBananas,
  coconut: createCoconut,
  watermelon: ({ color = '#e83c44', accent = '#245c24' }) =>
    createMelon({ color, accent, seedCount: 7 }),
  melon: ({ color = '#c4dc78', accent = '#b8bc6c' }) =>
    createMelon({ color, accent, seedCount: 0 }),
};
