// Small round fruit, shown several at a time.
import { getRadiusAt, roundProfile } from '../../studio/lathe.js';
import { addVectors, createRange, lerp } from '../../studio/math.js';
import {
  formatBumps,
  formatMaterial,
  formatMottling,
  formatRadialGradient,
  scaleColor,
} from '../materials.js';
import { groupParts, placePart, transformPart } from '../part.js';
import { createEllipsoid, createRevolvedPart, getRingPoint, GOLDEN_TURN } from '../solids.js';
import { arrangeCopies, arrangePile, arrangeWithCut, sampleSpread } from './arrangements.js';
import {
  createBlade,
  createLengthwiseHalf,
  createOvoid,
  createRosette,
  createStem,
  formatBladeMaterial,
} from './forms.js';
import { createHerbLeaf } from './herbs.js';

const DRUPELET_COUNT = 84;
const STRAWBERRY_PROFILE = [
  [0, -2.7],
  [0.6, -2.5, 0.55],
  [2.25, 0.7, 2.2],
  [1.3, 2, 1.05],
  [0, 1.75],
];
const STRAWBERRY_SEED_COUNT = 150;
const GRAPES_PER_TIER = [1, 3, 5, 6, 7, 8, 6];

/** A berry made of drupelets. `top` below 1 leaves it open, as a picked raspberry is. */
function createAggregateBerry({ color, accent, halfLength, top, finish, random }) {
  const drupelets = createRange(DRUPELET_COUNT).map((index) => {
    const y = lerp(-0.99, top, index / (DRUPELET_COUNT - 1));
    const center = getRingPoint(
      0.8 * Math.sqrt(1 - y * y) * (1 + 0.14 * y),
      y * halfLength,
      index * GOLDEN_TURN,
    );
    return createEllipsoid(center, lerp(0.21, 0.25, random()), '');
  });
  const { text, ...berry } = groupParts(drupelets);
  const material = formatMaterial({ pigment: formatMottling(color, accent, 0.5), finish });
  const core = createEllipsoid(
    [0, -0.2, 0],
    0.68,
    formatMaterial({ color: scaleColor(color, 0.3) }),
  );
  return arrangePile(groupParts([{ ...berry, text: `object{${text} ${material}}` }, core]), {
    diameter: 2.1,
    maxTilt: 130,
    random,
  });
}

function createRaspberries({ color = '#b8142e', accent = '#dc3450', random }) {
  return createAggregateBerry({ color, accent, halfLength: 1, top: 0.76, finish: 'satin', random });
}

function createBlackberries({ color = '#140c1a', accent = '#34142c', random }) {
  return createAggregateBerry({
    color,
    accent,
    halfLength: 1.08,
    top: 0.99,
    finish: 'waxy',
    random,
  });
}

function createBlueberries({ color = '#28345e', accent = '#5c72a4', random }) {
  const skin = formatMaterial({ pigment: formatMottling(color, accent, 0.8) });
  const sepal = createBlade({ length: 0.24, width: 0.3, widestAt: 0.25 }, skin);
  const berry = groupParts([
    createEllipsoid([0, 0, 0], [1, 0.86, 1], skin),
    createEllipsoid(
      [0, 0.82, 0],
      [0.3, 0.06, 0.3],
      formatMaterial({ color: '#14162a', finish: 'matte' }),
    ),
    createRosette(sepal, { count: 5, tilt: 25, radius: 0.28, y: 0.78 }),
  ]);
  return arrangePile(berry, { diameter: 1.95, maxTilt: 70, random });
}

function createCranberries({ color = '#7c0a18', accent = '#cc1c28', random }) {
  const berry = groupParts([
    createEllipsoid(
      [0, 0, 0],
      [0.92, 1.06, 0.92],
      formatMaterial({ pigment: formatMottling(color, accent, 1.4), finish: 'glossy' }),
    ),
    createEllipsoid([0, 1.04, 0], [0.12, 0.05, 0.12], formatMaterial({ color: '#34140c' })),
  ]);
  return arrangePile(berry, { diameter: 1.95, random });
}

