import { Directory, File, Paths } from 'expo-file-system';
import { getInfoAsync, readDirectoryAsync } from 'expo-file-system/legacy';

import { photoFiles } from './photoFiles.js';

// jest-expo backs expo-file-system with an in-memory file system, but not its legacy API.
readDirectoryAsync.mockImplementation(async (uri) => new Directory(uri).info().files);
getInfoAsync.mockImplementation(async (uri) => new Directory(uri).info());

const downloadFile = jest.spyOn(File, 'downloadFileAsync');

const PHOTO_URL = 'https://api.example/photos/negroni.jpg';

function storePhoto(photoKey, content = 'JPEG') {
  downloadFile.mockImplementationOnce(async (url, destination) => {
    destination.write(content);
    // A second object, as on a device: `move` changes its `uri` and not the destination's.
    return new File(destination.uri);
  });
  return photoFiles.downloadPhoto(photoKey, PHOTO_URL);
}

function purgeCacheDirectory() {
  for (const entry of Paths.cache.list()) entry.delete();
}

beforeEach(purgeCacheDirectory);

test('downloadPhoto resolves to the URI of the stored content', async () => {
  const uri = await storePhoto('negroni', 'JPEG');
  expect(await new File(uri).text()).toBe('JPEG');
});

test('downloadPhoto replaces a stored photo', async () => {
  await storePhoto('negroni', 'first');
  const uri = await storePhoto('negroni', 'second');
  expect(await new File(uri).text()).toBe('second');
});

test('findPhoto resolves to the URI of a stored photo', async () => {
  const uri = await storePhoto('negroni');
  expect(await photoFiles.findPhoto('negroni')).toBe(uri);
});

test('findPhoto resolves to null after an interrupted download', async () => {
  downloadFile.mockImplementationOnce(async (url, destination) => {
    destination.write('JP');
    throw new Error('unexpected end of stream');
  });
  await expect(photoFiles.downloadPhoto('negroni', PHOTO_URL)).rejects.toThrow('end of stream');
  expect(await photoFiles.findPhoto('negroni')).toBeNull();
});

test('deletePhoto removes only its own key', async () => {
  await storePhoto('negroni');
  await storePhoto('daiquiri');
  await photoFiles.deletePhoto('negroni');
  expect(await photoFiles.listPhotoKeys()).toEqual(['daiquiri']);
});

test('listPhotoKeys is empty after the system purges the cache directory', async () => {
  await storePhoto('negroni');
  purgeCacheDirectory();
  expect(await photoFiles.listPhotoKeys()).toEqual([]);
});

test('getUsedByteCount sums the stored photos', async () => {
  await storePhoto('negroni', '123');
  await storePhoto('daiquiri', '12345');
  expect(await photoFiles.getUsedByteCount()).toBe(8);
});
