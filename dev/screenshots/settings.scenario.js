const { test } = require('./fixture');

async function importFile(app, files) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapText('Import pantry');
  await (await fileChooser).setFiles(files);
}

test('settings, export and import', async ({ app }) => {
  await app.completeOnboarding();
  await app.control('loadSamplePantry');
  await app.openTab('Settings');
  await app.capture('settings', 'Free plan');
  await app.capture('settings-end', /^PantryFlag \d/);
  const download = app.page.waitForEvent('download');
  await app.tapText('Export pantry (JSON)');
  const exportPath = await (await download).path();
  await importFile(app, exportPath);
  await app.capture('import-nothing-new', 'Nothing new to import');
  await app.tap('OK');
  await importFile(app, { name: 'list.txt', mimeType: 'text/plain', buffer: Buffer.from('milk') });
  await app.capture('import-refused', 'Can’t import this file');
  await app.tap('OK');
  await app.tapText('Delete all data');
  await app.capture('delete-all', 'Delete all data?');
  await app.tap('Delete everything');
  await app.tap('Continue');
  await app.openTab('Settings');
  await importFile(app, exportPath);
  await app.capture('import-preview', 'Import this pantry?');
});

test('storage problems', async ({ app }) => {
  await app.completeOnboarding();
  const writeKey = (suffix) =>
    app.page.evaluate((keySuffix) => {
      const [namespace] = Object.keys(localStorage)
        .find((key) => key.includes(':v1:'))
        .split(':');
      localStorage.setItem(namespace + keySuffix, '{');
    }, suffix);

  await writeKey(':v1:items:corrupt');
  await app.control('restartApp');
  await app.openTab('Settings');
  await app.capture('settings-unreadable', 'Nothing was deleted');
  await writeKey(':v2:items:newer');
  await app.control('restartApp');
  await app.capture('startup-newer-format', 'Update PantryFlag');
  await app.control('restartApp', 'sample', { storage: {} });
  await app.capture('startup-load-failed', 'Couldn’t open your pantry');
});

test('a screen that throws', async ({ app }) => {
  await app.completeOnboarding();
  await app.control('restartApp', 'sample', { device: {} });
  await app.capture('crash', 'Something went wrong');
  // React logs the error that this scenario causes.
  app.problems.length = 0;
});

test('the dev menu', async ({ app }) => {
  await app.page.goto('/');
  await app.tapText('Dev menu');
  await app.capture('dev-menu', 'Sample barcodes');
});
