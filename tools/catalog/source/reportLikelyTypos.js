import { groupRows } from '../rows.js';
import { formatSuggestion } from '../text.js';
import { toStoredAmount } from './amountSchemas.js';
import { locateCell } from './ProblemLog.js';
import { toSpellingKey } from './vocabulary.js';

const MAX_DRINK_LINE_ML = 300;

/** `otherValues` are uses outside `rows`, which count towards a value's frequency. */
function reportMisspellings(rows, column, problemLog, otherValues = []) {
  const values = [...rows.map((row) => row[column]), ...otherValues].filter(Boolean);
  const usesByKey = groupRows(values, toSpellingKey);
  const repeatedValues = [...usesByKey.values()]
    .filter((uses) => uses.length > 1)
    .map(([value]) => value);
  for (const row of rows) {
    const isUsedOnce = row[column] && usesByKey.get(toSpellingKey(row[column])).length === 1;
    const suggestion = isUsedOnce && formatSuggestion(row[column], repeatedValues);
    if (suggestion) {
      problemLog.addWarning(locateCell(row, column), `No other row has this value.${suggestion}`);
    }
  }
}

function reportLargeAmounts(lineRows, problemLog) {
  for (const row of lineRows) {
    if (toStoredAmount(row).amountMl > MAX_DRINK_LINE_ML) {
      problemLog.addWarning(
        locateCell(row, 'amount'),
        `This is over ${MAX_DRINK_LINE_ML} ml in one drink. Check the unit.`,
      );
    }
  }
}

/** Warns of valid cells that are probably mistyped, such as a type "Sours" beside "Sour". */
export function reportLikelyTypos(tables, problemLog) {
  const recipeRows = tables.recipes ?? [];
  const creatorNames = tables.creators?.map(({ name }) => name);
  for (const column of ['base_spirit', 'type', 'glass']) {
    reportMisspellings(recipeRows, column, problemLog);
  }
  const baseSpirits = recipeRows.map((row) => row.base_spirit);
  reportMisspellings(recipeRows, 'secondary_spirit', problemLog, baseSpirits);
  reportMisspellings(recipeRows, 'creator', problemLog, creatorNames);
  reportMisspellings(tables.ingredients ?? [], 'category', problemLog);
  reportLargeAmounts(tables.recipeLines ?? [], problemLog);
  reportLargeAmounts(tables.bookLines ?? [], problemLog);
}
