import * as v from 'valibot';
import {
  APP_RECORD_SCHEMAS,
  COLLECTION_NAMES,
  COLLECTION_SCHEMAS,
  createEmptyRecords,
  FORMAT_VERSION,
} from '../domain/recordSchemas';

export class NewerFormatError extends Error {}

const getSchema = (collectionName, id) =>
  collectionName === 'app' ? APP_RECORD_SCHEMAS[id] : COLLECTION_SCHEMAS[collectionName];

/**
 * Stores one record per key, `<namespace>:v<format version>:<collection>:<id>`, in `keyValueStore`
 * (AsyncStorage). Records are `{ [collection]: { [id]: record } }`.
 */
export function createStorage(keyValueStore, namespace) {
  const recordPrefix = `${namespace}:v${FORMAT_VERSION}:`;
  const unreadableValues = new Map();

  async function listKeys() {
    const keys = await keyValueStore.getAllKeys();
    return keys.filter((key) => key.startsWith(`${namespace}:`));
  }

  function assertNoNewerFormat(keys) {
    const getVersion = (key) => Number(key.split(':')[1].slice(1));
    const newerKey = keys.find((key) => getVersion(key) > FORMAT_VERSION);
    if (newerKey) {
      throw new NewerFormatError(`Key ${newerKey} is newer than format version ${FORMAT_VERSION}`);
    }
  }

  /** Resolves to `{ records, unreadableCount }`. An unreadable record stays in storage. */
  async function loadRecords() {
    const keys = await listKeys();
    assertNoNewerFormat(keys);
    const records = createEmptyRecords();
    const recordKeys = keys.filter((key) => key.startsWith(recordPrefix));
    for (const [key, value] of await keyValueStore.multiGet(recordKeys)) {
      const [collectionName, ...idParts] = key.slice(recordPrefix.length).split(':');
      const id = idParts.join(':');
      try {
        records[collectionName][id] = v.parse(getSchema(collectionName, id), JSON.parse(value));
      } catch {
        unreadableValues.set(key, value ?? '');
      }
    }
    return { records, unreadableCount: unreadableValues.size };
  }

  async function backUpUnreadableValues(keys) {
    for (const key of keys.filter((candidate) => unreadableValues.has(candidate))) {
      const backupKey = `${namespace}:unreadable:${Date.now()}:${key}`;
      await keyValueStore.multiSet([[backupKey, unreadableValues.get(key)]]);
      unreadableValues.delete(key);
    }
  }

  async function writeCollection(collectionName, recordsById) {
    const writtenPairs = [];
    const removedKeys = [];
    for (const [id, record] of Object.entries(recordsById)) {
      const key = `${recordPrefix}${collectionName}:${id}`;
      if (record === null) {
        removedKeys.push(key);
      } else {
        // A record that the next launch could not read must not be confirmed as saved.
        v.assert(getSchema(collectionName, id), record);
        writtenPairs.push([key, JSON.stringify(record)]);
      }
    }
    await backUpUnreadableValues(writtenPairs.map(([key]) => key));
    if (writtenPairs.length > 0) await keyValueStore.multiSet(writtenPairs);
    if (removedKeys.length > 0) await keyValueStore.multiRemove(removedKeys);
  }

  /**
   * Writes `changes`, which are records in which null means removal. A multi-key write is not
   * atomic on iOS, so a collection is written before the collections that refer to it.
   */
  async function writeChanges(changes) {
    for (const collectionName of COLLECTION_NAMES.filter((name) => changes[name])) {
      await writeCollection(collectionName, changes[collectionName]);
    }
  }

  async function deleteAllRecords() {
    await keyValueStore.multiRemove(await listKeys());
    unreadableValues.clear();
  }

  return { loadRecords, writeChanges, deleteAllRecords };
}
