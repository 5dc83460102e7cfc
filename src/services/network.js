import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

const UNMETERED_TYPES = [NetworkStateType.WIFI, NetworkStateType.ETHERNET];

function toNetworkState({ isConnected, type }) {
  // An unknown state counts as connected: a request then finds out.
  return { isConnected: isConnected !== false, isWifi: UNMETERED_TYPES.includes(type) };
}

export const network = {
  getState: () => getNetworkStateAsync().then(toNetworkState),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(toNetworkState(state)));
    return () => subscription.remove();
  },
};
