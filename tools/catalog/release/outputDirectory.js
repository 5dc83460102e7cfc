// The directory that the server reads: photos/<photoKey>.jpg, releases/<n>.json and meta.json.
import { existsSync, statSync } from 'node:fs';
import path from 'node:path';

import { listPhotoKeys } from '../../../src/domain/photoKeys.js';
import { CatalogError } from '../CatalogError.js';
import { hasFileText, listFileNames, writeFileAtomically } from '../files.js';
import { encodePhoto } from '../images.js';
import { mapWithProgress } from '../progress.js';
import { readReleaseFile, serializeMeta, serializeRelease } from './releaseFile.js';

function getReleasePath(outputDirectory, releaseNumber) {
  return path.join(outputDirectory, 'releases', `${releaseNumber}.json`);
}

function getPhotoPath(outputDirectory, photoKey) {
  return path.join(outputDirectory, 'photos', `${photoKey}.jpg`);
}

export async function listPublishedReleaseNumbers(outputDirectory) {
  return (await listFileNames(path.join(outputDirectory, 'releases')))
    .filter((name) => /^[1-9]\d*\.json$/.test(name))
    .map((name) => Number.parseInt(name, 10))
    .sort((first, second) => first - second);
}

export function readPublishedRelease(outputDirectory, releaseNumber) {
  return readReleaseFile(getReleasePath(outputDirectory, releaseNumber));
}

/** Ignores meta.json, so that the number of an interrupted publish is never reused. */
export async function readLatestPublishedRelease(outputDirectory) {
  const releaseNumber = (await listPublishedReleaseNumbers(outputDirectory)).at(-1);
  return releaseNumber ? readPublishedRelease(outputDirectory, releaseNumber) : null;
}

export function isPhotoPublished(outputDirectory, photoKey) {
  return existsSync(getPhotoPath(outputDirectory, photoKey));
}

export function countPublishedPhotoBytes(outputDirectory, content) {
  return listPhotoKeys(content).reduce(
    (byteCount, photoKey) => byteCount + statSync(getPhotoPath(outputDirectory, photoKey)).size,
    0,
  );
}

/** Writes the photos whose keys are new. Old keys stay, for rollback and for devices not updated. */
export async function writePhotos(outputDirectory, photos) {
  const newPhotos = photos.filter(({ photoKey }) => !isPhotoPublished(outputDirectory, photoKey));
  await mapWithProgress('Publishing photos', newPhotos, async (photo) =>
    writeFileAtomically(getPhotoPath(outputDirectory, photo.photoKey), await encodePhoto(photo)),
  );
}

/** Adds the release's file. An existing one is never replaced. */
export async function writeReleaseFile(outputDirectory, release) {
  const releasePath = getReleasePath(outputDirectory, release.meta.release);
  try {
    await writeFileAtomically(releasePath, serializeRelease(release), { isExclusive: true });
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
    throw new CatalogError(
      `Someone else has just published release ${release.meta.release}. Preview and publish again.`,
      { cause: error },
    );
  }
}

/** Makes the server offer `release`. Returns false if meta.json already named it. */
export async function activateRelease(outputDirectory, release) {
  const metaPath = path.join(outputDirectory, 'meta.json');
  if (hasFileText(metaPath, serializeMeta(release))) return false;
  await writeFileAtomically(metaPath, serializeMeta(release));
  return true;
}
