import { isDeepStrictEqual } from 'node:util';

import { readBundledRelease } from './bundleDirectory.js';
import { EMPTY_RELEASE, hasContent } from './content.js';
import { readLatestPublishedRelease } from './outputDirectory.js';

/**
 * Reads the releases that devices may hold: the one bundled with the app and the latest one in
 * `outputDirectory` (optional). The newer of the two is the next release's `predecessor`.
 * `hasNumberConflict` means that they were made independently and share a number.
 */
export async function readHistory({ outputDirectory, bundleDirectory }) {
  const bundledRelease = await readBundledRelease(bundleDirectory);
  const publishedRelease = outputDirectory
    ? await readLatestPublishedRelease(outputDirectory)
    : null;
  const releases = [bundledRelease, publishedRelease]
    .filter(Boolean)
    .sort((first, second) => first.meta.release - second.meta.release);
  const hasNumberConflict =
    releases.length === 2 &&
    bundledRelease.meta.release === publishedRelease.meta.release &&
    !isDeepStrictEqual({ ...bundledRelease, meta: null }, { ...publishedRelease, meta: null });
  return {
    bundledRelease,
    publishedRelease,
    releases,
    predecessor: releases.at(-1) ?? EMPTY_RELEASE,
    hasNumberConflict,
  };
}

/** After a number conflict, only a higher number brings every device to the same content. */
export function needsNewRelease(content, history) {
  return history.hasNumberConflict || !hasContent(history.predecessor, content);
}
