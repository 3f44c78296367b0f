import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import {
  compareByCreationTime,
  createPantryEntry,
  listPantryGtins,
  sortPantryEntries,
} from '../../domain/pantry';
import { summarizeWeeks } from '../../domain/spending';
import { selectToday } from './session';

// An entry keeps its identity while its item and history do, so an edit renders one row again.
const getPantryEntry = weakMapMemoize(createPantryEntry);

export const selectItem = (state, itemId) => state.records.items[itemId];

export const selectItems = createSelector([(state) => state.records.items], (items) =>
  Object.values(items),
);

export const selectPantryEntries = createSelector(
  [selectItems, (state) => state.records.checks],
  (items, checks) =>
    sortPantryEntries(items.map((item) => getPantryEntry(item, checks[item.barcode]))),
);

export const selectRecalledEntries = createSelector([selectPantryEntries], (entries) =>
  entries.filter((entry) => entry.isRecalled),
);

export const selectNewlyRecalledItems = createSelector([selectRecalledEntries], (entries) =>
  entries.filter((entry) => entry.hasNewRecall).map((entry) => entry.item),
);

export const selectPantryGtins = createSelector([selectItems], listPantryGtins, {
  memoizeOptions: { resultEqualityCheck: shallowEqual },
});

/** Returns the items with `gtin`, latest addition first. */
export const selectPurchases = createSelector(
  [selectItems, (_state, gtin) => gtin],
  (items, gtin) =>
    gtin ? items.filter((item) => item.barcode === gtin).sort(compareByCreationTime) : [],
);

export const selectSpendingWeeks = createSelector([selectItems, selectToday], summarizeWeeks);
