import { buildIndex, listNames } from '../../testing/buildIndex.js';
import { buildRelease } from '../../testing/buildRelease.js';
import { buildRecipeIndex } from './recipeIndex.js';

const tables = {
  recipes: [
    { name: 'Tom Collins', baseSpirit: 'Gin', creator: 'Jerry Thomas', lines: ['old-tom-gin'] },
    { name: 'Gimlet', baseSpirit: 'Gin', lines: ['gin', 'lime-cordial'] },
    { name: 'Between the Sheets', baseSpirit: 'Brandy', secondarySpirit: 'Rum' },
  ],
  ingredients: [{ id: 'old-tom-gin', name: 'Old Tom gin', parentId: 'gin' }],
  houseRecipes: [{ ingredientId: 'lime-cordial', lines: ['lime', 'sugar', 'lime'] }],
  bookEntries: [
    { recipeId: 'gimlet', pageNumber: 20, printedGlass: 'Rocks' },
    { recipeId: 'tom-collins', pageNumber: 3 },
  ],
};
const index = buildIndex(tables);

test('recipes are in name order', () => {
  expect(listNames(index.recipes)).toEqual(['Between the Sheets', 'Gimlet', 'Tom Collins']);
});

test('lines are in position order whatever the order of the rows', () => {
  const release = buildRelease(tables);
  release.recipeLines.reverse();
  const { lines } = buildRecipeIndex(release).recipesById.get('gimlet');
  expect(lines.map(({ ingredientId }) => ingredientId)).toEqual(['gin', 'lime-cordial']);
});

test('the release is not modified', () => {
  const release = buildRelease(tables);
  buildRecipeIndex(release);
  expect(release).toEqual(buildRelease(tables));
});

test('a recipe carries its book entry and changes', () => {
  expect(index.recipesById.get('gimlet')).toMatchObject({
    bookEntry: { pageNumber: 20 },
    bookChanges: [{ kind: 'glass', printedText: 'Rocks', currentText: 'Coupe' }],
  });
});

test('book entries are in page order', () => {
  expect(index.bookEntries.map(({ pageNumber }) => pageNumber)).toEqual([3, 20]);
});

test('spirits include secondary spirits, most used first', () => {
  expect(index.spirits).toEqual(['Gin', 'Brandy', 'Rum']);
});

test('an ingredient lists its styles', () => {
  expect(listNames(index.ingredientsById.get('gin').styles)).toEqual(['Old Tom gin']);
});

test('an ingredient lists the recipes whose lines it satisfies', () => {
  expect(listNames(index.ingredientsById.get('old-tom-gin').recipes)).toEqual([
    'Gimlet',
    'Tom Collins',
  ]);
  expect(listNames(index.ingredientsById.get('gin').recipes)).toEqual(['Gimlet']);
});

test('an ingredient lists each house-made ingredient that uses it once', () => {
  expect(listNames(index.ingredientsById.get('lime').houseUses)).toEqual(['Lime cordial']);
});
