import { buildRelease } from '../release/buildRelease.js';
import { summarizeContent } from '../release/describeChanges.js';
import { needsNewRelease, readHistory } from '../release/history.js';
import {
  activateRelease,
  countPublishedPhotoBytes,
  writePhotos,
  writeReleaseFile,
} from '../release/outputDirectory.js';
import { assertRetirementConfirmed } from '../release/retirement.js';
import { readCatalog } from '../source/readCatalog.js';

/**
 * Makes the server offer `content`: photos first, meta.json last. Each step is idempotent, so
 * repeating an interrupted publish completes it.
 */
export async function publishContent({ content, photos }, history, options) {
  const { outputDirectory } = options;
  const isNewRelease = needsNewRelease(content, history);
  if (isNewRelease) assertRetirementConfirmed(content, history, options);
  if (history.hasNumberConflict) {
    console.error(
      `Warning: The app's bundled release ${history.predecessor.meta.release} differs from the published one. The next release replaces both.`,
    );
  }

  await writePhotos(outputDirectory, photos);
  const release = isNewRelease
    ? buildRelease(content, history, countPublishedPhotoBytes(outputDirectory, content))
    : history.predecessor;
  if (release !== history.publishedRelease) await writeReleaseFile(outputDirectory, release);
  const wasActivated = await activateRelease(outputDirectory, release);

  console.log(
    wasActivated
      ? `Published release ${release.meta.release} to ${outputDirectory}: ${summarizeContent(release)}.`
      : `No changes since release ${release.meta.release}. Nothing was published.`,
  );
}

export async function publishCatalog(sourceDirectory, options) {
  const catalog = await readCatalog(sourceDirectory);
  await publishContent(catalog, await readHistory(options), options);
}
