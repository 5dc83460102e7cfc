import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const CLI_PATH = fileURLToPath(new URL('../cli.js', import.meta.url));

function runCli(...commandArguments) {
  return spawnSync(process.execPath, [CLI_PATH, ...commandArguments], { encoding: 'utf8' });
}

test('an unknown id is named', () => {
  const { status, stderr } = runCli('--kind=recipes', '--only=no-such-drink');
  assert.equal(status, 1);
  assert.match(stderr, /Unknown ids in --only: no-such-drink/);
});

test('a size out of range is rejected', () => {
  const { status, stderr } = runCli('--size=0');
  assert.equal(status, 1);
  assert.match(stderr, /Expected an integer from 32 to 4096/);
});

test('contact sheets split the pictures into pages', async (context) => {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'contact-sheets-'));
  context.after(() => rm(directory, { recursive: true }));
  await mkdir(path.join(directory, 'recipes'));
  for (const id of ['daiquiri', 'martini', 'negroni']) {
    await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } }).toFile(
      path.join(directory, 'recipes', `${id}.jpg`),
    );
  }
  const sheetDirectory = path.join(directory, 'sheets');

  runCli(
    'contact-sheet',
    '--kind=recipes',
    '--columns=2',
    '--rows=1',
    `--output-directory=${directory}`,
    `--sheet-directory=${sheetDirectory}`,
  );

  assert.deepEqual(await readdir(sheetDirectory), ['recipes-01.jpg', 'recipes-02.jpg']);
});
