import { AccessibilityInfo } from 'react-native';
import { HOUR_MS } from '../../constants/limits';
import { FDA_NOTICES_URL } from '../../constants/notices';
import { buildReport, buildReportFor, CLEAN_BARCODE, RECALLED_BARCODE } from '../builders';
import { renderApp } from '../renderApp';
import {
  advanceTime,
  expectNoText,
  expectText,
  goBack,
  nameProduct,
  tapText,
  typeBarcode,
} from '../userActions';

async function scanRecalled(reportFields) {
  const app = await renderApp({ reports: [buildReportFor(RECALLED_BARCODE, reportFields)] });
  await typeBarcode(RECALLED_BARCODE.displayCode);
  return app;
}

async function scanClean(reports = [buildReport()]) {
  const app = await renderApp({ reports });
  await typeBarcode(CLEAN_BARCODE.displayCode);
  return app;
}

describe('a red result', () => {
  test('check 2: shows the reason and the explained class, and uses a scan', async () => {
    await scanRecalled();
    expectText('Recalled');
    expectText('May be contaminated with Listeria monocytogenes.');
    expectText('Class I');
    expectText(/reasonable probability of serious health harm or death/);
    await goBack();
    expectText('4 free scans left today');
  });

  test('shows the status, firm, lots, area, report date and data date', async () => {
    await scanRecalled();
    [
      'Ongoing',
      'Hollow Creek Dairy LLC',
      'Lots 2231 and 2232',
      'IL, IN, MI',
      'Reported Jan 3, 2027',
      'FDA enforcement reports, updated Jan 8, 2027',
    ].forEach(expectText);
  });

  test('stays red for a closed recall, with its date', async () => {
    await scanRecalled({ status: 'Terminated', termination_date: '20270105' });
    ['Recalled', 'Recall closed', /Terminated on Jan 5, 2027/].forEach(expectText);
  });

  test('adds the allergen line to Class II', async () => {
    await scanRecalled({ classification: 'Class II', reason_for_recall: 'Undeclared milk' });
    expectText(/can still be serious for someone with that allergy/);
  });

  test('is announced', async () => {
    await scanRecalled();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Recalled. 1 open recall lists this barcode',
    );
  });

  test('shares its verdict and lots as text', async () => {
    const app = await scanRecalled();
    await tapText('Share');
    expect(app.device.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/^Recalled: barcode 012345678905[^]*Lots 2231 and 2232/),
    );
  });
});

describe('a green result', () => {
  const similarReport = () =>
    buildReport({
      product_description: 'Marlow s Peanut Butter Cups',
      recalling_firm: 'Marlow Foods',
    });

  test('check 3: stays green and lists similar recalls once named', async () => {
    await scanClean([similarReport()]);
    expectText('No name yet');
    await nameProduct('Creamy Peanut Butter 16 oz', 'Marlow’s');
    ['No recall found', 'Similar recalls by name', 'Marlow s Peanut Butter Cups'].forEach(
      expectText,
    );
  });

  test('takes one request', async () => {
    const app = await renderApp({ reports: [buildReport()] });
    app.openFda.requests.length = 0;
    await typeBarcode(CLEAN_BARCODE.displayCode);
    expect(app.openFda.requests).toHaveLength(1);
  });

  test('says when no similar recall was found', async () => {
    await scanClean();
    await nameProduct('Rolled Oats');
    expectText('None found');
  });

  test('keeps its verdict when the similar search fails', async () => {
    const app = await scanClean();
    app.openFda.fault = 'serverError';
    await nameProduct('Rolled Oats');
    ['No recall found', 'The name search failed'].forEach(expectText);
  });

  test('links its coverage note to FDA’s notices', async () => {
    const app = await scanClean();
    await tapText('See FDA’s latest notices');
    expect(app.device.openUrl).toHaveBeenCalledWith(FDA_NOTICES_URL);
  });

  test('turns red on a Recheck, which uses a scan', async () => {
    const app = await scanClean();
    app.openFda.publishReport(buildReportFor(CLEAN_BARCODE));
    await tapText('Recheck');
    expectText('Recalled');
    await goBack();
    expectText('3 free scans left today');
  });

  test('is marked out of date after 24 hours', async () => {
    const app = await scanClean();
    await app.reopenAfter(23 * HOUR_MS);
    expectNoText('Out of date');
    await app.reopenAfter(2 * HOUR_MS);
    expectText('Out of date');
  });
});

