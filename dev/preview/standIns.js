import { getDocumentAsync } from 'expo-document-picker';

const POLL_INTERVAL_MS = 2000;

async function fetchSuccessfully(url) {
  const response = await fetch(url, { cache: 'no-store' });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response;
}

export const downloadText = async (url) => (await fetchSuccessfully(url)).text();

/** A browser's WebSocket cannot send the Authorization header, so this one polls instead. */
export function openLiveSocket() {
  const socket = { close: () => clearInterval(interval) };
  const interval = setInterval(() => socket.onmessage(), POLL_INTERVAL_MS);
  return socket;
}

export function setNativeAppearance(appearance) {
  document.documentElement.style.colorScheme = appearance === 'system' ? 'light dark' : appearance;
}

export const tokenStore = {
  readToken: async () => localStorage.getItem('token'),
  writeToken: async (token) => localStorage.setItem('token', token),
  deleteToken: async () => localStorage.removeItem('token'),
};

const openPhotoCache = () => caches.open('photos');

export const photoFiles = {
  async findPhoto(photoKey) {
    const response = await (await openPhotoCache()).match(`/${photoKey}`);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  async downloadPhoto(photoKey, url) {
    const response = await fetchSuccessfully(url);
    await (await openPhotoCache()).put(`/${photoKey}`, response);
    return photoFiles.findPhoto(photoKey);
  },
  deletePhoto: async (photoKey) => (await openPhotoCache()).delete(`/${photoKey}`),
  async listPhotoKeys() {
    const requests = await (await openPhotoCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },
  async getUsedByteCount() {
    const responses = await (await openPhotoCache()).matchAll();
    return responses.reduce((sum, { headers }) => sum + Number(headers.get('content-length')), 0);
  },
  async getFreeByteCount() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
};

export const sharing = {
  shareText: async (text) => alert(text),
  async shareJsonFile(fileName, text) {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    link.click();
  },
  pickFile: async () => (await getDocumentAsync({ base64: false })).assets?.[0].file ?? null,
};
