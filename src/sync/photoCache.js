// Downloads leave this much free space, so that the user's own records can still be saved.
const MIN_FREE_BYTE_COUNT = 20_000_000;
const PARALLEL_DOWNLOAD_COUNT = 6;

/**
 * The full-size pictures on disk, over the device's `photoFiles`. Calls `onDiskFull` when it skips
 * a download for lack of space.
 */
export function createPhotoCache({ api, apiUrl, photoFiles, onDiskFull }) {
  const pendingUris = new Map();

  const isDiskFull = async () => (await photoFiles.getFreeByteCount()) < MIN_FREE_BYTE_COUNT;

  async function isServerReachable() {
    try {
      await api.fetchCatalogMeta();
      return true;
    } catch {
      return false;
    }
  }

  async function readOrDownload(photoKey) {
    const storedUri = await photoFiles.findPhoto(photoKey);
    if (storedUri || !apiUrl) return storedUri;
    if (await isDiskFull()) {
      onDiskFull();
      return null;
    }
    return photoFiles.downloadPhoto(photoKey, `${apiUrl}/photos/${photoKey}.jpg`);
  }

  /** Resolves to the picture's URI, or to null when it is neither stored nor downloadable. */
  function loadPhoto(photoKey) {
    if (!pendingUris.has(photoKey)) {
      const pendingUri = readOrDownload(photoKey)
        .catch(() => null)
        .finally(() => pendingUris.delete(photoKey));
      pendingUris.set(photoKey, pendingUri);
    }
    return pendingUris.get(photoKey);
  }

  /** Deletes each stored picture that is not in `photoKeys`, and returns the keys not stored yet. */
  async function prunePhotos(photoKeys) {
    const storedKeys = new Set(await photoFiles.listPhotoKeys());
    const currentKeys = new Set(photoKeys);
    const staleKeys = [...storedKeys].filter((photoKey) => !currentKeys.has(photoKey));
    await Promise.all(staleKeys.map((photoKey) => photoFiles.deletePhoto(photoKey)));
    return photoKeys.filter((photoKey) => !storedKeys.has(photoKey));
  }

  /**
   * Downloads `photoKeys` in batches until `getStopReason` returns one. Resolves to that reason,
   * 'diskFull', 'failed' or 'complete'. `onProgress` receives the number stored so far.
   */
  async function downloadPhotos(photoKeys, { getStopReason, onProgress }) {
    let storedCount = 0;
    for (let start = 0; start < photoKeys.length; start += PARALLEL_DOWNLOAD_COUNT) {
      if (await isDiskFull()) return 'diskFull';
      if (getStopReason()) return getStopReason();
      onProgress(storedCount);
      const uris = await Promise.all(
        photoKeys.slice(start, start + PARALLEL_DOWNLOAD_COUNT).map(loadPhoto),
      );
      storedCount += uris.filter(Boolean).length;
      // Pictures that the server lacks must not block the others.
      if (!uris.some(Boolean) && !(await isServerReachable())) break;
    }
    return storedCount === photoKeys.length ? 'complete' : 'failed';
  }

  return { loadPhoto, prunePhotos, downloadPhotos };
}
