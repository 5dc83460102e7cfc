import { useNoticeStore, useUserStore } from '../../hooks/useStores.js';

/** Returns a function that deletes an entry, offers Undo, and resolves to whether it succeeded. */
export function useDeleteEntry() {
  const deleteJournalEntry = useUserStore((state) => state.deleteJournalEntry);
  const restoreJournalEntry = useUserStore((state) => state.restoreJournalEntry);
  const showNotice = useNoticeStore((state) => state.showNotice);
  return async (id) => {
    const isDeleted = await deleteJournalEntry(id);
    if (isDeleted)
      showNotice('Entry deleted', { label: 'Undo', onPress: () => restoreJournalEntry(id) });
    return isDeleted;
  };
}
