import { useEffect, useState } from 'react';

import { usePhotoStore } from './useStores.js';

/**
 * Loads a full picture from the disk cache or the server, and tries again after a reconnect.
 * The result is undefined while loading, null when the picture is unavailable, and else its URI.
 */
export function usePhotoUri(photoKey) {
  const loadPhoto = usePhotoStore((state) => state.loadPhoto);
  const retryCount = usePhotoStore((state) => state.retryCount);
  const [loaded, setLoaded] = useState(null);

  useEffect(() => {
    if (!photoKey) return undefined;
    let isCurrent = true;
    loadPhoto(photoKey).then((uri) => isCurrent && setLoaded({ photoKey, uri }));
    return () => {
      isCurrent = false;
    };
  }, [loadPhoto, photoKey, retryCount]);

  if (!photoKey) return null;
  // A recycled list row still holds the result for its previous key.
  return loaded?.photoKey === photoKey ? loaded.uri : undefined;
}
