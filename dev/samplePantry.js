import { HOUR_MS } from '../constants/limits';
import { parseBarcode } from '../domain/barcode';
import { createProduct } from '../domain/product';
import { buildBarcode, buildCheck, buildItem } from '../test/builders';
import { indexBy } from '../utils/collections';
import { toLocalDate } from '../utils/dates';
import { SAMPLE_BARCODES } from './sampleReports';

const PRODUCTS = [
  ['Creamy Peanut Butter', 'Marlow’s', 350],
  ['Sharp Cheddar, 8 oz', 'Hollow Creek', 549],
  ['Rolled Oats', 'Daybreak', 429],
  ['Baby spinach', null, null],
  ['Olive Oil, 1 L', 'Juniper Hill', 1499],
  ['Black Beans', 'Old Mill', 129],
  ['Coffee Beans', 'Red Kettle', 1200],
];
const ITEM_COUNT = 42;

function getBarcode(index) {
  if (index < 2) return parseBarcode(SAMPLE_BARCODES[1 - index].code);
  return PRODUCTS[index % PRODUCTS.length][1] ? buildBarcode(index % PRODUCTS.length) : null;
}

/** Returns the records of twelve weeks of shopping, all of it green on the day it was bought. */
export function createSamplePantry() {
  const records = { products: {}, checks: {} };
  const items = Array.from({ length: ITEM_COUNT }, (_, index) => {
    const [name, brand, priceCents] = PRODUCTS[index % PRODUCTS.length];
    const ageDays = Math.max(0, index - 4) * 2;
    const createdAt = new Date(Date.now() - ageDays * 24 * HOUR_MS - index * 1000).toISOString();
    const barcode = getBarcode(index);
    if (barcode && !records.products[barcode.gtin]) {
      records.products[barcode.gtin] = createProduct(barcode, { name, brand }, createdAt);
      records.checks[barcode.gtin] = [buildCheck(barcode.gtin, { checkedAt: createdAt })];
    }
    return buildItem({
      name,
      brand,
      priceCents,
      createdAt,
      barcode: barcode?.gtin ?? null,
      quantity: 1 + (index % 4 === 0 ? 1 : index % 3),
      store: brand && 'Corner Market',
      purchaseDate: toLocalDate(createdAt),
      consumedAt: index > 11 ? createdAt : null,
    });
  });
  return { ...records, items: indexBy(items, 'id') };
}
