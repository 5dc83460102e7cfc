import { parseRelease, RELEASE_SCHEMA_VERSION } from '../../../src/domain/releaseSchema.js';
import { indexRows } from '../rows.js';
import { joinRecipeLines, listChangedFields } from './content.js';
import { listRetiredRecipes } from './retirement.js';

// A new photo or book entry does not change the drink, so the app does not announce it as changed.
const UNVERSIONED_FIELDS = ['photoKey', 'bookStatus'];

function addReleaseNumbers(content, predecessor, releaseNumber) {
  const previousRecipesById = indexRows(joinRecipeLines(predecessor), 'id');
  return joinRecipeLines(content).map((recipe) => {
    const previousRecipe = previousRecipesById.get(recipe.id);
    const isUnchanged =
      previousRecipe &&
      listChangedFields(previousRecipe, recipe).every((field) =>
        UNVERSIONED_FIELDS.includes(field),
      );
    const { lines, ...fields } = recipe;
    return {
      ...fields,
      addedRelease: previousRecipe?.addedRelease ?? releaseNumber,
      updatedRelease: isUnchanged ? previousRecipe.updatedRelease : releaseNumber,
    };
  });
}

/** Builds the release that follows `history.predecessor`. */
export function buildRelease(content, history, photoByteCount) {
  const releaseNumber = history.predecessor.meta.release + 1;
  const release = {
    ...content,
    schemaVersion: RELEASE_SCHEMA_VERSION,
    meta: {
      release: releaseNumber,
      publishedAt: new Date().toISOString(),
      recipeCount: content.recipes.length,
      houseCount: content.houseRecipes.length,
      photoByteCount,
    },
    recipes: addReleaseNumbers(content, history.predecessor, releaseNumber),
    retiredRecipes: listRetiredRecipes(content, history),
  };
  // The app's own parser guarantees that nothing is written that a device would reject.
  return parseRelease(JSON.stringify(release));
}
