import { startCheck } from '../store/thunks/checkBarcode';
import { indexBy } from '../utils/collections';
import { ONBOARDED_RECORDS } from './storeHarness';

// Longer than a timeout with its retry.
const SETTLE_TIME_MS = 25000;

export const settleTasks = (durationMs = SETTLE_TIME_MS) =>
  jest.advanceTimersByTimeAsync(durationMs);

export async function launchStore(phone, serviceOverrides) {
  const store = phone.startStore(serviceOverrides);
  await settleTasks();
  return store;
}

export async function launchOnboardedStore(phone, items = []) {
  await phone.writeRecords({ ...ONBOARDED_RECORDS, items: indexBy(items, 'id') });
  return launchStore(phone);
}

/** Dispatches `thunk`, lets everything it starts finish, and resolves to its result. */
export async function runThunk(store, thunk, durationMs) {
  const result = store.dispatch(thunk);
  await settleTasks(durationMs);
  return result;
}

export const scanBarcode = (store, barcode) => runThunk(store, startCheck(barcode, 'scan'));

/** Returns an ItemFormSchema output. */
export const buildItemValues = (fields) => ({
  name: 'Rolled Oats',
  brand: null,
  barcode: null,
  priceCents: null,
  quantity: 1,
  purchaseDate: null,
  store: null,
  notes: null,
  photoPaths: [],
  ...fields,
});

/** Returns `[promise, resolve]`, for holding a response until a test releases it. */
export function createDeferred() {
  let resolvePromise;
  const promise = new Promise((resolve) => {
    resolvePromise = resolve;
  });
  return [promise, resolvePromise];
}
