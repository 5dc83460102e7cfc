import path from 'node:path';

import { Argument, Command, InvalidArgumentError, Option } from 'commander';

import { CatalogError } from './CatalogError.js';
import { bundleCatalog } from './commands/bundle.js';
import { checkCatalog } from './commands/check.js';
import { previewCatalog } from './commands/preview.js';
import { publishCatalog } from './commands/publish.js';
import { rollBackCatalog } from './commands/rollback.js';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../..');

// `npm run catalog` changes to the repository root and keeps the user's directory in INIT_CWD.
// A process started by any other npm script inherits an INIT_CWD that is not meant for it.
function resolveUserPath(userPath) {
  const isNpmScript = process.env.npm_lifecycle_event === 'catalog';
  return path.resolve(isNpmScript ? process.env.INIT_CWD : process.cwd(), userPath);
}

function parseReleaseNumber(text) {
  if (!/^[1-9]\d*$/.test(text)) throw new InvalidArgumentError('Type a release number, like 3.');
  return Number(text);
}

/** Returns the message for an expected failure, and rethrows a defect with its stack. */
function describeError(error) {
  if (error instanceof AggregateError) {
    return [...new Set(error.errors.map(describeError))].join('\n');
  }
  if (error instanceof CatalogError) return error.message;
  if (error.syscall) return `A file could not be read or written. (${error.message})`;
  throw error;
}

const sourceArgument = new Argument('[directory]', 'the folder with the CSV files and photos/')
  .default(path.join(REPOSITORY_DIRECTORY, 'catalog'), 'catalog')
  .argParser(resolveUserPath);
const bundleOption = new Option(
  '--bundle-directory <directory>',
  'the folder with the release that ships inside the app',
)
  .default(path.join(REPOSITORY_DIRECTORY, 'assets/catalog'), 'assets/catalog')
  .argParser(resolveUserPath);
const confirmRetireOption = new Option('--confirm-retire', 'allow the release to retire recipes');
const OUTPUT_FLAGS = '--output-directory <directory>';

const program = new Command('catalog')
  .description('Check and publish the Second Pour catalog. See docs/editing-the-catalog.md.')
  .showHelpAfterError();

program
  .command('check')
  .description('report every error in the CSV files and photos')
  .addArgument(sourceArgument)
  .action(checkCatalog);

program
  .command('preview')
  .description('list what publishing would add, change and retire')
  .addArgument(sourceArgument)
  .option(OUTPUT_FLAGS, "the server's folder to compare with", resolveUserPath)
  .addOption(bundleOption)
  .action(previewCatalog);

program
  .command('publish')
  .description("write a new release to the server's folder")
  .addArgument(sourceArgument)
  .requiredOption(OUTPUT_FLAGS, "the server's folder", resolveUserPath)
  .addOption(confirmRetireOption)
  .addOption(bundleOption)
  .action(publishCatalog);

program
  .command('rollback')
  .description('publish an earlier release again under a new number')
  .argument('[release]', 'its number (default: the one before the latest)', parseReleaseNumber)
  .requiredOption(OUTPUT_FLAGS, "the server's folder", resolveUserPath)
  .addOption(confirmRetireOption)
  .addOption(bundleOption)
  .action(rollBackCatalog);

program
  .command('bundle')
  .description('write the release and thumbnails that ship inside the app')
  .addArgument(sourceArgument)
  .option(OUTPUT_FLAGS, "the server's folder, whose latest release is bundled", resolveUserPath)
  .option('--check', 'write nothing, and fail if the bundled files are stale')
  .addOption(confirmRetireOption)
  .addOption(bundleOption)
  .action(bundleCatalog);

try {
  await program.parseAsync();
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
}
