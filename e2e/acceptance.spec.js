import { addDays } from 'date-fns/addDays';

import { TABLET } from './support/Device.js';
import { expect, test } from './support/fixtures.js';
import { countRecipes, release, unprintedRecipe } from './support/release.js';

const EMAIL = 'bartender@example.com';

async function launchSignedInPair(launchDevice, server) {
  const devices = [
    await launchDevice({ apiUrl: server.url }),
    await launchDevice({ apiUrl: server.url }),
  ];
  for (const device of devices) await device.signIn(EMAIL, server);
  return devices;
}

test('1. Unit switch: volumes convert and dashes do not', async ({ device }) => {
  await device.openRecipe('Manhattan');
  await expect(device.getLine('Rye whiskey')).toContainText('2 oz');

  for (const [unit, expectedAmount] of Object.entries({
    cl: '6.0 cl',
    gill: '0.51 gill',
    ml: '60 ml',
    oz: '2 oz',
  })) {
    await device.getByRole('radio', unit).click();
    await expect(device.getLine('Rye whiskey')).toContainText(expectedAmount);
    await expect(device.getLine('Aromatic bitters')).toContainText('2 dashes');
  }
});

test('2. Can make: stocking one gin recipe gives it the badge and My Bar a count of 1', async ({
  device,
}) => {
  await device.stockIngredients(['Gin', 'Lime juice', 'Simple syrup']);

  await device.openTab('Recipes');
  await device.enterSearch('Gimlet');
  await expect(device.getRecipeRow('Gimlet')).toContainText('Can make');
  await device.openTab('My Bar');
  await expect(device.getByRole('button', 'Can make now: 1')).toBeVisible();
});

test('3. Combined filters: four taps list exactly the rum sours', async ({ device }) => {
  const rumSours = release.recipes.filter(
    ({ baseSpirit, secondarySpirit, type }) =>
      [baseSpirit, secondarySpirit].includes('Rum') && type === 'Sour',
  );
  const expectedCount = `${rumSours.length} recipes`;

  await device.pressButton('Filters');
  await device.toggleCheckbox(/^Rum, /);
  await device.toggleCheckbox(/^Sour, /);
  await expect(
    device.getByRole('dialog', 'Filters').getByText(expectedCount, { exact: true }),
  ).toBeVisible();
  await device.pressButton('Apply');
  await device.waitForSheetsToClose();

  await expect(device.getByText(expectedCount)).toBeVisible();
  const rows = await device.readWholeList();
  expect(rows.map((row) => row.split('\n')[0]).sort()).toEqual(
    rumSours.map(({ name }) => name).sort(),
  );
});

test('4. Creator search: a surname lists that creator’s recipes only', async ({ device }) => {
  const expectedCount = countRecipes(({ creator }) => creator === 'Dick Bradsell');

  await device.enterSearch('bradsell');

  await expect(device.getByText(`${expectedCount} recipes`)).toBeVisible();
  await expect(device.getByTestId('recipe-row')).toHaveText(
    Array(expectedCount).fill(/Dick Bradsell/),
  );
});

test('5. Custom list: a renamed list keeps its items and its name is unique', async ({
  device,
}) => {
  await device.openTab('My Bar');
  await expect(device.getByText('No lists yet')).toBeVisible();
  await device.pressButton('New list');
  await device.submitListName('Summer');
  await device.pressButton('Summer 0 items');
  for (const name of ['Mojito', 'Paloma']) {
    await device.pressButton('Add recipe');
    await device.pickRecipe(name);
  }
  await device.pressButton('Rename list');
  await device.submitListName('Patio');
  await device.pressButton('Back');
  await expect(device.getByRole('button', 'Patio 2 items')).toBeVisible();

  await device.pressButton('New list');
  await device.submitListName('Patio');
  await expect(device.getByText('Name already used')).toBeVisible();
});

test('6. Likes and journal: each like is counted and journaled, newest first', async ({
  device,
}) => {
  await device.openRecipe('Gimlet');
  await device.pressButton('Dislike, 0');
  await device.pressButton('Back');
  await device.openRecipe('Negroni');
  await device.pressButton('Like, 0');
  await device.pressButton('Like, 1');
  await expect(device.getByRole('button', 'Like, 2')).toBeVisible();

  await device.openTab('Journal');
  await expect
    .poll(() => device.readRows('journal-entry'))
    .toEqual(
      [/Negroni.*Like/s, /Negroni.*Like/s, /Gimlet.*Dislike/s].map((pattern) =>
        expect.stringMatching(pattern),
      ),
    );
});

