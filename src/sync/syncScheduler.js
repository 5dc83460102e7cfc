/** The last delay repeats until a sync succeeds. */
const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];
const DEBOUNCE_DELAY_MS = 1_000;

/**
 * Runs one sync at a time and retries failed ones.
 *
 * @param {(signal: AbortSignal) => Promise<boolean>} attemptSync Resolves to false if the sync
 *   should be retried. Must not reject.
 */
export function createSyncScheduler(attemptSync) {
  let activeRun = null;
  let abortController = null;
  let isRunRequested = false;
  let areRetriesEnabled = false;
  let retryTimer = null;
  let retryCount = 0;
  let debounceTimer = null;

  function cancelDebounce() {
    clearTimeout(debounceTimer);
    debounceTimer = null;
  }

  function resetRetries() {
    clearTimeout(retryTimer);
    retryTimer = null;
    retryCount = 0;
  }

  /** A sync that fails while a retry is already due, as after an edit, does not postpone it. */
  function scheduleRetry() {
    if (!areRetriesEnabled || retryTimer !== null) return;
    const delayMs = RETRY_DELAYS_MS[Math.min(retryCount, RETRY_DELAYS_MS.length - 1)];
    retryCount += 1;
    retryTimer = setTimeout(() => {
      retryTimer = null;
      requestSync();
    }, delayMs);
  }

  async function runWhileRequested() {
    while (isRunRequested) {
      isRunRequested = false;
      abortController = new AbortController();
      if (await attemptSync(abortController.signal)) resetRetries();
      else scheduleRetry();
    }
    activeRun = null;
  }

  /** Requests made during a sync share one further sync. Resolves when none is left to run. */
  function requestSync() {
    cancelDebounce();
    isRunRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  return {
    requestSync,
    /** Syncs DEBOUNCE_DELAY_MS after the last call, unless `requestSync` is called first. */
    debounceSync() {
      cancelDebounce();
      debounceTimer = setTimeout(requestSync, DEBOUNCE_DELAY_MS);
    },
    hasDebouncedSync: () => debounceTimer !== null,
    abortSync() {
      cancelDebounce();
      abortController?.abort();
    },
    setRetriesEnabled(isEnabled) {
      areRetriesEnabled = isEnabled;
      resetRetries();
    },
  };
}
