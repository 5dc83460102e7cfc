import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';

import { describeEachBackend } from './support/contract.js';
import { openLiveSocket } from './support/devices.js';
import { buildItem } from './support/wireRows.js';

describeEachBackend(({ getBackend, sendRequest, signIn }) => {
  async function connectSocket(context, token) {
    const socket = openLiveSocket(`${getBackend().url}/sync/live`, token);
    context.after(() => socket.terminate());
    await once(socket, 'open');
    return socket;
  }

  test('a WebSocket announces a push', async (context) => {
    const { token, pushRows } = await signIn();
    const socket = await connectSocket(context, token);
    const [[message]] = await Promise.all([
      once(socket, 'message'),
      pushRows({ inventoryItems: [buildItem()] }),
    ]);
    assert.deepEqual(JSON.parse(message), { type: 'changed' });
  });

  test('sign-out closes the WebSocket', async (context) => {
    const { token } = await signIn();
    const socket = await connectSocket(context, token);
    const [[closeCode]] = await Promise.all([
      once(socket, 'close'),
      sendRequest('POST', '/auth/sign-out', { token }),
    ]);
    assert.equal(closeCode, 1008);
  });
});
