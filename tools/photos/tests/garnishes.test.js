import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createGarnishParts, GARNISH_PHRASES, parseGarnish } from '../drinks/garnishes/index.js';
import { createServing } from '../drinks/serving.js';

function buildGarnishes(garnishes, { glass = 'Rocks', ice = 'none' } = {}) {
  const body = { color: [1, 1, 1], cloudiness: 0, carbonation: 0 };
  return createGarnishParts(createServing({ id: 'sample', glass, ice, body, garnishes }));
}

test('an empty cell has no garnishes', () => {
  assert.deepEqual(parseGarnish(''), []);
});

test('a list is split at commas and at "and"', () => {
  assert.deepEqual(parseGarnish('Mint sprig, orange slice and cherry'), [
    'mint sprig',
    'orange slice',
    'cherry',
  ]);
});

test('"and" inside a word does not split the phrase', () => {
  assert.deepEqual(parseGarnish('Candied ginger'), ['candied ginger']);
});

test('an unknown garnish is named, with the known ones', () => {
  assert.throws(
    () => parseGarnish('Cherry and umbrella'),
    /Unknown garnish "umbrella".*lemon twist/,
  );
});

test('a fourth garnish is rejected', () => {
  assert.throws(
    () => parseGarnish('Cherry, olive, mint leaf and salt rim'),
    /4 items; the limit is 3/,
  );
});

test('two garnishes on the rim go to opposite sides', () => {
  const [first, second] = buildGarnishes(['lime wheel', 'strawberry']);
  assert.ok(first.points.every(([x]) => x > 0));
  assert.ok(second.points.every(([x]) => x < 0));
});

for (const serving of [
  { glass: 'Coupe', ice: 'none' },
  { glass: 'Highball', ice: 'cube' },
  { glass: 'Julep cup', ice: 'crushed' },
]) {
  test(`every garnish builds in a ${serving.glass} with ice "${serving.ice}"`, () => {
    for (const phrase of GARNISH_PHRASES) {
      const [{ sceneText, detailText }] = buildGarnishes([phrase], serving);
      const text = sceneText ?? detailText;
      assert.match(text, /pigment/, phrase);
      assert.doesNotMatch(text, /undefined|NaN/, phrase);
    }
  });
}
