import { buildIndex } from '../../testing/buildIndex.js';
import { EMPTY_FILTERS, listAppliedFilters, toggleFilterValue } from './filters.js';

const index = buildIndex({ recipes: [{ name: 'Flip', lines: ['egg'] }] });

describe('toggleFilterValue', () => {
  test('adds a value without changing its input', () => {
    expect(toggleFilterValue(EMPTY_FILTERS, 'spirits', 'Rum').spirits).toEqual(['Rum']);
    expect(EMPTY_FILTERS.spirits).toEqual([]);
  });

  test('removes a selected value', () => {
    expect(toggleFilterValue({ spirits: ['Rum', 'Gin'] }, 'spirits', 'Rum').spirits).toEqual([
      'Gin',
    ]);
  });
});

describe('listAppliedFilters', () => {
  test.each([
    [{ spirits: ['Rum'] }, 'Rum'],
    [{ types: ['Sour'] }, 'Sour'],
    [{ creators: ['Sam Ross'] }, 'Sam Ross'],
    [{ sources: ['house'] }, 'House'],
    [{ bookStatuses: ['inBook'] }, 'In book'],
    [{ flagStates: ['unflagged'] }, 'Not flagged'],
    [{ withIngredientIds: ['egg'] }, 'With egg'],
    [{ withoutIngredientIds: ['egg'] }, 'No egg'],
    [{ yearRange: { from: 1934, to: 1934 } }, '1934'],
    [{ yearRange: { from: 1930, to: 1939 } }, '1930s'],
    [{ yearRange: { from: 1921, to: 1930 } }, '1921–1930'],
    [{ canMakeOnly: true }, 'Can make'],
    [{ favoritesOnly: true }, 'Favorites'],
    [{ oneAwayOnly: true }, 'One ingredient away'],
    [{ notTriedOnly: true }, 'Not tried yet'],
  ])('%j is the removable chip %j', (filters, label) => {
    expect(listAppliedFilters(index, filters)).toMatchObject([
      { label, remainingFilters: EMPTY_FILTERS },
    ]);
  });

  test('removing a chip keeps the other values', () => {
    const [chip] = listAppliedFilters(index, { spirits: ['Rum', 'Gin'], canMakeOnly: true });
    expect(chip.remainingFilters).toEqual({
      ...EMPTY_FILTERS,
      spirits: ['Gin'],
      canMakeOnly: true,
    });
  });

  test('the full year range is no chip', () => {
    expect(listAppliedFilters(index, { yearRange: { from: 1800, to: 2026 } })).toEqual([]);
  });
});
