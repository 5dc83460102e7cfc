import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startRustBackend } from './support/backends.js';
import {
  readNotes,
  saveNote,
  startSignedInDevices,
  syncDevices,
  waitUntil,
} from './support/devices.js';
import { dropResponse, isPull, isRowPush } from './support/proxy.js';

const backend = await startRustBackend();
after(() => backend.close());

test('an offline favorite is pending, and reaches the second device on reconnect', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await a.connectLiveUpdates();
  await b.connectLiveUpdates();

  a.setConnected(false);
  await a.user.toggleFavorite('negroni');
  await waitUntil(() => a.account.pendingCount === 1 && a.account.syncStatus === 'offline');
  a.setConnected(true);

  await waitUntil(() => b.user.marks.size > 0 && a.account.pendingCount === 0);
  assert.deepEqual(b.user.userState.favoriteRecipeIds, new Set(['negroni']));
});

test('moving to the background closes the socket', async (context) => {
  const [device] = await startSignedInDevices(context, backend, [{}]);
  await device.connectLiveUpdates();
  device.services.appState.setActive(false);
  assert.equal(device.hasOpenSocket(), false);
});

test('returning to the foreground syncs', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await b.connectLiveUpdates();
  b.services.appState.setActive(false);
  await a.user.saveComment('negroni', 'While away');
  await syncDevices(a);

  b.services.appState.setActive(true);

  await waitUntil(() => b.getComment('negroni') === 'While away');
});

test('the login and pending rows survive a restart', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await saveNote(a, 'Before the restart');
  await a.restartApp();
  assert.equal(a.account.pendingCount, 1);
  await syncDevices(a, b);
  assert.deepEqual(await readNotes(b), ['Before the restart']);
});

test('a sync makes no row dirty', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await a.settings.setUnit('ml');
  await syncDevices(a, b, a, b);
  assert.deepEqual([a.listPushedRows().length, b.listPushedRows().length], [1, 0]);
});

test('a sync records its time', async (context) => {
  const [device] = await startSignedInDevices(context, backend, [{}]);
  const startTime = Date.now();
  await syncDevices(device);
  assert.ok(device.account.lastSyncAt >= startTime);
});

for (const [name, isMatch] of [
  ['push', isRowPush],
  ['pull', isPull],
]) {
  test(`an edit during a ${name} stays pending and is sent next`, async (context) => {
    const [a, b] = await startSignedInDevices(context, backend);
    await a.user.saveComment('negroni', 'First');
    a.proxy.interceptOnce(isMatch, async (forward) => {
      await a.user.saveComment('negroni', 'Edited');
      return forward();
    });

    await syncDevices(a);
    assert.deepEqual([a.getComment('negroni'), a.account.pendingCount], ['Edited', 1]);

    await syncDevices(a, b);
    assert.equal(b.getComment('negroni'), 'Edited');
  });
}

/** Likes a recipe twice, then syncs. The server stores the rows, but its response is lost. */
async function pushLikesWithoutResponse(device) {
  await device.user.addRating('negroni', 'like');
  await device.user.addRating('negroni', 'like');
  device.proxy.interceptOnce(isRowPush, dropResponse);
  await device.account.syncNow();
}

test('the rows of a push whose response is lost stay pending', async (context) => {
  const [device] = await startSignedInDevices(context, backend, [{}]);
  await pushLikesWithoutResponse(device);
  assert.deepEqual([device.account.syncStatus, device.account.pendingCount], ['failed', 3]);
});

test('repeating a push whose response is lost duplicates nothing', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await pushLikesWithoutResponse(a);

  await syncDevices(a, b);

  assert.equal(b.user.marks.get('negroni').likes, 2);
  assert.equal((await b.user.readJournalEntries()).length, 2);
});

test('a like in a push whose response is lost can be undone', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await pushLikesWithoutResponse(a);

  await a.user.undoRating('negroni', 'like');
  await syncDevices(a, b);

  assert.equal(b.user.marks.get('negroni').likes, 1);
  assert.equal((await b.user.readJournalEntries()).length, 1);
});

test('a Wi-Fi sign-in page does not count as an acknowledgement', async (context) => {
  const [a] = await startSignedInDevices(context, backend, [{}]);
  await saveNote(a, 'At the hotel');
  a.proxy.interceptOnce(isRowPush, () => ({ status: 200, body: '<html>Welcome</html>' }));
  await a.account.syncNow();
  assert.equal(a.account.pendingCount, 1);
  assert.match(a.account.syncMessage, /could not be reached/);
});

test('a note pasted with NUL and half an emoji is cleaned, and syncs', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await saveNote(a, `\0${'🍸'.repeat(4000)}${'🍸'[0]}`);
  await syncDevices(a, b);
  assert.deepEqual(await readNotes(b), ['🍸'.repeat(4000)]);
});

/** The server rejects a time before the year 1. */
const saveInvalidNote = (device) =>
  saveNote(device, 'Year zero', { occurredAt: Date.parse('0000-06-01T00:00:00Z') });

test('a rejected row stays on its device while the others sync', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await saveInvalidNote(a);
  await saveNote(a, 'Valid');
  await syncDevices(a, b);
  assert.deepEqual([await readNotes(a), await readNotes(b)], [['Valid', 'Year zero'], ['Valid']]);
});

test('a rejected row is listed without the validation message of the server', async (context) => {
  const [device] = await startSignedInDevices(context, backend, [{}]);
  const id = await saveInvalidNote(device);
  await syncDevices(device);
  assert.deepEqual(device.account.rejectedRows, [
    {
      key: `journalEntries/${id}`,
      label: 'Journal entry for Negroni',
      message: 'This is saved here but could not be synced. Edit it to try again.',
    },
  ]);
});

test('an unedited rejected row is not sent again', async (context) => {
  const [device] = await startSignedInDevices(context, backend, [{}]);
  await saveInvalidNote(device);
  await syncDevices(device, device);
  assert.equal(device.listPushedRows().length, 1);
});

test('a rejected row is sent again once edited', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  const id = await saveInvalidNote(a);
  await syncDevices(a);

  await saveNote(a, 'Corrected', { id });
  await syncDevices(a, b);

  assert.deepEqual(a.account.rejectedRows, []);
  assert.deepEqual(await readNotes(b), ['Corrected']);
});

for (const [limit, entryCount, note] of [
  ['1,000 rows', 1001, ''],
  ['8 MB', 530, '🍸'.repeat(4000)],
]) {
  test(`more than ${limit} is sent in batches`, async (context) => {
    const [a, b] = await startSignedInDevices(context, backend);
    await Promise.all(Array.from({ length: entryCount }, () => saveNote(a, note)));
    await syncDevices(a, b);
    assert.equal((await readNotes(b)).length, entryCount);
  });
}

test('a full account keeps new rows on the device, says so, and still pulls', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await saveNote(b, 'From B');
  await syncDevices(b);
  await backend.runQuery('UPDATE users SET row_count = 100000 WHERE id = $1', [
    a.account.account.userId,
  ]);
  await saveNote(a, 'From A');

  await a.account.syncNow();

  assert.match(a.account.syncMessage, /at most 100,?000 records/);
  assert.equal(a.account.pendingCount, 1);
  assert.deepEqual(await readNotes(a), ['From A', 'From B']);
});
