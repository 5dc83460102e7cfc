import { CatalogError } from '../CatalogError.js';
import { extractContent } from '../release/content.js';
import { readHistory } from '../release/history.js';
import {
  isPhotoPublished,
  listPublishedReleaseNumbers,
  readPublishedRelease,
} from '../release/outputDirectory.js';
import { publishContent } from './publish.js';

async function readEarlierRelease(outputDirectory, requestedNumber, { bundledRelease }) {
  const releaseNumbers = await listPublishedReleaseNumbers(outputDirectory);
  if (releaseNumbers.length === 0) {
    throw new CatalogError(`Nothing has been published to ${outputDirectory}.`);
  }
  const releaseNumber = requestedNumber ?? releaseNumbers.at(-2) ?? releaseNumbers[0] - 1;
  const release = await readPublishedRelease(outputDirectory, releaseNumber);
  if (release) return release;
  if (bundledRelease?.meta.release === releaseNumber) return bundledRelease;
  const releaseName = requestedNumber ? `release ${requestedNumber}` : 'earlier release';
  throw new CatalogError(
    `There is no ${releaseName} to go back to. Published releases: ${releaseNumbers.join(', ')}.`,
  );
}

/** A release that was only bundled can name photos that the server never received. */
function clearUnpublishedPhotoKeys(outputDirectory, rows) {
  return rows.map((row) => {
    if (!row.photoKey || isPhotoPublished(outputDirectory, row.photoKey)) return row;
    console.error(`Warning: The earlier photo of ${row.name} is not available, so it is left out.`);
    return { ...row, photoKey: null };
  });
}

/** Republishes release `releaseNumber` (default: the one before the latest) under a new number. */
export async function rollBackCatalog(releaseNumber, options) {
  const { outputDirectory } = options;
  const history = await readHistory(options);
  const earlierRelease = await readEarlierRelease(outputDirectory, releaseNumber, history);
  const earlierContent = extractContent(earlierRelease);
  const content = {
    ...earlierContent,
    recipes: clearUnpublishedPhotoKeys(outputDirectory, earlierContent.recipes),
    ingredients: clearUnpublishedPhotoKeys(outputDirectory, earlierContent.ingredients),
  };
  await publishContent({ content, photos: [] }, history, options);
  console.log(
    `It has the content of release ${earlierRelease.meta.release}. Your CSV files were not changed.`,
  );
}
