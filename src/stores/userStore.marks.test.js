import { createTestServices } from '../../testing/createTestServices.js';
import { failWritesTo, launchStores } from '../../testing/launchStores.js';

let app;
beforeEach(async () => {
  app = await launchStores();
});
afterEach(() => jest.restoreAllMocks());

describe('ticks', () => {
  test('a tick shows before its write finishes', async () => {
    const pendingSave = app.user.setIngredientStocked('gin', true);
    expect(app.user.userState.stockedIngredientIds).toEqual(new Set(['gin']));
    expect(await pendingSave).toBe(true);
  });

  test('a tick replaces the stocked set once and no other value', async () => {
    const initialState = app.user;
    const pendingSave = app.user.setIngredientStocked('gin', true);
    const optimisticState = app.user.userState;
    await pendingSave;

    expect(app.user.userState).toBe(optimisticState);
    expect(app.user.userState.favoriteRecipeIds).toBe(initialState.userState.favoriteRecipeIds);
    expect(app.user.marks).toBe(initialState.marks);
    expect(app.user.lists).toBe(initialState.lists);
    expect(app.user.journalVersion).toBe(initialState.journalVersion);
  });

  test('a double tap on favorite ends off and does not flicker', async () => {
    const shownValues = [];
    app.stores.userStore.subscribe(({ userState }, previous) => {
      if (userState === previous.userState) return;
      shownValues.push(userState.favoriteRecipeIds.has('negroni'));
    });

    await Promise.all([app.user.toggleFavorite('negroni'), app.user.toggleFavorite('negroni')]);

    expect(shownValues).toEqual([true, false]);
  });

  describe('with a failing write', () => {
    let restoreWrites;
    beforeEach(async () => {
      jest.spyOn(console, 'error').mockImplementation();
      await app.user.setIngredientStocked('rum', true);
      restoreWrites = await failWritesTo(app.services, 'inventoryItems');
    });

    test('the tick is reverted', async () => {
      await app.user.setIngredientStocked('gin', true);
      expect(app.user.userState.stockedIngredientIds).toEqual(new Set(['rum']));
    });

    test('the failure is reported', async () => {
      expect(await app.user.setIngredientStocked('gin', true)).toBe(false);
      expect(app.noticeText).toMatch(/could not be saved/);
    });

    test('the next write is not blocked', async () => {
      await app.user.setIngredientStocked('gin', true);
      await restoreWrites();
      expect(await app.user.setIngredientStocked('gin', true)).toBe(true);
    });
  });
});

describe('comments', () => {
  test('a comment saved on each keystroke survives a restart mid-sentence', async () => {
    const text = 'Better with a longer st';
    for (let length = 1; length <= text.length; length += 1) {
      app.user.saveComment('negroni', text.slice(0, length));
    }
    await app.user.saveComment('negroni', text);

    expect((await launchStores(app.services)).user.marks.get('negroni').comment).toBe(text);
  });

  test('2,000 emoji are saved without truncation', async () => {
    await app.user.saveComment('negroni', '🍸'.repeat(2000));
    const restarted = await launchStores(app.services);
    expect(restarted.user.marks.get('negroni').comment).toBe('🍸'.repeat(2000));
  });

  test('a longer comment gets a message and the saved one stays', async () => {
    await app.user.saveComment('negroni', 'Short');
    expect(await app.user.saveComment('negroni', 'a'.repeat(2001))).toBe(false);
    expect(app.noticeText).toBe('Comment can be at most 2000 characters');
    expect(app.user.marks.get('negroni').comment).toBe('Short');
  });

  test('NUL and half an emoji are removed', async () => {
    await app.user.saveComment('negroni', `Bit\0ter ${'🍊'[0]}`);
    expect(app.user.marks.get('negroni').comment).toBe('Bitter ');
  });
});

describe('ratings', () => {
  const getLikeCount = () => app.user.marks.get('negroni')?.likes ?? 0;
  const readEntryIds = async () => (await app.user.readJournalEntries()).map(({ id }) => id);
  let time;

  /** Taps like, lets a second pass and returns the new entry. */
  async function tapLike() {
    await app.user.addRating('negroni', 'like');
    time += 1000;
    return (await app.user.readJournalEntries({ limit: 1 }))[0];
  }

  beforeEach(async () => {
    time = Date.UTC(2026, 6, 17, 12);
    app = await launchStores(createTestServices({ getTime: () => time }));
  });

  test('20 fast taps on like give 20 likes and 20 entries, in order', async () => {
    await Promise.all(Array.from({ length: 20 }, () => app.user.addRating('negroni', 'like')));

    const entries = await app.user.readJournalEntries();
    expect(getLikeCount()).toBe(20);
    expect(entries.map((entry) => entry.occurredAt - time)).toEqual(
      Array.from({ length: 20 }, (_, index) => 19 - index),
    );
  });

  test('a failed entry write leaves the counter unchanged', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    await failWritesTo(app.services, 'journalEntries');

    expect(await app.user.addRating('negroni', 'like')).toBe(false);

    expect(getLikeCount()).toBe(0);
    expect((await launchStores(app.services)).user.marks.size).toBe(0);
  });

  test('undo removes the last tap and its entry, also after a restart', async () => {
    const first = await tapLike();
    await tapLike();
    app = await launchStores(app.services);

    await app.user.undoRating('negroni', 'like');

    expect(getLikeCount()).toBe(1);
    expect(await readEntryIds()).toEqual([first.id]);
  });

  test('undoing a like keeps a later dislike', async () => {
    await tapLike();
    await app.user.addRating('negroni', 'dislike');

    await app.user.undoRating('negroni', 'like');

    expect(app.user.marks.get('negroni')).toMatchObject({ likes: 0, dislikes: 1 });
    expect(await app.user.readJournalEntries()).toMatchObject([{ rating: 'dislike' }]);
  });

  test('undo stops at 0 likes', async () => {
    await tapLike();
    await app.user.undoRating('negroni', 'like');

    expect(await app.user.undoRating('negroni', 'like')).toBe(true);

    expect(getLikeCount()).toBe(0);
  });

  test.each([
    ['written in', { note: 'Best one yet' }],
    ['re-dated', { occurredAt: Date.UTC(2026, 0, 1) }],
  ])('undo keeps an entry that the user has %s, and the one before it', async (_, changes) => {
    await tapLike();
    const edited = await tapLike();
    await app.user.saveJournalEntry({ ...edited, ...changes });

    await app.user.undoRating('negroni', 'like');
    expect(await readEntryIds()).toHaveLength(2);

    await app.user.undoRating('negroni', 'like');
    expect(await readEntryIds()).toEqual([edited.id]);
  });

  test('undo deletes no other entry when the user has deleted that of the tap', async () => {
    const fields = { recipeId: 'negroni', occurredAt: time - 1, note: '', rating: 'like' };
    const formEntryId = await app.user.saveJournalEntry(fields);
    const first = await tapLike();
    await app.user.deleteJournalEntry((await tapLike()).id);

    await app.user.undoRating('negroni', 'like');

    expect(await readEntryIds()).toEqual([first.id, formEntryId]);
  });

  test('undo finds the entry of a tap made on another device', async () => {
    const first = await tapLike();
    await tapLike();
    const backup = await app.user.exportBackup();
    app = await launchStores();
    await app.user.importBackup(backup);

    await app.user.undoRating('negroni', 'like');

    expect(await readEntryIds()).toEqual([first.id]);
  });
});
