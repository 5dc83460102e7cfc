import { computeBookStatus } from '../../../src/domain/bookComparison.js';
import { groupRows, indexRows, sortRows } from '../rows.js';
import { toStoredAmount } from './amountSchemas.js';
import { resolveCreators } from './creators.js';
import { createSpellingNormalizer } from './vocabulary.js';

function buildLine(row, position) {
  return { position, ingredientId: row.ingredient_id, ...toStoredAmount(row), note: row.note };
}

function groupLines(lineRows, ownerColumn) {
  const groups = groupRows(lineRows, (row) => row[ownerColumn]);
  return new Map([...groups].map(([ownerId, rows]) => [ownerId, rows.map(buildLine)]));
}

function buildBookEntries(tables, normalizeGlass) {
  const linesByRecipeId = groupLines(tables.bookLines, 'recipe_id');
  return sortRows(tables.bookEntries, 'page_number').map((row) => ({
    pageNumber: row.page_number,
    recipeId: row.recipe_id,
    printedName: row.printed_name,
    printedGlass: normalizeGlass(row.printed_glass),
    printedGarnish: row.printed_garnish,
    printedMethod: row.printed_method,
    changeNote: row.change_note,
    lines: linesByRecipeId.get(row.recipe_id) ?? [],
  }));
}

function buildRecipeTables(tables, photosById) {
  const rows = sortRows(tables.recipes, 'id');
  const normalizeSpirit = createSpellingNormalizer(
    rows.flatMap((row) => [row.base_spirit, row.secondary_spirit]),
  );
  const normalizeType = createSpellingNormalizer(rows.map((row) => row.type));
  const normalizeGlass = createSpellingNormalizer([
    ...rows.map((row) => row.glass),
    ...tables.bookEntries.map((row) => row.printed_glass),
  ]);
  const creatorsByCredit = resolveCreators(
    rows.map((row) => row.creator).filter(Boolean),
    tables.creators,
  );
  const linesByRecipeId = groupLines(tables.recipeLines, 'recipe_id');
  const bookEntries = buildBookEntries(tables, normalizeGlass);
  const bookEntriesByRecipeId = indexRows(bookEntries, 'recipeId');

  function buildRecipe(row) {
    const baseSpirit = normalizeSpirit(row.base_spirit);
    const secondarySpirit = normalizeSpirit(row.secondary_spirit);
    const recipe = {
      id: row.id,
      name: row.name,
      creator: creatorsByCredit.get(row.creator)?.name ?? null,
      year: row.year,
      isYearApproximate: Boolean(row.year && row.is_year_approximate),
      baseSpirit,
      secondarySpirit: secondarySpirit === baseSpirit ? null : secondarySpirit,
      type: normalizeType(row.type),
      source: row.source,
      glass: normalizeGlass(row.glass),
      garnish: row.garnish,
      method: row.method,
      description: row.description,
      photoKey: photosById.get(row.id)?.photoKey ?? null,
    };
    const bookStatus = computeBookStatus({
      recipe: { ...recipe, lines: linesByRecipeId.get(row.id) },
      bookEntry: bookEntriesByRecipeId.get(row.id),
      isHistoric: row.is_historic,
    });
    return { ...recipe, bookStatus };
  }

  return {
    recipes: rows.map(buildRecipe),
    recipeLines: rows.flatMap(({ id }) =>
      linesByRecipeId.get(id).map((line) => ({ recipeId: id, ...line })),
    ),
    creators: sortRows([...new Set(creatorsByCredit.values())], 'name'),
    bookEntries,
  };
}

function buildIngredientTables(tables, photosById) {
  const normalizeCategory = createSpellingNormalizer(tables.ingredients.map((row) => row.category));
  const linesByIngredientId = groupLines(tables.houseLines, 'house_ingredient_id');
  return {
    ingredients: sortRows(tables.ingredients, 'id').map((row) => ({
      id: row.id,
      name: row.name,
      category: normalizeCategory(row.category),
      definition: row.definition ?? '',
      reference: row.reference ?? '',
      photoKey: photosById.get(row.id)?.photoKey ?? null,
      isHouseMade: linesByIngredientId.has(row.id),
      optionalForCanMake: row.optional_for_can_make ?? false,
      parentId: row.parent_id,
      aliases: row.aliases ?? [],
    })),
    houseRecipes: sortRows(tables.houseRecipes, 'ingredient_id').map((row) => ({
      ingredientId: row.ingredient_id,
      yieldText: row.yield_text,
      method: row.method,
      lines: linesByIngredientId.get(row.ingredient_id),
    })),
  };
}

/**
 * Converts valid `tables` to content: the tables of a release, without the fields that depend on
 * earlier releases. Rows are sorted, so that sorting a spreadsheet is not a change.
 */
export function buildContent(tables, { recipePhotos, ingredientPhotos }) {
  return {
    ...buildRecipeTables(tables, indexRows(recipePhotos, 'id')),
    ...buildIngredientTables(tables, indexRows(ingredientPhotos, 'id')),
  };
}
