import { useMemo } from 'react';

import { listReleaseChanges } from '../domain/releaseChanges.js';
import { useCatalogIndex, useSettingsStore } from './useStores.js';

/** What the last update added and changed, and whether the user has yet to see it. */
export function useReleaseChanges() {
  const index = useCatalogIndex();
  const isSeen = useSettingsStore((state) => state.seenRelease === index.meta.release);
  const previousRelease = useSettingsStore((state) =>
    isSeen ? state.previousSeenRelease : state.seenRelease,
  );
  const changes = useMemo(
    () => listReleaseChanges(index, previousRelease),
    [index, previousRelease],
  );
  const hasChanges = changes.added.length + changes.changed.length > 0;
  return { ...changes, hasChanges, isUnseen: hasChanges && !isSeen };
}
