import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { MINUTE_MS, RECHECK_ALL_REQUESTS_PER_MINUTE } from '../constants/limits';
import { createRateLimiter } from '../services/rateLimiter';
import { recheckSlice } from './slices/recheckSlice';
import { recordsSlice } from './slices/recordsSlice';
import { scansSlice } from './slices/scansSlice';
import { sessionSlice } from './slices/sessionSlice';
import { snapshotSlice } from './slices/snapshotSlice';
import { pantryWatchListener } from './thunks/pantryWatch';

export function createAppStore(services) {
  // What thunks share besides the state.
  const tasks = {
    writeMutex: new Mutex(),
    recheckLimiter: createRateLimiter(RECHECK_ALL_REQUESTS_PER_MINUTE, MINUTE_MS),
    recheckController: null,
    snapshotLoad: null,
  };
  const listenerMiddleware = createListenerMiddleware();
  listenerMiddleware.startListening(pantryWatchListener);

  return configureStore({
    reducer: combineSlices(recordsSlice, sessionSlice, scansSlice, recheckSlice, snapshotSlice),
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: { ...services, tasks } },
        // Both checks walk every record on each action, and the snapshot's index is a Map.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listenerMiddleware.middleware),
  });
}
