import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  shareText: (text) => Share.share({ message: text }),

  async shareJsonFile(fileName, text) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  /** Resolves to `{ size, text() }`, or to null if the user cancels. */
  async pickFile() {
    // Any type is allowed: mail and chat apps often save JSON as application/octet-stream.
    const { canceled, assets } = await getDocumentAsync();
    return canceled ? null : new File(assets[0].uri);
  },
};
