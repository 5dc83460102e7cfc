import { statSync } from 'node:fs';

import { formatCount } from '../../../src/domain/formatCount.js';
import { CatalogError } from '../CatalogError.js';
import { buildContent } from './buildContent.js';
import { ProblemLog } from './ProblemLog.js';
import { readPhotos } from './readPhotos.js';
import { readTables } from './readTables.js';
import { reportLikelyTypos } from './reportLikelyTypos.js';
import { resolveReferences } from './resolveReferences.js';
import { validateTables } from './validateTables.js';

/**
 * Reads the editor's files as `{ content, photos }` and passes every problem to `printLine`.
 *
 * @throws {CatalogError} If any problem is an error.
 */
export async function readCatalog(sourceDirectory, printLine = console.error) {
  if (!statSync(sourceDirectory, { throwIfNoEntry: false })?.isDirectory()) {
    throw new CatalogError(
      `${sourceDirectory} is not a folder. Name the folder that holds recipes.csv.`,
    );
  }
  const problemLog = new ProblemLog();
  const tables = await readTables(sourceDirectory, problemLog);
  resolveReferences(tables, problemLog);
  validateTables(tables, problemLog);
  reportLikelyTypos(tables, problemLog);
  const recipePhotos = await readPhotos(
    sourceDirectory,
    { kind: 'recipe', rows: tables.recipes },
    problemLog,
  );
  const ingredientPhotos = await readPhotos(
    sourceDirectory,
    { kind: 'ingredient', rows: tables.ingredients },
    problemLog,
  );

  for (const line of problemLog.formatLines()) printLine(line);
  if (problemLog.errorCount > 0) {
    throw new CatalogError(
      `The catalog has ${formatCount(problemLog.errorCount, 'error')}. Nothing was published.`,
    );
  }
  return {
    content: buildContent(tables, { recipePhotos, ingredientPhotos }),
    photos: [...recipePhotos, ...ingredientPhotos],
  };
}
