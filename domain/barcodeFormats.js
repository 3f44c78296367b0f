import { removeDuplicates } from '../utils/collections';
import { appendCheckDigit, getStoreItemNumber, listShortCodes } from './barcode';

const CASE_INDICATORS = ['1', '2', '3', '4', '5', '6', '7', '8'];

/**
 * How reports print a barcode, and the search term that finds each format. The service matches
 * whole tokens; a trailing wildcard absorbs the check digit and any text attached to it.
 *
 * Each capital in a term stands for one digit, here of the UPC-A 0 12345 67890 5: E the first digit
 * of an EAN-13 (0), N the number system (0), M the company (12345), I the item (67890) and C the
 * check digit (5).
 */
export const BARCODE_FORMATS = [
  { examples: ['012345678905'], term: 'NMMMMMIIIIIC' },
  { examples: ['0012345678905'], term: 'ENMMMMMIIIIIC' },
  { examples: ['01234567890'], term: 'NMMMMMIIIII' },
  { examples: ['012345678905Lot', '01234567890 5'], term: 'NMMMMMIIIII*' },
  { examples: ['001234567890', '0012345678905Lot'], term: 'ENMMMMMIIIII*' },
  { examples: ['00012345678905', '0001234567890'], term: '0ENMMMMMIIIII*' },
  { examples: ['00001234567890'], term: '00ENMMMMMIIIII' },
  { examples: ['10012345678902'], term: 'ENMMMMMIIIII*', prefixes: CASE_INDICATORS },
  { examples: ['1234567890', '12345678905', '0 1234567890 5'], term: 'MMMMMIIIII*' },
  { examples: ['UPC012345678905'], term: 'upcNMMMMMIIIII*' },
  { examples: ['UPC0012345678905'], term: 'upcENMMMMMIIIII*' },
  { examples: ['UPC1234567890'], term: 'upcMMMMMIIIII*' },
  { examples: ['0.12345.67890.5'], term: 'N.MMMMM.IIIII*' },
  { examples: ['12345.67890'], term: 'MMMMM.IIIII*' },
  { examples: ['0 12345 67 890 5'], term: '"MMMMM II III"' },
  { examples: ['012 345 678 905'], term: '"NMM MMM III IIC"' },
  {
    examples: [
      '0 12345 67890 5',
      '12345-67890',
      '012345 678905',
      '0012345 678905',
      '0.12345-67890.5',
      'UPC12345 67890',
      'UPC012345-678905',
    ],
    term: '((MMMMM NMMMMM ENMMMMM N.MMMMM upcMMMMM upcNMMMMM) AND IIIII*)',
  },
];

/** For the UPC-E or EAN-8 04252614; I is each of its first seven digits. */
export const SHORT_CODE_FORMATS = [
  { examples: ['04252614', '0425261'], term: 'IIIIIII*' },
  { examples: ['0425 2614'], term: '"IIII IIIC"' },
  { examples: ['0 425261 4'], term: '"I IIIIII C"' },
];

/** For a store-printed label with the item number 11636 (I), at any price. */
export const STORE_LABEL_FORMATS = [
  { examples: ['21163600000', '0021163600000'], term: '2IIIII*', prefixes: ['', '0', '00'] },
  { examples: ['2-11636-XXXXX', '02 11636 XXXXX'], term: '((2 02 002) AND IIIII)' },
];

/** Replaces each capital of `term` with its next digit, starting over after the last one. */
function fillTerm(term, digitsByLetter) {
  const usedCounts = {};
  return term.replace(/AND|[A-Z]/g, (letter) => {
    if (letter === 'AND') return letter;
    const digits = digitsByLetter[letter];
    const usedCount = usedCounts[letter] ?? 0;
    usedCounts[letter] = usedCount + 1;
    return digits[usedCount % digits.length];
  });
}

const fillFormats = (formats, digitsByLetter) =>
  formats.flatMap(({ term, prefixes = [''] }) =>
    prefixes.map((prefix) => prefix + fillTerm(term, digitsByLetter)),
  );

function buildGtinTerms(gtin) {
  // The check digit is computed again, because that of a case code covers its indicator.
  const itemCode = appendCheckDigit(gtin.slice(1, 13));
  const [, E, N, M, I, C] = itemCode.match(/(\d)(\d)(\d{5})(\d{5})(\d)/);
  return fillFormats(BARCODE_FORMATS, { E, N, M, I, C });
}

const buildShortCodeTerms = (shortCode) =>
  fillFormats(SHORT_CODE_FORMATS, { I: shortCode.slice(0, 7), C: shortCode.slice(7) });

/** Returns the search terms that find the reports which may print `gtin`. */
export function buildBarcodeTerms(gtin) {
  const storeItemNumber = getStoreItemNumber(gtin);
  return removeDuplicates([
    ...buildGtinTerms(gtin),
    ...listShortCodes(gtin).flatMap(buildShortCodeTerms),
    ...(storeItemNumber ? fillFormats(STORE_LABEL_FORMATS, { I: storeItemNumber }) : []),
  ]);
}
