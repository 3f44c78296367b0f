import * as v from 'valibot';
import { indexRecalls } from '../../domain/recallMatch';
import { FORMAT_VERSION, SnapshotSchema } from '../../domain/recordSchemas';
import { getCurrentTimestamp } from '../../utils/dates';
import { waitForDelay } from '../../utils/delay';
import { selectDataEpoch, selectIsOnboardingDone } from '../selectors/session';
import { selectIsSnapshotRefreshing, selectSnapshot } from '../selectors/snapshot';
import { toastShown } from '../slices/sessionSlice';
import { snapshotLoaded, snapshotRefreshChanged } from '../slices/snapshotSlice';
import { refreshConnectivity } from './connectivity';
import { fetchDataDate, getFreshDataDate } from './dataDate';
import { runWrite } from './persistence';

const INDEX_CHUNK_MS = 8;

const hasCheckInFlight = (state) => Object.values(state.scans.phases).includes('checking');

/** Yields between chunks so that the camera stays smooth, unless a check is waiting for the index. */
async function indexInChunks(recalls, getState) {
  const recallIndex = new Map();
  let chunkStartTime = performance.now();
  for (const recall of recalls) {
    indexRecalls([recall], recallIndex);
    if (performance.now() - chunkStartTime > INDEX_CHUNK_MS) {
      if (!hasCheckInFlight(getState())) await waitForDelay(0);
      chunkStartTime = performance.now();
    }
  }
  return recallIndex;
}

const activateSnapshot = (snapshot, byteCount, dataEpoch) => async (dispatch, getState) => {
  const recallIndex = await indexInChunks(snapshot.recalls, getState);
  if (selectDataEpoch(getState()) !== dataEpoch) return;
  dispatch(snapshotLoaded({ ...snapshot, byteCount, recallIndex }));
};

const readSnapshotFile =
  () =>
  async (dispatch, getState, { snapshotFile, logError }) => {
    const dataEpoch = selectDataEpoch(getState());
    try {
      const text = await snapshotFile.readText();
      if (text !== null) {
        const snapshot = v.parse(SnapshotSchema, JSON.parse(text));
        await dispatch(activateSnapshot(snapshot, text.length, dataEpoch));
        return;
      }
    } catch (error) {
      logError('readSnapshotFile', error);
    }
    dispatch(snapshotLoaded(null));
  };

/** Reads and indexes the snapshot file, once. A corrupt file counts as none. */
export const loadSnapshot =
  () =>
  (dispatch, _getState, { tasks }) => {
    tasks.snapshotLoad ??= dispatch(readSnapshotFile());
    return tasks.snapshotLoad;
  };

const downloadSnapshot =
  (dataDate, dataEpoch) =>
  async (dispatch, _getState, { recallClient, snapshotFile }) => {
    const recalls = await recallClient.fetchSnapshotRecalls();
    if (recalls.length === 0) throw new Error('The snapshot query matched no record');
    const fetchedAt = getCurrentTimestamp();
    const snapshot = { formatVersion: FORMAT_VERSION, dataDate, fetchedAt, recalls };
    const text = JSON.stringify(snapshot);
    // Used before it is written, so that a full disk hides no recall from this run of the app.
    await dispatch(activateSnapshot(snapshot, text.length, dataEpoch));
    await dispatch(runWrite(() => snapshotFile.writeText(text), dataEpoch));
  };

/**
 * Downloads the snapshot when the source's data date differs from it. A request by the user always
 * reads the date and downloads, and is the only kind that reports its outcome.
 */
export const refreshSnapshot =
  ({ isUserRequest = false } = {}) =>
  async (dispatch, getState, { logError }) => {
    if (!selectIsOnboardingDone(getState()) || selectIsSnapshotRefreshing(getState())) return;
    const dataEpoch = selectDataEpoch(getState());
    const isCurrent = () => selectDataEpoch(getState()) === dataEpoch;
    const reportOutcome = (tone, message) =>
      isUserRequest && isCurrent() && dispatch(toastShown(tone, message));

    dispatch(snapshotRefreshChanged(true));
    try {
      await dispatch(loadSnapshot());
      if (!(await dispatch(refreshConnectivity()))) {
        reportOutcome('error', 'Refreshing needs a connection.');
        return;
      }
      const knownDate = isUserRequest ? null : getFreshDataDate(getState());
      const dataDate = knownDate ?? (await dispatch(fetchDataDate()));
      if (isCurrent() && (isUserRequest || dataDate !== selectSnapshot(getState())?.dataDate)) {
        await dispatch(downloadSnapshot(dataDate, dataEpoch));
      }
      reportOutcome('success', 'The recall list is up to date.');
    } catch (error) {
      logError('refreshSnapshot', error);
      reportOutcome(
        'error',
        'Couldn’t refresh the recall list. Check your connection and free space.',
      );
    } finally {
      if (isCurrent()) dispatch(snapshotRefreshChanged(false));
    }
  };
