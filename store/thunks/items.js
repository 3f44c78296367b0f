import { findLatestVerdict } from '../../domain/checkHistory';
import { createItem } from '../../domain/pantry';
import { getRecallNumber } from '../../domain/recall';
import { indexBy, removeDuplicates } from '../../utils/collections';
import { getCurrentTimestamp } from '../../utils/dates';
import { selectItem } from '../selectors/pantry';
import { selectKnownRecalls } from '../selectors/results';
import { saveRecords } from './persistence';
import { deleteUnreferencedPhotos } from './photos';
import { buildProductNameChanges } from './products';

/** Returns the changes that merge `getFields(item)` into each item that still exists. */
export function buildItemChanges(records, itemIds, getFields) {
  const items = itemIds.map((itemId) => records.items[itemId]).filter(Boolean);
  const changedItems = items.map((item) => ({ ...item, ...getFields(item) }));
  return { items: indexBy(changedItems, 'id') };
}

const buildEditChanges = (records, itemIds, getFields) =>
  buildItemChanges(records, itemIds, (item) => ({
    ...getFields(item),
    updatedAt: getCurrentTimestamp(),
  }));

/**
 * Creates or updates the item `itemId` from an ItemFormSchema output. `isResultSeen` says that the
 * user comes from the barcode's result, so its recalls need no notice. Resolves to whether it saved.
 */
export const saveItem =
  (itemId, { barcode, ...fields }, { isResultSeen = false } = {}) =>
  async (dispatch, getState) => {
    const previousPhotoPaths = selectItem(getState(), itemId)?.photoPaths ?? [];
    const buildChanges = (records) => {
      const now = getCurrentTimestamp();
      const existingItem = records.items[itemId];
      const item = {
        ...(existingItem ?? createItem(itemId, now)),
        ...fields,
        barcode: barcode?.gtin ?? null,
        updatedAt: now,
      };
      if (isResultSeen) {
        item.acknowledgedRecallNumbers = selectKnownRecalls(getState(), item.barcode).map(
          getRecallNumber,
        );
      }
      if (barcode || item.name !== existingItem?.name) item.nameMatchRecallNumbers = [];
      const namesProduct = barcode && (!existingItem || !records.products[barcode.gtin]?.name);
      return {
        ...(namesProduct && buildProductNameChanges(records, barcode, fields)),
        items: { [itemId]: item },
      };
    };
    const isSaved = await dispatch(saveRecords(buildChanges, { subject: 'this item' }));
    await dispatch(deleteUnreferencedPhotos(previousPhotoPaths));
    return isSaved;
  };

export const deleteItem = (itemId) => async (dispatch, getState) => {
  const photoPaths = selectItem(getState(), itemId)?.photoPaths ?? [];
  const isDeleted = await dispatch(
    saveRecords(() => ({ items: { [itemId]: null } }), { subject: 'the deletion' }),
  );
  await dispatch(deleteUnreferencedPhotos(photoPaths));
  return isDeleted;
};

export const setItemConsumed = (itemId, isConsumed) =>
  saveRecords(
    (records) =>
      buildEditChanges(records, [itemId], () => ({
        consumedAt: isConsumed ? getCurrentTimestamp() : null,
      })),
    { subject: 'this change' },
  );

/** `isMarkedByItemId` lists the items whose mark for `recall` is to be set or removed. */
export const setRecallMarks = (recall, isMarkedByItemId) =>
  saveRecords(
    (records) => ({
      recalls: { [recall.recallNumber]: recall },
      ...buildEditChanges(records, Object.keys(isMarkedByItemId), (item) => ({
        manualRecallNumbers: [
          ...item.manualRecallNumbers.filter((number) => number !== recall.recallNumber),
          ...(isMarkedByItemId[item.id] ? [recall.recallNumber] : []),
        ],
      })),
    }),
    { subject: 'the marks' },
  );

export const removeRecallMark = (itemId, recallNumber) =>
  saveRecords(
    (records) =>
      buildEditChanges(records, [itemId], (item) => ({
        manualRecallNumbers: item.manualRecallNumbers.filter((number) => number !== recallNumber),
      })),
    { subject: 'this change' },
  );

/** Ends the new-recall notice of every item with `gtin`. It is not an edit, so `updatedAt` stays. */
export const acknowledgeRecalls = (gtin) =>
  saveRecords((records) => {
    const recallNumbers = findLatestVerdict(records.checks[gtin])?.matchedRecallNumbers ?? [];
    const itemIds = Object.keys(records.items).filter((id) => records.items[id].barcode === gtin);
    return buildItemChanges(records, itemIds, (item) => ({
      acknowledgedRecallNumbers: removeDuplicates([
        ...item.acknowledgedRecallNumbers,
        ...recallNumbers,
      ]),
    }));
  });
