import { createStore } from 'zustand/vanilla';

/**
 * Each list screen's top tab, search text, filters, sort and first visible row, by route key. They
 * live outside the screens because rotating between one pane and two remounts a list.
 */
export function createListStateStore() {
  // Mutated in place: scrolling must not notify subscribers.
  const scrollIndexes = new Map();
  return createStore((set) => ({
    listStates: {},
    scrollIndexes,
    setListState(routeKey, listState) {
      scrollIndexes.delete(routeKey);
      set(({ listStates }) => ({ listStates: { ...listStates, [routeKey]: listState } }));
    },
  }));
}
