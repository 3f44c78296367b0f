import { screen } from '@testing-library/react-native';
import { HOUR_MS } from '../../constants/limits';
import { buildItem, buildReport, buildReportFor, CLEAN_BARCODE } from '../builders';
import { renderApp } from '../renderApp';
import {
  advanceTime,
  expectNoText,
  expectText,
  goBack,
  nameProduct,
  openTab,
  tapText,
  typeBarcode,
} from '../userActions';

async function publishRecallForSavedItem() {
  const app = await renderApp({ reports: [buildReport()] });
  await typeBarcode(CLEAN_BARCODE.displayCode);
  await nameProduct('Peanut Butter');
  await tapText('Add to pantry');
  await tapText('Save');
  app.openFda.publishReport(buildReportFor(CLEAN_BARCODE));
  app.openFda.requests.length = 0;
  await app.reopenAfter(6 * HOUR_MS);
  await advanceTime();
  return app;
}

test('turns a saved item red with no tap and no request that holds its barcode', async () => {
  const app = await publishRecallForSavedItem();
  expectText('New recall in your pantry');
  expect(screen.getByLabelText('Pantry, 1 newly recalled')).toBeOnTheScreen();
  expect(app.listSearches().join()).not.toMatch(/98765|43210/);
});

test('uses no free scan and does not start the Recheck all interval', async () => {
  await publishRecallForSavedItem();
  expectText('4 free scans left today');
  await openTab('Pantry');
  expect(screen.getByLabelText('Recheck all')).toBeEnabled();
});

test('opening one purchase ends the notice for the others of that barcode', async () => {
  const items = [1, 2].map(() => buildItem({ barcode: CLEAN_BARCODE.gtin }));
  await renderApp({ items, reports: [buildReportFor(CLEAN_BARCODE)] });
  await tapText('2 pantry items newly recalled');
  await goBack();
  expectNoText(/newly recalled|New recall/);
});

test('its notice ends for good once the item has been opened', async () => {
  const app = await publishRecallForSavedItem();
  await tapText('New recall in your pantry');
  expectText(/^Automatic check, today/);
  await app.restart();
  expectNoText('New recall in your pantry');
});
