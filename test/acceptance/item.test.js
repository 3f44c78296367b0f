import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildItem, buildReportFor, CLEAN_BARCODE, RECALLED_BARCODE } from '../builders';
import { renderApp } from '../renderApp';
import {
  advanceTime,
  expectNoText,
  expectText,
  fillField,
  goBack,
  openTab,
  tapLabel,
  tapText,
  typeBarcode,
} from '../userActions';

async function openNewItemForm() {
  const app = await renderApp();
  await openTab('Pantry');
  await tapLabel('Add an item by hand');
  await fillField('Name', 'Black Beans');
  return app;
}

const loadItems = async (app) => Object.values((await app.storage.loadRecords()).records.items);

describe('adding from Result', () => {
  test('a recalled product takes two taps, with the report’s name and no new-recall notice', async () => {
    const app = await renderApp({ reports: [buildReportFor(RECALLED_BARCODE)] });
    await typeBarcode(RECALLED_BARCODE.displayCode);
    await tapText('Add to pantry');
    await tapText('Save');
    expect(await loadItems(app)).toMatchObject([
      {
        name: 'Hollow Creek Sharp Cheddar, 8 oz',
        barcode: RECALLED_BARCODE.gtin,
        purchaseDate: '2027-01-13',
      },
    ]);
    expectText('Type code');
    expectNoText('New recall in your pantry');
  });

  test('a repeat purchase starts with its last price and store', async () => {
    await renderApp({
      items: [buildItem({ barcode: CLEAN_BARCODE.gtin, priceCents: 350, store: 'Corner Market' })],
    });
    await typeBarcode(CLEAN_BARCODE.displayCode);
    await tapText('Add to pantry');
    expect(screen.getByLabelText('Price each')).toHaveDisplayValue('3.50');
    expect(screen.getByLabelText('Store')).toHaveDisplayValue('Corner Market');
  });

  test('offline, a new barcode is added unchecked', async () => {
    const app = await renderApp();
    await app.setIsOnline(false);
    await typeBarcode(CLEAN_BARCODE.displayCode);
    await tapText('Add to pantry');
    await fillField('Name', 'Peanut Butter');
    await tapText('Save');
    await openTab('Pantry');
    expect(screen.getByLabelText('Peanut Butter, Unchecked, Not checked yet')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test('shows each error beside its field and saves nothing', async () => {
    const app = await openNewItemForm();
    await fillField('Name', ' ');
    await fillField('Barcode', '123456789013');
    await fillField('Price each', 'cheap');
    await fillField('Quantity', '100');
    await tapText('Save');
    ['Enter a name.', /^Invalid barcode/, 'Enter a price like 3.50.', 'Enter 1 to 99.'].forEach(
      expectText,
    );
    expect(await loadItems(app)).toEqual([]);
  });

  test('a double tap saves once', async () => {
    const app = await openNewItemForm();
    const saveButton = screen.getByText('Save');
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();
    expect(await loadItems(app)).toHaveLength(1);
  });

  test('a failed write is shown, and the input stays', async () => {
    await openNewItemForm();
    AsyncStorage.multiSet.mockRejectedValueOnce(new Error('database or disk is full'));
    await tapText('Save');
    expectText('Couldn’t save this item. Your phone may be out of space.');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Black Beans');
  });

  test('leaving with edits asks first, and keeps them on request', async () => {
    await openNewItemForm();
    await goBack();
    await tapText('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Black Beans');
  });

  test('discarding leaves without saving', async () => {
    await openNewItemForm();
    await goBack();
    await tapText('Discard');
    expectText('Scan your first item');
  });

  test('the calendar sets the purchase date', async () => {
    const app = await openNewItemForm();
    await tapText('Other');
    await tapLabel('Previous month');
    await tapLabel('Dec 24, 2026');
    await tapText('Save');
    expect(await loadItems(app)).toMatchObject([{ purchaseDate: '2026-12-24' }]);
  });

  test('the purchase date can be cleared', async () => {
    const app = await openNewItemForm();
    await tapText('Other');
    await tapText('Clear the date');
    await tapText('Save');
    expect(await loadItems(app)).toMatchObject([{ purchaseDate: null }]);
  });

  test('Delete item names the item before it deletes', async () => {
    await renderApp({ items: [buildItem()] });
    await openTab('Pantry');
    await tapText('Rolled Oats');
    await tapText('Delete item');
    expectText(/“Rolled Oats” and its photos will be deleted/);
    await tapText('Delete');
    expectText('Scan your first item');
  });
});

describe('photos', () => {
  async function addPhoto() {
    await tapText('Add a photo');
    await tapText('Library');
  }

  async function openFormWithPhoto() {
    const app = await renderApp({ isPro: true, items: [buildItem()] });
    await openTab('Pantry');
    await tapText('Rolled Oats');
    await addPhoto();
    expect(app.photoStorage.listPhotos()).toHaveLength(1);
    return app;
  }

  async function openItemWithSavedPhoto() {
    const app = await openFormWithPhoto();
    await tapText('Save');
    await tapText('Rolled Oats');
    return app;
  }

  test('check 9: the slot opens Paywall, and a photo can be attached after the trial purchase', async () => {
    const app = await openNewItemForm();
    await tapText('Add a photo');
    expectText('7-day free trial');
    await tapText('Start free trial');
    await tapText('Continue');
    await tapText('Take photo');
    await tapText('Save');
    const [item] = await loadItems(app);
    expect(item.photoPaths).toHaveLength(1);
    expect(item).toMatchObject({ name: 'Black Beans', photoPaths: app.photoStorage.listPhotos() });
  });

  test('an item takes at most three', async () => {
    await openFormWithPhoto();
    await addPhoto();
    await addPhoto();
    expectText('3 of 3');
    expectNoText('Add a photo');
  });

  test('a cancelled form leaves no file', async () => {
    const app = await openFormWithPhoto();
    await goBack();
    await tapText('Discard');
    expect(app.photoStorage.listPhotos()).toEqual([]);
  });

  test('a removed photo’s file is deleted on save, not before', async () => {
    const app = await openItemWithSavedPhoto();
    await tapLabel('View photo 1');
    await tapText('Remove photo');
    expect(app.photoStorage.listPhotos()).toHaveLength(1);
    await tapText('Save');
    expect(app.photoStorage.listPhotos()).toEqual([]);
  });

  test('a deleted item leaves no file', async () => {
    const app = await openItemWithSavedPhoto();
    await tapText('Delete item');
    await tapText('Delete');
    expect(app.photoStorage.listPhotos()).toEqual([]);
  });

  test('after a lapse they stay viewable, and adding opens Paywall', async () => {
    const app = await openItemWithSavedPhoto();
    await app.billing.lapseSubscription();
    await app.reopenAfter(1000);
    expect(screen.getByLabelText('View photo 1')).toBeOnTheScreen();
    await tapText('Add a photo');
    expectText(/Photos are part of Pro/);
  });

  test('a missing file shows a placeholder', async () => {
    await openItemWithSavedPhoto();
    await tapLabel('View photo 1');
    fireEvent(screen.getByLabelText('Item photo'), 'error', {
      nativeEvent: { error: 'No such file' },
    });
    expectText('This photo is no longer on your phone.');
  });
});
