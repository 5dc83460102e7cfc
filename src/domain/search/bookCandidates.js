import memoizeOne from 'memoize-one';

/**
 * One searchable recipe per book entry, in page order: the catalog's recipe or, for a drink that
 * is only in the book, a record of what the entry prints.
 */
export const getBookCandidates = memoizeOne((index) =>
  index.bookEntries.map(
    (bookEntry) =>
      index.recipesById.get(bookEntry.recipeId) ?? {
        name: bookEntry.printedName,
        lines: bookEntry.lines,
        bookEntry,
        creator: null,
        spirits: [],
        type: null,
        year: null,
      },
  ),
);
