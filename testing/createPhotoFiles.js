const PHOTO_BYTE_COUNT = 50_000;

/** An in-memory `photoFiles` service whose downloads all succeed. */
export function createPhotoFiles() {
  const urisByKey = new Map();
  return {
    findPhoto: async (photoKey) => urisByKey.get(photoKey) ?? null,
    downloadPhoto: async (photoKey) =>
      urisByKey.set(photoKey, `file:///${photoKey}.jpg`).get(photoKey),
    deletePhoto: async (photoKey) => urisByKey.delete(photoKey),
    listPhotoKeys: async () => [...urisByKey.keys()],
    getUsedByteCount: async () => urisByKey.size * PHOTO_BYTE_COUNT,
    getFreeByteCount: async () => Infinity,
  };
}
