// Exports the iOS and Android bundles, and fails if either contains a file that is not the app's.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY, runCommand } from './commands.js';

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/bundles');
const UNSHIPPED_SOURCE =
  /^\/?(benchmarks|dev|e2e|integration|testing|tools|node_modules\/react-native-web)\//;

const readJson = async (fileName) =>
  JSON.parse(await readFile(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));

const platformArgs = ['--platform', 'ios', '--platform', 'android'];
await runCommand(
  'npx',
  [
    'expo',
    'export',
    ...platformArgs,
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...process.argv.slice(2),
  ],
  {
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  },
);

const { fileMetadata } = await readJson('metadata.json');
for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
  const { sources } = await readJson(`${bundle}.map`);
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE.test(source));
  if (unshippedSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unshippedSources.join(', ')}`);
  }
  console.log(`Exported ${platform}: ${sources.length} modules, none from dev/ or the tests.`);
}
