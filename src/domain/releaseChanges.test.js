import { buildIndex } from '../../testing/buildIndex.js';
import { listReleaseChanges } from './releaseChanges.js';

test('the first release has no changes', () => {
  const index = buildIndex({ recipes: [{ name: 'Daiquiri' }] });
  expect(listReleaseChanges(index)).toEqual({ added: [], changed: [] });
});

test('only the additions and changes of the installed release are listed', () => {
  const index = buildIndex({
    release: 3,
    recipes: [
      { name: 'Added now', addedRelease: 3 },
      { name: 'Added earlier', addedRelease: 2 },
      { name: 'Changed now', updatedRelease: 3 },
      { name: 'Changed earlier', updatedRelease: 2 },
    ],
  });
  expect(listReleaseChanges(index)).toMatchObject({
    added: [{ name: 'Added now' }],
    changed: [{ name: 'Changed now' }],
  });
});
