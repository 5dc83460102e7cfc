import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeFraming } from '../studio/camera.js';
import { encodeSrgb, parseColor } from '../studio/color.js';
import { getRadiusAt, roundProfile } from '../studio/lathe.js';
import { formatVector } from '../studio/pov.js';
import { createRandom } from '../studio/random.js';
import { createPixelTexture } from '../studio/texture.js';

test('a random sequence depends only on its seed', () => {
  const createSequence = (seed) => Array.from({ length: 5 }, createRandom(seed));
  assert.deepEqual(createSequence('negroni'), createSequence('negroni'));
  assert.notDeepEqual(createSequence('negroni'), createSequence('martini'));
});

test('a colour survives the conversion to linear and back', () => {
  assert.deepEqual(parseColor('#0580fa').map(encodeSrgb).map(Math.round), [5, 128, 250]);
});

test('a value that is not a number never reaches a scene', () => {
  assert.throws(() => formatVector([0, NaN, 1]), /NaN is not a finite number/);
});

test('a fillet cuts the corner and keeps the ends of the profile', () => {
  const profile = roundProfile([
    [0, 0],
    [4, 0, 1],
    [4, 8],
  ]);
  assert.deepEqual(
    [profile[0], profile.at(-1)],
    [
      [0, 0],
      [4, 8],
    ],
  );
  assert.ok(getRadiusAt(profile, 0.2) < 3.8);
});

test('the frame scales with the subject and leaves a small margin', () => {
  const getFrameSize = (height) =>
    computeFraming({
      bounds: { min: [-height / 6, 0, -height / 6], max: [height / 6, height, height / 6] },
    }).frameSize;
  assert.ok(getFrameSize(30) > 30 && getFrameSize(30) < 39);
  assert.ok(Math.abs(getFrameSize(30) - 10 * getFrameSize(3)) < 1e-9);
});

test("a texture's file name follows its pixels", () => {
  const getFileName = (level) => createPixelTexture(4, () => [level, level, level]).fileName;
  assert.equal(getFileName(10), getFileName(10));
  assert.notEqual(getFileName(10), getFileName(11));
});
