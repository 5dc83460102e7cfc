// The HTTP contract as a sister app sees it. The fake server and the Rust server must both meet it.
import { after, before, describe } from 'node:test';

import { startFakeBackend, startRustBackend } from './backends.js';
import { createEmail } from './devices.js';

const BACKEND_STARTERS = { 'fake server': startFakeBackend, 'Rust server': startRustBackend };

function createHttpClient(getBackend) {
  async function sendRequest(method, path, { token, body } = {}) {
    const response = await fetch(getBackend().url + path, {
      method,
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    return {
      status: response.status,
      body: response.status === 204 ? null : await response.json(),
    };
  }

  async function requestCode(email) {
    await sendRequest('POST', '/auth/request-code', { body: { email } });
    return getBackend().receiveCode(email.trim().toLowerCase());
  }

  const verifyCode = (email, code) =>
    sendRequest('POST', '/auth/verify', { body: { email, code } });

  async function signIn(email = createEmail()) {
    const { token, userId } = (await verifyCode(email, await requestCode(email))).body;
    return {
      token,
      userId,
      pushRows: (body) => sendRequest('POST', '/sync/push', { token, body }),
      async pullRows(since) {
        const query = since === undefined ? '' : `?since=${since}`;
        return (await sendRequest('GET', `/sync/pull${query}`, { token })).body;
      },
    };
  }

  return { sendRequest, requestCode, verifyCode, signIn };
}

/** Calls `defineTests` once per server, with `getBackend` and the functions of an HTTP client. */
export function describeEachBackend(defineTests) {
  for (const [name, startBackend] of Object.entries(BACKEND_STARTERS)) {
    describe(name, () => {
      let backend;
      before(async () => {
        backend = await startBackend();
      });
      after(() => backend.close());

      const getBackend = () => backend;
      defineTests({ getBackend, ...createHttpClient(getBackend) });
    });
  }
}
