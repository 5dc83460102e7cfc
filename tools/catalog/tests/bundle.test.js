import assert from 'node:assert/strict';
import { test } from 'node:test';

import sharp from 'sharp';

import { createImage, findRow, OUTPUT_ARGUMENTS, Workspace } from './workspace.js';

async function createBundledWorkspace(context) {
  const workspace = new Workspace(context);
  await workspace.writePhoto(
    'recipes/daiquiri.jpg',
    createImage({ width: 1600, height: 900 }).jpeg(),
  );
  workspace.bundleRelease();
  return workspace;
}

function getBundledPhotoKey(workspace) {
  return findRow(workspace.readJson('bundle/release.json').recipes, 'daiquiri').photoKey;
}

function replacePhoto(workspace) {
  return workspace.writePhoto('recipes/daiquiri.jpg', createImage({ background: 'green' }).jpeg());
}

test('bundle writes square WebP thumbnails and a module that requires them', async (context) => {
  const workspace = await createBundledWorkspace(context);
  const photoKey = getBundledPhotoKey(workspace);
  const { format, width, height } = await sharp(
    workspace.resolvePath(`bundle/thumbnails/${photoKey}.webp`),
  ).metadata();
  assert.deepEqual([format, width, height], ['webp', 224, 224]);
  assert.ok(
    workspace
      .readText('bundle/thumbnails.js')
      .includes(`'${photoKey}': require('./thumbnails/${photoKey}.webp'),`),
  );
});

test('bundling an unchanged catalog keeps its number and date', async (context) => {
  const workspace = await createBundledWorkspace(context);
  const meta = workspace.readJson('bundle/meta.json');
  assert.deepEqual(workspace.bundleRelease().meta, meta);
});

test('bundle removes the thumbnail of a replaced photo', async (context) => {
  const workspace = await createBundledWorkspace(context);
  await replacePhoto(workspace);
  workspace.bundleRelease();
  assert.deepEqual(workspace.listDirectory('bundle/thumbnails'), [
    `${getBundledPhotoKey(workspace)}.webp`,
  ]);
});

test('bundle needs --confirm-retire to retire a recipe', async (context) => {
  const workspace = await createBundledWorkspace(context);
  workspace.deleteRecipe('pink-gin');
  assert.match(workspace.expectFailure('bundle', 'source'), /--confirm-retire/);
});

test("--check does not depend on the encoder's bytes", async (context) => {
  const workspace = await createBundledWorkspace(context);
  workspace.writeFile(
    `bundle/thumbnails/${getBundledPhotoKey(workspace)}.webp`,
    await createImage().webp().toBuffer(),
  );
  assert.match(workspace.expectSuccess('bundle', 'source', '--check'), /release 1 is up to date/);
});

for (const [description, applyChange] of Object.entries({
  'a changed amount': (workspace) => workspace.setDaiquiriLime('1'),
  'a replaced photo': replacePhoto,
  'a missing thumbnail': (workspace) => workspace.removePath('bundle/thumbnails'),
  'an unused thumbnail': (workspace) => workspace.writeFile('bundle/thumbnails/old.webp', ''),
  'an edited meta.json': (workspace) => workspace.writeFile('bundle/meta.json', '{}'),
})) {
  test(`--check fails on ${description} and writes no release`, async (context) => {
    const workspace = await createBundledWorkspace(context);
    await applyChange(workspace);
    assert.match(workspace.expectFailure('bundle', 'source', '--check'), /is stale/);
    assert.equal(workspace.readJson('bundle/release.json').meta.release, 1);
  });
}

test('publishing the unchanged catalog to an empty directory yields the bundled release', async (context) => {
  const workspace = await createBundledWorkspace(context);
  workspace.setDaiquiriLime('1');
  workspace.bundleRelease();
  workspace.publishRelease();
  assert.equal(
    workspace.readText('output/releases/2.json'),
    workspace.readText('bundle/release.json'),
  );
  assert.deepEqual(workspace.listDirectory('output/photos'), [
    `${getBundledPhotoKey(workspace)}.jpg`,
  ]);
});

test('publishing a changed catalog to an empty directory follows the bundled release', async (context) => {
  const workspace = await createBundledWorkspace(context);
  workspace.deleteRecipe('pink-gin');
  const { meta, retiredRecipes } = workspace.publishRelease('--confirm-retire');
  assert.equal(meta.release, 2);
  assert.deepEqual(retiredRecipes, [{ id: 'pink-gin', name: 'Pink Gin' }]);
});

test('publish follows a bundled release that is newer than the published one', async (context) => {
  const workspace = await createBundledWorkspace(context);
  workspace.publishRelease();
  workspace.setDaiquiriLime('1');
  workspace.bundleRelease();
  workspace.setDaiquiriLime('0.5');
  assert.equal(workspace.publishRelease().meta.release, 3);
});

test('bundle --output-directory takes the published release with its number', async (context) => {
  const workspace = await createBundledWorkspace(context);
  workspace.setDaiquiriLime('1');
  workspace.publishRelease();
  workspace.setDaiquiriLime('0.5');
  workspace.publishRelease();
  assert.deepEqual(
    workspace.bundleRelease(...OUTPUT_ARGUMENTS),
    workspace.readJson('output/releases/3.json'),
  );
});

test('bundle --output-directory refuses unpublished changes', (context) => {
  const workspace = new Workspace(context);
  workspace.publishRelease();
  workspace.setDaiquiriLime('1');
  assert.match(
    workspace.expectFailure('bundle', 'source', ...OUTPUT_ARGUMENTS),
    /Publish them first/,
  );
});

test('publish supersedes a number that the bundle and the server gave to different contents', async (context) => {
  const workspace = await createBundledWorkspace(context);
  workspace.setDaiquiriLime('1');
  workspace.publishRelease();
  workspace.setDaiquiriLime('0.5');
  workspace.bundleRelease();
  workspace.setDaiquiriLime('1');
  assert.equal(workspace.publishRelease().meta.release, 3);
});
