const { test } = require('./fixture');

test('onboarding and a denied camera', async ({ app }) => {
  await app.openPage();
  await app.captureScreen('onboarding', 'Scan any grocery barcode');
  await app.tapControl('Continue');
  await app.captureScreen('scan-denied', 'Camera access is off');
  await app.tapControl('Recent scans');
  await app.captureScreen('recent-scans-empty', 'No scans yet');
  await app.tapControl('Back');
  await app.tapControl('Type code');
  await app.captureScreen('type-code', 'Enter every digit');
  await app.fillField('Barcode digits', '1234567890');
  await app.tapControl('Check for recalls');
  await app.captureScreen('type-code-invalid', 'Invalid barcode');
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('a real read from the video', async ({ app }) => {
    await app.completeOnboarding();
    await app.captureScreen('result-red', '1 open recall lists this barcode');
    await app.captureScreen('result-red-advice', 'Return it to the store');
  });

  test('the frame', async ({ app }) => {
    // Without its decoder the camera reads nothing, so the screen stays on Scan.
    await app.page.route(/\.wasm/, () => undefined);
    await app.completeOnboarding();
    await app.captureScreen('scan', 'Point at the barcode');
    await app.callController('setFault', 'offline');
    await app.captureScreen('scan-offline', 'Offline. Saved results');
  });

  test('a camera that fails to start', async ({ app }) => {
    await app.page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('In use', 'NotReadableError'));
    });
    await app.openPage();
    await app.callController('writeRecordsAndRestart', {
      app: { settings: { onboardingDone: true, lastRecheckAllAt: null } },
    });
    await app.captureScreen('scan-camera-error', 'The camera didn’t start');
  });
});

test('green results', async ({ app }) => {
  await app.completeOnboarding();
  await app.typeBarcode('098765432105');
  await app.captureScreen('result-green-unnamed', 'No name yet');
  await app.tapText('No name yet');
  await app.fillField('Name', 'Creamy Peanut Butter');
  await app.fillField('Brand', 'Marlow’s');
  await app.captureScreen('result-name-sheet', 'It’s remembered');
  await app.callController('setFault', 'serverError');
  await app.tapControl('Save name');
  await app.captureScreen('result-similar-failed', 'The name search failed');
  await app.callController('setFault', null);
  await app.tapControl('Search again');
  await app.waitForText('Peanut Butter Cups');
  await app.captureScreen('result-green', 'No recall found');
  await app.tapControl('Back');
  await app.typeBarcode('254321003497');
  await app.captureScreen('result-green-store-label', 'This is a store-printed label');
  await app.tapText('Name this product');
  await app.fillField('Name', 'Potato salad');
  await app.tapControl('Save name');
  await app.captureScreen('result-similar-none', 'None found');
});

test('red results', async ({ app }) => {
  await app.completeOnboarding();
  for (const [name, code, text] of [
    ['result-red-closed', '024680135791', '1 closed recall'],
    ['result-red-allergen', '04252614', 'An undeclared allergen'],
    ['result-red-store-label', '211636004991', 'Stores reuse'],
    ['result-red-long', '036925814705', '1 open recall'],
  ]) {
    await app.typeBarcode(code);
    await app.captureScreen(name, text);
    await app.tapControl('Back');
  }
  await app.tapControl('Recent scans');
  await app.captureScreen('recent-scans', 'Opening a saved result');
});

test('results without a verdict', async ({ app }) => {
  await app.completeOnboarding();
  await app.callController('setFault', 'serverError');
  await app.typeBarcode('012345678905');
  await app.captureScreen('result-failed-known-recall', 'A recall lists this barcode');
  await app.tapControl('Back');
  await app.callController('setFault', 'offline');
  await app.typeBarcode('098765432105');
  await app.captureScreen('result-needs-connection', 'Needs a connection');
  await app.stallRequests();
  await app.tapControl('Try again');
  await app.captureScreen('result-checking', 'Looking through recall reports');
});

test('Recent scans while the snapshot file is read', async ({ app }) => {
  await app.completeOnboarding();
  await app.callController('loadSamplePantry');
  await app.page.evaluate(() => {
    const snapshotFile = { readText: () => new Promise(() => undefined) };
    globalThis.devController.restartApp('sample', { snapshotFile });
  });
  await app.tapControl('Recent scans');
  await app.captureScreen('recent-scans-loading', 'Opening a saved result');
});

test('a stale result offline', async ({ app }) => {
  await app.completeOnboarding();
  await app.callController('loadSamplePantry');
  await app.callController('setFault', 'offline');
  await app.tapControl('Recent scans');
  await app.tapText('Coffee Beans');
  await app.captureScreen('result-offline-stale', 'Out of date');
});
