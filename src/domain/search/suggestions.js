import { listDistinct, sortByKey } from '../collections.js';
import { normalizeFilters, toggleFilterValue } from '../filters.js';
import { formatDecade, formatYearRange, getDecadeRange, isYearInRange } from '../years.js';
import { formatSearchText } from './parseSearchText.js';
import { searchRecipes } from './searchRecipes.js';

const MAX_SUGGESTIONS = 6;
const MIN_WORD_LENGTH = 2;
const MIN_DECADE_DIGITS = 3;
const GROUP_BY_FIELD = { spirit: 'spirits', type: 'types', creator: 'creators' };

/**
 * The spirits, types, creators and decades that `searchText` names and that some match has, as
 * `{ key, group, label, filters, searchText }`: the query with the filter replacing its words.
 */
export function suggestFilters(index, { searchText = '', filters: partialFilters } = {}) {
  const search = searchRecipes(index, searchText);
  // A filter for one alternative would hide the others.
  if (search.alternatives.length > 1) return [];
  const filters = normalizeFilters(index, partialFilters);
  const suggestions = [
    ...suggestValues(search, filters),
    ...suggestDecades(index, search, filters),
  ];
  return suggestions.slice(0, MAX_SUGGESTIONS);
}

function suggestValues(search, filters) {
  const listUsedTerms = (attribute) => search.terms.filter(({ matches }) => matches.has(attribute));
  const attributes = search.terms
    .filter(({ word }) => word.length >= MIN_WORD_LENGTH)
    .flatMap(({ matches }) => [...matches.keys()].filter(({ field }) => field in GROUP_BY_FIELD))
    .filter(({ field, value }) => !filters[GROUP_BY_FIELD[field]].includes(value))
    .filter(({ recipes }) => recipes.some((recipe) => search.scores.has(recipe)));
  const largestFirst = sortByKey(listDistinct(attributes), ({ recipes }) => recipes.length, 'desc');

  return sortByKey(largestFirst, (attribute) => listUsedTerms(attribute).length, 'desc').map(
    (attribute) => {
      const group = GROUP_BY_FIELD[attribute.field];
      return {
        key: `${group}:${attribute.value}`,
        group,
        label: attribute.value,
        filters: toggleFilterValue(filters, group, attribute.value),
        searchText: formatUnusedText(search, listUsedTerms(attribute)),
      };
    },
  );
}

function suggestDecades(index, search, filters) {
  const terms = search.terms.filter(({ word }) => word.length >= MIN_DECADE_DIGITS);
  return index.decades.flatMap((decade) => {
    const label = formatDecade(decade);
    const yearRange = getDecadeRange(decade);
    const usedParts = [
      ...terms.filter(({ word }) => label.startsWith(word)),
      ...search.query.dateRanges.filter((range) => formatYearRange(range) === label),
    ];
    const isApplied = filters.yearRange !== null && formatYearRange(filters.yearRange) === label;
    if (usedParts.length === 0 || isApplied) return [];
    if (!search.recipes.some(({ year }) => isYearInRange(year, yearRange))) return [];
    return {
      key: `yearRange:${decade}`,
      group: 'yearRange',
      label,
      filters: { ...filters, yearRange },
      searchText: formatUnusedText(search, usedParts),
    };
  });
}

/** The search text without `usedParts`, which are terms and date ranges of the search. */
function formatUnusedText({ terms, exclusions, query }, usedParts) {
  const isUnused = (part) => !usedParts.includes(part);
  return formatSearchText({
    words: [
      ...terms.filter(isUnused).map(({ word }) => word),
      ...exclusions.map(({ text }) => text),
    ],
    dateRanges: query.dateRanges.filter(isUnused),
    page: query.page,
  });
}
