import { findMatchRanges } from './text';

const CONTEXT_LENGTH = 32;

/** Returns `{ text, ranges }` for the part of `text` from `start` to `end`. */
function sliceWithRanges(text, ranges, start, end) {
  return {
    text: text.slice(start, end),
    ranges: ranges
      .filter((range) => range.end > start && range.start < end)
      .map((range) => ({ start: Math.max(0, range.start - start), end: range.end - start })),
  };
}

/** Returns the words around `range`, with an ellipsis at each end that was cut. */
export function createExcerpt(text, range) {
  const before = text.slice(Math.max(0, range.start - CONTEXT_LENGTH), range.start);
  const after = text.slice(range.end, range.end + CONTEXT_LENGTH);
  const prefix = range.start > CONTEXT_LENGTH ? `…${before.replace(/^\S*\s/, '')}` : before;
  const suffix =
    range.end + CONTEXT_LENGTH < text.length ? `${after.replace(/\s\S*$/, '')}…` : after;
  const hit = text.slice(range.start, range.end);
  return {
    text: prefix + hit + suffix,
    ranges: [{ start: prefix.length, end: prefix.length + hit.length }],
  };
}

/** Splits `text` into `{ text, ranges }` parts of at most `maxLength`, at spaces where possible. */
export function splitIntoParagraphs(text, ranges, maxLength) {
  const pattern = new RegExp(`\\S[^]{0,${maxLength - 1}}(?=\\s|$)|\\S{1,${maxLength}}`, 'g');
  return findMatchRanges(text, pattern).map(({ start, end }) =>
    sliceWithRanges(text, ranges, start, end),
  );
}
