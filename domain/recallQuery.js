import { SIMILAR_RECALL_MONTHS, SNAPSHOT_MONTHS } from '../constants/limits';
import { removeDuplicates } from '../utils/collections';
import { addToDate } from '../utils/dates';
import { buildBarcodeTerms } from './barcodeFormats';

/*
 * Builds `search` expressions. Each is parenthesized as a whole, because the service appends
 * " AND product_type:food" to it. A space between clauses means OR.
 */

// Leaves 150 bytes of a 7,000-byte URL for the origin, the path and the other parameters.
const MAX_ENCODED_QUERY_BYTES = 6850;
// The upper bound of a date range, so that a device clock that is behind hides no report.
const LATEST_DATE = '29991231';
const BARCODE_FIELDS = ['product_description', 'code_info'];
const NAME_FIELDS = ['product_description', 'recalling_firm'];
const SEARCH_FIELDS = [...NAME_FIELDS, 'reason_for_recall'];

const joinAny = (clauses) => `(${clauses.join(' ')})`;
const joinAll = (clauses) => `(${clauses.join(' AND ')})`;
const quotePhrase = (spelling) => (spelling.includes(' ') ? `"${spelling}"` : spelling);
const buildFieldClause = (fields, terms) =>
  joinAny(fields.map((field) => `${field}:${joinAny(terms)}`));

function buildDateClause(today, monthCount) {
  const startDate = addToDate(today, -monthCount, 'month').replace(/-/g, '');
  return `report_date:[${startDate} TO ${LATEST_DATE}]`;
}

/** axios sends a space as "+" and leaves ":" unescaped. */
const countEncodedBytes = (query) => encodeURIComponent(query).replace(/%20|%3A/g, '+').length;

/**
 * Yields consecutive batches of `values` whose `buildQuery(batch)` fits in one URL. A batch's query
 * is never longer than its values' own queries together.
 */
export function* splitIntoBatches(values, buildQuery) {
  let batch = [];
  let batchBytes = 0;
  for (const value of values) {
    const valueBytes = countEncodedBytes(buildQuery([value]));
    if (batch.length > 0 && batchBytes + valueBytes > MAX_ENCODED_QUERY_BYTES) {
      yield batch;
      batch = [];
      batchBytes = 0;
    }
    batch.push(value);
    batchBytes += valueBytes;
  }
  if (batch.length > 0) yield batch;
}

export function buildBarcodeQuery(barcodes) {
  const terms = removeDuplicates(barcodes.flatMap(({ gtin }) => buildBarcodeTerms(gtin)));
  return buildFieldClause(BARCODE_FIELDS, terms);
}

/** Every word must occur in one of the search fields. `searchWords` must not be empty. */
export function buildSearchQuery(searchWords) {
  return joinAll(
    searchWords.map(({ prefixes, exactForms }) => {
      const uncoveredForms = exactForms.filter(
        (form) => !prefixes.some((prefix) => form.startsWith(prefix)),
      );
      const terms = [...prefixes.map((prefix) => `${prefix}*`), ...uncoveredForms.map(quotePhrase)];
      return buildFieldClause(SEARCH_FIELDS, terms);
    }),
  );
}

/** Finds the recent reports that meet any of `criteriaList` (see similarRecalls.js). */
export function buildSimilarQuery(criteriaList, today) {
  const productClauses = criteriaList.map(({ requiredGroups }) =>
    joinAll(requiredGroups.map((group) => buildFieldClause(NAME_FIELDS, group.map(quotePhrase)))),
  );
  return joinAll([joinAny(productClauses), buildDateClause(today, SIMILAR_RECALL_MONTHS)]);
}

export const buildSnapshotQuery = (today) =>
  joinAny(['status:"Ongoing"', buildDateClause(today, SNAPSHOT_MONTHS)]);
