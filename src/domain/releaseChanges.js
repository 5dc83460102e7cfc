const FIRST_RELEASE = 1;

/**
 * The recipes added and changed after `previousRelease`, by name. When that is null, the changes of
 * the installed release alone; the first release has none.
 */
export function listReleaseChanges({ meta, recipes }, previousRelease = null) {
  const sinceRelease = previousRelease ?? Math.max(meta.release - 1, FIRST_RELEASE);
  const isAdded = ({ addedRelease }) => addedRelease > sinceRelease;
  return {
    sinceRelease,
    added: recipes.filter(isAdded),
    changed: recipes.filter((recipe) => recipe.updatedRelease > sinceRelease && !isAdded(recipe)),
  };
}
