import { createRange, lerp } from '../../studio/math.js';
import { sampleNoise } from '../../studio/random.js';
import {
  formatBumps,
  formatColorMap,
  formatMaterial,
  formatMottling,
  formatSpeckles,
  scaleColor,
} from '../materials.js';
import { groupParts, placePart, repeatPart, transformPart } from '../part.js';
import {
  createBox,
  createEllipsoid,
  createRevolvedPart,
  createSurfacePart,
  createWire,
  getRingPoint,
} from '../solids.js';
import { arrangeCopies, FLAT_LAY_ELEVATION, sampleSpread } from './arrangements.js';
import { createLumps, createOvoid, createRoundedBox } from './forms.js';
import { arrangeInBowl, HEAP_RADIUS } from './heaps.js';

/** [x, z, layer] of stacked cubes, in cube widths. */
const STACK_POSITIONS = [
  [-1.12, 0, 0],
  [0, 0, 0],
  [1.12, 0, 0],
  [-0.56, 0, 1],
  [0.58, 0, 1],
  [0, 0, 2],
  [0.9, -1.5, 0],
];
const DARK_PLATE = '#3c566c';
const PLATE_PROFILE = [
  [0, 0],
  [5.5, 0, 0.4],
  [7.4, 0.9, 0.1],
  [7.3, 1.1, 0.1],
  [5.4, 0.35, 0.4],
  [0, 0.35],
];

function formatShell(color) {
  return formatMaterial({
    pigment: formatSpeckles(
      formatMottling(scaleColor(color, 0.93), color, 1),
      scaleColor(color, 0.7),
      0.25,
    ),
    normal: formatBumps(0.1, 0.04),
  });
}

function createEgg(color) {
  const displacePoint = ([x, y, z]) => [x * (1 - 0.05 * y), y, z * (1 - 0.05 * y)];
  return createOvoid([2.15, 2.85, 2.15], formatShell(color), { displacePoint, resolution: 48 });
}

function createEggs({ color = '#d9a070', accent = '#ead9c0' }) {
  const part = groupParts([
    placePart(createEgg(color), { x: -1.6, z: 2 }),
    placePart(createEgg(accent), { rotation: [0, 0, -82], heading: 25, x: 1.5, z: -1.8 }),
  ]);
  return { part, elevation: 18 };
}

/** A bowl of egg white, with the yolk in half a shell beside it. `accent` is the bowl's colour. */
function createSeparatedEgg({ color = '#e6dfb4', accent = '#6c8ca4' }) {
  const shellColor = '#d9a070';
  const getShellPoint = (radius) => (turn, v) => {
    const [x, , z] = getRingPoint(4, 0, turn);
    const angle = v * (1.55 + 0.16 * v ** 6 * sampleNoise(x, z));
    return getRingPoint(radius * Math.sin(angle), 2.2 - radius * 1.1 * Math.cos(angle), turn);
  };
  const halfShell = groupParts([
    createSurfacePart(getShellPoint(2), formatShell(shellColor)),
    createSurfacePart(getShellPoint(1.95), formatMaterial({ color: '#f4ecdc' })),
    createEllipsoid(
      [0, 1.6, 0],
      [1.5, 1.05, 1.5],
      formatMaterial({ color: '#f6a40c', finish: 'glossy' }),
    ),
  ]);
  const white = createEllipsoid(
    [0, 0, 0],
    [HEAP_RADIUS + 0.1, 0.15, HEAP_RADIUS + 0.1],
    formatMaterial({
      pigment: formatMottling(color, scaleColor(color, 0.85), 2),
      finish: 'glossy',
      normal: formatBumps(0.3, 1.2),
    }),
  );
  return arrangeInBowl(white, accent, [
    placePart(halfShell, { rotation: [-14, 0, 0], x: 3, z: -5.4 }),
    placePart(createEgg(shellColor), {
      scale: 0.85,
      rotation: [0, 0, 84],
      heading: 15,
      x: -2.2,
      z: -5.8,
    }),
  ]);
}

function arrangeOnPlate(part, plateColor) {
  const plate = createRevolvedPart(
    PLATE_PROFILE,
    formatMaterial({ color: plateColor, finish: 'waxy' }),
    { segmentCount: 72 },
  );
  return {
    part: groupParts([plate, placePart(part, { lift: PLATE_PROFILE.at(-1)[1] })]),
    elevation: 26,
  };
}

function arrangeCubes(cube, { width, plateColor, random }) {
  const { part } = arrangeCopies(
    cube,
    STACK_POSITIONS.map(([x, z, layer]) => ({
      x: x * width,
      z: z * width,
      lift: layer * width * 0.98,
      heading: -14 + sampleSpread(random, 14) - z * 30,
    })),
  );
  return arrangeOnPlate(transformPart(part, { scale: 1.65, position: [0, 0, 1] }), plateColor);
}

function createSugarCubes({ color = '#fbf9f4', accent = DARK_PLATE, random }) {
  const sugar = formatMaterial({
    pigment: formatMottling(scaleColor(color, 0.84), color, 0.035),
    normal: formatBumps(0.5, 0.04),
  });
  return arrangeCubes(createRoundedBox([0.8, 0.8, 0.8], 0.1, sugar), {
    width: 1.6,
    plateColor: accent,
    random,
  });
}

function createCandiedCubes({ color = '#d89c38', accent = '#f6e8c4', random }) {
  const sugared = formatMaterial({
    pigment: `granite ${formatColorMap([
      [0.3, color],
      [0.8, accent],
    ])} scale .3`,
    finish: 'waxy',
    normal: formatBumps(0.9, 0.06),
  });
  return arrangeCubes(createRoundedBox([0.8, 0.8, 0.8], 0.3, sugared, createLumps(0.13, 0.7)), {
    width: 1.55,
    plateColor: DARK_PLATE,
    random,
  });
}

