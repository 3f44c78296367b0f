import { SEARCH_PAGE_SIZE } from '../constants/limits';
import { findMatchingRecalls, indexRecalls } from '../domain/recallMatch';
import {
  buildBarcodeQuery,
  buildSearchQuery,
  buildSimilarQuery,
  buildSnapshotQuery,
  splitIntoBatches,
} from '../domain/recallQuery';
import { parseSearchWords } from '../domain/searchWords';
import { createSimilarCriteria, rankSimilarRecalls } from '../domain/similarRecalls';
import { removeDuplicatesBy } from '../utils/collections';
import { isCalendarDate, toLocalDate } from '../utils/dates';
import { createOpenFda } from './openFda';

const DEFAULT_BASE_URL = 'https://api.fda.gov';
const SNAPSHOT_PAGE_TIMEOUT_MS = 60000;

/** `baseUrl` is an origin and `adapter` an axios adapter. openFda.js lists the request options. */
export function createRecallClient({ baseUrl = DEFAULT_BASE_URL, adapter } = {}) {
  const { fetchPage, fetchAllPages } = createOpenFda({ baseUrl, adapter });

  /** Takes `parseBarcode` results and resolves to `{ [gtin]: RecallRecord[] }`. */
  async function findRecallsByBarcodes(barcodes, options) {
    const distinctBarcodes = removeDuplicatesBy(barcodes, (barcode) => barcode.gtin);
    const recallsByGtin = {};
    for (const batch of splitIntoBatches(distinctBarcodes, buildBarcodeQuery)) {
      const candidateIndex = indexRecalls(await fetchAllPages(buildBarcodeQuery(batch), options));
      for (const { gtin } of batch) recallsByGtin[gtin] = findMatchingRecalls(candidateIndex, gtin);
    }
    return recallsByGtin;
  }

  /** Resolves to one page of `{ recalls, totalCount }`, newest first. */
  async function searchRecalls({ text, pageIndex = 0 }, options) {
    const searchWords = parseSearchWords(text);
    if (searchWords.length === 0) return { recalls: [], totalCount: 0 };
    const params = {
      search: buildSearchQuery(searchWords),
      sort: 'report_date:desc',
      limit: SEARCH_PAGE_SIZE,
      skip: pageIndex * SEARCH_PAGE_SIZE,
    };
    const { recalls, totalCount } = await fetchPage(params, options);
    return { recalls, totalCount };
  }

  /** Takes `{ name, brand }` products and resolves to the similar recalls of each, in order. */
  async function findSimilarRecalls(products, options) {
    const criteriaList = products.map(createSimilarCriteria);
    const buildQuery = (batch) => buildSimilarQuery(batch, toLocalDate(Date.now()));
    const recallsByCriteria = new Map();
    for (const batch of splitIntoBatches(criteriaList.filter(Boolean), buildQuery)) {
      const candidates = await fetchAllPages(buildQuery(batch), options);
      rankSimilarRecalls(candidates, batch).forEach((recalls, index) =>
        recallsByCriteria.set(batch[index], recalls),
      );
    }
    return criteriaList.map((criteria) => recallsByCriteria.get(criteria) ?? []);
  }

  /** Resolves to the date of the service's last update, as YYYY-MM-DD. */
  async function fetchDataDate() {
    const { dataDate } = await fetchPage({ limit: 1 });
    if (!isCalendarDate(String(dataDate))) {
      throw new Error(`openFDA meta.last_updated is not a date: ${dataDate}`);
    }
    return dataDate;
  }

  /** Resolves to every Ongoing report and every report of the last 12 months. */
  function fetchSnapshotRecalls() {
    const search = buildSnapshotQuery(toLocalDate(Date.now()));
    return fetchAllPages(search, { timeoutMs: SNAPSHOT_PAGE_TIMEOUT_MS });
  }

  return {
    findRecallsByBarcodes,
    searchRecalls,
    findSimilarRecalls,
    fetchDataDate,
    fetchSnapshotRecalls,
  };
}