describe('a failed check', () => {
  test('check 12: a 500 gives the grey banner and a toast, and is not counted', async () => {
    const app = await renderApp();
    app.openFda.fault = 'serverError';
    await typeBarcode(CLEAN_BARCODE.displayCode);
    ["Couldn't check – retry", 'The recall check failed.'].forEach(expectText);
    await goBack();
    expectText('5 free scans left today');
  });

  test('never shows the earlier green, neither while waiting nor after the timeout', async () => {
    const app = await scanClean();
    app.openFda.fault = 'timeout';
    await tapText('Recheck');
    expectNoText('No recall found');
    await advanceTime(10000);
    expectText("Couldn't check – retry");
    expectNoText('No recall found');
  });

  test('still shows a known recall', async () => {
    const app = await renderApp({ reports: [buildReportFor(RECALLED_BARCODE)] });
    app.openFda.fault = 'captivePortal';
    await typeBarcode(RECALLED_BARCODE.displayCode);
    ["Couldn't check – retry", 'A recall lists this barcode'].forEach(expectText);
  });
});

describe('offline', () => {
  test('check 6: a barcode checked before shows its verdict with the offline label', async () => {
    const app = await scanClean();
    await goBack();
    await app.setIsOnline(false);
    await typeBarcode(CLEAN_BARCODE.displayCode);
    ['No recall found', 'Offline – last checked today at 12:00 PM'].forEach(expectText);
  });

  test('a barcode never checked needs a connection, and is not counted', async () => {
    const app = await renderApp({ reports: [buildReport()] });
    await app.setIsOnline(false);
    await typeBarcode(CLEAN_BARCODE.displayCode);
    expectText('Needs a connection');
    await goBack();
    expectText('5 free scans left today');
  });

  test('a barcode in the snapshot is red although it was never scanned', async () => {
    const app = await renderApp({ reports: [buildReportFor(RECALLED_BARCODE)], scansUsed: 5 });
    await app.setIsOnline(false);
    await typeBarcode(RECALLED_BARCODE.displayCode);
    ['Recalled', /^Offline – last checked/, 'Lots 2231 and 2232'].forEach(expectText);
  });

  test('a stored green opens red from Recent scans once the snapshot lists it', async () => {
    const app = await scanClean();
    await goBack();
    app.openFda.publishReport(buildReportFor(CLEAN_BARCODE));
    await app.reopenAfter(6 * HOUR_MS);
    await app.setIsOnline(false);
    await tapText('Recent scans');
    await tapText('Hollow Creek Sharp Cheddar, 8 oz');
    expectText('1 open recall lists this barcode');
  });
});

describe('a store label', () => {
  const STORE_LABEL = '211636004991';

  test('is red at any price, and names the firm', async () => {
    await renderApp({
      reports: [buildReport({ code_info: 'PLU 2-11636-XXXXX', recalling_firm: 'Corner Market' })],
    });
    await typeBarcode(STORE_LABEL);
    ['Store label: recalled by Corner Market', /Compare the store and the product/].forEach(
      expectText,
    );
  });

  test('offers the name search when green', async () => {
    await renderApp({ reports: [buildReport({ product_description: 'Deli Potato Salad' })] });
    await typeBarcode(STORE_LABEL);
    await nameProduct('Potato');
    await tapText('Search by name');
    await advanceTime(400);
    expectText('1 report matches');
  });
});
