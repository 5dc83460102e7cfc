import { createTestServices } from '../../testing/createTestServices.js';
import { failWritesTo, launchStores } from '../../testing/launchStores.js';
import { UserError } from '../domain/userError.js';

let time = Date.UTC(2026, 6, 17);
const launchDevice = () => launchStores(createTestServices({ getTime: () => (time += 1000) }));

async function readRecords({ user, settings }) {
  const { userState, marks, lists } = user;
  return { userState, marks, lists, unit: settings.unit, journal: await user.readJournalEntries() };
}

let source;
let target;
let backup;

beforeEach(async () => {
  source = await launchDevice();
  target = await launchDevice();
  const { user, settings } = source;
  await user.setIngredientStocked('gin', true);
  await user.toggleFlag('negroni');
  await user.saveComment('negroni', 'Stir "longer" 🧊');
  await user.addRating('daiquiri', 'like');
  await user.addRecipeToList(await user.createList('Patio'), 'negroni');
  await user.saveJournalEntry({
    recipeId: 'negroni',
    occurredAt: 0,
    note: 'First',
    rating: 'none',
  });
  await settings.setUnit('cl');
  backup = await user.exportBackup();
});
afterEach(() => jest.restoreAllMocks());

test('an import on an empty install restores everything', async () => {
  expect(await target.user.importBackup(backup)).toEqual({ changedRowCount: 8 });
  expect(await readRecords(target)).toEqual(await readRecords(source));
});

test.each([
  ['a byte order mark', (text) => `\uFEFF${text}`],
  [
    'indentation and CRLF',
    (text) => `${JSON.stringify(JSON.parse(text), null, 2)}\n`.replaceAll('\n', '\r\n'),
  ],
])('a file saved again with %s restores everything', async (_, reformat) => {
  await target.user.importBackup(reformat(backup));
  expect(await readRecords(target)).toEqual(await readRecords(source));
});

test('a second import changes nothing', async () => {
  await target.user.importBackup(backup);
  const expected = target.user;
  expect(await target.user.importBackup(backup)).toEqual({ changedRowCount: 0 });
  expect(target.user).toBe(expected);
});

test('edits, deletions and undos made after the export win over it', async () => {
  await source.user.saveComment('negroni', 'Newer');
  await source.user.deleteList(source.user.lists[0].id);
  await source.user.undoRating('daiquiri', 'like');
  const expected = await readRecords(source);

  await source.user.importBackup(backup);

  expect(await readRecords(source)).toEqual(expected);
});

test('a favorite set before the import does not displace the backed-up comment', async () => {
  await target.user.toggleFavorite('negroni');
  await target.user.importBackup(backup);
  expect(target.user.marks.get('negroni')).toMatchObject({
    favorite: true,
    comment: 'Stir "longer" 🧊',
  });
});

test('a deleted note is not in the file', async () => {
  const [entry] = await source.user.readJournalEntries({ searchText: 'First' });
  await source.user.deleteJournalEntry(entry.id);
  expect(await source.user.exportBackup()).not.toContain('First');
});

test.each([
  ['empty', () => '', /damaged/],
  ['truncated', (text) => text.slice(0, -40), /damaged/],
  ['another kind of JSON', () => '{"recipes":[]}', /not a Second Pour backup/],
  ['invalid in its last row', (text) => text.replace('"cl"', '"cups"'), /damaged/],
  ['missing a table', (text) => text.replace('journalEntries', 'journal'), /damaged/],
  ['from a newer app', (text) => text.replace('"version":1', '"version":2'), /newer version/],
])('a file that is %s gets a clear message and changes nothing', async (_, damage, message) => {
  const expected = await readRecords(target);

  const result = target.user.importBackup(damage(backup));

  await expect(result).rejects.toThrow(UserError);
  await expect(result).rejects.toThrow(message);
  expect(await readRecords(await launchStores(target.services))).toEqual(expected);
});

test('an import whose last write fails changes nothing', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const expected = await readRecords(target);
  await failWritesTo(target.services, 'settings');

  await expect(target.user.importBackup(backup)).rejects.toThrow(/Nothing was changed/);

  expect(await readRecords(await launchStores(target.services))).toEqual(expected);
});
