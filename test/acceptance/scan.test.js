import { fireEvent, screen } from '@testing-library/react-native';
import { HOUR_MS, MINUTE_MS } from '../../constants/limits';
import { buildCheck, buildReportFor, CLEAN_BARCODE, RECALLED_BARCODE } from '../builders';
import { renderApp } from '../renderApp';
import { createDeferred } from '../storeActions';
import {
  advanceTime,
  expectNoText,
  expectText,
  goBack,
  openTab,
  readWithCamera,
  tapLabel,
  tapText,
  typeBarcode,
} from '../userActions';

describe('camera permission', () => {
  test('check 1: a denial at onboarding shows the explanation, Settings and manual entry', async () => {
    const app = await renderApp({ isOnboarded: false, isCameraAllowed: false });
    expectText(/not affiliated with the FDA/);
    await tapText('Continue');
    await tapText('Open Settings');

    expect(app.device.requestCameraPermission).toHaveBeenCalledTimes(1);
    expect(app.device.openSettings).toHaveBeenCalledTimes(1);
    expectText(/needs the camera to read barcodes/);
    expectText('Type code');
  });

  test('is read again on return from Settings', async () => {
    const app = await renderApp({ isCameraAllowed: false });
    app.device.permission = { granted: true };
    await app.reopenAfter(MINUTE_MS);
    expect(screen.getByTestId('camera')).toBeOnTheScreen();
  });
});

describe('camera', () => {
  test('20 callbacks give one vibration, one check and one count', async () => {
    const app = await renderApp();
    await readWithCamera(CLEAN_BARCODE.displayCode, 20);
    await goBack();

    expect(app.device.vibrate).toHaveBeenCalledTimes(1);
    expect(app.listBarcodeRequests()).toHaveLength(1);
    expectText('4 free scans left today');
  });

  test('accepts type ean13 with 12 digits', async () => {
    await renderApp({ reports: [buildReportFor(RECALLED_BARCODE)] });
    await readWithCamera('012345678905');
    expectText('Recalled');
  });

  test('does not scan the code that is still in view on return', async () => {
    const app = await renderApp();
    await readWithCamera(CLEAN_BARCODE.displayCode);
    await advanceTime(10000);
    await goBack();
    await readWithCamera(CLEAN_BARCODE.displayCode, 5);
    expect(app.listBarcodeRequests()).toHaveLength(1);
  });

  test('a mount error replaces the frame', async () => {
    await renderApp();
    fireEvent(screen.getByTestId('camera'), 'mountError', { nativeEvent: { message: 'In use' } });
    expectText('The camera didn’t start');
    expectNoText('Point at the barcode');
  });

  test('the torch is off after the screen lost focus', async () => {
    await renderApp();
    await tapLabel('Flashlight');
    expect(screen.getByLabelText('Flashlight')).toBeChecked();
    await openTab('Search');
    await openTab('Scan');
    expect(screen.getByLabelText('Flashlight')).not.toBeChecked();
  });
});

describe('Type code', () => {
  test('check 5: a wrong check digit is refused without a request', async () => {
    const app = await renderApp();
    await typeBarcode('123456789013');
    expectText('Invalid barcode');
    expect(app.listBarcodeRequests()).toEqual([]);
  });

  test('ten digits get the hint about the end digits', async () => {
    await renderApp();
    await typeBarcode('1234567890');
    expectText(/Include the small digit at each end/);
  });
});

describe('free limit', () => {
  test('check 4: the sixth scan opens Paywall, with no request and no count', async () => {
    const app = await renderApp({ scansUsed: 5 });
    await typeBarcode(CLEAN_BARCODE.displayCode);

    expectText(/You’ve used today’s 5 free scans/);
    expect(app.listBarcodeRequests()).toEqual([]);
    expect((await app.storage.loadRecords()).records.app.usage.scansUsed).toBe(5);
  });

  test('Paywall opens a recall that the phone knows for the barcode', async () => {
    await renderApp({ scansUsed: 5, reports: [buildReportFor(RECALLED_BARCODE)] });
    await typeBarcode(RECALLED_BARCODE.displayCode);
    await tapText('A recall lists this barcode');
    expectText('Recall report');
  });

  test('the counter resets at midnight while the app stays open', async () => {
    jest.setSystemTime(Date.now() + 12 * HOUR_MS - MINUTE_MS / 2);
    await renderApp({ scansUsed: 5 });
    expectText('0 free scans left today');
    await advanceTime(MINUTE_MS / 2);
    expectText('5 free scans left today');
  });
});

describe('Recent scans', () => {
  test('opens a stored result offline without using a scan', async () => {
    const app = await renderApp({
      reports: [buildReportFor(RECALLED_BARCODE, { status: 'Terminated', ageDays: 900 })],
    });
    await typeBarcode(RECALLED_BARCODE.displayCode);
    await app.setIsOnline(false);
    await app.restart();
    expectText('4 free scans left today');
    await tapText('Recent scans');
    await tapText('Hollow Creek Sharp Cheddar, 8 oz');

    expectText('May be contaminated with Listeria monocytogenes.');
    expect(app.listBarcodeRequests()).toHaveLength(1);
  });

  test('shows no stored green before the snapshot file has been read', async () => {
    const snapshotFile = { readText: () => createDeferred()[0] };
    await renderApp({
      checks: [buildCheck(CLEAN_BARCODE.gtin)],
      serviceOverrides: { snapshotFile },
    });
    await tapText('Recent scans');
    expect(screen.getByLabelText('Loading recent scans')).toBeOnTheScreen();
    expectNoText('No recall');
  });

  test('lists the latest scan first', async () => {
    await renderApp();
    for (const { displayCode } of [RECALLED_BARCODE, CLEAN_BARCODE]) {
      await typeBarcode(displayCode);
      await goBack();
    }
    await tapText('Recent scans');
    const [firstRow, secondRow] = screen.getAllByLabelText(/No recall/);
    expect(firstRow).toHaveTextContent(/98765/);
    expect(secondRow).toHaveTextContent(/12345/);
  });
});
