import { BOOK_STATUS_LABELS } from './bookComparison.js';
import { formatIngredientInSentence } from './ingredientNames.js';
import { formatYearRange, MIN_FILTER_YEAR } from './years.js';

export const EMPTY_FILTERS = {
  spirits: [],
  types: [],
  creators: [],
  sources: [],
  bookStatuses: [],
  flagStates: [],
  withIngredientIds: [],
  withoutIngredientIds: [],
  yearRange: null,
  canMakeOnly: false,
  favoritesOnly: false,
  oneAwayOnly: false,
  notTriedOnly: false,
};

export const SOURCE_LABELS = { house: 'House', classic: 'Classic' };
export const FLAG_STATE_LABELS = { flagged: 'Flagged', unflagged: 'Not flagged' };
export const TOGGLE_LABELS = {
  canMakeOnly: 'Can make',
  favoritesOnly: 'Favorites',
  oneAwayOnly: 'One ingredient away',
  notTriedOnly: 'Not tried yet',
};

const VALUE_FORMATTERS = {
  spirits: (spirit) => spirit,
  types: (type) => type,
  creators: (creator) => creator,
  sources: (source) => SOURCE_LABELS[source],
  bookStatuses: (bookStatus) => BOOK_STATUS_LABELS[bookStatus],
  flagStates: (flagState) => FLAG_STATE_LABELS[flagState],
  withIngredientIds: (id, index) => `With ${formatIngredientInSentence(index, id)}`,
  withoutIngredientIds: (id, index) => `No ${formatIngredientInSentence(index, id)}`,
};

/** A copy of `filters` with `value` added to the multi-select `group`, or removed if present. */
export function toggleFilterValue(filters, group, value) {
  const values = filters[group] ?? [];
  return {
    ...filters,
    [group]: values.includes(value) ? values.filter((item) => item !== value) : [...values, value],
  };
}

/**
 * Completes partial `filters`. A year range that spans the whole slider, from 1800 to the year of
 * the release or later, becomes null so that undated recipes stay listed.
 */
export function normalizeFilters(index, filters) {
  const completeFilters = { ...EMPTY_FILTERS, ...filters };
  const { yearRange } = completeFilters;
  const isFullRange =
    yearRange !== null &&
    yearRange.from <= MIN_FILTER_YEAR &&
    yearRange.to >= new Date(index.meta.publishedAt).getUTCFullYear();
  return isFullRange ? { ...completeFilters, yearRange: null } : completeFilters;
}

/** One removable chip per applied value: `{ key, group, label, remainingFilters }`. */
export function listAppliedFilters(index, partialFilters) {
  const filters = normalizeFilters(index, partialFilters);
  const createGroupChip = (group, label) => ({
    key: group,
    group,
    label,
    remainingFilters: { ...filters, [group]: EMPTY_FILTERS[group] },
  });

  const valueChips = Object.entries(VALUE_FORMATTERS).flatMap(([group, formatValue]) =>
    filters[group].map((value) => ({
      key: `${group}:${value}`,
      group,
      label: formatValue(value, index),
      remainingFilters: toggleFilterValue(filters, group, value),
    })),
  );
  const yearChips = filters.yearRange
    ? [createGroupChip('yearRange', formatYearRange(filters.yearRange))]
    : [];
  const toggleChips = Object.entries(TOGGLE_LABELS)
    .filter(([toggle]) => filters[toggle])
    .map(([toggle, label]) => createGroupChip(toggle, label));
  return [...valueChips, ...yearChips, ...toggleChips];
}
