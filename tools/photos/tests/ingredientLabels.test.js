import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import sharp from 'sharp';
import { drawEmblem, EMBLEMS } from '../ingredients/labels/emblems.js';
import { drawLabel } from '../ingredients/labels/labelSvg.js';
import { LAYOUTS } from '../ingredients/labels/layouts.js';
import { PALETTES } from '../ingredients/labels/palettes.js';
import { fitText, measureText } from '../ingredients/labels/typography.js';
import { parseColor } from '../studio/color.js';

const TEXT_BOX = { font: 'serif', width: 350, height: 200, maxSize: 110 };
const MIN_CONTRAST_RATIO = 4.5;
const PROPERTY_OPTIONS = { seed: 1, numRuns: 40 };
const nameArbitrary = fc
  .array(fc.stringMatching(/^[A-Za-zèç]{1,14}$/), { minLength: 1, maxLength: 6 })
  .map((words) => words.join(' '));

function getLuminance(color) {
  const [red, green, blue] = parseColor(color);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function rasterizeLabel(name, label) {
  return sharp(Buffer.from(drawLabel({ name, label, palette: 'cream', emblem: 'drop' }, 1)))
    .raw()
    .toBuffer();
}

test('a name that fits at the largest size stays on one line', () => {
  assert.deepEqual(fitText('No. 1', TEXT_BOX), { lines: ['No. 1'], size: TEXT_BOX.maxSize });
});

test('a long name breaks after a hyphen', () => {
  assert.deepEqual(fitText('Pennsylvania-style rye', TEXT_BOX).lines, [
    'Pennsylvania-',
    'style rye',
  ]);
});

test('wrapping keeps every word in order', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => fitText(name, TEXT_BOX).lines.join(' ') === name),
    PROPERTY_OPTIONS,
  );
});

test('no line is wider than its box', () => {
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      const { lines, size } = fitText(name, TEXT_BOX);
      return lines.every(
        (line) => Math.round(measureText(line, TEXT_BOX) * size) <= TEXT_BOX.width,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('ink is legible on paper in every palette', () => {
  for (const [name, { ink, paper }] of Object.entries(PALETTES)) {
    const luminances = [ink, paper].map((color) => getLuminance(color) + 0.05);
    assert.ok(Math.max(...luminances) / Math.min(...luminances) >= MIN_CONTRAST_RATIO, name);
  }
});

test('every layout prints the name, markup characters included', async () => {
  for (const label of Object.keys(LAYOUTS)) {
    const [plain, withMarkup] = await Promise.all(
      ['Rock rye', 'Rock & <rye>'].map((name) => rasterizeLabel(name, label)),
    );
    assert.ok(!plain.equals(withMarkup), label);
  }
});

test('every emblem draws a visible shape', async () => {
  for (const emblem of Object.keys(EMBLEMS)) {
    const shape = drawEmblem(emblem, { x: 16, y: 16, size: 32, fill: '#000000' });
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="32" height="32">${shape}</svg>`;
    const opacities = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
    assert.ok(
      opacities.some((opacity) => opacity > 0),
      emblem,
    );
  }
});
