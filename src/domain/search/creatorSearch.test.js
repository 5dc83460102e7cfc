import { buildIndex, listNames } from '../../../testing/buildIndex.js';
import { searchCreators } from './creatorSearch.js';

const index = buildIndex({
  recipes: [
    { name: 'Gin Basil Smash', creator: 'Jörg Meyer' },
    { name: 'Blue Blazer', creator: 'Jerry Thomas' },
    { name: 'Zombie', creator: 'Donn Beach' },
  ],
  creators: [{ name: 'Donn Beach', aliases: ['Ernest Gantt'] }],
});

test.each([
  ['', ['Donn Beach', 'Jörg Meyer', 'Jerry Thomas']],
  ['j', ['Jörg Meyer', 'Jerry Thomas']],
  ['meyer jorg', ['Jörg Meyer']],
  ['gantt', ['Donn Beach']],
  ['each', []],
])('%j lists %j, by surname', (searchText, expected) => {
  expect(listNames(searchCreators(index, searchText))).toEqual(expected);
});
