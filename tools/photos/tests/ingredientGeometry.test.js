import assert from 'node:assert/strict';
import { test } from 'node:test';
import { placeBeside } from '../ingredients/composition.js';
import { CLOSURES } from '../ingredients/containers/closures.js';
import { createContainerGeometry } from '../ingredients/containers/geometry.js';
import { CONTAINER_SHAPES } from '../ingredients/containers/shapes.js';
import { getSilhouetteBounds } from '../ingredients/framing.js';
import { getBounds, groupParts, placePart } from '../ingredients/part.js';
import { PRODUCE_MODELS } from '../ingredients/produce/index.js';
import { createBox, createRevolvedPart } from '../ingredients/solids.js';
import { getRadiusAt } from '../studio/lathe.js';
import { createRandom } from '../studio/random.js';

/** Centimetres. */
const TOLERANCE = 0.15;
const HEAP_LOWER_LAYER_DEPTH = 0.4;
const produceParts = Object.entries(PRODUCE_MODELS).flatMap(([name, createModel]) => {
  const { part, uprightPart } = createModel({ random: createRandom(name) });
  return [part, uprightPart].filter(Boolean).map((variant) => [name, variant]);
});
const containerGeometries = Object.entries(CONTAINER_SHAPES).map(([name, shape]) => [
  name,
  createContainerGeometry(shape),
]);

test('placePart rests a tilted part on the floor', () => {
  const { min, max } = getBounds(
    placePart(createBox([1, 1, 1], ''), { rotation: [0, 0, 45] }).points,
  );
  assert.equal(min[1], 0);
  assert.ok(Math.abs(max[1] - 2 * Math.SQRT2) < TOLERANCE);
});

test('every produce model rests on the floor', () => {
  for (const [name, part] of produceParts) {
    // Tea leaves are heaped without a bowl, so the floor hides the edge of the heap's lower layer.
    const maxDepth = name.endsWith('-tea') ? HEAP_LOWER_LAYER_DEPTH : TOLERANCE;
    const bottom = getBounds(part.points).min[1];
    assert.ok(-maxDepth < bottom && bottom < TOLERANCE, name);
  }
});

test('every produce model has defaults for its colours', () => {
  for (const [name, part] of produceParts) assert.ok(!/undefined|NaN/.test(part.text), name);
});

test('every produce model lists the textures that it uses', () => {
  for (const [name, { text, textures }] of produceParts) {
    assert.deepEqual(
      new Set(text.match(/\w+\.png/g)),
      new Set(textures.map(({ fileName }) => fileName)),
      name,
    );
  }
});

test('produce beside a container stays outside it', () => {
  const radius = 5;
  const container = createRevolvedPart(
    [
      [0, 0],
      [radius, 0],
      [radius, 20],
      [0, 20],
    ],
    '',
  );
  for (const [name, part] of produceParts) {
    assert.ok(
      placeBeside(part, container).points.every(
        ([x, , z]) => Math.hypot(x, z) > radius - TOLERANCE,
      ),
      name,
    );
  }
});

test('the cavity of every container is inside its wall', () => {
  for (const [name, { inner, outer }] of containerGeometries) {
    assert.ok(
      inner.every(([radius, y]) => radius < getRadiusAt(outer, y)),
      name,
    );
  }
});

test('the contents of every container show above its label', () => {
  for (const [name, { level, labelSpan }] of containerGeometries)
    assert.ok(level > labelSpan[1], name);
});

test('every closure spans the mouth of its container', () => {
  for (const [name, geometry] of containerGeometries.filter(
    ([, { closure }]) => closure !== 'none',
  )) {
    const { min, max } = getBounds(
      groupParts(CLOSURES[geometry.closure](geometry, '#000000')).points,
    );
    assert.ok(
      min[1] < geometry.height && geometry.height < max[1] && max[0] > geometry.mouthRadius,
      name,
    );
  }
});

test('a silhouette of points on the floor grows taller as the camera rises', () => {
  const points = [
    [-5, 0, -5],
    [5, 0, 5],
  ];
  const [lowHeight, highHeight] = [10, 40].map((elevation) => {
    const { min, max } = getSilhouetteBounds(points, elevation);
    return max[1] - min[1];
  });
  assert.ok(lowHeight > 0 && highHeight > lowHeight);
});
