import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { withDownloadedFile } from './downloads.js';

const EXTENSION = '.jpg';

// The cache directory keeps pictures out of device backups. The system may empty it at any time.
function getPhotoDirectory() {
  const directory = new Directory(Paths.cache, 'photos');
  directory.create({ idempotent: true });
  return directory;
}

const getPhotoFile = (photoKey) => new File(getPhotoDirectory(), photoKey + EXTENSION);

export const photoFiles = {
  async findPhoto(photoKey) {
    const file = getPhotoFile(photoKey);
    return file.exists ? file.uri : null;
  },
  async downloadPhoto(photoKey, url) {
    const file = getPhotoFile(photoKey);
    await withDownloadedFile(url, (downloadedFile) =>
      downloadedFile.move(file, { overwrite: true }),
    );
    return file.uri;
  },
  deletePhoto: async (photoKey) => getPhotoFile(photoKey).delete(),
  // `Directory.info()` and `Directory.size` read every file's attributes on the JavaScript thread.
  // Only the legacy API has asynchronous equivalents.
  async listPhotoKeys() {
    const fileNames = await readDirectoryAsync(getPhotoDirectory().uri);
    return fileNames.map((fileName) => fileName.slice(0, -EXTENSION.length));
  },
  getUsedByteCount: async () => (await getInfoAsync(getPhotoDirectory().uri)).size,
  getFreeByteCount: async () => Paths.availableDiskSpace,
};
