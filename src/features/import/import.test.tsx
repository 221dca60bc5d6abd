import axios, { AxiosError } from 'axios';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Platform, Share } from 'react-native';

import { createPlaylist, playlistRecords } from '@/features/playlists/store';
import { getPractice } from '@/features/practice/store';
import { setPreferences } from '@/features/preferences/store';
import { shareCharts } from '@/features/share/share-charts';
import { addSongs, songList } from '@/features/songs/store';
import { writeChartLink, writeLinkSongs } from '@/lib/formats/chart-link/write';
import { storage } from '@test/doubles/async-storage';
import { netInfo, system } from '@test/doubles/system';
import { chartOf } from '@test/support/links';
import { loadStores, press, renderApp, settle, type } from '@test/support/render-app';

const FIELD = 'Chart link or forum address';
const FORUM = 'https://forum.example/threads/1';
const CHARTS = ['One', 'Two', 'Three'].map((title) => chartOf('[C^7 A7 |D-7 G7 Z', { title }));
const LINK = writeChartLink(CHARTS, 'Friday Set');

const titles = () => songList.get().map(({ title }) => title).sort();
const titlesIn = ({ songIds }) => songIds.map((id) => songList.get().find((song) => song.id === id).title);

async function paste(text, route = '/import') {
  await renderApp(route);
  await type(FIELD, text);
}

afterEach(() => jest.restoreAllMocks());

test('a link with three songs, imported whole, adds three songs to the Library', async () => {
  system.isConnected = false;
  await renderApp();
  await press('Import from forum');
  await type(FIELD, LINK);
  await press('Import all');
  expect(screen).toHavePathname('/');
  await renderApp();
  for (const name of ['One', 'Two', 'Three']) expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect([titles(), playlistRecords.get()]).toEqual([['One', 'Three', 'Two'], []]);
});

test('a song is listed in the key that the Library will show', async () => {
  const songs = [5, 0].map((transposition, index) => ({ chart: CHARTS[index], storedTitle: CHARTS[index].title, transposition, repeats: null }));
  await paste(writeLinkSongs(songs, 'Set'));
  await act(async () => setPreferences({ globalTransposition: 'Bb' }));
  const keys = () => screen.getAllByText(/^[A-G]$/).map(({ props }) => props.children);
  expect(keys()).toEqual(['G', 'D']);
  await press('Import all');
  await renderApp();
  expect(keys()).toEqual(['G', 'D']);
});

test('a quoted mail gives the songs of all its links, wrapped or in capitals', async () => {
  const second = writeChartLink([chartOf('[F |C7 Z', { title: 'Four' })]).replace('irealb', 'IREALB');
  await paste(`Hi,\n\n${LINK.replace(/.{72}/g, '$&\n')}\n\nOr is it this one: ${second}?`.replace(/^/gm, '> '));
  await press('Import all');
  expect(titles()).toEqual(['Four', 'One', 'Three', 'Two']);
});

test('a long import draws its progress while it reads and while it stores', async () => {
  const link = writeChartLink(Array.from({ length: 100 }, (_, index) => ({ ...CHARTS[0], title: `Étude ${index}` })));
  await renderApp('/import');
  // On a clock this fast, every step of the work is long enough to yield.
  let now = Date.now();
  jest.spyOn(Date, 'now').mockImplementation(() => (now += 50));
  await act(async () => fireEvent.changeText(screen.getByLabelText(FIELD), link));
  expect(screen.getByRole('progressbar', { name: 'Reading songs' })).toBeOnTheScreen();
  await settle();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Import all' })));
  expect(screen.getByRole('progressbar', { name: 'Importing' })).toBeOnTheScreen();
  await settle(1000);
  expect(titles()).toHaveLength(100);
});

test('random text is not a valid chart', async () => {
  await paste('some words that lay in the clipboard');
  expect(screen.getByText('This link is not a valid chart')).toBeOnTheScreen();
  await type(FIELD, 'hello');
  await press('Find songs');
  expect(screen.getByText('This link is not a valid chart')).toBeOnTheScreen();
});

test("picked songs go to the link's playlist, and one that is there already is not doubled", async () => {
  await loadStores();
  await addSongs([CHARTS[2]]);
  await paste(LINK);
  expect(screen.getByText(/^In your library/)).toBeOnTheScreen();
  await press('Three', 'checkbox');
  await press('One', 'checkbox');
  await press('Friday Set', 'radio');
  await press('Import 2 songs');
  expect(titles()).toEqual(['One', 'Three']);
  expect(playlistRecords.get().map((playlist) => [playlist.name, titlesIn(playlist)])).toEqual([['Friday Set', ['One', 'Three']]]);
});

test("a song goes once to the playlist that Import was opened for, with the link's key and passes", async () => {
  await loadStores();
  const { id } = await createPlaylist('Gig');
  const link = writeLinkSongs([{ chart: CHARTS[0], storedTitle: 'One', transposition: 2, repeats: 5 }]);
  await paste(`${link}\n\n${link}`, `/import?playlistId=${id}`);
  await press('Import all');
  expect([titles(), titlesIn(playlistRecords.get()[0])]).toEqual([['One'], ['One']]);
  expect(getPractice(songList.get()[0].id)).toMatchObject({ transposition: 2, repeats: 5 });
});

