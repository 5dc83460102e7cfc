import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startRustBackend } from './support/backends.js';
import {
  createEmail,
  startDevice,
  startSignedInDevices,
  syncDevices,
  waitUntil,
} from './support/devices.js';

const backend = await startRustBackend();
after(() => backend.close());

const getSyncedSettings = ({ settings: { unit, photoMode } }) => ({ unit, photoMode });

test('the unit and the photo mode sync', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await a.settings.setUnit('cl');
  await a.settings.setPhotoMode('all');
  await syncDevices(a, b);
  assert.deepEqual(getSyncedSettings(b), { unit: 'cl', photoMode: 'all' });
});

test('isPhotoModeChosenHere is true only on the device that chose "all photos"', async (context) => {
  const [a, b] = await startSignedInDevices(context, backend);
  await a.settings.setPhotoMode('all');
  await syncDevices(a, b);
  assert.deepEqual(
    [a.settings.isPhotoModeChosenHere, b.settings.isPhotoModeChosenHere],
    [true, false],
  );
});

test('the settings of an account replace those chosen before signing in', async (context) => {
  const [remote] = await startSignedInDevices(context, backend, [{}]);
  await remote.settings.setPhotoMode('all');
  await syncDevices(remote);
  const local = await startDevice(context, backend);
  await local.settings.setUnit('ml');

  await local.signIn(remote.account.account.email);
  await syncDevices(local, remote);

  for (const device of [local, remote]) {
    assert.deepEqual(getSyncedSettings(device), { unit: 'oz', photoMode: 'all' });
  }
});

test('settings chosen before signing in are uploaded to an account that has none', async (context) => {
  const email = createEmail();
  const [a, b] = [await startDevice(context, backend), await startDevice(context, backend)];
  await a.settings.setUnit('ml');

  for (const device of [a, b]) {
    device.startBackgroundWork();
    await device.signIn(email);
  }

  await waitUntil(() => b.settings.unit === 'ml');
});
