const SUBJECT_LISTERS = {
  recipes: async (directory) => (await import('../drinks/index.js')).listDrinkSubjects(directory),
  ingredients: async (directory) =>
    (await import('../ingredients/index.js')).listIngredientSubjects(directory),
};

export const KINDS = Object.keys(SUBJECT_LISTERS);

/** Returns `{ kind, subjects }` for `kind` (default: every kind), limited to the ids in `only`. */
export async function selectSubjects({ catalogDirectory, kind, only }) {
  const groups = [];
  for (const selectedKind of kind ? [kind] : KINDS) {
    const subjects = await SUBJECT_LISTERS[selectedKind](catalogDirectory);
    groups.push({
      kind: selectedKind,
      subjects: subjects.filter(({ id }) => !only || only.includes(id)),
    });
  }
  const selectedIds = new Set(groups.flatMap(({ subjects }) => subjects.map(({ id }) => id)));
  const unknownIds = (only ?? []).filter((id) => !selectedIds.has(id));
  if (unknownIds.length > 0) throw new Error(`Unknown ids in --only: ${unknownIds.join(', ')}`);
  return groups;
}
