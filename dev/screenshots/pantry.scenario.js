const { test } = require('./fixture');

const LONGEST_NAME =
  'Extra Virgin Cold Pressed Organic Mediterranean Olive Oil with Rosemary, 3 L tin';

test('an empty pantry and the item form', async ({ app }) => {
  await app.completeOnboarding();
  await app.openTab('Pantry');
  await app.capture('pantry-empty', 'Scan your first item');
  await app.tapText('Spent this week');
  await app.capture('spending-empty', 'No purchases yet');
  await app.tap('Add an item');
  await app.capture('item-add', 'Add to pantry');
  await app.fill('Barcode', '12345');
  await app.fill('Price each', '3.5.0');
  await app.tap('Save');
  await app.capture('item-invalid', 'Enter a price like');
  await app.tap('Other', 'radio');
  await app.capture('item-calendar', 'Clear the date');
  await app.tap('Close');
  await app.tap('Back');
  await app.capture('item-discard', 'Discard your changes?');
});

test('the longest name and the highest price', async ({ app }) => {
  await app.completeOnboarding();
  await app.openTab('Pantry');
  await app.tap('Add an item by hand');
  await app.fill('Name', LONGEST_NAME);
  await app.fill('Price each', '$1,000.00');
  await app.fill('Quantity', '99');
  await app.capture('item-extreme', 'Price each');
  await app.tap(/^Save/);
  await app.capture('pantry-extreme', 'No barcode');
  await app.tap('Recalled', 'radio');
  await app.capture('pantry-filter-empty', 'Nothing is flagged');
  await app.tapText('Spent this week');
  await app.capture('spending-extreme', 'Weekly average');
});

test('a stocked pantry', async ({ app }) => {
  await app.completeOnboarding();
  await app.control('loadSamplePantry');
  await app.capture('scan-new-recall', 'New recall in your pantry');
  await app.openTab('Pantry');
  await app.capture('pantry-new-recall', 'New recall in your pantry');
  await app.tapText('New recall in your pantry');
  await app.capture('item-recalled', 'Open the report and compare');
  await app.capture('item-history', 'Delete item');
  await app.tapText('Delete item');
  await app.capture('item-delete', 'Delete this item?');
  await app.tap('Cancel');
  await app.tap('Back');
  await app.capture('pantry', '1 item is recalled');
  await app.tapText('Spent this week');
  await app.capture('spending', 'Weekly average');
  await app.tap('Back');
  await app.tapFirstText('Creamy Peanut Butter');
  await app.tapText('Used up or thrown away');
  await app.capture('item-used-up', 'It’s no longer rechecked');
});

test('Recheck all', async ({ app }) => {
  await app.completeOnboarding();
  await app.control('loadSamplePantry');
  await app.openTab('Pantry');
  await app.stallRequests();
  await app.tap('Recheck all');
  await app.capture('recheck-progress', 'Rechecking:');
  await app.tap('Cancel');
  await app.capture('recheck-stopped', 'Recheck stopped');
  await app.tap('Done');
  await app.control('setFault', null);
  await app.control('publishRecall');
  await app.tap('Recheck all');
  await app.capture('recheck-summary', 'turned red');
  await app.tap('Done');
  await app.capture('recheck-unavailable', 'Available again');
  await app.tapFirstText('Baby spinach');
  await app.capture('item-similar', 'They match this item’s name');
});
