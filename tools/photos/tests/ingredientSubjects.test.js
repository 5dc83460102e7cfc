import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { findAppearance, readIngredientTables } from '../ingredients/appearance.js';
import { listIngredientSubjects } from '../ingredients/index.js';
import { openManifest } from '../pipeline/manifest.js';

const CATALOG_DIRECTORY = fileURLToPath(new URL('../../../catalog', import.meta.url));
const WHISKEY_FAMILY = [
  'whiskey,Whiskey,Whiskey,',
  'bourbon,Bourbon,Whiskey,whiskey',
  'wheated-bourbon,Wheated bourbon,Whiskey,bourbon',
];

async function writeCatalog(context, { ingredients = WHISKEY_FAMILY, appearances }) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'ingredient-subjects-'));
  context.after(() => rm(directory, { recursive: true }));
  await mkdir(path.join(directory, 'appearance'));
  const writeLines = (fileName, lines) =>
    writeFile(path.join(directory, fileName), `${lines.join('\n')}\n`);
  await writeLines('ingredients.csv', ['id,name,category,parent_id', ...ingredients]);
  await writeLines('appearance/ingredients.csv', [
    'ingredient_id,container,liquid_color,produce',
    ...appearances,
  ]);
  return directory;
}

async function buildFirstSubject(directory) {
  const [subject] = await listIngredientSubjects(directory);
  return subject.buildSubject();
}

test('every rendered ingredient has an appearance', async () => {
  const manifest = await openManifest(
    path.join(CATALOG_DIRECTORY, 'appearance/rendered-ingredients.json'),
  );
  const tables = await readIngredientTables(CATALOG_DIRECTORY);
  const renderedIds = [...tables.ingredientsById.keys()].filter((id) => manifest.getEntry(id));
  assert.notEqual(renderedIds.length, 0);
  for (const id of renderedIds) assert.ok(findAppearance(id, tables));
});

test('a style inherits the appearance of its nearest ancestor with a row', async (context) => {
  const directory = await writeCatalog(context, {
    appearances: ['whiskey,tall-bottle,,', 'bourbon,flask-bottle,,'],
  });
  const appearance = findAppearance('wheated-bourbon', await readIngredientTables(directory));
  assert.equal(appearance.container, 'flask-bottle');
});

test('an ingredient without an appearance fails only its own subject', async (context) => {
  const directory = await writeCatalog(context, { appearances: ['bourbon,flask-bottle,,'] });
  const [whiskey, bourbon] = await listIngredientSubjects(directory);
  assert.throws(whiskey.buildSubject, /no row for ingredient_id "whiskey"/);
  assert.ok(bourbon.buildSubject().sceneText);
});

test('a cycle of parents is reported as a missing appearance', async (context) => {
  const directory = await writeCatalog(context, {
    ingredients: ['rye,Rye,Whiskey,corn', 'corn,Corn,Whiskey,rye'],
    appearances: ['gin,tall-bottle,,'],
  });
  await assert.rejects(buildFirstSubject(directory), /no row for ingredient_id "rye"/);
});

test('every bad cell is reported in one error', async (context) => {
  const directory = await writeCatalog(context, {
    appearances: ['whiskey,bucket,,', 'bourbon,flask-bottle,caramel,'],
  });
  await assert.rejects(listIngredientSubjects(directory), /bucket.*caramel/s);
});

test('a row needs a container or produce', async (context) => {
  const directory = await writeCatalog(context, { appearances: ['whiskey,,#c86a1e,'] });
  await assert.rejects(listIngredientSubjects(directory), /Fill in container, produce or both/);
});

test('building a subject twice gives the same scene', async (context) => {
  const directory = await writeCatalog(context, { appearances: ['whiskey,soda-bottle,,mint'] });
  const [subject] = await listIngredientSubjects(directory);
  assert.ok(subject.buildSubject().sceneText === subject.buildSubject().sceneText);
});

test('renaming an ingredient changes its scene, so its label is rendered again', async (context) => {
  const [originalSubject, renamedSubject] = await Promise.all(
    ['Whiskey', 'Whisky'].map(async (name) =>
      buildFirstSubject(
        await writeCatalog(context, {
          ingredients: [`whiskey,${name},Whiskey,`],
          appearances: ['whiskey,jar,,'],
        }),
      ),
    ),
  );
  assert.ok(originalSubject.sceneText !== renamedSubject.sceneText);
});
