import { createSlice } from '@reduxjs/toolkit';
import { allDataDeleted } from './actions';

// `current` is `{ dataDate, fetchedAt, byteCount, recalls, recallIndex }`, or null.
const initialState = { current: null, isLoaded: false, isRefreshing: false };

export const snapshotSlice = createSlice({
  name: 'snapshot',
  initialState,
  reducers: {
    snapshotLoaded(snapshot, { payload }) {
      // Frozen for the reason given in recordsSlice.
      snapshot.current = Object.freeze(payload);
      snapshot.isLoaded = true;
    },
    snapshotRefreshChanged(snapshot, { payload: isRefreshing }) {
      snapshot.isRefreshing = isRefreshing;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(allDataDeleted, () => ({ ...initialState, isLoaded: true })),
});

export const { snapshotLoaded, snapshotRefreshChanged } = snapshotSlice.actions;
