import { groupBy, indexBy, removeDuplicates } from '../utils/collections';
import { mergeHistories } from './checkHistory';

const combineLists = (local, imported, key) => removeDuplicates([...local[key], ...imported[key]]);

/** Both arguments have the same keys, since they passed the same schema. */
const hasSameFields = (first, second) =>
  Object.keys(first).every((key) => JSON.stringify(first[key]) === JSON.stringify(second[key]));

function mergeItem(local, imported) {
  if (!local) return { ...imported, photoPaths: [] };
  return {
    ...(imported.updatedAt > local.updatedAt ? imported : local),
    photoPaths: local.photoPaths,
    manualRecallNumbers: combineLists(local, imported, 'manualRecallNumbers'),
    acknowledgedRecallNumbers: combineLists(local, imported, 'acknowledgedRecallNumbers'),
  };
}

const pickLatestFetched = (local, imported) =>
  local && local.fetchedAt >= imported.fetchedAt ? local : imported;

function mergeProduct(local, imported) {
  if (local && Boolean(local.name) !== Boolean(imported.name)) return local.name ? local : imported;
  return pickLatestFetched(local, imported);
}

const mergeHistory = (local, imported) => mergeHistories(local ?? [], imported);

/** Returns the merged records that differ from the local ones. */
function mergeCollection(localRecords, importedRecords, mergeRecord) {
  const changedEntries = Object.entries(importedRecords)
    .map(([key, imported]) => [key, mergeRecord(localRecords[key], imported)])
    .filter(([key, merged]) => !localRecords[key] || !hasSameFields(merged, localRecords[key]));
  return Object.fromEntries(changedEntries);
}

/** Returns the record changes that merge a `parseExport` result into `records`. */
export function mergeImport(records, { items, products, checks, recalls }) {
  const histories = Object.fromEntries(groupBy(checks, (check) => check.barcode));
  return {
    recalls: mergeCollection(records.recalls, indexBy(recalls, 'recallNumber'), pickLatestFetched),
    products: mergeCollection(records.products, indexBy(products, 'barcode'), mergeProduct),
    checks: mergeCollection(records.checks, histories, mergeHistory),
    items: mergeCollection(records.items, indexBy(items, 'id'), mergeItem),
  };
}

/** Counts what the `mergeImport` result `changes` adds to `records`. */
export function summarizeImport(records, changes) {
  const itemIds = Object.keys(changes.items);
  const newItemCount = itemIds.filter((id) => !records.items[id]).length;
  const newChecks = Object.entries(changes.checks).flatMap(([gtin, history]) =>
    history.filter(({ id }) => !records.checks[gtin]?.some((check) => check.id === id)),
  );
  return {
    newItemCount,
    updatedItemCount: itemIds.length - newItemCount,
    newCheckCount: newChecks.length,
    hasChanges: Object.values(changes).some((collection) => Object.keys(collection).length > 0),
  };
}