function createCherries({ color = '#6c0814', accent = '#b81422' }) {
  const skin = formatMaterial({
    pigment: formatMottling(color, accent, 1.3),
    finish: 'glossy',
    normal: formatBumps(0.05, 0.2),
  });
  const addDimple = ([x, y, z]) => [
    x * (1 + 0.08 * y),
    y * (1 - (y > 0 ? 0.3 : 0.06) * Math.exp(-5 * (x * x + z * z))),
    z,
  ];
  const cherry = groupParts([
    createOvoid([1.2, 1.1, 1.12], skin, { displacePoint: addDimple, resolution: 40 }),
    createStem({ base: [0, 0.7, 0], length: 3, lean: 1, radii: [0.05, 0.07], color: '#5c3418' }),
  ]);
  return arrangeCopies(
    cherry,
    [
      { x: -1.4, z: 0.6, rotation: [-8, 0, -4] },
      { x: 1.25, z: 0.9, heading: 170 },
      { x: 0.2, z: -1.5, rotation: [-16, 0, -30] },
    ],
    18,
  );
}

function createStrawberry({ color = '#c8101a', accent = '#e43424' }) {
  const profile = roundProfile(STRAWBERRY_PROFILE);
  const skin = formatMaterial({
    pigment: formatMottling(color, accent, 1.5),
    finish: 'waxy',
    normal: formatBumps(0.5, 0.18),
  });
  const seedMaterial = formatMaterial({ color: '#e2bc54' });
  const seeds = createRange(STRAWBERRY_SEED_COUNT).map((index) => {
    const y = lerp(-2.25, 1.5, (index / STRAWBERRY_SEED_COUNT) ** 0.85);
    return createEllipsoid(
      getRingPoint(
        getRadiusAt(
          profile.filter(([, height]) => height < 1.7),
          y,
        ) - 0.01,
        y,
        index * GOLDEN_TURN,
      ),
      [0.045, 0.08, 0.045],
      seedMaterial,
    );
  });
  const sepal = createBlade(
    { length: 1.8, width: 0.65, curl: -0.3, ruffle: 0.5 },
    formatBladeMaterial('#44802a'),
  );
  const calyx = groupParts([
    createRosette(sepal, { count: 9, tilt: 58, y: 1.8 }),
    createStem({ base: [0, 1.7, 0], length: 1.3, lean: 0.3, radii: 0.09, color: '#5c8c30' }),
  ]);
  const flesh = formatMaterial({
    pigment: formatRadialGradient(
      [
        [0.05, '#ee8a7c'],
        [0.3, '#fae2d4'],
        [0.5, '#f0705c'],
        [0.9, accent],
      ],
      [2, 3, 2],
    ),
    finish: 'moist',
    normal: formatBumps(0.3, [0.3, 0.08, 0.1]),
  });
  const whole = groupParts([createRevolvedPart(STRAWBERRY_PROFILE, skin), ...seeds, calyx]);
  const half = createLengthwiseHalf(STRAWBERRY_PROFILE, skin, flesh);
  return arrangeWithCut(
    transformPart(whole, { rotation: [-4, 0, -56] }),
    transformPart(half, { scale: 0.8, rotation: [0, 0, 40], position: [0.4, -0.6, -0.6] }),
    { tilt: 48 },
  );
}

function createGrapes({ color = '#9cb83c', accent = '#c8d468', random }) {
  const skin = formatMaterial({ pigment: formatMottling(color, accent, 2), finish: 'waxy' });
  const grapes = GRAPES_PER_TIER.flatMap((count, tier) =>
    createRange(count).map((index) => {
      const center = getRingPoint((count - 1) * 0.38, tier * 1.6, (index + tier / 2) / count);
      return createEllipsoid(
        addVectors(
          center,
          center.map(() => sampleSpread(random, 0.25)),
        ),
        [1, 1.2, 1],
        skin,
      );
    }),
  );
  const cluster = groupParts([
    ...grapes,
    createStem({ base: [0, 4, 0], length: 9.5, lean: 0.6, radii: 0.2, color: '#77702c' }),
    transformPart(createHerbLeaf({ herb: 'mint', length: 5.5 }), {
      scale: [1.4, 1, 1],
      rotation: [0, 0, 65],
      position: [0.3, 11.8, -0.4],
    }),
  ]);
  return { part: placePart(cluster, { rotation: [72, 0, 0], heading: 50 }), elevation: 36 };
}

export const BERRY_MODELS = {
  raspberries: createRaspberries,
  blackberries: createBlackberries,
  blueberries: createBlueberries,
  cranberries: createCranberries,
  cherries: createCherries,
  strawberry: createStrawberry,
  grapes: createGrapes,
};
