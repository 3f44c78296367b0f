import pluralize from 'pluralize';
import { removeDuplicates } from '../utils/collections';
import { findMatchRanges, foldText } from '../utils/text';

const STOP_WORDS = ['a', 'an', 'and', 'in', 'not', 'of', 'or', 'the', 'with'];
const SIZE_UNITS =
  'fl\\.? ?oz|oz|ounces?|lbs?|pounds?|g|grams?|kg|mg|ml|l|liters?|litres?|gal|gallons?|qt|quarts?|pt|pints?|ct|count|pk|packs?|pcs?|pieces?';
const SIZE_PATTERN = new RegExp(`\\b\\d+(?:[./]\\d+)?[ -]?(?:${SIZE_UNITS})\\b`, 'g');
// Initials (m&m's, h-e-b), a decimal number, or a word with inner apostrophes.
const WORD_PATTERN = /\b[a-z](?:[&-][a-z]\b)+(?:'s)?|\d+\.\d+|[a-z\d]+(?:'[a-z]+)*/g;
const REPORT_WORD_PATTERN = /\d+\.\d+|[a-zà-ÿ\d]+(?:['’][a-z]+)*/gi;

/**
 * Returns `{ prefixes, exactForms }`: the spellings under which reports print `word`. A spelling
 * with a space is a phrase. A derived plural or singular is exact, or "peas" would find "peanut".
 */
function listSpellings(word) {
  const stem = word.replace(/'s$/, '');
  if (/[&-]/.test(stem)) {
    const phrase = stem.replace(/[&-]/g, ' ');
    const exactForms = [phrase, `${phrase}'s`, `${phrase}s`, stem.replace(/[&-]/g, '')];
    return { prefixes: [], exactForms };
  }
  if (stem.includes("'")) {
    const prefixes = [stem, stem.replace(/'/g, '')];
    return { prefixes, exactForms: [stem.replace(/'/g, ' ')] };
  }
  if (stem.length < 3 || /\d/.test(stem)) return { prefixes: [stem], exactForms: [] };
  const inflections = [pluralize.singular(stem), pluralize.plural(stem), stem.replace(/s$/, '')];
  const possessive = `${stem.replace(/s$/, '')}'s`;
  const exactForms = removeDuplicates([...inflections, possessive, `${stem}s`]);
  return { prefixes: [stem], exactForms };
}

/** Reduces what a person typed to the spellings of each word. No query syntax survives. */
export function parseSearchWords(text) {
  const words = removeDuplicates(foldText(text).match(WORD_PATTERN) ?? []).filter(
    (word) => !STOP_WORDS.includes(word),
  );
  // As prefixes, single characters alone would match nearly every report.
  const isSelective = words.some((word) => word.replace(/'s$/, '').length > 1);
  return isSelective ? words.map(listSpellings) : [];
}

/** Returns the whole-word spellings of each word of a product name or brand, without sizes. */
export function parseNameWords(text) {
  return parseSearchWords(foldText(text).replace(SIZE_PATTERN, ' ')).map(
    ({ prefixes, exactForms }) => removeDuplicates([...prefixes, ...exactForms]),
  );
}

/** Returns the words of a report as " word word ", in which a word or a phrase can be looked up. */
export const joinReportWords = (text) =>
  ` ${(foldText(text).match(REPORT_WORD_PATTERN) ?? []).join(' ')} `;

/** Returns the ranges of the words in `text` that match one of `searchWords`. */
export function findWordRanges(text, searchWords) {
  if (searchWords.length === 0) return [];
  return findMatchRanges(text, REPORT_WORD_PATTERN).filter(({ start, end }) => {
    const word = foldText(text.slice(start, end));
    return searchWords.some(
      ({ prefixes, exactForms }) =>
        exactForms.includes(word) || prefixes.some((prefix) => word.startsWith(prefix)),
    );
  });
}
