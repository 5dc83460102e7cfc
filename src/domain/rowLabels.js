/** Names a personal row in the user's words, with the catalog's names from `index`. */
export function getRowLabel(index, table, row) {
  const recipe = index.recipesById.get(row.recipeId) ?? index.retiredRecipesById.get(row.recipeId);
  const recipeName = recipe?.name ?? 'a retired recipe';
  switch (table) {
    case 'inventoryItems':
      return `${index.ingredientsById.get(row.ingredientId)?.name ?? 'An ingredient'} in your bar`;
    case 'recipeMarks':
      return `Your marks and comment on ${recipeName}`;
    case 'recipeLists':
      return `The list “${row.name}”`;
    case 'recipeListItems':
      return `List item for ${recipeName}`;
    case 'journalEntries':
      return `Journal entry for ${recipeName}`;
    default:
      return 'Your settings';
  }
}
