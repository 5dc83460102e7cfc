import { createRandom } from '../studio/random.js';
import { findAppearance, readIngredientTables } from './appearance.js';
import { composeSubject } from './composition.js';

/** Lists `{ id, buildSubject }` for every ingredient. A missing appearance fails only its subject. */
export async function listIngredientSubjects(catalogDirectory) {
  const tables = await readIngredientTables(catalogDirectory);
  return [...tables.ingredientsById.values()].map(({ id, name }) => ({
    id,
    buildSubject: () => composeSubject({ ...findAppearance(id, tables), name }, createRandom(id)),
  }));
}
