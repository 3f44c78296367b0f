const path = require('node:path');
const { test } = require('./fixture');

const PHOTO_PATH = path.join(__dirname, '../../assets/icon.png');

test('Paywall at the free limit', async ({ app }) => {
  await app.completeOnboarding();
  const day = await app.page.evaluate(() => new Date().toLocaleDateString('sv'));
  await app.control('writeRecordsAndRestart', { app: { usage: { day, scansUsed: 5 } } });
  await app.capture('scan-limit', '0 free scans left today');
  await app.typeBarcode('012345678905');
  await app.capture('paywall-known-recall', 'A recall lists this barcode');
  await app.tap('Close');
  await app.typeBarcode('098765432105');
  await app.waitForText('7-day free trial');
  await app.capture('paywall', 'Scan the whole cart');
  await app.tap('Restore purchases');
  await app.capture('paywall-nothing-to-restore', 'no active subscription');
  for (const [name, behavior, text] of [
    ['paywall-cancelled', 'cancelled', 'Purchase cancelled'],
    ['paywall-failed', 'networkError', 'didn’t go through'],
    ['paywall-purchasing', 'slow', 'Waiting for the store'],
  ]) {
    await app.control('setBillingBehavior', behavior);
    await app.tap('Start free trial');
    await app.capture(name, text);
  }
});

test('Paywall without plans', async ({ app }) => {
  await app.completeOnboarding();
  for (const [name, behavior, text] of [
    ['paywall-unavailable', 'noPlans', 'Pro isn’t on sale'],
    ['paywall-plans-failed', 'networkError', 'Couldn’t load the plans'],
    ['paywall-loading', 'slow', 'Search and pantry'],
  ]) {
    await app.control('setBillingBehavior', behavior);
    await app.tap('Go unlimited');
    await app.capture(name, text);
    await app.tap('Close');
  }
});

test('photos after a purchase', async ({ app }) => {
  await app.completeOnboarding();
  await app.openTab('Pantry');
  await app.tap('Add an item by hand');
  await app.fill('Name', 'Rolled Oats');
  await app.tap('Add a photo');
  await app.capture('paywall-photos', 'Billed each week');
  await app.tap('Start free trial');
  await app.capture('paywall-success', 'You’re on Pro');
  await app.tap('Continue');
  await app.capture('item-photo-source', 'Take photo');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tap('Library');
  await (await fileChooser).setFiles(PHOTO_PATH);
  await app.waitForText('1 of 3');
  await app.capture('item-photos', 'Add a photo');
  await app.tap('View photo 1');
  await app.capture('photo-viewer', 'Remove photo');
  await app.tap('Close');
  await app.page.evaluate(() =>
    Object.keys(localStorage)
      .filter((key) => key.includes('/photos/'))
      .forEach((key) => localStorage.removeItem(key)),
  );
  await app.tap('View photo 1');
  await app.capture('photo-viewer-missing', 'no longer on your phone');
  await app.tap('Close');
  await app.tap('Save');
  await app.openTab('Settings');
  await app.capture('settings-pro', 'PantryFlag Pro');
  await app.openTab('Scan');
  await app.capture('scan-pro', 'Unlimited scans with Pro');
});
