import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { millisecondsInHour } from 'date-fns/constants';

import { buildRelease } from '../testing/buildRelease.js';
import { startRustBackend } from './support/backends.js';
import { startDevice, waitUntil } from './support/devices.js';

const release = buildRelease({
  release: 2,
  recipes: [{ name: 'Daiquiri' }, { name: 'Gimlet' }],
  retiredRecipes: [{ name: 'Negroni' }],
});

const backend = await startRustBackend();
after(() => backend.close());
beforeEach(() => backend.catalog.publishRelease(release));

const countChecks = ({ proxy }) =>
  proxy.requests.filter(({ url }) => url === '/catalog/meta').length;

async function assertFailedUpdate(device, messagePattern) {
  const expectedRecipes = device.catalog.index.recipes;
  await device.catalog.checkForUpdate();
  assert.equal(device.catalog.updateStatus, 'failed');
  assert.match(device.catalog.updateMessage, messagePattern);
  await device.restartApp();
  assert.deepEqual(device.catalog.index.recipes, expectedRecipes);
}

test('loading the stores sends no update check', async (context) => {
  assert.equal(countChecks(await startDevice(context, backend)), 0);
});

test('background work installs a published release', async (context) => {
  const device = await startDevice(context, backend);

  device.startBackgroundWork();
  await waitUntil(() => device.catalog.updateStatus === 'updated');
  await device.restartApp();

  assert.equal(device.catalog.index.recipes.length, release.meta.recipeCount);
});

test('a list keeps a recipe that an update retires', async (context) => {
  const device = await startDevice(context, backend);
  await device.user.addRecipeToList(await device.user.createList('Patio'), 'negroni');

  await device.catalog.checkForUpdate();
  await device.restartApp();

  const [recipeId] = device.user.lists[0].recipeIds;
  assert.equal(device.catalog.index.retiredRecipesById.get(recipeId).name, 'Negroni');
});

test('the automatic check runs at most once in 24 hours, across restarts', async (context) => {
  const device = await startDevice(context, backend);
  await device.catalog.checkForUpdateIfDue();

  device.clock.skewMs = 23 * millisecondsInHour;
  await device.restartApp();
  device.startBackgroundWork();
  await device.catalog.checkForUpdateIfDue();
  assert.equal(countChecks(device), 1);

  device.clock.skewMs = 24 * millisecondsInHour;
  device.services.appState.setActive(true);
  await waitUntil(() => device.catalog.updateStatus === 'current');
  assert.equal(countChecks(device), 2);
});

test('"Check for update" ignores the 24 hours', async (context) => {
  const device = await startDevice(context, backend);
  await device.catalog.checkForUpdateIfDue();
  await device.catalog.checkForUpdate();
  assert.deepEqual([countChecks(device), device.catalog.updateStatus], [2, 'current']);
});

test('a double tap on "Check for update" checks once', async (context) => {
  const device = await startDevice(context, backend);
  await Promise.all([device.catalog.checkForUpdate(), device.catalog.checkForUpdate()]);
  assert.equal(countChecks(device), 1);
});

for (const [name, text, messagePattern] of [
  ['is truncated', JSON.stringify(release).slice(0, -100), /damaged/],
  ['lacks its ingredients', JSON.stringify({ ...release, ingredients: [] }), /damaged/],
  [
    'has another number',
    JSON.stringify({ ...release, meta: { ...release.meta, release: 9 } }),
    /damaged/,
  ],
  ['has a newer schema', JSON.stringify({ ...release, schemaVersion: 2 }), /Update the app/],
]) {
  test(`a release that ${name} leaves the old catalog intact`, async (context) => {
    await backend.catalog.publishRelease(release, text);
    await assertFailedUpdate(await startDevice(context, backend), messagePattern);
  });
}

test('an interrupted download leaves the old catalog intact, and a retry succeeds', async (context) => {
  const device = await startDevice(context, backend);
  device.proxy.interceptOnce(
    ({ url }) => url === '/catalog/release/2',
    async (forward) => ({ ...(await forward()), isInterrupted: true }),
  );
  await assertFailedUpdate(device, /did not finish/);

  await device.catalog.checkForUpdate();

  assert.equal(device.catalog.index.meta.release, 2);
});
