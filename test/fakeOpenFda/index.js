import axios, { AxiosError } from 'axios';
import { addToDate, toLocalDate } from '../../utils/dates';
import { waitForDelay } from '../../utils/delay';
import { answerRequest, createErrorResponse } from './answerRequest';

const INITIAL_DATA_AGE_DAYS = 5;
const STALL_DELAY_MS = 60 * 60 * 1000;

const FAULT_RESPONSES = {
  rateLimit: createErrorResponse(429, 'OVER_RATE_LIMIT', 'You have exceeded your rate limit.'),
  serverError: createErrorResponse(500, 'SERVER_ERROR', 'Check your request and try again'),
  stall: createErrorResponse(504, 'GATEWAY_TIMEOUT', 'Gateway timeout'),
  captivePortal: { status: 200, data: '<html><body>Sign in to Wi-Fi</body></html>' },
};

function waitUnlessAborted(delayMs, signal) {
  return new Promise((resolve, reject) => {
    waitForDelay(delayMs).then(resolve);
    signal?.addEventListener('abort', () => reject(new AxiosError('canceled', 'ERR_CANCELED')));
  });
}

/**
 * An openFDA that holds `reports`, as an axios `adapter`. `requests` logs `{ url, time, config }`.
 *
 * `fault` is null, offline, timeout, a key of FAULT_RESPONSES, a `{ status, data }` response, a
 * promise of one of these, or a function of the request's URL that returns one of these.
 */
export function createFakeOpenFda({ reports = [], latencyMs = 0 } = {}) {
  const fake = {
    reports: [...reports],
    dataDate: addToDate(toLocalDate(Date.now()), -INITIAL_DATA_AGE_DAYS, 'day'),
    requests: [],
    fault: null,
    latencyMs,

    publishReport(report) {
      fake.reports.push(report);
      fake.dataDate = addToDate(fake.dataDate, 1, 'day');
    },

    async adapter(config) {
      const url = new URL(axios.getUri(config));
      fake.requests.push({ url, time: Date.now(), config });
      const fault = await (typeof fake.fault === 'function' ? fake.fault(url) : fake.fault);
      if (fault === 'offline') throw new AxiosError('Network Error', 'ERR_NETWORK');
      if (fault === 'stall') await waitUnlessAborted(STALL_DELAY_MS, config.signal);
      if (fault === 'timeout') {
        await waitUnlessAborted(config.timeout, config.signal);
        throw new AxiosError(`timeout of ${config.timeout}ms exceeded`, 'ECONNABORTED');
      }
      if (fake.latencyMs > 0) await waitUnlessAborted(fake.latencyMs, config.signal);
      const { status, data } =
        FAULT_RESPONSES[fault] ?? (fault || answerRequest(url, fake.reports, fake.dataDate));
      return {
        status,
        data: typeof data === 'string' ? data : JSON.stringify(data),
        headers: {},
        config,
      };
    },
  };
  return fake;
}
