import { selectItems } from '../selectors/pantry';
import { runWrite } from './persistence';

/** Deletes those of `fileNames` that no item refers to. The next launch repeats a failed deletion. */
export const deleteUnreferencedPhotos =
  (fileNames) =>
  async (dispatch, getState, { photoStorage, logError }) => {
    if (fileNames.length === 0) return;
    try {
      await dispatch(
        runWrite(() => {
          const referencedNames = new Set(
            selectItems(getState()).flatMap((item) => item.photoPaths),
          );
          fileNames.filter((name) => !referencedNames.has(name)).forEach(photoStorage.deletePhoto);
        }),
      );
    } catch (error) {
      logError('deletePhoto', error);
    }
  };
