import { buildIndex } from '../../testing/buildIndex.js';
import { countFacets, suggestFilterRemoval } from './facets.js';

const index = buildIndex({
  recipes: [
    { name: 'Daiquiri', year: 1898, lines: ['lime', 'rum'] },
    { name: 'Between the Sheets', baseSpirit: 'Brandy', secondarySpirit: 'Rum', year: 1930 },
    { name: 'Martini', baseSpirit: 'Gin', type: 'Martini' },
  ],
});

describe('countFacets', () => {
  const countSpirits = (query) => [...countFacets(index, query).spirits];

  test('a recipe with two selected spirits counts once', () => {
    expect(countFacets(index, { filters: { spirits: ['Rum', 'Brandy'] } }).recipeCount).toBe(2);
  });

  test('a selection does not change the counts of its own group', () => {
    expect(countSpirits({ filters: { spirits: ['Gin'] } })).toEqual(countSpirits());
  });

  test('chips at zero keep their position', () => {
    expect(countSpirits({ filters: { types: ['Martini'] } })).toEqual([
      ['Rum', 0],
      ['Brandy', 0],
      ['Gin', 1],
    ]);
  });

  test('the search text applies to the counts', () => {
    expect(countFacets(index, { searchText: 'lime' }).spirits.get('Rum')).toBe(1);
  });

  test('the histogram shows the decades outside the year range too', () => {
    const { decades } = countFacets(index, { filters: { yearRange: { from: 1930, to: 1939 } } });
    expect([...decades]).toEqual([
      [1890, 1],
      [1930, 1],
    ]);
  });
});

describe('suggestFilterRemoval', () => {
  test('names the filter whose removal lists most recipes', () => {
    const filters = { spirits: ['Rum'], types: ['Martini'] };
    expect(suggestFilterRemoval(index, { filters })).toMatchObject({
      label: 'Martini',
      recipeCount: 2,
      remainingFilters: { spirits: ['Rum'], types: [] },
    });
  });

  test('counts within the fixed filters and never removes one', () => {
    const query = { filters: { spirits: ['Rum'] }, fixedFilters: { types: ['Martini'] } };
    expect(suggestFilterRemoval(index, query)).toMatchObject({ label: 'Rum', recipeCount: 1 });
  });

  test('is null when no single removal lists a recipe', () => {
    expect(
      suggestFilterRemoval(index, { searchText: 'xylophone', filters: { spirits: ['Rum'] } }),
    ).toBeNull();
  });

  test('is null without filters', () => {
    expect(suggestFilterRemoval(index)).toBeNull();
  });
});
