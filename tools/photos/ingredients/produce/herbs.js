// Leaves and sprigs. Each grows along +y from the origin and faces -z.
import { createLeaf } from '../../studio/leaf.js';
import { getLeafTextures } from '../../studio/leafTexture.js';
import { createRange, lerp } from '../../studio/math.js';
import { formatMaterial, formatMottling } from '../materials.js';
import { createPart, groupParts, repeatPart, transformPart } from '../part.js';
import { createEllipsoid } from '../solids.js';
import { arrangeBunch, sampleSpread } from './arrangements.js';
import { createBlade, createStem, formatBladeMaterial } from './forms.js';

/** Base, sides and tip of a studio leaf of length 1. */
const LEAF_OUTLINE = [
  [0, 0, 0],
  [-0.33, 0.4, 0],
  [0.33, 0.4, 0],
  [0, 0.95, -0.25],
];

export function createHerbLeaf({ herb, length, seed }) {
  const points = LEAF_OUTLINE.map((point) => point.map((value) => value * length));
  return createPart(
    createLeaf({ herb, length, seed, curl: 0.5 }),
    points,
    Object.values(getLeafTextures(herb)),
  );
}

export function createFruitLeaf(length) {
  return transformPart(createHerbLeaf({ herb: 'basil', length }), { scale: [0.75, 1, 1] });
}

/**
 * A stem with a whorl of leaves at each node from `start` (a fraction of its length) to its tip.
 * `headings` are the leaves' directions around the stem, `angle` their angle from it, and
 * `tipScale` the size of the top leaves relative to the lowest.
 */
export function createSprig(
  leaf,
  {
    length,
    stemRadius,
    stemColor,
    nodeCount,
    start = 0.25,
    headings = [0, 180],
    angle,
    tipScale,
    random,
  },
) {
  const lean = sampleSpread(random, length * 0.1);
  const leaves = repeatPart(leaf, (copy) =>
    createRange(nodeCount).flatMap((node) => {
      const progress = node / (nodeCount - 1);
      const fraction = lerp(start, 1, progress ** 0.85);
      return headings.map((heading) => {
        // A leaf on the far side is mirrored instead of turned, so that it still shows its face.
        const side = heading > 90 ? -1 : 1;
        const tilt = side * (angle * lerp(1, 0.35, progress ** 4) + sampleSpread(random, 10));
        const tilted = transformPart(copy, {
          scale: lerp(1, tipScale, progress ** 2) * lerp(0.85, 1.1, random()),
          rotation: [0, sampleSpread(random, 25), tilt],
        });
        return transformPart(tilted, {
          rotation: [0, (side > 0 ? heading : heading - 180) + sampleSpread(random, 18), 0],
          position: [lean * fraction ** 2, length * fraction, 0],
        });
      });
    }),
  );
  return groupParts([
    createStem({ length, lean, radii: [stemRadius, stemRadius * 0.55], color: stemColor }),
    leaves,
  ]);
}

function createSprigs(count, leaf, options) {
  return createRange(count).map(() => createSprig(leaf, options));
}

/** `accent` is the stem's colour. */
function createLeafyHerb(herb, leafLength, { accent = '#6c9438', random }) {
  const leaf = createHerbLeaf({ herb, length: leafLength, seed: random() * 50 });
  const options = {
    length: leafLength * 2.5,
    stemRadius: 0.13,
    stemColor: accent,
    nodeCount: 4,
    start: 0.42,
    angle: 52,
    tipScale: 0.5,
    random,
  };
  return arrangeBunch(createSprigs(2, leaf, options), { spread: 46 });
}

function createRosemary({ color = '#3f6238', random }) {
  const needle = createBlade(
    { length: 2.5, width: 0.34, roundness: 0.35, fold: -0.5 },
    formatBladeMaterial(color),
  );
  const options = {
    length: 14,
    stemRadius: 0.14,
    stemColor: '#7c7444',
    nodeCount: 22,
    start: 0.18,
    headings: [10, -55, 170, 235],
    angle: 46,
    tipScale: 0.6,
    random,
  };
  return arrangeBunch(createSprigs(3, needle, options), { spread: 21 });
}

function createThyme({ color = '#547c38', random }) {
  const leaf = createBlade({ length: 0.95, width: 0.46 }, formatBladeMaterial(color));
  const options = {
    length: 12,
    stemRadius: 0.07,
    stemColor: '#7a5a3c',
    nodeCount: 13,
    headings: [10, -50, 170, 230],
    angle: 58,
    tipScale: 0.7,
    random,
  };
  return arrangeBunch(createSprigs(7, leaf, options), { spread: 10, gap: 0.08 });
}

function createDill({ color = '#44822e', random }) {
  const thread = createStem({ length: 1.7, lean: 0.25, radii: [0.045, 0.025], color });
  const frond = createSprig(thread, {
    length: 4,
    stemRadius: 0.05,
    stemColor: color,
    nodeCount: 8,
    angle: 40,
    tipScale: 0.6,
    random,
  });
  const options = {
    length: 11,
    stemRadius: 0.12,
    stemColor: '#78a444',
    nodeCount: 6,
    start: 0.35,
    angle: 42,
    tipScale: 0.55,
    random,
  };
  return arrangeBunch(createSprigs(3, frond, options), { spread: 22 });
}

function createLavender({ color = '#56408f', accent = '#9482c8', random }) {
  const bud = createEllipsoid(
    [0, 0.42, 0],
    [0.17, 0.38, 0.17],
    formatMaterial({ pigment: formatMottling(color, accent, 0.3), finish: 'matte' }),
  );
  const options = {
    length: 13,
    stemRadius: 0.07,
    stemColor: '#849468',
    nodeCount: 9,
    start: 0.62,
    headings: [40, -10, -60, 140, 190, 240],
    angle: 52,
    tipScale: 0.7,
    random,
  };
  return arrangeBunch(createSprigs(9, bud, options), { spread: 7, gap: 0.05 });
}

function createPandan({ color = '#2f7426', random }) {
  const leaves = createRange(7).map(() =>
    createBlade(
      {
        length: lerp(19, 22, random()),
        width: 2.1,
        widestAt: 0.45,
        roundness: 0.55,
        curl: 0.05,
        fold: 0.55,
      },
      formatBladeMaterial(color, 'waxy'),
    ),
  );
  return arrangeBunch(leaves, { spread: 8 });
}

export const HERB_MODELS = {
  mint: (options) => createLeafyHerb('mint', 3.9, options),
  basil: (options) => createLeafyHerb('basil', 5, options),
  sage: (options) => createLeafyHerb('sage', 5.6, options),
  rosemary: createRosemary,
  thyme: createThyme,
  dill: createDill,
  lavender: createLavender,
  pandan: createPandan,
};
