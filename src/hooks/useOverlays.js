import { useEffect, useId, useState } from 'react';
import { create } from 'zustand';

// The open sheets and dialogs, topmost last. A portal does not hide what it covers from screen
// readers, so each layer hides itself.
const useOverlayStore = create(() => ({ ids: [] }));

export const useHasOverlay = () => useOverlayStore(({ ids }) => ids.length > 0);

/** Registers an overlay while it is mounted and open. Returns whether a later one covers it. */
export function useOverlay(isOpen = true) {
  const id = useId();
  useEffect(() => {
    if (!isOpen) return undefined;
    useOverlayStore.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () =>
      useOverlayStore.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id, isOpen]);
  return useOverlayStore(({ ids }) => ids.slice(0, -1).includes(id));
}

/** `value`, except that a change to it waits until no overlay is open. */
export function useValueAfterOverlays(value) {
  const [deferredValue, setDeferredValue] = useState(value);
  const isChangeDue = useOverlayStore(({ ids }) => ids.length === 0 && value !== deferredValue);
  if (isChangeDue) setDeferredValue(value);
  return deferredValue;
}
