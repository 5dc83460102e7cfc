import { writeFileAtomically } from '../../catalog/files.js';
import { readOptionalFile } from './files.js';

async function readEntries(manifestPath) {
  const content = await readOptionalFile(manifestPath);
  try {
    return content ? JSON.parse(content) : {};
  } catch (error) {
    throw new Error(`Manifest ${manifestPath} is not valid JSON: ${error.message}`, {
      cause: error,
    });
  }
}

/** Reads the file again first, which keeps the entries that another run has added meanwhile. */
async function writeEntry(manifestPath, id, entry) {
  const entries = { ...(await readEntries(manifestPath)), [id]: entry };
  const sortedEntries = Object.fromEntries(
    Object.keys(entries)
      .sort()
      .map((key) => [key, entries[key]]),
  );
  await writeFileAtomically(manifestPath, `${JSON.stringify(sortedEntries, null, 2)}\n`);
}

/** Opens the record of rendered pictures: `{ [id]: { sceneHash, fileHash } }`. */
export async function openManifest(manifestPath) {
  const entries = await readEntries(manifestPath);
  let lastWrite = Promise.resolve();
  return {
    getEntry: (id) => entries[id],
    saveEntry(id, entry) {
      lastWrite = lastWrite.then(() => writeEntry(manifestPath, id, entry));
      return lastWrite;
    },
  };
}
