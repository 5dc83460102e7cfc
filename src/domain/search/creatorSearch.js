import memoizeOne from 'memoize-one';
import { createNameSearch } from './nameSearch.js';

const getCreatorSearch = memoizeOne((index) => createNameSearch(index.creators));

/** The items of `index.creators` whose name or alias matches `searchText`, by surname. */
export function searchCreators(index, searchText = '') {
  const matches = new Set(getCreatorSearch(index)(searchText));
  return index.creators.filter((creator) => matches.has(creator));
}
