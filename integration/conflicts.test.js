import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { readSyncState } from '../src/data/syncStateRepository.js';
import { startRustBackend } from './support/backends.js';
import {
  readNotes,
  saveNote,
  startDevice,
  startSignedInDevices,
  syncDevices,
  waitUntil,
} from './support/devices.js';
import { dropResponse, isPull, isRowPush } from './support/proxy.js';

const backend = await startRustBackend();
after(() => backend.close());

/**
 * Waits until the device's next edit gets a later time than every edit made so far. Its estimate
 * of server time lags by the latency of a response.
 */
async function waitForLaterEditTime({ services }) {
  const serverTime = Date.now();
  const { serverOffsetMs } = await readSyncState(await services.openDatabase());
  await waitUntil(() => services.getTime() + serverOffsetMs > serverTime);
}

const getLikeCount = (device) => device.user.marks.get('negroni').likes;

test('an offline edit reaches a device that pulled after it was made', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await a.user.saveComment('negroni', 'Written offline');
  await b.user.toggleFlag('daiquiri');
  await syncDevices(b, a, b);
  assert.equal(b.getComment('negroni'), 'Written offline');
});

test('a comment on one device and a later favorite on another both survive', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await a.user.saveComment('negroni', 'Less Campari');
  await b.user.toggleFavorite('negroni');
  await syncDevices(a, b, a);
  for (const device of [a, b]) {
    assert.equal(device.getComment('negroni'), 'Less Campari');
    assert.ok(device.user.userState.favoriteRecipeIds.has('negroni'));
  }
});

for (const [name, optionsList] of [
  ['correct clocks', [{}, {}]],
  ['the first clock three hours fast', [{ clockSkewMs: 3 * millisecondsInHour }, {}]],
  ['the second clock three hours slow', [{}, { clockSkewMs: -3 * millisecondsInHour }]],
]) {
  test(`the later of two offline comments wins, with ${name}`, async (context) => {
    const [a, b] = await startSignedInDevices(context, backend, optionsList);
    await a.user.saveComment('negroni', 'From A');
    await waitForLaterEditTime(b);
    await b.user.saveComment('negroni', 'From B');
    await syncDevices(b, a, b);
    assert.deepEqual([a.getComment('negroni'), b.getComment('negroni')], ['From B', 'From B']);
  });
}

test('a retry from a device whose clock jumped ahead is identical and loses to a later edit', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  a.clock.skewMs = 3 * millisecondsInHour;
  await a.user.saveComment('negroni', 'From A');
  a.proxy.interceptOnce(isRowPush, dropResponse);
  await a.account.syncNow();
  await syncDevices(b);
  await b.user.saveComment('negroni', 'From B');

  await syncDevices(b, a);

  const [firstRow, repeatedRow] = a.listPushedRows();
  assert.deepEqual(repeatedRow, firstRow);
  assert.equal(a.getComment('negroni'), 'From B');
});

test('a response that waited while the app was suspended does not backdate edits', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  const suspensionMs = 3 * millisecondsInHour;
  // Both clocks are moved back by suspensionMs until the response is delivered.
  a.clock.skewMs = -suspensionMs;
  a.proxy.interceptOnce(isPull, async (forward) => {
    const body = JSON.parse((await forward()).body);
    const serverTime = new Date(Date.parse(body.serverTime) - suspensionMs);
    a.clock.skewMs = 0;
    return { status: 200, body: JSON.stringify({ ...body, serverTime }) };
  });
  await syncDevices(a);

  await b.user.saveComment('negroni', 'From B');
  await waitForLaterEditTime(a);
  await a.user.saveComment('negroni', 'From A');
  await syncDevices(a, b);

  assert.equal(b.getComment('negroni'), 'From A');
});

test('an edit made after the clock is set back still replaces the synced version', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await b.user.saveComment('negroni', 'First');
  await syncDevices(b, a);
  a.clock.skewMs = -3 * millisecondsInHour;
  await a.user.saveComment('negroni', 'Edited');
  await syncDevices(a, b);
  assert.equal(b.getComment('negroni'), 'Edited');
});

for (const [name, undoingIndex] of [
  ['the same', 0],
  ['another', 1],
]) {
  test(`a synced like undone on ${name} device is removed everywhere, with its entry`, async (context) => {
    const [a, b] = await startSignedInDevices(context, backend);
    await a.user.addRating('negroni', 'like');
    await a.user.addRating('negroni', 'like');
    await syncDevices(a, b);

    await [a, b][undoingIndex].user.undoRating('negroni', 'like');
    await syncDevices(a, b, a);

    for (const device of [a, b]) {
      assert.equal(getLikeCount(device), 1);
      assert.equal((await device.user.readJournalEntries()).length, 1);
    }
  });
}

test('likes made offline with a fast clock keep their order in the journal', async (context) => {
  const [device] = await startSignedInDevices(context, backend, [
    { clockSkewMs: 3 * millisecondsInHour },
  ]);
  const readEntryIds = async () => (await device.user.readJournalEntries()).map(({ id }) => id);
  for (let tapCount = 0; tapCount < 10; tapCount += 1)
    await device.user.addRating('negroni', 'like');
  const expected = await readEntryIds();
  // Taps within one millisecond get consecutive times, so the last ones can be in the future.
  const [newestEntry] = await device.user.readJournalEntries();
  await waitUntil(() => Date.now() >= newestEntry.occurredAt);

  await syncDevices(device);

  assert.deepEqual(await readEntryIds(), expected);
});

