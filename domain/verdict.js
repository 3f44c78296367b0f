import { STALE_RESULT_AGE_MS } from '../constants/limits';
import { compareLatestFirst, removeDuplicatesBy } from '../utils/collections';
import { getStoreItemNumber } from './barcode';
import { getRecallNumber, sortRecallsByUrgency } from './recall';

export const isStale = (timestamp, now) => now - Date.parse(timestamp) > STALE_RESULT_AGE_MS;

/** Returns the most recently fetched copy of each recall, most urgent first. */
export function mergeRecalls(...recallLists) {
  const latestFirst = recallLists
    .flat()
    .sort((first, second) => compareLatestFirst(first.fetchedAt, second.fetchedAt));
  return sortRecallsByUrgency(removeDuplicatesBy(latestFirst, getRecallNumber));
}

/**
 * Returns the recall numbers of an earlier verdict that still count after a new online check.
 * No query finds some printed forms, so a match stands after its report has left the snapshot.
 * A store label's match does not: it ends with the recall.
 */
export const listLastingRecallNumbers = (gtin, previousVerdict) =>
  getStoreItemNumber(gtin) ? [] : (previousVerdict?.matchedRecallNumbers ?? []);

/**
 * Decides what Result shows: checking, failed, needsConnection, red or green.
 * `checkPhase` is checking, failed or offline, or undefined when the stored result is to be shown.
 * `snapshotMatches` is null until the snapshot file has been read.
 */
export function getOutcome({ checkPhase, latestVerdict, snapshotMatches, isOnline }) {
  if (checkPhase === 'checking' || checkPhase === 'failed') return checkPhase;
  if (latestVerdict?.verdict === 'red' || snapshotMatches?.length > 0) return 'red';
  if (snapshotMatches === null) return 'checking';
  if (latestVerdict) return 'green';
  return checkPhase === 'offline' || !isOnline ? 'needsConnection' : 'failed';
}
