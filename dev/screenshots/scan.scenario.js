const { test } = require('./fixture');

test('onboarding and a denied camera', async ({ app }) => {
  await app.launch();
  await app.capture('onboarding', 'Scan any grocery barcode');
  await app.tap('Continue');
  await app.capture('scan-denied', 'Camera access is off');
  await app.tap('Recent scans');
  await app.capture('recent-scans-empty', 'No scans yet');
  await app.tap('Back');
  await app.tap('Type code');
  await app.capture('type-code', 'Enter every digit');
  await app.fill('Barcode digits', '1234567890');
  await app.tap('Check for recalls');
  await app.capture('type-code-invalid', 'Invalid barcode');
});

test.describe('with the camera allowed', () => {
  test.use({ permissions: ['camera'] });

  test('a real read from the video', async ({ app }) => {
    await app.completeOnboarding();
    await app.capture('result-red', '1 open recall lists this barcode');
    await app.capture('result-red-advice', 'Return it to the store');
  });

  test('the frame', async ({ app }) => {
    // Without its decoder the camera reads nothing, so the screen stays on Scan.
    await app.page.route(/\.wasm/, () => undefined);
    await app.completeOnboarding();
    await app.capture('scan', 'Point at the barcode');
    await app.control('setFault', 'offline');
    await app.capture('scan-offline', 'Offline. Saved results');
  });

  test('a camera that fails to start', async ({ app }) => {
    await app.page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('In use', 'NotReadableError'));
    });
    await app.launch();
    await app.control('writeRecordsAndRestart', {
      app: { settings: { onboardingDone: true, lastRecheckAllAt: null } },
    });
    await app.capture('scan-camera-error', 'The camera didn’t start');
  });
});

test('green results', async ({ app }) => {
  await app.completeOnboarding();
  await app.typeBarcode('098765432105');
  await app.capture('result-green-unnamed', 'No name yet');
  await app.tapText('No name yet');
  await app.fill('Name', 'Creamy Peanut Butter');
  await app.fill('Brand', 'Marlow’s');
  await app.capture('result-name-sheet', 'It’s remembered');
  await app.control('setFault', 'serverError');
  await app.tap('Save name');
  await app.capture('result-similar-failed', 'The name search failed');
  await app.control('setFault', null);
  await app.tap('Search again');
  await app.waitForText('Peanut Butter Cups');
  await app.capture('result-green', 'No recall found');
  await app.tap('Back');
  await app.typeBarcode('254321003497');
  await app.capture('result-green-store-label', 'This is a store-printed label');
  await app.tapText('Name this product');
  await app.fill('Name', 'Potato salad');
  await app.tap('Save name');
  await app.capture('result-similar-none', 'None found');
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
    await app.capture(name, text);
    await app.tap('Back');
  }
  await app.tap('Recent scans');
  await app.capture('recent-scans', 'Opening a saved result');
});

test('results without a verdict', async ({ app }) => {
  await app.completeOnboarding();
  await app.control('setFault', 'serverError');
  await app.typeBarcode('012345678905');
  await app.capture('result-failed-known-recall', 'A recall lists this barcode');
  await app.tap('Back');
  await app.control('setFault', 'offline');
  await app.typeBarcode('098765432105');
  await app.capture('result-needs-connection', 'Needs a connection');
  await app.stallRequests();
  await app.tap('Try again');
  await app.capture('result-checking', 'Looking through recall reports');
});

test('Recent scans while the snapshot file is read', async ({ app }) => {
  await app.completeOnboarding();
  await app.control('loadSamplePantry');
  await app.page.evaluate(() => {
    const snapshotFile = { readText: () => new Promise(() => undefined) };
    globalThis.devController.restartApp('sample', { snapshotFile });
  });
  await app.tap('Recent scans');
  await app.capture('recent-scans-loading', 'Opening a saved result');
});

test('a stale result offline', async ({ app }) => {
  await app.completeOnboarding();
  await app.control('loadSamplePantry');
  await app.control('setFault', 'offline');
  await app.tap('Recent scans');
  await app.tapText('Coffee Beans');
  await app.capture('result-offline-stale', 'Out of date');
});
