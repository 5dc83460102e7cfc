import { PHONE, TABLET } from './support/Device.js';
import { expect, test } from './support/fixtures.js';
import { countRecipes, release } from './support/release.js';

test('a single match is in view after scrolling far down', async ({ device }) => {
  await device.scrollList(22_000);
  await device.enterSearch('fizz ramos');
  await expect(device.getRecipeRow('Ramos Gin Fizz')).toBeInViewport();

  await device.pressButton('Clear search');
  await expect(device.getByText(`${release.meta.recipeCount} recipes`)).toBeVisible();
  await expect(device.getRecipeRow('Adonis')).toBeInViewport();
});

test('going back restores the filter, the sort and the scroll offset', async ({ device }) => {
  await device.openTab('Spirits');
  await device.pressButton(/^Gin \d+/);
  await device.pressButton('Sort: Name');
  await device.getByRole('menuitem', 'Date, newest first').click();
  await device.scrollList(2900);
  const offset = await device.getScrollOffset();

  await device.pressMiddleRow();
  await device.pressButton('Back');

  await expect(device.getByRole('button', 'Remove filter: Gin')).toBeVisible();
  await expect(device.getByRole('button', 'Sort: Date')).toBeVisible();
  await expect.poll(() => device.getScrollOffset()).toBe(offset);
});

test('rotating to two panes keeps the selection and the scroll position', async ({ device }) => {
  await device.scrollList(3000);
  const name = await device.pressMiddleRow();

  await device.page.setViewportSize(TABLET);

  await expect(device.getByRole('heading', name)).toBeVisible();
  await expect(device.getRecipeRow(name)).toBeInViewport();
});

test('rotating to one pane keeps the selection and the scroll position', async ({ device }) => {
  await device.page.setViewportSize(TABLET);
  await expect(device.getByText('Choose a drink')).toBeVisible();
  await device.scrollList(3000);
  const name = await device.pressMiddleRow();

  await device.page.setViewportSize(PHONE);
  await expect(device.getByRole('heading', name)).toBeVisible();
  await device.pressButton('Back');

  await expect(device.getRecipeRow(name)).toBeInViewport();
});

test('rotating keeps an open Filters sheet and its draft', async ({ device }) => {
  await device.pressButton('Filters');
  await device.toggleCheckbox(/^Rum, /);

  await device.page.setViewportSize(TABLET);
  await device.pressButton('Apply');

  await expect(device.getByText('Choose a drink')).toBeVisible();
  await expect(device.getByRole('button', 'Remove filter: Rum')).toBeVisible();
});

test('a top tab keeps its scroll position', async ({ device }) => {
  await device.scrollList(3000);
  const name = await device.getMiddleRowName();

  await device.openTab('Spirits');
  await device.openTab('All');

  await expect(device.getRecipeRow(name)).toBeInViewport();
});

test('a Timeline chip scrolls the list to its decade', async ({ device }) => {
  await device.openTab('Timeline');
  await device.pressButton(/^1980s, /);
  await expect(device.getRecipeRow('Espresso Martini')).toBeInViewport();
});

test('dragging the year slider narrows the live count', async ({ device }) => {
  await device.pressButton('Filters');
  const slider = device.page.getByTestId('year-slider');
  await slider.dragTo(slider, {
    sourcePosition: { x: 2, y: 24 },
    targetPosition: { x: 200, y: 24 },
  });

  const readFromYear = async () =>
    Number(await device.getByRole('textbox', 'From year').inputValue());
  await expect.poll(readFromYear).toBeGreaterThan(1900);
  const fromYear = await readFromYear();
  await expect(
    device.getByText(`${countRecipes(({ year }) => year >= fromYear)} recipes`),
  ).toBeVisible();
});

test('a recipe link opens the recipe above the list', async ({ launchDevice }) => {
  const device = await launchDevice({ path: '/recipes/negroni' });
  await expect(device.getByRole('heading', 'Negroni')).toBeVisible();

  await device.pressButton('Back');
  await expect(device.getByRole('tab', 'Timeline')).toBeVisible();
});

test('the inventory and the unit survive a restart with no server', async ({
  device,
  previewUrl,
}) => {
  await device.stockIngredients(['Campari']);
  await device.pressButton('Settings');
  await device.getByRole('radio', 'ml').click();
  await expect(device.getByRole('radio', 'ml')).toBeChecked();

  await device.page.goto(`${previewUrl}/recipes/negroni`);

  await expect(device.getLine('Campari')).toContainText('30 ml');
  await expect(device.getLine('Campari')).not.toContainText('missing');
});

test('selecting a filter chip does not move the other chips', async ({ device }) => {
  await device.pressButton('Filters');
  const readChipPositions = () =>
    device
      .getByRole('checkbox', /^(Gin|Vodka|Tiki|Punch), /)
      .evaluateAll((chips) => chips.map((chip) => [chip.offsetLeft, chip.offsetTop]));
  await expect.poll(readChipPositions).toHaveLength(4);
  const initialPositions = await readChipPositions();

  await device.toggleCheckbox(/^Rum, /);

  await expect(device.getByRole('checkbox', /^Rum, /)).toBeChecked();
  expect(await readChipPositions()).toEqual(initialPositions);
});
