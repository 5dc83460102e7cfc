import { use, useMemo } from 'react';

import { AppContext } from '../hooks/useStores.js';

/** A view of `store` that notifies only while `navigation` is focused, and when it gains focus. */
function limitToFocus(store, navigation) {
  return {
    ...store,
    subscribe(listener) {
      const unsubscribeStore = store.subscribe(() => navigation.isFocused() && listener());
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
