import { useNoticeStore, useServices } from './useStores.js';

/** Returns a function that opens the system share sheet with the given text. */
export function useShareText() {
  const { sharing } = useServices();
  const showNotice = useNoticeStore((state) => state.showNotice);
  return (text) =>
    sharing.shareText(text).catch(() => showNotice('Sharing did not open. Try again.'));
}
