import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { millisecondsInDay } from 'date-fns/constants';

import { startRustBackend } from './support/backends.js';
import {
  createEmail,
  readNotes,
  saveNote,
  startDevice,
  startSignedInDevices,
  syncDevices,
  waitUntil,
} from './support/devices.js';
import { dropResponse, isPull } from './support/proxy.js';

const backend = await startRustBackend();
after(() => backend.close());

/** `remote` has synced one note to the account of `email`; `local`, signed out, has another. */
async function prepareMerge(context) {
  const [remote] = await startSignedInDevices(context, backend, [{}]);
  await saveNote(remote, 'Account note');
  await syncDevices(remote);
  const local = await startDevice(context, backend);
  await saveNote(local, 'Local note');
  return { remote, local, email: remote.account.account.email };
}

test('a wrong code gets its message', async (context) => {
  const { account } = await startDevice(context, backend);
  const email = createEmail();
  await account.requestCode(email);
  const wrongCode = (await backend.receiveCode(email)) === '000000' ? '000001' : '000000';
  await assert.rejects(account.verifyCode(email, wrongCode), { message: 'Code incorrect' });
});

test('an expired code gets its message', async (context) => {
  const { account } = await startDevice(context, backend);
  const email = createEmail();
  await account.requestCode(email);
  const code = await backend.receiveCode(email);
  await backend.runQuery(
    "UPDATE sign_in_codes SET created_at = now() - interval '11 minutes' WHERE email = $1",
    [email],
  );
  await assert.rejects(account.verifyCode(email, code), { message: 'Code expired, send again' });
});

test('an early resend says how long to wait', async (context) => {
  const { account } = await startDevice(context, backend);
  const email = createEmail();
  await account.requestCode(email);
  await assert.rejects(account.requestCode(email), /Try again in (1 minute|\d+ seconds)/);
});

test('a code submitted twice at once signs in without an error', async (context) => {
  const device = await startDevice(context, backend);
  const email = createEmail();
  await device.account.requestCode(email);
  const code = await backend.receiveCode(email);
  await Promise.all([
    device.account.verifyCode(email, code),
    device.account.verifyCode(email, code),
  ]);
  assert.equal(device.account.account.email, email);
});

test('nothing is uploaded before the merge question is answered', async (context) => {
  const { local, remote, email } = await prepareMerge(context);
  local.startBackgroundWork();
  await local.signIn(email);
  await local.account.syncNow();
  assert.deepEqual(local.account.pendingMerge, { email, localRecordCount: 1 });
  assert.deepEqual(local.listPushedRows(), []);

  await local.account.resolveMerge('merge');
  await syncDevices(local, remote);

  for (const device of [local, remote])
    assert.deepEqual(await readNotes(device), ['Account note', 'Local note']);
});

test('local records are replaced only once those of the account have arrived', async (context) => {
  const { local, email } = await prepareMerge(context);
  local.proxy.interceptOnce(isPull, dropResponse);

  await assert.rejects(local.signIn(email, 'useAccount'), /could not be reached/);
  assert.deepEqual(await readNotes(local), ['Local note']);

  await local.account.resolveMerge('useAccount');
  await syncDevices(local);
  assert.deepEqual(await readNotes(local), ['Account note']);
  assert.deepEqual(local.listPushedRows(), []);
});

test('cancelling during the download keeps the local records and stays signed out', async (context) => {
  const { local, email } = await prepareMerge(context);
  local.proxy.interceptOnce(isPull, (forward) => {
    local.account.cancelSignIn();
    return forward();
  });

  await local.signIn(email, 'useAccount');

  assert.deepEqual([local.account.account, local.account.pendingMerge], [null, null]);
  assert.equal(await local.services.tokenStore.readToken(), null);
  assert.deepEqual(await readNotes(local), ['Local note']);
});

test('a device with nothing left to merge is not asked, and unticks nothing', async (context) => {
  const [remote] = await startSignedInDevices(context, backend, [{}]);
  await remote.user.setIngredientStocked('gin', true);
  const local = await startDevice(context, backend);
  await local.user.setIngredientStocked('gin', true);
  await local.user.setIngredientStocked('gin', false);

  await local.signIn(remote.account.account.email);
  await syncDevices(remote, local);

  assert.deepEqual(local.user.userState.stockedIngredientIds, new Set(['gin']));
});

