import { MAX_CHECKS_PER_BARCODE } from '../constants/limits';
import { compareLatestFirst, removeDuplicatesBy } from '../utils/collections';

/*
 * A history is the ScanChecks of one barcode, latest first. Its order is that of insertion, not
 * of `checkedAt`, so that a change of the device clock cannot bring back an earlier verdict.
 */

const isUserScan = (check) => check.trigger === 'scan' || check.trigger === 'recheck';

/** Returns the latest red or green check. */
export const findLatestVerdict = (history = []) =>
  history.find((check) => check.verdict !== 'unknown');

export const findLatestScan = (history) => history.find(isUserScan);

export const compareByCheckTime = (first, second) =>
  compareLatestFirst(first.checkedAt, second.checkedAt);

/** `recallNumbers` is null for a check that failed or was made offline. */
export function createCheck({ recallNumbers, offline = false, sourceUpdatedAt = null, ...fields }) {
  const isRed = recallNumbers?.length > 0;
  const verdict = isRed ? 'red' : 'green';
  return {
    ...fields,
    verdict: recallNumbers ? verdict : 'unknown',
    matchedRecallNumbers: recallNumbers ?? [],
    nameMatchRecallNumbers: [],
    matchMethod: isRed ? 'code' : 'none',
    offline,
    sourceUpdatedAt,
  };
}

/** The latest verdict and the latest scan are kept, however many checks follow them. */
function trimHistory(history) {
  const requiredChecks = [findLatestVerdict(history), findLatestScan(history)].filter(Boolean);
  const keptChecks = [...new Set([...requiredChecks, ...history])].slice(0, MAX_CHECKS_PER_BARCODE);
  return history.filter((check) => keptChecks.includes(check));
}

/** A green check inherits the similar recalls of the last one until its own search answers. */
export function addCheck(history = [], check) {
  const nameMatchRecallNumbers =
    check.verdict === 'green' ? (findLatestVerdict(history)?.nameMatchRecallNumbers ?? []) : [];
  return trimHistory([{ ...check, nameMatchRecallNumbers }, ...history]);
}

export const updateCheck = (history, checkId, fields) =>
  history.map((check) => (check.id === checkId ? { ...check, ...fields } : check));

/** When only one history ends in red, that check stays the latest: a known recall outranks green. */
export function mergeHistories(localHistory, importedHistory) {
  const redVerdicts = [localHistory, importedHistory]
    .map(findLatestVerdict)
    .filter((check) => check?.verdict === 'red');
  const checks = removeDuplicatesBy([...localHistory, ...importedHistory], (check) => check.id);
  checks.sort(compareByCheckTime);
  if (redVerdicts.length === 0 || findLatestVerdict(checks).verdict === 'red') {
    return trimHistory(checks);
  }
  return trimHistory(removeDuplicatesBy([...redVerdicts, ...checks], (check) => check.id));
}
