import { listBookPages } from './bookPages.js';
import { queryRecipes } from './recipeQuery.js';

/**
 * The matches of every book status as `{ bookEntry, recipe }`: the drinks that are only in the book,
 * then the catalog's recipes, best first.
 */
export function searchBookAndCatalog(index, query, userState) {
  const book = listBookPages(index, query, userState);
  const catalog = queryRecipes(index, query, userState);
  const results = [
    {
      correctedText: book.correctedText,
      entries: book.entries.filter(({ recipe }) => recipe === null),
    },
    {
      correctedText: catalog.correctedText,
      entries: catalog.recipes.map((recipe) => ({ bookEntry: recipe.bookEntry, recipe })),
    },
  ].filter(({ entries }) => entries.length > 0);

  // Each search corrects typos by itself. The text as typed wins, then the catalog's correction.
  const texts = results.map((result) => result.correctedText);
  const correctedText = texts.includes(null) ? null : (texts.at(-1) ?? null);
  const entries = results.flatMap((result) =>
    result.correctedText === correctedText ? result.entries : [],
  );
  return { entries, correctedText, exclusionLabels: catalog.exclusionLabels };
}
