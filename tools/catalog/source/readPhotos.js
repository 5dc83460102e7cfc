import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { formatCount } from '../../../src/domain/formatCount.js';
import { listFileNames } from '../files.js';
import { isReadableImage, UNREADABLE_PHOTO_MESSAGE } from '../images.js';
import { mapWithProgress } from '../progress.js';
import { formatSuggestion, formatTruncatedList } from '../text.js';

const PHOTO_EXTENSION_PATTERN = /^\.(jpe?g|png|webp|tiff?)$/i;
const HASH_LENGTH = 8;

/** Maps each id to its photo's file name, and reports the files that cannot be used. */
function matchPhotoFiles(fileNames, { kind, ids }, problemLog) {
  const idsByKey = new Map(ids.map((id) => [id.toLowerCase(), id]));
  const fileNamesById = new Map();
  for (const fileName of fileNames) {
    const { name, ext: extension } = path.parse(fileName.toLowerCase());
    const id = idsByKey.get(name);
    if (!id) {
      problemLog.addWarning(
        { fileName },
        `No ${kind} has this id, so the photo is not used. Name it <id>.jpg.${formatSuggestion(name, ids)}`,
      );
    } else if (!PHOTO_EXTENSION_PATTERN.test(extension)) {
      problemLog.addError(
        { fileName },
        `This type of file cannot be used. Export it as a JPEG named ${id}.jpg.`,
      );
    } else if (fileNamesById.has(id)) {
      problemLog.addError(
        { fileName },
        `This ${kind} also has the photo ${fileNamesById.get(id)}. Delete one of them.`,
      );
    } else {
      fileNamesById.set(id, fileName);
    }
  }
  return fileNamesById;
}

/**
 * Finds, checks and hashes the photos of `rows`, whose `kind` is 'recipe' or 'ingredient'.
 *
 * @returns {Promise<{ id: string, photoKey: string, fileName: string, filePath: string }[]>}
 */
export async function readPhotos(sourceDirectory, { kind, rows }, problemLog) {
  if (!rows) return [];
  const ids = rows.map(({ id }) => id).filter(Boolean);
  const directoryName = `photos/${kind}s`;
  const baseNames = await listFileNames(path.join(sourceDirectory, directoryName));
  const fileNames = baseNames.map((name) => `${directoryName}/${name}`);
  const fileNamesById = matchPhotoFiles(fileNames, { kind, ids }, problemLog);

  const missingIds = ids.filter((id) => !fileNamesById.has(id));
  if (missingIds.length > 0) {
    problemLog.addWarning(
      { fileName: directoryName },
      `No photo for ${formatCount(missingIds.length, kind)}: ${formatTruncatedList(missingIds)}.`,
    );
  }

  return mapWithProgress(`Reading ${kind} photos`, [...fileNamesById], async ([id, fileName]) => {
    const filePath = path.join(sourceDirectory, fileName);
    const bytes = readFileSync(filePath);
    if (!(await isReadableImage(bytes)))
      problemLog.addError({ fileName }, UNREADABLE_PHOTO_MESSAGE);
    const hash = createHash('sha256').update(bytes).digest('hex').slice(0, HASH_LENGTH);
    return { id, photoKey: `${kind}-${id}-${hash}`, fileName, filePath };
  });
}
