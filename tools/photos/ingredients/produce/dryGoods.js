// Goods that are shown in a bowl. `color` is theirs and `accent` is the bowl's.
import { createRange } from '../../studio/math.js';
import { formatColor } from '../../studio/pov.js';
import { sampleNoise } from '../../studio/random.js';
import {
  formatBumps,
  formatColorMap,
  formatMaterial,
  formatMottling,
  mixColors,
  scaleColor,
} from '../materials.js';
import { groupParts, transformPart } from '../part.js';
import { createBox, createEllipsoid, createWire, getRingPoint } from '../solids.js';
import { createBlade, createLumps, createOvoid } from './forms.js';
import { arrangeBowlOfPieces, arrangeInBowl, createMound } from './heaps.js';

const PALE_BOWL = '#d9d0c0';
const DARK_BOWL = '#3c566c';

/** Darkens toward each piece's outline, which keeps the pieces of a heap apart. */
function formatVariedMaterial(color, scale, options) {
  const mottling = formatMottling(scaleColor(color, 0.6), scaleColor(color, 1.2), scale);
  const pigment = `aoi pigment_map{[.55 ${formatColor(scaleColor(color, 0.35))}][.76 ${mottling}]}`;
  return formatMaterial({ pigment, ...options });
}

function createPeppercorn(color) {
  return createEllipsoid(
    [0, 0, 0],
    0.38,
    formatVariedMaterial(color, 0.3, { normal: formatBumps(0.8, 0.09) }),
  );
}

function createSeed(color) {
  return createEllipsoid([0, 0, 0], [0.13, 0.08, 0.32], formatVariedMaterial(color, [0.04, 1, 1]));
}

function createCrystal(color) {
  return createBox([0.045, 0.042, 0.055], formatMaterial({ color, finish: 'crystalline' }));
}

function createFlake(color) {
  return createOvoid([0.3, 0.04, 0.42], formatMaterial({ color, finish: 'crystalline' }), {
    displacePoint: createLumps(0.5, 0.2),
    resolution: 6,
  });
}

function createChileFlake(color) {
  const seed = createEllipsoid(
    [0.3, 0.06, 0.2],
    [0.12, 0.03, 0.13],
    formatMaterial({ color: '#e4b04c' }),
  );
  return groupParts([
    createOvoid([0.24, 0.04, 0.32], formatVariedMaterial(color, 0.3), {
      displacePoint: createLumps(0.5, 0.2),
      resolution: 6,
    }),
    seed,
  ]);
}

function createNib(color) {
  return createOvoid(
    [0.34, 0.24, 0.44],
    formatVariedMaterial(color, 0.3, { normal: formatBumps(0.5, 0.1) }),
    { displacePoint: createLumps(0.45, 0.25), resolution: 6 },
  );
}

function createDriedPetal(color) {
  const petal = createBlade(
    { length: 1.9, width: 0.9, curl: 0.35, fold: 0.7, ruffle: 1.2 },
    formatVariedMaterial(color, 0.4, { normal: 'wrinkles .8 scale .3' }),
  );
  return transformPart(petal, { rotation: [100, 0, 0], position: [0, 0.1, -0.9] });
}

function createPod(color) {
  const displacePoint = ([x, y, z], direction) => {
    const factor = (1 - 0.35 * direction[1] ** 2) * (1 + 0.1 * Math.cos(3 * Math.atan2(x, z)));
    return [x * factor, y, z * factor];
  };
  const material = formatVariedMaterial(color, [0.08, 1, 0.08], {
    normal: formatBumps(0.3, [0.04, 1, 0.04]),
  });
  return transformPart(
    createOvoid([0.38, 0.85, 0.38], material, { displacePoint, resolution: 14 }),
    { rotation: [90, 0, 0] },
  );
}

function createClove(color) {
  const material = formatVariedMaterial(color, 0.2, { normal: formatBumps(0.8, 0.06) });
  const sepals = createRange(4).map((index) =>
    createWire([[0, 0.35, 0], getRingPoint(0.27, 0.66, index / 4)], [0.12, 0.05], material),
  );
  const bud = createEllipsoid(
    [0, 0.72, 0],
    0.2,
    formatMaterial({ color: mixColors(color, '#c08848', 0.4) }),
  );
  return transformPart(
    groupParts([
      createWire(
        [
          [0, -0.8, 0],
          [0, 0.45, 0],
        ],
        [0.08, 0.15],
        material,
      ),
      ...sepals,
      bud,
    ]),
    { rotation: [90, 0, 0], position: [0, 0.12, 0] },
  );
}

