// Tea and coffee in a cup, with leaves or beans beside it. `color` is the drink's, `accent` the cup's.
import { getRadiusAt, roundProfile } from '../../studio/lathe.js';
import {
  formatMaterial,
  formatMottling,
  formatRadialGradient,
  mixColors,
  scaleColor,
} from '../materials.js';
import { groupParts, placePart, repeatPart, transformPart } from '../part.js';
import { createRevolvedPart, createWire, listFractions } from '../solids.js';
import { createCoffeeBean } from './dryGoods.js';
import { createHeap } from './heaps.js';

/** Outer walls as [radius, height, fillet]. */
const TEACUP_WALL = [
  [2, 0.5, 0.1],
  [4.4, 1.4, 2.4],
  [4.8, 5.8],
];
const MUG_WALL = [
  [3, 0.5, 0.1],
  [3.9, 0.7, 0.8],
  [4, 8.4],
];
const DEMITASSE_WALL = [
  [1.8, 0.5, 0.1],
  [3.5, 1.2, 2],
  [3.8, 6],
];
const SAUCER_PROFILE = [
  [0, 0],
  [3.5, 0, 0.5],
  [6.6, 1, 0.1],
  [6.5, 1.25, 0.1],
  [3.4, 0.45, 0.6],
  [0, 0.45],
];
const WALL_THICKNESS = 0.3;
const HEADSPACE = 0.7;
const LATHE_OPTIONS = { segmentCount: 72 };
const CUP_ELEVATION = 32;
const BEAN_POSITIONS = [
  [-5.2, -5.6],
  [-3.6, -6.9],
  [-6.4, -4],
  [-1.7, -7.5],
  [-5.5, -7.3],
];

function createCup(wall, cupColor, formatDrinkPigment) {
  const china = formatMaterial({ color: cupColor, finish: 'glazed' });
  const [radius, height] = wall.at(-1);
  const innerRadius = radius - WALL_THICKNESS;
  const level = height - HEADSPACE;
  const outer = roundProfile([[0, 0.5], ...wall]);
  const handlePath = listFractions(20).map((fraction) => {
    const y =
      height * (0.6 + 0.24 * Math.cos(fraction * Math.PI) + 0.07 * Math.sin(fraction * Math.PI));
    return [getRadiusAt(outer, y) + 0.05 + 2.2 * Math.sin(fraction * Math.PI) ** 0.7, y, 0];
  });
  const lining = [
    [radius, height],
    [radius - WALL_THICKNESS / 2, height + 0.2, 0.15],
    [innerRadius, height, 0.1],
    [innerRadius - 0.1, level - 0.2],
  ];
  return groupParts([
    createRevolvedPart(SAUCER_PROFILE, china, LATHE_OPTIONS),
    createRevolvedPart(outer, china, LATHE_OPTIONS),
    createRevolvedPart(lining, formatMaterial({ color: '#f2eee4', finish: 'waxy' }), LATHE_OPTIONS),
    transformPart(createWire(handlePath, 0.33, china), { rotation: [0, 18, 0] }),
    transformPart(
      createRevolvedPart(
        [
          [innerRadius, 0],
          [0, 0],
        ],
        formatMaterial({ pigment: formatDrinkPigment(innerRadius), finish: 'moist' }),
        LATHE_OPTIONS,
      ),
      { position: [0, level, 0] },
    ),
  ]);
}

function createLooseBeans(random) {
  return repeatPart(createCoffeeBean('#4c2a18'), (copy) =>
    BEAN_POSITIONS.map(([x, z]) => placePart(copy, { x, z, scale: 1.3, heading: random() * 360 })),
  );
}

function createTea({ color, accent, leafColor, random }) {
  const leaf = createWire(
    [
      [0, 0, -0.7],
      [0.12, 0.1, -0.2],
      [-0.05, 0.05, 0.3],
      [0.15, 0, 0.7],
    ],
    [0.15, 0.07],
    formatMaterial({ pigment: formatMottling(leafColor, scaleColor(leafColor, 2), 0.5) }),
  );
  const leaves = createHeap(leaf, { count: 240, baseColor: scaleColor(leafColor, 0.5), random });
  const cup = createCup(TEACUP_WALL, accent, (radius) =>
    formatRadialGradient(
      [
        [0.3, scaleColor(color, 0.7)],
        [0.85, color],
        [1, mixColors(color, '#f4dc94', 0.4)],
      ],
      radius,
    ),
  );
  return {
    part: groupParts([cup, transformPart(leaves, { scale: 0.7, position: [-4.4, 0.1, -7.4] })]),
    elevation: CUP_ELEVATION,
  };
}

function createCoffee({ color = '#2a140a', accent = '#2f5c6c', random }) {
  const cup = createCup(MUG_WALL, accent, (radius) =>
    formatRadialGradient(
      [
        [0.86, color],
        [0.97, '#a06c38'],
      ],
      radius,
    ),
  );
  return { part: groupParts([cup, createLooseBeans(random)]), elevation: CUP_ELEVATION };
}

function createEspresso({ color = '#b87434', accent = '#e6e0d4', random }) {
  const cup = createCup(DEMITASSE_WALL, accent, () =>
    formatMottling(scaleColor(color, 0.45), color, 1.4),
  );
  return { part: groupParts([cup, createLooseBeans(random)]), elevation: CUP_ELEVATION };
}

export const CUP_MODELS = {
  'black-tea': ({ color = '#9c4210', accent = '#34508c', random }) =>
    createTea({ color, accent, leafColor: '#2c1e16', random }),
  'green-tea': ({ color = '#c4c050', accent = '#8cb09c', random }) =>
    createTea({ color, accent, leafColor: '#38501e', random }),
  coffee: createCoffee,
  espresso: createEspresso,
};
