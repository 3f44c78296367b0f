import * as v from 'valibot';
import { describeInvalidBarcode, parseBarcode } from './barcode';
import { formatPriceInput, parsePriceCents } from './price';
import { FIELD_SCHEMAS } from './recordSchemas';

/** Trims the typed text, and gives null for a blank field and `schema`'s output otherwise. */
const createOptionalField = (schema) =>
  v.pipe(
    v.string(),
    v.transform((text) => text.trim() || null),
    v.nullable(schema),
  );

const BarcodeTextSchema = v.pipe(
  v.string(),
  v.check(
    (text) => parseBarcode(text) !== null,
    ({ input }) => `Invalid barcode. ${describeInvalidBarcode(input)}`,
  ),
  v.transform(parseBarcode),
);

const PriceTextSchema = v.pipe(
  v.string(),
  v.transform(parsePriceCents),
  v.number('Enter a price like 3.50.'),
  FIELD_SCHEMAS.priceCents,
);

export const ProductFormSchema = v.object({
  name: v.pipe(v.string(), v.trim(), FIELD_SCHEMAS.name),
  brand: createOptionalField(FIELD_SCHEMAS.brand),
});

/** Its output has the item's field names, with a `parseBarcode` result or null as `barcode`. */
export const ItemFormSchema = v.object({
  ...ProductFormSchema.entries,
  barcode: createOptionalField(BarcodeTextSchema),
  priceCents: createOptionalField(PriceTextSchema),
  quantity: v.pipe(v.string(), v.transform(Number), FIELD_SCHEMAS.quantity),
  purchaseDate: FIELD_SCHEMAS.purchaseDate,
  store: createOptionalField(FIELD_SCHEMAS.store),
  notes: createOptionalField(FIELD_SCHEMAS.notes),
  photoPaths: FIELD_SCHEMAS.photoPaths,
});

/** Returns the input of ItemFormSchema for an item, or for the part of one that is known. */
export function createItemFormValues(item, displayCode) {
  return {
    name: item.name ?? '',
    brand: item.brand ?? '',
    barcode: displayCode ?? '',
    priceCents: formatPriceInput(item.priceCents ?? null),
    quantity: String(item.quantity ?? 1),
    purchaseDate: item.purchaseDate ?? null,
    store: item.store ?? '',
    notes: item.notes ?? '',
    photoPaths: item.photoPaths ?? [],
  };
}