test('a cut song and an unknown chord are named, and the rest imports', async () => {
  await paste(`irealbook://Odd=Ann=Pop=C=n=[C|D*odd*Z\n\n${LINK.slice(0, -45)}`);
  expect(screen.getByText('“Three”: The link is cut short in this song.')).toBeOnTheScreen();
  expect(screen.getByText('“Odd”: Measure 2: unknown chord "D*odd*" became N.C.')).toBeOnTheScreen();
  await press('Import all');
  expect(titles()).toEqual(['Odd', 'One', 'Two']);
});

test('a forum address is asked under its title or in angle brackets, and not from the middle of a mail', async () => {
  const request = jest.spyOn(axios, 'get').mockResolvedValue({ data: `${LINK}\n\n> ${LINK}` });
  await paste(`Hello,\nthe minutes are at\n${FORUM}`);
  expect(request).not.toHaveBeenCalled();
  for (const text of [`Friday Set | Forums\r\n${FORUM}`, `<${FORUM}>`]) {
    await paste(text);
    expect(screen.getByText('3 songs found')).toBeOnTheScreen();
  }
  expect(request.mock.calls.map(([address]) => address)).toEqual([FORUM, FORUM]);
});

test('a network that the system cannot name is tried', async () => {
  jest.spyOn(netInfo, 'refresh').mockResolvedValue({ type: 'unknown', isConnected: Platform.OS === 'android' ? false : null });
  jest.spyOn(axios, 'get').mockResolvedValue({ data: LINK });
  await paste(FORUM);
  expect(screen.getByText('3 songs found')).toBeOnTheScreen();
});

test('a forum address says why it failed, and Retry reads the page', async () => {
  const request = jest.spyOn(axios, 'get');
  system.isConnected = false;
  await paste(FORUM);
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
  expect(request).not.toHaveBeenCalled();

  system.isConnected = true;
  for (const [error, cause] of [
    [new AxiosError('timeout', 'ETIMEDOUT'), 'The forum did not answer within 10 seconds.'],
    [new AxiosError('failed', 'ERR_BAD_RESPONSE', undefined, undefined, { status: 503 }), 'The forum answered with error 503.'],
  ]) {
    request.mockRejectedValueOnce(error);
    await press('Retry');
    expect(screen.getByText('You are offline')).toBeOnTheScreen();
    expect(screen.getByText(cause)).toBeOnTheScreen();
  }

  request.mockResolvedValueOnce({ data: `<a href="${LINK}">Songs</a>` });
  await press('Retry');
  expect(screen.getByText('3 songs found')).toBeOnTheScreen();
  expect(request).toHaveBeenLastCalledWith(FORUM, expect.objectContaining({ timeout: 10_000 }));
});

test('a full store says so, keeps the preview and loses nothing', async () => {
  await loadStores();
  await addSongs([chartOf('[FZ', { title: 'Mine' })]);
  await paste(LINK);
  storage.failsWrite = () => true;
  await press('Import all');
  expect(screen.getByRole('alert')).toHaveTextContent(/did not finish.*(full|room|space)/);
  expect(titles()).toEqual(['Mine']);
  storage.restart();
  await press('Import all');
  await renderApp();
  expect(titles()).toEqual(['Mine', 'One', 'Three', 'Two']);
});

test('a link from another app opens Import, and a second one replaces it', async () => {
  const listen = jest.spyOn(jest.requireMock('expo-linking'), 'addEventListener');
  await renderApp();
  async function open(url) {
    await act(() => listen.mock.calls.at(-1)[1]({ url }));
    await settle();
  }
  await open(LINK);
  expect(screen).toHavePathname('/import');
  expect(screen.getByText('3 songs found')).toBeOnTheScreen();
  await open(writeChartLink([CHARTS[1]]).replace('irealb', 'chordchart'));
  await press('Import all');
  expect(titles()).toEqual(['Two']);
});

test('a song is shared as a link, and a long playlist as a file that imports again', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareCharts([CHARTS[0]]);
  expect(share.mock.calls[0][0].message).toBe(writeChartLink([CHARTS[0]]));

  await shareCharts(Array.from({ length: 40 }, (_, index) => ({ ...CHARTS[0], title: `Étude ${index}` })), 'Long Set');
  expect(system.sharedFiles).toMatchObject([{ name: 'Long Set.html', mimeType: 'text/html' }]);
  system.fileToPick = system.sharedFiles[0].bytes;
  await renderApp('/import');
  await press('Open a file');
  await press('Import all');
  expect(titles()).toHaveLength(40);
  expect(titles()).toContain('Étude 39');
});

test('a file over 16 MB is refused', async () => {
  system.fileToPick = new Uint8Array(16 * 2 ** 20 + 1);
  await renderApp('/import');
  await press('Open a file');
  expect(screen.getByText('This is too large to import: the limit is 16 MB')).toBeOnTheScreen();
});
