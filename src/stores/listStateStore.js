import { createStore } from 'zustand/vanilla';

/**
 * Each list screen's top tab, search text, filters and sort, and the first visible row of each of
 * its views, by route key. They live outside the screens because rotation remounts a list.
 */
export function createListStateStore() {
  // Outside the state: scrolling must not notify subscribers.
  const scrollIndexes = new Map();
  return createStore((set) => ({
    listStates: {},

    /** Resets the screen's scroll indexes, unless `changes` only selects another view. */
    updateListState(routeKey, listState, changes) {
      const { view = listState.view, ...queryChanges } = changes;
      const isViewSwitch = view !== listState.view && Object.keys(queryChanges).length === 0;
      if (!isViewSwitch) scrollIndexes.delete(routeKey);
      set(({ listStates }) => ({
        listStates: { ...listStates, [routeKey]: { ...listState, ...changes } },
      }));
    },

    getScrollIndex: (routeKey, view) => scrollIndexes.get(routeKey)?.[view],

    setScrollIndex(routeKey, view, index) {
      scrollIndexes.set(routeKey, { ...scrollIndexes.get(routeKey), [view]: index });
    },
  }));
}
