import * as fc from 'fast-check';
import * as v from 'valibot';
import { formatCents } from '../../utils/format';
import { ItemFormSchema } from '../formSchemas';
import { formatPriceInput, parsePriceCents } from '../price';

test.each([
  ['3.5', 350],
  ['$3.50', 350],
  ['3,50', 350],
  ['19.99', 1999],
  ['$1,000.00', 100000],
  ['1,000', 100000],
  [' $ 4 ', 400],
  ['.99', 99],
  ['3.', 300],
  ['0', 0],
])('%j is %i cents', (text, cents) => {
  expect(parsePriceCents(text)).toBe(cents);
});

test.each(['free', '-3', '1.000', '3.505', '0,100', '1,00,0', '1e3', '3 50', '$', '.', '€3'])(
  '%j is not a price',
  (text) => {
    expect(parsePriceCents(text)).toBeNull();
  },
);

test('every price that the app shows parses back to its cents', () => {
  fc.assert(
    fc.property(
      fc.nat(100000),
      fc.constantFrom(formatCents, formatPriceInput),
      (cents, formatPrice) => parsePriceCents(formatPrice(cents)) === cents,
    ),
  );
});

test('the form names the limit for a price above it', () => {
  expect(v.safeParse(ItemFormSchema.entries.priceCents, '1000.01').issues[0].message).toBe(
    'Enter at most $1000.',
  );
});
