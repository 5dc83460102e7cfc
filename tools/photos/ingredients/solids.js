// Parts made from the basic kinds of geometry. `material` is POV-Ray text from materials.js.
import { createLathe, roundProfile } from '../studio/lathe.js';
import { addVectors, createRange, lerp, scaleVector } from '../studio/math.js';
import { createMesh } from '../studio/mesh.js';
import { formatNumber, formatVector } from '../studio/pov.js';
import { createPart } from './part.js';

/** Steps of this fraction of a revolution spread points evenly, as in a sunflower. */
export const GOLDEN_TURN = 0.381966;
const OUTLINE_STEP_COUNT = 16;
const LATHE_SEGMENT_COUNT = 40;
const AXIS_DIRECTIONS = [
  [1, 0, 0],
  [-1, 0, 0],
  [0, 1, 0],
  [0, -1, 0],
  [0, 0, 1],
  [0, 0, -1],
];

/** `count` + 1 evenly spaced values from 0 to 1. */
export function listFractions(count) {
  return createRange(count + 1).map((step) => step / count);
}

/** The point at `turn` revolutions around the y axis. */
export function getRingPoint(radius, y, turn) {
  return [radius * Math.sin(turn * 2 * Math.PI), y, radius * Math.cos(turn * 2 * Math.PI)];
}

export function listLathePoints(profile) {
  return profile.flatMap(([radius, y]) =>
    listFractions(OUTLINE_STEP_COUNT).map((turn) => getRingPoint(radius, y, turn)),
  );
}

/** Revolves `[radius, height, fillet?]` corners around the y axis. */
export function createRevolvedPart(corners, material, options) {
  const profile = roundProfile(corners);
  const mesh = createLathe(profile, { segmentCount: LATHE_SEGMENT_COUNT, ...options });
  return createPart(`object{${mesh} ${material}}`, listLathePoints(profile));
}

/** Tessellates the patch `getPoint(u, v)`. */
export function createSurfacePart(
  getPoint,
  material,
  { columnCount = 40, rowCount = 28, outlineStepCount = OUTLINE_STEP_COUNT, textures } = {},
) {
  const fractions = listFractions(outlineStepCount);
  const points = fractions.flatMap((u) => fractions.map((v) => getPoint(u, v)));
  return createPart(
    `object{${createMesh([getPoint], columnCount, rowCount)} ${material}}`,
    points,
    textures,
  );
}

/** `radii` is one radius or one for each axis. */
export function createEllipsoid(center, radii, material) {
  const factors = Array.isArray(radii) ? radii : [radii, radii, radii];
  return createPart(
    `sphere{0,1 scale ${formatVector(factors)} translate ${formatVector(center)} ${material}}`,
    AXIS_DIRECTIONS.map((direction) =>
      direction.map((value, axis) => center[axis] + value * factors[axis]),
    ),
  );
}

/** A round wire or stem through `points`. `radii` is one radius or `[start, end]`. */
export function createWire(points, radii, material) {
  const [startRadius, endRadius] = Array.isArray(radii) ? radii : [radii, radii];
  const getRadius = (index) => lerp(startRadius, endRadius, index / (points.length - 1));
  const nodes = points.map(
    (point, index) => `${formatVector(point)},${formatNumber(getRadius(index))}`,
  );
  const joints = nodes.map((node) => `sphere{${node}}`);
  const segments = nodes.slice(1).map((node, index) => `cone{${nodes[index]},${node}}`);
  return createPart(
    `union{${[...joints, ...segments].join(' ')} ${material}}`,
    points.flatMap((point, index) =>
      AXIS_DIRECTIONS.map((direction) =>
        addVectors(point, scaleVector(direction, getRadius(index))),
      ),
    ),
  );
}

/** A box centred on the origin. */
export function createBox(halfSizes, material) {
  const corners = createRange(8).map((bits) =>
    halfSizes.map((size, axis) => (bits & (1 << axis) ? size : -size)),
  );
  return createPart(
    `box{${formatVector(corners[0])},${formatVector(halfSizes)} ${material}}`,
    corners,
  );
}
