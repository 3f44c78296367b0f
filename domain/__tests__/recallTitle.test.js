import * as fc from 'fast-check';
import { getRecallTitle } from '../recallTitle';

test.each([
  ['Old Mill Oat Bars, 6 oz, UPC 012345678905', 'Old Mill Oat Bars, 6 oz'],
  ['OLD MILL BBQ CHIPS 8 OZ NET WT 226 g', 'Old Mill BBQ Chips 8 oz'],
  ['1. Item #4411, Old Mill Hummus packaged in tubs', 'Old Mill Hummus'],
  ['UPC 12345 67890, Dr. Mill Ginger Soda. Keep cold', 'Dr. Mill Ginger Soda'],
  ['Product Name: "Old Mill Trail Mix"; sold online', 'Old Mill Trail Mix'],
  [
    'Old Mill HOMESTYLE Herb AND Garlic Dip, with UPC 1234567890',
    'Old Mill Homestyle Herb and Garlic Dip',
  ],
  ['Old Mill brand; Granola; 12 oz', 'Old Mill brand; Granola'],
  ['', 'Product not described'],
])('the title of %j is %j', (productDescription, title) => {
  expect(getRecallTitle({ productDescription })).toBe(title);
});

test('a title is never empty and always fits an item’s name', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 400, size: 'max' }), (productDescription) => {
      const { length } = getRecallTitle({ productDescription });
      return length > 0 && length <= 80;
    }),
  );
});
