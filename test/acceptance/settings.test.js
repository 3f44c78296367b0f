import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { HOUR_MS } from '../../constants/limits';
import { buildItem, buildReport, CLEAN_BARCODE } from '../builders';
import { renderApp } from '../renderApp';
import {
  expectText,
  fillField,
  nameProduct,
  openTab,
  searchFor,
  tapText,
  typeBarcode,
} from '../userActions';

const listFiles = (directory) =>
  directory
    .list()
    .flatMap((entry) => (entry instanceof Directory ? listFiles(entry) : [entry.name]));

async function exportPantry() {
  await openTab('Settings');
  await tapText('Export pantry (JSON)');
  return new File(shareAsync.mock.lastCall[0]).text();
}

async function pickImportFile(text) {
  const file = new File(Paths.cache, 'picked.json');
  file.write(text);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: false, result: file });
  await openTab('Settings');
  await tapText('Import pantry');
}

async function deleteAllData() {
  await openTab('Settings');
  await tapText('Delete all data');
  await tapText('Delete everything');
}

describe('Settings', () => {
  test('shows the source, its credit, the data date, the cache age and the version', async () => {
    const app = await renderApp({ reports: [buildReport()] });
    await app.reopenAfter(2 * HOUR_MS);
    await openTab('Settings');
    [
      /Data provided by the U.S. Food and Drug Administration/,
      '1 report as of Jan 8, 2027, 1 KB. Downloaded 2 hours ago.',
      /don’t rely on them for medical decisions/,
      'PantryFlag 1.2.3',
    ].forEach(expectText);
  });

  test('Refresh downloads the snapshot within the interval', async () => {
    const app = await renderApp({ reports: [buildReport()] });
    app.openFda.publishReport(buildReport());
    await openTab('Settings');
    await tapText('Refresh');
    expectText(/^2 reports as of Jan 9, 2027/);
  });

  test('a failed Refresh is reported', async () => {
    const app = await renderApp({ reports: [buildReport()] });
    app.openFda.fault = 'serverError';
    await openTab('Settings');
    await tapText('Refresh');
    expectText(/Couldn’t refresh the recall list/);
  });
});

describe('import', () => {
  test('says what it will add, and brings an export back', async () => {
    await renderApp({ items: [buildItem()] });
    const text = await exportPantry();
    await deleteAllData();
    await tapText('Continue');
    await pickImportFile(text);
    expectText(/This adds 1 item and 0 checks.*Photos are not included/);
    await tapText('Import');
    await openTab('Pantry');
    expectText('Rolled Oats');
  });

  test('has nothing to add from the phone’s own export', async () => {
    await renderApp({ items: [buildItem()] });
    await pickImportFile(await exportPantry());
    expectText('Nothing new to import');
  });

  test('names the cause of a refusal', async () => {
    await renderApp();
    await pickImportFile('{"format":"pantryflag-export","formatVersion":2}');
    expectText(/from a newer PantryFlag.*Nothing was changed/);
  });
});

describe('Delete all data', () => {
  test('check 11: leaves no record and no file, and shows Onboarding', async () => {
    await renderApp({ isPro: true, items: [buildItem()], reports: [buildReport()] });
    await openTab('Pantry');
    await tapText('Rolled Oats');
    await tapText('Add a photo');
    await tapText('Library');
    await tapText('Save');
    await exportPantry();
    expect([Paths.document, Paths.cache].flatMap(listFiles)).toHaveLength(3);
    await deleteAllData();

    expect([Paths.document, Paths.cache].flatMap(listFiles)).toEqual([]);
    expect(await AsyncStorage.getAllKeys()).toEqual(['fakeBilling:entitlement']);
    await tapText('Continue');
    await openTab('Pantry');
    expectText('Scan your first item');
  });

  test('Restore purchases brings Pro back', async () => {
    await renderApp({ isPro: true });
    await deleteAllData();
    await tapText('Continue');
    await tapText('Go unlimited');
    await tapText('Restore purchases');
    await tapText('Continue');
    expectText('Unlimited scans with Pro');
  });
});

describe('launch', () => {
  test('reports an unreadable record and opens the rest', async () => {
    await AsyncStorage.setItem('pantryflag:v1:items:damaged', '{"name":');
    await renderApp({ items: [buildItem()] });
    expectText('1 saved record couldn’t be read. See Settings.');
    await openTab('Pantry');
    expectText('Rolled Oats');
  });

  test('asks for an update when the data is of a newer format', async () => {
    await AsyncStorage.setItem('pantryflag:v2:items:newer', '{}');
    await renderApp({ isOnboarded: false });
    expectText('Update PantryFlag');
  });

  test('can be tried again when storage could not be read', async () => {
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('database is locked'));
    await renderApp();
    await tapText('Try again');
    expectText('Type code');
  });

  test('a screen that throws shows the error boundary', async () => {
    console.error.mockImplementation(() => undefined);
    await renderApp({ serviceOverrides: { device: {} } });
    expectText('Something went wrong');
  });
});

describe('privacy', () => {
  test('nothing is requested before Onboarding is done', async () => {
    const app = await renderApp({ isOnboarded: false });
    await app.reopenAfter(7 * HOUR_MS);
    expect(app.openFda.requests).toEqual([]);
  });

  test('every flow sends only barcodes, search words and dates, to the recall source', async () => {
    const otherTransports = ['fetch', 'XMLHttpRequest', 'WebSocket'].map(
      (name) => (global[name] = jest.fn()),
    );
    const app = await renderApp({
      reports: [buildReport()],
      items: [buildItem({ notes: 'secret' })],
    });
    await typeBarcode(CLEAN_BARCODE.displayCode);
    await nameProduct('Jam');
    await tapText('Add to pantry');
    await fillField('Price each', '777.77');
    await fillField('Store', 'secret');
    await tapText('Add a photo');
    await tapText('Start free trial');
    await tapText('Continue');
    await tapText('Library');
    await tapText(/^Save/);
    await openTab('Search');
    await searchFor('tea');
    await openTab('Pantry');
    await tapText('Recheck all');
    await tapText('Done');
    await pickImportFile(await exportPantry());
    await tapText('OK');
    await tapText('Refresh');
    await deleteAllData();

    const syntaxPattern =
      /product_description|code_info|recalling_firm|reason_for_recall|report_date:\[\d{8} TO \d{8}\]|status:"Ongoing"|AND/g;
    const barcodeTermPattern = /98765|43210/;
    const allowedTermPattern = /^(jam|tea|rolled|oat|43|210|098|765|432|105)/;
    const terms = app
      .listSearches()
      .join(' ')
      .replace(syntaxPattern, ' ')
      .match(/[\w.']+/g);
    expect(
      terms.filter((term) => !barcodeTermPattern.test(term) && !allowedTermPattern.test(term)),
    ).toEqual([]);
    for (const { url, config } of app.openFda.requests) {
      expect(url.origin + url.pathname).toBe('https://api.fda.gov/food/enforcement.json');
      expect(['search', 'sort', 'limit', 'skip']).toEqual(
        expect.arrayContaining([...url.searchParams.keys()]),
      );
      expect([config.method, config.data, Object.keys(config.headers.toJSON())]).toEqual([
        'get',
        undefined,
        ['Accept'],
      ]);
    }
    otherTransports.forEach((transport) => expect(transport).not.toHaveBeenCalled());
  });
});
