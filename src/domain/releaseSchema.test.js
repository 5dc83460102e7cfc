import * as fc from 'fast-check';

import { buildRelease } from '../../testing/buildRelease.js';
import { parseRelease, RELEASE_SCHEMA_VERSION, ReleaseError } from './releaseSchema.js';

function createRelease() {
  return buildRelease({
    recipes: [
      { name: 'Daiquiri', creator: 'Jennings Cox', lines: ['rum', 'syrup'] },
      { name: 'Gimlet', lines: ['gin'] },
    ],
    ingredients: [{ id: 'gin' }, { id: 'old-tom-gin', parentId: 'gin' }],
    houseRecipes: [{ ingredientId: 'syrup' }],
    bookEntries: [{ recipeId: 'daiquiri', lines: ['rum'] }, { printedName: 'Café Royal' }],
    retiredRecipes: [{ name: 'Mojito' }],
  });
}

function matchError(code, messagePart = '') {
  return expect.objectContaining({ code, message: expect.stringContaining(messagePart) });
}

test('a valid release is returned unchanged', () => {
  expect(parseRelease(JSON.stringify(createRelease()))).toEqual(createRelease());
});

test('unknown fields of the same schema version are ignored', () => {
  expect(parseRelease(JSON.stringify({ ...createRelease(), menus: [] }))).toEqual(createRelease());
});

test('a newer schema is reported as such, whatever its shape', () => {
  const text = JSON.stringify({ schemaVersion: RELEASE_SCHEMA_VERSION + 1 });
  expect(() => parseRelease(text)).toThrow(matchError('newerSchema'));
});

test.each(['', 'null', '[]', '{}', '<html>Sign in to Wi-Fi</html>'])('%j is invalid', (text) => {
  expect(() => parseRelease(text)).toThrow(matchError('invalid'));
});

test('a release truncated at any length is rejected', () => {
  const text = JSON.stringify(createRelease());
  fc.assert(
    fc.property(fc.nat(text.length - 1), (length) => {
      expect(() => parseRelease(text.slice(0, length))).toThrow(ReleaseError);
    }),
    { seed: 400 },
  );
});

test.each([
  ['recipes.0.name', undefined, 'recipes.0.name'],
  ['recipes.0.photoKey', '../photo', 'recipes.0.photoKey'],
  ['recipeLines.0.amountMl', -1, 'recipeLines.0.amountMl'],
  ['meta.recipeCount', 3, 'recipeCount is 3'],
  ['meta.houseCount', 0, 'houseCount is 0'],
  ['recipes.1.id', 'daiquiri', 'duplicate id "daiquiri"'],
  ['recipes.1.creator', 'Ada Coleman', 'unknown creator'],
  ['recipeLines.0.recipeId', 'mojito', 'unknown recipeId'],
  ['recipeLines.0.ingredientId', 'vodka', 'unknown ingredientId'],
  ['recipeLines.2.recipeId', 'daiquiri', '"gimlet" has no lines'],
  ['bookEntries.0.recipeId', 'mojito', 'unknown recipeId'],
  ['bookEntries.0.lines.0.ingredientId', 'vodka', 'unknown ingredientId'],
  ['ingredients.0.parentId', 'vodka', 'unknown parentId'],
  ['ingredients.0.parentId', 'old-tom-gin', 'cycle in parentId'],
  ['houseRecipes.0.lines.0.ingredientId', 'syrup', 'cycle in houseRecipes'],
])('%s = %j is invalid', (propertyPath, value, expectedMessage) => {
  const release = createRelease();
  const keys = propertyPath.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], release)[lastKey] = value;
  expect(() => parseRelease(JSON.stringify(release))).toThrow(
    matchError('invalid', expectedMessage),
  );
});
