import { createListStateStore } from './listStateStore.js';

const VIEWS = ['all', 'spirits'];

test.each([
  ['another view keeps every scroll index', { view: 'spirits' }, [40, 40]],
  ['the current view resets its own scroll index', { view: 'all' }, [undefined, 40]],
  ['a new query resets every scroll index', { searchText: 'gin' }, [undefined, undefined]],
])('choosing %s', (_, changes, expected) => {
  const { setScrollIndex, getScrollIndex, updateListState } = createListStateStore().getState();
  VIEWS.forEach((view) => setScrollIndex('recipes', view, 40));

  updateListState('recipes', { view: 'all', searchText: '' }, changes);

  expect(VIEWS.map((view) => getScrollIndex('recipes', view))).toEqual(expected);
});
