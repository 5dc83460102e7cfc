import { describeDrink } from './describeDrink.js';
import { readDrinkTables } from './readDrinkTables.js';
import { buildDrinkSubject } from './subject.js';

/** Returns `{ id, buildSubject }` for every recipe of the catalog. */
export async function listDrinkSubjects(catalogDirectory) {
  const tables = await readDrinkTables(catalogDirectory);
  return tables.recipes.map((recipe) => ({
    id: recipe.id,
    buildSubject: () => buildDrinkSubject(describeDrink(recipe, tables)),
  }));
}
