import { readFile } from 'node:fs/promises';

/** Returns the file's bytes, or null when it does not exist. */
export async function readOptionalFile(filePath) {
  try {
    return await readFile(filePath);
  } catch (error) {
    if (error.code === 'ENOENT') return null;
    throw error;
  }
}
