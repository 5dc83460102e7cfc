import { millisecondsInDay } from 'date-fns/constants';

import { createTestServices } from '../../testing/createTestServices.js';
import { launchStores } from '../../testing/launchStores.js';

describe('a build with no server', () => {
  test('skips the automatic update check', async () => {
    const app = await launchStores();
    const onCatalogChange = jest.fn();
    app.stores.catalogStore.subscribe(onCatalogChange);

    await app.catalog.checkForUpdateIfDue();

    expect(onCatalogChange).not.toHaveBeenCalled();
  });

  test('says so on sign-in', async () => {
    const app = await launchStores();
    await expect(app.account.requestCode('a@example.com')).rejects.toThrow(
      /not connected to a server/,
    );
  });

  test('says so on an update check', async () => {
    const app = await launchStores();
    await app.catalog.checkForUpdate();
    expect(app.catalog.updateMessage).toMatch(/not connected to a server/);
  });
});

test.each([
  ['is kept for 89 days', { dayCount: 89, ownerUserId: null, expectedRowCount: 1 }],
  ['is purged after 90 days', { dayCount: 91, ownerUserId: null, expectedRowCount: 0 }],
  ['is kept until its account has it', { dayCount: 91, ownerUserId: 'user', expectedRowCount: 1 }],
])('a tombstone %s', async (_, { dayCount, ownerUserId, expectedRowCount }) => {
  let time = Date.UTC(2026, 0, 1);
  const app = await launchStores(createTestServices({ getTime: () => time }));
  const connection = await app.services.openDatabase();
  await connection.runAsync('UPDATE syncState SET ownerUserId = ?', [ownerUserId]);
  await app.user.deleteList(await app.user.createList('Patio'));
  time += dayCount * millisecondsInDay;

  const stopBackgroundWork = app.stores.startBackgroundWork();
  const { recipeLists } = JSON.parse(await app.user.exportBackup());
  stopBackgroundWork();

  expect(recipeLists).toHaveLength(expectedRowCount);
});
