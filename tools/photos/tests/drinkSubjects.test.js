import assert from 'node:assert/strict';
import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { describeDrink } from '../drinks/describeDrink.js';
import { listDrinkSubjects } from '../drinks/index.js';
import { readDrinkTables } from '../drinks/readDrinkTables.js';
import { buildDrinkSubject, ICE_BUILDERS } from '../drinks/subject.js';
import { GLASS_NAMES } from '../drinks/vessels/index.js';
import { openManifest } from '../pipeline/manifest.js';
import { composeScene } from '../studio/scene.js';

const CATALOG_DIRECTORY = fileURLToPath(new URL('../../../catalog', import.meta.url));
const tables = await readDrinkTables(CATALOG_DIRECTORY);

function describeCatalogDrink(id, tableOverrides) {
  const recipe = tables.recipes.find((row) => row.id === id);
  return describeDrink(recipe, { ...tables, ...tableOverrides });
}

function describeNeatPour(ingredientId, tableOverrides) {
  const recipeLines = [
    { recipe_id: 'negroni', ingredient_id: ingredientId, amount: 2, unit: 'oz' },
  ];
  return describeCatalogDrink('negroni', { recipeLines, ...tableOverrides });
}

function assertWellFormedScene(subject, label) {
  const { mainPassText } = composeScene(subject);
  assert.ok(!/undefined|NaN|\[object/.test(mainPassText), `${label} has an unformatted value`);
  assert.equal(mainPassText.split('{').length, mainPassText.split('}').length, label);
}

test('every rendered drink builds a well-formed scene', async () => {
  const manifest = await openManifest(
    path.join(CATALOG_DIRECTORY, 'appearance/rendered-recipes.json'),
  );
  const subjects = await listDrinkSubjects(CATALOG_DIRECTORY);
  const renderedSubjects = subjects.filter(({ id }) => manifest.getEntry(id));
  assert.notEqual(renderedSubjects.length, 0);
  for (const { id, buildSubject } of renderedSubjects) assertWellFormedScene(buildSubject(), id);
});

test('every glass takes every kind of ice', () => {
  const drink = { ...describeCatalogDrink('negroni'), garnishes: [] };
  for (const glass of GLASS_NAMES) {
    for (const ice of Object.keys(ICE_BUILDERS)) {
      assertWellFormedScene(buildDrinkSubject({ ...drink, glass, ice }), `${glass}, ${ice}`);
    }
  }
});

test('a drink builds the same scene every time', () => {
  const buildSceneText = () =>
    composeScene(buildDrinkSubject(describeCatalogDrink('mojito'))).mainPassText;
  assert.ok(buildSceneText() === buildSceneText());
});

test('two drinks with the same recipe get different scenes', () => {
  const drink = describeCatalogDrink('negroni');
  assert.ok(
    buildDrinkSubject(drink).sceneText !== buildDrinkSubject({ ...drink, id: 'other' }).sceneText,
  );
});

test('a Negroni is clear and red', () => {
  const {
    color: [red, green, blue],
    cloudiness,
  } = describeCatalogDrink('negroni').body;
  assert.ok(red > 0.4 && green < 0.1 && blue < 0.1);
  assert.equal(cloudiness, 0);
});

test('an Aviation is pale violet', () => {
  const [red, green, blue] = describeCatalogDrink('aviation').body.color;
  assert.ok(blue > red && red > green && green > 0.4);
});

test('an Espresso Martini is near black under crema', () => {
  const { body, foam } = describeCatalogDrink('espresso-martini');
  assert.ok(Math.max(...body.color) < 0.06);
  assert.equal(foam, 'crema');
});

test('a floated line stays out of the body', () => {
  const { body, float } = describeCatalogDrink('white-russian');
  assert.ok(body.cloudiness < 0.1 && float.cloudiness > 0.9);
});

test('a style inherits the liquid of its parent', () => {
  assert.deepEqual(describeNeatPour('wheated-bourbon').body, describeNeatPour('bourbon').body);
});

test('an ingredient without a liquid is named, even when its parents form a cycle', () => {
  const ingredients = [
    { id: 'first', parent_id: 'second' },
    { id: 'second', parent_id: 'first' },
  ];
  assert.throws(
    () => describeNeatPour('first', { ingredients }),
    /liquids\.csv has no row for "first"/,
  );
});

test('a recipe without an appearance row is named', () => {
  assert.throws(
    () => describeCatalogDrink('negroni', { appearances: [] }),
    /recipes\.csv has no row for "negroni"/,
  );
});

test('a float that is not a line of the recipe is rejected', () => {
  const appearances = [{ recipe_id: 'negroni', ice: 'large', float_ingredient_id: 'cola' }];
  assert.throws(
    () => describeCatalogDrink('negroni', { appearances }),
    /"cola", which is not a line/,
  );
});

test('an unknown glass is named, with the known ones', () => {
  const drink = { ...describeCatalogDrink('negroni'), glass: 'Boot' };
  assert.throws(() => buildDrinkSubject(drink), /Unknown glass "Boot".*Coupe/);
});

test('a bad cell in liquids.csv is reported with its row and column', async (context) => {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'drink-tables-'));
  context.after(() => rm(directory, { recursive: true }));
  await cp(CATALOG_DIRECTORY, directory, {
    recursive: true,
    filter: (source) => path.basename(source) !== 'photos',
  });
  await writeFile(
    path.join(directory, 'appearance/liquids.csv'),
    'ingredient_id,color,tint_strength,cloudiness,carbonation\ngin,clear,1,0,0\n',
  );
  await assert.rejects(
    readDrinkTables(directory),
    /liquids\.csv, row 2, column color, value "clear"/,
  );
});
