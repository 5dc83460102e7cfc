import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { identifier } from '../../catalog/source/cellSchemas.js';
import { locateCell, ProblemLog } from '../../catalog/source/ProblemLog.js';
import { readTable } from '../../catalog/source/readTable.js';
import { TABLE_DEFINITIONS } from '../../catalog/source/tableDefinitions.js';
import { HEX_COLOR_PATTERN } from '../studio/color.js';
import { CLOSURES } from './containers/closures.js';
import { GLASS_TINTS } from './containers/container.js';
import { CONTAINER_SHAPES } from './containers/shapes.js';
import { EMBLEMS } from './labels/emblems.js';
import { LAYOUTS } from './labels/layouts.js';
import { PALETTES } from './labels/palettes.js';
import { PRODUCE_MODELS } from './produce/index.js';

const COLORLESS_LIQUID = '#fcfdfd';

const createKeySchema = (table) => z.enum(Object.keys(table));
const colorSchema = z.string().regex(HEX_COLOR_PATTERN, 'Type a colour like #c86a1e.');

const APPEARANCE_DEFINITION = {
  fileName: 'appearance/ingredients.csv',
  requiredColumns: { ingredient_id: identifier },
  optionalColumns: {
    container: createKeySchema(CONTAINER_SHAPES),
    liquid_color: colorSchema,
    cloudiness: z.coerce.number().min(0).max(1),
    glass: createKeySchema(GLASS_TINTS),
    closure: createKeySchema(CLOSURES),
    label: createKeySchema(LAYOUTS),
    palette: createKeySchema(PALETTES),
    emblem: createKeySchema(EMBLEMS),
    produce: createKeySchema(PRODUCE_MODELS),
    produce_color: colorSchema,
    accent_color: colorSchema,
  },
};

/** An undefined closure or produce colour leaves the choice to the container shape or model. */
function toAppearance(row) {
  return {
    container: row.container,
    liquidColor: row.liquid_color ?? COLORLESS_LIQUID,
    cloudiness: row.cloudiness ?? 0,
    glass: row.glass,
    closure: row.closure ?? undefined,
    label: row.label ?? 'framed',
    palette: row.palette ?? 'cream',
    emblem: row.emblem ?? 'drop',
    produce: row.produce,
    produceColor: row.produce_color ?? undefined,
    accentColor: row.accent_color ?? undefined,
  };
}

/** Reads the ingredients and their appearances, and reports all bad cells in one error. */
export async function readIngredientTables(catalogDirectory) {
  const problemLog = new ProblemLog();
  const readRows = async (definition) =>
    readTable(
      await readFile(path.join(catalogDirectory, definition.fileName)),
      definition,
      problemLog,
    );
  const ingredients = await readRows(TABLE_DEFINITIONS.ingredients);
  const rows = await readRows(APPEARANCE_DEFINITION);
  for (const row of rows ?? []) {
    const { container, produce } = row.origin.cells;
    if (!container && !produce)
      problemLog.addError(locateCell(row, 'container'), 'Fill in container, produce or both.');
  }
  if (problemLog.errorCount > 0) throw new Error(problemLog.formatLines().join('\n'));
  return {
    ingredientsById: new Map(ingredients.map((ingredient) => [ingredient.id, ingredient])),
    appearancesById: new Map(rows.map((row) => [row.ingredient_id, toAppearance(row)])),
  };
}

/** Returns the appearance of the ingredient `id`, or else that of its nearest ancestor with one. */
export function findAppearance(id, { ingredientsById, appearancesById }) {
  const visitedIds = new Set();
  let currentId = id;
  while (currentId && !visitedIds.has(currentId)) {
    if (appearancesById.has(currentId)) return appearancesById.get(currentId);
    visitedIds.add(currentId);
    currentId = ingredientsById.get(currentId)?.parent_id;
  }
  throw new Error(
    `${APPEARANCE_DEFINITION.fileName} has no row for ingredient_id "${id}" or its ancestors`,
  );
}
