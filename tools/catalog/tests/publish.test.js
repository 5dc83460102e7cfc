import assert from 'node:assert/strict';
import { test } from 'node:test';

import { parseRelease } from '../../../src/domain/releaseSchema.js';
import { writeReleaseFile } from '../release/outputDirectory.js';
import { findRow, OUTPUT_ARGUMENTS, Workspace } from './workspace.js';

function createPublishedWorkspace(context) {
  const workspace = new Workspace(context);
  workspace.publishRelease();
  return workspace;
}

function getReleaseNumbers(release, recipeId) {
  const { addedRelease, updatedRelease } = findRow(release.recipes, recipeId);
  return { addedRelease, updatedRelease };
}

test('the first publish writes a release 1 that the app accepts, and its meta.json', (context) => {
  const workspace = createPublishedWorkspace(context);
  const { meta } = parseRelease(workspace.readText('output/releases/1.json'));
  assert.deepEqual([meta.release, meta.recipeCount, meta.houseCount], [1, 4, 2]);
  assert.deepEqual(workspace.readJson('output/meta.json'), meta);
});

test('an error publishes nothing', async (context) => {
  const workspace = new Workspace(context);
  await workspace.writePhoto('recipes/daiquiri.jpg');
  workspace.setDaiquiriLime('some');
  workspace.expectFailure('publish', 'source', ...OUTPUT_ARGUMENTS);
  assert.equal(workspace.hasPath('output'), false);
});

test('an unchanged catalog with reordered rows publishes nothing', (context) => {
  const workspace = createPublishedWorkspace(context);
  workspace.replaceInSource('recipes.csv', /(daiquiri.*\n)(gimlet.*\n)/, '$2$1');
  assert.match(
    workspace.expectSuccess('publish', 'source', ...OUTPUT_ARGUMENTS),
    /No changes since release 1/,
  );
  assert.deepEqual(workspace.listDirectory('output/releases'), ['1.json']);
});

test('a changed amount updates only that recipe and makes it revised', (context) => {
  const workspace = createPublishedWorkspace(context);
  workspace.setDaiquiriLime('1');
  const release = workspace.publishRelease();
  assert.equal(findRow(release.recipes, 'daiquiri').bookStatus, 'revised');
  assert.deepEqual(getReleaseNumbers(release, 'daiquiri'), { addedRelease: 1, updatedRelease: 2 });
  assert.deepEqual(getReleaseNumbers(release, 'gimlet'), { addedRelease: 1, updatedRelease: 1 });
});

test('a renamed ingredient keeps its id when rows are reordered', (context) => {
  const workspace = createPublishedWorkspace(context);
  workspace.replaceInSource(
    'ingredients.csv',
    /white-rum,White rum(.*\n)(.*\n)/,
    '$2white-rum,Blanco rum$1',
  );
  assert.equal(findRow(workspace.publishRelease().ingredients, 'white-rum').name, 'Blanco rum');
});

test('retiring a recipe is refused without --confirm-retire', (context) => {
  const workspace = createPublishedWorkspace(context);
  workspace.deleteRecipe('pink-gin');
  assert.match(
    workspace.expectFailure('publish', 'source', ...OUTPUT_ARGUMENTS),
    /retire 1 recipe: Pink Gin.*--confirm-retire/,
  );
  assert.deepEqual(workspace.listDirectory('output/releases'), ['1.json']);
});

test('a retired recipe stays listed in later releases, with no further confirmation', (context) => {
  const workspace = createPublishedWorkspace(context);
  workspace.deleteRecipe('pink-gin');
  workspace.publishRelease('--confirm-retire');
  workspace.setDaiquiriLime('1');
  assert.deepEqual(workspace.publishRelease().retiredRecipes, [
    { id: 'pink-gin', name: 'Pink Gin' },
  ]);
});

test('a restored recipe is no longer retired and counts as added', (context) => {
  const workspace = createPublishedWorkspace(context);
  const restoreRecipe = workspace.deleteRecipe('pink-gin');
  workspace.publishRelease('--confirm-retire');
  restoreRecipe();
  const release = workspace.publishRelease();
  assert.deepEqual(release.retiredRecipes, []);
  assert.deepEqual(getReleaseNumbers(release, 'pink-gin'), { addedRelease: 3, updatedRelease: 3 });
});

test('repeating a publish that stopped before meta.json completes it', (context) => {
  const workspace = createPublishedWorkspace(context);
  workspace.removePath('output/meta.json');
  assert.equal(workspace.publishRelease().meta.release, 1);
});

test('other content does not reuse the number of an interrupted publish', (context) => {
  const workspace = createPublishedWorkspace(context);
  workspace.removePath('output/meta.json');
  workspace.setDaiquiriLime('1');
  assert.equal(workspace.publishRelease().meta.release, 2);
});

test('a concurrent publish cannot replace a release file', async (context) => {
  const workspace = createPublishedWorkspace(context);
  const release = workspace.readActiveRelease();
  await assert.rejects(
    writeReleaseFile(workspace.resolvePath('output'), { ...release, bookEntries: [] }),
    /Someone else has just published release 1/,
  );
  assert.deepEqual(workspace.readActiveRelease(), release);
});

test('a damaged earlier release stops the publish', (context) => {
  const workspace = new Workspace(context);
  workspace.writeFile('output/releases/1.json', '{"schemaVersion":');
  assert.match(
    workspace.expectFailure('publish', 'source', ...OUTPUT_ARGUMENTS),
    /1\.json is damaged/,
  );
});

