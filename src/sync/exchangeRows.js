import { storePull } from '../data/pullRepository.js';
import {
  acknowledgeBatch,
  countPendingRows,
  lowerEditTimes,
  prepareBatch,
} from '../data/pushRepository.js';
import { readSyncState, updateSyncState } from '../data/syncStateRepository.js';
import { measureServerOffset, storeServerOffset } from './serverOffset.js';
import { throwIfAborted } from './throwIfAborted.js';

/**
 * One sync: pushes the pending rows in batches, then pulls. Each transaction first checks `signal`,
 * so a response that outlives its login changes nothing.
 */
export async function exchangeRows({ api, database, records, getTime, token, signal }) {
  const addAbortCheck = (task) => (connection) => {
    throwIfAborted(signal);
    return task(connection);
  };

  /**
   * The server would clamp a future time again on each retry, so a repeated push could overwrite a
   * later edit. An empty push gets the time, because the device's clock may have changed.
   */
  async function lowerFutureTimes() {
    const { serverTime, offsetBounds } = await measureServerOffset(getTime, () =>
      api.pushRows({}, { token, signal }),
    );
    await database.write(
      addAbortCheck(async (connection) => {
        await storeServerOffset(connection, offsetBounds);
        // The extra millisecond keeps an edit later than the stored version that it replaces.
        await lowerEditTimes(connection, serverTime + 1);
      }),
    );
  }

  async function pushPendingRows() {
    if ((await database.read(countPendingRows)) === 0) return;
    await lowerFutureTimes();
    let batch;
    do {
      batch = await database.write(addAbortCheck(prepareBatch));
      const { rejectedRows } = await api.pushRows(batch.rowsByTable, { token, signal });
      await database.write(
        addAbortCheck((connection) => acknowledgeBatch(connection, batch, rejectedRows)),
      );
    } while (batch.hasMore);
  }

  async function pullChangedRows() {
    const { pullCursor } = await database.read(readSyncState);
    const response = await measureServerOffset(getTime, () =>
      api.pullRows(pullCursor, { token, signal }),
    );
    await records.writeInBulk(
      addAbortCheck(async (connection) => {
        await storeServerOffset(connection, response.offsetBounds);
        return storePull(connection, response);
      }),
    );
  }

  try {
    await pushPendingRows();
  } catch (error) {
    // A full account refuses every push, but the other devices' changes can still arrive.
    if (error.code === 'account_full') await pullChangedRows();
    throw error;
  }
  await pullChangedRows();
  await database.write(
    addAbortCheck((connection) => updateSyncState(connection, { lastSyncAt: getTime() })),
  );
}
