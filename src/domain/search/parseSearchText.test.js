import { formatSearchText, MAX_SEARCH_LENGTH, parseSearchText } from './parseSearchText.js';

test.each([
  ['1930s', 1930, 1939],
  ["1930's", 1930, 1939],
  ['1930’S', 1930, 1939],
  ["'30s", 1930, 1939],
  ['1920-1933', 1920, 1933],
  ['1920 – 1933', 1920, 1933],
  ['1920 to 1933', 1920, 1933],
  ['1933-1920', 1920, 1933],
  ['1920-33', 1920, 1933],
  ['1920s-1940s', 1920, 1949],
  ['1940s-1920s', 1920, 1949],
  ['1920s-30s', 1920, 1939],
  ['1910s-20s', 1910, 1929],
  ['1890s-10s', 1890, 1919],
  ["'20s-'30s", 1920, 1939],
  ['between 1920 and 1933', 1920, 1933],
  ['before 1900', -Infinity, 1899],
  ['pre-1900', -Infinity, 1899],
  ['after 2000', 2001, Infinity],
  ['after 1930s', 1940, Infinity],
  ['since 2000', 2000, Infinity],
  ['1920-', 1920, Infinity],
  ['1910-19', 1910, Infinity],
  ['1920-193', 1920, Infinity],
])('%j is the years from %d to %d', (text, from, to) => {
  expect(parseSearchText(text)).toMatchObject({ words: [], dateRanges: [{ from, to }] });
});

test.each(['p 64', 'p.64', 'p. 64', 'P64', 'pg 64', 'page 64'])('%j is a page', (text) => {
  expect(parseSearchText(text)).toMatchObject({ words: [], page: { number: 64 } });
});

test.each([
  ['p', ['p']],
  ['pimm’s cup 1', ['pimms', 'cup', '1']],
  ['french 75', ['french', '75']],
  ['b-52s', ['b', '52s']],
  ['1934', ['1934']],
])('%j is only words', (text, words) => {
  expect(parseSearchText(text)).toMatchObject({ words, dateRanges: [], page: null });
});

test('words around a date and a page are kept', () => {
  expect(parseSearchText('Rum 1930s, sour p.64 lime').words).toEqual(['rum', 'sour', 'lime']);
});

test('text beyond MAX_SEARCH_LENGTH is ignored', () => {
  expect(parseSearchText('x'.repeat(5000)).words).toEqual(['x'.repeat(MAX_SEARCH_LENGTH)]);
});

test('words beyond the fourteenth are ignored', () => {
  expect(parseSearchText('x '.repeat(50)).words).toHaveLength(14);
});

test('formatSearchText gives text that parses to the same query', () => {
  const query = parseSearchText('Bee’s p.64 knees before 1940');
  expect(parseSearchText(formatSearchText(query))).toEqual(query);
});
