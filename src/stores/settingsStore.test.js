import { createTestServices } from '../../testing/createTestServices.js';
import { failWritesTo, launchStores } from '../../testing/launchStores.js';

afterEach(() => jest.restoreAllMocks());

test('a fresh install uses ounces and loads photos on demand', async () => {
  const app = await launchStores();
  expect(app.settings).toMatchObject({
    unit: 'oz',
    photoMode: 'onDemand',
    isPhotoModeChosenHere: false,
    appearance: 'system',
    recentRecipeIds: [],
  });
});

test('changes made together do not overwrite each other', async () => {
  const app = await launchStores();
  await Promise.all([
    app.settings.setUnit('cl'),
    app.settings.setPhotoMode('all'),
    app.settings.setAppearance('dark'),
    app.settings.markReleaseSeen(4),
  ]);
  expect((await launchStores(app.services)).settings).toMatchObject({
    unit: 'cl',
    photoMode: 'all',
    isPhotoModeChosenHere: true,
    appearance: 'dark',
    seenRelease: 4,
  });
});

test('recently viewed recipes are distinct, newest first, and at most ten', async () => {
  const app = await launchStores();
  for (const id of 'abcdefghijklf') await app.settings.recordRecipeView(id);
  expect(app.settings.recentRecipeIds.join('')).toBe('flkjihgedc');
});

test('a failed write keeps the unit and tells the user', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const app = await launchStores();
  await failWritesTo(app.services, 'settings');

  expect(await app.settings.setUnit('ml')).toBe(false);

  expect(app.settings.unit).toBe('oz');
  expect(app.noticeText).toMatch(/could not be saved/);
});

test('unreadable preferences do not stop the launch', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = createTestServices();
  await services.keyValueStorage.setItem('preferences', '{"appearance":');
  expect((await launchStores(services)).settings.appearance).toBe('system');
});
