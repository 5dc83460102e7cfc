import { compareWithBook } from './bookComparison.js';
import { groupRecipes } from './browse.js';
import { groupByKeys, listDistinct, mapById, sortByKey, sortByName } from './collections.js';
import { indexIngredients, listLineIngredientIds } from './ingredientIndex.js';
import { toSortKey } from './search/foldText.js';

/**
 * Joins the tables of a valid `release` into the objects that every list is computed from. This
 * runs at every launch, so what only search or a filter needs is built by that module on first use.
 */
export function buildRecipeIndex(release) {
  const creatorsByName = new Map(release.creators.map((creator) => [creator.name, creator]));
  const recipes = indexRecipes(release, creatorsByName);
  return {
    meta: release.meta,
    recipes,
    recipesById: mapById(recipes),
    ...indexIngredients(release, recipes),
    bookEntries: sortByKey(release.bookEntries, ({ pageNumber }) => pageNumber),
    retiredRecipesById: mapById(release.retiredRecipes),
    spirits: groupRecipes(recipes, 'spirit').map(({ value }) => value),
    types: groupRecipes(recipes, 'type').map(({ value }) => value),
    decades: groupRecipes(recipes, 'decade').map(({ value }) => value),
    creators: groupRecipes(recipes, 'creator').map((group) => ({
      ...creatorsByName.get(group.value),
      ...group,
    })),
  };
}

function indexRecipes(release, creatorsByName) {
  const linesByRecipeId = groupByKeys(release.recipeLines, ({ recipeId }) => [recipeId]);
  const entriesByRecipeId = new Map(release.bookEntries.map((entry) => [entry.recipeId, entry]));
  const optionalIngredientIds = new Set(
    release.ingredients.filter(({ optionalForCanMake }) => optionalForCanMake).map(({ id }) => id),
  );

  const recipes = release.recipes.map((fields) => {
    const lines = linesByRecipeId.get(fields.id) ?? [];
    const bookEntry = entriesByRecipeId.get(fields.id) ?? null;
    const isRevised = bookEntry !== null && fields.bookStatus === 'revised';
    return {
      sortKey: toSortKey(fields.name),
      lines: lines.sort((left, right) => left.position - right.position),
      requiredIngredientIds: listLineIngredientIds({ lines }).filter(
        (id) => !optionalIngredientIds.has(id),
      ),
      spirits: listDistinct([fields.baseSpirit, fields.secondarySpirit ?? fields.baseSpirit]),
      creatorSortName: creatorsByName.get(fields.creator)?.sortName ?? null,
      bookEntry,
      bookChanges: isRevised ? compareWithBook({ ...fields, lines }, bookEntry) : [],
      ...fields,
    };
  });
  return sortByName(recipes);
}
