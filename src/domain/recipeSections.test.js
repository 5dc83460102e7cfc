import { buildIndex } from '../../testing/buildIndex.js';
import { getSectionTitle } from './recipeSections.js';

const { recipesById } = buildIndex({
  recipes: [
    { name: 'Zombie', creator: 'Donn Beach', year: 1934 },
    { name: 'Éclair' },
    { name: '1794' },
  ],
});

test.each([
  ['zombie', 'name', 'Z'],
  ['eclair', 'name', 'E'],
  ['1794', 'name', '#'],
  ['zombie', 'date', '1930s'],
  ['eclair', 'date', 'Undated'],
  ['zombie', 'creator', 'Donn Beach'],
  ['eclair', 'creator', 'Creator unknown'],
  ['zombie', 'relevance', null],
])('%s sorted by %s is under %j', (recipeId, sortKey, expected) => {
  expect(getSectionTitle(recipesById.get(recipeId), sortKey)).toBe(expected);
});
