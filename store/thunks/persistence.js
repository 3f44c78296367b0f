import { listReferencedRecallNumbers } from '../../domain/recallReferences';
import { NewerFormatError } from '../../services/storage';
import { selectDataEpoch, selectLoadStatus } from '../selectors/session';
import { recordsChanged, recordsLoaded } from '../slices/recordsSlice';
import { loadFailed, toastShown } from '../slices/sessionSlice';

/** Loads the stored records unless they are loaded, and resolves to whether they are. */
export const loadRecords =
  () =>
  async (dispatch, getState, { storage, tasks, logError }) => {
    const isLoaded = () => selectLoadStatus(getState()) === 'loaded';
    if (isLoaded()) return true;
    await tasks.writeMutex.runExclusive(async () => {
      if (isLoaded()) return;
      try {
        dispatch(recordsLoaded(await storage.loadRecords()));
      } catch (error) {
        logError('loadRecords', error);
        dispatch(loadFailed(error instanceof NewerFormatError ? 'newerFormat' : 'failed'));
      }
    });
    return isLoaded();
  };

/**
 * Runs `write` after the writes before it, and resolves to its result. It is skipped, with the
 * result false, when the records did not load or all data was deleted since `dataEpoch`.
 */
export const runWrite =
  (write, dataEpoch) =>
  (_dispatch, getState, { tasks }) => {
    const expectedEpoch = dataEpoch ?? selectDataEpoch(getState());
    return tasks.writeMutex.runExclusive(() => {
      const state = getState();
      const mayWrite =
        selectLoadStatus(state) === 'loaded' && selectDataEpoch(state) === expectedEpoch;
      return mayWrite && write();
    });
  };

/**
 * Writes the changes that `buildChanges(records)` returns, then applies them to the store.
 * Resolves to whether they were written.
 *
 * - `subject` names them in the failure toast; without it a failure is only logged.
 * - `keepInMemory` applies them even when the write fails: a full disk must not hide a verdict.
 * - `dataEpoch` is required after any wait; see `runWrite`.
 */
export const saveRecords =
  (buildChanges, { subject, keepInMemory = false, dataEpoch } = {}) =>
  (dispatch, getState, { storage, logError }) => {
    async function writeChanges() {
      const changes = buildChanges(getState().records);
      let isWritten = true;
      try {
        await storage.writeChanges(changes);
      } catch (error) {
        isWritten = false;
        logError('saveRecords', error);
        if (subject) {
          dispatch(
            toastShown('error', `Couldn’t save ${subject}. Your phone may be out of space.`),
          );
        }
      }
      if (isWritten || keepInMemory) dispatch(recordsChanged(changes));
      return isWritten;
    }
    return dispatch(runWrite(writeChanges, dataEpoch));
  };

export const evictUnreferencedRecalls = () =>
  saveRecords((records) => {
    const referencedNumbers = listReferencedRecallNumbers(records);
    const evictedEntries = Object.keys(records.recalls)
      .filter((recallNumber) => !referencedNumbers.has(recallNumber))
      .map((recallNumber) => [recallNumber, null]);
    return { recalls: Object.fromEntries(evictedEntries) };
  });
