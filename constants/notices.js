export const FDA_NOTICES_URL =
  'https://www.fda.gov/safety/recalls-market-withdrawals-safety-alerts';

export const COVERAGE_NOTE =
  'Reports appear about five weeks after a recall starts, and many list no barcode. USDA meat and poultry aren’t covered.';

export const DISCLAIMER =
  'PantryFlag is not affiliated with the FDA. Reports can be late or incomplete, so don’t rely on them for medical decisions.';

export const PRIVACY_NOTE =
  'No account and no tracking. Only barcodes and the names you look up are sent, to the FDA.';
