import { getStoreItemNumber, listShortCodes } from './barcode';
import { findPrintedCodes } from './printedCodes';
import { isOpenRecall, sortRecallsByUrgency } from './recall';

/** Returns the identifiers (see printedCodes.js) under which a report may print `gtin`. */
function listBarcodeIdentifiers(gtin) {
  const storeItemNumber = getStoreItemNumber(gtin);
  return [
    `item:${gtin.slice(1, 13)}`,
    `core:${gtin.slice(3, 13)}`,
    ...listShortCodes(gtin).flatMap((code) => [`short:${code}`, `short:${code.slice(0, 7)}`]),
    ...(storeItemNumber ? [`store:${storeItemNumber}`] : []),
  ];
}

/** Returns the Set of identifiers that `recall` prints. */
export function extractBarcodeIdentifiers(recall) {
  const printedCodes = [recall.productDescription, recall.codeInfo].flatMap(findPrintedCodes);
  const identifiers = printedCodes.map((printedCode) => printedCode.identifier);
  // Stores reuse item numbers, so one identifies a product only while its recall is open.
  return new Set(
    isOpenRecall(recall)
      ? identifiers
      : identifiers.filter((identifier) => !identifier.startsWith('store:')),
  );
}

/** Adds `recalls` to `recallIndex`, a Map from identifier to recalls, and returns that Map. */
export function indexRecalls(recalls, recallIndex = new Map()) {
  for (const recall of recalls) {
    for (const identifier of extractBarcodeIdentifiers(recall)) {
      if (!recallIndex.has(identifier)) recallIndex.set(identifier, []);
      recallIndex.get(identifier).push(recall);
    }
  }
  return recallIndex;
}

/** Returns the indexed recalls that list `gtin`, most urgent first. */
export function findMatchingRecalls(recallIndex, gtin) {
  const recalls = listBarcodeIdentifiers(gtin).flatMap((key) => recallIndex.get(key) ?? []);
  return sortRecallsByUrgency(new Set(recalls));
}

/** Returns the sorted `{ start, end }` ranges at which `text` prints `gtin`. */
export function findBarcodeRanges(text, gtin) {
  const identifiers = listBarcodeIdentifiers(gtin);
  return findPrintedCodes(text)
    .filter(({ identifier }) => identifiers.includes(identifier))
    .sort((first, second) => first.start - second.start);
}
