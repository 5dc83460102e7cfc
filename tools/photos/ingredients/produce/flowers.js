// `color` is the petals' and `accent` that of their bases.
import { formatBumps, formatLengthGradient, formatMaterial, scaleColor } from '../materials.js';
import { groupParts } from '../part.js';
import { createEllipsoid } from '../solids.js';
import { arrangeCopies } from './arrangements.js';
import { createBlade, createRosette } from './forms.js';

const PETAL_LENGTH = 2;
const TRIO_PLACEMENTS = [
  { x: -1.8, z: 1.2, rotation: [-32, 20, 0] },
  { x: 1.9, z: 1.6, rotation: [-36, -18, 0], scale: 0.9 },
  { x: 0.3, z: -2, rotation: [-24, 0, 0], scale: 1.05 },
];

/** A flower that faces +y. */
export function createFlower({
  color,
  accent,
  petalCount,
  petalWidth,
  roundness = 0.5,
  centerRadius,
  centerColor = '#ecbc1c',
}) {
  const material = formatMaterial({
    pigment: formatLengthGradient(
      [
        [0.22, accent],
        [0.52, color],
        [1, scaleColor(color, 1.1)],
      ],
      -0.2,
      PETAL_LENGTH + 0.3,
    ),
    finish: 'matte',
    normal: formatBumps(0.3, [0.06, 1, 0.06]),
  });
  const petal = createBlade(
    {
      length: PETAL_LENGTH,
      width: petalWidth,
      widestAt: 0.66,
      roundness,
      curl: -0.14,
      fold: 0.08,
      ruffle: 0.3,
    },
    material,
  );
  const center = formatMaterial({
    color: centerColor,
    finish: 'matte',
    normal: formatBumps(1, 0.06),
  });
  return groupParts([
    createRosette(petal, { count: petalCount, tilt: 70, twist: 10 }),
    createEllipsoid([0, 0.15, 0], [centerRadius, centerRadius * 0.75, centerRadius], center),
  ]);
}

function arrangeFlowers(options) {
  return arrangeCopies(createFlower(options), TRIO_PLACEMENTS, 42);
}

export const FLOWER_MODELS = {
  blossoms: ({ color = '#7444b4', accent = '#f4dc54' }) =>
    arrangeFlowers({ color, accent, petalCount: 5, petalWidth: 1.9, centerRadius: 0.2 }),
  orchids: ({ color = '#a82488', accent = '#f6e8f0' }) =>
    arrangeFlowers({
      color,
      accent,
      petalCount: 5,
      petalWidth: 1.25,
      roundness: 0.8,
      centerRadius: 0.34,
      centerColor: '#6c1054',
    }),
  daisies: ({ color = '#f2ead2', accent = '#dccc94' }) =>
    arrangeFlowers({ color, accent, petalCount: 16, petalWidth: 0.52, centerRadius: 0.75 }),
};