test('signing in to the same account again resumes without a question', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await a.account.signOut();
  await saveNote(a, 'Signed out');
  await a.signIn(b.account.account.email);
  await syncDevices(a, b);
  assert.deepEqual(await readNotes(b), ['Signed out']);
});

test('nothing crosses to another account without consent', async (context) => {
  const { local, remote, email } = await prepareMerge(context);
  await local.signIn(createEmail(), 'merge');
  await syncDevices(local);
  await saveNote(local, 'Unsent note');
  await local.account.signOut();

  await local.signIn(email);
  assert.deepEqual(local.account.pendingMerge, { email, localRecordCount: 2 });
  await local.account.resolveMerge('useAccount');
  await syncDevices(local, remote);

  assert.deepEqual(await readNotes(remote), ['Account note']);
});

test('a merge does not upload the text of a note deleted in another account', async (context) => {
  const [device] = await startSignedInDevices(context, backend, [{}]);
  await saveNote(device, 'Kept note');
  await device.user.deleteJournalEntry(await saveNote(device, 'Deleted note'));
  await device.account.signOut();

  await device.signIn(createEmail(), 'merge');
  await syncDevices(device);

  const pushedNotes = device.listPushedRows().map((row) => row.note);
  assert.deepEqual(pushedNotes.sort(), ['', 'Kept note']);
});

test('an undo made in one account does not cancel a like in the next', async (context) => {
  const { local, remote, email } = await prepareMerge(context);
  await remote.user.addRating('negroni', 'like');
  await local.signIn(createEmail(), 'merge');
  await local.user.addRating('negroni', 'like');
  await syncDevices(local, remote);
  await local.user.undoRating('negroni', 'like');
  await local.account.signOut();

  await local.signIn(email, 'merge');
  await syncDevices(local);

  assert.equal(local.user.marks.get('negroni').likes, 1);
});

test('a response to an earlier login is discarded', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await saveNote(b, 'First account');
  await syncDevices(b);
  const secondEmail = createEmail();
  const accountSwitch = new Promise((resolve) => {
    a.proxy.interceptOnce(isPull, async (forward) => {
      const response = await forward();
      resolve(a.account.signOut().then(() => a.signIn(secondEmail)));
      await accountSwitch;
      return response;
    });
  });

  await Promise.all([a.account.syncNow(), accountSwitch]);
  await syncDevices(a);

  assert.equal(a.account.account.email, secondEmail);
  assert.deepEqual(await readNotes(a), []);
});

test('sign-out deletes the token and revokes it', async (context) => {
  const [device] = await startSignedInDevices(context, backend, [{}]);
  const { userId } = device.account.account;
  await device.account.signOut();
  assert.equal(await device.services.tokenStore.readToken(), null);
  await waitUntil(
    async () =>
      (await backend.runQuery('SELECT FROM sessions WHERE user_id = $1', [userId])).length === 0,
  );
});

test('after account deletion, a new sign-in and a merge upload every local row', async (context) => {
  const { remote: device, email } = await prepareMerge(context);
  await device.user.addRecipeToList(await device.user.createList('Patio'), 'negroni');
  await syncDevices(device);

  await device.account.deleteAccount();
  assert.deepEqual([device.account.account, device.account.syncMessage], [null, null]);
  await device.signIn(email, 'merge');
  const newDevice = await startDevice(context, backend);
  await newDevice.signIn(email);
  await syncDevices(device, newDevice);

  assert.deepEqual(await readNotes(newDevice), ['Account note']);
  assert.deepEqual(newDevice.user.lists[0].recipeIds, ['negroni']);
});

test('a revoked token signs the device out, says why and keeps its records', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await saveNote(b, 'Still here');
  await b.connectLiveUpdates();

  await a.account.deleteAccount();

  await waitUntil(() => b.account.account === null);
  assert.match(b.account.syncMessage, /You have been signed out/);
  assert.deepEqual(await readNotes(b), ['Still here']);
});

test('a token is renewed once it is a week old', async (context) => {
  const [device] = await startSignedInDevices(context, backend, [{}]);
  const writeToken = context.mock.method(device.services.tokenStore, 'writeToken');
  await syncDevices(device);
  assert.equal(writeToken.mock.callCount(), 0);

  device.clock.skewMs = 8 * millisecondsInDay;
  await syncDevices(device, device);

  assert.equal(writeToken.mock.callCount(), 1);
});
