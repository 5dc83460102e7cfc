import { readFileSync } from 'node:fs';

/** The bundled release, from which tests derive their expected values. */
export const release = JSON.parse(
  readFileSync(new URL('../../assets/catalog/release.json', import.meta.url), 'utf8'),
);

export const unprintedRecipe = release.recipes.find(({ bookStatus }) => bookStatus === 'new');

export const countRecipes = (predicate) => release.recipes.filter(predicate).length;
