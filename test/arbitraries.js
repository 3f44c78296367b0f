import * as fc from 'fast-check';
import { appendCheckDigit } from '../domain/barcode';

export const createDigitsArbitrary = (length) =>
  fc.string({ unit: fc.constantFrom(...'0123456789'), minLength: length, maxLength: length });

/** Valid codes of `length` digits. */
export const createCodeArbitrary = (length) =>
  createDigitsArbitrary(length - 1).map(appendCheckDigit);

/** Text as people type it, with query syntax, accents and emoji. */
export const typedTextArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme', maxLength: 100 }),
  fc
    .array(
      fc.constantFrom(
        ...'"\'’()[]{}*+-&|!:/\\%é🧀 ',
        ' AND ',
        ' OR ',
        'NOT ',
        'milk',
        'x',
        '2.5',
        'code_info:',
      ),
      { maxLength: 30 },
    )
    .map((parts) => parts.join('').slice(0, 100)),
);
