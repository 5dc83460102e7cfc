import { AxeBuilder } from '@axe-core/playwright';

import { TABLET } from './support/Device.js';
import { expect, test } from './support/fixtures.js';

const SMALL_PHONE = { width: 320, height: 568 };

/** Each tour yields the name of every screen that it reaches. */
const TOURS = {
  async *Recipes(device) {
    for (const view of ['Spirits', 'Creators', 'Timeline', 'All']) {
      await device.openTab(view);
      yield view;
    }
    await device.pressButton('Filters');
    await device.toggleCheckbox(/^Rum, /);
    yield 'Filters';
    await device.pressButton('Apply');
    await device.openRecipe('Daiquiri');
    yield 'Recipe Detail';
    await device.getLine('Simple syrup').first().click();
    yield 'Ingredient Profile';
  },

  async *Book(device) {
    for (const view of ['Book', 'By page', 'Revised', 'New']) {
      await device.openTab(view);
      yield view;
    }
  },

  async *personal(device) {
    await device.openTab('My Bar');
    await device.toggleCheckbox('Gin');
    yield 'My Bar';
    await device.pressButton(/^Buy next/);
    yield 'Buy next';
    await device.openTab('Ingredients');
    yield 'Ingredients';
    await device.openTab('Journal');
    yield 'Journal';
    await device.pressButton('Add entry');
    yield 'New entry';
    await device.pressButton('Back');
    await device.pressButton('Settings');
    yield 'Settings';
    await device.pressButton('Sign in');
    yield 'Sign in';
  },
};

async function listViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    // These two are about the Tab key in a browser, which the app is not built for.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

for (const [colorScheme, viewport] of Object.entries({ light: SMALL_PHONE, dark: TABLET })) {
  test.describe(`${colorScheme}, ${viewport.width} wide`, () => {
    test.use({ colorScheme, viewport });

    for (const [tourName, visitScreens] of Object.entries(TOURS)) {
      test(`the ${tourName} screens have no WCAG AA violation`, async ({ device }) => {
        for await (const screenName of visitScreens(device)) {
          expect.soft(await listViolations(device.page), screenName).toEqual([]);
        }
      });
    }
  });
}
