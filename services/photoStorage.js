import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { deleteIfPresent, ensureDirectory } from './fileSystem';
import { pickPhoto } from './photoPicker';

// The picker's copy of a photo still has its location data.
const PICKER_CACHE_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

/** Photos are known by file name: the document directory's path changes between iOS updates. */
export function createPhotoStorage(namespace) {
  const getDirectory = () => new Directory(Paths.document, namespace, 'photos');

  function deletePickerCache() {
    for (const name of PICKER_CACHE_DIRECTORY_NAMES) {
      deleteIfPresent(new Directory(Paths.cache, name));
    }
  }

  return {
    /** `source` is camera or library. Resolves to the file name, or null when cancelled. */
    async addPhoto(source) {
      try {
        const uri = await pickPhoto(source);
        if (!uri) return null;
        const fileName = `${randomUUID()}.jpg`;
        await new File(uri).move(new File(ensureDirectory(getDirectory()), fileName));
        return fileName;
      } finally {
        deletePickerCache();
      }
    },

    getPhotoUri: (fileName) => new File(getDirectory(), fileName).uri,

    listPhotos: () => (getDirectory().exists ? getDirectory().list() : []).map(({ name }) => name),

    deletePhoto: (fileName) => deleteIfPresent(new File(getDirectory(), fileName)),

    deletePickerCache,
  };
}
