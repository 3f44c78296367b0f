import * as fc from 'fast-check';
import { createCodeArbitrary, createDigitsArbitrary } from '../../test/arbitraries';
import { createBarcodeFromGtin, formatBarcode, listShortCodes, parseBarcode } from '../barcode';

const longCodeArbitrary = fc.oneof(...[12, 13, 14].map(createCodeArbitrary));

test.each([
  ['012345678905', '00012345678905', 'a UPC-A'],
  ['0012345678905', '00012345678905', 'a UPC-A read as an EAN-13'],
  ['4006381333931', '04006381333931', 'an EAN-13'],
  ['04252614', '00042100005264', 'a UPC-E'],
  ['00515092', '00000000515092', 'an EAN-8 that also expands as a UPC-E'],
  [' UPC 0-12345 67890-5\n', '00012345678905', 'a pasted code'],
  ['０１２３４５６７８９０５', '00012345678905', 'full-width digits'],
])('%j is %s: %s', (text, gtin) => {
  expect(parseBarcode(text).gtin).toBe(gtin);
});

test('a valid code is padded to 14 digits and keeps its printed form', () => {
  fc.assert(
    fc.property(longCodeArbitrary, (code) => {
      expect(parseBarcode(code)).toEqual({ gtin: code.padStart(14, '0'), displayCode: code });
    }),
  );
});

test('one wrong digit makes a code invalid', () => {
  fc.assert(
    fc.property(
      longCodeArbitrary,
      fc.nat(11),
      fc.integer({ min: 1, max: 9 }),
      (code, index, offset) => {
        const wrongDigit = (Number(code[index]) + offset) % 10;
        expect(parseBarcode(code.slice(0, index) + wrongDigit + code.slice(index + 1))).toBeNull();
      },
    ),
  );
});

test.each([7, 9, 10, 11, 15])(
  '%i digits are invalid even with a matching check digit',
  (length) => {
    fc.assert(fc.property(createCodeArbitrary(length), (code) => parseBarcode(code) === null));
  },
);

test('eight valid digits can be rebuilt from their GTIN', () => {
  const upcEArbitrary = createDigitsArbitrary(7)
    .map((digits) => `0${digits}`)
    .filter(parseBarcode);
  fc.assert(
    fc.property(fc.oneof(upcEArbitrary, createCodeArbitrary(8)), (code) => {
      expect(listShortCodes(parseBarcode(code).gtin)).toContain(code);
    }),
  );
});

test('the display code made from a GTIN parses to that GTIN', () => {
  fc.assert(
    fc.property(fc.oneof(longCodeArbitrary, createCodeArbitrary(8)), (code) => {
      const gtin = code.padStart(14, '0');
      expect(parseBarcode(createBarcodeFromGtin(gtin).displayCode).gtin).toBe(gtin);
    }),
    { examples: [['01234565']] },
  );
});

test('a UPC-A read as an EAN-13 is shown as the package prints it', () => {
  expect(formatBarcode('0012345678905')).toBe('0 12345 67890 5');
});

test('a code is shown in its printed groups', () => {
  expect(['012345678905', '04252614'].map(formatBarcode)).toEqual(['0 12345 67890 5', '0425 2614']);
});
