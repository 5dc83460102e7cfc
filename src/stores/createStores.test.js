import { buildRelease } from '../../testing/buildRelease.js';
import { createBundledCatalog, createTestServices } from '../../testing/createTestServices.js';
import { failWritesTo, launchStores } from '../../testing/launchStores.js';
import { createApiClient } from '../api/apiClient.js';
import { readInstalledRelease } from '../data/catalogRepository.js';
import { createStores } from './createStores.js';

jest.mock('../api/apiClient.js');

const buildNumberedRelease = (release, name) => buildRelease({ release, recipes: [{ name }] });
const listRecipeNames = (app) => app.catalog.index.recipes.map((recipe) => recipe.name);
const bundleRelease = (services, release) => ({
  ...services,
  bundledCatalog: createBundledCatalog(release),
});

/** Launches an app whose next update check downloads `release`. */
function launchWithPublishedRelease(release) {
  createApiClient.mockReturnValueOnce({
    fetchCatalogMeta: async () => release.meta,
    getReleaseUrl: jest.fn(),
  });
  return launchStores(createTestServices({ downloadText: async () => JSON.stringify(release) }));
}

afterEach(() => jest.restoreAllMocks());

describe('launch', () => {
  test('restores every kind of state after a restart', async () => {
    const app = await launchStores();
    await app.user.setIngredientStocked('gin', true);
    await app.user.toggleFavorite('negroni');
    await app.user.addRating('daiquiri', 'like');
    await app.user.addRecipeToList(await app.user.createList('Patio'), 'negroni');
    await app.settings.setUnit('gill');
    await app.settings.setAppearance('dark');

    const restarted = await launchStores(app.services);

    expect(restarted.user.userState).toEqual({
      stockedIngredientIds: new Set(['gin']),
      favoriteRecipeIds: new Set(['negroni']),
      flaggedRecipeIds: new Set(),
      triedRecipeIds: new Set(['daiquiri']),
    });
    expect(restarted.user.marks).toEqual(app.user.marks);
    expect(restarted.user.lists).toMatchObject([{ name: 'Patio', recipeIds: ['negroni'] }]);
    expect(restarted.settings).toMatchObject({ unit: 'gill', appearance: 'dark' });
  });

  test('a failed open gives a clear message, and the next launch has every record', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await launchStores();
    await app.user.saveComment('negroni', 'Less Campari');
    const openDatabase = () => Promise.reject(new Error('unable to open database file'));

    await expect(createStores({ ...app.services, openDatabase })).rejects.toThrow(
      /could not open its records\. Nothing was deleted/,
    );

    const restarted = await launchStores(app.services);
    expect(restarted.user.marks.get('negroni').comment).toBe('Less Campari');
  });

  test('refuses a database from a newer app version without writing to it', async () => {
    const { services } = await launchStores();
    const connection = await services.openDatabase();
    await connection.execAsync('PRAGMA user_version = 999');
    const readWriteState = () =>
      connection.getFirstAsync('SELECT total_changes(), * FROM pragma_user_version', []);
    const expected = await readWriteState();

    const newerBundle = bundleRelease(services, buildNumberedRelease(2, 'Gimlet'));
    await expect(createStores(newerBundle)).rejects.toThrow(/newer version of Second Pour/);

    expect(await readWriteState()).toEqual(expected);
  });
});

describe('catalog', () => {
  test('a later launch reads the catalog from SQLite, not from the bundle', async () => {
    const app = await launchStores();
    const loadRelease = jest.spyOn(app.services.bundledCatalog, 'loadRelease');

    const restarted = await launchStores(app.services);

    expect(loadRelease).not.toHaveBeenCalled();
    expect(listRecipeNames(restarted)).toEqual(['Daiquiri', 'Negroni', 'Vieux Carré']);
  });

  test('SQLite returns exactly the release that was installed', async () => {
    const release = buildRelease({
      recipes: [
        {
          name: 'Bee’s Knees',
          method: 'Shake "hard".\nStrain \\ serve 🍯',
          lines: [{ ingredientId: 'honey-syrup', amountMl: 266.16149999999993 }],
        },
      ],
      houseRecipes: [{ ingredientId: 'honey-syrup' }],
      bookEntries: [{ recipeId: 'bees-knees', lines: ['gin'] }],
      retiredRecipes: [{ name: 'Gimlet' }],
    });
    const { services } = await launchStores(createTestServices({ release }));

    expect(await readInstalledRelease(await services.openDatabase())).toEqual(release);
  });

  test('an app update installs its newer bundled release', async () => {
    const { services } = await launchStores();
    const updated = await launchStores(bundleRelease(services, buildNumberedRelease(2, 'Gimlet')));
    expect(listRecipeNames(updated)).toEqual(['Gimlet']);
  });

  test('a first install records its bundled release as seen', async () => {
    const services = createTestServices({ release: buildNumberedRelease(2, 'Gimlet') });
    expect((await launchStores(services)).settings.seenRelease).toBe(2);
  });

  test('an app update does not record its bundled release as seen', async () => {
    const { services } = await launchStores();
    const updated = await launchStores(bundleRelease(services, buildNumberedRelease(2, 'Gimlet')));
    expect(updated.settings.seenRelease).toBe(1);
  });

  test('a bundled release never replaces a newer downloaded one', async () => {
    const app = await launchWithPublishedRelease(buildNumberedRelease(3, 'Sazerac'));
    await app.catalog.checkForUpdate();

    const services = bundleRelease(app.services, buildNumberedRelease(2, 'Gimlet'));

    expect(listRecipeNames(await launchStores(services))).toEqual(['Sazerac']);
  });

  test('a swap that fails at its last statement leaves the old catalog intact', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const app = await launchWithPublishedRelease(buildNumberedRelease(2, 'Gimlet'));
    const expected = listRecipeNames(app);
    await failWritesTo(app.services, 'catalog');

    await app.catalog.checkForUpdate();

    expect(app.catalog.updateMessage).toMatch(/could not be saved/);
    expect(listRecipeNames(app)).toEqual(expected);
    expect(listRecipeNames(await launchStores(app.services))).toEqual(expected);
  });

  test('records of a retired recipe are kept and found by its name', async () => {
    const app = await launchWithPublishedRelease(
      buildRelease({
        release: 2,
        recipes: [{ name: 'Gimlet' }],
        retiredRecipes: [{ name: 'Negroni' }],
      }),
    );
    await app.user.addRecipeToList(await app.user.createList('Patio'), 'negroni');
    await app.user.addRating('negroni', 'like');

    await app.catalog.checkForUpdate();

    expect(listRecipeNames(app)).toEqual(['Gimlet']);
    expect(app.user.lists[0].recipeIds).toEqual(['negroni']);
    expect(await app.user.readJournalEntries({ searchText: 'negroni' })).toHaveLength(1);
  });
});
