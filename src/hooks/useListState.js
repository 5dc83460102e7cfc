import { usePane } from './usePane.js';
import { useListStateStore } from './useStores.js';

/** This screen's `{ view, searchText, filters, sort }`, and a function that merges changes in. */
export function useListState() {
  const { routeKey, initialListState } = usePane();
  const listState = useListStateStore((state) => state.listStates[routeKey] ?? initialListState);
  const updateListState = useListStateStore((state) => state.updateListState);
  return [listState, (changes) => updateListState(routeKey, listState, changes)];
}
