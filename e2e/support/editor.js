import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';

import { ROOT_DIRECTORY, runCommand } from '../../dev/commands.js';

const STARTER_DIRECTORY = path.join(ROOT_DIRECTORY, 'catalog');
const PUBLISHED_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/e2e-published');

function runPublishCommand(sourceDirectory, outputDirectory) {
  const args = [
    'publish',
    sourceDirectory,
    '--output-directory',
    outputDirectory,
    '--confirm-retire',
  ];
  return runCommand(process.execPath, ['tools/catalog/cli.js', ...args], { stdio: 'ignore' });
}

/** Runs once for the whole suite, because processing every picture is slow. */
export async function publishStarterCatalog() {
  await rm(PUBLISHED_DIRECTORY, { recursive: true, force: true });
  await runPublishCommand(STARTER_DIRECTORY, PUBLISHED_DIRECTORY);
}

export function copyPublishedCatalog(outputDirectory) {
  return cp(PUBLISHED_DIRECTORY, outputDirectory, { recursive: true });
}

/** The editor's actions, on a copy of the starter catalog in `sourceDirectory`. */
export async function createEditor({ sourceDirectory, outputDirectory }) {
  await cp(STARTER_DIRECTORY, sourceDirectory, { recursive: true });

  async function editRows(fileName, transformRows) {
    const filePath = path.join(sourceDirectory, fileName);
    const rows = parse(await readFile(filePath), { columns: true, bom: true });
    await writeFile(filePath, stringify(transformRows(rows), { header: true }));
  }

  return {
    publishRelease: () => runPublishCommand(sourceDirectory, outputDirectory),
    setAmount: (recipeId, ingredientId, amount) =>
      editRows('recipe_lines.csv', (rows) =>
        rows.map((row) =>
          row.recipe_id === recipeId && row.ingredient_id === ingredientId
            ? { ...row, amount }
            : row,
        ),
      ),
    /** `recipeId` must have no book entry. */
    async retireRecipe(recipeId) {
      await editRows('recipes.csv', (rows) => rows.filter(({ id }) => id !== recipeId));
      await editRows('recipe_lines.csv', (rows) =>
        rows.filter((row) => row.recipe_id !== recipeId),
      );
    },
  };
}
