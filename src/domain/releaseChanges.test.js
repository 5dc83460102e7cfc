import { buildIndex } from '../../testing/buildIndex.js';
import { listReleaseChanges } from './releaseChanges.js';

test('the first release has no changes', () => {
  const index = buildIndex({ recipes: [{ name: 'Daiquiri' }] });
  expect(listReleaseChanges(index)).toMatchObject({ added: [], changed: [] });
});

describe('in release 3', () => {
  const index = buildIndex({
    release: 3,
    recipes: [
      { name: 'Added now', addedRelease: 3 },
      { name: 'Added earlier', addedRelease: 2 },
      { name: 'Changed now', updatedRelease: 3 },
      { name: 'Changed earlier', updatedRelease: 2 },
    ],
  });

  test('a fresh install lists the changes of that release only', () => {
    expect(listReleaseChanges(index)).toMatchObject({
      added: [{ name: 'Added now' }],
      changed: [{ name: 'Changed now' }],
    });
  });

  test('an update from release 1 also lists the changes of the skipped release', () => {
    expect(listReleaseChanges(index, 1)).toMatchObject({
      added: [{ name: 'Added earlier' }, { name: 'Added now' }],
      changed: [{ name: 'Changed earlier' }, { name: 'Changed now' }],
    });
  });
});
