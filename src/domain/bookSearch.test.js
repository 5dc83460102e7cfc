import { buildIndex } from '../../testing/buildIndex.js';
import { searchBookAndCatalog } from './bookSearch.js';

const index = buildIndex({
  recipes: [{ name: 'Jungle Bird' }, { name: 'Mellow Sour' }, { name: 'Penicillin' }],
  bookEntries: [
    { pageNumber: 12, recipeId: 'jungle-bird' },
    { pageNumber: 90, printedName: 'Yellow Bird' },
  ],
});

function searchEntries(searchText) {
  const { entries, correctedText } = searchBookAndCatalog(index, { searchText });
  const names = entries.map(({ bookEntry, recipe }) => recipe?.name ?? bookEntry.printedName);
  return { names, correctedText };
}

test('a drink that is only in the book is listed with the recipes that match', () => {
  expect(searchEntries('bird').names).toEqual(['Yellow Bird', 'Jungle Bird']);
});

test.each([
  ['yellow', 'Yellow Bird'],
  ['mellow', 'Mellow Sour'],
])('"%s" matches as typed, so it is not also corrected', (searchText, name) => {
  expect(searchEntries(searchText)).toEqual({ names: [name], correctedText: null });
});

test('a typo is corrected when nothing matches as typed', () => {
  expect(searchEntries('penicilin')).toEqual({
    names: ['Penicillin'],
    correctedText: 'penicillin',
  });
});
