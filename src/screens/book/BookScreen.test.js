import { screen } from '@testing-library/react-native';

import { createBundledCatalog } from '../../../testing/createTestServices.js';
import { launchStores } from '../../../testing/launchStores.js';
import {
  createScreenServices,
  enterSearch,
  enterText,
  listRowTitles,
  openTab,
  openView,
  pressButton,
  renderApp,
  toggleCheckbox,
} from '../../../testing/renderApp.js';
import { buildScreenRelease, SCREEN_CATALOG } from '../../../testing/screenRelease.js';

async function openBook(options) {
  const services = await renderApp(options);
  await openTab('Book');
  return services;
}

test('going to a page shows what changed on it and why', async () => {
  await openBook();
  await enterText('Go to page', '64');
  expect(screen.getByTestId('book-entry')).toHaveTextContent(
    /Daiquiri.*Lime juice¾ oz → 1 ozMore lime\./,
  );
});

test('a page with no drink shows the nearest pages', async () => {
  await openBook();
  await enterText('Go to page', '70');
  expect(screen.getByText(/^No drink is printed on page 70/)).toBeOnTheScreen();
  expect(listRowTitles('book-entry')).toEqual(['Daiquiri', 'Gimlet', 'Yellow Bird']);
});

test('a number in the search box is a page', async () => {
  await openBook();
  await enterSearch('90');
  expect(listRowTitles('book-entry')).toEqual(['Gimlet', 'Yellow Bird']);
});

test('a search on Overview also finds a drink that is not printed', async () => {
  await openBook();
  await enterSearch('penicillin');
  expect(screen.getByTestId('recipe-row')).toHaveTextContent(/Penicillin.*New/);
});

test('a search on Overview finds a drink that is only in the book', async () => {
  await openBook();
  await enterSearch('yellow bird');
  expect(listRowTitles('book-entry')).toEqual(['Yellow Bird']);
});

test('a search for an unchanged drink under Revised leads to its status', async () => {
  await openBook();
  await openView('Revised');
  await enterSearch('gimlet');
  await pressButton('Show in Overview');
  expect(screen.getByTestId('book-entry')).toHaveTextContent(/In book, unchanged/);
});

test('the next-page button skips pages with no drink', async () => {
  await openBook();
  await enterText('Go to page', '64');
  await pressButton('Next printed page');
  expect(screen.getByLabelText('Go to page')).toHaveDisplayValue('90');
});

test('By page includes a drink that is only in the book', async () => {
  await openBook();
  await openView('By page');
  expect(screen.getByText('In the book, not in the app')).toBeOnTheScreen();
});

test('filters apply to By page', async () => {
  await openBook();
  await openView('By page');
  await pressButton('Filters');
  await toggleCheckbox('Gin, 1');
  await pressButton('Apply');
  expect(listRowTitles('book-entry')).toEqual(['Gimlet']);
});

test.each([
  ['New', /Penicillin.*Smoke, honey and ginger/],
  ['Historic', /Hanky Panky.*Bitter and minty/],
])('%s lists its drinks with their descriptions', async (view, expectedText) => {
  await openBook();
  await openView(view);
  expect(screen.getByTestId('recipe-row')).toHaveTextContent(expectedText);
});

test('the revisions are shared as text', async () => {
  const { sharing } = await openBook();
  await openView('Revised');
  await pressButton('Share revisions');
  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('Page 64: Daiquiri\n• Lime juice: ¾ oz → 1 oz'),
  );
});

test('Overview shows a revised favorite', async () => {
  await openBook({ prepare: (user) => user.toggleFavorite('daiquiri') });
  expect(listRowTitles('book-entry')).toEqual(['Daiquiri']);
});

test('filters apply to the revised favorites on Overview', async () => {
  await openBook({ prepare: (user) => user.toggleFavorite('daiquiri') });
  await pressButton('Filters');
  await toggleCheckbox('Gin, 2');
  await pressButton('Apply');
  expect(listRowTitles('book-entry')).toEqual([]);
});

test.each(['Overview', 'By page', 'Revised'])(
  '%s says so when the catalog has no book',
  async (view) => {
    const release = buildScreenRelease({ bookEntries: [] });
    await openBook({ services: createScreenServices({ release }) });
    await openView(view);
    expect(screen.getByText('No printed book yet')).toBeOnTheScreen();
  },
);

describe('after an update that skips a release', () => {
  beforeEach(async () => {
    const recipes = [...SCREEN_CATALOG.recipes, { name: 'Paper Plane', addedRelease: 2 }];
    const bundledCatalog = createBundledCatalog(buildScreenRelease({ recipes, release: 3 }));
    const services = createScreenServices();
    await launchStores(services);
    await renderApp({ services: { ...services, bundledCatalog } });
    await openTab('Book, updated');
  });

  test('Overview lists what was added', () => {
    expect(screen.getByTestId('recipe-row')).toHaveTextContent(/Paper Plane.*Added/);
  });

  test('opening Overview clears the marker on the tab', () => {
    expect(screen.queryByLabelText('Book, updated')).toBeNull();
  });
});
