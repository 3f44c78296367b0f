import { hasValidCheckDigit } from './barcode';

/*
 * Reads the barcodes that free text prints. Each reading is `{ identifier, start, end }`, with
 * offsets into the text. The identifier kinds are:
 *   item:<12 digits>   a complete code, without its case indicator and check digit
 *   core:<10 digits>   the company and item digits of an incomplete code; any first digit matches
 *   short:<7 or 8>     a UPC-E or EAN-8
 *   store:<5 digits>   the item number of a store-printed label
 */

const ITEM_LENGTH = 12;
const CORE_LENGTH = 10;
const MIN_CODE_LENGTH = 7;
const MAX_CODE_LENGTH = 14;
const SHORT_CODE_SHAPES = ['8', '4-4', '1-6-1', '7-1', '7'];
const PHONE_NUMBER_SHAPE = '3-3-4';

const DIGIT_RUN_PATTERN = /\d+(?:[\s.\-–—_]{1,4}\d+)*/g;
const BARCODE_LABEL = '(?:upc|bar ?code|gtin|\\bean\\b)';
const LABEL_FILLER = '(?:\\W|numbers?|codes?|nos?|and|or|s\\b)';
const OTHER_LABEL = '\\b(?:lots?|batch(?:es)?|tel|phone|fax|call|dates?|exp|by)';
const LONG_NUMBER = '\\b\\d{7,}\\b';
// Both patterns test the text before an index; see `isPrecededBy`.
const BARCODE_LABEL_LOOKBEHIND = new RegExp(`(?<=${BARCODE_LABEL}${LABEL_FILLER}{0,20})`, 'iy');
// The inner lookbehind exempts a table header such as "UPC / Lot", whose first number may be either.
const OTHER_LABEL_LOOKBEHIND = new RegExp(
  `(?<=(?<!${BARCODE_LABEL}\\D{0,200})${OTHER_LABEL}(?:${LABEL_FILLER}|${LONG_NUMBER}){0,60})`,
  'iy',
);
const STORE_LABEL_PATTERNS = [
  // The price is masked or zero: 2-11636-XXXXX, 21163600000.
  /(?<!\d)0{0,2}2[ -]?(\d{5})[ -]?(?:\d?[x#*]{4,}|0{4,}\d?(?!\d))/gi,
  // The number is labelled, and its price is absent or has no check digit: PLU 211636.
  /(?:upc|plu)\W{0,3}2[ -]?(\d{5})(?:\d{5})?(?!\d)/gi,
];

function isPrecededBy(lookbehind, text, index) {
  lookbehind.lastIndex = index;
  return lookbehind.test(text);
}

/** Returns the `{ digits, start, end }` of each group in a DIGIT_RUN_PATTERN match. */
function listGroups(run) {
  let offset = 0;
  return run[0].split(/\D+/).map((digits) => {
    const start = run[0].indexOf(digits, offset);
    offset = start + digits.length;
    return { digits, start: run.index + start, end: run.index + offset };
  });
}

/**
 * Lists every span of adjacent digit groups in `run` that has the length of a barcode, because
 * a run such as "0 12345 67890 5 12" does not show where the code ends. `digitEnd` is the number
 * of digits from the start of the run to the end of the span.
 */
function listSpans(run) {
  const groups = listGroups(run);
  const spans = [];
  let digitEnd = 0;
  groups.forEach(({ digits: lastDigits, end }, lastIndex) => {
    digitEnd += lastDigits.length;
    let digits = '';
    let shape = '';
    for (let index = lastIndex; index >= 0; index -= 1) {
      const group = groups[index];
      digits = group.digits + digits;
      if (digits.length > MAX_CODE_LENGTH) break;
      shape = shape ? `${group.digits.length}-${shape}` : String(group.digits.length);
      if (digits.length >= CORE_LENGTH || SHORT_CODE_SHAPES.includes(shape)) {
        const isComplete = digits.length >= ITEM_LENGTH && hasValidCheckDigit(digits);
        spans.push({ digits, shape, isComplete, digitEnd, start: group.start, end });
      }
    }
  });
  return spans;
}

/** "411 1234567890 6" may be an item number, ten digits and a pack size that pass the check. */
const mayBeTableRow = ({ shape, digits }) =>
  /^[23]-(10|5-5)-1$/.test(shape) && digits[digits.length - 13] !== '0';

/** Returns the `digitEnd` of each ten digits that belong to a complete code or a phone number. */
function findClaimedCoreEnds(spans, text) {
  const coreEnds = new Set();
  for (const span of spans) {
    const { isComplete, shape, digitEnd, start } = span;
    if (isComplete && !mayBeTableRow(span)) coreEnds.add(digitEnd - 1);
    if (shape === PHONE_NUMBER_SHAPE && !isPrecededBy(BARCODE_LABEL_LOOKBEHIND, text, start)) {
      coreEnds.add(digitEnd);
    }
  }
  return coreEnds;
}

function readCompleteCode({ digits }) {
  const item = digits.slice(0, -1).padStart(ITEM_LENGTH, '0').slice(-ITEM_LENGTH);
  // One in ten codes that are printed without a check digit passes the check by chance.
  const identifiers = [`item:${item}`, `item:${digits.slice(-ITEM_LENGTH)}`];
  return item.startsWith('02') ? [...identifiers, `store:${item.slice(2, 7)}`] : identifiers;
}

function readIncompleteCode({ digits, digitEnd }, claimedCoreEnds) {
  const identifiers = [];
  if (!claimedCoreEnds.has(digitEnd)) identifiers.push(`core:${digits.slice(-CORE_LENGTH)}`);
  if (digits.length > CORE_LENGTH && !claimedCoreEnds.has(digitEnd - 1)) {
    identifiers.push(`core:${digits.slice(-CORE_LENGTH - 1, -1)}`);
  }
  return identifiers;
}

/** Seven digits, which lack the check digit, count only under a barcode label. */
function readShortCode({ digits, shape, start }, text) {
  const isShortCode = shape !== '7' || isPrecededBy(BARCODE_LABEL_LOOKBEHIND, text, start);
  return isShortCode ? [`short:${digits}`] : [];
}

function readSpan(span, text, claimedCoreEnds) {
  if (span.isComplete) return readCompleteCode(span);
  const identifiers =
    span.digits.length < CORE_LENGTH
      ? readShortCode(span, text)
      : readIncompleteCode(span, claimedCoreEnds);
  const isLotOrDate =
    identifiers.length > 0 &&
    !span.shape.includes('-') &&
    isPrecededBy(OTHER_LABEL_LOOKBEHIND, text, span.start);
  return isLotOrDate ? [] : identifiers;
}

function readDigitRuns(text) {
  const printedCodes = [];
  for (const run of text.matchAll(DIGIT_RUN_PATTERN)) {
    if (run[0].length < MIN_CODE_LENGTH) continue;
    const spans = listSpans(run);
    const claimedCoreEnds = findClaimedCoreEnds(spans, text);
    for (const span of spans) {
      for (const identifier of readSpan(span, text, claimedCoreEnds)) {
        printedCodes.push({ identifier, start: span.start, end: span.end });
      }
    }
  }
  return printedCodes;
}

function readStoreLabels(text) {
  return STORE_LABEL_PATTERNS.flatMap((pattern) => [...text.matchAll(pattern)]).map((match) => ({
    identifier: `store:${match[1]}`,
    start: match.index,
    end: match.index + match[0].length,
  }));
}

export const findPrintedCodes = (text) => [...readDigitRuns(text), ...readStoreLabels(text)];
