import { createStore } from 'zustand/vanilla';

import { getRowLabel } from '../domain/rowLabels.js';
import { getRowKey } from '../domain/userTables.js';
import { createSignInFlow } from '../sync/signInFlow.js';
import { createSyncClient } from '../sync/syncClient.js';
import { attemptSave, toUserError } from './failures.js';

const OFFLINE_MESSAGE =
  'You are offline. Your changes are saved here and will sync when you reconnect.';
const STORAGE_FAILED_MESSAGE =
  'Something could not be saved on this device. Check that it has free space, then try again.';
const ROW_REJECTED_MESSAGE = 'This is saved here but could not be synced. Edit it to try again.';

function getSyncMessage({ phase, error }) {
  if (error) return toUserError(error, STORAGE_FAILED_MESSAGE).message;
  return phase === 'offline' ? OFFLINE_MESSAGE : null;
}

/** Wraps an action so that it rejects only with a message for the user. */
const withUserErrors =
  (action) =>
  async (...args) => {
    try {
      await action(...args);
    } catch (error) {
      throw toUserError(error, STORAGE_FAILED_MESSAGE);
    }
  };

/** Returns the store for sign-in and Sync status, and the function that starts automatic sync. */
export async function createAccountStore({
  services,
  api,
  database,
  records,
  catalogStore,
  noticeStore,
}) {
  const deriveState = (status) => ({
    account: status.account,
    syncStatus: status.phase,
    syncMessage: getSyncMessage(status),
    lastSyncAt: status.lastSyncAt,
    pendingCount: status.pendingCount,
    rejectedRows: status.rejectedRows.map(({ table, row }) => ({
      key: `${table}/${getRowKey(table, row)}`,
      label: getRowLabel(catalogStore.getState().index, table, row),
      message: ROW_REJECTED_MESSAGE,
    })),
  });

  const context = { services, api, database, records };
  const syncClient = await createSyncClient({
    ...context,
    onStatus: (status) => accountStore.setState(deriveState(status)),
  });
  const signInFlow = createSignInFlow({
    ...context,
    syncClient,
    onPendingMerge: (pendingMerge) => accountStore.setState({ pendingMerge }),
  });

  const accountStore = createStore(() => ({
    ...deriveState(syncClient.getStatus()),
    pendingMerge: null,
    requestCode: withUserErrors(signInFlow.requestCode),
    verifyCode: withUserErrors(signInFlow.verifyCode),
    resolveMerge: withUserErrors(signInFlow.resolveMerge),
    cancelSignIn: signInFlow.cancelSignIn,
    signOut: () => attemptSave(noticeStore, syncClient.signOut),
    deleteAccount: withUserErrors(syncClient.deleteAccount),
    syncNow: syncClient.syncNow,
  }));
  return { accountStore, startAutomaticSync: syncClient.startAutomaticSync };
}
