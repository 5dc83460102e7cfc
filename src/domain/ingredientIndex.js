import { groupByKeys, listDistinct, mapById, sortByName } from './collections.js';
import { listSatisfiedIngredientIds } from './ingredientStyles.js';
import { toSortKey } from './search/foldText.js';

export function listLineIngredientIds({ lines }) {
  return listDistinct(lines.map(({ ingredientId }) => ingredientId));
}

/** The release's ingredients by name, each linked to its house recipe, styles and uses. */
export function indexIngredients(release, recipes) {
  const houseRecipesById = new Map(
    release.houseRecipes.map((houseRecipe) => [houseRecipe.ingredientId, houseRecipe]),
  );
  const ingredients = sortByName(
    release.ingredients.map((ingredient) => ({
      sortKey: toSortKey(ingredient.name),
      houseRecipe: houseRecipesById.get(ingredient.id) ?? null,
      ...ingredient,
    })),
  );
  const ingredientsById = mapById(ingredients);
  const stylesByParentId = groupByKeys(ingredients, ({ parentId }) => [parentId]);
  const recipesByIngredientId = groupByKeys(recipes, listLineIngredientIds);
  const houseUsesByIngredientId = groupByKeys(ingredients, ({ houseRecipe }) =>
    houseRecipe ? listLineIngredientIds(houseRecipe) : [],
  );

  for (const ingredient of ingredients) {
    const satisfiedIds = listSatisfiedIngredientIds(ingredient, ingredientsById);
    ingredient.styles = stylesByParentId.get(ingredient.id) ?? [];
    ingredient.recipes = mergeGroups(recipesByIngredientId, satisfiedIds);
    ingredient.houseUses = mergeGroups(houseUsesByIngredientId, satisfiedIds);
  }
  return { ingredients, ingredientsById, recipesByIngredientId };
}

function mergeGroups(groupsById, ids) {
  const groups = ids.map((id) => groupsById.get(id)).filter(Boolean);
  return groups.length > 1 ? sortByName(listDistinct(groups.flat())) : (groups[0] ?? []);
}
