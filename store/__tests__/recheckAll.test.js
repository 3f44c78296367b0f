import { MINUTE_MS } from '../../constants/limits';
import {
  buildBarcode,
  buildItem,
  buildReport,
  buildReportFor,
  CLEAN_BARCODE,
} from '../../test/builders';
import {
  launchOnboardedStore,
  launchStore,
  runThunk,
  scanBarcode,
  settleTasks,
} from '../../test/storeActions';
import { createPhone } from '../../test/storeHarness';
import { selectPantryEntries } from '../selectors/pantry';
import { selectResult } from '../selectors/results';
import { selectNextRecheckTime, selectRecheckSummary } from '../selectors/session';
import { deleteAllData } from '../thunks/deleteAllData';
import { recheckAll } from '../thunks/recheckAll';

const buildItems = (count) =>
  Array.from({ length: count }, (_, index) => buildItem({ barcode: buildBarcode(index).gtin }));
const countStatus = (store, status) =>
  selectPantryEntries(store.getState()).filter((entry) => entry.status === status).length;

async function launchWithItems(items) {
  const phone = createPhone([buildReport()]);
  const store = await launchOnboardedStore(phone, items);
  phone.openFda.requests = [];
  return { phone, store, openFda: phone.openFda };
}

/** Lets the first batch succeed, and answers every later request with `fault`. */
async function runUntilFault(fault) {
  const context = await launchWithItems(buildItems(20));
  context.openFda.fault = () => context.openFda.requests.length > 1 && fault;
  await runThunk(context.store, recheckAll());
  return context;
}

test('items that share a barcode are checked together, and consumed ones not at all', async () => {
  const { gtin } = CLEAN_BARCODE;
  const consumedItem = buildItem({
    barcode: buildBarcode(1).gtin,
    consumedAt: '2027-01-12T00:00:00.000Z',
  });
  const { store } = await launchWithItems([
    buildItem({ barcode: gtin }),
    buildItem({ barcode: gtin }),
    consumedItem,
  ]);
  await runThunk(store, recheckAll());
  expect(store.getState().records.checks).toEqual({
    [gtin]: [expect.objectContaining({ trigger: 'recheckAll' })],
  });
});

test('no minute holds more than 40 requests, retries included', async () => {
  const { store, openFda } = await launchWithItems(buildItems(400));
  openFda.fault = () => openFda.requests.length % 10 === 1 && 'rateLimit';
  await runThunk(store, recheckAll(), 3 * MINUTE_MS);
  const times = openFda.requests.map(({ time }) => time);

  expect(countStatus(store, 'green')).toBe(400);
  expect(times.length).toBeGreaterThan(40);
  expect(Math.min(...times.slice(40).map((time, index) => time - times[index]))).toBeGreaterThan(
    MINUTE_MS,
  );
});

test('a scan does not wait behind the rate limit', async () => {
  const { store } = await launchWithItems(buildItems(400));
  store.dispatch(recheckAll());
  await settleTasks(1000);
  await scanBarcode(store, CLEAN_BARCODE);
  expect(selectResult(store.getState(), CLEAN_BARCODE.gtin).outcome).toBe('green');
  expect(selectRecheckSummary(store.getState())).toBeNull();
});

test.each([
  ['serverError', 'requestFailed'],
  ['rateLimit', 'rateLimited'],
])(
  '%s stops the run, keeps what finished and turns nothing else green',
  async (fault, stopReason) => {
    const { store } = await runUntilFault(fault);
    expect(selectRecheckSummary(store.getState())).toMatchObject({
      stopReason,
      checkedCount: 8,
      uncheckedCount: 12,
    });
    expect([countStatus(store, 'green'), countStatus(store, 'unchecked')]).toEqual([8, 12]);
  },
);

test('a stopped run does not start the interval', async () => {
  const { store } = await runUntilFault('serverError');
  expect(selectNextRecheckTime(store.getState())).toBeNull();
});

test('the next run, also after a restart, checks only the barcodes not reached', async () => {
  const { phone, openFda } = await runUntilFault('serverError');
  openFda.fault = null;
  const store = await launchStore(phone);
  await runThunk(store, recheckAll());
  expect(Object.values(store.getState().records.checks).map((history) => history.length)).toEqual(
    Array(20).fill(1),
  );
});

test('a full disk stops the run, and still shows what turned red', async () => {
  const { phone, store, openFda } = await launchWithItems(buildItems(1));
  openFda.publishReport(buildReportFor(buildBarcode(0)));
  phone.keyValueStore.remainingWriteCount = 0;
  await runThunk(store, recheckAll());
  expect(selectRecheckSummary(store.getState())).toMatchObject({
    stopReason: 'saveFailed',
    recalledCount: 1,
  });
});

test('Delete all data ends the run, with no further request or write', async () => {
  const { phone, store, openFda } = await launchWithItems(buildItems(20));
  openFda.latencyMs = 1000;
  store.dispatch(recheckAll());
  await settleTasks(500);
  await runThunk(store, deleteAllData());
  expect([openFda.requests.length, phone.keyValueStore.values.size]).toEqual([1, 0]);
});
