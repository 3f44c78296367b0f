import { createSelector } from '@reduxjs/toolkit';
import { groupRecallsByEvent } from '../../domain/recall';
import { findMatchingRecalls } from '../../domain/recallMatch';

export const selectSnapshot = (state) => state.snapshot.current;
export const selectIsSnapshotLoaded = (state) => state.snapshot.isLoaded;
export const selectIsSnapshotRefreshing = (state) => state.snapshot.isRefreshing;

export const findSnapshotMatches = (snapshot, gtin) =>
  snapshot && gtin ? findMatchingRecalls(snapshot.recallIndex, gtin) : [];

export const selectLatestRecallEvents = createSelector([selectSnapshot], (snapshot) =>
  groupRecallsByEvent(snapshot?.recalls ?? []),
);
