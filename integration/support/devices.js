import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import { WebSocket } from 'ws';

import { createTestServices } from '../../testing/createTestServices.js';
import { launchStores } from '../../testing/launchStores.js';
import { startProxy } from './proxy.js';

const WAIT_TIMEOUT_MS = 30_000;

export const createEmail = () => `${randomUUID()}@example.com`;

export async function waitUntil(isSatisfied) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    assert.ok(Date.now() < deadline, `Timed out waiting for ${isSatisfied}`);
    await delay(10);
  }
}

export function openLiveSocket(url, token) {
  return new WebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
}

async function downloadText(url) {
  const response = await fetch(url);
  assert.equal(response.status, 200);
  return response.text();
}

/**
 * Runs the app's real stores behind a proxy to `backend`. The device syncs only when told to, until
 * `startBackgroundWork`. `context.after` receives its cleanup.
 */
export async function startDevice(
  context,
  backend,
  { clockSkewMs = 0, serverUrl = backend.url } = {},
) {
  const proxy = await startProxy(serverUrl);
  const clock = { skewMs: clockSkewMs };
  const sockets = [];
  const services = createTestServices({
    apiUrl: proxy.url,
    getTime: () => Date.now() + clock.skewMs,
    downloadText,
    openLiveSocket(url, token) {
      sockets.push(openLiveSocket(new URL(new URL(url).pathname, proxy.targetUrl), token));
      return sockets.at(-1);
    },
  });
  let stopBackgroundWork;

  const device = {
    proxy,
    clock,
    hasOpenSocket: () => sockets.some((socket) => socket.readyState === WebSocket.OPEN),
    setConnected: (isConnected) => services.network.setState({ isConnected }),
    getComment: (recipeId) => device.user.marks.get(recipeId)?.comment,
    listPushedRows: () => proxy.requests.flatMap((request) => request.pushedRows),

    /** Adds `user`, `account` and the other properties of `launchStores`, for a new launch. */
    async restartApp() {
      stopBackgroundWork?.();
      Object.defineProperties(
        device,
        Object.getOwnPropertyDescriptors(await launchStores(services)),
      );
    },
    startBackgroundWork() {
      stopBackgroundWork = device.stores.startBackgroundWork();
    },
    /** Starts background work and waits until only a new trigger can cause another sync. */
    async connectLiveUpdates() {
      device.startBackgroundWork();
      await waitUntil(device.hasOpenSocket);
      await device.account.syncNow();
    },
    async signIn(email, mergeChoice) {
      await device.account.requestCode(email);
      await device.account.verifyCode(email, await backend.receiveCode(email));
      if (mergeChoice) await device.account.resolveMerge(mergeChoice);
    },
  };
  await device.restartApp();

  context.after(() => {
    stopBackgroundWork?.();
    proxy.close();
  });
  return device;
}

/** Starts one device for each entry of `optionsList`, all signed in to one new account. */
export async function startSignedInDevices(context, backend, optionsList = [{}, {}]) {
  const email = createEmail();
  const devices = [];
  for (const options of optionsList) {
    const device = await startDevice(context, backend, options);
    await device.signIn(email);
    devices.push(device);
  }
  return devices;
}

/** Syncs the devices one after another and asserts that each sync succeeds. */
export async function syncDevices(...devices) {
  for (const device of devices) {
    await device.account.syncNow();
    assert.equal(device.account.syncMessage, null);
  }
}

export function saveNote(device, note, fields) {
  const occurredAt = Date.UTC(2026, 0, 1);
  return device.user.saveJournalEntry({
    recipeId: 'negroni',
    occurredAt,
    rating: 'none',
    note,
    ...fields,
  });
}

export async function readNotes(device) {
  return (await device.user.readJournalEntries()).map((entry) => entry.note).sort();
}
