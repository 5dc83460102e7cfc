// Several server instances on one database.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { Client } from 'pg';

import { startRustBackend } from './support/backends.js';
import {
  readNotes,
  saveNote,
  startSignedInDevices,
  syncDevices,
  waitUntil,
} from './support/devices.js';

const backend = await startRustBackend();
after(() => backend.close());

/** Device B uses a second instance. */
async function startSplitDevices(context) {
  const instance = await backend.startInstance();
  const [a, b] = await startSignedInDevices(context, backend, [{}, { serverUrl: instance.url }]);
  return { a, b, instance };
}

async function hasBlockedQuery() {
  const rows = await backend.runQuery(
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  return rows.length > 0;
}

test('a change pushed to one instance reaches a device on the other', async (context) => {
  const { a, b } = await startSplitDevices(context);
  await a.connectLiveUpdates();
  await b.connectLiveUpdates();

  await a.user.saveComment('negroni', 'Across instances');

  await waitUntil(() => b.user.marks.size > 0);
  assert.equal(b.getComment('negroni'), 'Across instances');
});

test('killing an instance halfway through a push loses nothing', async (context) => {
  const { a, b, instance } = await startSplitDevices(context);
  await b.user.saveComment('negroni', 'Written first');
  await saveNote(b, 'Written last');

  // The lock stops the push after it has written the mark and before it writes the entry.
  const lockHolder = new Client(backend.databaseUrl);
  await lockHolder.connect();
  await lockHolder.query('BEGIN; LOCK journal_entries IN EXCLUSIVE MODE');
  const interruptedSync = b.account.syncNow();
  await waitUntil(hasBlockedQuery);
  await instance.kill();
  await lockHolder.end();
  await interruptedSync;
  await syncDevices(a);
  assert.deepEqual([b.account.pendingCount, a.user.marks.size], [2, 0]);

  b.proxy.targetUrl = backend.url;
  await syncDevices(b, a);

  assert.equal(a.getComment('negroni'), 'Written first');
  assert.deepEqual(await readNotes(a), ['Written last']);
});

test('a device whose instance dies reconnects and gets what it missed', async (context) => {
  const { a, b, instance } = await startSplitDevices(context);
  await b.connectLiveUpdates();
  await instance.kill();
  await a.user.saveComment('negroni', 'During the outage');
  await syncDevices(a);

  b.proxy.targetUrl = backend.url;

  await waitUntil(() => b.user.marks.size > 0);
  assert.equal(b.getComment('negroni'), 'During the outage');
});

test('devices sync when their instance regains its LISTEN connection', async (context) => {
  const { b } = await startSplitDevices(context);
  await b.user.saveComment('negroni', 'First');
  await syncDevices(b);
  await b.connectLiveUpdates();

  // A write without NOTIFY stands for a push that lands while the instance is not listening.
  await backend.runQuery(
    `WITH pushed AS (
       UPDATE users SET last_changed_at = last_changed_at + interval '1 ms' WHERE id = $1
       RETURNING last_changed_at
     )
     UPDATE recipe_marks SET comment = 'Unannounced', changed_at = last_changed_at
     FROM pushed WHERE user_id = $1`,
    [b.account.account.userId],
  );
  await backend.runQuery(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND application_name = 'second-pour-listener'`,
  );

  await waitUntil(() => b.getComment('negroni') !== 'First');
  assert.equal(b.getComment('negroni'), 'Unannounced');
});
