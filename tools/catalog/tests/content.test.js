import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findRow, Workspace } from './workspace.js';

async function readEditedRecipes(context, replacements) {
  const workspace = new Workspace(context);
  for (const [pattern, replacement] of replacements)
    workspace.replaceInSource('recipes.csv', pattern, replacement);
  return (await workspace.readSource()).content;
}

test('the three required files with their required columns are enough', async (context) => {
  const workspace = new Workspace(context);
  workspace.removePath('source');
  workspace.writeFile(
    'source/recipes.csv',
    'id,name,base_spirit,type,source,glass,method\nR1,Mizuwari,Shochu,Long,House,Cup,Stir.',
  );
  workspace.writeFile('source/recipe_lines.csv', 'recipe_id,ingredient_id\nR1,7');
  workspace.writeFile('source/ingredients.csv', 'id,name,category\n7,Shochu,Japanese spirits');
  assert.deepEqual(workspace.publishRelease().recipes, [
    {
      id: 'R1',
      name: 'Mizuwari',
      creator: null,
      year: null,
      isYearApproximate: false,
      baseSpirit: 'Shochu',
      secondarySpirit: null,
      type: 'Long',
      source: 'house',
      bookStatus: 'new',
      glass: 'Cup',
      garnish: null,
      method: 'Stir.',
      description: null,
      photoKey: null,
      addedRelease: 1,
      updatedRelease: 1,
    },
  ]);
});

test('bookStatus is computed from the book entries and is_historic', async (context) => {
  const { recipes } = await readEditedRecipes(context, []);
  assert.deepEqual(
    recipes.map(({ bookStatus }) => bookStatus),
    ['inBook', 'revised', 'new', 'historic'],
  );
});

test('an entry with a printed name and no recipe id is only in the book', async (context) => {
  const { recipeId, printedName, lines } = (await readEditedRecipes(context, [])).bookEntries.at(
    -1,
  );
  assert.deepEqual([recipeId, printedName, lines], [null, 'Café Royal', []]);
});

test("an ingredient's optional columns are read", async (context) => {
  const { ingredients } = await readEditedRecipes(context, []);
  assert.deepEqual(findRow(ingredients, 'white-rum').aliases, ['Light rum', 'Silver rum']);
  assert.equal(findRow(ingredients, 'old-tom-gin').parentId, 'gin');
  assert.equal(findRow(ingredients, 'water').optionalForCanMake, true);
});

test('exactly the ingredients with a house recipe are house-made', async (context) => {
  const { ingredients } = await readEditedRecipes(context, []);
  assert.deepEqual(
    ingredients.filter(({ isHouseMade }) => isHouseMade).map(({ id }) => id),
    ['lime-cordial', 'simple-syrup'],
  );
});

test('"Rum", "rum " and "RUM" are one base spirit', async (context) => {
  const { recipes } = await readEditedRecipes(context, [
    ['Daiquiri,Rum', 'Daiquiri,RUM'],
    ['Gimlet,Gin', 'Gimlet,rum '],
  ]);
  assert.deepEqual(
    recipes.map(({ baseSpirit }) => baseSpirit),
    ['Rum', 'Rum', 'Rum', 'Gin'],
  );
});

test('punctuation does not make another type', async (context) => {
  const { recipes } = await readEditedRecipes(context, [
    ['Daiquiri,Rum,Sour', 'Daiquiri,Rum,Sour.'],
  ]);
  assert.equal(findRow(recipes, 'daiquiri').type, 'Sour');
});

test('an accent does not make another base spirit', async (context) => {
  const { recipes } = await readEditedRecipes(context, [
    ['Daiquiri,Rum', 'Daiquiri,Cachaca'],
    ['Gimlet,Gin', 'Gimlet,Cachaça'],
  ]);
  assert.equal(findRow(recipes, 'daiquiri').baseSpirit, 'Cachaça');
});

test('"N/A" can be a base spirit', async (context) => {
  const { recipes } = await readEditedRecipes(context, [['Gimlet,Gin', 'Gimlet,N/A']]);
  assert.equal(findRow(recipes, 'gimlet').baseSpirit, 'N/A');
});

test('a reference matches its id in any letter case', async (context) => {
  const { recipeLines } = await readEditedRecipes(context, [['daiquiri,', 'Daiquiri,']]);
  assert.equal(recipeLines[0].recipeId, 'Daiquiri');
});

for (const [name, expectedSortName] of [
  ['Charles H. Baker, Jr.', 'Baker, Charles H., Jr.'],
  ['Charles H. Baker Jr.', 'Baker, Charles H. Jr.'],
  ['Ada Coleman', 'Coleman, Ada'],
  ['Sam Ross and Michael McIlroy', 'Ross, Sam and Michael McIlroy'],
  ['Constante', 'Constante'],
]) {
  test(`"${name}" is one creator, sorted as "${expectedSortName}"`, async (context) => {
    const { creators } = await readEditedRecipes(context, [
      ['Jennings Cox', `"${name}"`],
      ['Second Pour', ''],
    ]);
    assert.deepEqual(creators, [{ name, sortName: expectedSortName, aliases: [] }]);
  });
}

test("a creator's alias resolves to the name in creators.csv", async (context) => {
  const { recipes } = await readEditedRecipes(context, [['Jennings Cox', 'trader vic']]);
  assert.equal(findRow(recipes, 'daiquiri').creator, 'Victor Bergeron');
});

test('"Unknown" is no creator', async (context) => {
  const { creators } = await readEditedRecipes(context, [['Jennings Cox', 'Unknown']]);
  assert.deepEqual(creators, [{ name: 'Second Pour', sortName: 'Second Pour', aliases: [] }]);
});
