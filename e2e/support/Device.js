import { expect } from '@playwright/test';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

/** Runs in the page. The unrendered height between the last cell of `list` and its bottom edge. */
function measureBottomGap(list) {
  const getBottom = (element) => element.getBoundingClientRect().bottom;
  const cells = list.querySelectorAll('[data-testid="recipe-row"], [role="heading"]');
  return getBottom(list) - Math.max(...Array.from(cells, getBottom));
}

/** One installed app. Its locators skip screens that another screen or tab covers. */
export class Device {
  constructor(page) {
    this.page = page;
    this.uncovered = page.locator(':not([aria-hidden="true"] *):visible');
  }

  getByRole(role, name) {
    return this.page.getByRole(role, { name, exact: true });
  }

  getByText(text) {
    return this.page.getByText(text, { exact: true }).and(this.uncovered);
  }

  getByTestId(testId) {
    return this.page.getByTestId(testId).and(this.uncovered);
  }

  getRecipeRow(name) {
    const title = this.page
      .getByTestId('row-title')
      .and(this.page.getByText(name, { exact: true }));
    return this.getByTestId('recipe-row').filter({ has: title });
  }

  getLine(ingredientName) {
    return this.getByTestId('ingredient-line').filter({ hasText: ingredientName });
  }

  /** Row texts from top to bottom. A recycling list keeps its rows in no order in the document. */
  readRows(testId) {
    return this.getByTestId(testId).evaluateAll((rows) =>
      rows
        .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
        .map((row) => row.innerText),
    );
  }

  /** Scrolls to the end of the recipe list and returns the text of every row that it showed. */
  async readWholeList() {
    const rowTexts = new Set();
    do {
      (await this.readRows('recipe-row')).forEach((text) => rowTexts.add(text));
    } while (await this.scrollList(300));
    return [...rowTexts];
  }

  /** Scrolls the recipe list down and waits for rows to fill it. Resolves to whether it moved. */
  async scrollList(distance) {
    const list = this.getByTestId('list');
    const previousOffset = await this.getScrollOffset();
    await list.evaluate((element, deltaY) => (element.scrollTop += deltaY), distance);
    if ((await this.getScrollOffset()) === previousOffset) return false;
    await expect.poll(() => list.evaluate(measureBottomGap)).toBeLessThan(1);
    return true;
  }

  getScrollOffset() {
    return this.getByTestId('list').evaluate((list) => list.scrollTop);
  }

  pressButton(name) {
    return this.getByRole('button', name).click();
  }

  toggleCheckbox(name) {
    return this.getByRole('checkbox', name).click();
  }

  openTab(name) {
    return this.getByRole('tab', name).click();
  }

  enterSearch(text) {
    return this.page.getByRole('searchbox').last().fill(text);
  }

  async openRecipe(name) {
    await this.enterSearch(name);
    await this.getRecipeRow(name).click();
  }

  async getMiddleRowName() {
    const rows = await this.readRows('recipe-row');
    return rows[Math.floor(rows.length / 2)].split('\n')[0];
  }

  /** Presses a recipe row that is already in view, and returns its name. */
  async pressMiddleRow() {
    const name = await this.getMiddleRowName();
    await this.getRecipeRow(name).click();
    return name;
  }

  async installUpdate(expectedRelease) {
    await this.pressButton('Settings');
    await this.pressButton('Check for update');
    await expect(this.getByText(`Updated to release ${expectedRelease}.`)).toBeVisible();
    await this.pressButton('Back');
  }

  async stockIngredients(names) {
    await this.openTab('Ingredients');
    for (const name of names) {
      await this.enterSearch(name);
      await this.toggleCheckbox(`I have it: ${name}`);
    }
  }

  async submitListName(name) {
    await this.getByRole('textbox', 'List name').fill(name);
    await this.getByRole('textbox', 'List name').press('Enter');
  }

  /** Picks a recipe in the open recipe picker. */
  async pickRecipe(name) {
    const picker = this.getByRole('dialog', 'Choose a recipe');
    await picker.getByRole('searchbox').fill(name);
    await picker.getByTestId('row-title').getByText(name, { exact: true }).click();
  }

  waitForSheetsToClose() {
    return expect(this.page.locator('[role="dialog"]')).toHaveCount(0);
  }

  async requestCode(email) {
    await this.pressButton('Settings');
    await this.pressButton('Sign in');
    await this.getByRole('textbox', 'Email').fill(email);
    await this.pressButton('Send code');
    await expect(this.getByRole('textbox', 'Code')).toBeVisible();
  }

  /** Signs in with the code that `server` mails, and returns to the current tab. */
  async signIn(email, server) {
    await this.requestCode(email);
    await this.getByRole('textbox', 'Code').fill(await server.receiveCode(email));
    await expect(this.getByText(/^Last synced/)).toBeVisible();
    await this.pressButton('Back');
  }

  setOffline(isOffline) {
    return this.page.context().setOffline(isOffline);
  }
}
