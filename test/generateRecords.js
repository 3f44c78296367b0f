import { HOUR_MS } from '../constants/limits';
import { createProduct } from '../domain/product';
import { createEmptyRecords } from '../domain/recordSchemas';
import { toLocalDate } from '../utils/dates';
import { buildBarcode, buildCheck, buildItem, buildRecall } from './builders';

const BARCODES_PER_ITEM = 0.3;
const CHECKS_PER_BARCODE = 10;
const PRODUCT_NAMES = [
  'Rolled Oats',
  'Jalapeño Chips',
  'Baker’s Yeast',
  'Whole Milk',
  'Tomato Soup',
  'Wild Rice',
  'Green Tea',
];

const getPastTimestamp = (ageHours) => new Date(Date.now() - ageHours * HOUR_MS).toISOString();

function addBarcodeRecords(records, barcode, index) {
  const { gtin } = barcode;
  const recall = index % 40 === 1 && buildRecall({ code_info: `UPC ${barcode.displayCode}` });
  if (recall) records.recalls[recall.recallNumber] = recall;
  records.products[gtin] = createProduct(
    barcode,
    { name: `Product ${index}` },
    getPastTimestamp(1),
  );
  records.checks[gtin] = Array.from({ length: CHECKS_PER_BARCODE }, (_, checkIndex) =>
    buildCheck(gtin, {
      checkedAt: getPastTimestamp(24 * (checkIndex + 1)),
      recallNumbers: recall ? [recall.recallNumber] : [],
      sourceUpdatedAt: toLocalDate(getPastTimestamp(24 * (checkIndex + 5))),
    }),
  );
}

/** Returns the records of a pantry with 3 barcodes per 10 items, and 10 checks per barcode. */
export function generateRecords(itemCount) {
  const records = createEmptyRecords();
  const barcodes = Array.from({ length: itemCount * BARCODES_PER_ITEM }, (_, index) =>
    buildBarcode(index),
  );
  barcodes.forEach((barcode, index) => addBarcodeRecords(records, barcode, index));
  for (let index = 0; index < itemCount; index += 1) {
    // The multiplier scatters the ages, so that storage order is not display order.
    const createdAt = getPastTimestamp((index * 7919) % 8760);
    const hasBarcode = index < barcodes.length || index % 50 > 0;
    const item = buildItem({
      barcode: hasBarcode ? barcodes[index % barcodes.length].gtin : null,
      name: `${PRODUCT_NAMES[index % PRODUCT_NAMES.length]} ${index % 97} oz`,
      brand: 'Old Mill',
      priceCents: index % 9 === 0 ? null : 99 + (index % 1200),
      store: 'Corner Market',
      purchaseDate: toLocalDate(createdAt),
      createdAt,
    });
    records.items[item.id] = item;
  }
  return records;
}
