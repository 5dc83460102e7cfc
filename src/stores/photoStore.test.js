import { buildRelease } from '../../testing/buildRelease.js';
import { createTestServices } from '../../testing/createTestServices.js';
import { launchStores } from '../../testing/launchStores.js';
import { createApiClient } from '../api/apiClient.js';

jest.mock('../api/apiClient.js');

const PHOTO_KEYS = Array.from({ length: 20 }, (_, index) => `recipe-drink-${index}-00000000`);

const buildReleaseWith = (photoKeys, release) =>
  buildRelease({ release, recipes: photoKeys.map((photoKey) => ({ id: photoKey, photoKey })) });
const settleDownloads = () => new Promise((resolve) => setTimeout(resolve));

let api;
let services;
let stopBackgroundWork;

async function launchApp() {
  stopBackgroundWork?.();
  const app = await launchStores(services);
  stopBackgroundWork = app.stores.startBackgroundWork();
  await settleDownloads();
  return app;
}

async function chooseAllPhotos(app) {
  await app.settings.setPhotoMode('all');
  await settleDownloads();
}

async function setNetworkState(state) {
  services.network.setState(state);
  await settleDownloads();
}

beforeEach(() => {
  api = { fetchCatalogMeta: jest.fn().mockResolvedValue({ release: 1 }), getReleaseUrl: jest.fn() };
  createApiClient.mockReturnValue(api);
  services = createTestServices({
    release: buildReleaseWith(PHOTO_KEYS),
    apiUrl: 'http://127.0.0.1',
    downloadText: jest.fn(),
  });
  jest.spyOn(services.photoFiles, 'downloadPhoto');
});

afterEach(() => stopBackgroundWork());

describe('on demand', () => {
  test('nothing is downloaded at launch', async () => {
    await launchApp();
    expect(services.photoFiles.downloadPhoto).not.toHaveBeenCalled();
  });

  test('a picture is downloaded once, however often it is shown', async () => {
    const { photos } = await launchApp();
    await Promise.all([photos.loadPhoto(PHOTO_KEYS[0]), photos.loadPhoto(PHOTO_KEYS[0])]);
    await photos.loadPhoto(PHOTO_KEYS[0]);
    expect(services.photoFiles.downloadPhoto.mock.calls).toEqual([
      [PHOTO_KEYS[0], `http://127.0.0.1/photos/${PHOTO_KEYS[0]}.jpg`],
    ]);
  });

  test('a failed download gives null and is tried again on the next request', async () => {
    const { photos } = await launchApp();
    services.photoFiles.downloadPhoto.mockRejectedValueOnce(new Error('offline'));
    expect(await photos.loadPhoto(PHOTO_KEYS[0])).toBeNull();
    expect(await photos.loadPhoto(PHOTO_KEYS[0])).toMatch(/^file:/);
  });

  test('a picture whose key a release replaced is deleted', async () => {
    const app = await launchApp();
    await Promise.all(PHOTO_KEYS.slice(0, 2).map(app.photos.loadPhoto));
    api.fetchCatalogMeta.mockResolvedValue({ release: 2 });
    services.downloadText.mockResolvedValue(
      JSON.stringify(buildReleaseWith(PHOTO_KEYS.slice(1), 2)),
    );
    await app.catalog.checkForUpdate();
    await settleDownloads();
    expect(await services.photoFiles.listPhotoKeys()).toEqual([PHOTO_KEYS[1]]);
  });
});

describe('on demand with a full disk', () => {
  let app;
  beforeEach(async () => {
    app = await launchApp();
    jest.spyOn(services.photoFiles, 'getFreeByteCount').mockResolvedValue(0);
    await app.photos.loadPhoto(PHOTO_KEYS[0]);
  });

  test('a requested picture sets the status to diskFull', () => {
    expect(app.photos.downloadStatus).toBe('diskFull');
  });

  test('a retry keeps the status while the disk is full', async () => {
    await app.photos.setDownloadPaused(false);
    expect(app.photos.downloadStatus).toBe('diskFull');
  });

  test('a retry with free space resumes loading on demand', async () => {
    services.photoFiles.getFreeByteCount.mockRestore();
    await app.photos.setDownloadPaused(false);
    expect(app.photos).toMatchObject({ downloadStatus: 'idle', retryCount: 1 });
  });
});

