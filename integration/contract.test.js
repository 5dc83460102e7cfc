// The HTTP contract as a sister app sees it. The fake server and the Rust server must both meet it.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { after, before, describe, test } from 'node:test';

import { rowsByTableSchema } from '../src/domain/userTables.js';
import { buildRelease } from '../testing/buildRelease.js';
import { startFakeBackend, startRustBackend } from './support/backends.js';
import { createEmail, openLiveSocket } from './support/devices.js';

const EPOCH = new Date(0).toISOString();
const FUTURE_TIME = '2999-01-01T00:00:00.000Z';
const CODE_INCORRECT = { status: 400, body: { code: 'code_incorrect', message: 'Code incorrect' } };
const formatTime = (clockTime) => `2026-03-14T${clockTime}:00.000Z`;
const buildRow = (fields) => ({
  id: randomUUID(),
  updatedAt: formatTime('10:00'),
  deleted: false,
  ...fields,
});
const buildItem = (fields) => buildRow({ ingredientId: 'gin', have: true, ...fields });
const buildList = (fields) => buildRow({ name: 'Patio', sortIndex: 0, ...fields });
const buildMark = (fields) =>
  buildRow({
    recipeId: 'negroni',
    favorite: false,
    flagged: false,
    likes: 0,
    dislikes: 0,
    comment: '',
    ...fields,
  });

