import { buildRecipeIndex, queryRecipes } from '../src/domain/recipeQuery.js';
import { parseRelease } from '../src/domain/releaseSchema.js';
import { buildRelease } from './buildRelease.js';

/** The index of `buildRelease(tables)`. Throws if the tables do not make a valid release. */
export function buildIndex(tables) {
  return buildRecipeIndex(parseRelease(JSON.stringify(buildRelease(tables))));
}

export function listNames(items) {
  return items.map(({ name }) => name);
}

export function queryNames(index, query, userState) {
  return listNames(queryRecipes(index, query, userState).recipes);
}

export function searchNames(index, searchText) {
  return queryNames(index, { searchText });
}

/** The search box's text after each keystroke of `text`. */
export function listKeystrokes(text) {
  return Array.from(text, (_, position) => text.slice(0, position + 1));
}
