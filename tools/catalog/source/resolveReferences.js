import { groupRows } from '../rows.js';
import { formatSuggestion } from '../text.js';
import { locateCell } from './ProblemLog.js';
import { TABLE_DEFINITIONS } from './tableDefinitions.js';

// A column that is itself a target is resolved before the columns that refer to it.
const FOREIGN_KEYS = [
  { table: 'recipeLines', column: 'recipe_id', targetTable: 'recipes' },
  { table: 'recipeLines', column: 'ingredient_id', targetTable: 'ingredients' },
  { table: 'ingredients', column: 'parent_id', targetTable: 'ingredients' },
  { table: 'houseRecipes', column: 'ingredient_id', targetTable: 'ingredients' },
  { table: 'houseLines', column: 'ingredient_id', targetTable: 'ingredients' },
  {
    table: 'houseLines',
    column: 'house_ingredient_id',
    targetTable: 'houseRecipes',
    targetColumn: 'ingredient_id',
  },
  {
    table: 'bookEntries',
    column: 'recipe_id',
    targetTable: 'recipes',
    hint: ' For a drink that is only in the book, empty this cell and fill in printed_name.',
  },
  { table: 'bookLines', column: 'ingredient_id', targetTable: 'ingredients' },
  {
    table: 'bookLines',
    column: 'recipe_id',
    targetTable: 'bookEntries',
    targetColumn: 'recipe_id',
  },
];

function resolveForeignKey(tables, foreignKey, problemLog) {
  const { table, column, targetTable, targetColumn = 'id', hint = '' } = foreignKey;
  // An unreadable table already has its error; every reference to it would only repeat that.
  if (!tables[table] || !tables[targetTable]) return;

  const ids = tables[targetTable].map((row) => row[targetColumn]).filter(Boolean);
  const idsByKey = new Map(ids.map((id) => [id.toLowerCase(), id]));
  const referringRows = tables[table].filter((row) => row[column]);

  for (const [key, rows] of groupRows(referringRows, (row) => row[column].toLowerCase())) {
    const id = idsByKey.get(key);
    for (const row of rows) row[column] = id ?? key;
    if (id) continue;
    const { fileName } = TABLE_DEFINITIONS[targetTable];
    const message = `No row of ${fileName} has this ${targetColumn}.${formatSuggestion(key, ids)}${hint}`;
    for (const row of rows) problemLog.addError(locateCell(row, column), message);
  }
}

/** Rewrites each reference in `tables` to the letter case of its id, and reports unknown ones. */
export function resolveReferences(tables, problemLog) {
  for (const foreignKey of FOREIGN_KEYS) resolveForeignKey(tables, foreignKey, problemLog);
}
