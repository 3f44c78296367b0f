import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent, ensureDirectory } from './fileSystem';

const FILE_NAME = 'recalls.json';

export function createSnapshotFile(namespace) {
  const getDirectory = () => new Directory(Paths.document, namespace, 'snapshot');

  return {
    /** Resolves to null when there is no file. */
    async readText() {
      const file = new File(getDirectory(), FILE_NAME);
      return file.exists ? file.text() : null;
    },

    /** The previous file stays in place until the new one is complete. */
    async writeText(text) {
      const directory = ensureDirectory(getDirectory());
      const getPartialFile = () => new File(directory, `${FILE_NAME}.partial`);
      try {
        getPartialFile().write(text);
        await getPartialFile().move(new File(directory, FILE_NAME), { overwrite: true });
      } finally {
        deleteIfPresent(getPartialFile());
      }
    },

    deleteFile: () => deleteIfPresent(getDirectory()),
  };
}
