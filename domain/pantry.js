import { HOUR_MS } from '../constants/limits';
import { compareLatestFirst, removeDuplicates } from '../utils/collections';
import { getWeekEnd, getWeekStart, isWithinLast } from '../utils/dates';
import { foldText } from '../utils/text';
import { findLatestVerdict } from './checkHistory';

const foldForFilter = (text) => foldText(text).replace(/'/g, '');

export function createItem(id, createdAt) {
  return {
    id,
    manualRecallNumbers: [],
    nameMatchRecallNumbers: [],
    acknowledgedRecallNumbers: [],
    consumedAt: null,
    createdAt,
  };
}

export const isInPantry = (item) => item.consumedAt === null;

/** A manual mark outlives every check. */
export function getItemStatus(item, latestVerdict) {
  if (item.manualRecallNumbers.length > 0) return 'red';
  return latestVerdict?.verdict ?? 'unchecked';
}

function getSortRank(item, status, hasNewRecall) {
  if (!isInPantry(item)) return 3;
  if (status !== 'red') return 2;
  return hasNewRecall ? 0 : 1;
}

/** Joins an item with what is derived from the check `history` of its barcode. */
export function createPantryEntry(item, history) {
  const latestVerdict = findLatestVerdict(history);
  const status = getItemStatus(item, latestVerdict);
  const hasNewRecall =
    isInPantry(item) &&
    status === 'red' &&
    (latestVerdict?.matchedRecallNumbers ?? []).some(
      (recallNumber) => !item.acknowledgedRecallNumbers.includes(recallNumber),
    );
  return {
    item,
    status,
    checkedAt: latestVerdict?.checkedAt ?? null,
    isRecalled: status === 'red' && isInPantry(item),
    hasNewRecall,
    sortRank: getSortRank(item, status, hasNewRecall),
    createdTime: Date.parse(item.createdAt),
    filterText: foldForFilter(`${item.name} ${item.brand ?? ''}`),
  };
}

export const compareByCreationTime = (first, second) =>
  compareLatestFirst(first.createdAt, second.createdAt) || compareLatestFirst(first.id, second.id);

/** Returns the store of the latest item that was added in the last hour, if there is one. */
export function findTripStore(items, now) {
  const tripItems = items.filter(
    (item) => item.store && isWithinLast(HOUR_MS, item.createdAt, now),
  );
  return tripItems.sort(compareByCreationTime)[0]?.store;
}

/** Recalled items first and consumed items last; the latest addition first within each group. */
export const sortPantryEntries = (entries) =>
  [...entries].sort(
    (first, second) =>
      first.sortRank - second.sortRank ||
      second.createdTime - first.createdTime ||
      compareByCreationTime(first.item, second.item),
  );

/** Keeps the entries whose name or brand contains every word of `nameText`. */
export function filterEntriesByName(entries, nameText) {
  const words = foldForFilter(nameText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return entries;
  return entries.filter(({ filterText }) => words.every((word) => filterText.includes(word)));
}

/** `filter` is all, recalled or thisWeek. */
export function filterPantryEntries(entries, { filter, nameText, today }) {
  const weekStart = getWeekStart(today);
  const weekEnd = getWeekEnd(weekStart);
  const passesFilter = {
    all: () => true,
    recalled: (entry) => entry.isRecalled,
    thisWeek: ({ item }) => item.purchaseDate >= weekStart && item.purchaseDate <= weekEnd,
  }[filter];
  return filterEntriesByName(entries.filter(passesFilter), nameText);
}

/** Returns the distinct barcodes of the items that have not been consumed. */
export const listPantryGtins = (items) =>
  removeDuplicates(
    items.filter((item) => item.barcode && isInPantry(item)).map((item) => item.barcode),
  );
