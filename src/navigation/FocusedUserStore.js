import { use, useMemo } from 'react';

import { AppContext } from '../hooks/useStores.js';

/** A view of `store` whose notifications wait until `navigation` is focused. */
function limitToFocus(store, navigation) {
  return {
    ...store,
    subscribe(listener) {
      const unsubscribeStore = store.subscribe((state, previousState) => {
        // Journal entries are read asynchronously, so a read that starts at focus would show late.
        const hasJournalChanged = state.journalVersion !== previousState.journalVersion;
        if (navigation.isFocused() || hasJournalChanged) listener();
      });
      const unsubscribeFocus = navigation.addListener('focus', listener);
      return () => {
        unsubscribeStore();
        unsubscribeFocus();
      };
    },
  };
}

/** Keeps a hidden tab from rendering at each edit of the user's records. It updates when shown. */
export function FocusedUserStore({ navigation, children }) {
  const app = use(AppContext);
  const tabApp = useMemo(
    () => ({ ...app, userStore: limitToFocus(app.userStore, navigation) }),
    [app, navigation],
  );
  return <AppContext value={tabApp}>{children}</AppContext>;
}
