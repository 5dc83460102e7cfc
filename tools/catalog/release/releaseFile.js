import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

import { parseRelease, ReleaseError } from '../../../src/domain/releaseSchema.js';
import { CatalogError } from '../CatalogError.js';

/** Returns the release stored at `filePath`, or null if there is no such file. */
export async function readReleaseFile(filePath) {
  if (!existsSync(filePath)) return null;
  try {
    return parseRelease(await readFile(filePath, 'utf8'));
  } catch (error) {
    if (!(error instanceof ReleaseError)) throw error;
    const advice =
      error.code === 'newerSchema'
        ? 'was made by a newer version of this tool. Update the tool'
        : 'is damaged. Restore it from a backup';
    throw new CatalogError(`${filePath} ${advice}. (${error.message})`, { cause: error });
  }
}

/** Serializes `release` as JSON with one table row per line: compact, and readable in a diff. */
export function serializeRelease(release) {
  const members = Object.entries(release).map(([name, value]) => {
    const json = Array.isArray(value)
      ? `[${value.map((row) => `\n${JSON.stringify(row)}`).join(',')}\n]`
      : JSON.stringify(value);
    return `"${name}":${json}`;
  });
  return `{\n${members.join(',\n')}\n}\n`;
}

export function serializeMeta(release) {
  return `${JSON.stringify(release.meta, null, 2)}\n`;
}
