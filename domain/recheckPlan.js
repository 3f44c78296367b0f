import { RECHECK_ALL_INTERVAL_MS } from '../constants/limits';
import { compareLatestFirst } from '../utils/collections';
import { isWithinLast } from '../utils/dates';
import { createBarcodeFromGtin } from './barcode';
import { isInPantry, listPantryGtins } from './pantry';

/** Returns the time in milliseconds at which Recheck all is next allowed, or null if it is now. */
export function getNextRecheckTime(lastRecheckAllAt, now) {
  if (!isWithinLast(RECHECK_ALL_INTERVAL_MS, lastRecheckAllAt, now)) return null;
  return Date.parse(lastRecheckAllAt) + RECHECK_ALL_INTERVAL_MS;
}

/**
 * Returns the `barcodes` to check, longest unchecked first, and the `namedItems` to search by name.
 * A barcode that a run reached within the interval is skipped: an interrupted run resumes that way.
 */
export function planRecheck(items, checksByGtin, now) {
  const barcodes = listPantryGtins(items)
    .map((gtin) => ({
      gtin,
      recheckedAt: checksByGtin[gtin]?.find((check) => check.trigger === 'recheckAll')?.checkedAt,
    }))
    .filter(({ recheckedAt }) => !isWithinLast(RECHECK_ALL_INTERVAL_MS, recheckedAt, now))
    .sort((first, second) => compareLatestFirst(second.recheckedAt, first.recheckedAt))
    .map(({ gtin }) => createBarcodeFromGtin(gtin));
  return { barcodes, namedItems: items.filter((item) => isInPantry(item) && !item.barcode) };
}
