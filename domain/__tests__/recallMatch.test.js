import * as fc from 'fast-check';
import { createCodeArbitrary } from '../../test/arbitraries';
import { buildRecall } from '../../test/builders';
import { appendCheckDigit, parseBarcode } from '../barcode';
import { findMatchingRecalls, indexRecalls } from '../recallMatch';

function isMatch(code, text, status = 'Ongoing') {
  const recallIndex = indexRecalls([buildRecall({ code_info: text, status })]);
  return findMatchingRecalls(recallIndex, parseBarcode(code).gtin).length > 0;
}

test.each([
  'UPC 012345678912,012345678905',
  'UPC 12345 67890 12 oz',
  'Case of 6 0 12345 67890 5 16 oz',
  'UPC 012345678909 (a mistyped check digit)',
  'Lot code 012345678905',
  'Lot 2231, 1234567890',
  'UPC / Lot: 1234567890 A17',
  'UPC 123-456-7890',
])('012345678905 matches %j', (text) => {
  expect(isMatch('012345678905', text)).toBe(true);
});

test.each([
  ['a lot number', 'Lot Number: 1234567890'],
  ['a later number in a batch list', 'Batch numbers: 1002052215, 1234567890'],
  ['a batch number after a word that ends in "ean"', 'Green Bean Co: Batch No. 1234567890'],
  ['a phone number', 'Questions: 1-123-456-7890'],
  ['a sibling item', 'UPC 012345678912'],
  ['part of a longer number', 'Serial 9901234567890577'],
])('012345678905 does not match %s', (_kind, text) => {
  expect(isMatch('012345678905', text)).toBe(false);
});

test('a UPC-E does not match a date with the same digits', () => {
  expect(isMatch('01212026', 'Best by 01-21-2026')).toBe(false);
});

test('a code matches in any grouping, between any other numbers', () => {
  const separatorsArbitrary = fc.array(fc.constantFrom('', '', ' ', '-', ' - ', '\t', '.'), {
    minLength: 13,
    maxLength: 13,
  });
  const codeArbitrary = fc.oneof(createCodeArbitrary(12), createCodeArbitrary(13));
  fc.assert(
    fc.property(
      codeArbitrary,
      separatorsArbitrary,
      fc.nat(),
      fc.nat(),
      (code, separators, before, after) => {
        const printedCode = [...code].map((digit, index) => separators[index] + digit).join('');
        return isMatch(code, `Lot ${before} ${printedCode} ${after} oz`);
      },
    ),
  );
});

test('ten digits match between an item number and a pack size', () => {
  const itemNumberArbitrary = fc
    .integer({ min: 10, max: 999 })
    .filter((number) => !/^\d0\d$/.test(number));
  fc.assert(
    fc.property(
      createCodeArbitrary(12),
      itemNumberArbitrary,
      fc.nat(9),
      (code, itemNumber, packSize) =>
        isMatch(code, `Item ${itemNumber} ${code.slice(1, 11)} ${packSize} per case`),
    ),
  );
});

test('a complete code with another first digit does not match', () => {
  fc.assert(
    fc.property(createCodeArbitrary(12), fc.integer({ min: 1, max: 9 }), (code, offset) => {
      const otherCode = appendCheckDigit(`${(Number(code[0]) + offset) % 10}${code.slice(1, 11)}`);
      return !isMatch(code, `UPC ${otherCode.replace(/(.)(.{5})(.{5})/, '$1 $2 $3 ')}`);
    }),
  );
});

describe('a store label', () => {
  test.each([
    '21163600000',
    '2-11636-XXXXX',
    'PLU 211636',
    appendCheckDigit('21163601299'),
    'UPC 211636-1XXXX',
  ])('matches %j at another price', (text) => {
    expect(isMatch('211636004991', text)).toBe(true);
  });

  test('does not match a closed recall', () => {
    expect(isMatch('211636004991', '21163600000', 'Terminated')).toBe(false);
  });

  test('does not match another item number', () => {
    expect(isMatch('211636004991', '21163700000')).toBe(false);
  });
});

test('matches are ordered open first, then by class, then by date', () => {
  const recalls = [
    { status: 'Terminated', ageDays: 1 },
    { classification: 'Class II', ageDays: 2 },
    { ageDays: 9 },
    { ageDays: 3 },
  ].map((fields) => buildRecall({ code_info: '012345678905', ...fields }));
  expect(findMatchingRecalls(indexRecalls(recalls), '00012345678905')).toEqual(
    [...recalls].reverse(),
  );
});
