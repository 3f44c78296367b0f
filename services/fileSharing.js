import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deleteIfPresent, ensureDirectory } from './fileSystem';

const getExportDirectory = () => new Directory(Paths.cache, 'exports');

export const fileSharing = {
  /** The file outlives the call, because the receiving app may read it later. */
  async shareJsonFile(fileName, text) {
    const file = new File(ensureDirectory(getExportDirectory()), fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  /**
   * Resolves to `{ byteCount, readText, release }`, or null when cancelled. Any file type is
   * offered, since mail and chat apps often save JSON under another one.
   */
  async pickFile() {
    const { canceled, result: file } = await File.pickFileAsync({ multipleFiles: false });
    if (canceled) return null;
    return {
      byteCount: file.size,
      readText: () => file.text(),
      // iOS hands over a temporary copy; Android hands over the user's own document.
      release: async () => Platform.OS === 'ios' && deleteIfPresent(file),
    };
  },

  deleteExportFiles: () => deleteIfPresent(getExportDirectory()),
};
