import { useMemo } from 'react';

import { listReleaseChanges } from '../domain/releaseChanges.js';
import { useCatalogIndex, useSettingsStore } from './useStores.js';

/** What the installed release added and changed, and whether the user has yet to see it. */
export function useReleaseChanges() {
  const index = useCatalogIndex();
  const seenRelease = useSettingsStore((state) => state.seenRelease);
  const { added, changed } = useMemo(() => listReleaseChanges(index), [index]);
  const hasChanges = added.length + changed.length > 0;
  return { added, changed, hasChanges, isUnseen: hasChanges && seenRelease !== index.meta.release };
}
