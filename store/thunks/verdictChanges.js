import { addCheck, createCheck, findLatestVerdict } from '../../domain/checkHistory';
import { getRecallNumber } from '../../domain/recall';
import { listLastingRecallNumbers, mergeRecalls } from '../../domain/verdict';
import { indexBy, removeDuplicates } from '../../utils/collections';
import { getCurrentTimestamp } from '../../utils/dates';
import { findSnapshotMatches, selectSnapshot } from '../selectors/snapshot';

/**
 * Returns the record changes that add one verdict for each GTIN in `recallsByGtin`. A verdict is
 * taken over those recalls, the snapshot and the barcode's earlier matches together.
 */
export function buildVerdictChanges(state, recallsByGtin, { trigger, sourceUpdatedAt, createId }) {
  const changes = { recalls: {}, checks: {} };
  for (const [gtin, foundRecalls] of Object.entries(recallsByGtin)) {
    const history = state.records.checks[gtin];
    const recalls = mergeRecalls(foundRecalls, findSnapshotMatches(selectSnapshot(state), gtin));
    const check = createCheck({
      id: createId(),
      barcode: gtin,
      checkedAt: getCurrentTimestamp(),
      trigger,
      sourceUpdatedAt,
      recallNumbers: removeDuplicates([
        ...recalls.map(getRecallNumber),
        ...listLastingRecallNumbers(gtin, findLatestVerdict(history)),
      ]),
    });
    Object.assign(changes.recalls, indexBy(recalls, 'recallNumber'));
    changes.checks[gtin] = addCheck(history, check);
  }
  return changes;
}
