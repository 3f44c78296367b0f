const foldNonAscii = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’ʼ]/g, "'");

/** Lower-cases `text`, removes accents and straightens apostrophes. */
export const foldText = (text) => text.replace(/[^ -~]+/g, foldNonAscii).toLowerCase();

/** Shortens `text` to at most `maxLength` characters, at a word boundary when there is one. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\s,;:.-]+\S*$/, '')}…`;
}

export const capitalizeText = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** Returns the `{ start, end }` offsets of every match of a global `pattern`. */
export const findMatchRanges = (text, pattern) =>
  Array.from(text.matchAll(pattern), (match) => ({
    start: match.index,
    end: match.index + match[0].length,
  }));

/** Splits `text` into `{ text, isHighlighted }` segments. `ranges` are sorted and may overlap. */
export function splitByRanges(text, ranges) {
  const segments = [];
  let offset = 0;
  for (const { start, end } of ranges) {
    if (end <= offset) continue;
    segments.push({ text: text.slice(offset, start), isHighlighted: false });
    segments.push({ text: text.slice(Math.max(start, offset), end), isHighlighted: true });
    offset = end;
  }
  segments.push({ text: text.slice(offset), isHighlighted: false });
  return segments.filter((segment) => segment.text);
}