function defineContractTests(startBackend) {
  let backend;
  before(async () => {
    backend = await startBackend();
  });
  after(() => backend.close());

  async function sendRequest(method, path, { token, body } = {}) {
    const response = await fetch(backend.url + path, {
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
    return backend.receiveCode(email.trim().toLowerCase());
  }

  const verifyCode = (email, code) =>
    sendRequest('POST', '/auth/verify', { body: { email, code } });
  const getPullStatus = async (token) => (await sendRequest('GET', '/sync/pull', { token })).status;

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

  async function connectSocket(context, token) {
    const socket = openLiveSocket(`${backend.url}/sync/live`, token);
    context.after(() => socket.terminate());
    await once(socket, 'open');
    return socket;
  }

  test('a wrong code is incorrect', async () => {
    const email = createEmail();
    const wrongCode = (await requestCode(email)) === '000000' ? '000001' : '000000';
    assert.deepEqual(await verifyCode(email, wrongCode), CODE_INCORRECT);
  });

  test('a code works once', async () => {
    const email = createEmail();
    const code = await requestCode(email);
    assert.equal((await verifyCode(email, code)).status, 200);
    assert.deepEqual(await verifyCode(email, code), CODE_INCORRECT);
  });

  test('an email is trimmed and lower-cased', async () => {
    const email = createEmail();
    assert.equal((await signIn(` ${email.toUpperCase()} `)).userId, (await signIn(email)).userId);
  });

  test('an invalid email is refused', async () => {
    const { status, body } = await sendRequest('POST', '/auth/request-code', {
      body: { email: 'gin' },
    });
    assert.deepEqual([status, body.code], [400, 'invalid_email']);
  });

  test('sign-out revokes a token and its renewal', async () => {
    const { token } = await signIn();
    const renewedToken = (await sendRequest('POST', '/auth/refresh', { token })).body.token;
    assert.equal(await getPullStatus(renewedToken), 200);
    await sendRequest('POST', '/auth/sign-out', { token });
    assert.deepEqual([await getPullStatus(token), await getPullStatus(renewedToken)], [401, 401]);
  });

  test('account deletion revokes every token and removes the rows', async () => {
    const email = createEmail();
    const [first, second] = [await signIn(email), await signIn(email)];
    await first.pushRows({ inventoryItems: [buildItem()] });
    await sendRequest('DELETE', '/account', { token: first.token });
    assert.equal(await getPullStatus(second.token), 401);
    assert.deepEqual((await (await signIn(email)).pullRows()).inventoryItems, []);
  });

  test('two accounts that use one row id do not share the row', async () => {
    const [first, second] = [await signIn(), await signIn()];
    const list = buildList();
    await first.pushRows({ recipeLists: [list] });
    assert.deepEqual((await second.pullRows()).recipeLists, []);
    await second.pushRows({
      recipeLists: [{ ...list, deleted: true, updatedAt: formatTime('11:00') }],
    });
    assert.deepEqual((await first.pullRows()).recipeLists, [list]);
  });

  test('the sender of a losing row pulls the winner', async () => {
    const client = await signIn();
    const winner = buildItem({ updatedAt: formatTime('10:05') });
    await client.pushRows({ inventoryItems: [winner] });
    const { nextSince } = await client.pullRows();
    assert.deepEqual((await client.pullRows(nextSince)).inventoryItems, []);

    await client.pushRows({ inventoryItems: [buildItem({ have: false })] });

    assert.deepEqual((await client.pullRows(nextSince)).inventoryItems, [winner]);
  });

  test('a tie has the same winner in either order of arrival', async () => {
    const list = buildList();
    async function findWinner(names) {
      const client = await signIn();
      for (const name of names) await client.pushRows({ recipeLists: [{ ...list, name }] });
      return (await client.pullRows()).recipeLists[0].name;
    }
    assert.equal(await findWinner(['A', 'B']), await findWinner(['B', 'A']));
  });

  test('a future updatedAt is clamped', async () => {
    const client = await signIn();
    await client.pushRows({ inventoryItems: [buildItem({ updatedAt: FUTURE_TIME })] });
    const { inventoryItems, serverTime } = await client.pullRows();
    assert.ok(inventoryItems[0].updatedAt <= serverTime);
  });

  for (const [name, since] of [
    ['a future', FUTURE_TIME],
    ['an empty', ''],
  ]) {
    test(`${name} since returns every row`, async () => {
      const client = await signIn();
      const item = buildItem();
      await client.pushRows({ inventoryItems: [item] });
      assert.deepEqual((await client.pullRows(since)).inventoryItems, [item]);
    });
  }

  for (const offset of ['%2B00:00', '+00:00']) {
    test(`since can end in the offset ${offset}`, async () => {
      const client = await signIn();
      await client.pushRows({ inventoryItems: [buildItem()] });
      const { nextSince } = await client.pullRows();
      assert.deepEqual((await client.pullRows(nextSince.replace('Z', offset))).inventoryItems, []);
    });
  }

  test('times with different offsets are compared as instants', async () => {
    const client = await signIn();
    const winner = buildItem({ updatedAt: formatTime('10:05') });
    const loser = buildItem({ have: false, updatedAt: '2026-03-14T12:00:00+02:00' });
    const { body } = await client.pushRows({ inventoryItems: [winner, loser] });
    assert.deepEqual(body.rejectedRows, []);
    assert.deepEqual((await client.pullRows()).inventoryItems, [winner]);
  });

  test('a null table in a push is an empty one', async () => {
    const client = await signIn();
    const item = buildItem();
    await client.pushRows({ inventoryItems: [item], recipeMarks: null });
    assert.deepEqual((await client.pullRows()).inventoryItems, [item]);
  });

  test('the settings row needs no id', async () => {
    const client = await signIn();
    const settings = buildRow({ id: undefined, unit: 'cl', photoMode: 'all', lastSyncAt: null });
    await client.pushRows({ settings: [settings] });
    assert.equal(rowsByTableSchema.parse(await client.pullRows()).settings[0]?.unit, 'cl');
  });

  for (const [name, firstMark, secondMark, expected] of [
    [
      'marks without field times merge per record, and counts by maximum',
      { comment: 'First', likes: 3 },
      { favorite: true, likes: 1 },
      { comment: '', favorite: true, likes: 3 },
    ],
    [
      'marks with field times merge per field',
      { comment: 'First', favoriteUpdatedAt: EPOCH },
      { favorite: true, commentUpdatedAt: EPOCH },
      { comment: 'First', favorite: true, likes: 0 },
    ],
    [
      'an undo count lowers the likes',
      { likes: 2 },
      { likes: 1, likeUndoCount: 1 },
      { comment: '', favorite: false, likes: 1 },
    ],
    [
      'an absent undo count is the stored one',
      { likes: 1, likeUndoCount: 1 },
      { likes: 2 },
      { comment: '', favorite: false, likes: 2 },
    ],
  ]) {
    test(name, async () => {
      const client = await signIn();
      await client.pushRows({ recipeMarks: [buildMark(firstMark)] });
      await client.pushRows({
        recipeMarks: [buildMark({ ...secondMark, updatedAt: formatTime('10:05') })],
      });
      const [{ comment, favorite, likes }] = (await client.pullRows()).recipeMarks;
      assert.deepEqual({ comment, favorite, likes }, expected);
    });
  }

  test('only the invalid rows of a push are rejected', async () => {
    const client = await signIn();
    const validList = buildList({ name: '🍹'.repeat(60) });
    const invalidLists = ['🍹'.repeat(61), 'a\0b', '🍹'[0], 7].map((name) => buildList({ name }));

    const { body } = await client.pushRows({ recipeLists: [...invalidLists, validList] });

    assert.deepEqual(
      body.rejectedRows.map(({ table, id }) => [table, id]),
      invalidLists.map(({ id }) => ['recipeLists', id]),
    );
    assert.deepEqual((await client.pullRows()).recipeLists, [validList]);
  });

  test('a push of 1,001 rows is refused whole', async () => {
    const client = await signIn();
    const { status, body } = await client.pushRows({
      recipeLists: Array.from({ length: 1001 }, buildList),
    });
    assert.deepEqual([status, body.code], [413, 'too_many_rows']);
    assert.deepEqual((await client.pullRows()).recipeLists, []);
  });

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

  test('the catalog and its photos need no token', async () => {
    const release = buildRelease({ release: 2, recipes: [{ name: 'Gimlet' }] });
    await backend.catalog.publishRelease(release);
    await backend.catalog.publishFile('photos/gimlet.jpg', 'photo bytes');

    assert.deepEqual((await sendRequest('GET', '/catalog/meta')).body, release.meta);
    assert.deepEqual((await sendRequest('GET', '/catalog/release/2')).body, release);
    assert.equal((await sendRequest('GET', '/catalog/release/3')).body.code, 'not_found');
    assert.equal(await (await fetch(`${backend.url}/photos/gimlet.jpg`)).text(), 'photo bytes');
  });
}

describe('fake server', () => defineContractTests(startFakeBackend));
describe('Rust server', () => defineContractTests(startRustBackend));
