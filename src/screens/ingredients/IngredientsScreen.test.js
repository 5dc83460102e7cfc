import { screen } from '@testing-library/react-native';

import {
  enterSearch,
  listRowTitles,
  openTab,
  openView,
  pressButton,
  renderApp,
  toggleCheckbox,
} from '../../../testing/renderApp.js';
import * as rowModule from '../../components/Row.js';

async function openIngredients(options) {
  await renderApp(options);
  await openTab('Ingredients');
}

const WITH_GIN = { prepare: (user) => user.setIngredientStocked('gin', true) };

test('a tick raises the stock counter', async () => {
  await openIngredients();
  await toggleCheckbox('I have it: Gin');
  expect(screen.getByText('In stock: 1')).toBeOnTheScreen();
});

test('a tick re-renders only the row that it changes', async () => {
  const renderRow = jest.spyOn(rowModule, 'Row');
  await openIngredients(WITH_GIN);
  renderRow.mockClear();
  await toggleCheckbox('I have it: Fernet');
  expect(new Set(renderRow.mock.calls.map(([props]) => props.title))).toEqual(new Set(['Fernet']));
});

test('a hidden tab shows a tick when it is opened again', async () => {
  await openIngredients(WITH_GIN);
  await toggleCheckbox('I have it: Fernet');
  await openTab('Recipes');
  expect(screen.getByText('Missing: sweet vermouth')).toBeOnTheScreen();
});

test('"Show house-made" lists only house-made ingredients', async () => {
  await openIngredients();
  await openView('Show house-made');
  expect(listRowTitles('ingredient-row')).toEqual(['Simple syrup']);
});

test('the search box narrows the list', async () => {
  await openIngredients();
  await enterSearch('juice');
  expect(listRowTitles('ingredient-row')).toEqual(['Lemon juice', 'Lime juice']);
});

test('a row unticked under In stock stays until the user leaves', async () => {
  await openIngredients(WITH_GIN);
  await openView('In stock');
  await toggleCheckbox('I have it: Gin');
  expect(listRowTitles('ingredient-row')).toEqual(['Gin']);

  await openTab('Journal');
  await openTab('Ingredients');
  expect(screen.getByText('Nothing in stock yet')).toBeOnTheScreen();
});

describe('the profile', () => {
  async function openProfile(name) {
    await openIngredients();
    await enterSearch(name);
    await pressButton(name);
  }

  test('has the definition and the reference text', async () => {
    await openProfile('Gin');
    expect(screen.getByText('A juniper spirit.')).toBeOnTheScreen();
    expect(screen.getByText('Keeps for years.')).toBeOnTheScreen();
  });

  test('lists the styles', async () => {
    await openProfile('Gin');
    expect(listRowTitles('ingredient-row')).toEqual(['Old Tom gin']);
  });

  test('lists the drinks that use the ingredient', async () => {
    await openProfile('Gin');
    expect(listRowTitles()).toEqual(['Gimlet', 'Hanky Panky']);
  });

  test('has the recipe of a house-made ingredient', async () => {
    await openProfile('Simple syrup');
    expect(screen.getByText('Yield: About 500 ml')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sugar' })).toHaveTextContent(/^1 oz/);
    expect(screen.getByText('Stir until dissolved.')).toBeOnTheScreen();
  });
});
