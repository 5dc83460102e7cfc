/** The recipes that the installed release added and changed, by name. The first release has none. */
export function listReleaseChanges({ meta: { release }, recipes }) {
  if (release === 1) return { added: [], changed: [] };
  return {
    added: recipes.filter(({ addedRelease }) => addedRelease === release),
    changed: recipes.filter(
      ({ addedRelease, updatedRelease }) => updatedRelease === release && addedRelease !== release,
    ),
  };
}
