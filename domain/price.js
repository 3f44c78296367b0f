// "1,000" is a thousand dollars; a comma is a decimal mark only before one or two final digits.
const GROUPED_PRICE_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const PLAIN_PRICE_PATTERN = /^(?=.*\d)(\d*)(?:[.,](\d{0,2}))?$/;

/** Returns the cents in a typed price, or null when `text` is not a price. */
export function parsePriceCents(text) {
  const amount = text.trim().replace(/^\$\s*|\s*\$$/, '');
  const match = amount.match(GROUPED_PRICE_PATTERN) ?? amount.match(PLAIN_PRICE_PATTERN);
  if (!match) return null;
  const [, dollars, cents = ''] = match;
  return Number(dollars.replace(/,/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

export const formatPriceInput = (cents) => (cents === null ? '' : (cents / 100).toFixed(2));