function createButter({ color = '#f4dc84', accent = '#6c8ca4' }) {
  const butter = formatMaterial({ color, normal: formatBumps(0.08, [0.3, 2, 2]) });
  const block = groupParts([
    placePart(createRoundedBox([3.2, 1.7, 2.2], 0.1, butter), { x: -1.3 }),
    ...[0, 1].map((index) =>
      placePart(createRoundedBox([0.28, 1.65, 2.1], 0.14, butter), {
        rotation: [0, 0, 28 + index * 22],
        x: 2.9 + index * 1.1,
      }),
    ),
  ]);
  return arrangeOnPlate(transformPart(block, { rotation: [0, 32, 0] }), accent);
}

function createChocolate({ color = '#54301f' }) {
  const material = formatMaterial({ color, finish: 'waxy', normal: formatBumps(0.04, 0.1) });
  const getSquarePoint = (side) => (u, v) => {
    const halfWidth = lerp(1.15, 0.88, v);
    return [lerp(-halfWidth, halfWidth, u), 0.25 + 0.4 * v, side * halfWidth];
  };
  const bevels = groupParts(
    [-1, 1].map((side) =>
      createSurfacePart(getSquarePoint(side), material, {
        columnCount: 1,
        rowCount: 1,
        outlineStepCount: 1,
      }),
    ),
  );
  const square = groupParts([
    createBox([1.25, 0.25, 1.25], material),
    transformPart(createBox([0.88, 0.2, 0.88], material), { position: [0, 0.45, 0] }),
    bevels,
    transformPart(bevels, { rotation: [0, 90, 0] }),
  ]);
  const createBar = (columnCount, rowCount) =>
    repeatPart(square, (copy) =>
      createRange(columnCount * rowCount).map((index) =>
        transformPart(copy, {
          position: [
            2.5 * ((index % columnCount) - (columnCount - 1) / 2),
            0,
            2.5 * (Math.floor(index / columnCount) - (rowCount - 1) / 2),
          ],
        }),
      ),
    );
  const part = groupParts([
    placePart(createBar(3, 4), { heading: 32 }),
    placePart(createBar(2, 1), { heading: -14, lift: 0.9, z: 0.5 }),
    placePart(createBar(1, 1), { heading: -20, x: 4.6, z: -5.2 }),
  ]);
  return { part, elevation: 36 };
}

function createBacon({ color = '#9c3024', accent = '#ecc8a4' }) {
  const stops = [
    [0, scaleColor(color, 0.5)],
    [0.22, color],
    [0.32, accent],
    [0.42, accent],
    [0.5, color],
    [0.68, color],
    [0.78, accent],
    [0.92, accent],
    [1, '#a8602c'],
  ];
  const material = formatMaterial({
    pigment: `gradient x turbulence <.16,0,0> ${formatColorMap(stops)} translate -x*.5 scale <3.4,3,3>`,
    finish: 'waxy',
    normal: 'wrinkles .4 scale .4',
  });
  const getPoint = (u, v) => [
    (u - 0.5) * 3 + 0.2 * sampleNoise(u * 2, v * 9),
    0.36 * Math.sin(v * 22 + u * 2) + 0.2 * sampleNoise(u * 3, v * 12),
    (v - 0.5) * 14,
  ];
  return arrangeCopies(
    createSurfacePart(getPoint, material, { columnCount: 10, rowCount: 70 }),
    [-1, 0, 1].map((index) => ({ x: index * 2.6, z: -index * 2.2, heading: 44 + index * 5 })),
    FLAT_LAY_ELEVATION,
  );
}

function createWhippedCream({ color = '#f6f0e0', accent = '#6c8ca4' }) {
  const getPoint = (turn, v) => {
    const ridge = 1 + 0.13 * Math.abs(Math.sin((turn + v * 0.55) * 7 * Math.PI));
    const [x, y, z] = getRingPoint(HEAP_RADIUS * 0.88 * (1 - v ** 1.35) * ridge, v * 4.4, turn);
    return [x + 0.6 * v ** 4, y, z];
  };
  return arrangeInBowl(
    createSurfacePart(getPoint, formatMaterial({ color }), { columnCount: 112, rowCount: 44 }),
    accent,
  );
}

function createHoneyDipper({ color = '#d8901c' }) {
  const wood = formatMaterial({ pigment: formatMottling('#c0904c', '#dcb474', [2, 0.1, 0.1]) });
  const honey = formatMaterial({ color, finish: 'glossy' });
  const ridges = [1, 1.3, 1.4, 1.3, 1].map((radius, index) =>
    createEllipsoid([(index - 2) * 0.6, 0, 0], [0.26, radius, radius], index > 1 ? honey : wood),
  );
  const dipper = groupParts([
    createWire(
      [
        [-7, 0, 0],
        [1.2, 0, 0],
      ],
      [0.28, 0.4],
      wood,
    ),
    createEllipsoid([-7, 0, 0], 0.48, wood),
    ...ridges,
  ]);
  return {
    part: groupParts([
      placePart(dipper, { rotation: [0, 0, 7], heading: -18 }),
      createEllipsoid([0.3, 0.08, -0.3], [2.4, 0.16, 2.2], honey),
    ]),
    elevation: 30,
  };
}

export const PANTRY_MODELS = {
  eggs: createEggs,
  'separated-egg': createSeparatedEgg,
  'sugar-cubes': createSugarCubes,
  'candied-cubes': createCandiedCubes,
  butter: createButter,
  chocolate: createChocolate,
  bacon: createBacon,
  'whipped-cream': createWhippedCream,
  'honey-dipper': createHoneyDipper,
};
