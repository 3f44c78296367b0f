import { formatCount } from '../../utils/format';
import { selectSettings, selectUnreadableCount } from '../selectors/session';
import { clockTicked, toastShown } from '../slices/sessionSlice';
import { refreshConnectivity } from './connectivity';
import { refreshEntitlement } from './entitlement';
import { evictUnreferencedRecalls, loadRecords, saveRecords } from './persistence';
import { deleteUnreferencedPhotos } from './photos';
import { loadSnapshot, refreshSnapshot } from './snapshot';

/** Runs at launch and on each return to the foreground. The screens never wait for it. */
export const resumeApp = () => (dispatch) => {
  dispatch(clockTicked());
  return Promise.all([
    dispatch(refreshConnectivity()),
    dispatch(refreshEntitlement()),
    dispatch(refreshSnapshot()),
  ]);
};

const deleteLeftovers =
  () =>
  async (dispatch, _getState, { photoStorage, fileSharing, logError }) => {
    await dispatch(evictUnreferencedRecalls());
    try {
      photoStorage.deletePickerCache();
      fileSharing.deleteExportFiles();
      await dispatch(deleteUnreferencedPhotos(photoStorage.listPhotos()));
    } catch (error) {
      logError('deleteLeftovers', error);
    }
  };

export const launchApp = () => async (dispatch, getState) => {
  if (!(await dispatch(loadRecords()))) return;
  const unreadableCount = selectUnreadableCount(getState());
  if (unreadableCount > 0) {
    const message = `${formatCount(unreadableCount, 'saved record')} couldn’t be read. See Settings.`;
    dispatch(toastShown('error', message));
  }
  await Promise.all([
    dispatch(loadSnapshot()),
    dispatch(resumeApp()),
    // An unreadable record may refer to any photo or recall, so nothing is a leftover then.
    unreadableCount === 0 && dispatch(deleteLeftovers()),
  ]);
};

export const completeOnboarding = () => async (dispatch, getState) => {
  const buildChanges = () => ({
    app: { settings: { ...selectSettings(getState()), onboardingDone: true } },
  });
  await dispatch(saveRecords(buildChanges, { subject: 'your setup', keepInMemory: true }));
  dispatch(refreshSnapshot());
};
