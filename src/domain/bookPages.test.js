import { buildIndex } from '../../testing/buildIndex.js';
import { isPageSearch, listBookPages, toBookSearchText } from './bookPages.js';

const index = buildIndex({
  recipes: [
    { name: 'Zombie' },
    { name: 'Daiquiri' },
    { name: 'Gimlet', baseSpirit: 'Gin' },
    { name: 'French 75', baseSpirit: 'Gin' },
    { name: 'Airmail' },
    { name: 'Penicillin' },
  ],
  bookEntries: [
    { pageNumber: 90, recipeId: 'airmail', printedName: 'Special Delivery' },
    { pageNumber: 12, recipeId: 'zombie' },
    { pageNumber: 64, recipeId: 'gimlet' },
    { pageNumber: 64, recipeId: 'daiquiri' },
    { pageNumber: 64, printedName: 'Lost Weekend', lines: ['quince'] },
    { pageNumber: 70, recipeId: 'french-75' },
  ],
});
const PAGE_64_NAMES = ['Gimlet', 'Daiquiri', 'Lost Weekend'];

function listEntryNames(query) {
  const { entries } = listBookPages(index, query);
  return entries.map(({ bookEntry, recipe }) => recipe?.name ?? bookEntry.printedName);
}

test('every printed drink is listed in page order', () => {
  expect(listEntryNames()).toEqual(['Zombie', ...PAGE_64_NAMES, 'French 75', 'Airmail']);
});

test.each(['64', 'p 64', 'p.64', 'page 64'])(
  '%j lists all three drinks of the page',
  (searchText) => {
    expect(listEntryNames({ searchText })).toEqual(PAGE_64_NAMES);
  },
);

test.each([
  [66, [...PAGE_64_NAMES, 'French 75']],
  [1, ['Zombie']],
  [999, ['Airmail']],
])('page %d has no drink, so the nearest pages are listed', (pageNumber, expected) => {
  const query = { searchText: String(pageNumber) };
  expect(listBookPages(index, query).missingPageNumber).toBe(pageNumber);
  expect(listEntryNames(query)).toEqual(expected);
});

test('a page whose drinks a filter hides is not missing', () => {
  expect(listBookPages(index, { searchText: '12', filters: { spirits: ['Gin'] } })).toMatchObject({
    entries: [],
    missingPageNumber: null,
  });
});

test('a renamed drink is found by its printed name', () => {
  expect(listEntryNames({ searchText: 'special delivery' })).toEqual(['Airmail']);
});

test.each(['weekend', 'quince'])('%j finds a drink that is only in the book', (searchText) => {
  expect(listBookPages(index, { searchText }).entries).toMatchObject([
    { bookEntry: { printedName: 'Lost Weekend' }, recipe: null },
  ]);
});

test('a drink that is only in the book passes no filter', () => {
  expect(listEntryNames({ searchText: '64', filters: { notTriedOnly: true } })).toEqual([
    'Gimlet',
    'Daiquiri',
  ]);
});

test('a drink that is only in the book passes no typed exclusion', () => {
  expect(listEntryNames({ searchText: 'p 64 no gin' })).toEqual(['Daiquiri']);
});

test('a drink that is not in the book is not found', () => {
  expect(listEntryNames({ searchText: 'penicillin' })).toEqual([]);
});

test('a typo is corrected', () => {
  expect(listBookPages(index, { searchText: 'daquiri p 64' })).toMatchObject({
    entries: [{ recipe: { name: 'Daiquiri' } }],
    correctedText: 'daiquiri page 64',
  });
});

test.each([
  [' 64 ', 'page 64'],
  ['1934', '1934'],
  ['french 75', 'french 75'],
])('toBookSearchText turns %j into %j', (searchText, expected) => {
  expect(toBookSearchText(searchText)).toBe(expected);
});

test.each([
  ['64', true],
  ['rum p.64', true],
  ['p', false],
  ['1934', false],
])('isPageSearch(%j) is %j', (searchText, expected) => {
  expect(isPageSearch(searchText)).toBe(expected);
});
