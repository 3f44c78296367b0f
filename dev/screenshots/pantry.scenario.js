const { test } = require('./fixture');

const LONGEST_NAME =
  'Extra Virgin Cold Pressed Organic Mediterranean Olive Oil with Rosemary, 3 L tin';

test('an empty pantry and the item form', async ({ app }) => {
  await app.completeOnboarding();
  await app.openTab('Pantry');
  await app.captureScreen('pantry-empty', 'Scan your first item');
  await app.tapText('Spent this week');
  await app.captureScreen('spending-empty', 'No purchases yet');
  await app.tapControl('Add an item');
  await app.captureScreen('item-add', 'Add to pantry');
  await app.fillField('Barcode', '12345');
  await app.fillField('Price each', '3.5.0');
  await app.tapControl('Save');
  await app.captureScreen('item-invalid', 'Enter a price like');
  await app.tapControl('Other', 'radio');
  await app.captureScreen('item-calendar', 'Clear the date');
  await app.tapControl('Close');
  await app.tapControl('Back');
  await app.captureScreen('item-discard', 'Discard your changes?');
});

test('the longest name and the highest price', async ({ app }) => {
  await app.completeOnboarding();
  await app.openTab('Pantry');
  await app.tapControl('Add an item by hand');
  await app.fillField('Name', LONGEST_NAME);
  await app.fillField('Price each', '$1,000.00');
  await app.fillField('Quantity', '99');
  await app.captureScreen('item-extreme', 'Price each');
  await app.tapControl(/^Save/);
  await app.captureScreen('pantry-extreme', 'No barcode');
  await app.tapControl('Recalled', 'radio');
  await app.captureScreen('pantry-filter-empty', 'Nothing is flagged');
  await app.tapText('Spent this week');
  await app.captureScreen('spending-extreme', 'Weekly average');
});

test('a stocked pantry', async ({ app }) => {
  await app.completeOnboarding();
  await app.callController('loadSamplePantry');
  await app.captureScreen('scan-new-recall', 'New recall in your pantry');
  await app.openTab('Pantry');
  await app.captureScreen('pantry-new-recall', 'New recall in your pantry');
  await app.tapText('New recall in your pantry');
  await app.captureScreen('item-recalled', 'Open the report and compare');
  await app.captureScreen('item-history', 'Delete item');
  await app.tapText('Delete item');
  await app.captureScreen('item-delete', 'Delete this item?');
  await app.tapControl('Cancel');
  await app.tapControl('Back');
  await app.captureScreen('pantry', '1 item is recalled');
  await app.tapText('Spent this week');
  await app.captureScreen('spending', 'Weekly average');
  await app.tapControl('Back');
  await app.tapFirstText('Creamy Peanut Butter');
  await app.tapText('Used up or thrown away');
  await app.captureScreen('item-used-up', 'It’s no longer rechecked');
});

test('Recheck all', async ({ app }) => {
  await app.completeOnboarding();
  await app.callController('loadSamplePantry');
  await app.openTab('Pantry');
  await app.stallRequests();
  await app.tapControl('Recheck all');
  await app.captureScreen('recheck-progress', 'Rechecking:');
  await app.tapControl('Cancel');
  await app.captureScreen('recheck-stopped', 'Recheck stopped');
  await app.tapControl('Done');
  await app.callController('setFault', null);
  await app.callController('publishRecall');
  await app.tapControl('Recheck all');
  await app.captureScreen('recheck-summary', 'turned red');
  await app.tapControl('Done');
  await app.captureScreen('recheck-unavailable', 'Available again');
  await app.tapFirstText('Baby spinach');
  await app.captureScreen('item-similar', 'They match this item’s name');
});
