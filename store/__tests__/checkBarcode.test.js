import { HOUR_MS } from '../../constants/limits';
import {
  buildBarcode,
  buildReport,
  buildReportFor,
  CLEAN_BARCODE,
  RECALLED_BARCODE,
} from '../../test/builders';
import {
  createDeferred,
  launchOnboardedStore,
  launchStore,
  runThunk,
  scanBarcode,
  settleTasks,
} from '../../test/storeActions';
import { createPhone } from '../../test/storeHarness';
import { selectResult } from '../selectors/results';
import { selectScansLeft } from '../selectors/session';
import { startCheck } from '../thunks/checkBarcode';
import { deleteAllData } from '../thunks/deleteAllData';
import { resumeApp } from '../thunks/lifecycle';

const getOutcome = (store, barcode) => selectResult(store.getState(), barcode.gtin).outcome;

// No query finds the second code, since both are one token.
const buildSnapshotOnlyReport = () =>
  buildReport({ code_info: `UPC 012345678912,${RECALLED_BARCODE.displayCode}` });

test('a scan made before storage has loaded gets the right verdict', async () => {
  const phone = createPhone([buildSnapshotOnlyReport()]);
  await launchOnboardedStore(phone);
  const [storageDelay, endStorageDelay] = createDeferred();
  const { multiGet } = phone.keyValueStore;
  phone.keyValueStore.multiGet = (keys) => storageDelay.then(() => multiGet(keys));
  const store = phone.startStore();
  store.dispatch(startCheck(RECALLED_BARCODE, 'scan'));
  await settleTasks();
  endStorageDelay();
  await settleTasks();
  expect(getOutcome(store, RECALLED_BARCODE)).toBe('red');
});

describe('a scan made while the snapshot file is being read', () => {
  async function scanDuringRead() {
    const phone = createPhone([buildSnapshotOnlyReport()]);
    await launchOnboardedStore(phone);
    const [snapshotText, provideSnapshotText] = createDeferred();
    const store = await launchStore(phone, { snapshotFile: { readText: () => snapshotText } });
    await scanBarcode(store, RECALLED_BARCODE);
    return { store, finishRead: () => provideSnapshotText(phone.snapshotText) };
  }

  test('shows no green in the meantime', async () => {
    const { store } = await scanDuringRead();
    expect(getOutcome(store, RECALLED_BARCODE)).toBe('checking');
  });

  test('stores the snapshot’s match as its verdict', async () => {
    const { store, finishRead } = await scanDuringRead();
    finishRead();
    await settleTasks();
    expect(store.getState().records.checks[RECALLED_BARCODE.gtin]).toMatchObject([
      { verdict: 'red' },
    ]);
  });
});

test('a scan does not wait for the snapshot’s download', async () => {
  const phone = createPhone([buildReportFor(RECALLED_BARCODE)]);
  phone.openFda.fault = (url) => url.search.includes('Ongoing') && 'stall';
  const store = await launchOnboardedStore(phone);
  await scanBarcode(store, RECALLED_BARCODE);
  expect(getOutcome(store, RECALLED_BARCODE)).toBe('red');
});

test('a match stays red after its closed report has left the snapshot', async () => {
  const report = { ...buildSnapshotOnlyReport(), report_date: '20200101' };
  const phone = createPhone([report]);
  const store = await launchOnboardedStore(phone);
  await scanBarcode(store, RECALLED_BARCODE);
  phone.openFda.reports = [{ ...report, status: 'Terminated' }];
  phone.openFda.publishReport(buildReport());
  jest.setSystemTime(Date.now() + 6 * HOUR_MS);
  await runThunk(store, resumeApp());
  await scanBarcode(store, RECALLED_BARCODE);
  expect(getOutcome(store, RECALLED_BARCODE)).toBe('red');
});

test('a failed data-date request does not change the verdict', async () => {
  const phone = createPhone();
  phone.openFda.fault = (url) => !url.searchParams.has('search') && 'serverError';
  const store = await launchOnboardedStore(phone);
  await scanBarcode(store, CLEAN_BARCODE);
  expect(selectResult(store.getState(), CLEAN_BARCODE.gtin)).toMatchObject({
    outcome: 'green',
    dataDate: null,
  });
});

test('overlapping checks cannot pass the free limit', async () => {
  const store = await launchOnboardedStore(createPhone());
  const starts = [1, 2, 3, 4, 5, 6].map((index) =>
    store.dispatch(startCheck(buildBarcode(index), 'scan')),
  );
  expect(await Promise.all(starts)).toEqual([true, true, true, true, true, false]);
});

test('a second start for a barcode in flight adds no count', async () => {
  const store = await launchOnboardedStore(createPhone());
  store.dispatch(startCheck(CLEAN_BARCODE, 'scan'));
  await scanBarcode(store, CLEAN_BARCODE);
  expect(selectScansLeft(store.getState())).toBe(4);
});

test('a check in flight writes nothing back after Delete all data', async () => {
  const phone = createPhone([buildReportFor(RECALLED_BARCODE)]);
  const store = await launchOnboardedStore(phone);
  const [heldResponse, releaseResponse] = createDeferred();
  phone.openFda.fault = heldResponse;
  await scanBarcode(store, RECALLED_BARCODE);
  await runThunk(store, deleteAllData());
  releaseResponse(null);
  await settleTasks();
  expect([...phone.keyValueStore.values.keys()]).toEqual([]);
  expect(store.getState().records.checks).toEqual({});
});
