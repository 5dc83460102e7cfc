import { sortByKey } from '../collections.js';
import { foldText, foldWords } from './foldText.js';
import { MAX_SEARCH_LENGTH } from './parseSearchText.js';

/**
 * Creates a search over `items`, each `{ name, aliases }`. The search returns the items in which
 * every word of the text starts a word, best match first; equal matches keep the order of `items`.
 */
export function createNameSearch(items) {
  // A space on both sides of every word lets `includes` test for word boundaries.
  const candidates = items.map((item) => {
    const names = [item.name, ...item.aliases].map((name) => ` ${foldText(name)} `);
    return { item, names, allNames: names.join('') };
  });

  return function searchNames(searchText) {
    const wordStarts = foldWords(searchText.slice(0, MAX_SEARCH_LENGTH)).map((word) => ` ${word}`);
    if (wordStarts.length === 0) return items;
    const matches = candidates.filter(({ allNames }) =>
      wordStarts.every((wordStart) => allNames.includes(wordStart)),
    );
    const phrase = wordStarts.join('');
    return sortByKey(matches, ({ names }) => getRank(names, phrase)).map(({ item }) => item);
  };
}

function getRank([name, ...aliases], phrase) {
  const wholePhrase = `${phrase} `;
  const criteria = [
    name === wholePhrase,
    aliases.includes(wholePhrase),
    name.includes(wholePhrase),
    name.startsWith(phrase),
    name.includes(phrase),
  ];
  return criteria.includes(true) ? criteria.indexOf(true) : criteria.length;
}
