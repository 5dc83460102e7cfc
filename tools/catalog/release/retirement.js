import { formatCount } from '../../../src/domain/formatCount.js';
import { CatalogError } from '../CatalogError.js';
import { indexRows, sortRows } from '../rows.js';
import { formatTruncatedList } from '../text.js';

/** Lists every recipe that was ever released and is absent from `content`, under its last name. */
export function listRetiredRecipes(content, history) {
  const currentIds = new Set(content.recipes.map(({ id }) => id));
  const retiredRecipes = history.releases
    .flatMap((release) => [...release.retiredRecipes, ...release.recipes])
    .filter(({ id }) => !currentIds.has(id))
    .map(({ id, name }) => ({ id, name }));
  return sortRows([...indexRows(retiredRecipes, 'id').values()], 'id');
}

/** Lists the recipes that releasing `content` would retire and that are not retired yet. */
export function listNewlyRetiredRecipes(content, history) {
  const retiredIds = new Set(history.predecessor.retiredRecipes.map(({ id }) => id));
  return listRetiredRecipes(content, history).filter(({ id }) => !retiredIds.has(id));
}

export function assertRetirementConfirmed(content, history, { confirmRetire }) {
  const names = listNewlyRetiredRecipes(content, history).map(({ name }) => name);
  if (names.length > 0 && !confirmRetire) {
    throw new CatalogError(
      `This would retire ${formatCount(names.length, 'recipe')}: ${formatTruncatedList(names)}. ` +
        'Nothing was published. If that is intended, run the command again with --confirm-retire.',
    );
  }
}
