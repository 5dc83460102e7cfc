import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

const DOWNLOAD_TIMEOUT_MS = 120_000;

/**
 * Downloads `url` to a temporary file and passes it to `consumeFile` once it is complete. Android
 * streams into the destination, so a failed download would otherwise leave half a file there.
 */
export async function withDownloadedFile(url, consumeFile) {
  const temporaryFile = new File(Paths.cache, `${randomUUID()}.download`);
  const abortController = new AbortController();
  const timeout = setTimeout(() => abortController.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    return await consumeFile(
      await File.downloadFileAsync(url, temporaryFile, { signal: abortController.signal }),
    );
  } finally {
    clearTimeout(timeout);
    if (temporaryFile.exists) temporaryFile.delete();
  }
}

export function downloadText(url) {
  return withDownloadedFile(url, (file) => file.text());
}
