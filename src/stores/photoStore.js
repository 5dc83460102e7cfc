import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '../data/taskQueue.js';
import { listPhotoKeys } from '../domain/photoKeys.js';
import { createPhotoCache } from '../sync/photoCache.js';
import { attemptSave } from './failures.js';

/**
 * Returns the store for pictures and "all photos", and the function that starts reconciling the
 * disk with the catalog. `downloadStatus` is 'idle', 'downloading', 'paused', 'offline',
 * 'waitingForWifi', 'diskFull', 'failed' or 'complete'.
 */
export function createPhotoStore({
  services,
  api,
  preferences,
  catalogStore,
  settingsStore,
  noticeStore,
}) {
  const { apiUrl, network, appState, photoFiles } = services;
  const cache = createPhotoCache({
    api,
    apiUrl,
    photoFiles,
    onDiskFull: () => photoStore.setState({ downloadStatus: 'diskFull' }),
  });
  const enqueueTask = createTaskQueue();
  let networkState = null;

  function getStopReason() {
    const { photoMode, isPhotoModeChosenHere } = settingsStore.getState();
    if (photoMode !== 'all') return 'idle';
    if (preferences.getValues().isPhotoDownloadPaused) return 'paused';
    if (!networkState.isConnected) return 'offline';
    return isPhotoModeChosenHere || networkState.isWifi ? null : 'waitingForWifi';
  }

  async function measureStorage() {
    const storedKeys = await photoFiles.listPhotoKeys();
    photoStore.setState({
      storedCount: storedKeys.length,
      usedByteCount: await photoFiles.getUsedByteCount(),
    });
  }

  async function reconcileStorage() {
    networkState = await network.getState();
    const photoKeys = listPhotoKeys(catalogStore.getState().index);
    const missingKeys = await cache.prunePhotos(photoKeys);
    photoStore.setState({ totalCount: photoKeys.length });
    const downloadStatus = await cache.downloadPhotos(missingKeys, {
      getStopReason,
      onProgress: (count) =>
        photoStore.setState({
          downloadStatus: 'downloading',
          storedCount: photoKeys.length - missingKeys.length + count,
        }),
    });
    await measureStorage();
    photoStore.setState({ downloadStatus });
  }

  function scheduleReconciliation() {
    return enqueueTask(reconcileStorage).catch((error) => {
      console.error(error);
      photoStore.setState({ downloadStatus: 'failed' });
    });
  }

  async function setDownloadPaused(isPhotoDownloadPaused) {
    await attemptSave(noticeStore, () =>
      preferences.updateValues(() => ({ isPhotoDownloadPaused })),
    );
    await retryDownloads();
  }

  function retryDownloads() {
    photoStore.setState(({ retryCount }) => ({ retryCount: retryCount + 1 }));
    return scheduleReconciliation();
  }

  function startPhotoDownloads() {
    const unsubscribeFunctions = [
      catalogStore.subscribe(
        (state, previous) => state.index !== previous.index && scheduleReconciliation(),
      ),
      settingsStore.subscribe((state, previous) => {
        const hasModeChanged =
          state.photoMode !== previous.photoMode ||
          state.isPhotoModeChosenHere !== previous.isPhotoModeChosenHere;
        if (hasModeChanged) setDownloadPaused(false);
      }),
      network.subscribe((state) => {
        networkState = state;
        retryDownloads();
      }),
      appState.subscribe((isActive) => isActive && retryDownloads()),
    ];
    scheduleReconciliation();
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }

  const photoStore = createStore(() => ({
    downloadStatus: 'idle',
    storedCount: 0,
    totalCount: 0,
    usedByteCount: 0,
    // Changes when a picture that was unavailable should be requested again.
    retryCount: 0,
    loadPhoto: cache.loadPhoto,
    measureStorage,
    setDownloadPaused,
  }));
  return { photoStore, startPhotoDownloads };
}
