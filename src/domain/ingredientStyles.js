/** `ingredient`, then its parent, and so on up to the most general ingredient. */
export function listSelfAndAncestors(ingredient, ingredientsById) {
  const parent = ingredientsById.get(ingredient.parentId);
  return parent ? [ingredient, ...listSelfAndAncestors(parent, ingredientsById)] : [ingredient];
}

/**
 * The ingredient ids whose lines `ingredient` satisfies: its own and its ancestors'. A line that
 * calls for a house-made ingredient is satisfied only by that ingredient itself.
 */
export function listSatisfiedIngredientIds(ingredient, ingredientsById) {
  return listSelfAndAncestors(ingredient, ingredientsById)
    .filter((candidate) => candidate === ingredient || !candidate.isHouseMade)
    .map(({ id }) => id);
}
