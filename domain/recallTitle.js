import { MAX_NAME_LENGTH } from '../constants/limits';
import { truncateText } from '../utils/text';

const MIN_TITLE_LENGTH = 8;

// List numbers, field names and product codes that precede the name.
const PREAMBLE_PATTERNS = [
  /^\(?(?:\d{1,2}|[a-z])[.)]+\s+/i,
  /^(?:product(?: name| description)?|brand(?: name)?|description|name)\s*:\s*/i,
  /^(?:and )?(?:upc|item|sku|product|plu)(?: (?:code|number|no\.?))?[\s#:]*[a-z]{0,3}\d[\d -]*\d[\s,:;-]+/i,
  /^[^.]{0,60}?\blabel(?:ed|led| reads| states)(?: in parts?)?(?: as)?[\s:,]*(?=["“*])/i,
  /^(?:the )?product is (?!packa?[ge])(?:an? )?/i,
  /^[\s"“*',:-]+/,
];

// Where the name ends and packaging, codes or addresses begin.
const DETAIL_PATTERN =
  /\b(?:upc|gtin|sku|plu|supc|bar ?code|net\.? ?(?:wt|weight)|item ?(?:#|no\b|number|code)|ingredients?\b|(?:product )?(?:is |are |was )?(?:packaged|packed|sold|distributed|manufactured|produced|labeled)\b(?= (?:in|by|for|as|under|at|with|into|exclusively)\b|:)|keep (?:frozen|refrigerated)|this is\b|contains:)|(?<!brand)[;|]|\*{2,}|(?<!\b(?:dr|mr|mrs|st|no|fl|inc|co|bros|lbs?|oz|[a-z]))\.,?\s+(?=[a-z]{3})/gi;

const DANGLING_END_PATTERN = /(?:[\s,.:/–-]|\b(?:and|in|is|the|with)\b)+$/i;

function removePreamble(description) {
  const text = PREAMBLE_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ''), description);
  return text === description ? text : removePreamble(text);
}

/** A word without a vowel keeps its capitals, since it is an abbreviation. */
function convertWordToTitleCase(word) {
  if (/^(?:OZ|FL|LBS?|CT|ML|KG|AND|OF|IN|WITH)$/.test(word)) return word.toLowerCase();
  return /[AEIOUY]/.test(word) ? word[0] + word.slice(1).toLowerCase() : word;
}

// A run of words in capitals, or a long one on its own.
const CAPITALS_PATTERN = /\b[A-Z][A-Z'’]+(?:[^A-Za-z]+[A-Z][A-Z'’]*\b)+|\b(?:[A-Z]{5,}|AND)\b/g;

const convertCapitalsToTitleCase = (text) =>
  text.replace(CAPITALS_PATTERN, (words) =>
    words.replace(/[A-Z][A-Z'’]+/g, convertWordToTitleCase),
  );

/** Returns the start of a report's product description, short enough for a card or a name. */
export function getRecallTitle({ productDescription }) {
  const text = removePreamble(productDescription);
  const detail = [...text.matchAll(DETAIL_PATTERN)].find(({ index }) => index >= MIN_TITLE_LENGTH);
  const name = text
    .slice(0, detail?.index)
    .replace(/["“”]|\([^)]*$/g, '')
    .replace(DANGLING_END_PATTERN, '');
  const title = convertCapitalsToTitleCase(name || productDescription);
  return truncateText(title, MAX_NAME_LENGTH) || 'Product not described';
}
