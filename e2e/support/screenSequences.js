const EMAIL = 'owner@example.com';

/** Each sequence starts on a fresh install and yields the name of every screen that it reaches. */
export const SCREEN_SEQUENCES = {
  async *Recipes(device) {
    for (const view of ['Spirits', 'Types', 'Creators', 'Timeline', 'All']) {
      await device.openTab(view);
      yield view;
    }
    await device.enterSearch('mezcal ginger no egg');
    yield 'Search results';
    await device.pressButton('Filters');
    await device.toggleCheckbox(/^Vodka, /);
    yield 'Filters';
    await device.pressButton('Apply');
    await device.waitForSheetsToClose();
    yield 'No matches';
    await device.pressButton('Clear filters');
    await device.pressButton('Filters');
    await device.pressButton('Without an ingredient');
    yield 'Ingredient picker';
  },

  async *detail(device) {
    await device.openRecipe('Daiquiri');
    yield 'Recipe Detail';
    await device.pressButton('Add to list');
    yield 'Add to list';
    await device.pressButton('Close');
    await device.pressButton('Like, 0');
    yield 'Personal notes';
    await device.getLine('Simple syrup').first().click();
    yield 'Ingredient Profile';
  },

  async *Book(device) {
    for (const view of ['Book', 'By page', 'Revised', 'New', 'Historic']) {
      await device.openTab(view);
      yield view;
    }
    await device.openTab('Overview');
    await device.enterSearch('sour');
    yield 'Book search';
  },

  async *'My Bar'(device) {
    await device.openTab('My Bar');
    yield 'Empty My Bar';
    await device.stockIngredients([
      'Gin',
      'Campari',
      'Sweet vermouth',
      'Lime juice',
      'Simple syrup',
    ]);
    await device.enterSearch('gin');
    yield 'Ingredients';
    await device.openTab('My Bar');
    await device.pressButton('New list');
    await device.submitListName('');
    yield 'List name';
    await device.submitListName('Patio');
    yield 'My Bar';
    for (const name of ['Can make now', 'Buy next', 'Favorites']) {
      await device.pressButton(new RegExp(name));
      yield name;
      await device.pressButton('Back');
    }
    await device.pressButton('Patio 0 items');
    await device.pressButton('Add recipe');
    yield 'Recipe picker';
    await device.pickRecipe('Paloma');
    await device.waitForSheetsToClose();
    yield 'Custom list';
  },

  async *Journal(device) {
    await device.openTab('Journal');
    yield 'Empty Journal';
    await device.pressButton('Add entry');
    await device.pressButton(/^Recipe: /);
    await device.pickRecipe('Negroni');
    await device.waitForSheetsToClose();
    await device.getByRole('textbox', 'Note').fill('Best with a little more gin.');
    yield 'New entry';
    await device.pressButton('Save');
    await device.getByTestId('journal-entry').waitFor();
    yield 'Journal';
  },

  async *Settings(device, server) {
    await device.stockIngredients(['Gin']);
    await device.pressButton('Settings');
    yield 'Settings';
    await device.pressButton('Sign in');
    yield 'Sign in';
    await device.getByRole('textbox', 'Email').fill(EMAIL);
    await device.pressButton('Send code');
    await device.getByRole('textbox', 'Code').waitFor();
    yield 'Code';
    await device.getByRole('textbox', 'Code').fill(await server.receiveCode(EMAIL));
    await device.getByRole('button', 'Merge').waitFor();
    yield 'Merge';
    await device.pressButton('Merge');
    await device.getByText(/^Last synced/).waitFor();
    yield 'Signed in';
    await device.pressButton('Delete account');
    yield 'Delete account';
  },
};
