import memoizeOne from 'memoize-one';
import { groupByKeys } from './collections.js';
import { listLineIngredientIds } from './ingredientIndex.js';
import { listSelfAndAncestors } from './ingredientStyles.js';

/**
 * Maps an ingredient id to the ids, among those that recipe lines call for, that contain it: the
 * ingredient itself, its styles, and whatever is house-made from either, at any depth. An
 * ingredient that no recipe contains has no key.
 */
export const getContainerIdsByIngredientId = memoizeOne((index) =>
  groupByKeys(
    [...index.recipesByIngredientId.keys()],
    (id) => new Set(listContainedIds(id, index.ingredientsById)),
  ),
);

function listContainedIds(ingredientId, ingredientsById) {
  const ingredient = ingredientsById.get(ingredientId);
  const componentIds = ingredient.houseRecipe ? listLineIngredientIds(ingredient.houseRecipe) : [];
  return [
    ...listSelfAndAncestors(ingredient, ingredientsById).map(({ id }) => id),
    ...componentIds.flatMap((id) => listContainedIds(id, ingredientsById)),
  ];
}

/** The Set of recipes that contain any of `ingredientIds`. */
export function findRecipesContaining(index, ingredientIds) {
  const containerIdsByIngredientId = getContainerIdsByIngredientId(index);
  const containerIds = ingredientIds.flatMap((id) => containerIdsByIngredientId.get(id) ?? []);
  return new Set(containerIds.flatMap((id) => index.recipesByIngredientId.get(id)));
}
