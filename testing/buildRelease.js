import { computeBookStatus } from '../src/domain/bookComparison.js';
import { RELEASE_SCHEMA_VERSION } from '../src/domain/releaseSchema.js';
import { toSortKey } from '../src/domain/search/foldText.js';

/**
 * Builds a valid release from only the fields that a test cares about.
 *
 *   buildRelease({
 *     recipes: [{ name: 'Daiquiri', lines: ['rum', { ingredientId: 'lime', amountMl: 30 }] }],
 *     bookEntries: [{ recipeId: 'daiquiri', pageNumber: 64 }],
 *   });
 *
 * An id defaults to the name in kebab case, and a name to the id in sentence case. A line is an
 * ingredient id (30 ml of it) or an object. Every ingredient and creator that something refers to
 * is added with defaults. `bookStatus` is computed from `bookEntries` and `isHistoric`.
 */
export function buildRelease({
  recipes = [],
  ingredients = [],
  houseRecipes = [],
  creators = [],
  bookEntries = [],
  retiredRecipes = [],
  release = 1,
} = {}) {
  const builtEntries = bookEntries.map(buildBookEntry);
  const builtHouseRecipes = houseRecipes.map(buildHouseRecipe);
  const builtRecipes = recipes.map((recipe) => buildRecipe(recipe, builtEntries));
  const allLines = [...builtRecipes, ...builtHouseRecipes, ...builtEntries].flatMap(
    ({ lines }) => lines,
  );
  return {
    schemaVersion: RELEASE_SCHEMA_VERSION,
    meta: {
      release,
      publishedAt: '2026-06-01T00:00:00.000Z',
      recipeCount: recipes.length,
      houseCount: houseRecipes.length,
      photoByteCount: 0,
    },
    recipes: builtRecipes.map(({ recipe }) => recipe),
    recipeLines: builtRecipes.flatMap(({ recipe, lines }) =>
      lines.map((line) => ({ recipeId: recipe.id, ...line })),
    ),
    ingredients: buildIngredients(ingredients, allLines, builtHouseRecipes),
    houseRecipes: builtHouseRecipes,
    creators: buildCreators(creators, recipes),
    bookEntries: builtEntries,
    retiredRecipes: retiredRecipes.map(addIdAndName),
  };
}

function addIdAndName(fields) {
  const id = fields.id ?? toSortKey(fields.name).replaceAll(' ', '-');
  const name = fields.name ?? id[0].toUpperCase() + id.slice(1).replaceAll('-', ' ');
  return { ...fields, id, name };
}

function buildLine(line, position) {
  const fields = typeof line === 'string' ? { ingredientId: line } : line;
  const isCount = (fields.countUnit ?? 'none') !== 'none';
  return {
    position,
    amountMl: isCount ? null : 30,
    countUnit: 'none',
    countQty: isCount ? 1 : null,
    note: null,
    ...fields,
  };
}

function buildRecipe(
  { lines: lineFields = ['water'], isHistoric = false, ...fields },
  bookEntries,
) {
  const recipe = {
    creator: null,
    year: null,
    isYearApproximate: false,
    baseSpirit: 'Rum',
    secondarySpirit: null,
    type: 'Sour',
    source: 'classic',
    glass: 'Coupe',
    garnish: null,
    method: 'Shake with ice and strain.',
    description: null,
    photoKey: null,
    addedRelease: 1,
    updatedRelease: fields.addedRelease ?? 1,
    ...addIdAndName(fields),
  };
  const lines = lineFields.map(buildLine);
  const bookEntry = bookEntries.find(({ recipeId }) => recipeId === recipe.id) ?? null;
  const bookStatus = computeBookStatus({ recipe: { ...recipe, lines }, bookEntry, isHistoric });
  return { recipe: { bookStatus, ...recipe }, lines };
}

function buildHouseRecipe({ lines = ['sugar', 'water'], ...fields }) {
  return {
    yieldText: 'About 500 ml',
    method: 'Stir until dissolved.',
    ...fields,
    lines: lines.map(buildLine),
  };
}

function buildBookEntry({ lines = [], ...fields }) {
  return {
    pageNumber: 1,
    recipeId: null,
    printedName: null,
    printedGlass: null,
    printedGarnish: null,
    printedMethod: null,
    changeNote: null,
    ...fields,
    lines: lines.map(buildLine),
  };
}

function buildIngredients(ingredients, lines, houseRecipes) {
  const declared = ingredients.map(addIdAndName);
  const houseIds = houseRecipes.map(({ ingredientId }) => ingredientId);
  const ids = new Set([
    ...declared.flatMap(({ id, parentId }) => (parentId ? [id, parentId] : [id])),
    ...lines.map(({ ingredientId }) => ingredientId),
    ...houseIds,
  ]);
  return [...ids].map((id) => ({
    category: 'Pantry',
    definition: '',
    reference: '',
    photoKey: null,
    isHouseMade: houseIds.includes(id),
    optionalForCanMake: false,
    parentId: null,
    aliases: [],
    ...(declared.find((ingredient) => ingredient.id === id) ?? addIdAndName({ id })),
  }));
}

function buildCreators(creators, recipes) {
  const names = new Set(recipes.map(({ creator }) => creator).filter(Boolean));
  return [...names].map((name) => ({
    name,
    sortName: name.replace(/^(.+) (\S+)$/, '$2, $1'),
    aliases: [],
    ...creators.find((creator) => creator.name === name),
  }));
}
