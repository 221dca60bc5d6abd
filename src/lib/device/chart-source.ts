import axios, { isAxiosError } from 'axios';

import { MAX_IMPORT_BYTES, TOO_LARGE_TO_IMPORT } from '@/lib/formats/chart-link/limits';

const TIMEOUT_SECONDS = 10;

export interface ChartSource {
  /** The text of a forum page. Rejects with the cause, in words for the screen. */
  fetch: (url: string) => Promise<string>;
}

function causeOf(error: unknown): string {
  if (isAxiosError(error) && error.response) return `The forum answered with error ${error.response.status}.`;
  if (isAxiosError(error) && error.code === 'ETIMEDOUT') return `The forum did not answer within ${TIMEOUT_SECONDS} seconds.`;
  return 'The forum could not be reached. You can also copy the chart link from its page and paste it here.';
}

export const chartSource: ChartSource = {
  async fetch(url) {
    // XMLHttpRequest ignores axios's own size limit.
    const oversize = new AbortController();
    try {
      const { data } = await axios.get<string>(url, {
        responseType: 'text',
        headers: { Accept: 'text/html, text/plain, */*' },
        timeout: TIMEOUT_SECONDS * 1000,
        transitional: { clarifyTimeoutError: true },
        withCredentials: false,
        signal: oversize.signal,
        onDownloadProgress: ({ loaded, total = 0 }) => Math.max(loaded, total) > MAX_IMPORT_BYTES && oversize.abort(),
      });
      return data;
    } catch (error) {
      throw oversize.signal.aborted ? new RangeError(TOO_LARGE_TO_IMPORT) : new Error(causeOf(error));
    }
  },
};
