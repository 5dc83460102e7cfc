import memoizeOne from 'memoize-one';
import { groupByKeys } from './collections.js';
import { listLineIngredientIds } from './ingredientIndex.js';
import { listSelfAndAncestors } from './ingredientStyles.js';

/**
 * Maps an ingredient id to the ids, among those that recipe lines call for, that contain it: the
 * ingredient itself, its styles, what is named after it ("Egg white" for "Egg"), and whatever is
 * house-made from those, at any depth. An ingredient that no recipe contains has no key.
 */
export const getContainerIdsByIngredientId = memoizeOne(
  ({ ingredients, ingredientsById, recipesByIngredientId }) => {
    const idsByName = new Map(ingredients.map(({ id, sortKey }) => [sortKey, id]));

    function listContainedIds(ingredientId) {
      const ingredient = ingredientsById.get(ingredientId);
      const words = ingredient.sortKey.split(' ');
      const componentIds = ingredient.houseRecipe
        ? listLineIngredientIds(ingredient.houseRecipe)
        : [];
      return [
        ...listSelfAndAncestors(ingredient, ingredientsById).map(({ id }) => id),
        ...words.flatMap(
          (_, wordCount) => idsByName.get(words.slice(0, wordCount).join(' ')) ?? [],
        ),
        ...componentIds.flatMap(listContainedIds),
      ];
    }

    return groupByKeys([...recipesByIngredientId.keys()], (id) => new Set(listContainedIds(id)));
  },
);

/** The Set of recipes that contain any of `ingredientIds`. */
export function findRecipesContaining(index, ingredientIds) {
  const containerIdsByIngredientId = getContainerIdsByIngredientId(index);
  const containerIds = ingredientIds.flatMap((id) => containerIdsByIngredientId.get(id) ?? []);
  return new Set(containerIds.flatMap((id) => index.recipesByIngredientId.get(id)));
}
