import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { unconnectedBilling } from './billing';
import { device } from './device';
import { fileSharing } from './fileSharing';
import { network } from './network';
import { createPhotoStorage } from './photoStorage';
import { createRecallClient } from './recallClient';
import { createSnapshotFile } from './snapshotFile';
import { createStorage } from './storage';

/** Creates the phone's services. `namespace` prefixes every storage key and stored file. */
export function createServices(namespace = 'pantryflag') {
  return {
    sourceName: 'FDA enforcement reports',
    sourceCredit: 'Data provided by the U.S. Food and Drug Administration (open.fda.gov).',
    recallClient: createRecallClient(),
    storage: createStorage(AsyncStorage, namespace),
    snapshotFile: createSnapshotFile(namespace),
    photoStorage: createPhotoStorage(namespace),
    billing: unconnectedBilling,
    fileSharing,
    network,
    device,
    createId: randomUUID,
    // The device log only; nothing is uploaded.
    logError: (operationName, error) => console.info(`${operationName} failed: ${error?.message}`),
  };
}
