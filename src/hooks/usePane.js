import { createContext, use } from 'react';

export const PaneContext = createContext(null);
export const SelectionContext = createContext(undefined);

/** `{ routeKey, openScreen(name, params), goBack() }` for a screen in a tab, in either layout. */
export function usePane() {
  return use(PaneContext);
}

/** The `id` parameter of the detail screen open beside this list, if there is one. */
export function useSelectedId() {
  return use(SelectionContext);
}
