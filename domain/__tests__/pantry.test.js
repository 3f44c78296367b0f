import { HOUR_MS } from '../../constants/limits';
import { buildCheck, buildItem, CLEAN_BARCODE } from '../../test/builders';
import { createPantryEntry, findTripStore, sortPantryEntries } from '../pantry';

const { gtin } = CLEAN_BARCODE;

test('a failed check changes no status', () => {
  const history = [
    buildCheck(gtin, { recallNumbers: null }),
    buildCheck(gtin, { recallNumbers: ['F-1'] }),
  ];
  expect(createPantryEntry(buildItem({ barcode: gtin }), history).status).toBe('red');
});

test('a second recall is new although the first was acknowledged', () => {
  const item = buildItem({ barcode: gtin, acknowledgedRecallNumbers: ['F-1'] });
  const history = [buildCheck(gtin, { recallNumbers: ['F-1', 'F-2'] })];
  expect(createPantryEntry(item, history).hasNewRecall).toBe(true);
});

test('a shopping trip’s store is offered for one hour', () => {
  const items = [buildItem({ store: 'Corner Market' })];
  const stores = [HOUR_MS - 1, HOUR_MS].map((ageMs) => findTripStore(items, Date.now() + ageMs));
  expect(stores).toEqual(['Corner Market', undefined]);
});

test('recalled items sort first and consumed items last', () => {
  const marked = { manualRecallNumbers: ['F-1'] };
  const entries = [
    { name: 'recalled', ...marked },
    { name: 'unchecked' },
    { name: 'consumed', ...marked, consumedAt: '2027-01-12T00:00:00.000Z' },
  ].map((fields) => createPantryEntry(buildItem(fields)));
  expect(sortPantryEntries([...entries].reverse())).toEqual(entries);
});
