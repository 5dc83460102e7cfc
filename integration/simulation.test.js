// Three real clients against the real server, with offline periods, lost requests and responses,
// repeated pushes, restarts and clock changes. SIMULATION_SEED_COUNT sets the number of seeds.
import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { millisecondsInHour } from 'date-fns/constants';
import * as fc from 'fast-check';

import { startRustBackend } from './support/backends.js';
import { saveNote, startSignedInDevices, syncDevices } from './support/devices.js';
import { dropResponse, isPull, isRowPush } from './support/proxy.js';
import { createWriteHistory, readAllRows } from './support/writeHistory.js';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 4);
const STEP_COUNT = 100;
const RECIPE_IDS = ['daiquiri', 'negroni', 'vieux-carre'];
const CLOCK_SKEWS_MS = [0, 3 * millisecondsInHour, -3 * millisecondsInHour];

const pickItem = (items, choice) => items[choice % items.length];

/** Wraps an edit of one list; it does nothing while the device has none. */
const withList = (edit) => (step) => {
  const list = pickItem(step.user.lists, step.choice);
  return list && edit({ ...step, listId: list.id });
};

/** Wraps an edit of one entry made with the form. Entries made by taps are checked by count. */
const withEntry = (edit) => async (step) => {
  const entries = await step.user.readJournalEntries({ rating: 'none' });
  const entry = pickItem(entries, step.choice);
  return entry && edit({ ...step, entry });
};

const EDITS = [
  ({ user, choice }) =>
    user.setIngredientStocked(pickItem(['gin', 'rum', 'rye'], choice), choice % 2 === 0),
  ({ user, recipeId }) => user.toggleFavorite(recipeId),
  ({ user, recipeId }) => user.toggleFlag(recipeId),
  ({ user, recipeId, text }) => user.saveComment(recipeId, text),
  ({ device, choice }) => device.settings.setUnit(pickItem(['oz', 'cl', 'ml', 'gill'], choice)),
  ({ user, text }) => user.createList(text),
  withList(({ user, listId, text }) => user.renameList(listId, text)),
  withList(({ user, listId }) => user.moveList(listId, 1)),
  withList(({ user, listId }) => user.deleteList(listId)),
  withList(({ user, listId, recipeId }) => user.addRecipeToList(listId, recipeId)),
  withList(({ user, listId, recipeId }) => user.removeRecipeFromList(listId, recipeId)),
  ({ device, text }) => saveNote(device, text),
  withEntry(({ user, entry, text }) => user.saveJournalEntry({ ...entry, note: text })),
  withEntry(({ user, entry }) => user.deleteJournalEntry(entry.id)),
  // Each device likes only its own recipe, so the expected count is exact.
  ({ user, deviceIndex, likeCounts }) => {
    likeCounts[deviceIndex] += 1;
    return user.addRating(RECIPE_IDS[deviceIndex], 'like');
  },
  ({ user, deviceIndex, likeCounts }) => {
    likeCounts[deviceIndex] = Math.max(likeCounts[deviceIndex] - 1, 0);
    return user.undoRating(RECIPE_IDS[deviceIndex], 'like');
  },
];

async function runEdit(step) {
  const { device, history, edit } = step;
  await history.recordEdit(device, () => edit({ ...step, user: device.user }));
}

async function runSync({ device, history, isFaultTarget }, injectFault) {
  if (injectFault) device.proxy.interceptOnce(isFaultTarget, injectFault);
  await device.account.syncNow();
  device.proxy.handleRequest = null;
  const { syncStatus, pendingCount } = device.account;
  if (syncStatus === 'idle' && pendingCount === 0) history.recordCompleteSync(device);
}

/** Makes the same edit before and during a sync, so that the second hits a row in flight. */
async function editDuringSync(step) {
  await runEdit(step);
  await runSync(step, (forward) => runEdit({ ...step, text: `${step.text} again` }).then(forward));
}

/** Leaves a request unanswered while the next device pulls the edit and replaces it. */
async function editBeforeRetry(step) {
  await runEdit(step);
  await runSync(step, dropResponse);
  const deviceIndex = (step.deviceIndex + 1) % step.devices.length;
  const nextStep = {
    ...step,
    deviceIndex,
    device: step.devices[deviceIndex],
    text: `${step.text} next`,
  };
  await runSync(nextStep);
  await runEdit(nextStep);
}

function captureRequest(step) {
  return runSync(step, (forward) => {
    step.repeatableRequests.push(forward);
    return forward();
  });
}

/** Each entry is a weight and an action. */
const ACTIONS = [
  [16, runEdit],
  [3, (step) => runSync(step)],
  [1, (step) => runSync(step, () => null)],
  [2, (step) => runSync(step, dropResponse)],
  [3, editDuringSync],
  [3, editBeforeRetry],
  [2, captureRequest],
  [2, ({ repeatableRequests, choice }) => pickItem(repeatableRequests, choice)?.()],
  [3, ({ device, choice }) => device.setConnected(choice % 3 > 0)],
  [4, ({ device, choice }) => (device.clock.skewMs = pickItem(CLOCK_SKEWS_MS, choice))],
  [1, ({ device }) => device.restartApp()],
];

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...ACTIONS.map(([weight, action]) => ({ weight, arbitrary: fc.constant(action) })),
  ),
  edit: fc.constantFrom(...EDITS),
  isFaultTarget: fc.constantFrom(isRowPush, isPull),
  deviceIndex: fc.nat(2),
  recipeId: fc.constantFrom(...RECIPE_IDS),
  choice: fc.nat(),
});

const backend = await startRustBackend();
after(() => backend.close());

async function runSimulation(context, seed) {
  const devices = await startSignedInDevices(
    context,
    backend,
    CLOCK_SKEWS_MS.map((clockSkewMs) => ({ clockSkewMs })),
  );
  context.after(async () => {
    for (const { services } of devices) await (await services.openDatabase()).closeAsync();
  });
  const history = createWriteHistory(devices);
  const shared = { devices, history, likeCounts: [0, 0, 0], repeatableRequests: [] };

  const steps = fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
  for (const [index, step] of steps.entries()) {
    await step.action({
      ...step,
      ...shared,
      device: devices[step.deviceIndex],
      text: `Text ${index}`,
    });
    assert.equal(devices[step.deviceIndex].noticeText, null);
  }
  devices.forEach((device) => device.setConnected(true));
  await syncDevices(...devices, ...devices);

  await history.assertNoWriteLost(devices[0]);
  for (const device of devices) {
    assert.equal(device.account.pendingCount, 0);
    assert.deepEqual(await readAllRows(device), await readAllRows(devices[0]));
    for (const field of ['userState', 'marks', 'lists'])
      assert.deepEqual(device.user[field], devices[0].user[field]);
  }
  const { marks, readJournalEntries } = devices[0].user;
  for (const [index, recipeId] of RECIPE_IDS.entries()) {
    assert.equal(marks.get(recipeId)?.likes ?? 0, shared.likeCounts[index]);
    assert.equal(
      (await readJournalEntries({ recipeId, rating: 'like' })).length,
      shared.likeCounts[index],
    );
  }
}

describe('three devices converge and lose no acknowledged write', { concurrency: 4 }, () => {
  for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
    test(`seed ${seed}`, (context) => runSimulation(context, seed));
  }
});
