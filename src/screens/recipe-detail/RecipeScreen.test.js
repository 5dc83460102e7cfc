import { fireEvent, screen } from '@testing-library/react-native';

import { failWritesTo, launchStores } from '../../../testing/launchStores.js';
import {
  createScreenServices,
  enterSearch,
  enterText,
  listRowTitles,
  openView,
  pressButton,
  pressByRole,
  renderApp,
  runAndSettle,
  TABLET,
  toggleCheckbox,
} from '../../../testing/renderApp.js';

async function openDaiquiri(options) {
  const services = await renderApp(options);
  await pressButton('Daiquiri');
  return services;
}

const getLine = (name) => screen.getByRole('button', { name });

test('only a line that is not in stock is marked "missing"', async () => {
  await openDaiquiri({ prepare: (user) => user.setIngredientStocked('rum', true) });
  expect(getLine('Lime juice')).toHaveTextContent(/missing/);
  expect(getLine('Rum')).not.toHaveTextContent(/missing/);
});

test('servings scale the amounts', async () => {
  await openDaiquiri();
  await pressButton('More drinks');
  expect(getLine('Rum')).toHaveTextContent(/^4 oz/);
});

test('servings stop at 12', async () => {
  await openDaiquiri();
  for (let pressCount = 0; pressCount < 12; pressCount += 1) await pressButton('More drinks');
  expect(screen.getByText('12 drinks')).toBeOnTheScreen();
});

test.each([
  ['Jennings Cox', ['Daiquiri']],
  ['c. 1898', ['Daiquiri']],
  ['Rum', ['Daiquiri']],
  ['Sour', ['Daiquiri', 'Gimlet', 'Penicillin']],
])('the link "%s" lists such drinks', async (name, expectedTitles) => {
  await openDaiquiri();
  await pressByRole('link', name);
  expect(listRowTitles()).toEqual(expectedTitles);
});

test('"As printed" shows the printed amount', async () => {
  await openDaiquiri();
  await openView('As printed');
  expect(getLine('Lime juice')).toHaveTextContent(/^¾ oz.*Now 1 oz/);
});

test('a tablet shows both versions at once', async () => {
  await openDaiquiri({ size: TABLET });
  expect(screen.getAllByRole('button', { name: 'Lime juice' })).toHaveLength(2);
});

test('shared text uses the chosen unit', async () => {
  const { sharing } = await openDaiquiri();
  await pressByRole('radio', 'cl');
  await pressButton('Share recipe');
  expect(sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('3.0 cl Lime juice (fresh)'),
  );
});

test('a long press undoes the last like', async () => {
  await openDaiquiri();
  await pressButton('Like, 0');
  await runAndSettle(() => fireEvent(screen.getByLabelText('Like, 1'), 'longPress'));
  expect(screen.getByLabelText('Like, 0')).toBeOnTheScreen();
});

test('a recipe shows its own journal entries only', async () => {
  await openDaiquiri({
    services: createScreenServices({ getTime: () => new Date(2026, 6, 20, 12).getTime() }),
    prepare: (user) => user.addRating('gimlet', 'like'),
  });
  await pressButton('Dislike, 0');
  expect(await screen.findByTestId('journal-entry')).toHaveTextContent(/Today.*Dislike/);
});

test('a comment is stored mid-sentence, with no blur', async () => {
  const services = await openDaiquiri();
  await enterText('My comment', 'Better with');
  expect((await launchStores(services)).user.marks.get('daiquiri').comment).toBe('Better with');
});

test('a comment past the limit stays in the field with a message', async () => {
  await openDaiquiri();
  await enterText('My comment', 'a'.repeat(2001));
  expect(screen.getByLabelText('My comment').props.value).toHaveLength(2001);
  expect(screen.getByRole('alert')).toHaveTextContent('Comment can be at most 2000 characters');
});

test('going back asks before dropping a comment past the limit', async () => {
  await openDaiquiri();
  await enterText('My comment', 'a'.repeat(2001));
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('going back asks before dropping a comment that could not be saved', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await failWritesTo(await openDaiquiri(), 'recipeMarks');
  await enterText('My comment', 'Less sugar');
  await pressButton('Back');
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a spirit’s list does not suggest another spirit as a filter', async () => {
  await openDaiquiri();
  await pressByRole('link', 'Rum');
  await enterSearch('gin');
  expect(screen.queryByLabelText('Add filter: Gin')).toBeNull();
});

test('a list created in place holds the recipe', async () => {
  await openDaiquiri();
  await pressButton('Add to list');
  await pressButton('New list');
  await enterText('List name', 'Summer');
  await pressButton('Create');
  expect(screen.getByRole('checkbox', { name: 'Summer' })).toBeChecked();
});

test('a failed save shows a message and leaves the control as it was', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await failWritesTo(await openDaiquiri(), 'recipeMarks');
  await toggleCheckbox('Favorite');
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'Favorite' })).not.toBeChecked();
});
