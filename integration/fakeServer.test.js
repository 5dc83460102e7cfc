// The app against the fake server's delays, failures and refusals.
import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';

import { startFakeBackend } from './support/backends.js';
import {
  readNotes,
  saveNote,
  startSignedInDevices,
  syncDevices,
  waitUntil,
} from './support/devices.js';
import { isPull } from './support/proxy.js';

const backend = await startFakeBackend();
after(() => backend.close());
afterEach(() => backend.setBehavior({}));

for (const [failure, messagePattern] of [
  ['fail', /not available right now/],
  ['disconnect', /could not be reached/],
]) {
  test(`rows stay pending while the server is set to ${failure}`, async (context) => {
    const [a, b] = await startSignedInDevices(context, backend);
    await saveNote(a, 'Delayed');
    backend.setBehavior({ failure });
    await a.account.syncNow();
    assert.match(a.account.syncMessage, messagePattern);

    backend.setBehavior({});
    await syncDevices(a, b);

    assert.deepEqual(await readNotes(b), ['Delayed']);
  });
}

test('a refusal, set over HTTP, signs the device out', async (context) => {
  const [device] = await startSignedInDevices(context, backend, [{}]);
  await fetch(`${backend.url}/fake/behavior`, {
    method: 'PUT',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ failure: 'refuse' }),
  });
  await device.account.syncNow();
  assert.equal(device.account.account, null);
});

test('edits and sign-out do not wait for a slow server', async (context) => {
  const [device] = await startSignedInDevices(context, backend, [{}]);
  backend.setBehavior({ delayMs: 600_000 });
  const slowSync = device.account.syncNow();
  await waitUntil(() => device.proxy.requests.some(isPull));

  assert.ok(await saveNote(device, 'Saved meanwhile'));
  assert.equal(device.account.syncStatus, 'syncing');

  await device.account.signOut();
  await slowSync;
  assert.deepEqual([device.account.syncStatus, device.account.syncMessage], ['idle', null]);
});
