import { File, Paths } from 'expo-file-system';

import { downloadText } from './downloads.js';

// jest-expo backs expo-file-system with an in-memory file system.
const downloadFile = jest.spyOn(File, 'downloadFileAsync');

const RELEASE_URL = 'https://api.example/catalog/release/2';

describe('a complete download', () => {
  beforeEach(() => {
    downloadFile.mockImplementation(async (url, destination) => {
      destination.write('Vieux Carré');
      return new File(destination.uri);
    });
  });

  test('resolves to the response body', async () => {
    expect(await downloadText(RELEASE_URL)).toBe('Vieux Carré');
  });

  test('leaves no temporary file', async () => {
    await downloadText(RELEASE_URL);
    expect(Paths.cache.list()).toEqual([]);
  });
});

test('an interrupted download leaves no partial file', async () => {
  downloadFile.mockImplementation(async (url, destination) => {
    destination.write('Vieux');
    throw new Error('unexpected end of stream');
  });
  await expect(downloadText(RELEASE_URL)).rejects.toThrow('unexpected end of stream');
  expect(Paths.cache.list()).toEqual([]);
});

test('a failure that created no file rejects with the download error', async () => {
  downloadFile.mockRejectedValue(new Error('response has status 404'));
  await expect(downloadText(RELEASE_URL)).rejects.toThrow('response has status 404');
});

describe('the timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('aborts a stalled download after two minutes', async () => {
    downloadFile.mockImplementation(
      (url, destination, { signal }) =>
        new Promise((resolve, reject) => {
          signal.addEventListener('abort', () => reject(new Error('The operation was aborted.')));
        }),
    );
    const pendingText = downloadText(RELEASE_URL);
    jest.advanceTimersByTime(120_000);
    await expect(pendingText).rejects.toThrow('aborted');
  });
});
