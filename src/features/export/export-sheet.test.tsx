import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { setPractice } from '@/features/practice/store';
import type { Practice } from '@/features/practice/store';
import { setPreferences } from '@/features/preferences/store';
import { saveSong } from '@/features/songs/store';
import { readChartLinks } from '@/lib/formats/chart-link/read';
import { EXERCISES } from '@/lib/music/exercises/exercises';
import { measuresOf } from '@/lib/music/exercises/shorthand';
import { disk } from '@test/doubles/expo-file-system';
import { printAsync } from '@test/doubles/expo-print';
import { system } from '@test/doubles/system';
import { loadStores, press, renderApp, settle } from '@test/support/render-app';

const TITLE = '<b>&"../x';
const CHART = { ...EXERCISES[0], title: TITLE, keyRoot: 'F' as const, tempo: 240, measures: measuresOf('F7 | Bb7', '4/4') };

async function openSheet(practice: Partial<Practice> = {}) {
  await loadStores();
  const { id } = await saveSong(CHART);
  await renderApp(`/song/${id}`);
  act(() => {
    setPractice(id, { repeats: 1, countIn: false, ...practice });
    setPreferences({ globalTransposition: 'Bb' });
  });
  await settle(1000);
  await press('Share');
}

async function exportAs(label: string) {
  await press(label);
  expect(screen.queryByText('Share and export')).toBeNull();
  await press('Share');
  return system.sharedFiles.at(-1)!;
}

test('each format reaches the share sheet under a safe name, and only the last file is kept', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openSheet();

  await exportAs('Share link');
  expect(readChartLinks(share.mock.calls[0][0].message!).songs[0].chart).toMatchObject({ title: TITLE, keyRoot: 'F' });

  const xml = String((await exportAs('MusicXML')).bytes);
  expect(xml).toContain('&lt;b&gt;&amp;');
  expect([...xml.matchAll(/<root-step>(.)/g)].map(([, step]) => step)).toEqual(['G', 'C']);
  expect(xml).toContain('<transpose><diatonic>-1</diatonic><chromatic>-2</chromatic></transpose>');

  const wav = (await exportAs('WAV')).bytes;
  // Two bars and the ending, a second each, then the last chord rings for two.
  expect(wav.length).toBe(44 + 5 * 44100 * 4);
  expect(wav.subarray(44).some(Boolean)).toBe(true);
  expect((await exportAs('AAC')).bytes.readUInt16BE(0)).toBe(0xfff1);
  expect(String((await exportAs('MIDI')).bytes)).toMatch(/^MThd/);

  expect(system.sharedFiles.map(({ name }) => name)).toEqual(['b & x.musicxml', 'b & x.wav', 'b & x.aac', 'b & x.mid']);
  expect([disk.namesIn('outbox'), disk.openHandles]).toEqual([['b & x.mid'], 0]);
});

test('PDF and Print get the chart as shown, with its fonts inside, and closing the print dialog is no error', async () => {
  await openSheet();
  const { name, bytes } = await exportAs('PDF');
  const page = String(bytes);
  expect([name, disk.namesIn('Print')]).toEqual(['b & x.pdf', []]);
  expect(page).toContain('<h1>&lt;b&gt;&amp;&quot;../x</h1>');
  expect(page).toContain('B♭ part · Key of G');
  expect(page.match(/@font-face [^}]*base64,T1RUT/g)).toHaveLength(2);

  printAsync.mockRejectedValueOnce(Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));
  await exportAs('Print');
  expect(printAsync).toHaveBeenCalledWith(expect.objectContaining({ html: page, textZoom: 100 }));
});

test('a locked style is exported as the included style that stands in for it', async () => {
  await openSheet({ styleId: 'texas-shuffle' });
  const locked = await exportAs('MIDI');
  screen.unmount();
  await openSheet({ styleId: 'shuffle' });
  expect((await exportAs('MIDI')).bytes).toEqual(locked.bytes);
});

test.each([['Cancel', 'WAV'], ['Close', 'AAC'], ['Cancel', 'MIDI']])('%s stops a long %s export and leaves no file', async (button, label) => {
  await openSheet({ repeats: 99 });
  // The clock is faked, so each step is made to look long enough for the export to let the screen draw.
  let nowMs = Date.now();
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 2));
  fireEvent.press(screen.getByRole('button', { name: label }));
  await settle(2);
  clock.mockRestore();
  expect(screen.getByText(new RegExp(`^Making the ${label} file: \\d\\d?%$`))).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'PDF' })).toBeDisabled();

  await press(button);
  expect(screen.queryByRole('progressbar', { name: /Making/ })).toBeNull();
  expect([system.sharedFiles, disk.namesIn('outbox'), disk.openHandles]).toEqual([[], [], 0]);
});

test('a full disk is named, before or during the export, and leaves no file', async () => {
  await openSheet();
  disk.freeBytes = 500_000;
  await press('WAV');
  expect(screen.getByText('There is not enough free storage: this file needs about 1 MB.')).toBeOnTheScreen();

  disk.failsWrite = () => true;
  await press('AAC');
  expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was exportedThis device’s storage is full. Free some space, then try again.$/);
  expect([system.sharedFiles, disk.namesIn('outbox')]).toEqual([[], []]);
});
