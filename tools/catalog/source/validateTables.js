import { findCycles } from '../../../src/domain/findCycles.js';
import { groupRows } from '../rows.js';
import { findLineAmountError } from './amountSchemas.js';
import { locateCell } from './ProblemLog.js';
import { TABLE_DEFINITIONS } from './tableDefinitions.js';
import { toSpellingKey } from './vocabulary.js';

const UNIQUE_COLUMNS = {
  recipes: 'id',
  ingredients: 'id',
  houseRecipes: 'ingredient_id',
  bookEntries: 'recipe_id',
};

const REQUIRED_LINE_RELATIONS = [
  { table: 'recipes', column: 'id', lineTable: 'recipeLines', lineColumn: 'recipe_id' },
  {
    table: 'houseRecipes',
    column: 'ingredient_id',
    lineTable: 'houseLines',
    lineColumn: 'house_ingredient_id',
  },
];

const ACYCLIC_RELATIONS = [
  {
    table: 'ingredients',
    fromColumn: 'id',
    toColumn: 'parent_id',
    message: 'An ingredient cannot be a style of itself',
  },
  {
    table: 'houseLines',
    fromColumn: 'house_ingredient_id',
    toColumn: 'ingredient_id',
    message: 'A house recipe cannot be made from itself',
  },
];

/** Returns each row whose non-empty key an earlier row has, with that earlier row's number. */
function findDuplicates(rows, getKey) {
  return [
    ...groupRows((rows ?? []).filter(getKey), (row) => getKey(row).toLowerCase()).values(),
  ].flatMap(([firstRow, ...laterRows]) =>
    laterRows.map((row) => ({ row, firstRowNumber: firstRow.origin.rowNumber })),
  );
}

function checkDuplicates(tables, problemLog) {
  for (const [table, column] of Object.entries(UNIQUE_COLUMNS)) {
    for (const { row, firstRowNumber } of findDuplicates(tables[table], (item) => item[column])) {
      problemLog.addError(
        locateCell(row, column),
        `Row ${firstRowNumber} already has this ${column}. Each one can appear only once.`,
      );
    }
  }
  for (const rows of [tables.recipes, tables.ingredients]) {
    for (const { row, firstRowNumber } of findDuplicates(rows, ({ name }) => name)) {
      problemLog.addWarning(locateCell(row, 'name'), `Row ${firstRowNumber} has the same name.`);
    }
  }
}

function checkAmounts(lineRows, problemLog) {
  if (lineRows.length === 0) return;
  if (lineRows.every(({ origin: { cells } }) => !cells.amount && !cells.unit)) {
    problemLog.addWarning(
      { fileName: lineRows[0].origin.fileName },
      'No row has an amount, so the app shows only the ingredients.',
    );
    return;
  }
  for (const row of lineRows) {
    const error = findLineAmountError(row);
    if (error) problemLog.addError(locateCell(row, error.column), error.message);
  }
}

function checkRepeatedLines(lineRows, problemLog) {
  const joinCells = (row) => Object.values(row.origin.cells).join('\n');
  for (const { row, firstRowNumber } of findDuplicates(lineRows, joinCells)) {
    problemLog.addWarning(
      locateCell(row, 'ingredient_id'),
      `This row repeats row ${firstRowNumber}, so the line appears twice.`,
    );
  }
}

function checkLinesExist(tables, { table, column, lineTable, lineColumn }, problemLog) {
  if (!tables[table] || !tables[lineTable]) return;
  const idsWithLines = new Set(tables[lineTable].map((row) => row[lineColumn]));
  for (const row of tables[table]) {
    if (row[column] && !idsWithLines.has(row[column])) {
      problemLog.addError(
        locateCell(row, column),
        `This recipe has no lines. Add its ingredients to ${TABLE_DEFINITIONS[lineTable].fileName}.`,
      );
    }
  }
}

function checkCycles(tables, { table, fromColumn, toColumn, message }, problemLog) {
  const edgeRows = (tables[table] ?? []).filter((row) => row[fromColumn] && row[toColumn]);
  const rowsById = groupRows(edgeRows, (row) => row[fromColumn]);
  const successorsById = new Map(
    [...rowsById].map(([id, group]) => [id, group.map((row) => row[toColumn])]),
  );
  for (const cycle of findCycles(successorsById)) {
    const firstRow = rowsById.get(cycle[0]).find((row) => row[toColumn] === cycle[1]);
    problemLog.addError(locateCell(firstRow, toColumn), `${message}: ${cycle.join(' → ')}.`);
  }
}

function checkCreatorNames(creatorRows, problemLog) {
  const rowsByKey = new Map();
  for (const row of creatorRows.filter(({ name }) => name)) {
    for (const name of [row.name, ...(row.aliases ?? [])]) {
      const firstRow = rowsByKey.get(toSpellingKey(name)) ?? row;
      rowsByKey.set(toSpellingKey(name), firstRow);
      if (firstRow !== row) {
        problemLog.addError(
          locateCell(row, name === row.name ? 'name' : 'aliases'),
          `"${name}" already means the creator in row ${firstRow.origin.rowNumber}.`,
        );
      }
    }
  }
}

function checkBookEntries(entryRows, problemLog) {
  for (const row of entryRows.filter((entry) => !entry.recipe_id && !entry.printed_name)) {
    problemLog.addError(
      locateCell(row, 'recipe_id'),
      'Fill in recipe_id, or printed_name for a drink that is only in the book.',
    );
  }
}

/** Checks the rules that span several cells, rows or files. Unreadable tables are skipped. */
export function validateTables(tables, problemLog) {
  checkDuplicates(tables, problemLog);
  for (const lineRows of [tables.recipeLines, tables.houseLines, tables.bookLines]) {
    checkAmounts(lineRows ?? [], problemLog);
    checkRepeatedLines(lineRows ?? [], problemLog);
  }
  for (const relation of REQUIRED_LINE_RELATIONS) checkLinesExist(tables, relation, problemLog);
  for (const relation of ACYCLIC_RELATIONS) checkCycles(tables, relation, problemLog);
  checkCreatorNames(tables.creators ?? [], problemLog);
  checkBookEntries(tables.bookEntries ?? [], problemLog);
}
