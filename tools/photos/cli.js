import os from 'node:os';
import { fileURLToPath } from 'node:url';
import { Command, InvalidArgumentError, Option } from 'commander';
import sharp from 'sharp';
import { runContactSheetCommand, runRenderCommand } from './pipeline/commands.js';
import { KINDS } from './pipeline/subjects.js';

const DEFAULT_CATALOG_DIRECTORY = fileURLToPath(new URL('../../catalog', import.meta.url));
const DEFAULT_SHEET_DIRECTORY = fileURLToPath(
  new URL('../../build/contact-sheets', import.meta.url),
);
const DEFAULT_PICTURE_SIZE = 720;
const MIN_PICTURE_SIZE = 32;
const MAX_PICTURE_SIZE = 4096;
const MAX_COUNT = 64;

function createIntegerParser(min, max) {
  return (text) => {
    const value = Number(text);
    if (!Number.isInteger(value) || value < min || value > max) {
      throw new InvalidArgumentError(`Expected an integer from ${min} to ${max}.`);
    }
    return value;
  };
}

const parseSize = createIntegerParser(MIN_PICTURE_SIZE, MAX_PICTURE_SIZE);
const parseCount = createIntegerParser(1, MAX_COUNT);

function addSelectionOptions(command) {
  return command
    .addOption(new Option('--kind <kind>', 'one kind of picture (default: both)').choices(KINDS))
    .option('--only <ids>', 'comma-separated ids', (text) => text.split(','))
    .option('--catalog-directory <directory>', 'the catalog to read', DEFAULT_CATALOG_DIRECTORY)
    .option('--output-directory <directory>', "picture directory (default: the catalog's photos)");
}

const program = new Command('npm run photos --');

addSelectionOptions(program.command('render', { isDefault: true }))
  .description('render the pictures that are missing or out of date')
  .option('--size <pixels>', 'width and height', parseSize, DEFAULT_PICTURE_SIZE)
  .option('--jobs <count>', 'concurrent renders', parseCount, os.availableParallelism())
  .action(runRenderCommand);

addSelectionOptions(program.command('contact-sheet'))
  .description('arrange the existing pictures in captioned grids for review')
  .option('--sheet-directory <directory>', 'where the sheets go', DEFAULT_SHEET_DIRECTORY)
  .option('--tile-size <pixels>', 'size of each picture', parseSize, 240)
  .option('--columns <count>', 'pictures per row', parseCount, 6)
  .option('--rows <count>', 'rows per sheet', parseCount, 5)
  .action(runContactSheetCommand);

// --jobs alone sets the number of cores in use.
sharp.concurrency(1);

try {
  await program.parseAsync();
} catch (error) {
  program.error(error.message);
}
