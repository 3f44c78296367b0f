import { createBarcodeFromGtin } from './barcode';

/** Takes a `parseBarcode` result. There is no product source, so the user supplies the names. */
export function createProduct({ gtin, displayCode }, { name = null, brand = null }, fetchedAt) {
  return { barcode: gtin, displayCode, name, brand, imageUrl: null, source: 'manual', fetchedAt };
}

/** Returns `{ gtin, displayCode }` as last scanned, also when the product record is missing. */
export const getStoredBarcode = (gtin, product) =>
  product ? { gtin, displayCode: product.displayCode } : createBarcodeFromGtin(gtin);