test('an output directory that is a file is reported', (context) => {
  const workspace = new Workspace(context);
  workspace.writeFile('output', '');
  assert.match(
    workspace.expectFailure('publish', 'source', ...OUTPUT_ARGUMENTS),
    /could not be read or written/,
  );
});

test('preview lists added, changed and retired recipes', (context) => {
  const workspace = createPublishedWorkspace(context);
  workspace.setDaiquiriLime('1');
  workspace.replaceInSource('recipes.csv', 'pink-gin,Pink Gin', 'gin-pahit,Gin Pahit');
  workspace.replaceInSource('recipe_lines.csv', /pink-gin/g, 'gin-pahit');
  assert.deepEqual(
    workspace
      .expectSuccess('preview', 'source', ...OUTPUT_ARGUMENTS)
      .trim()
      .split('\n'),
    [
      'Recipes',
      '  Added: Gin Pahit',
      '  Changed: Daiquiri (book status, lines)',
      '  Retired: Pink Gin',
      '',
      'Book owners will see',
      '  Daiquiri, page 12: Revised',
      '    Lime juice: ¾ oz → 1 oz',
      '',
      'Publishing would make release 2: 4 recipes, 2 house recipes, 9 ingredients, 3 book entries, 0 photos.',
      'It retires 1 recipe, so it needs --confirm-retire.',
    ],
  );
});

test('preview writes nothing', (context) => {
  const workspace = createPublishedWorkspace(context);
  workspace.setDaiquiriLime('1');
  workspace.expectSuccess('preview', 'source', ...OUTPUT_ARGUMENTS);
  assert.deepEqual(workspace.listDirectory('output/releases'), ['1.json']);
});

test("preview lists a retired recipe's book entry as changed", (context) => {
  const workspace = createPublishedWorkspace(context);
  workspace.deleteRecipe('gimlet');
  workspace.replaceInSource('book_lines.csv', /^gimlet.*\n/gm, '');
  workspace.replaceInSource('book_entries.csv', '64,gimlet,', '64,,Gimlet');
  assert.match(
    workspace.expectSuccess('preview', 'source', ...OUTPUT_ARGUMENTS),
    /Book entries\n {2}Changed: Gimlet, page 64 \(.*\)\n\n/,
  );
});

test('preview without an output directory compares with the bundled release', (context) => {
  const workspace = new Workspace(context);
  workspace.bundleRelease();
  assert.equal(workspace.expectSuccess('preview', 'source'), 'No changes since release 1.\n');
});

test('rollback republishes the previous content under a new number', (context) => {
  const workspace = createPublishedWorkspace(context);
  const { recipeLines } = workspace.readActiveRelease();
  workspace.setDaiquiriLime('1');
  workspace.publishRelease();
  const release = workspace.rollBackRelease();
  assert.equal(release.meta.release, 3);
  assert.deepEqual(release.recipeLines, recipeLines);
  assert.deepEqual(
    release.recipes.map(({ updatedRelease }) => updatedRelease),
    [3, 1, 1, 1],
  );
});

test('rollback restores a retired recipe', (context) => {
  const workspace = createPublishedWorkspace(context);
  workspace.deleteRecipe('pina-sour');
  workspace.publishRelease('--confirm-retire');
  const release = workspace.rollBackRelease('1');
  assert.deepEqual(release.retiredRecipes, []);
  assert.deepEqual(getReleaseNumbers(release, 'pina-sour'), { addedRelease: 3, updatedRelease: 3 });
});

/** Publishes release 1 without the Pink Gin and release 2 with it. */
function createWorkspaceWithAddedRecipe(context) {
  const workspace = new Workspace(context);
  const restoreRecipe = workspace.deleteRecipe('pink-gin');
  workspace.publishRelease();
  restoreRecipe();
  workspace.publishRelease();
  return workspace;
}

test('a rollback that retires a recipe needs --confirm-retire', (context) => {
  assert.match(
    createWorkspaceWithAddedRecipe(context).expectFailure('rollback', '1', ...OUTPUT_ARGUMENTS),
    /Pink Gin.*--confirm-retire/,
  );
});

test('a confirmed rollback retires the recipes added since', (context) => {
  const release = createWorkspaceWithAddedRecipe(context).rollBackRelease('1', '--confirm-retire');
  assert.deepEqual(release.retiredRecipes, [{ id: 'pink-gin', name: 'Pink Gin' }]);
});

test('rollback to an unknown number lists the published ones', (context) => {
  assert.match(
    createPublishedWorkspace(context).expectFailure('rollback', '7', ...OUTPUT_ARGUMENTS),
    /no release 7 .* Published releases: 1\./,
  );
});

test('rollback to a release that was only bundled omits the photos that the server lacks', async (context) => {
  const workspace = new Workspace(context);
  await workspace.writePhoto('recipes/daiquiri.jpg');
  const bundledRelease = workspace.bundleRelease();
  workspace.removePath('source/photos');
  workspace.setDaiquiriLime('1');
  workspace.publishRelease();
  const release = workspace.rollBackRelease();
  assert.deepEqual(release.recipeLines, bundledRelease.recipeLines);
  assert.equal(findRow(release.recipes, 'daiquiri').photoKey, null);
});
