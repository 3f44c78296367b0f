const { test } = require('./fixture');

const scrollToEnd = (app) =>
  app.page
    .getByTestId('search-results')
    .evaluate((list) => Object.assign(list, { scrollTop: list.scrollHeight }).scrollTop);

test('search results', async ({ app }) => {
  await app.completeOnboarding();
  await app.openTab('Search');
  await app.captureScreen('search-latest', 'Latest recalls');
  await app.fillField('Search recalls', 'cheese');
  await app.captureScreen('search-results', 'Newest first');
  await app.callController('setFault', 'serverError');
  await scrollToEnd(app);
  await app.captureScreen('search-page-failed', 'Couldn’t load more reports');
  await app.callController('setFault', null);
  await app.fillField('Search recalls', 'peanut butter');
  await app.captureScreen('search-end', 'That’s every report that matches.');
  await app.fillField('Search recalls', 'cheese');
  await app.waitForText('33 reports match');
  await app.stallRequests();
  await scrollToEnd(app);
  await app.captureScreen('search-loading-more', 'Search recalls');
});

test('search states without rows', async ({ app }) => {
  await app.openPage();
  await app.callController('setFault', 'serverError');
  await app.tapControl('Continue');
  await app.openTab('Search');
  await app.captureScreen('search-idle', 'Many reports list no barcode');
  for (const [name, fault, searchText, text] of [
    ['search-failed', 'serverError', 'cheese', 'The search failed'],
    ['search-loading', 'stall', 'milk', 'Searching…'],
    ['search-empty', null, 'dragonfruit', 'No recalls match'],
    ['search-no-words', null, '???', 'Nothing to search for yet'],
    ['search-barcode', null, '098765432105', 'That looks like a barcode'],
    ['search-offline', 'offline', 'cheese', 'Search needs a connection'],
  ]) {
    await app.callController('setFault', fault);
    await app.fillField('Search recalls', searchText);
    await app.captureScreen(name, text);
  }
});

test('recall detail', async ({ app }) => {
  await app.completeOnboarding();
  await app.typeBarcode('012345678905');
  await app.tapControl('Full report');
  await app.captureScreen('recall-detail', 'Recall report');
  await app.captureScreen('recall-detail-fields', /, retrieved /);
  await app.tapControl('Mark pantry items');
  await app.captureScreen('mark-items-empty', 'Your pantry is empty');
  await app.callController('loadSamplePantry');
  await app.typeBarcode('036925814705');
  await app.tapControl('Full report');
  await app.captureScreen('recall-detail-long', 'Product description');
  await app.fillField('Find your lot', 'gv 523');
  await app.captureScreen('recall-detail-lot-found', 'Type more of the code');
  await app.fillField('Find your lot', 'zz99');
  await app.captureScreen('recall-detail-lot-missing', 'Read the full list');
  await app.tapControl('Mark pantry items');
  await app.tapFirstText('Rolled Oats');
  await app.captureScreen('mark-items', 'A marked item stays red');
  await app.tapControl('Save marks');
  await app.tapControl('Back');
  await app.tapControl('Back');
  await app.openTab('Pantry');
  await app.tapText('Marked by you');
  await app.captureScreen('item-marked', 'Remove my mark');
  await app.tapControl('Check now');
  await app.captureScreen('result-green-marked', 'You marked this product');
});
