import { create as createAxios } from 'axios';
import * as v from 'valibot';
import { getRecallNumber } from '../domain/recall';
import { createRecallRecord } from '../domain/recallRecord';
import { getCurrentTimestamp } from '../utils/dates';
import { waitForDelay } from '../utils/delay';

const ENDPOINT_PATH = '/food/enforcement.json';
const REQUEST_TIMEOUT_MS = 10000;
const RATE_LIMIT_RETRY_DELAY_MS = 2000;
const MAX_PAGE_SIZE = 500;

const NoMatchSchema = v.object({
  error: v.object({
    code: v.literal('NOT_FOUND'),
    message: v.optional(v.literal('No matches found!')),
  }),
});

const PageSchema = v.object({
  meta: v.looseObject({ results: v.object({ total: v.pipe(v.number(), v.minValue(1)) }) }),
  results: v.pipe(
    v.array(v.looseObject({ product_description: v.string(), code_info: v.nullish(v.string()) })),
    v.nonEmpty(),
  ),
});

/**
 * The openFDA food enforcement endpoint. Every function rejects unless the service gives a
 * well-formed page or its own no-match answer.
 *
 * Request options: `signal` aborts, `beforeRequest` is awaited before each attempt, and
 * `timeoutMs` replaces the default timeout.
 */
export function createOpenFda({ baseUrl, adapter }) {
  const httpClient = createAxios({ baseURL: baseUrl, adapter, validateStatus: null });

  async function sendRequest(params, { signal, beforeRequest, timeoutMs = REQUEST_TIMEOUT_MS }) {
    await beforeRequest?.();
    return httpClient.get(ENDPOINT_PATH, { params, signal, timeout: timeoutMs });
  }

  async function fetchPage(params, options = {}) {
    let response = await sendRequest(params, options);
    if (response.status === 429) {
      await waitForDelay(RATE_LIMIT_RETRY_DELAY_MS);
      response = await sendRequest(params, options);
    }
    const { status, data } = response;
    if (status === 404 && v.is(NoMatchSchema, data)) {
      return { recalls: [], totalCount: 0, dataDate: null };
    }
    if (status !== 200 || !v.is(PageSchema, data)) {
      const error = new Error(`openFDA response with status ${status} is not a page of reports`);
      throw Object.assign(error, { status });
    }
    const fetchedAt = getCurrentTimestamp();
    return {
      recalls: data.results.map((report) => createRecallRecord(report, fetchedAt)),
      totalCount: data.meta.results.total,
      dataDate: data.meta.last_updated,
    };
  }

  /** Rejects when the pages overlap or the total changes, since a record is then missing. */
  async function fetchAllPages(search, options) {
    const fetchFrom = (skip) => fetchPage({ search, limit: MAX_PAGE_SIZE, skip }, options);
    const firstPage = await fetchFrom(0);
    const recalls = [...firstPage.recalls];
    while (recalls.length < firstPage.totalCount) {
      const page = await fetchFrom(recalls.length);
      if (page.totalCount !== firstPage.totalCount) {
        throw new Error(`openFDA total changed from ${firstPage.totalCount} to ${page.totalCount}`);
      }
      const earlierNumbers = new Set(recalls.map(getRecallNumber));
      const repeated = page.recalls.find((recall) => earlierNumbers.has(recall.recallNumber));
      if (repeated) throw new Error(`openFDA returned ${repeated.recallNumber} on two pages`);
      recalls.push(...page.recalls);
    }
    return recalls;
  }

  return { fetchPage, fetchAllPages };
}
