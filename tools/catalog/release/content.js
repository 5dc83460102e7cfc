import { isDeepStrictEqual } from 'node:util';

import { groupRows } from '../rows.js';

export const EMPTY_RELEASE = {
  meta: { release: 0 },
  recipes: [],
  recipeLines: [],
  ingredients: [],
  houseRecipes: [],
  creators: [],
  bookEntries: [],
  retiredRecipes: [],
};

/** Returns the part of a release that the editor's files determine, as `buildContent` does. */
export function extractContent({ schemaVersion, meta, retiredRecipes, recipes, ...tables }) {
  return {
    ...tables,
    recipes: recipes.map(({ addedRelease, updatedRelease, ...recipe }) => recipe),
  };
}

export function hasContent(release, content) {
  return isDeepStrictEqual(extractContent(release), content);
}

/** Returns the recipes of a release or of its content, each with its `lines`. */
export function joinRecipeLines({ recipes, recipeLines }) {
  const linesByRecipeId = groupRows(recipeLines, ({ recipeId }) => recipeId);
  return recipes.map((recipe) => ({ ...recipe, lines: linesByRecipeId.get(recipe.id) }));
}

/** Lists the fields of `row` whose values differ in `previousRow`. */
export function listChangedFields(previousRow, row) {
  return Object.keys(row).filter((field) => !isDeepStrictEqual(previousRow[field], row[field]));
}
