import axios, { AxiosError, CanceledError } from 'axios';

import { MAX_IMPORT_BYTES } from '@/lib/formats/chart-link/limits';
import { netInfo } from '@test/doubles/system';

import { chartSource } from './chart-source';
import { isOnline } from './network';

const FORUM = 'https://forum.example/threads/1';

/** Stands in for the request. Unless `answer` settles it, it ends only when it is aborted. */
function serve(answer) {
  jest.spyOn(axios, 'get').mockImplementation((_, config) => new Promise((resolve, reject) => {
    config.signal.addEventListener('abort', () => reject(new CanceledError()));
    answer({ ...config, resolve, reject });
  }));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test.each([['unknown', true], ['none', false]])('a network of type %s, which phones call not connected, is tried: %s', async (type, isTried) => {
  jest.spyOn(netInfo, 'refresh').mockResolvedValue({ type, isConnected: false });
  expect(await isOnline()).toBe(isTried);
});

test('a page that trickles in is given up after 10 seconds', async () => {
  serve(({ onDownloadProgress }) => setInterval(() => onDownloadProgress({ loaded: 1 }), 3000));
  const failure = chartSource.fetch(FORUM).catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(10_000);
  expect(await Promise.race([failure, 'still waiting'])).toBe('The forum did not answer within 10 seconds.');
});

test.each([[10_000, 'did not answer within 10 seconds'], [200, 'could not be reached']])('a network error after %i ms: the forum %s', async (ms, cause) => {
  serve(({ reject }) => {
    jest.setSystemTime(Date.now() + ms);
    reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK));
  });
  await expect(chartSource.fetch(FORUM)).rejects.toThrow(cause);
});

test('a page may hold 16 MB', async () => {
  const servePage = (loaded) => serve(({ onDownloadProgress, resolve }) => {
    onDownloadProgress({ loaded });
    resolve({ data: 'page' });
  });
  servePage(MAX_IMPORT_BYTES);
  expect(await chartSource.fetch(FORUM)).toBe('page');
  servePage(MAX_IMPORT_BYTES + 1);
  await expect(chartSource.fetch(FORUM)).rejects.toThrow('the limit is 16 MB');
});
