import { millisecondsInWeek } from 'date-fns/constants';

import { readSyncState, updateSyncState } from '../data/syncStateRepository.js';
import { throwIfAborted } from './throwIfAborted.js';

/** Tokens last 180 days, so a device that syncs at least every 173 days stays signed in. */
const TOKEN_RENEWAL_AGE_MS = millisecondsInWeek;

export async function renewTokenIfDue({ api, database, tokenStore, getTime, token, signal }) {
  const { tokenIssuedAt } = await database.read(readSyncState);
  // The age is negative if the device's clock has been set back.
  if (Math.abs(getTime() - tokenIssuedAt) < TOKEN_RENEWAL_AGE_MS) return;
  const renewed = await api.refreshToken({ token, signal });
  throwIfAborted(signal);
  await tokenStore.writeToken(renewed.token);
  await database.write((connection) => updateSyncState(connection, { tokenIssuedAt: getTime() }));
}

/** Does not wait and cannot fail: an unrevoked token is deleted from the device, and it expires. */
export function revokeTokenInBackground(api, token) {
  Promise.allSettled([api.revokeToken({ token })]);
}
