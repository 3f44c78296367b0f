import { removeDuplicates } from '../utils/collections';

const ZERO_CHAR_CODE = '0'.charCodeAt(0);
const GTIN_LENGTH = 14;
const GTIN_LENGTHS = [8, 12, 13, 14];
const PRINTED_GROUP_PATTERNS = {
  8: /(\d{4})(\d{4})/,
  12: /(\d)(\d{5})(\d{5})(\d)/,
  13: /(\d)(\d{6})(\d{6})/,
  14: /(\d)(\d{2})(\d{5})(\d{5})(\d)/,
};

const extractDigits = (text) => text.normalize('NFKC').replace(/\D/g, '');

/** Computes the GS1 check digit for the first `bodyLength` of `digits`. */
function computeCheckDigit(digits, bodyLength) {
  let sum = 0;
  for (let index = 0; index < bodyLength; index += 1) {
    sum += (digits.charCodeAt(index) - ZERO_CHAR_CODE) * ((bodyLength - index) % 2 === 1 ? 3 : 1);
  }
  return (10 - (sum % 10)) % 10;
}

export const appendCheckDigit = (body) => body + computeCheckDigit(body, body.length);

export const hasValidCheckDigit = (digits) =>
  digits.endsWith(computeCheckDigit(digits, digits.length - 1));

function expandUpcE(digits) {
  const [system, a, b, c, d, e, mode, check] = digits;
  if (mode <= '2') return `${system}${a}${b}${mode}0000${c}${d}${e}${check}`;
  if (mode === '3') return `${system}${a}${b}${c}00000${d}${e}${check}`;
  if (mode === '4') return `${system}${a}${b}${c}${d}00000${e}${check}`;
  return `${system}${a}${b}${c}${d}${e}0000${mode}${check}`;
}

/** Returns each UPC-E that expands to `upcA`. The first is the compression that GS1 prescribes. */
function listUpcECodes(upcA) {
  const payloads = [
    upcA.slice(1, 3) + upcA.slice(8, 11) + upcA[3],
    `${upcA.slice(1, 4)}${upcA.slice(9, 11)}3`,
    `${upcA.slice(1, 5)}${upcA[10]}4`,
    upcA.slice(1, 6) + upcA[10],
  ];
  return payloads
    .map((payload) => upcA[0] + payload + upcA[11])
    .filter((upcE) => expandUpcE(upcE) === upcA);
}

/** Eight digits that are valid both ways are a UPC-E only if they are the prescribed compression. */
function resolveShortCode(digits) {
  const upcA = expandUpcE(digits);
  const isValidUpcE = /^[01]/.test(digits) && hasValidCheckDigit(upcA);
  if (!isValidUpcE) return digits;
  return listUpcECodes(upcA)[0] === digits || !hasValidCheckDigit(digits) ? upcA : digits;
}

/** Returns `{ gtin, displayCode }` with a 14-digit `gtin`, or null when `text` is not a GTIN. */
export function parseBarcode(text) {
  const digits = extractDigits(text);
  if (!GTIN_LENGTHS.includes(digits.length)) return null;
  const fullCode = digits.length === 8 ? resolveShortCode(digits) : digits;
  if (!hasValidCheckDigit(fullCode)) return null;
  return { gtin: fullCode.padStart(GTIN_LENGTH, '0'), displayCode: digits };
}

/** Tells the user why `parseBarcode` rejects `text`. */
export function describeInvalidBarcode(text) {
  const digitCount = extractDigits(text).length;
  if (GTIN_LENGTHS.includes(digitCount)) {
    return 'One of the digits is off. Compare them with the package.';
  }
  if (digitCount > GTIN_LENGTH) return 'A barcode has at most 14 digits.';
  return 'A barcode has 8, 12, 13 or 14 digits. Include the small digit at each end.';
}

/** Returns every EAN-8 and UPC-E that `parseBarcode` maps to `gtin`. */
export function listShortCodes(gtin) {
  if (!gtin.includes('0000')) return [];
  const candidates = removeDuplicates([gtin.slice(-8), ...listUpcECodes(gtin.slice(-12))]);
  return candidates.filter((code) => parseBarcode(code)?.gtin === gtin);
}

/** Returns the `parseBarcode` result for a stored `gtin` whose printed form is not known. */
export function createBarcodeFromGtin(gtin) {
  const forms = GTIN_LENGTHS.map((length) => gtin.slice(-length));
  return { gtin, displayCode: forms.find((form) => parseBarcode(form)?.gtin === gtin) };
}

/** Returns the five-digit item number of a store-printed label (UPC-A starting with 2), or null. */
export const getStoreItemNumber = (gtin) => (gtin.startsWith('002') ? gtin.slice(3, 8) : null);

/** Groups the digits as they are printed under the bars. A scanner may add a 0 to a UPC-A. */
export function formatBarcode(displayCode) {
  const digits = displayCode.replace(/^0(?=\d{12}$)/, '');
  const [, ...groups] = digits.match(PRINTED_GROUP_PATTERNS[digits.length]);
  return groups.join(' ');
}
