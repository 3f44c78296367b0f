import * as fc from 'fast-check';
import { HOUR_MS } from '../../constants/limits';
import {
  buildBarcode,
  buildRecall,
  buildReport,
  buildReportFor,
  createSequentialId,
} from '../../test/builders';
import {
  buildItemValues,
  launchOnboardedStore,
  launchStore,
  runThunk,
  scanBarcode,
} from '../../test/storeActions';
import { createPhone } from '../../test/storeHarness';
import { toLocalDate } from '../../utils/dates';
import { selectPantryEntries } from '../selectors/pantry';
import { selectResult } from '../selectors/results';
import { selectScansLeft } from '../selectors/session';
import { clockTicked } from '../slices/sessionSlice';
import { deleteItem, saveItem, setItemConsumed, setRecallMarks } from '../thunks/items';
import { resumeApp } from '../thunks/lifecycle';
import { recheckAll } from '../thunks/recheckAll';

const BARCODES = [0, 1, 2, 3].map(buildBarcode);
const FAULTS = [
  null,
  null,
  null,
  'offline',
  'serverError',
  'rateLimit',
  'timeout',
  'captivePortal',
];

const getToday = () => toLocalDate(Date.now());
const pickFrom = (values, choice) => [...values][choice % [...values].length];

async function runWithFullDisk(app, isDiskFull, thunk) {
  app.phone.keyValueStore.remainingWriteCount = isDiskFull ? 0 : Infinity;
  const isSaved = await runThunk(app.store, thunk);
  app.phone.keyValueStore.remainingWriteCount = Infinity;
  expect(isSaved).toBe(!isDiskFull);
  return isSaved;
}

/** Each acts on the `app` and records what must follow in the `model`. `choice` is any integer. */
const ACTIONS = {
  async scan(model, app, choice) {
    const barcode = pickFrom(BARCODES, choice);
    const day = getToday();
    const usedCount = model.usedCountByDay[day] ?? 0;
    const isStarted = await scanBarcode(app.store, barcode);
    const { outcome, isOffline } = selectResult(app.store.getState(), barcode.gtin);
    expect(isStarted).toBe(model.fault === 'offline' || usedCount < 5);
    if (!isStarted) return;
    if (model.fault === 'offline') {
      expect(isOffline).toBe(true);
    } else if (model.fault) {
      expect(outcome).toBe('failed');
    } else {
      expect(outcome).toBe(model.recalledGtins.has(barcode.gtin) ? 'red' : 'green');
      model.usedCountByDay[day] = usedCount + 1;
      if (outcome === 'green') model.everGreenGtins.add(barcode.gtin);
    }
  },

  async recheck(model, app) {
    await runThunk(app.store, recheckAll());
    const cleanBarcodes = BARCODES.filter(({ gtin }) => !model.recalledGtins.has(gtin));
    if (!model.fault) cleanBarcodes.forEach(({ gtin }) => model.everGreenGtins.add(gtin));
  },

  async addItem(model, app, choice) {
    const itemId = createSequentialId();
    const thunk = saveItem(itemId, buildItemValues({ barcode: pickFrom(BARCODES, choice) }));
    if (await runWithFullDisk(app, choice % 5 === 0, thunk))
      model.isMarkedByItemId.set(itemId, false);
  },

  async changeItem(model, app, choice) {
    const itemId = pickFrom(model.isMarkedByItemId.keys(), choice);
    if (!itemId) return;
    const [thunk, updateModel] = pickFrom(
      [
        [
          setRecallMarks(buildRecall(), { [itemId]: true }),
          () => model.isMarkedByItemId.set(itemId, true),
        ],
        [setItemConsumed(itemId, choice % 2 === 0)],
        [deleteItem(itemId), () => model.isMarkedByItemId.delete(itemId)],
      ],
      choice,
    );
    if (await runWithFullDisk(app, choice % 5 === 0, thunk)) updateModel?.();
  },

  publishRecall(model, app, choice) {
    const barcode = pickFrom(BARCODES, choice);
    app.phone.openFda.publishReport(buildReportFor(barcode));
    model.recalledGtins.add(barcode.gtin);
  },

  changeNetwork(model, app, choice) {
    model.fault = pickFrom(FAULTS, choice);
    app.phone.openFda.fault = model.fault;
    app.phone.network.setIsOnline(model.fault !== 'offline');
  },

  async reopenLater(_model, app, choice) {
    // Half past the hour, so that no later action straddles midnight.
    jest.setSystemTime(new Date(Date.now() + (1 + (choice % 14)) * HOUR_MS).setMinutes(30));
    await runThunk(app.store, resumeApp());
  },

  async restart(model, app) {
    const getVisibleState = (state) => [
      selectPantryEntries(state),
      state.records.checks,
      state.records.products,
    ];
    const stateBefore = getVisibleState(app.store.getState());
    // Offline, so that the launch itself learns nothing new.
    app.phone.network.setIsOnline(false);
    app.store = await launchStore(app.phone);
    app.phone.network.setIsOnline(model.fault !== 'offline');
    expect(getVisibleState(app.store.getState())).toEqual(stateBefore);
  },
};

function assertInvariants(model, app) {
  app.store.dispatch(clockTicked());
  const state = app.store.getState();
  const entries = selectPantryEntries(state);
  expect(selectScansLeft(state)).toBe(5 - (model.usedCountByDay[getToday()] ?? 0));
  expect(new Set(entries.map(({ item }) => item.id))).toEqual(
    new Set(model.isMarkedByItemId.keys()),
  );
  for (const { item, status } of entries) {
    if (model.isMarkedByItemId.get(item.id)) expect(status).toBe('red');
    if (status === 'green') expect(model.everGreenGtins).toContain(item.barcode);
  }
}

test('random use, failures and restarts keep verdicts, the counter, marks and stored state right', async () => {
  const actionNames = [...Object.keys(ACTIONS), 'scan', 'scan', 'scan', 'addItem'];
  const stepsArbitrary = fc.array(fc.tuple(fc.constantFrom(...actionNames), fc.nat(1000)), {
    maxLength: 50,
    size: 'max',
  });
  const startTime = Date.now();
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      jest.setSystemTime(startTime);
      const phone = createPhone([buildReport()]);
      const app = { phone, store: await launchOnboardedStore(phone) };
      const model = {
        fault: null,
        usedCountByDay: {},
        recalledGtins: new Set(),
        everGreenGtins: new Set(),
        isMarkedByItemId: new Map(),
      };
      for (const [actionName, choice] of steps) {
        await ACTIONS[actionName](model, app, choice);
        assertInvariants(model, app);
      }
    }),
    { numRuns: 60 },
  );
});
