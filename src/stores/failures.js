import { UserError } from '../domain/userError.js';

const SAVE_FAILED_MESSAGE =
  'That change could not be saved. Check that your device has free space, then try again.';

/** Returns a UserError as it is; logs any other error and wraps it with `fallbackMessage`. */
export function toUserError(error, fallbackMessage) {
  if (error instanceof UserError) return error;
  console.error(error);
  return new UserError(fallbackMessage, { cause: error });
}

/**
 * Resolves to the result of `save`, or to true if it has none. On failure, shows a notice and
 * resolves to false.
 */
export async function attemptSave(noticeStore, save) {
  try {
    return (await save()) ?? true;
  } catch (error) {
    noticeStore.getState().showNotice(toUserError(error, SAVE_FAILED_MESSAGE).message);
    return false;
  }
}
