import { fireEvent, screen } from '@testing-library/react-native';

import {
  enterSearch,
  listRowTitles,
  openView,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../testing/renderApp.js';

test('a row names the spirit, the creator and the year', async () => {
  await renderApp();
  expect(screen.getByText('Rum · Jennings Cox · c. 1898')).toBeOnTheScreen();
});

test('rows name missing ingredients once something is in stock', async () => {
  await renderApp({ prepare: (user) => user.setIngredientStocked('gin', true) });
  expect(screen.getByText('Missing: lime juice, simple syrup')).toBeOnTheScreen();
});

test('rows name no missing ingredients while the inventory is empty', async () => {
  await renderApp();
  expect(screen.queryByText(/^Missing/)).toBeNull();
});

test('a result says which ingredient matched', async () => {
  await renderApp();
  await enterSearch('fernet');
  expect(screen.getByTestId('recipe-row')).toHaveTextContent(/Hanky Panky.*With fernet/);
});

test('a corrected typo is shown', async () => {
  await renderApp();
  await enterSearch('daquiri');
  expect(screen.getByText('Showing results for daiquiri')).toBeOnTheScreen();
});

test('a suggestion chip replaces the typed word with a filter', async () => {
  await renderApp();
  await enterSearch('whis');
  await pressButton('Add filter: Whiskey');
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('');
  expect(listRowTitles()).toEqual(['Penicillin']);
});

test('the empty, focused search box offers recently viewed drinks', async () => {
  await renderApp();
  await pressButton('Gimlet');
  await pressButton('Back');
  fireEvent(screen.getByRole('searchbox'), 'focus');
  expect(screen.getByRole('button', { name: 'Recently viewed: Gimlet' })).toBeOnTheScreen();
});

test('sorting by creator orders by surname, unknown last', async () => {
  await renderApp();
  await pressButton('Sort: Name');
  await pressByRole('menuitem', 'Creator, A to Z');
  expect(listRowTitles()).toEqual(['Hanky Panky', 'Daiquiri', 'Penicillin', 'Gimlet']);
});

test('returning to the default order keeps later searches ranked', async () => {
  await renderApp();
  await pressButton('Sort: Name');
  await pressByRole('menuitem', 'Name, A to Z');
  await enterSearch('gin');
  expect(screen.getByText('Best match')).toBeOnTheScreen();
});

test('a spirit tile and a type tile combine', async () => {
  await renderApp();
  await openView('Spirits');
  await pressButton('Gin');
  await openView('Types');
  await pressButton('Sour');
  expect(listRowTitles()).toEqual(['Gimlet']);
});

test('typing over the tiles lists the matching drinks', async () => {
  await renderApp();
  await openView('Spirits');
  await enterSearch('gimlet');
  expect(listRowTitles()).toEqual(['Gimlet']);
});

test('the Creators view searches names', async () => {
  await renderApp();
  await openView('Creators');
  await enterSearch('ross');
  expect(screen.getByText('1 creator')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 recipe · 2005' })).toHaveTextContent(/Sam Ross/);
});

test('a creator opens their drinks', async () => {
  await renderApp();
  await openView('Creators');
  await pressButton('Ada Coleman');
  expect(listRowTitles()).toEqual(['Hanky Panky']);
});

test('the count names what the search text excluded', async () => {
  await renderApp();
  await enterSearch('no lime');
  expect(screen.getByText('2 recipes without lime juice')).toBeOnTheScreen();
});
