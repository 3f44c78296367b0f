const { test } = require('./fixture');

const scrollToEnd = (app) =>
  app.page
    .getByTestId('search-results')
    .evaluate((list) => Object.assign(list, { scrollTop: list.scrollHeight }).scrollTop);

test('search results', async ({ app }) => {
  await app.completeOnboarding();
  await app.openTab('Search');
  await app.capture('search-latest', 'Latest recalls');
  await app.fill('Search recalls', 'cheese');
  await app.capture('search-results', 'Newest first');
  await app.control('setFault', 'serverError');
  await scrollToEnd(app);
  await app.capture('search-page-failed', 'Couldn’t load more reports');
  await app.control('setFault', null);
  await app.fill('Search recalls', 'peanut butter');
  await app.capture('search-end', 'That’s every report that matches.');
  await app.fill('Search recalls', 'cheese');
  await app.waitForText('33 reports match');
  await app.stallRequests();
  await scrollToEnd(app);
  await app.capture('search-loading-more', 'Search recalls');
});

test('search states without rows', async ({ app }) => {
  await app.launch();
  await app.control('setFault', 'serverError');
  await app.tap('Continue');
  await app.openTab('Search');
  await app.capture('search-idle', 'Many reports list no barcode');
  for (const [name, fault, searchText, text] of [
    ['search-failed', 'serverError', 'cheese', 'The search failed'],
    ['search-loading', 'stall', 'milk', 'Searching…'],
    ['search-empty', null, 'dragonfruit', 'No recalls match'],
    ['search-no-words', null, '???', 'Nothing to search for yet'],
    ['search-barcode', null, '098765432105', 'That looks like a barcode'],
    ['search-offline', 'offline', 'cheese', 'Search needs a connection'],
  ]) {
    await app.control('setFault', fault);
    await app.fill('Search recalls', searchText);
    await app.capture(name, text);
  }
});

test('recall detail', async ({ app }) => {
  await app.completeOnboarding();
  await app.typeBarcode('012345678905');
  await app.tap('Full report');
  await app.capture('recall-detail', 'Recall report');
  await app.capture('recall-detail-fields', /, retrieved /);
  await app.tap('Mark pantry items');
  await app.capture('mark-items-empty', 'Your pantry is empty');
  await app.control('loadSamplePantry');
  await app.typeBarcode('036925814705');
  await app.tap('Full report');
  await app.capture('recall-detail-long', 'Product description');
  await app.fill('Find your lot', 'gv 523');
  await app.capture('recall-detail-lot-found', 'Type more of the code');
  await app.fill('Find your lot', 'zz99');
  await app.capture('recall-detail-lot-missing', 'Read the full list');
  await app.tap('Mark pantry items');
  await app.tapFirstText('Rolled Oats');
  await app.capture('mark-items', 'A marked item stays red');
  await app.tap('Save marks');
  await app.tap('Back');
  await app.tap('Back');
  await app.openTab('Pantry');
  await app.tapText('Marked by you');
  await app.capture('item-marked', 'Remove my mark');
  await app.tap('Check now');
  await app.capture('result-green-marked', 'You marked this product');
});
