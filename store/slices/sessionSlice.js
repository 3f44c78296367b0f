import { createSlice } from '@reduxjs/toolkit';
import { allDataDeleted } from './actions';
import { recordsLoaded } from './recordsSlice';

export const sessionSlice = createSlice({
  name: 'session',
  initialState: () => ({
    loadStatus: 'loading', // Or loaded, failed, newerFormat.
    unreadableCount: 0,
    // Counts "Delete all data". Work that started under an earlier value may not write.
    dataEpoch: 0,
    now: Date.now(),
    isOnline: true,
    toast: null,
  }),
  reducers: {
    loadFailed(session, { payload: loadStatus }) {
      session.loadStatus = loadStatus;
    },
    clockTicked: {
      prepare: () => ({ payload: Date.now() }),
      reducer(session, { payload: now }) {
        session.now = now;
      },
    },
    connectivityChanged(session, { payload: isOnline }) {
      session.isOnline = isOnline;
    },
    toastShown: {
      prepare: (tone, message) => ({ payload: { tone, message } }),
      reducer(session, { payload: toast }) {
        session.toast = toast;
      },
    },
    toastDismissed(session) {
      session.toast = null;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(recordsLoaded, (session, { payload }) => {
        session.loadStatus = 'loaded';
        session.unreadableCount = payload.unreadableCount;
      })
      .addCase(allDataDeleted, (session) => {
        session.dataEpoch += 1;
        session.unreadableCount = 0;
      }),
});

export const { loadFailed, clockTicked, connectivityChanged, toastShown, toastDismissed } =
  sessionSlice.actions;
