const path = require('node:path');
const { test } = require('./fixture');

const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');

test('Paywall at the free limit', async ({ app }) => {
  await app.completeOnboarding();
  const day = await app.page.evaluate(() => new Date().toLocaleDateString('sv'));
  await app.callController('writeRecordsAndRestart', { app: { usage: { day, scansUsed: 5 } } });
  await app.captureScreen('scan-limit', '0 free scans left today');
  await app.typeBarcode('012345678905');
  await app.captureScreen('paywall-known-recall', 'A recall lists this barcode');
  await app.tapControl('Close');
  await app.typeBarcode('098765432105');
  await app.waitForText('7-day free trial');
  await app.captureScreen('paywall', 'Scan the whole cart');
  await app.tapControl('Restore purchases');
  await app.captureScreen('paywall-nothing-to-restore', 'no active subscription');
  for (const [name, behavior, text] of [
    ['paywall-cancelled', 'cancelled', 'Purchase cancelled'],
    ['paywall-failed', 'networkError', 'didn’t go through'],
    ['paywall-purchasing', 'slow', 'Waiting for the store'],
  ]) {
    await app.callController('setBillingBehavior', behavior);
    await app.tapControl('Start free trial');
    await app.captureScreen(name, text);
  }
});

test('Paywall without plans', async ({ app }) => {
  await app.completeOnboarding();
  for (const [name, behavior, text] of [
    ['paywall-unavailable', 'noPlans', 'Pro isn’t on sale'],
    ['paywall-plans-failed', 'networkError', 'Couldn’t load the plans'],
    ['paywall-loading', 'slow', 'Search and pantry'],
  ]) {
    await app.callController('setBillingBehavior', behavior);
    await app.tapControl('Go unlimited');
    await app.captureScreen(name, text);
    await app.tapControl('Close');
  }
});

test('photos after a purchase', async ({ app }) => {
  await app.completeOnboarding();
  await app.openTab('Pantry');
  await app.tapControl('Add an item by hand');
  await app.fillField('Name', 'Rolled Oats');
  await app.tapControl('Add a photo');
  await app.captureScreen('paywall-photos', 'Billed each week');
  await app.tapControl('Start free trial');
  await app.captureScreen('paywall-success', 'You’re on Pro');
  await app.tapControl('Continue');
  await app.captureScreen('item-photo-source', 'Take photo');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapControl('Library');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await app.waitForText('1 of 3');
  await app.captureScreen('item-photos', 'Add a photo');
  await app.tapControl('View photo 1');
  await app.captureScreen('photo-viewer', 'Remove photo');
  await app.tapControl('Close');
  await app.page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('/photos/'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await app.tapControl('View photo 1');
  await app.captureScreen('photo-viewer-missing', 'no longer on your phone');
  await app.tapControl('Close');
  await app.tapControl('Save');
  await app.openTab('Settings');
  await app.captureScreen('settings-pro', 'PantryFlag Pro');
  await app.openTab('Scan');
  await app.captureScreen('scan-pro', 'Unlimited scans with Pro');
});
