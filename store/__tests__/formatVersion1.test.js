import storedValues from './formatVersion1.json';
import { launchStore } from '../../test/storeActions';
import { createPhone } from '../../test/storeHarness';

// The fixture is what a released app wrote. Never edit it: a later format needs a migration.
test('records of format version 1 open whole', async () => {
  const phone = createPhone();
  phone.network.setIsOnline(false);
  for (const [key, record] of Object.entries(storedValues)) {
    phone.keyValueStore.values.set(key, JSON.stringify(record));
  }
  const store = await launchStore(phone, {
    billing: { getEntitlement: () => Promise.reject(new Error('Offline')) },
  });
  const loadedRecords = Object.values(store.getState().records).flatMap(Object.values);
  expect(loadedRecords).toEqual(Object.values(storedValues));
});
