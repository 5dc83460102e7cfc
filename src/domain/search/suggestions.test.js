import { buildIndex } from '../../../testing/buildIndex.js';
import { suggestFilters } from './suggestions.js';

const index = buildIndex({
  recipes: [
    { name: 'Hotel Nacional', year: 1933, lines: ['rum', 'lime'] },
    { name: 'Penicillin', baseSpirit: 'Whiskey', creator: 'Sam Ross', year: 2005 },
    { name: 'Gin Fizz', baseSpirit: 'Gin', type: 'Collins & fizz', lines: ['gin', 'egg'] },
  ],
});

function suggestLabels(searchText, filters) {
  return suggestFilters(index, { searchText, filters }).map(({ label }) => label);
}

test.each([
  ['whis', ['Whiskey']],
  ['fizz', ['Collins & fizz']],
  ['ross', ['Sam Ross']],
  ['193', ['1930s']],
  ['rum sour 1930s', ['Sour', 'Rum', '1930s']],
  ['wiskey', ['Whiskey']],
])('%j suggests %j', (searchText, expected) => {
  expect(suggestLabels(searchText)).toEqual(expected);
});

test.each(['', 's', 'lime', 'no gin', 'after 1930', 'gin lime'])(
  '%j suggests nothing',
  (searchText) => {
    expect(suggestLabels(searchText)).toEqual([]);
  },
);

test.each([
  ['lime ru', 'lime'],
  ['by sam ross', ''],
  ['collins & fizz', ''],
  ['rum before 1950 no egg', 'no egg before 1950'],
  ['1930s lime', 'lime'],
])('the suggestion for %j leaves the text %j', (searchText, expected) => {
  expect(suggestFilters(index, { searchText })).toMatchObject([{ searchText: expected }]);
});

test('a suggestion adds to the applied filters', () => {
  const [{ filters }] = suggestFilters(index, { searchText: 'rum', filters: { types: ['Sour'] } });
  expect(filters).toMatchObject({ spirits: ['Rum'], types: ['Sour'] });
});

test('a decade becomes a year range', () => {
  const [{ filters }] = suggestFilters(index, { searchText: '1930s' });
  expect(filters.yearRange).toEqual({ from: 1930, to: 1939 });
});

test('an applied filter is not suggested', () => {
  const filters = { spirits: ['Rum'], yearRange: { from: 1930, to: 1939 } };
  expect(suggestLabels('rum 1930s', filters)).toEqual([]);
});
