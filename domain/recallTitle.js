import { MAX_NAME_LENGTH } from '../constants/limits';
import { truncateText } from '../utils/text';

const MIN_TITLE_LENGTH = 12;

// List numbers, field names and product codes that precede the name.
const PREAMBLE_PATTERNS = [
  /^\(?(?:\d{1,2}|[a-z])[.)]+\s+/i,
  /^(?:product(?: name| description)?|brand(?: name)?|description|name)\s*:\s*/i,
  /^(?:and )?(?:upc|item|sku|product|plu)(?: (?:code|number|no\.?))?[\s#:]*[a-z]{0,3}\d[\d -]*\d[\s,:;-]+/i,
  /^[^.]{0,60}?\blabel(?:ed|led| reads| states)(?: in parts?)?(?: as)?[\s:,]*(?=["“*])/i,
  /^[\s"“*',:-]+/,
];

// Where the name ends and packaging, codes or addresses begin.
const DETAIL_PATTERN =
  /\b(?:upc|gtin|sku|plu|supc|bar ?code|net\.? ?(?:wt|weight)|item ?(?:#|no\b|number|code)|ingredients?\b|(?:product )?(?:is |are |was )?(?:packaged|packed|sold|distributed|manufactured|produced|labeled)\b(?= (?:in|by|for|as|under|at|with|into|exclusively)\b|:)|keep (?:frozen|refrigerated)|contains:)|[;|]|\*{2,}|(?<!\b(?:dr|mr|mrs|st|no|fl|inc|co|bros|lbs?|oz|[a-z]))\.,?\s+(?=[a-z]{3})/gi;

function removePreamble(description) {
  const text = PREAMBLE_PATTERNS.reduce((rest, pattern) => rest.replace(pattern, ''), description);
  return text === description ? text : removePreamble(text);
}

function convertWordToTitleCase(word) {
  if (/^(?:OZ|FL|LBS?|CT|ML|KG)$/.test(word)) return word.toLowerCase();
  return /[AEIOUY]/.test(word) ? word[0] + word.slice(1).toLowerCase() : word;
}

/** A single word in capitals is left alone, since it is usually a brand or an abbreviation. */
const convertCapitalsToTitleCase = (text) =>
  text.replace(/\b[A-Z][A-Z'’]+(?:[^A-Za-z]+[A-Z][A-Z'’]*\b)+/g, (words) =>
    words.replace(/[A-Z][A-Z'’]+/g, convertWordToTitleCase),
  );

/** Returns the start of a report's product description, short enough for a card or a name. */
export function getRecallTitle({ productDescription }) {
  const text = removePreamble(productDescription);
  const detail = [...text.matchAll(DETAIL_PATTERN)].find(({ index }) => index >= MIN_TITLE_LENGTH);
  const name = text
    .slice(0, detail?.index)
    .replace(/["“”]|\([^)]*$/g, '')
    .replace(/[\s,.:/–-]+$/, '');
  const title = convertCapitalsToTitleCase(name || productDescription);
  return truncateText(title, MAX_NAME_LENGTH) || 'Product not described';
}
