import { buildIndex } from '../../testing/buildIndex.js';
import { groupRecipes } from './browse.js';

const { recipes } = buildIndex({
  recipes: [
    { name: 'Zombie', type: 'Tiki', creator: 'Donn Beach', year: 1934 },
    { name: 'Navy Grog', type: 'Tiki', creator: 'Donn Beach', year: 1941 },
    { name: 'Hanky Panky', baseSpirit: 'Gin', type: 'Martini', creator: 'Ada Coleman', year: 1925 },
    { name: 'Between the Sheets', baseSpirit: 'Brandy', secondarySpirit: 'Rum' },
  ],
});

test.each([
  ['spirit', ['Rum: 3', 'Brandy: 1', 'Gin: 1']],
  ['type', ['Tiki: 2', 'Martini: 1', 'Sour: 1']],
  ['creator', ['Donn Beach: 2', 'Ada Coleman: 1']],
  ['decade', ['1920: 1', '1930: 1', '1940: 1']],
])('the groups by %s are %j', (grouping, expected) => {
  const groups = groupRecipes(recipes, grouping);
  expect(groups.map((group) => `${group.value}: ${group.recipes.length}`)).toEqual(expected);
});

test('a group spans the years of its dated recipes', () => {
  expect(groupRecipes(recipes, 'spirit')).toMatchObject([
    { value: 'Rum', firstYear: 1934, lastYear: 1941 },
    { value: 'Brandy', firstYear: null, lastYear: null },
    { value: 'Gin', firstYear: 1925, lastYear: 1925 },
  ]);
});
