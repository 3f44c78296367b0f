import { waitForDelay } from '../utils/delay';

const POLL_INTERVAL_MS = 250;

/** Admits at most `maxRequestCount` requests in any `windowMs`. */
export function createRateLimiter(maxRequestCount, windowMs) {
  let requestTimes = [];

  function isWindowFull() {
    // The absolute value bounds the wait when the device clock is set back.
    requestTimes = requestTimes.filter((time) => Math.abs(Date.now() - time) <= windowMs);
    return requestTimes.length >= maxRequestCount;
  }

  return {
    /** Resolves when a request may be sent, or as soon as `signal` is aborted. */
    async waitForSlot(signal) {
      while (!signal.aborted && isWindowFull()) await waitForDelay(POLL_INTERVAL_MS);
      if (!signal.aborted) requestTimes.push(Date.now());
    },
  };
}
