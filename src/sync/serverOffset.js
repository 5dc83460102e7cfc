// The server offset is server time minus device time.
import { readSyncState, updateSyncState } from '../data/syncStateRepository.js';

/** Resolves to the response of `sendRequest` plus the `offsetBounds` that its `serverTime` gives. */
export async function measureServerOffset(getTime, sendRequest) {
  const sentAt = getTime();
  const response = await sendRequest();
  const { serverTime } = response;
  return {
    ...response,
    offsetBounds: { minMs: serverTime - getTime(), maxMs: serverTime - sentAt },
  };
}

/**
 * Replaces the stored offset only if it is out of bounds: `minMs` is hours too low when the app was
 * suspended during the request. The replacement is `minMs`, which never puts an edit in the future.
 */
export async function storeServerOffset(connection, { minMs, maxMs }) {
  const { serverOffsetMs } = await readSyncState(connection);
  if (serverOffsetMs < minMs || serverOffsetMs > maxMs) {
    await updateSyncState(connection, { serverOffsetMs: minMs });
  }
}
