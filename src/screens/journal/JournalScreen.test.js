import { screen } from '@testing-library/react-native';

import {
  createScreenServices,
  enterSearch,
  enterText,
  listRowTitles,
  openTab,
  openView,
  pressButton,
  pressByRole,
  renderApp,
} from '../../../testing/renderApp.js';

const NOW = new Date(2026, 6, 20, 21).getTime();

async function openJournal(prepare) {
  const services = createScreenServices({ getTime: () => NOW });
  await renderApp({ services, prepare });
  await openTab('Journal');
  return services;
}

async function saveTwoEntries(user) {
  await user.saveJournalEntry({
    recipeId: 'gimlet',
    occurredAt: new Date(2026, 6, 17).getTime(),
    note: 'Too sharp',
    rating: 'dislike',
  });
  await user.addRating('daiquiri', 'like');
}

test('the form adds an entry to the feed', async () => {
  await openJournal();
  await pressButton('Add your first entry');
  await pressButton('Which drink?');
  await pressButton('Gimlet');
  await pressByRole('radio', 'Like');
  await enterText('Note', 'Bright');
  await pressButton('Save');
  expect(await screen.findByTestId('journal-entry')).toHaveTextContent(/GimletBright.*Like/);
});

test('an entry needs a recipe', async () => {
  await openJournal();
  await pressButton('Add entry');
  await pressButton('Save');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose a recipe');
});

test('the feed is grouped by day', async () => {
  await openJournal(saveTwoEntries);
  expect(screen.getByRole('heading', { name: 'Friday 17 July 2026' })).toBeOnTheScreen();
});

test('the search box matches notes', async () => {
  await openJournal(saveTwoEntries);
  await enterSearch('sharp');
  expect(listRowTitles('journal-entry')).toEqual(['Gimlet']);
});

test('a top tab filters by rating', async () => {
  await openJournal(saveTwoEntries);
  await openView('Liked');
  expect(listRowTitles('journal-entry')).toEqual(['Daiquiri']);
});

test('an entry of a retired recipe says so', async () => {
  await openJournal((user) => user.addRating('appletini', 'like'));
  expect(listRowTitles('journal-entry')).toEqual(['Recipe retired']);
});

test('an open form shows a note that another screen saved', async () => {
  await openJournal(saveTwoEntries);
  await pressButton('Gimlet');
  await pressButton('Open recipe');
  await pressButton('Too sharp');
  await enterText('Note', 'Just right');
  await pressButton('Save');
  await pressButton('Back');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Just right');
});

describe('editing an entry', () => {
  beforeEach(async () => {
    await openJournal(saveTwoEntries);
    await pressButton('Gimlet');
    await enterText('Note', 'Just right');
  });

  test('Save replaces the note', async () => {
    await pressButton('Save');
    expect(await screen.findByText('Just right')).toBeOnTheScreen();
    expect(listRowTitles('journal-entry')).toHaveLength(2);
  });

  test('going back asks first, and "Keep editing" keeps the text', async () => {
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Just right');
  });

  test('"Discard" leaves the stored note unchanged', async () => {
    await pressButton('Back');
    await pressButton('Discard');
    expect(screen.getByText('Too sharp')).toBeOnTheScreen();
  });

  test('"Delete entry" removes it from the feed', async () => {
    await pressButton('Delete entry');
    expect(listRowTitles('journal-entry')).toEqual(['Daiquiri']);
  });
});

describe('when a read of the journal fails', () => {
  beforeEach(async () => {
    const connection = await (await openJournal(saveTwoEntries)).openDatabase();
    jest.spyOn(connection, 'getAllAsync').mockRejectedValueOnce(new Error('disk I/O error'));
    jest.spyOn(console, 'error').mockImplementation(() => {});
  });

  test('"Try again" reads it again', async () => {
    await openView('Liked');
    await pressButton('Try again');
    expect(listRowTitles('journal-entry')).toEqual(['Daiquiri']);
  });

  test('the form of an entry stays open', async () => {
    await pressButton('Gimlet');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Too sharp');
  });
});
