import { millisecondsInDay } from 'date-fns/constants';

import { parseRelease, ReleaseError } from '../domain/releaseSchema.js';
import { UserError } from '../domain/userError.js';

const INTERRUPTED_MESSAGE =
  'The download did not finish, so your catalog is unchanged. Check your connection and try again.';
const RELEASE_ERROR_MESSAGES = {
  invalid: 'The new catalog arrived damaged, so yours is unchanged. Try again later.',
  newerSchema: 'The new catalog needs a newer version of Second Pour. Update the app to get it.',
};

/** A check is also due when the device's clock has been set back by a day or more. */
export function isUpdateCheckDue(lastCheckAt, now) {
  return lastCheckAt === null || Math.abs(now - lastCheckAt) >= millisecondsInDay;
}

/** Downloads and validates a release. Rejects with a UserError. */
export async function downloadRelease({ api, downloadText }, releaseNumber) {
  try {
    const release = parseRelease(await downloadText(api.getReleaseUrl(releaseNumber)));
    if (release.meta.release !== releaseNumber) {
      throw new ReleaseError(
        'invalid',
        `meta.release is ${release.meta.release}, expected ${releaseNumber}`,
      );
    }
    return release;
  } catch (cause) {
    const message =
      cause instanceof ReleaseError ? RELEASE_ERROR_MESSAGES[cause.code] : INTERRUPTED_MESSAGE;
    throw new UserError(message, { cause });
  }
}
