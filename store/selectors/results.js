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

/** Returns every recall that the phone knows to list `gtin`: stored matches and the snapshot's. */
export const selectKnownRecalls = createSelector(
  [selectHistory, selectStoredRecalls, selectSnapshot, (_state, gtin) => gtin],
  (history, storedRecalls, snapshot, gtin) =>
    mergeRecalls(
      lookUpRecalls(findLatestVerdict(history)?.matchedRecallNumbers ?? [], storedRecalls),
      findSnapshotMatches(snapshot, gtin),
    ),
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
      verdictCheckId: latestVerdict?.id ?? null,
      checkedAt: isFromSnapshot ? snapshot.fetchedAt : (latestVerdict?.checkedAt ?? null),
      dataDate: isFromSnapshot ? snapshot.dataDate : (latestVerdict?.sourceUpdatedAt ?? null),
    };
  },
);

/** Returns one entry per scanned barcode, latest scan first. */
export const selectRecentScans = createSelector(
  [(state) => state.records.checks, (state) => state.records.products, selectSnapshot],
  (checks, products, snapshot) =>
    Object.entries(checks)
      .filter(([, history]) => findLatestScan(history))
      .map(([gtin, history]) => ({
        barcode: getStoredBarcode(gtin, products[gtin]),
        product: products[gtin],
        scannedAt: findLatestScan(history).checkedAt,
        status:
          findSnapshotMatches(snapshot, gtin).length > 0
            ? 'red'
            : (findLatestVerdict(history)?.verdict ?? 'unchecked'),
      }))
      .sort((first, second) => compareLatestFirst(first.scannedAt, second.scannedAt)),
);
