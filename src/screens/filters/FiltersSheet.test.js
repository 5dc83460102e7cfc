import { screen } from '@testing-library/react-native';

import {
  enterSearch,
  enterText,
  listRowTitles,
  pressButton,
  renderApp,
  toggleCheckbox,
} from '../../../testing/renderApp.js';

async function openFilters(options) {
  await renderApp(options);
  await pressButton('Filters');
}

async function applyChips(...names) {
  for (const name of names) await toggleCheckbox(name);
  await pressButton('Apply');
}

test('a chip counts with the other groups applied', async () => {
  await openFilters();
  await toggleCheckbox('Gin, 2');
  expect(screen.getByRole('checkbox', { name: 'Sour, 1' })).toBeOnTheScreen();
});

test('dismissing the sheet discards the draft', async () => {
  await openFilters();
  await toggleCheckbox('Gin');
  await pressButton('Close');
  expect(listRowTitles()).toHaveLength(4);
});

test('an applied filter is removed by its chip', async () => {
  await openFilters();
  await applyChips('Gin', 'Sour');
  await pressButton('Remove filter: Sour');
  expect(listRowTitles()).toEqual(['Gimlet', 'Hanky Panky']);
});

test('"Flagged only" and the flag chip are one state', async () => {
  await openFilters();
  await toggleCheckbox('Flagged only');
  expect(screen.getByRole('checkbox', { name: 'Flagged' })).toBeChecked();
});

test('typed years narrow the list', async () => {
  await openFilters();
  await enterText('From year', '1900');
  await enterText('To year', '1923');
  await pressButton('Apply');
  expect(listRowTitles()).toEqual(['Gimlet']);
});

test('a year outside the range gets a message', async () => {
  await openFilters();
  await enterText('From year', '1066');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Use 1800 to \d{4}$/);
});

test('"without an ingredient" looks inside house-made ones', async () => {
  await openFilters();
  await pressButton('Without an ingredient');
  await enterSearch('sugar');
  await pressButton('Sugar');
  await pressButton('Apply');
  expect(listRowTitles()).toEqual(['Hanky Panky', 'Penicillin']);
});

test('a creator found by search becomes a selected chip', async () => {
  await openFilters();
  await pressButton('Find a creator');
  await enterSearch('cole');
  await pressButton('Ada Coleman');
  expect(screen.getByRole('checkbox', { name: 'Ada Coleman' })).toBeChecked();
});

test('"Not tried yet" leaves out a drink with a journal entry', async () => {
  await openFilters({ prepare: (user) => user.addRating('gimlet', 'like') });
  await applyChips('Not tried yet');
  expect(listRowTitles()).toEqual(['Daiquiri', 'Hanky Panky', 'Penicillin']);
});

test('an empty result offers the most helpful removal', async () => {
  await openFilters();
  await applyChips('Sour', 'Historic');
  await pressButton('3 without Historic');
  expect(listRowTitles()).toEqual(['Daiquiri', 'Gimlet', 'Penicillin']);
});

test('"Clear filters" keeps a search that matches', async () => {
  await openFilters();
  await applyChips('Rum');
  await enterSearch('gimlet');
  expect(screen.getByText('No recipes match')).toBeOnTheScreen();
  await pressButton('Clear filters');
  expect(listRowTitles()).toEqual(['Gimlet']);
});

test('"Clear filters" also clears a search that matches nothing', async () => {
  await renderApp();
  await enterSearch('xylophone');
  await pressButton('Clear filters');
  expect(listRowTitles()).toHaveLength(4);
});