test('an undo keeps the entry in which another device wrote while offline', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await a.user.addRating('negroni', 'like');
  await syncDevices(a, b);
  const [entry] = await b.user.readJournalEntries();
  await b.user.saveJournalEntry({ ...entry, note: 'Written offline' });
  await syncDevices(a);

  await a.user.undoRating('negroni', 'like');
  await syncDevices(a, b, a);

  assert.deepEqual([getLikeCount(a), await readNotes(a)], [0, ['Written offline']]);
});

test('a like undone before it was sent does not cancel that of another device', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await a.user.addRating('negroni', 'like');
  await b.user.addRating('negroni', 'like');
  await b.user.undoRating('negroni', 'like');
  await syncDevices(a, b, a);
  assert.deepEqual([getLikeCount(a), getLikeCount(b)], [1, 1]);
});

test('a like undone while signed out does not cancel that of the account', async (context) => {
  const [a] = await startSignedInDevices(context, backend, [{}]);
  await a.user.addRating('negroni', 'like');
  const b = await startDevice(context, backend);
  await b.user.toggleFlag('negroni');
  await b.user.addRating('negroni', 'like');
  await b.user.undoRating('negroni', 'like');

  await b.signIn(a.account.account.email, 'merge');
  await syncDevices(a, b, a);

  assert.deepEqual([getLikeCount(a), getLikeCount(b)], [1, 1]);
});

test('gin ticked on two offline devices is one row', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await a.user.setIngredientStocked('gin', true);
  await b.user.setIngredientStocked('gin', true);
  await syncDevices(a, b, a);
  const rows = await backend.runQuery(
    'SELECT ingredient_id FROM inventory_items WHERE user_id = $1',
    [a.account.account.userId],
  );
  assert.deepEqual(rows, [{ ingredient_id: 'gin' }]);
});

test('two lists given one name offline are both kept, with a suffix at display only', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await a.user.createList('Patio');
  await b.user.createList('Patio');
  await syncDevices(a, b, a);
  assert.deepEqual(
    a.user.lists.map(({ name, displayName }) => [name, displayName]),
    [
      ['Patio', 'Patio'],
      ['Patio', 'Patio (2)'],
    ],
  );
  assert.deepEqual(b.user.lists, a.user.lists);
});

test('a reorder does not undo the rename of a list that it passed', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  const firstId = await a.user.createList('Summer');
  const secondId = await a.user.createList('Winter');
  await syncDevices(a, b);
  await b.user.renameList(firstId, 'Patio');
  await a.user.moveList(secondId, 0);
  await syncDevices(b, a);
  assert.deepEqual(
    a.user.lists.map(({ name }) => name),
    ['Winter', 'Patio'],
  );
});

test('a device away for 100 days loses the deleted list and keeps its own edits', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  const listId = await a.user.createList('Summer');
  await a.user.createList('Winter');
  await syncDevices(a, b);
  await saveNote(b, 'Written while away');
  await a.user.deleteList(listId);
  await syncDevices(a);

  // Move the tombstone, and the last pull of B, 100 days back; then let the real purge run.
  await backend.runQuery(
    "UPDATE recipe_lists SET changed_at = changed_at - interval '2400 hours' WHERE id = $1",
    [listId],
  );
  const connection = await b.services.openDatabase();
  await connection.execAsync(
    "UPDATE syncState SET pullCursor = strftime('%FT%R:%fZ', pullCursor, '-100 days')",
  );
  const purgingInstance = await backend.startInstance({ env: { PURGE_SCHEDULE: '* * * * * *' } });
  await waitUntil(
    async () =>
      (await backend.runQuery('SELECT FROM recipe_lists WHERE id = $1', [listId])).length === 0,
  );
  await purgingInstance.stop();
  await syncDevices(b, a);

  assert.deepEqual(
    b.user.lists.map(({ name }) => name),
    ['Winter'],
  );
  assert.deepEqual(await readNotes(b), ['Written while away']);
  assert.deepEqual(await readNotes(a), ['Written while away']);
});

test('a device that purged a deleted list has its items when another restores it', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  const listId = await a.user.createList('Summer');
  await a.user.addRecipeToList(listId, 'negroni');
  await syncDevices(a, b);
  await a.user.deleteList(listId);
  await syncDevices(a);
  await waitForLaterEditTime(b);
  await b.user.renameList(listId, 'Patio');
  await syncDevices(b);

  a.clock.skewMs = 100 * millisecondsInDay;
  a.startBackgroundWork();
  await syncDevices(a);

  assert.deepEqual(a.user.lists[0].recipeIds, ['negroni']);
});

test('an entry whose deletion has synced can still be restored', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  const id = await saveNote(a, 'Keep this');
  await a.user.deleteJournalEntry(id);
  await syncDevices(a, b);
  await a.user.restoreJournalEntry(id);
  await syncDevices(a, b);
  assert.deepEqual(await readNotes(b), ['Keep this']);
});
