import { useState } from 'react';

import { toUserError } from '../stores/failures.js';

/** Tracks whether `action` is running, and its failure as a message for the user. */
export function useAsyncAction(action) {
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  async function runAction(...args) {
    setIsBusy(true);
    setErrorMessage(null);
    try {
      await action(...args);
    } catch (error) {
      setErrorMessage(
        toUserError(error, 'That did not work. Nothing was changed; try again.').message,
      );
    } finally {
      setIsBusy(false);
    }
  }

  return { runAction, isBusy, errorMessage };
}
