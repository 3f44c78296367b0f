import { createSelector } from '@reduxjs/toolkit';
import { findLatestScan, findLatestVerdict } from '../../domain/checkHistory';
import { getStoredBarcode } from '../../domain/product';
import { lookUpRecalls } from '../../domain/recallReferences';
import { getOutcome, mergeRecalls } from '../../domain/verdict';
import { compareLatestFirst } from '../../utils/collections';
import { selectIsOnline } from './session';
import { findSnapshotMatches, selectIsSnapshotLoaded, selectSnapshot } from './snapshot';

export const selectStoredRecalls = (state) => state.records.recalls;
export const selectProduct = (state, gtin) => state.records.products[gtin];
export const selectHistory = (state, gtin) => state.records.checks[gtin];
export const selectCheckPhase = (state, gtin) => state.scans.phases[gtin];

const listKnownRecalls = (history, storedRecalls, snapshot, gtin) =>
  mergeRecalls(
    lookUpRecalls(findLatestVerdict(history)?.matchedRecallNumbers ?? [], storedRecalls),
    findSnapshotMatches(snapshot, gtin),
  );

/** Returns every recall that the phone knows to list `gtin`: stored matches and the snapshot's. */
export const selectKnownRecalls = createSelector(
  [selectHistory, selectStoredRecalls, selectSnapshot, (_state, gtin) => gtin],
  listKnownRecalls,
);

/** Returns what Result shows for `gtin`. `checkedAt` and `dataDate` are null without a verdict. */
export const selectResult = createSelector(
  [
    selectHistory,
    selectCheckPhase,
    selectKnownRecalls,
    selectStoredRecalls,
    selectSnapshot,
    selectIsSnapshotLoaded,
    selectIsOnline,
    (_state, gtin) => gtin,
  ],
  (history, checkPhase, recalls, storedRecalls, snapshot, isSnapshotLoaded, isOnline, gtin) => {
    const latestVerdict = findLatestVerdict(history);
    const snapshotMatches = isSnapshotLoaded ? findSnapshotMatches(snapshot, gtin) : null;
    const isFromSnapshot = snapshotMatches?.length > 0 && latestVerdict?.verdict !== 'red';
    return {
      outcome: getOutcome({ checkPhase, latestVerdict, snapshotMatches, isOnline }),
      isOffline: checkPhase === 'offline' || !isOnline,
      recalls,
      similarRecalls: lookUpRecalls(latestVerdict?.nameMatchRecallNumbers ?? [], storedRecalls),
      checkedAt: isFromSnapshot ? snapshot.fetchedAt : (latestVerdict?.checkedAt ?? null),
      dataDate: isFromSnapshot ? snapshot.dataDate : (latestVerdict?.sourceUpdatedAt ?? null),
    };
  },
);

function createRecentScan(gtin, { checks, products, recalls }, snapshot) {
  const history = checks[gtin];
  const [recall] = listKnownRecalls(history, recalls, snapshot, gtin);
  return {
    barcode: getStoredBarcode(gtin, products[gtin]),
    product: products[gtin],
    recall,
    scannedAt: findLatestScan(history).checkedAt,
    status: recall ? 'red' : (findLatestVerdict(history)?.verdict ?? 'unchecked'),
  };
}

/** Returns one entry per scanned barcode, latest scan first. `recall` is its most urgent one. */
export const selectRecentScans = createSelector(
  [(state) => state.records, selectSnapshot],
  (records, snapshot) =>
    Object.keys(records.checks)
      .filter((gtin) => findLatestScan(records.checks[gtin]))
      .map((gtin) => createRecentScan(gtin, records, snapshot))
      .sort((first, second) => compareLatestFirst(first.scannedAt, second.scannedAt)),
);
