import { launchStores } from '../../testing/launchStores.js';

let app;
const listNames = () => app.user.lists.map((list) => list.name);

beforeEach(async () => {
  app = await launchStores();
});

test('a renamed list keeps its recipes', async () => {
  const id = await app.user.createList('Summer');
  await app.user.addRecipeToList(id, 'negroni');
  await app.user.addRecipeToList(id, 'daiquiri');
  await app.user.renameList(id, 'Patio');
  expect(app.user.lists).toEqual([
    { id, name: 'Patio', displayName: 'Patio', recipeIds: ['negroni', 'daiquiri'] },
  ]);
});

test('" patio " is refused when "Patio" exists', async () => {
  await app.user.createList('Patio');
  expect(await app.user.createList(' patio ')).toBe(false);
  expect(app.noticeText).toBe('Name already used');
});

test('a double submit creates one list', async () => {
  await Promise.all([app.user.createList('Patio'), app.user.createList('Patio')]);
  expect(listNames()).toEqual(['Patio']);
});

test('a rename may change the case of a name', async () => {
  await app.user.renameList(await app.user.createList('patio'), 'Patio');
  expect(listNames()).toEqual(['Patio']);
});

test('a rename to the name of another list is refused', async () => {
  const id = await app.user.createList('Patio');
  await app.user.createList('Summer');
  expect(await app.user.renameList(id, 'SUMMER')).toBe(false);
  expect(listNames()).toEqual(['Patio', 'Summer']);
});

test('the name of a deleted list is free, and the new list starts empty', async () => {
  const id = await app.user.createList('Patio');
  await app.user.addRecipeToList(id, 'negroni');
  await app.user.deleteList(id);
  await app.user.createList('Patio');
  expect(app.user.lists).toMatchObject([{ displayName: 'Patio', recipeIds: [] }]);
});

test('a name of 60 emoji is saved without truncation', async () => {
  await app.user.createList('🍹'.repeat(60));
  app = await launchStores(app.services);
  expect(listNames()).toEqual(['🍹'.repeat(60)]);
});

test.each([
  ['a'.repeat(61), 'Name can be at most 60 characters'],
  [' \0 ', 'Enter a name'],
])('the name %j gets the message "%s"', async (name, expected) => {
  expect(await app.user.createList(name)).toBe(false);
  expect(app.noticeText).toBe(expected);
});

test('a recipe added twice appears once', async () => {
  const id = await app.user.createList('Patio');
  await Promise.all([
    app.user.addRecipeToList(id, 'negroni'),
    app.user.addRecipeToList(id, 'negroni'),
  ]);
  expect(app.user.lists[0].recipeIds).toEqual(['negroni']);
});

test('a recipe removed and added again goes to the end', async () => {
  const id = await app.user.createList('Patio');
  await app.user.addRecipeToList(id, 'negroni');
  await app.user.addRecipeToList(id, 'daiquiri');
  await app.user.removeRecipeFromList(id, 'negroni');
  await app.user.addRecipeToList(id, 'negroni');
  expect(app.user.lists[0].recipeIds).toEqual(['daiquiri', 'negroni']);
});

test('lists can be reordered', async () => {
  const firstId = await app.user.createList('A');
  await app.user.createList('B');
  const lastId = await app.user.createList('C');
  await app.user.moveList(lastId, 0);
  await app.user.moveList(firstId, 2);
  expect(listNames()).toEqual(['C', 'B', 'A']);
});

test('the recipes of a list can be reordered', async () => {
  const id = await app.user.createList('Patio');
  for (const recipeId of ['daiquiri', 'negroni', 'vieux-carre']) {
    await app.user.addRecipeToList(id, recipeId);
  }
  await app.user.moveRecipeInList(id, 'vieux-carre', 1);
  expect(app.user.lists[0].recipeIds).toEqual(['daiquiri', 'vieux-carre', 'negroni']);
});

test('adding to a deleted list gets a message', async () => {
  const id = await app.user.createList('Patio');
  await app.user.deleteList(id);
  expect(await app.user.addRecipeToList(id, 'negroni')).toBe(false);
  expect(app.noticeText).toBe('This list has been deleted.');
});
