// Downloads stop short of a full disk, so that the user's own records can still be saved.
const MIN_FREE_BYTE_COUNT = 20_000_000;
const PARALLEL_DOWNLOAD_COUNT = 6;

/** The full-size pictures on disk, over the device's `photoFiles`. */
export function createPhotoCache({ apiUrl, photoFiles }) {
  const pendingUris = new Map();

  const isDiskFull = async () => (await photoFiles.getFreeByteCount()) < MIN_FREE_BYTE_COUNT;

  async function readOrDownload(photoKey) {
    const storedUri = await photoFiles.findPhoto(photoKey);
    if (storedUri || !apiUrl || (await isDiskFull())) return storedUri;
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
    const missingKeys = photoKeys.filter((photoKey) => !storedKeys.delete(photoKey));
    await Promise.all([...storedKeys].map((photoKey) => photoFiles.deletePhoto(photoKey)));
    return missingKeys;
  }

  /**
   * Downloads `photoKeys` in batches until `getStopReason` returns one. Resolves to that reason,
   * 'diskFull', 'failed' or 'complete'. `onProgress` receives the number stored so far.
   */
  async function downloadPhotos(photoKeys, { getStopReason, onProgress }) {
    let storedCount = 0;
    for (let start = 0; start < photoKeys.length; start += PARALLEL_DOWNLOAD_COUNT) {
      if (getStopReason()) return getStopReason();
      if (await isDiskFull()) return 'diskFull';
      onProgress(storedCount);
      const uris = await Promise.all(
        photoKeys.slice(start, start + PARALLEL_DOWNLOAD_COUNT).map(loadPhoto),
      );
      storedCount += uris.filter(Boolean).length;
      // One missing picture must not block the others; a whole batch means no server.
      if (!uris.some(Boolean)) break;
    }
    return storedCount === photoKeys.length ? 'complete' : 'failed';
  }

  return { loadPhoto, prunePhotos, downloadPhotos };
}
