const { test } = require('./fixture');

async function importFile(app, files) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.tapText('Import pantry');
  await (await fileChooser).setFiles(files);
}

test('settings, export and import', async ({ app }) => {
  await app.completeOnboarding();
  await app.callController('loadSamplePantry');
  await app.openTab('Settings');
  await app.captureScreen('settings', 'Free plan');
  await app.captureScreen('settings-end', /^PantryFlag \d/);
  const download = app.page.waitForEvent('download');
  await app.tapText('Export pantry (JSON)');
  const exportPath = await (await download).path();
  await importFile(app, exportPath);
  await app.captureScreen('import-nothing-new', 'Nothing new to import');
  await app.tapControl('OK');
  await importFile(app, { name: 'list.txt', mimeType: 'text/plain', buffer: Buffer.from('milk') });
  await app.captureScreen('import-refused', 'Can’t import this file');
  await app.tapControl('OK');
  await app.tapText('Delete all data');
  await app.captureScreen('delete-all', 'Delete all data?');
  await app.tapControl('Delete everything');
  await app.tapControl('Continue');
  await app.openTab('Settings');
  await importFile(app, exportPath);
  await app.captureScreen('import-preview', 'Import this pantry?');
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
  await app.callController('restartApp');
  await app.openTab('Settings');
  await app.captureScreen('settings-unreadable', 'Nothing was deleted');
  await writeKey(':v2:items:newer');
  await app.callController('restartApp');
  await app.captureScreen('startup-newer-format', 'Update PantryFlag');
  await app.callController('restartApp', 'sample', { storage: {} });
  await app.captureScreen('startup-load-failed', 'Couldn’t open your pantry');
});

test('a screen that throws', async ({ app }) => {
  await app.completeOnboarding();
  await app.callController('restartApp', 'sample', { device: {} });
  await app.captureScreen('crash', 'Something went wrong');
  // React logs the error that this scenario causes.
  app.problems.length = 0;
});

test('the dev menu', async ({ app }) => {
  await app.page.goto('/');
  await app.tapText('Dev menu');
  await app.captureScreen('dev-menu', 'Sample barcodes');
});
