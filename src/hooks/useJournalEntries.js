import { useEffect, useState } from 'react';

import { useUserStore } from './useStores.js';

/**
 * Reads the newest matching entries from SQLite, again whenever the journal changes.
 * `entries` is null until the first read ends; `loadMore` reads `pageSize` more.
 */
export function useJournalEntries({ searchText, id, rating, recipeId, pageSize }) {
  const readJournalEntries = useUserStore((state) => state.readJournalEntries);
  const journalVersion = useUserStore((state) => state.journalVersion);
  const [limit, setLimit] = useState(pageSize);
  const [retryCount, setRetryCount] = useState(0);
  const [page, setPage] = useState({ entries: null, hasMore: false, hasFailed: false });

  useEffect(() => {
    let isCurrent = true;
    readJournalEntries({ searchText, id, rating, recipeId, limit: limit + 1 })
      .then(
        (rows) => ({
          entries: rows.slice(0, limit),
          hasMore: rows.length > limit,
          hasFailed: false,
        }),
        (error) => {
          console.error(error);
          return { entries: [], hasMore: false, hasFailed: true };
        },
      )
      .then((nextPage) => isCurrent && setPage(nextPage));
    return () => {
      isCurrent = false;
    };
  }, [readJournalEntries, journalVersion, searchText, id, rating, recipeId, limit, retryCount]);

  return {
    ...page,
    loadMore: () => setLimit(limit + pageSize),
    reloadEntries: () => setRetryCount(retryCount + 1),
  };
}
