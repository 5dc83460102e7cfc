import { PHONE, TABLET } from './support/Device.js';
import { expect, test } from './support/fixtures.js';
import { countRecipes, release } from './support/release.js';

for (const [layoutName, viewport] of Object.entries({ phone: PHONE, tablet: TABLET })) {
  test.describe(`on a ${layoutName}`, () => {
    test.use({ viewport });

    test('a page leads to its revision, whose two amounts follow the unit', async ({ device }) => {
      await device.openTab('Book');
      await device.getByRole('textbox', 'Go to page').fill('64');
      await device.getByTestId('book-entry').filter({ hasText: 'Daiquiri' }).click();
      await expect(device.getLine('Lime juice').first()).toContainText(/^1 oz.*¾ oz in the book/);

      await device.getByRole('radio', 'ml').click();
      await expect(device.getLine('Lime juice').first()).toContainText(/^30 ml.*23 ml in the book/);
    });
  });
}

test('a published amount change moves a printed recipe under Revised', async ({
  connectedDevice: device,
  editor,
}) => {
  await editor.setAmount('hot-buttered-rum', 'hot-water', '5');
  await editor.publishRelease();
  await device.installUpdate(release.meta.release + 1);

  await device.openTab('Book, updated');
  await device.openTab('Revised');
  await device.enterSearch('hot buttered rum');

  await expect(device.getByTestId('book-entry')).toContainText(/Hot water.* oz → 5 oz/);
});

for (const [bookStatus, label] of Object.entries({
  inBook: 'In book',
  revised: 'Revised',
  new: 'New',
  historic: 'Historic',
})) {
  test(`the ${label} count agrees on its filter chip, on Overview and in its list`, async ({
    device,
  }) => {
    const expectedCount = countRecipes((recipe) => recipe.bookStatus === bookStatus);

    await device.pressButton('Filters');
    await expect(device.getByRole('checkbox', `${label}, ${expectedCount}`)).toBeVisible();
    await device.pressButton('Close');
    await device.openTab('Book');
    await device.pressButton(new RegExp(`^${expectedCount} ${label} `));

    await expect(device.getByText(`${expectedCount} recipes`)).toBeVisible();
  });
}
