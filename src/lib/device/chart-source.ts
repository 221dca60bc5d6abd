import axios, { isAxiosError } from 'axios';

import { MAX_IMPORT_BYTES, TOO_LARGE_TO_IMPORT } from '@/lib/formats/chart-link/limits';

const TIMEOUT_MS = 10_000;

export interface ChartSource {
  /** The text of a forum page. Rejects with the cause, in words for the screen. */
  fetch: (url: string) => Promise<string>;
}

function causeOf(error: unknown, elapsedMs: number): string {
  if (isAxiosError(error) && error.response) return `The forum answered with error ${error.response.status}.`;
  // Android reports its timeout as a plain network error.
  const isLate = elapsedMs >= TIMEOUT_MS || (isAxiosError(error) && error.code === 'ETIMEDOUT');
  if (isLate) return `The forum did not answer within ${TIMEOUT_MS / 1000} seconds.`;
  return 'The forum could not be reached. You can also copy the chart link from its page and paste it here.';
}

export const chartSource: ChartSource = {
  async fetch(url) {
    const request = new AbortController();
    const startedAt = Date.now();
    // iOS times only the silences, so a page that trickles in would never time out.
    const deadline = setTimeout(() => request.abort(), TIMEOUT_MS);
    let isOversize = false;
    try {
      const { data } = await axios.get<string>(url, {
        responseType: 'text',
        headers: { Accept: 'text/html, text/plain, */*' },
        timeout: TIMEOUT_MS,
        transitional: { clarifyTimeoutError: true },
        withCredentials: false,
        signal: request.signal,
        // XMLHttpRequest ignores axios's own size limit.
        onDownloadProgress({ loaded, total = 0 }) {
          isOversize = Math.max(loaded, total) > MAX_IMPORT_BYTES;
          if (isOversize) request.abort();
        },
      });
      return data;
    } catch (error) {
      throw isOversize ? new RangeError(TOO_LARGE_TO_IMPORT) : new Error(causeOf(error, Date.now() - startedAt));
    } finally {
      clearTimeout(deadline);
    }
  },
};
