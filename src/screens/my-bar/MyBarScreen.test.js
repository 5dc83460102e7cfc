import { screen } from '@testing-library/react-native';

import {
  enterText,
  listRowTitles,
  openTab,
  pressButton,
  renderApp,
  toggleCheckbox,
} from '../../../testing/renderApp.js';

async function openMyBar(prepare) {
  const services = await renderApp({ prepare });
  await openTab('My Bar');
  return services;
}

async function stockSourBasics(user) {
  await user.setIngredientStocked('lime-juice', true);
  await user.setIngredientStocked('simple-syrup', true);
}

async function createPatioList(user) {
  const listId = await user.createList('Patio');
  await user.addRecipeToList(listId, 'gimlet');
  await user.addRecipeToList(listId, 'daiquiri');
}

test('ticking the offered ingredients fills "Can make now"', async () => {
  await openMyBar();
  for (const name of ['Gin', 'Lime juice', 'Simple syrup']) await toggleCheckbox(name);
  await pressButton('Can make now: 1');
  expect(listRowTitles()).toEqual(['Gimlet']);
});

test('a bar that makes a drink is offered no starter ingredients', async () => {
  await openMyBar(async (user) => {
    await stockSourBasics(user);
    await user.setIngredientStocked('gin', true);
  });
  expect(screen.queryByText('What’s on your shelf?')).toBeNull();
});

test('a ticked Buy next row stays in view', async () => {
  await openMyBar(stockSourBasics);
  await pressButton('Buy next');
  await toggleCheckbox('I have it: Gin');
  expect(listRowTitles('ingredient-row')).toEqual(['Gin', 'Rum']);
});

test('the shopping list leaves out what was ticked', async () => {
  const { sharing } = await openMyBar(stockSourBasics);
  await pressButton('Buy next');
  await toggleCheckbox('I have it: Gin');
  await pressButton('Share shopping list');
  expect(sharing.shareText).toHaveBeenCalledWith('Shopping list\n• Rum (for Daiquiri)');
});

test('Flagged lists the flagged recipes', async () => {
  await openMyBar((user) => user.toggleFlag('gimlet'));
  await pressButton('Flagged');
  expect(listRowTitles()).toEqual(['Gimlet']);
});

test('a retired favorite is shown as "Recipe retired", with its name', async () => {
  await openMyBar((user) => user.toggleFavorite('appletini'));
  await pressButton('Favorites');
  expect(screen.getByRole('button', { name: 'Recipe retired' })).toHaveTextContent(/Appletini/);
});

test('a duplicate list name is refused', async () => {
  await openMyBar(createPatioList);
  await pressButton('New list');
  await enterText('List name', ' patio ');
  await pressButton('Create');
  expect(screen.getByRole('alert')).toHaveTextContent('Name already used');
});

test('lists are reordered', async () => {
  await openMyBar(async (user) => {
    await user.createList('Patio');
    await user.createList('Winter');
  });
  await pressButton('Reorder');
  await pressButton('Move Winter up');
  expect(listRowTitles('list-row')).toEqual(['Winter', 'Patio']);
});

describe('in a list', () => {
  beforeEach(async () => {
    await openMyBar(createPatioList);
    await pressButton('Patio');
  });

  test('recipes are reordered', async () => {
    await pressButton('Edit');
    await pressButton('Move Gimlet down');
    await pressButton('Done');
    expect(listRowTitles()).toEqual(['Daiquiri', 'Gimlet']);
  });

  test('a recipe is removed', async () => {
    await pressButton('Edit');
    await pressButton('Remove Gimlet');
    await pressButton('Done');
    expect(listRowTitles()).toEqual(['Daiquiri']);
  });

  test('Undo puts a removed recipe back at its position', async () => {
    await pressButton('Edit');
    await pressButton('Remove Gimlet');
    await pressButton('Undo');
    await pressButton('Done');
    expect(listRowTitles()).toEqual(['Gimlet', 'Daiquiri']);
  });

  test('deleting the list returns to My Bar', async () => {
    await pressButton('Delete list');
    await pressButton('Delete');
    expect(screen.getByText('No lists yet')).toBeOnTheScreen();
  });
});
