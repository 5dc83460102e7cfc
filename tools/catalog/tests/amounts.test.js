import assert from 'node:assert/strict';
import { test } from 'node:test';

import { formatAmount } from '../../../src/domain/amounts.js';
import { Workspace } from './workspace.js';

/** Appends row 14 to recipe_lines.csv, and returns the line read from it and any errors. */
async function readLine(context, amount, unit, note = '') {
  const workspace = new Workspace(context);
  workspace.editSource(
    'recipe_lines.csv',
    (text) => `${text}pink-gin,water,"${amount}",${unit},${note}\n`,
  );
  const { content, errors } = await workspace.readSource();
  return { line: content?.recipeLines.at(-1), errors };
}

for (const [amount, unit, expectedMl] of [
  ['¾', 'oz', 22.5],
  ['3/4', 'oz', 22.5],
  ['.75', 'oz', 22.5],
  ['1½', 'oz', 45],
  ['1 ½', 'oz', 45],
  ['1 1/2', 'oz', 45],
  ['1-1/2', 'oz', 45],
  ['1.500', 'oz', 45],
  ['2', 'OZ', 60],
  ['2', 'fl. oz.', 60],
  ['8½', 'ounces', 255],
  ['10', 'oz', 295.735],
  ['4,5', 'cl', 45],
  ['1.13', 'cl', 11.3],
  ['1/2', 'tsp', 2.5],
  ['1 200', 'ml', 1200],
  ['１５', 'ｍｌ', 15],
]) {
  test(`${amount} ${unit} is stored as ${expectedMl} ml`, async (context) => {
    assert.equal((await readLine(context, amount, unit)).line.amountMl, expectedMl);
  });
}

for (const [unit, expectedUnit] of [
  ['Dashes', 'dash'],
  ['bar spoons', 'barspoon'],
  ['drops', 'drop'],
  ['whole', 'whole'],
  ['Pinch', 'pinch'],
  ['g', 'gram'],
]) {
  test(`2 ${unit} is stored as a count of ${expectedUnit}`, async (context) => {
    const { line } = await readLine(context, '2', unit);
    assert.deepEqual([line.amountMl, line.countQty, line.countUnit], [null, 2, expectedUnit]);
  });
}

test('a rinse has a note and no number', async (context) => {
  const { line } = await readLine(context, '', '', 'rinse');
  assert.deepEqual(
    [line.amountMl, line.countQty, line.countUnit, line.note],
    [null, null, 'none', 'rinse'],
  );
});

for (const [amount, unit, expectedError] of [
  ['1-2', 'dash', /column amount, value "1-2": This is a range/],
  ['some', 'oz', /column amount, value "some": This is not a number/],
  ['4-Mar', 'oz', /column amount, value "4-Mar": .* fraction into a date/],
  ['1/2/2026', 'oz', /fraction into a date/],
  ['03/04', 'oz', /fraction into a date/],
  ['46085', 'oz', /fraction into a date/],
  ['11/2', 'oz', /not a number/],
  ['1/0', 'oz', /not a number/],
  ['-1', 'oz', /not a number/],
  ['2 oz', '', /put words under unit/],
  ['0', 'oz', /more than zero/],
  ['1,200', 'ml', /could mean 1.2 or 1200/],
  ['1.200', 'gram', /could mean 1.2 or 1200/],
  ['2', 'cups', /column unit, value "cups": This unit is not known/],
  ['2', '', /column unit: The amount needs a unit/],
  ['', 'oz', /column amount: Type an amount/],
  ['', '', /column amount: Type an amount/],
]) {
  test(`amount "${amount}" with unit "${unit}" is one error that names the cause`, async (context) => {
    const { errors } = await readLine(context, amount, unit);
    assert.equal(errors.length, 1);
    assert.match(errors[0], /^recipe_lines\.csv, row 14, /);
    assert.match(errors[0], expectedError);
  });
}

test('every quarter ounce up to 40 oz reads back as typed', async (context) => {
  const amounts = Array.from({ length: 40 }, (_, ounces) => [
    `${ounces || ''}¼`,
    `${ounces || ''}½`,
    `${ounces || ''}¾`,
    `${ounces + 1}`,
  ]).flat();
  const workspace = new Workspace(context);
  const rows = amounts.map((amount) => `pink-gin,water,${amount},oz,\n`);
  workspace.editSource('recipe_lines.csv', (text) => text + rows.join(''));
  const lines = (await workspace.readSource()).content.recipeLines.slice(-amounts.length);
  assert.deepEqual(
    lines.map((line) => formatAmount(line, 'oz')),
    amounts.map((amount) => `${amount} oz`),
  );
});
