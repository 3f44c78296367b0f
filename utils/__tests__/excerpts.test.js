import * as fc from 'fast-check';
import { createExcerpt, splitIntoParagraphs } from '../excerpts';
import { findMatchRanges, splitByRanges } from '../text';

const textArbitrary = fc.string({
  unit: fc.constantFrom('a', 'b', 'X', ' '),
  maxLength: 300,
  size: 'max',
});
const listHighlights = ({ text, ranges }) =>
  splitByRanges(text, ranges)
    .filter((segment) => segment.isHighlighted)
    .map((segment) => segment.text);

test('paragraphs lose no character but spaces', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const joinedText = splitIntoParagraphs(text, [], 12)
        .map((paragraph) => paragraph.text)
        .join('');
      expect(joinedText.replace(/ /g, '')).toBe(text.replace(/ /g, ''));
    }),
  );
});

test('paragraphs highlight the same characters as the whole text', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const paragraphs = splitIntoParagraphs(text, findMatchRanges(text, /X+/g), 12);
      expect(paragraphs.flatMap(listHighlights).join('')).toBe(text.replace(/[^X]/g, ''));
    }),
  );
});

test('an excerpt highlights its hit', () => {
  const text = `${'before '.repeat(20)}HIT${' after'.repeat(20)}`;
  expect(listHighlights(createExcerpt(text, findMatchRanges(text, /HIT/g)[0]))).toEqual(['HIT']);
});
