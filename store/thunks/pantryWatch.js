import { findLatestVerdict } from '../../domain/checkHistory';
import { selectPantryGtins } from '../selectors/pantry';
import { findSnapshotMatches, selectSnapshot } from '../selectors/snapshot';
import { saveRecords } from './persistence';
import { buildVerdictChanges } from './verdictChanges';

/** Returns `{ [gtin]: recalls }` for the pantry barcodes with a match that their verdict lacks. */
function findNewMatches(state) {
  const entries = selectPantryGtins(state)
    .map((gtin) => [gtin, findSnapshotMatches(selectSnapshot(state), gtin)])
    .filter(([gtin, recalls]) => {
      const knownNumbers = findLatestVerdict(state.records.checks[gtin])?.matchedRecallNumbers;
      return recalls.some((recall) => !knownNumbers?.includes(recall.recallNumber));
    });
  return Object.fromEntries(entries);
}

/** Only a match adds a check: the snapshot is partial, so it cannot turn an item green. */
export const checkPantryAgainstSnapshot =
  () =>
  (dispatch, getState, { createId }) =>
    dispatch(
      saveRecords(
        () =>
          buildVerdictChanges(getState(), findNewMatches(getState()), {
            trigger: 'snapshot',
            sourceUpdatedAt: selectSnapshot(getState())?.dataDate,
            createId,
          }),
        { subject: 'a new recall in your pantry', keepInMemory: true },
      ),
    );

/** Options for the listener middleware. */
export const pantryWatchListener = {
  predicate: (_action, state, previousState) =>
    selectSnapshot(state) !== null &&
    (selectSnapshot(state) !== selectSnapshot(previousState) ||
      (state.records.items !== previousState.records.items &&
        selectPantryGtins(previousState) !== selectPantryGtins(state))),
  effect: (_action, { dispatch }) => dispatch(checkPantryAgainstSnapshot()),
};
