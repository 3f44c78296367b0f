import { createSlice } from '@reduxjs/toolkit';
import { allDataDeleted } from './actions';

// `phases` maps a GTIN to checking, failed or offline. A successful check leaves no phase.
const initialState = { phases: {}, reservedGtins: [] };

export const scansSlice = createSlice({
  name: 'scans',
  initialState,
  reducers: {
    checkStarted(scans, { payload: { gtin, usesFreeScan } }) {
      scans.phases[gtin] = 'checking';
      if (usesFreeScan) scans.reservedGtins.push(gtin);
    },
    checkEnded(scans, { payload: { gtin, phase } }) {
      scans.phases[gtin] = phase;
      scans.reservedGtins = scans.reservedGtins.filter((reservedGtin) => reservedGtin !== gtin);
    },
    storedResultOpened(scans, { payload: gtin }) {
      if (scans.phases[gtin] !== 'checking') delete scans.phases[gtin];
    },
  },
  extraReducers: (builder) => builder.addCase(allDataDeleted, () => initialState),
});

export const { checkStarted, checkEnded, storedResultOpened } = scansSlice.actions;
