import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { identifier } from '../../catalog/source/cellSchemas.js';
import { ProblemLog } from '../../catalog/source/ProblemLog.js';
import { readTable } from '../../catalog/source/readTable.js';
import { TABLE_DEFINITIONS } from '../../catalog/source/tableDefinitions.js';
import { HEX_COLOR_PATTERN } from '../studio/color.js';
import { FOAM_STYLES } from './foam.js';
import { SOLID_STYLES } from './solids.js';
import { ICE_BUILDERS } from './subject.js';

const fraction = z.coerce.number().min(0).max(1);

const DRINK_TABLE_DEFINITIONS = {
  recipes: TABLE_DEFINITIONS.recipes,
  recipeLines: TABLE_DEFINITIONS.recipeLines,
  ingredients: TABLE_DEFINITIONS.ingredients,
  appearances: {
    fileName: 'appearance/recipes.csv',
    requiredColumns: { recipe_id: identifier, ice: z.enum(Object.keys(ICE_BUILDERS)) },
    optionalColumns: {
      foam: z.enum(Object.keys(FOAM_STYLES)),
      float_ingredient_id: identifier,
      sink_ingredient_id: identifier,
      in_glass: z.enum(Object.keys(SOLID_STYLES)),
    },
  },
  liquids: {
    fileName: 'appearance/liquids.csv',
    requiredColumns: {
      ingredient_id: identifier,
      color: z.string().regex(HEX_COLOR_PATTERN, 'Type a colour like #c86a1e.'),
      tint_strength: z.coerce.number().min(0),
      cloudiness: fraction,
      carbonation: fraction,
    },
  },
};

/** Reads the rows of every table that a drink's picture depends on, and reports all bad cells. */
export async function readDrinkTables(catalogDirectory) {
  const problemLog = new ProblemLog();
  const tables = {};
  for (const [name, definition] of Object.entries(DRINK_TABLE_DEFINITIONS)) {
    const bytes = await readFile(path.join(catalogDirectory, definition.fileName));
    tables[name] = readTable(bytes, definition, problemLog);
  }
  if (problemLog.errorCount > 0) throw new Error(problemLog.formatLines().join('\n'));
  return tables;
}
