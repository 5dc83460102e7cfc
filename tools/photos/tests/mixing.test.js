import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { mixLines } from '../drinks/mixing.js';
import { parseColor } from '../studio/color.js';

const PROPERTY_OPTIONS = { seed: 6, numRuns: 200 };

function createLiquid(color, properties) {
  return {
    color: parseColor(color),
    tintStrength: 1,
    cloudiness: 0,
    carbonation: 0,
    ...properties,
  };
}

function createLine(amount, unit, liquid, note = null) {
  return { amount, unit, note, liquid };
}

const WATER = createLiquid('#ffffff');
const SODA = createLiquid('#ffffff', { carbonation: 1 });
const RED = createLiquid('#e01010');

const fractionArbitrary = fc.double({ min: 0, max: 1, noNaN: true });
const linesArbitrary = fc.array(
  fc.record({
    amount: fc.integer({ min: 1, max: 100 }),
    unit: fc.constantFrom('oz', 'ml', 'cl', 'gill', 'tsp', 'barspoon', 'dash', 'drop'),
    liquid: fc.record({
      color: fc.tuple(fractionArbitrary, fractionArbitrary, fractionArbitrary),
      tintStrength: fc.integer({ min: 0, max: 8 }),
      cloudiness: fractionArbitrary,
      carbonation: fractionArbitrary,
    }),
  }),
  { minLength: 1, maxLength: 8 },
);

function listValues({ color, cloudiness, carbonation }) {
  return [...color, cloudiness, carbonation];
}

test('colourless ingredients mix to a clear, still, colourless drink', () => {
  const mixture = mixLines([createLine(2, 'oz', WATER), createLine(1, 'dash', WATER)]);
  assert.deepEqual(mixture, { color: [1, 1, 1], cloudiness: 0, carbonation: 0 });
});

test('water makes a red ingredient paler but leaves it red', () => {
  const neat = mixLines([createLine(1, 'oz', RED)]);
  const [red, green] = mixLines([createLine(1, 'oz', RED), createLine(2, 'oz', WATER)]).color;
  assert.ok(green > neat.color[1]);
  assert.ok(red > 2 * green);
});

test('blue and yellow mix to green', () => {
  const lines = ['#20a0f0', '#f8e020'].map((color) => createLine(1, 'oz', createLiquid(color)));
  const [red, green, blue] = mixLines(lines).color;
  assert.ok(green > 2 * red && green > 2 * blue);
});

test('a higher tint strength colours the drink more', () => {
  const getGreen = (tintStrength) =>
    mixLines([createLine(2, 'oz', WATER), createLine(2, 'dash', { ...RED, tintStrength })])
      .color[1];
  assert.ok(getGreen(5) < getGreen(1));
});

test('one part of cream in four makes a drink nearly opaque', () => {
  const cream = createLiquid('#fffff0', { cloudiness: 1 });
  assert.ok(mixLines([createLine(3, 'oz', WATER), createLine(1, 'oz', cream)]).cloudiness > 0.9);
});

test('a line "to top" counts as a pour and a rinse as a trace', () => {
  const getCarbonation = (note) =>
    mixLines([createLine(2, 'oz', WATER), createLine(null, null, SODA, note)]).carbonation;
  assert.ok(getCarbonation('to top') > 0.4);
  assert.ok(getCarbonation('rinse') < 0.02);
});

test('solids do not dilute the drink', () => {
  const lines = [createLine(2, 'oz', RED)];
  assert.deepEqual(mixLines([...lines, createLine(10, 'whole', WATER)]), mixLines(lines));
});

test('a drink of solids alone is rejected', () => {
  assert.throws(() => mixLines([createLine(1, 'whole', RED)]), /no liquid line/);
});

test('every mixed value lies between 0 and 1', () => {
  const isInRange = (lines) =>
    listValues(mixLines(lines)).every((value) => value >= 0 && value <= 1);
  fc.assert(fc.property(linesArbitrary, isInRange), PROPERTY_OPTIONS);
});

test('the order of the lines does not matter', () => {
  const isOrderIndependent = (lines) => {
    const expected = listValues(mixLines(lines));
    return listValues(mixLines(lines.toReversed())).every(
      (value, index) => Math.abs(value - expected[index]) < 1e-9,
    );
  };
  fc.assert(fc.property(linesArbitrary, isOrderIndependent), PROPERTY_OPTIONS);
});
