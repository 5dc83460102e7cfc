// Loose goods heaped in a bowl or on the floor.
import { createRange, lerp } from '../../studio/math.js';
import { formatColor } from '../../studio/pov.js';
import { sampleNoise } from '../../studio/random.js';
import { formatMaterial, formatMottling, scaleColor } from '../materials.js';
import { getBounds, groupParts, placePart, repeatPart, transformPart } from '../part.js';
import { createRevolvedPart, createSurfacePart, getRingPoint, GOLDEN_TURN } from '../solids.js';
import { sampleSpread } from './arrangements.js';

const BOWL_PROFILE = [
  [0, 0],
  [2.3, 0, 0.1],
  [2.3, 0.3, 0.1],
  [4.2, 1, 1.8],
  [4.6, 3.3, 0.12],
  [4.3, 3.3, 0.12],
  [3.9, 1.3, 1.6],
  [0, 0.7],
];
const BOWL_ELEVATION = 30;
export const HEAP_RADIUS = 4.15;
const HEAP_HEIGHT = 2.1;
const HEAP_BASE = 2.65;
const LARGE_PIECE_RADIUS = 0.62;
/** Degrees by which pieces lean outward for each centimetre from the top of the heap. */
const SLOPE_PER_CENTIMETER = 9;
/** [x, z] of the pieces that lie in front of the bowl. */
const SPILL_POSITIONS = [
  [2.3, -3.6],
  [0.3, -4.1],
  [3.9, -2.3],
  [-2.9, -3.3],
];

function getHeapPoint(fraction, turn) {
  const [x, , z] = getRingPoint(HEAP_RADIUS * fraction, 0, turn);
  const slope = (Math.hypot(1, 0.3) - Math.hypot(fraction, 0.3)) / (Math.hypot(1, 0.3) - 0.3);
  const roughness = 0.16 * sampleNoise(x * 0.8, z * 0.8) + 0.06 * sampleNoise(x * 2.6, z * 2.6);
  return [x, HEAP_HEIGHT * slope + roughness, z];
}

export function createMound(material) {
  return createSurfacePart((u, v) => getHeapPoint(1 - v, u), material, {
    columnCount: 64,
    rowCount: 24,
  });
}

/** Keeps only the corners of a part's bounds, since a heap transforms its points many times. */
function simplifyOutline(part) {
  return { ...part, points: Object.values(getBounds(part.points)) };
}

/** Covers a mound of `baseColor` with `count` copies of a piece that lies flat. */
export function createHeap(piece, { count, baseColor, maxTilt = 26, random }) {
  const pieceRadius = Math.max(...getBounds(piece.points).max);
  const reach = 1 - (0.56 * pieceRadius) / HEAP_RADIUS;
  const pieces = repeatPart(simplifyOutline(piece), (copy) =>
    createRange(count).map((index) => {
      const [x, y, z] = getHeapPoint(
        reach * Math.sqrt((index + 0.5) / count),
        index * GOLDEN_TURN + sampleSpread(random, 0.01),
      );
      const tilted = {
        scale: lerp(0.8, 1.1, random()),
        rotation: [
          sampleSpread(random, maxTilt),
          random() * 360,
          sampleSpread(random, maxTilt / 2),
        ],
      };
      return transformPart(transformPart(copy, tilted), {
        rotation: [z * SLOPE_PER_CENTIMETER, 0, -x * SLOPE_PER_CENTIMETER],
        position: [x, y + 0.2 * pieceRadius + (random() * 3) / Math.sqrt(count), z],
      });
    }),
  );
  const mound = createMound(`pigment{${formatColor(baseColor)}} finish{diffuse .6 emission .5}`);
  if (pieceRadius < LARGE_PIECE_RADIUS) return groupParts([mound, pieces]);

  // Large pieces leave gaps, so a second layer hides the mound.
  const getLowerLayer = (part, depth) =>
    transformPart(part, { scale: 1 - 0.3 * depth, rotation: [0, 50, 0], position: [0, -depth, 0] });
  return groupParts([
    getLowerLayer(mound, pieceRadius * 0.7),
    getLowerLayer(pieces, pieceRadius * 0.35),
    pieces,
  ]);
}

/** Puts `contents`, which stand on y = 0, in a glazed bowl. */
export function arrangeInBowl(contents, bowlColor, looseParts = []) {
  const glaze = formatMaterial({
    pigment: formatMottling(scaleColor(bowlColor, 0.86), bowlColor, [3, 0.4, 3]),
    finish: 'waxy',
  });
  const bowl = createRevolvedPart(BOWL_PROFILE, glaze, { segmentCount: 72 });
  return {
    part: groupParts([
      bowl,
      transformPart(contents, { position: [0, HEAP_BASE, 0] }),
      ...looseParts,
    ]),
    elevation: BOWL_ELEVATION,
  };
}

/** A bowl of pieces. With `hasSpill`, a few more lie in front of it. */
export function arrangeBowlOfPieces(piece, { bowlColor, hasSpill, ...options }) {
  const heap = createHeap(piece, options);
  if (!hasSpill) return arrangeInBowl(heap, bowlColor);
  const spill = repeatPart(piece, (copy) =>
    SPILL_POSITIONS.map(([x, z]) => placePart(copy, { x, z, heading: options.random() * 360 })),
  );
  return arrangeInBowl(heap, bowlColor, [spill]);
}