test('7. Future date: an entry dated tomorrow is refused', async ({ device }) => {
  await device.openTab('Journal');
  await device.pressButton('Add entry');
  await device.pressButton(/^Recipe: /);
  await device.pickRecipe('Negroni');
  await device.pressButton(/^Date: /);
  const tomorrow = addDays(new Date(), 1);
  if (tomorrow.getDate() === 1)
    await device.page.getByTestId('react-native-paper-dates-next-month').click();
  await device.page
    .getByTestId(
      `react-native-paper-dates-day-${tomorrow.getFullYear()}-${tomorrow.getMonth()}-${tomorrow.getDate()}`,
    )
    .click();
  await device.pressButton('Done');
  await device.pressButton('Save');

  await expect(device.getByText('Date cannot be in the future')).toBeVisible();
});

test('8. Offline sync: a favorite made offline reaches a second device', async ({
  launchDevice,
  server,
}) => {
  const [first, second] = await launchSignedInPair(launchDevice, server);
  await second.openRecipe('Negroni');

  await first.setOffline(true);
  await first.openRecipe('Negroni');
  await first.toggleCheckbox('Favorite');
  await first.pressButton('Back');
  await first.pressButton('Settings');
  await expect(first.getByText('Pending changes: 1')).toBeVisible();

  await first.setOffline(false);
  await expect(second.getByRole('checkbox', 'Favorite')).toBeChecked({ timeout: 30_000 });
});

test('9. Conflict: the later of two offline comments wins on both devices', async ({
  launchDevice,
  server,
}) => {
  const [earlier, later] = await launchSignedInPair(launchDevice, server);
  for (const device of [earlier, later]) {
    await device.setOffline(true);
    await device.openRecipe('Negroni');
  }
  await earlier.page.clock.setSystemTime(Date.now() - 5 * 60_000);
  await earlier.getByRole('textbox', 'My comment').fill('Written first');
  await later.getByRole('textbox', 'My comment').fill('Written five minutes later');

  await later.setOffline(false);
  await earlier.setOffline(false);

  for (const device of [earlier, later]) {
    await expect(device.getByRole('textbox', 'My comment')).toHaveValue(
      'Written five minutes later',
    );
  }
});

test('10. Catalog update: the sixth release retires a recipe that is on a list', async ({
  connectedDevice: device,
  editor,
}) => {
  for (const amount of ['1.25', '1.5', '1.75', '2']) {
    await editor.setAmount('negroni', 'gin', amount);
    await editor.publishRelease();
  }
  await device.installUpdate(release.meta.release + 4);
  await device.openRecipe(unprintedRecipe.name);
  await device.pressButton('Add to list');
  await device.pressButton('New list');
  await device.submitListName('Menu');
  await device.pressButton('Close');
  await device.pressButton('Back');

  await editor.retireRecipe(unprintedRecipe.id);
  await editor.publishRelease();
  await device.installUpdate(release.meta.release + 5);

  await device.pressButton('Clear search');
  await expect(device.getByText(`${release.meta.recipeCount - 1} recipes`)).toBeVisible();
  await device.openTab('My Bar');
  await device.pressButton('Menu 1 item');
  await expect(device.getByRole('button', `Recipe retired ${unprintedRecipe.name}`)).toBeVisible();
});

test('11. Offline photos: an unseen recipe shows a placeholder until reconnecting', async ({
  connectedDevice: device,
}) => {
  await device.setOffline(true);
  await device.openRecipe('Negroni');
  await expect(device.getByRole('img', 'No photo of Negroni')).toHaveText('Negroni');

  await device.setOffline(false);
  await expect(device.getByRole('img', 'Photo of Negroni')).toHaveAttribute('aria-busy', 'false');
});

test('12. Tablet layout: a recipe opens on the right and the list keeps its offset', async ({
  device,
}) => {
  await device.page.setViewportSize(TABLET);
  await expect(device.getByText('Choose a drink')).toBeVisible();
  await device.scrollList(3000);
  const offset = await device.getScrollOffset();

  const name = await device.pressMiddleRow();

  const listBox = await device.getByTestId('list').boundingBox();
  const titleBox = await device.getByRole('heading', name).boundingBox();
  expect(titleBox.x).toBeGreaterThan(listBox.x + listBox.width);
  expect(await device.getScrollOffset()).toBe(offset);
});
