import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../constants/limits';
import {
  buildBarcode,
  buildCheck,
  buildItem,
  buildReport,
  buildReportFor,
  CLEAN_BARCODE,
} from '../builders';
import { renderApp } from '../renderApp';
import {
  expectNoText,
  expectText,
  fillField,
  goBack,
  listTexts,
  openTab,
  searchFor,
  tapLabel,
  tapText,
} from '../userActions';

const buildGreenPantry = () => ({
  items: [
    buildItem({ name: 'Peanut Butter', barcode: CLEAN_BARCODE.gtin }),
    buildItem({ name: 'Loose Spinach' }),
  ],
  checks: [buildCheck(CLEAN_BARCODE.gtin)],
  reports: [buildReport()],
});

async function openPantry(options = buildGreenPantry()) {
  const app = await renderApp(options);
  await openTab('Pantry');
  return app;
}

const expectRow = (label) => expect(screen.getByLabelText(label)).toBeOnTheScreen();

describe('the list', () => {
  test('shows each item’s status and last check', async () => {
    await openPantry();
    expectRow('Peanut Butter, No recall, Checked today');
    expectRow('Loose Spinach, Unchecked, No barcode');
  });

  test('filters by this week’s purchases', async () => {
    await openPantry({
      items: [
        buildItem({ name: 'Monday tea', purchaseDate: '2027-01-11' }),
        buildItem({ name: 'Sunday tea', purchaseDate: '2027-01-10' }),
      ],
    });
    await tapText('Purchased this week');
    expect(listTexts(/ tea$/)).toEqual(['Monday tea']);
  });

  test('a long list can be filtered by name', async () => {
    await openPantry({
      items: [
        buildItem({ name: 'Piña tea' }),
        ...Array.from({ length: 10 }, () => buildItem({ name: 'Mint tea' })),
      ],
    });
    await fillField('Find an item', 'pina');
    expect(listTexts(/ tea$/)).toEqual(['Piña tea']);
  });

  test('editing one item renders one row again', async () => {
    const getPhotoUri = jest.fn((fileName) => `file:///${fileName}`);
    const photoStorage = { getPhotoUri, listPhotos: () => [], deletePickerCache: jest.fn() };
    const items = ['a', 'b', 'c'].map((name) =>
      buildItem({ name: `Tea ${name}`, photoPaths: [`${name}.jpg`] }),
    );
    await openPantry({ items, serviceOverrides: { photoStorage } });
    await tapText('Tea b');
    await fillField('Name', 'Green tea');
    getPhotoUri.mockClear();
    await tapText('Save');
    // A row asks for its photo's URI each time it renders.
    expect(new Set(getPhotoUri.mock.calls.flat())).toEqual(new Set(['b.jpg']));
  });
});

describe('spending', () => {
  test('check 8: 3.50 × 2 in an empty pantry shows 7.00', async () => {
    await openPantry({});
    expectText('Scan your first item');
    await tapLabel('Add an item by hand');
    await fillField('Name', 'Black Beans');
    await fillField('Price each', '3.50');
    await tapLabel('Increase quantity');
    await tapText('Save · $7.00');
    expectText('$7.00');
    await tapText('Spent this week');
    ['Weekly average', '$7.00', /2 × \$3.50/].forEach(expectText);
  });

  test('a tapped bar lists its week’s purchases', async () => {
    await openPantry({
      items: [
        buildItem({ name: 'Holiday ham', priceCents: 2000, purchaseDate: '2026-12-28' }),
        buildItem({ name: 'Party nuts', purchaseDate: '2027-01-03' }),
      ],
    });
    await tapText('Spent this week');
    expect(screen.getAllByLabelText(/^Week of/)).toHaveLength(12);
    await tapLabel('Week of Dec 28 – Jan 3, $20.00');
    ['2 purchases · 1 unpriced', 'Holiday ham', 'Party nuts'].forEach(expectText);
  });
});

describe('Recheck all', () => {
  test('check 10: a new match turns the item red, and the Recalled filter shows it', async () => {
    const app = await openPantry();
    app.openFda.publishReport(buildReportFor(CLEAN_BARCODE));
    await tapText('Recheck all');
    expectText('1 item turned red');
    await tapText('Done');
    await tapText('Recalled');
    expectRow(/^Peanut Butter, New recall/);
    expectNoText('Loose Spinach');
  });

  test('works with no free scan left, then waits six hours', async () => {
    const app = await openPantry({ ...buildGreenPantry(), scansUsed: 5 });
    await tapText('Recheck all');
    await tapText('Done');
    expectText('Available again today at 6:00 PM');
    expect(screen.getByLabelText('Recheck all')).toBeDisabled();
    await app.reopenAfter(6 * HOUR_MS);
    expect(screen.getByLabelText('Recheck all')).toBeEnabled();
  });

  test('shows its progress and can be cancelled', async () => {
    const app = await openPantry();
    app.openFda.fault = 'timeout';
    await tapText('Recheck all');
    expectText('Rechecking: 0 of 2 done');
    await tapText('Cancel');
    ['Recheck stopped', '2 items not checked'].forEach(expectText);
  });

  test('needs a connection', async () => {
    const app = await openPantry();
    await app.setIsOnline(false);
    await tapText('Recheck all');
    expectText('Recheck all needs a connection.');
  });

  test('gives an item without a barcode similar recalls, but no status', async () => {
    await openPantry({
      ...buildGreenPantry(),
      reports: [buildReport({ product_description: 'Loose leaf spinach' })],
    });
    await tapText('Recheck all');
    await tapText('Has similar recalls by name');
    ['Unchecked', 'Similar recalls', 'Loose leaf spinach'].forEach(expectText);
  });
});

describe('marks', () => {
  async function markPeanutButter() {
    await renderApp(buildGreenPantry());
    await openTab('Search');
    await searchFor('cheddar');
    await tapText('Hollow Creek Sharp Cheddar, 8 oz');
    await tapText('Mark pantry items');
    await tapText('Peanut Butter');
    await tapText('Save marks');
    await goBack();
    await openTab('Pantry');
  }

  test('a mark outlives a later green check', async () => {
    await markPeanutButter();
    await tapText('Recheck all');
    expectRow('Peanut Butter, Recalled, Marked by you');
  });

  test('a green result for a marked product says that it is marked', async () => {
    await markPeanutButter();
    await tapText('1 item is recalled');
    await tapText('Check now');
    ['No recall found', 'You marked this product as affected'].forEach(expectText);
  });

  test('removing the mark brings back the checked status', async () => {
    await markPeanutButter();
    await tapText('1 item is recalled');
    await tapText('Remove my mark');
    await goBack();
    expectRow('Peanut Butter, No recall, Checked today');
  });
});

describe('a used-up item', () => {
  async function consumeRecalledItem() {
    const barcode = buildBarcode(1);
    await openPantry({
      items: [buildItem({ barcode: barcode.gtin, priceCents: 250 })],
      reports: [buildReportFor(barcode)],
    });
    await tapText('Rolled Oats');
    await tapText('Used up or thrown away');
  }

  test('leaves the notice and stays in spending', async () => {
    await consumeRecalledItem();
    await goBack();
    expectNoText('1 item is recalled');
    expectText('$2.50');
  });

  test('can be put back', async () => {
    await consumeRecalledItem();
    await tapText('Undo');
    await goBack();
    expectText('1 item is recalled');
  });
});
