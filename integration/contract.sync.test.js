import assert from 'node:assert/strict';
import { test } from 'node:test';

import { rowsByTableSchema } from '../src/domain/userTables.js';
import { describeEachBackend } from './support/contract.js';
import { buildItem, buildList, buildMark, buildRow, formatTime } from './support/wireRows.js';

const EPOCH = new Date(0).toISOString();
const FUTURE_TIME = '2999-01-01T00:00:00.000Z';

describeEachBackend(({ signIn }) => {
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

  test('a push of 1,001 rows is refused and stores nothing', async () => {
    const client = await signIn();
    const { status, body } = await client.pushRows({
      recipeLists: Array.from({ length: 1001 }, buildList),
    });
    assert.deepEqual([status, body.code], [413, 'too_many_rows']);
    assert.deepEqual((await client.pullRows()).recipeLists, []);
  });
});
