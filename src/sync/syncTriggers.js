import { connectLiveUpdates } from './liveUpdates.js';

/**
 * Syncs now, and then on reconnect, on return to the foreground, on a live update and on the retry
 * schedule. Runs for one login; returns a function that stops it.
 */
export function startSyncTriggers({ services, api, scheduler }) {
  const { network, appState, tokenStore, openLiveSocket } = services;
  const openSocket = async () => openLiveSocket(api.getLiveUrl(), await tokenStore.readToken());
  let isActive = true;
  let isConnected = true;
  let disconnectLiveUpdates = null;

  /** The server also announces this device's own pushes, which would defeat the debounce. */
  function handleLiveUpdate() {
    if (!scheduler.hasDebouncedSync()) scheduler.requestSync();
  }

  /** Replaces the socket even if it looks open: one can die silently when the network changes. */
  function applyConditions() {
    disconnectLiveUpdates?.();
    disconnectLiveUpdates =
      isActive && isConnected ? connectLiveUpdates(openSocket, handleLiveUpdate) : null;
    // The debounce timer may not fire in the background.
    if (isActive || scheduler.hasDebouncedSync()) scheduler.requestSync();
  }

  const unsubscribeNetwork = network.subscribe((state) => {
    isConnected = state.isConnected;
    // A request on a lost connection would hold up the next sync until it timed out.
    if (!isConnected) scheduler.abortSync();
    applyConditions();
  });
  const unsubscribeAppState = appState.subscribe((isNowActive) => {
    isActive = isNowActive;
    applyConditions();
  });
  scheduler.setRetriesEnabled(true);
  applyConditions();

  return function stopSyncTriggers() {
    unsubscribeNetwork();
    unsubscribeAppState();
    disconnectLiveUpdates?.();
    scheduler.setRetriesEnabled(false);
    scheduler.abortSync();
  };
}
