import {
  countVisibleRecords,
  deleteLocalRows,
  prepareRowsForMerge,
} from '../data/accountRepository.js';
import { storePull } from '../data/pullRepository.js';
import { readSyncState, updateSyncState } from '../data/syncStateRepository.js';
import { createTaskQueue } from '../data/taskQueue.js';
import { emailFormSchema } from '../domain/signIn.js';
import { parseUserInput } from '../domain/userError.js';
import { revokeTokenInBackground } from './sessionToken.js';
import { throwIfAborted } from './throwIfAborted.js';

const normalizeEmail = (email) => parseUserInput(emailFormSchema, { email }).email;

/**
 * Takes a device from signed out to signed in. If it holds records that are not the account's,
 * `onPendingMerge` receives the question, and the token stays in memory until `resolveMerge`.
 */
export function createSignInFlow({ services, api, database, records, syncClient, onPendingMerge }) {
  const { tokenStore, getTime } = services;
  const enqueueTask = createTaskQueue();
  let abortController = new AbortController();
  let pendingLogin = null;

  /** Runs steps one at a time. A step that `cancelSignIn` interrupts resolves with no effect. */
  function runStep(step) {
    const { signal } = abortController;
    return enqueueTask(() => step(signal)).catch((error) => {
      if (!signal.aborted) throw error;
    });
  }

  /** `transferRows` runs in the transaction that changes the rows' owner; null keeps the owner. */
  async function completeSignIn({ token, email, userId, serverOffsetMs }, transferRows) {
    await tokenStore.writeToken(token);
    await records.writeInBulk(async (connection) => {
      await updateSyncState(connection, {
        signedInEmail: email,
        serverOffsetMs,
        tokenIssuedAt: getTime(),
      });
      if (!transferRows) return 0;
      await updateSyncState(connection, {
        ownerUserId: userId,
        pullCursor: null,
        lastSyncAt: null,
      });
      return transferRows(connection);
    });
    pendingLogin = null;
    await syncClient.beginSession({ email, userId });
    onPendingMerge(null);
  }

  async function verifyCode(email, code, signal) {
    // Autofill and a tap can both submit the code, which works only once.
    if ((pendingLogin ?? syncClient.getStatus().account)?.email === email) return;

    const { token, userId, serverTime } = await api.verifyCode(email, code, { signal });
    const login = { token, email, userId, serverOffsetMs: serverTime - getTime() };
    if (syncClient.getStatus().account) await syncClient.signOut();
    const { ownerUserId } = await database.read(readSyncState);
    const localRecordCount = await database.read(countVisibleRecords);
    throwIfAborted(signal);

    if (ownerUserId === userId) {
      await completeSignIn(login, null);
    } else if (localRecordCount === 0) {
      // Tombstones and unticked rows must not overwrite the account's records without consent.
      const keepSettings = ownerUserId === null;
      await completeSignIn(login, (connection) => deleteLocalRows(connection, { keepSettings }));
    } else {
      pendingLogin = login;
      onPendingMerge({ email, localRecordCount });
    }
  }

  async function resolveMerge(choice, signal) {
    const login = pendingLogin;
    if (!login) return;
    throwIfAborted(signal);
    if (choice === 'useAccount') {
      // The download comes first, so a failure leaves the local records in place.
      const response = await api.pullRows(null, { token: login.token, signal });
      await completeSignIn(login, async (connection) => {
        const deletedRowCount = await deleteLocalRows(connection, { keepSettings: false });
        return deletedRowCount + (await storePull(connection, response));
      });
    } else {
      await completeSignIn(login, prepareRowsForMerge);
    }
  }

  return {
    requestCode: (email) => api.requestCode(normalizeEmail(email)),
    verifyCode: (email, code) =>
      runStep((signal) => verifyCode(normalizeEmail(email), code, signal)),
    resolveMerge: (choice) => runStep((signal) => resolveMerge(choice, signal)),

    cancelSignIn() {
      abortController.abort();
      abortController = new AbortController();
      onPendingMerge(null);
      // Queued, so that it cannot revoke the token of a sign-in that is already being stored.
      return enqueueTask(() => {
        if (pendingLogin) revokeTokenInBackground(api, pendingLogin.token);
        pendingLogin = null;
      });
    },
  };
}
