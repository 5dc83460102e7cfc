import { existsSync, readFileSync } from 'node:fs';
import { link, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const SYSTEM_FILE_PATTERN = /^(\.|~\$|thumbs\.db$|desktop\.ini$)/i;

/** Lists the sorted names in `directory`, without system files. A missing directory is empty. */
export async function listFileNames(directory) {
  if (!existsSync(directory)) return [];
  return (await readdir(directory)).filter((name) => !SYSTEM_FILE_PATTERN.test(name)).sort();
}

/**
 * Writes through a temporary file, so that a reader never sees partial `data`.
 * With `isExclusive`, rejects with EEXIST instead of replacing an existing file.
 */
export async function writeFileAtomically(filePath, data, { isExclusive = false } = {}) {
  const { dir: directory, base: fileName } = path.parse(filePath);
  const temporaryPath = path.join(directory, `.${fileName}.${process.pid}.tmp`);
  await mkdir(directory, { recursive: true });
  try {
    await writeFile(temporaryPath, data);
    await (isExclusive ? link : rename)(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/** Ignores line endings, which a Git checkout may convert. */
export function hasFileText(filePath, expectedText) {
  return (
    existsSync(filePath) && readFileSync(filePath, 'utf8').replaceAll('\r\n', '\n') === expectedText
  );
}
