import { formatDecade, getDecade } from './years.js';

const TITLE_FORMATTERS = {
  name: ({ sortKey }) => /^\p{L}/u.exec(sortKey)?.[0].toUpperCase() ?? '#',
  date: ({ year }) => (year === null ? 'Undated' : formatDecade(getDecade(year))),
  creator: ({ creator }) => creator ?? 'Creator unknown',
  relevance: () => null,
};

/** The header above `recipe` in a list sorted by `sortKey`; null for a ranked list. */
export function getSectionTitle(recipe, sortKey) {
  return TITLE_FORMATTERS[sortKey](recipe);
}
