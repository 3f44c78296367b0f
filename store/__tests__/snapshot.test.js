import { HOUR_MS } from '../../constants/limits';
import {
  buildItem,
  buildReport,
  buildReportFor,
  CLEAN_BARCODE,
  createSequentialId,
  RECALLED_BARCODE,
} from '../../test/builders';
import {
  buildItemValues,
  createDeferred,
  launchOnboardedStore,
  launchStore,
  runThunk,
  settleTasks,
} from '../../test/storeActions';
import { createPhone } from '../../test/storeHarness';
import { selectPantryEntries } from '../selectors/pantry';
import { selectToast } from '../selectors/session';
import { selectSnapshot } from '../selectors/snapshot';
import { deleteAllData } from '../thunks/deleteAllData';
import { saveItem } from '../thunks/items';
import { resumeApp } from '../thunks/lifecycle';

const countRecalls = (store) => selectSnapshot(store.getState())?.recalls.length ?? 0;
const listStatuses = (store) => selectPantryEntries(store.getState()).map((entry) => entry.status);

async function launchWithSnapshot(items) {
  const phone = createPhone([buildReportFor(RECALLED_BARCODE)]);
  const store = await launchOnboardedStore(phone, items);
  phone.openFda.requests = [];
  return { phone, store, openFda: phone.openFda };
}

function resumeAfter(store, durationMs) {
  jest.setSystemTime(Date.now() + durationMs);
  return runThunk(store, resumeApp());
}

describe('refresh', () => {
  test('takes every Ongoing report and the last 12 months', async () => {
    const reports = [
      { ageDays: 3000 },
      { status: 'Terminated', ageDays: 360 },
      { status: 'Terminated', ageDays: 370 },
    ].map(buildReport);
    const store = await launchOnboardedStore(createPhone(reports));
    expect(selectSnapshot(store.getState()).recalls.map((recall) => recall.recallNumber)).toEqual(
      reports.slice(0, 2).map((report) => report.recall_number),
    );
  });

  test('sends nothing within six hours, also after a restart', async () => {
    const { phone, store, openFda } = await launchWithSnapshot();
    await resumeAfter(store, 5 * HOUR_MS);
    await launchStore(phone);
    expect(openFda.requests).toEqual([]);
  });

  test('reads only the data date while that is unchanged', async () => {
    const { store, openFda } = await launchWithSnapshot();
    await resumeAfter(store, 6 * HOUR_MS);
    expect(openFda.requests.map(({ url }) => url.search)).toEqual(['?limit=1']);
  });

  test('an interrupted download keeps the previous snapshot and shows no error', async () => {
    const { phone, store, openFda } = await launchWithSnapshot();
    const previousText = phone.snapshotText;
    Array.from({ length: 500 }, () => buildReport()).forEach((report) =>
      openFda.reports.push(report),
    );
    openFda.publishReport(buildReport());
    openFda.fault = (url) => url.searchParams.get('skip') === '500' && 'offline';
    await resumeAfter(store, 6 * HOUR_MS);
    expect([countRecalls(store), phone.snapshotText, selectToast(store.getState())]).toEqual([
      1,
      previousText,
      null,
    ]);
  });

  test('a corrupt file is downloaded again', async () => {
    const { phone } = await launchWithSnapshot();
    phone.snapshotText = phone.snapshotText.slice(0, -20);
    expect(countRecalls(await launchStore(phone))).toBe(1);
  });

  test('on a full disk the download still flags the pantry', async () => {
    const { phone, store, openFda } = await launchWithSnapshot([
      buildItem({ barcode: CLEAN_BARCODE.gtin }),
    ]);
    openFda.publishReport(buildReportFor(CLEAN_BARCODE));
    phone.keyValueStore.remainingWriteCount = 0;
    await resumeAfter(store, 6 * HOUR_MS);
    expect(listStatuses(store)).toEqual(['red']);
  });

  test('Delete all data during a download leaves no snapshot', async () => {
    const phone = createPhone([buildReport()]);
    const [heldResponse, releaseResponse] = createDeferred();
    phone.openFda.fault = (url) => url.searchParams.has('search') && heldResponse;
    const store = await launchOnboardedStore(phone);
    await runThunk(store, deleteAllData());
    releaseResponse(null);
    await settleTasks();
    expect([countRecalls(store), phone.snapshotText]).toEqual([0, null]);
  });
});

describe('the automatic pantry check', () => {
  test('turns nothing green', async () => {
    const { store } = await launchWithSnapshot([buildItem({ barcode: CLEAN_BARCODE.gtin })]);
    expect(listStatuses(store)).toEqual(['unchecked']);
  });

  test('runs when a barcode is added by hand', async () => {
    const { store } = await launchWithSnapshot();
    await runThunk(
      store,
      saveItem(createSequentialId(), buildItemValues({ barcode: RECALLED_BARCODE })),
    );
    expect(listStatuses(store)).toEqual(['red']);
  });

  test('adds nothing when it runs again', async () => {
    const { phone } = await launchWithSnapshot([buildItem({ barcode: RECALLED_BARCODE.gtin })]);
    const store = await launchStore(phone);
    expect(store.getState().records.checks[RECALLED_BARCODE.gtin]).toMatchObject([
      { trigger: 'snapshot' },
    ]);
  });
});
