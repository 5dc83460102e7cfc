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

  /** Replaces the socket even if it looks open: a network change can drop it without an event. */
  function restartSocketAndSync() {
    disconnectLiveUpdates?.();
    disconnectLiveUpdates =
      isActive && isConnected ? connectLiveUpdates(openSocket, handleLiveUpdate) : null;
    // The debounce timer may not fire in the background.
    if (isActive || scheduler.hasDebouncedSync()) scheduler.requestSync();
  }

  const unsubscribeNetwork = network.subscribe((state) => {
    isConnected = state.isConnected;
    // A request on a lost connection would block the next sync until it timed out.
    if (!isConnected) scheduler.abortSync();
    restartSocketAndSync();
  });
  const unsubscribeAppState = appState.subscribe((isNowActive) => {
    isActive = isNowActive;
    restartSocketAndSync();
  });
  scheduler.setRetriesEnabled(true);
  restartSocketAndSync();

  return function stopSyncTriggers() {
    unsubscribeNetwork();
    unsubscribeAppState();
    disconnectLiveUpdates?.();
    scheduler.setRetriesEnabled(false);
    scheduler.abortSync();
  };
}
