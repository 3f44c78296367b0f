import { createSlice } from '@reduxjs/toolkit';
import { allDataDeleted } from './actions';

// `progress` is `{ checkedCount, totalCount }` in items while Recheck all runs.
const initialState = { progress: null, summary: null };

export const recheckSlice = createSlice({
  name: 'recheck',
  initialState,
  reducers: {
    recheckProgressed: (_recheck, { payload: progress }) => ({ progress, summary: null }),
    recheckEnded: (_recheck, { payload: summary }) => ({ progress: null, summary }),
    recheckSummaryDismissed: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => initialState),
});

export const { recheckProgressed, recheckEnded, recheckSummaryDismissed } = recheckSlice.actions;
