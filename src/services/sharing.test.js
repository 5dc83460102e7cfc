import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shareText passes the text as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await sharing.shareText('Negroni');
  expect(share).toHaveBeenCalledWith({ message: 'Negroni' });
});

test('shareJsonFile shares a file URI with the file name and the JSON type', async () => {
  await sharing.shareJsonFile('backup.json', '{}');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/backup\.json$/), {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
});

test('shareJsonFile replaces an earlier file of the same name', async () => {
  await sharing.shareJsonFile('backup.json', '[1, 2]');
  await sharing.shareJsonFile('backup.json', '[3]');
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).text()).toBe('[3]');
});

describe('pickFile', () => {
  function pickFileWithText(text) {
    // The picker copies the document to the cache directory.
    const copiedFile = new File(Paths.cache, 'picked.json');
    copiedFile.write(text);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copiedFile.uri }] });
    return sharing.pickFile();
  }

  test('gives the text of the document', async () => {
    const file = await pickFileWithText('Carré');
    expect(await file.text()).toBe('Carré');
  });

  test('gives the size in bytes even if the document provider reports none', async () => {
    const file = await pickFileWithText('Carré');
    expect(file.size).toBe(6);
  });

  test('resolves to null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await sharing.pickFile()).toBeNull();
  });
});