export function createCoffeeBean(color) {
  const displacePoint = ([x, y, z]) => {
    const groove = Math.exp(-(((x - 0.04 * Math.sin(z * 6)) / 0.06) ** 2));
    return [x, y > 0 ? y * (0.45 - 0.9 * groove) : y, z];
  };
  const pigment = `function{min(abs(x-.04*sin(z*6)),.9)} ${formatColorMap([
    [0.03, scaleColor(color, 0.12)],
    [0.08, scaleColor(color, 1.25)],
    [0.5, scaleColor(color, 0.7)],
  ])}`;
  return createOvoid(
    [0.48, 0.36, 0.66],
    formatMaterial({ pigment, finish: 'waxy', normal: formatBumps(0.3, 0.07) }),
    { displacePoint, resolution: 48 },
  );
}

function createAlmond(color) {
  const displacePoint = ([x, y, z]) => [x * (1 - 0.36 * z), y * (1 - 0.25 * z), z];
  return createOvoid(
    [0.6, 0.36, 1.1],
    formatVariedMaterial(color, [0.06, 0.06, 0.9], {
      normal: formatBumps(0.3, [0.06, 0.06, 0.8]),
    }),
    { displacePoint, resolution: 18 },
  );
}

function createPecan(color) {
  const displacePoint = ([x, y, z]) => {
    const groove = Math.exp(-(((Math.abs(x) - 0.25) / 0.09) ** 2));
    return [
      x * (1 + 0.08 * sampleNoise(z * 5, x)),
      y > 0 ? y * (1 - 0.85 * groove + 0.2 * sampleNoise(x * 5, z * 4)) : y * 0.6,
      z,
    ];
  };
  return createOvoid([0.74, 0.4, 1.3], formatVariedMaterial(color, [0.15, 0.2, 0.9]), {
    displacePoint,
    resolution: 48,
  });
}

function createPistachio(color) {
  const shell = createEllipsoid(
    [0, 0, 0.7],
    [0.34, 0.5, 0.9],
    formatMaterial({ color: '#dcc294', finish: 'matte' }),
  );
  return groupParts([
    createEllipsoid(
      [0, 0.1, 0.12],
      [0.34, 0.44, 0.74],
      formatMaterial({ pigment: formatMottling(color, mixColors(color, '#7c3c48', 0.5), 0.5) }),
    ),
    ...[-1, 1].map((side) =>
      transformPart(shell, {
        rotation: [0, side * 14, -side * 24],
        position: [side * 0.12, 0, -0.7],
      }),
    ),
  ]);
}

function createPowder({ color = '#f1eee8', accent = DARK_BOWL }) {
  const pigment = formatMottling(scaleColor(color, 0.86), color, 0.06);
  return arrangeInBowl(
    createMound(formatMaterial({ pigment, finish: 'matte', normal: 'granite .35 scale 1.2' })),
    accent,
  );
}

/** `baseShade` darkens the mound that shows between the pieces. */
function defineBowlModel(
  createPiece,
  { count, baseShade = 0.15, hasSpill = true, maxTilt, ...defaults },
) {
  return ({ color = defaults.color, accent = defaults.accent ?? PALE_BOWL, random }) =>
    arrangeBowlOfPieces(createPiece(color), {
      count,
      maxTilt,
      hasSpill,
      baseColor: scaleColor(color, baseShade),
      bowlColor: accent,
      random,
    });
}

export const DRY_GOODS_MODELS = {
  powder: createPowder,
  crystals: defineBowlModel(createCrystal, {
    color: '#f4f2ee',
    accent: DARK_BOWL,
    count: 4200,
    hasSpill: false,
    baseShade: 0.92,
    maxTilt: 90,
  }),
  flakes: defineBowlModel(createFlake, {
    color: '#f4f2ee',
    accent: DARK_BOWL,
    count: 420,
    baseShade: 0.85,
  }),
  'chile-flakes': defineBowlModel(createChileFlake, { color: '#b02c14', count: 600 }),
  peppercorns: defineBowlModel(createPeppercorn, { color: '#382a22', count: 150 }),
  seeds: defineBowlModel(createSeed, { color: '#ead6a8', count: 900, baseShade: 0.5 }),
  nibs: defineBowlModel(createNib, { color: '#54301e', count: 230 }),
  petals: defineBowlModel(createDriedPetal, { color: '#701428', count: 130 }),
  cardamom: defineBowlModel(createPod, { color: '#9cac5c', count: 76 }),
  cloves: defineBowlModel(createClove, { color: '#582c18', count: 96, maxTilt: 12 }),
  'coffee-beans': defineBowlModel(createCoffeeBean, { color: '#583420', count: 84 }),
  almonds: defineBowlModel(createAlmond, { color: '#b46e34', count: 36 }),
  pecans: defineBowlModel(createPecan, { color: '#8e4a22', count: 32 }),
  pistachios: defineBowlModel(createPistachio, { color: '#8cac3c', accent: '#4c6c48', count: 46 }),
};
