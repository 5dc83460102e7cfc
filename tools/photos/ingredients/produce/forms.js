// The parametric forms that the produce models are made from.
import { roundProfile } from '../../studio/lathe.js';
import {
  addVectors,
  clamp,
  createRange,
  lerp,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../../studio/math.js';
import { sampleNoise } from '../../studio/random.js';
import { formatColorMap, formatMaterial, scaleColor } from '../materials.js';
import { groupParts, repeatPart, transformPart } from '../part.js';
import { createSurfacePart, createWire, getRingPoint, listFractions } from '../solids.js';

const TANGENT_STEP = 0.001;
const CUT_SKIN_RATIO = 0.975;

/** Returns a displacement that scales points by noise with lumps about `size` centimetres wide. */
export function createLumps(strength, size, seed = 0) {
  return (point) => {
    const [x, y, z] = scaleVector(point, 1 / size);
    return scaleVector(point, 1 + strength * sampleNoise(x + seed, y, z));
  };
}

/** An ellipsoid on the origin. `displacePoint` receives each point and its unit direction. */
export function createOvoid(
  radii,
  material,
  { displacePoint = (point) => point, resolution = 32 } = {},
) {
  const getPoint = (u, v) => {
    const direction = getRingPoint(Math.sin(v * Math.PI), -Math.cos(v * Math.PI), u);
    return displacePoint(
      direction.map((value, axis) => value * radii[axis]),
      direction,
    );
  };
  return createSurfacePart(getPoint, material, { columnCount: resolution, rowCount: resolution });
}

/** Half of a revolved profile, cut along its axis, with the cut face toward -z. */
export function createLengthwiseHalf(corners, skin, flesh) {
  const profile = roundProfile(corners);
  const rowCount = profile.length - 1;
  const middle = (profile[0][1] + profile.at(-1)[1]) / 2;
  const getRow = (v) => profile[Math.round(v * rowCount)];
  const createFace = (ratio, z, material) => {
    const getPoint = (u, v) => {
      const [radius, y] = getRow(v);
      const across = (u * 2 - 1) * ratio;
      return [radius * across, lerp(middle, y, Math.abs(across)), z];
    };
    return createSurfacePart(getPoint, material, { columnCount: 2, rowCount });
  };
  return groupParts([
    createSurfacePart((u, v) => getRingPoint(...getRow(v), (u - 0.5) / 2), skin, { rowCount }),
    createFace(1, 0, skin),
    createFace(CUT_SKIN_RATIO, -0.01, flesh),
  ]);
}

/**
 * A round cut face toward -z with `depth` centimetres of fruit behind it. `fullness` is 1 for a
 * dome and near 0 for a slice with straight sides.
 */
export function createCrosswiseCut({ radius, depth, fullness = 1, skin, flesh, textures }) {
  const getPoint = (turn, distance, z) => {
    const [x, , y] = getRingPoint(1, 0, turn);
    const wobble = 1 + 0.025 * sampleNoise(x * 1.5, y * 1.5);
    return [x * distance * wobble, y * distance * wobble, z];
  };
  const getSkinPoint = (u, v) =>
    getPoint(
      u,
      radius * Math.sin(((1 - v) * Math.PI) / 2) ** fullness,
      depth * Math.sin((v * Math.PI) / 2),
    );
  return groupParts([
    createSurfacePart(getSkinPoint, skin, { columnCount: 56, rowCount: 14 }),
    createSurfacePart((u, v) => getPoint(u, radius * v, 0), flesh, {
      columnCount: 56,
      rowCount: 1,
      textures,
    }),
  ]);
}

/** Rises from 0 at both ends of 0..1 to 1; the higher `bluntness`, the shorter the rounded ends. */
export function getEndTaper(fraction, bluntness) {
  return Math.sqrt(clamp(1 - Math.abs(2 * fraction - 1) ** bluntness));
}

/** A path up the y axis whose middle bows toward +x by `bow` and whose tip leans by `lean`. */
export function createBowedPath(length, bow, lean = 0) {
  return (fraction) => [
    bow * Math.sin(fraction * Math.PI) + lean * fraction ** 3,
    length * fraction,
    0,
  ];
}

/** A tube around a path in the xy plane. `getRadius(fraction, turn)` shapes its cross-section. */
export function createTube(
  getCenter,
  getRadius,
  material,
  { columnCount = 24, rowCount = 48 } = {},
) {
  const getPoint = (turn, v) => {
    // Rows crowd toward the ends, where the radius changes fastest.
    const fraction = (1 - Math.cos(v * Math.PI)) / 2;
    const center = getCenter(fraction);
    const [tangentX, tangentY] = normalizeVector(
      subtractVectors(getCenter(fraction + TANGENT_STEP), center),
    );
    const [across, , z] = getRingPoint(getRadius(fraction, turn), 0, turn);
    return addVectors(center, [across * tangentY, -across * tangentX, z]);
  };
  return createSurfacePart(getPoint, material, { columnCount, rowCount });
}

/** A thin stem that starts upward from `base` and curves toward +x by `lean`. */
export function createStem({ base = [0, 0, 0], length, lean = 0, radii, color }) {
  const points = listFractions(6).map((fraction) =>
    addVectors(base, [lean * fraction ** 2, length * fraction, 0]),
  );
  return createWire(points, radii, formatMaterial({ color }));
}

/**
 * A leaf or petal that grows along +y and faces -z. `widestAt` is the fraction of its length where
 * it is widest; `curl` moves its tip and `fold` its edges toward -z.
 */
export function createBlade(
  { length, width, widestAt = 0.5, roundness = 0.7, curl = 0.1, fold = 0.3, ruffle = 0 },
  material,
) {
  const skew = Math.log(0.5) / Math.log(widestAt);
  const getPoint = (u, v) => {
    const along = (1 - Math.cos(v * Math.PI)) / 2;
    const x = (u - 0.5) * width * (Math.abs(Math.sin(Math.PI * along ** skew)) ** roundness + 0.01);
    const wave = ruffle * x * sampleNoise(u * 3, along * 5);
    return [x, length * along, wave - curl * length * along ** 2 - fold * Math.abs(x)];
  };
  return createSurfacePart(getPoint, material, {
    columnCount: 6,
    rowCount: 18,
    outlineStepCount: 4,
  });
}

/** The material of a blade with a paler midrib. */
export function formatBladeMaterial(color, finish = 'satin') {
  const stops = [
    [0, scaleColor(color, 0.8)],
    [0.44, color],
    [0.5, scaleColor(color, 1.7)],
    [0.56, color],
    [1, scaleColor(color, 0.8)],
  ];
  return formatMaterial({ pigment: `uv_mapping gradient x ${formatColorMap(stops)}`, finish });
}

/** Repeats a piece that grows along +y around the y axis, each leaning outward by `tilt` degrees. */
export function createRosette(piece, { count, tilt, twist = 0, radius = 0, y = 0 }) {
  return repeatPart(transformPart(piece, { rotation: [0, twist, 0] }), (copy) =>
    createRange(count).map((index) =>
      transformPart(copy, {
        scale: 1 + 0.08 * sampleNoise(index, count),
        rotation: [tilt + 5 * sampleNoise(count, index), (index * 360) / count, 0],
        position: getRingPoint(radius, y, index / count),
      }),
    ),
  );
}

/** A box centred on the origin. `roundness` runs from near 0 (sharp edges) to 1 (an ellipsoid). */
export function createRoundedBox(halfSizes, roundness, material, displacePoint = (point) => point) {
  const exponent = 2 / roundness;
  const projectOntoBox = (point, direction) => {
    const norm =
      direction.reduce((sum, value) => sum + Math.abs(value) ** exponent, 0) ** (1 / exponent);
    return displacePoint(scaleVector(point, 1 / norm));
  };
  return createOvoid(halfSizes, material, { displacePoint: projectOntoBox, resolution: 80 });
}
