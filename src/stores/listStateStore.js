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

    /** A new query resets every scroll index; selecting the current view again resets its own. */
    updateListState(routeKey, listState, changes) {
      const { view, ...queryChanges } = changes;
      if (Object.keys(queryChanges).length > 0) scrollIndexes.delete(routeKey);
      else if (view === listState.view) delete scrollIndexes.get(routeKey)?.[view];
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
