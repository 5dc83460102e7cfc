import { foldText, foldWords } from './search/foldText.js';

// Each word adds a condition to the SQL query, and SQLite limits the depth of an expression.
const MAX_WORD_COUNT = 20;

/** Splits `searchText` into folded words, each with the ids of the recipes whose name contains it. */
export function buildJournalSearchTerms(index, searchText) {
  const words = foldWords(searchText).slice(0, MAX_WORD_COUNT);
  if (words.length === 0) return [];
  const recipes = [...index.recipes, ...index.retiredRecipesById.values()].map(({ id, name }) => ({
    id,
    foldedName: foldText(name),
  }));
  return words.map((word) => ({
    word,
    recipeIds: recipes.filter(({ foldedName }) => foldedName.includes(word)).map(({ id }) => id),
  }));
}
