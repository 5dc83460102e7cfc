import { countPendingRows, readRejectedRows } from '../data/pushRepository.js';
import { readSyncState, updateSyncState } from '../data/syncStateRepository.js';
import { exchangeRows } from './exchangeRows.js';
import { renewTokenIfDue, revokeTokenInBackground } from './sessionToken.js';
import { createSyncScheduler } from './syncScheduler.js';
import { startSyncTriggers } from './syncTriggers.js';

const SIGNED_OUT_STATUS = {
  account: null,
  phase: 'idle',
  error: null,
  lastSyncAt: null,
  pendingCount: 0,
  rejectedRows: [],
};

async function readProgress(connection) {
  return {
    lastSyncAt: (await readSyncState(connection)).lastSyncAt,
    pendingCount: await countPendingRows(connection),
    rejectedRows: await readRejectedRows(connection),
  };
}

async function readInitialStatus(connection) {
  const { signedInEmail: email, ownerUserId: userId } = await readSyncState(connection);
  if (email === null) return SIGNED_OUT_STATUS;
  return { ...SIGNED_OUT_STATUS, account: { email, userId }, ...(await readProgress(connection)) };
}

/**
 * Owns the login and its syncs, and reports each change of status to `onStatus`. Until
 * `startAutomaticSync` is called, it syncs only on `syncNow`.
 */
export async function createSyncClient({ services, api, database, records, onStatus }) {
  const { tokenStore, network, getTime } = services;
  const scheduler = createSyncScheduler(attemptSync);
  let status = await database.read(readInitialStatus);
  let isAutomatic = false;
  let stopSyncTriggers = null;

  function updateStatus(changes) {
    status = { ...status, ...changes };
    onStatus(status);
  }

  function restartTriggers() {
    stopSyncTriggers?.();
    const shouldRun = isAutomatic && status.account && services.apiUrl;
    stopSyncTriggers = shouldRun ? startSyncTriggers({ services, api, scheduler }) : null;
  }

  /** Publishes `changes` with the stored progress, unless the login ends meanwhile. */
  async function refreshProgress(changes = {}) {
    const { account } = status;
    const progress = await database
      .read(readProgress)
      .catch((error) => ({ phase: 'failed', error }));
    if (status.account === account) updateStatus({ ...changes, ...progress });
  }

  /** Resolves to the `{ phase, error }` in which the sync ended. */
  async function runSync(signal) {
    try {
      if (!(await network.getState()).isConnected) return { phase: 'offline', error: null };
      if (!signal.aborted) updateStatus({ phase: 'syncing' });
      const token = await tokenStore.readToken();
      await exchangeRows({ api, database, records, getTime, token, signal });
      await renewTokenIfDue({ api, database, tokenStore, getTime, token, signal });
      return { phase: 'idle', error: null };
    } catch (error) {
      return signal.aborted ? { phase: 'idle', error: null } : { phase: 'failed', error };
    }
  }

  async function attemptSync(signal) {
    const { account } = status;
    if (!account) return true;
    const outcome = await runSync(signal);
    if (status.account !== account) return true;
    if (outcome.error?.status === 401) {
      await endSession(outcome.error).catch((error) => updateStatus({ error }));
      return true;
    }
    await refreshProgress(outcome);
    return outcome.phase === 'idle';
  }

  /** Keeps the rows, their dirty flags and their owner, so the same account can resume later. */
  async function endSession(error = null) {
    scheduler.abortSync();
    updateStatus({ ...SIGNED_OUT_STATUS, error });
    restartTriggers();
    await Promise.all([
      database.write((connection) => updateSyncState(connection, { signedInEmail: null })),
      tokenStore.deleteToken(),
    ]);
  }

  records.subscribe(async ({ isKeystroke }) => {
    if (!status.account) return;
    if (isAutomatic && isKeystroke) scheduler.debounceSync();
    await refreshProgress();
    if (isAutomatic && !isKeystroke && status.pendingCount > 0) scheduler.requestSync();
  });

  return {
    getStatus: () => status,
    syncNow: scheduler.requestSync,

    /** Starts syncing as `account`, whose token and sync state are already stored. */
    async beginSession(account) {
      updateStatus({ ...SIGNED_OUT_STATUS, account });
      await refreshProgress();
      restartTriggers();
    },

    async signOut() {
      // An unreadable token must not keep the user signed in.
      const token = await tokenStore.readToken().catch(console.error);
      await endSession();
      revokeTokenInBackground(api, token);
    },

    async deleteAccount() {
      const { account } = status;
      try {
        await api.deleteAccount({ token: await tokenStore.readToken() });
      } catch (error) {
        if (error.status === 401 && status.account === account) await endSession(error);
        throw error;
      }
      // The revoked token may already have ended the login, with an error that is cleared here.
      if (status.account === account || status.account === null) await endSession();
    },

    startAutomaticSync() {
      isAutomatic = true;
      restartTriggers();
      return function stopAutomaticSync() {
        isAutomatic = false;
        restartTriggers();
      };
    },
  };
}
