import { listDistinct, sortByKey } from '../collections.js';
import { formatIngredientInSentence } from '../ingredientNames.js';
import { scoreMatch } from './ranking.js';
import { searchRecipes } from './searchRecipes.js';

const FIELDS_SHOWN_IN_ROW = new Set(['name', 'creator', 'spirit', 'year', 'century']);

/**
 * Why `recipe` matches `searchText`, such as "Sour · With ginger syrup". Null when its row, which
 * shows name, spirits, creator and year, already explains the match.
 */
export function describeMatch(index, recipe, searchText = '') {
  const { scores, alternatives, query } = searchRecipes(index, searchText);
  if (!scores?.has(recipe)) return null;

  const terms = alternatives.find((alternative) => alternative.scores.has(recipe))?.terms ?? [];
  const attributes = listDistinct(terms.flatMap((term) => findHiddenMatch(recipe, term, terms)));
  const listValues = (field) =>
    attributes.filter((attribute) => attribute.field === field).map(({ value }) => value);
  const formatIngredients = (field) =>
    listValues(field)
      .map((id) => formatIngredientInSentence(index, id))
      .join(', ');
  const ingredientNames = formatIngredients('ingredient');
  const styleNames = formatIngredients('style');

  const reasons = [
    query.page && `Page ${recipe.bookEntry.pageNumber}`,
    ...listValues('printedName').map((name) => `Printed as ${name}`),
    ...listValues('type'),
    ingredientNames && `With ${ingredientNames}`,
    styleNames && `Works with ${styleNames}`,
  ];
  return reasons.filter(Boolean).join(' · ') || null;
}

/** The best attribute of `recipe` that `term` matches, in an array; empty if the row shows one. */
function findHiddenMatch(recipe, term, terms) {
  const attributes = [...term.matches.keys()].filter(({ recipes }) => recipes.includes(recipe));
  if (attributes.some(({ field }) => FIELDS_SHOWN_IN_ROW.has(field))) return [];
  // Summing over all terms picks ginger syrup, not simple syrup, for the "syrup" of "ginger syrup".
  const sumScores = (attribute) =>
    terms
      .filter(({ matches }) => matches.has(attribute))
      .reduce((sum, { matches }) => sum + scoreMatch(attribute, matches.get(attribute)), 0);
  return sortByKey(attributes, sumScores, 'desc').slice(0, 1);
}
