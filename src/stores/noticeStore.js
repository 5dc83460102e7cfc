import { createStore } from 'zustand/vanilla';

/** The app's snackbar. `action` is an optional `{ label, onPress }`. */
export function createNoticeStore() {
  return createStore((set) => ({
    notice: null,
    showNotice: (text, action) => set({ notice: { text, action } }),
    dismissNotice: () => set({ notice: null }),
  }));
}
