import { allDataDeleted } from '../slices/actions';
import { toastShown } from '../slices/sessionSlice';
import { cancelRecheckAll } from './recheckAll';

export const deleteAllData =
  () =>
  (dispatch, _getState, { storage, photoStorage, snapshotFile, fileSharing, tasks, logError }) => {
    dispatch(cancelRecheckAll());
    return tasks.writeMutex.runExclusive(async () => {
      try {
        // Files go first: if one cannot be deleted, the records remain and the user can try again.
        snapshotFile.deleteFile();
        fileSharing.deleteExportFiles();
        photoStorage.deletePickerCache();
        photoStorage.listPhotos().forEach(photoStorage.deletePhoto);
        await storage.deleteAllRecords();
        dispatch(allDataDeleted());
      } catch (error) {
        logError('deleteAllData', error);
        dispatch(toastShown('error', 'Couldn’t delete everything. Try again.'));
      }
    });
  };
