import { toBookSearchText } from '../../domain/bookPages.js';

const PAGE_SORT = { key: 'page', direction: 'asc' };

function createScope(bookStatuses, sort) {
  return { filters: { bookStatuses }, sort, interpretSearchText: toBookSearchText };
}

/** What each of the Book tab's views adds to the user's query. */
export const BOOK_SCOPES = {
  overview: createScope([]),
  pages: createScope(['inBook', 'revised'], PAGE_SORT),
  revised: createScope(['revised'], PAGE_SORT),
  new: createScope(['new']),
  historic: createScope(['historic']),
};
