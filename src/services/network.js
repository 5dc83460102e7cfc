import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { AppState } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';

const UNMETERED_TYPES = [NetworkStateType.WIFI, NetworkStateType.ETHERNET];

function toNetworkState({ isConnected, type }) {
  // An unknown state counts as connected: a request then finds out.
  return { isConnected: isConnected !== false, isWifi: UNMETERED_TYPES.includes(type) };
}

export const network = {
  getState: () => getNetworkStateAsync().then(toNetworkState),

  /** Calls `listener` when the connection, its type or its internet reachability changes. */
  subscribe(listener) {
    let previousState = null;
    let isSubscribed = true;

    // Android repeats the state on every capability change, such as a new bandwidth estimate.
    function reportChange(state) {
      if (!isSubscribed || shallow(state, previousState)) return;
      previousState = state;
      listener(toNetworkState(state));
    }

    const networkSubscription = addNetworkStateListener(reportChange);
    // Android reports no network while it blocks a background app, and no event when it unblocks it.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') getNetworkStateAsync().then(reportChange, console.error);
    });
    return function unsubscribe() {
      isSubscribed = false;
      networkSubscription.remove();
      appStateSubscription.remove();
    };
  },
};
