import { buildIndex } from '../../testing/buildIndex.js';
import { applyScope, listEditableFilters } from './queryScope.js';

const GIN_SCOPE = { filters: { spirits: ['Gin'] } };
const RUM_SOURS = { spirits: ['Rum'], types: ['Sour'] };

test('a scope replaces its own filter groups and keeps the others', () => {
  const { filters } = applyScope({ filters: RUM_SOURS }, GIN_SCOPE);
  expect(filters).toEqual({ spirits: ['Gin'], types: ['Sour'] });
});

test('a filter that the scope replaces has no chip', () => {
  const index = buildIndex({ recipes: [{ name: 'Daiquiri' }] });
  expect(listEditableFilters(index, RUM_SOURS, GIN_SCOPE)).toMatchObject([{ label: 'Sour' }]);
});
