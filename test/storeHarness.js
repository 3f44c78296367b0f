import { createFreeEntitlement } from '../domain/entitlement';
import { createRecallClient } from '../services/recallClient';
import { createStorage } from '../services/storage';
import { createAppStore } from '../store/createAppStore';
import { launchApp } from '../store/thunks/lifecycle';
import { createSequentialId } from './builders';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeOpenFda } from './fakeOpenFda';
import { createMemoryStore } from './memoryStore';

export const ONBOARDED_RECORDS = {
  app: { settings: { onboardingDone: true, lastRecheckAllAt: null } },
};

/** A phone without React Native: its storage, files and network outlive each store launched on it. */
export function createPhone(reports = []) {
  const phone = {
    openFda: createFakeOpenFda({ reports }),
    network: createFakeNetwork(),
    keyValueStore: createMemoryStore(),
    snapshotText: null,
    photoNames: new Set(),
    loggedErrors: [],

    createServices: () => ({
      recallClient: createRecallClient({ adapter: phone.openFda.adapter }),
      storage: createStorage(phone.keyValueStore, 'test'),
      network: phone.network,
      billing: { getEntitlement: async () => createFreeEntitlement() },
      snapshotFile: {
        readText: async () => phone.snapshotText,
        async writeText(text) {
          if (phone.keyValueStore.remainingWriteCount <= 0)
            throw new Error('Disk full at the snapshot file');
          phone.snapshotText = text;
        },
        deleteFile() {
          phone.snapshotText = null;
        },
      },
      photoStorage: {
        listPhotos: () => [...phone.photoNames],
        deletePhoto: (name) => phone.photoNames.delete(name),
        deletePickerCache: () => undefined,
      },
      fileSharing: { deleteExportFiles: () => undefined },
      createId: createSequentialId,
      logError: (_operationName, error) => phone.loggedErrors.push(error),
    }),

    writeRecords: (records) => phone.createServices().storage.writeChanges(records),

    /** Returns a store whose launch has started. `store.launch` resolves when it has finished. */
    startStore(serviceOverrides) {
      const store = createAppStore({ ...phone.createServices(), ...serviceOverrides });
      return { ...store, launch: store.dispatch(launchApp()) };
    },
  };
  return phone;
}
