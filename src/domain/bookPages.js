import { listFilterConditions } from './filterConditions.js';
import { getBookCandidates } from './search/bookCandidates.js';
import { formatSearchText, parseSearchText } from './search/parseSearchText.js';
import { runSearch } from './search/searchRecipes.js';

/** In the Book tab a bare number of up to three digits is a page. */
export function toBookSearchText(searchText) {
  const trimmedText = searchText.trim();
  return /^\d{1,3}$/.test(trimmedText) ? `page ${trimmedText}` : searchText;
}

export function isPageSearch(searchText) {
  return parseSearchText(toBookSearchText(searchText)).page !== null;
}

/**
 * The printed drinks that match, as `{ bookEntry, recipe }` in page order. A drink that is only in
 * the book has a null `recipe` and passes no filter. When the text asks for a page on which no
 * drink is printed, that is `missingPageNumber` and `entries` are the nearest pages on either side.
 */
export function listBookPages(index, { searchText = '', filters } = {}, userState) {
  const { page, ...query } = parseSearchText(toBookSearchText(searchText));
  const search = runSearch(index, getBookCandidates(index), { ...query, page: null });
  const correctedText = search.correctedText && formatSearchText({ ...search.query, page });
  const { exclusionLabels } = search;
  const conditions = listFilterConditions(index, filters, userState);
  const isFiltered = conditions.length > 0 || exclusionLabels.length > 0;
  const entries = search.recipes
    .map(({ bookEntry }) => ({
      bookEntry,
      recipe: index.recipesById.get(bookEntry.recipeId) ?? null,
    }))
    .filter(({ recipe }) =>
      recipe ? conditions.every(({ matches }) => matches(recipe)) : !isFiltered,
    );
  if (!page) return { entries, missingPageNumber: null, correctedText, exclusionLabels };

  const isPrinted = index.bookEntries.some(({ pageNumber }) => pageNumber === page.number);
  const pageNumbers = isPrinted ? [page.number] : findNearestPageNumbers(entries, page.number);
  return {
    entries: entries.filter(({ bookEntry }) => pageNumbers.includes(bookEntry.pageNumber)),
    missingPageNumber: isPrinted ? null : page.number,
    correctedText,
    exclusionLabels,
  };
}

function findNearestPageNumbers(entries, missingPageNumber) {
  const pageNumbers = entries.map(({ bookEntry }) => bookEntry.pageNumber);
  return [
    ...pageNumbers.filter((pageNumber) => pageNumber < missingPageNumber).slice(-1),
    ...pageNumbers.filter((pageNumber) => pageNumber > missingPageNumber).slice(0, 1),
  ];
}
