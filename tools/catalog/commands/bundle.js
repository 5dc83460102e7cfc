import { CatalogError } from '../CatalogError.js';
import { encodePhoto } from '../images.js';
import { mapWithProgress } from '../progress.js';
import { buildRelease } from '../release/buildRelease.js';
import { listStaleBundleFiles, writeBundle } from '../release/bundleDirectory.js';
import { hasContent } from '../release/content.js';
import { summarizeContent } from '../release/describeChanges.js';
import { needsNewRelease, readHistory } from '../release/history.js';
import { assertRetirementConfirmed } from '../release/retirement.js';
import { readCatalog } from '../source/readCatalog.js';
import { formatTruncatedList } from '../text.js';

async function checkBundle(content, { bundledRelease }, { bundleDirectory }) {
  const staleNames =
    bundledRelease && hasContent(bundledRelease, content)
      ? await listStaleBundleFiles(bundleDirectory, bundledRelease)
      : ['release.json'];
  if (staleNames.length > 0) {
    throw new CatalogError(
      `The bundled catalog is stale (${formatTruncatedList(staleNames)}). Run: npm run catalog -- bundle`,
    );
  }
  console.log(`The bundled release ${bundledRelease.meta.release} is up to date.`);
}

async function buildUnpublishedRelease({ content, photos }, history, options) {
  // Only `publish` takes a number in an output directory, so two contents cannot take the same one.
  if (options.outputDirectory) {
    throw new CatalogError(
      `The catalog has changes that are not in ${options.outputDirectory}. Publish them first, then bundle.`,
    );
  }
  assertRetirementConfirmed(content, history, options);
  if (history.bundledRelease) {
    console.error(
      'Warning: This release is numbered after the bundled one. If a server already has later releases, publish and then bundle with --output-directory.',
    );
  }
  const byteCounts = await mapWithProgress(
    'Measuring photos',
    photos,
    async (photo) => (await encodePhoto(photo)).length,
  );
  const photoByteCount = byteCounts.reduce((total, byteCount) => total + byteCount, 0);
  return buildRelease(content, history, photoByteCount);
}

export async function bundleCatalog(sourceDirectory, options) {
  const catalog = await readCatalog(sourceDirectory);
  const history = await readHistory(options);
  if (options.check) {
    await checkBundle(catalog.content, history, options);
    return;
  }
  const release = needsNewRelease(catalog.content, history)
    ? await buildUnpublishedRelease(catalog, history, options)
    : history.predecessor;
  await writeBundle(options.bundleDirectory, release, catalog.photos);
  console.log(`Bundled release ${release.meta.release}: ${summarizeContent(release)}.`);
}
