import { createStore } from 'zustand/vanilla';

import { createTaskQueue } from '../data/taskQueue.js';
import { createPhotoCache } from '../sync/photoCache.js';
import { attemptSave } from './failures.js';

function listPhotoKeys({ recipes, ingredients }) {
  return [...recipes, ...ingredients].map(({ photoKey }) => photoKey).filter(Boolean);
}

/**
 * Returns the store behind pictures and "all photos", and the function that starts keeping the
 * disk in step with the catalog. `downloadStatus` is 'idle', 'downloading', 'paused', 'offline',
 * 'waitingForWifi', 'diskFull', 'failed' or 'complete'.
 */
export function createPhotoStore({
  services,
  preferences,
  catalogStore,
  settingsStore,
  noticeStore,
}) {
  const { network, appState, photoFiles } = services;
  const cache = createPhotoCache(services);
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
    await scheduleReconciliation();
  }

  function retryDownloads() {
    photoStore.setState(({ retryCount }) => ({ retryCount: retryCount + 1 }));
    scheduleReconciliation();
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
    // Changes when a picture that was unavailable is worth requesting again.
    retryCount: 0,
    loadPhoto: cache.loadPhoto,
    measureStorage,
    setDownloadPaused,
  }));
  return { photoStore, startPhotoDownloads };
}
