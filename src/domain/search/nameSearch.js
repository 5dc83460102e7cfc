import { sortByKey } from '../collections.js';
import { foldText, foldWords } from './foldText.js';
import { MAX_SEARCH_LENGTH } from './parseSearchText.js';
import { hasWholeWords, hasWordPrefix } from './wordBoundaries.js';

/**
 * Creates a search over `items`, each `{ name, aliases }`. The search returns the items in which
 * every word of the text starts a word, best match first; equal matches keep the order of `items`.
 */
export function createNameSearch(items) {
  const candidates = items.map((item) => {
    const names = [item.name, ...item.aliases].map(foldText);
    return { item, names, allNames: names.join(' ') };
  });

  return function searchNames(searchText) {
    const words = foldWords(searchText.slice(0, MAX_SEARCH_LENGTH));
    if (words.length === 0) return items;
    const matches = candidates.filter(({ allNames }) =>
      words.every((word) => hasWordPrefix(allNames, word)),
    );
    const phrase = words.join(' ');
    return sortByKey(matches, ({ names }) => getRank(names, phrase)).map(({ item }) => item);
  };
}

function getRank([name, ...aliases], phrase) {
  const criteria = [
    name === phrase,
    aliases.includes(phrase),
    hasWholeWords(name, phrase),
    name.startsWith(phrase),
    hasWordPrefix(name, phrase),
  ];
  return criteria.includes(true) ? criteria.indexOf(true) : criteria.length;
}
