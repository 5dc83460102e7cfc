// Data that an earlier release stored must load intact. The fixtures are frozen: add one for each
// new schema or backup version, and never regenerate an existing one.
import { readFileSync } from 'node:fs';

import { createTestServices } from '../../testing/createTestServices.js';
import { launchStores } from '../../testing/launchStores.js';

const readFixture = (fileName) => readFileSync(require.resolve(`./fixtures/${fileName}`), 'utf8');

const EXPECTED_RECORDS = {
  stockedIngredientIds: new Set(['rum']),
  marks: {
    daiquiri: { favorite: true, flagged: false, likes: 1, dislikes: 0, comment: 'Shake "hard" 🧊' },
    gimlet: { favorite: false, flagged: true, likes: 0, dislikes: 0, comment: '' },
  },
  lists: [{ name: 'Patio', recipeIds: ['gimlet', 'daiquiri'] }],
  journalEntries: [
    { recipeId: 'daiquiri', rating: 'like', note: '' },
    {
      recipeId: 'gimlet',
      rating: 'dislike',
      note: 'Too sweet.\nMore lime.',
      occurredAt: Date.UTC(2026, 6, 1),
    },
  ],
  settings: { unit: 'cl', photoMode: 'all' },
};

async function readRecords({ user, settings }) {
  return {
    stockedIngredientIds: user.userState.stockedIngredientIds,
    marks: Object.fromEntries(user.marks),
    lists: user.lists,
    journalEntries: await user.readJournalEntries(),
    settings,
  };
}

test('a version 1 backup restores every record', async () => {
  const app = await launchStores();
  await app.user.importBackup(readFixture('backupV1.json'));
  expect(await readRecords(app)).toMatchObject(EXPECTED_RECORDS);
});

describe('a version 1 database', () => {
  let app;

  beforeEach(async () => {
    const services = createTestServices();
    const connection = await services.openDatabase();
    await connection.execAsync(readFixture('databaseV1.sql'));
    app = await launchStores(services);
  });

  test('has every record', async () => {
    expect(await readRecords(app)).toMatchObject(EXPECTED_RECORDS);
  });

  test('has its downloaded catalog', () => {
    expect(app.catalog.index).toMatchObject({
      meta: { release: 2 },
      recipes: [{ name: 'Daiquiri' }],
    });
  });

  test('is signed in, with its unsent edit pending', () => {
    expect(app.account).toMatchObject({
      account: { email: 'bartender@example.com' },
      pendingCount: 1,
    });
  });

  test('has searchable notes', async () => {
    expect(await app.user.readJournalEntries({ searchText: 'more lime' })).toHaveLength(1);
  });

  test('can undo a stored like', async () => {
    await app.user.undoRating('daiquiri', 'like');
    expect(await app.user.readJournalEntries({ rating: 'like' })).toEqual([]);
  });
});