describe('all photos', () => {
  test('every picture is downloaded and measured', async () => {
    const app = await launchApp();
    await chooseAllPhotos(app);
    expect(app.photos).toMatchObject({
      downloadStatus: 'complete',
      storedCount: 20,
      totalCount: 20,
      usedByteCount: 1_000_000,
    });
  });

  test('one missing picture does not block the others', async () => {
    const app = await launchApp();
    services.photoFiles.downloadPhoto.mockRejectedValueOnce(new Error('status 404'));
    await chooseAllPhotos(app);
    expect(app.photos).toMatchObject({ downloadStatus: 'failed', storedCount: 19 });
  });

  test('a batch of missing pictures does not block the others', async () => {
    const app = await launchApp();
    for (let count = 0; count < 6; count += 1) {
      services.photoFiles.downloadPhoto.mockRejectedValueOnce(new Error('status 404'));
    }
    await chooseAllPhotos(app);
    expect(app.photos).toMatchObject({ downloadStatus: 'failed', storedCount: 14 });
  });

  test('an unreachable server ends the download after one batch', async () => {
    const app = await launchApp();
    api.fetchCatalogMeta.mockRejectedValue(new Error('timeout'));
    services.photoFiles.downloadPhoto.mockRejectedValue(new Error('timeout'));
    await chooseAllPhotos(app);
    expect(services.photoFiles.downloadPhoto).toHaveBeenCalledTimes(6);
  });

  test('an offline download continues on reconnect', async () => {
    const app = await launchApp();
    await setNetworkState({ isConnected: false });
    await chooseAllPhotos(app);
    expect(app.photos.downloadStatus).toBe('offline');

    await setNetworkState({ isConnected: true });
    expect(app.photos.downloadStatus).toBe('complete');
  });

  test('a restart downloads only what is missing', async () => {
    services.photoFiles.downloadPhoto.mockRejectedValueOnce(new Error('interrupted'));
    await chooseAllPhotos(await launchApp());
    services.photoFiles.downloadPhoto.mockClear();

    expect((await launchApp()).photos.downloadStatus).toBe('complete');
    expect(services.photoFiles.downloadPhoto).toHaveBeenCalledTimes(1);
  });

  test('chosen on this device, it does not wait for Wi-Fi', async () => {
    const app = await launchApp();
    await setNetworkState({ isWifi: false });
    await chooseAllPhotos(app);
    expect(app.photos.downloadStatus).toBe('complete');
  });

  test('chosen on another device, it waits for Wi-Fi', async () => {
    const otherDevice = await launchStores();
    await otherDevice.settings.setPhotoMode('all');
    const app = await launchApp();
    await setNetworkState({ isWifi: false });

    await app.user.importBackup(await otherDevice.user.exportBackup());
    await settleDownloads();
    expect(app.photos).toMatchObject({ downloadStatus: 'waitingForWifi', storedCount: 0 });

    await setNetworkState({ isWifi: true });
    expect(app.photos.downloadStatus).toBe('complete');
  });

  describe('paused during the first batch', () => {
    beforeEach(async () => {
      const app = await launchApp();
      const unsubscribe = app.stores.photoStore.subscribe(
        ({ downloadStatus, setDownloadPaused }) => {
          if (downloadStatus !== 'downloading') return;
          unsubscribe();
          setDownloadPaused(true);
        },
      );
      await chooseAllPhotos(app);
    });

    test('it stays paused after a restart', async () => {
      expect((await launchApp()).photos).toMatchObject({
        downloadStatus: 'paused',
        storedCount: 6,
      });
    });

    test('resuming completes it', async () => {
      const app = await launchApp();
      await app.photos.setDownloadPaused(false);
      expect(app.photos.downloadStatus).toBe('complete');
    });
  });
});
