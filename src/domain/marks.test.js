import * as fc from 'fast-check';

import { getEditableMark, mergeMarks, setMarkField } from './marks.js';

// Each value is a function of its time, so that two versions never tie with different values.
const markArbitrary = fc
  .array(fc.nat(5), { minLength: 5, maxLength: 5 })
  .map(([updatedAt, favoriteUpdatedAt, commentUpdatedAt, likes, likeUndoCount]) => ({
    ...getEditableMark('negroni', null),
    updatedAt,
    favorite: favoriteUpdatedAt % 2 === 1,
    favoriteUpdatedAt,
    comment: `Comment ${commentUpdatedAt}`,
    commentUpdatedAt,
    likes,
    likeUndoCount,
  }));

test('the merged mark does not depend on order or repetition', () => {
  fc.assert(
    fc.property(markArbitrary, markArbitrary, markArbitrary, (a, b, c) => {
      expect([c, a, b, a].reduce(mergeMarks)).toEqual([a, b, c].reduce(mergeMarks));
    }),
    { seed: 1 },
  );
});

test('editing a mark that a sister app deleted does not bring its old values back', () => {
  const oldValues = { comment: 'Old', commentUpdatedAt: 5, likes: 2 };
  const tombstone = {
    ...getEditableMark('negroni', null),
    ...oldValues,
    deleted: true,
    updatedAt: 5,
  };
  const edited = setMarkField(getEditableMark('negroni', tombstone), 'favorite', true, 9);

  const merged = mergeMarks(tombstone, { ...edited, deleted: false, updatedAt: 9 });

  expect(merged).toMatchObject({ deleted: false, favorite: true, comment: '', likes: 0 });
});
