import { buildLists } from './lists.js';

test('the suffix of a duplicate name skips one that another list already has', () => {
  const listRows = ['Patio', 'patio', 'Patio (2)'].map((name, sortIndex) => ({
    id: `${sortIndex}`,
    name,
    sortIndex,
  }));
  const displayNames = buildLists(listRows, []).map((list) => list.displayName);
  expect(displayNames).toEqual(['Patio', 'patio (3)', 'Patio (2)']);
});
