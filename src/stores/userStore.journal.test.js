import { createTestServices } from '../../testing/createTestServices.js';
import { launchStores } from '../../testing/launchStores.js';

const getJulyTime = (day) => new Date(2026, 6, day, 12).getTime();

let app;
const saveEntry = (fields) =>
  app.user.saveJournalEntry({
    recipeId: 'negroni',
    occurredAt: getJulyTime(17),
    note: '',
    rating: 'none',
    ...fields,
  });
const readNotes = async (query) =>
  (await app.user.readJournalEntries(query)).map(({ note }) => note);

beforeEach(async () => {
  app = await launchStores(createTestServices({ getTime: () => getJulyTime(20) }));
});

test('a page holds the newest entries by date, whatever order they were saved in', async () => {
  for (const day of [2, 9, 1, 5]) await saveEntry({ occurredAt: getJulyTime(day), note: `${day}` });
  expect(await readNotes({ limit: 3 })).toEqual(['9', '5', '2']);
});

test('tomorrow is refused', async () => {
  expect(await saveEntry({ occurredAt: getJulyTime(21) })).toBe(false);
  expect(app.noticeText).toBe('Date cannot be in the future');
  expect(await readNotes()).toEqual([]);
});

test('a note of 4,000 emoji is saved without truncation', async () => {
  await saveEntry({ note: '🥃'.repeat(4000) });
  expect(await readNotes()).toEqual(['🥃'.repeat(4000)]);
});

test('a longer note gets a message', async () => {
  expect(await saveEntry({ note: '🥃'.repeat(4001) })).toBe(false);
  expect(app.noticeText).toBe('Note can be at most 4000 characters');
});

test.each(['007', '1e3', 'null', '{"a": 1}', "'); DROP TABLE journalEntries; --"])(
  'the note %j stays text',
  async (note) => {
    await saveEntry({ note });
    expect(await readNotes()).toEqual([note]);
  },
);

test('a deleted entry can be restored with its note', async () => {
  const id = await saveEntry({ note: 'Too sweet' });

  await app.user.deleteJournalEntry(id);
  expect(await app.user.readJournalEntries()).toEqual([]);

  await app.user.restoreJournalEntry(id);
  expect(await app.user.readJournalEntries()).toMatchObject([{ note: 'Too sweet' }]);
});

test('a recipe counts as tried until its last entry is deleted', async () => {
  const ids = [await saveEntry(), await saveEntry()];

  await app.user.deleteJournalEntry(ids[0]);
  expect(app.user.userState.triedRecipeIds).toEqual(new Set(['negroni']));

  await app.user.deleteJournalEntry(ids[1]);
  expect(app.user.userState.triedRecipeIds).toEqual(new Set());
});

test('changing the recipe of an entry changes which recipe is tried', async () => {
  await saveEntry({ id: await saveEntry(), recipeId: 'daiquiri' });
  expect(app.user.userState.triedRecipeIds).toEqual(new Set(['daiquiri']));
});

test('journalVersion changes when a note changes', async () => {
  const id = await saveEntry();
  const { journalVersion } = app.user;
  await saveEntry({ id, note: 'Drier next time' });
  expect(app.user.journalVersion).not.toBe(journalVersion);
});

test('a save that changes nothing keeps journalVersion', async () => {
  const id = await saveEntry();
  const { journalVersion } = app.user;
  await saveEntry({ id });
  expect(app.user.journalVersion).toBe(journalVersion);
});

test.each([
  [{ searchText: 'CAFE' }, ['At the café']],
  [{ searchText: 'carre' }, ['Too sweet', 'At the café']],
  [{ searchText: 'sweet vieux' }, ['Too sweet']],
  [{ searchText: 'sweet daiquiri' }, []],
  [{ rating: 'like' }, ['Not sweet', 'At the café']],
  [{ rating: 'like', searchText: 'sweet' }, ['Not sweet']],
  [{ recipeId: 'negroni' }, ['Not sweet']],
])('the query %j finds %j', async (query, expected) => {
  const recipeId = 'vieux-carre';
  await saveEntry({ recipeId, occurredAt: getJulyTime(1), note: 'At the café', rating: 'like' });
  await saveEntry({ recipeId, occurredAt: getJulyTime(2), note: 'Too sweet', rating: 'dislike' });
  await saveEntry({ occurredAt: getJulyTime(3), note: 'Not sweet', rating: 'like' });
  expect(await readNotes(query)).toEqual(expected);
});
