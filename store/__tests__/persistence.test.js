import {
  buildItem,
  buildRecall,
  buildReportFor,
  CLEAN_BARCODE,
  createSequentialId,
  RECALLED_BARCODE,
} from '../../test/builders';
import {
  buildItemValues,
  launchOnboardedStore,
  launchStore,
  runThunk,
  scanBarcode,
} from '../../test/storeActions';
import { createPhone } from '../../test/storeHarness';
import { selectItems, selectPantryEntries } from '../selectors/pantry';
import { selectResult } from '../selectors/results';
import { selectLoadStatus, selectToast, selectUnreadableCount } from '../selectors/session';
import { deleteItem, saveItem, setRecallMarks } from '../thunks/items';
import { completeOnboarding } from '../thunks/lifecycle';

describe('a full disk', () => {
  async function launchWithFullDisk(items) {
    const phone = createPhone([buildReportFor(RECALLED_BARCODE)]);
    const store = await launchOnboardedStore(phone, items);
    phone.keyValueStore.remainingWriteCount = 0;
    return { phone, store };
  }

  test('an edit is not confirmed and not applied', async () => {
    const item = buildItem();
    const { store } = await launchWithFullDisk([item]);
    expect(await runThunk(store, saveItem(item.id, buildItemValues({ name: 'Edited' })))).toBe(
      false,
    );
    expect(selectItems(store.getState())).toEqual([item]);
  });

  test('an item that could not be deleted keeps its photo', async () => {
    const item = buildItem({ photoPaths: ['a.jpg'] });
    const { phone, store } = await launchWithFullDisk([item]);
    phone.photoNames.add('a.jpg');
    await runThunk(store, deleteItem(item.id));
    expect([...phone.photoNames]).toEqual(['a.jpg']);
  });

  test('a red verdict is shown, with a message that it was not saved', async () => {
    const { store } = await launchWithFullDisk();
    await scanBarcode(store, RECALLED_BARCODE);
    expect(selectResult(store.getState(), RECALLED_BARCODE.gtin).outcome).toBe('red');
    expect(selectToast(store.getState()).message).toMatch(/^Couldn’t save this check/);
  });
});

test.each([0, 1, 2, 3, 4, 5, 6, 7, 8])(
  'a kill after %i writes loses nothing that was confirmed',
  async (writeCount) => {
    const phone = createPhone([
      buildReportFor(RECALLED_BARCODE, { status: 'Terminated', ageDays: 900 }),
    ]);
    const store = await launchOnboardedStore(phone);
    const itemId = createSequentialId();
    const recall = buildRecall();
    phone.keyValueStore.remainingWriteCount = writeCount;
    await scanBarcode(store, RECALLED_BARCODE);
    const isItemSaved = await runThunk(
      store,
      saveItem(itemId, buildItemValues({ barcode: RECALLED_BARCODE })),
    );
    const isMarkSaved = await runThunk(store, setRecallMarks(recall, { [itemId]: true }));
    phone.keyValueStore.remainingWriteCount = Infinity;
    const state = (await launchStore(phone)).getState();

    expect(selectUnreadableCount(state)).toBe(0);
    expect(selectPantryEntries(state).map((entry) => entry.status)).toEqual(
      isItemSaved ? ['red'] : [],
    );
    expect(state.records.items[itemId]?.manualRecallNumbers ?? []).toEqual(
      isMarkSaved ? [recall.recallNumber] : [],
    );
    expect(recall.recallNumber in state.records.recalls).toBe(isMarkSaved);
  },
);

describe('a corrupt record', () => {
  const CHECKS_KEY = `test:v1:checks:${CLEAN_BARCODE.gtin}`;

  async function launchWithCorruptChecks() {
    const phone = createPhone();
    phone.keyValueStore.values.set(CHECKS_KEY, '[{"verdict":"green"}]');
    phone.photoNames.add('orphan.jpg');
    return {
      phone,
      store: await launchOnboardedStore(phone, [buildItem({ barcode: CLEAN_BARCODE.gtin })]),
    };
  }

  test('leaves its item unchecked', async () => {
    const { store } = await launchWithCorruptChecks();
    expect(selectPantryEntries(store.getState())).toMatchObject([{ status: 'unchecked' }]);
  });

  test('stays in storage, also when its key is written again', async () => {
    const { phone, store } = await launchWithCorruptChecks();
    await scanBarcode(store, CLEAN_BARCODE);
    expect([...phone.keyValueStore.values.values()]).toContain('[{"verdict":"green"}]');
  });

  test('stops the removal of unreferenced photos', async () => {
    const { phone } = await launchWithCorruptChecks();
    expect([...phone.photoNames]).toEqual(['orphan.jpg']);
  });
});

test('data of a newer format version is never written to', async () => {
  const phone = createPhone();
  phone.keyValueStore.values.set('test:v2:items:a', '{}');
  const store = await launchStore(phone);
  await runThunk(store, completeOnboarding());
  expect(selectLoadStatus(store.getState())).toBe('newerFormat');
  expect(phone.keyValueStore.writtenKeys).toEqual([]);
});

test('a launch removes the recalls and photos that nothing refers to, and no others', async () => {
  const phone = createPhone();
  const recalls = {
    'F-1': buildRecall({ recall_number: 'F-1' }),
    'F-2': buildRecall({ recall_number: 'F-2' }),
  };
  await phone.writeRecords({ recalls });
  phone.photoNames = new Set(['kept.jpg', 'orphan.jpg']);
  const store = await launchOnboardedStore(phone, [
    buildItem({ manualRecallNumbers: ['F-1'], photoPaths: ['kept.jpg'] }),
  ]);
  expect([...Object.keys(store.getState().records.recalls), ...phone.photoNames]).toEqual([
    'F-1',
    'kept.jpg',
  ]);
});

test('an edit writes only its item', async () => {
  const phone = createPhone();
  const [item, otherItem] = [buildItem(), buildItem()];
  const store = await launchOnboardedStore(phone, [item, otherItem]);
  phone.keyValueStore.writtenKeys = [];
  await runThunk(store, saveItem(item.id, buildItemValues({ notes: 'Top shelf' })));
  expect(phone.keyValueStore.writtenKeys).toEqual([`test:v1:items:${item.id}`]);
});
