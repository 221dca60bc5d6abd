import { speaker } from '@test/doubles/expo-audio/speaker';
import { disk } from '@test/doubles/expo-file-system';
import { system } from '@test/doubles/system';
import { defaultArrangement, renderOffline, secondsAlike, secondsOf } from '@test/support/offline-audio';
import { loadStores, press, renderApp, settle } from '@test/support/render-app';
import { writtenChart } from '@test/support/written-chart';
import { printAsync } from 'expo-print';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { exportPdf, printChart } from '@/features/export/pdf';
import * as drawingView from '@/features/measure-grid/drawing-view';
import { playerActions, playhead } from '@/features/player/store';
import { getPractice, setPractice } from '@/features/practice/store';
import { setPreferences } from '@/features/preferences/store';
import { getSong, saveSong, songList } from '@/features/songs/store';
import * as signNames from '@/lib/formats/lead-sheet/sign-names';
import { EXERCISES } from '@/lib/music/exercises/exercises';

const TWO_SECTIONS = '[A] C | F | G7 | C | [B] Am | Dm7 | G7 | C';

async function open(chart, practice = {}) {
  await loadStores();
  const song = await saveSong(chart);
  speaker.reset();
  await renderApp(`/song/${song.id}`);
  act(() => setPractice(song.id, { countIn: false, ...practice }));
  return song;
}

const measures = () => screen.getAllByLabelText(/^Measure \d+:/).map(({ props }) => props.accessibilityLabel.split(': ')[1]);

afterEach(() => act(playerActions.stop));

test('check 4: with B♭ set, F7 shows as G7, sounds as F7 and is stored as it was', async () => {
  const random = jest.spyOn(Math, 'random').mockReturnValue(0);
  const song = await open(writtenChart('F7', { keyRoot: 'F', tempo: 240 }), { repeats: 1 });
  await press('Transpose: Key F');
  fireEvent.press(screen.getByLabelText('B♭'));
  await press('Close');
  expect(measures()).toEqual(['G7']);
  expect(screen.getByText('Key G · B♭ part')).toBeTruthy();

  await press('Play');
  await settle(3000);
  random.mockRestore();
  const played = speaker.played();
  expect(secondsOf(played)).toBeGreaterThan(1);
  expect(secondsAlike(played, renderOffline(defaultArrangement(song, { seed: 0 })))).toBeGreaterThan(1);
  expect(secondsAlike(played, renderOffline(defaultArrangement(song, { seed: 0, transposition: 2 })))).toBeLessThan(0.1);
  await renderApp(`/song/${song.id}`);
  expect(getSong(song.id)).toEqual(song);
});

test('check 5: Dm7 G7 C shows as 2m7 57 1, in any key', async () => {
  await open(writtenChart('Dm7 | G7 | C'));
  await press('Number notation', 'switch');
  expect(measures()).toEqual(['2m7', '57', '1']);
  await press('Transpose: Key C');
  await press('Key of E♭', 'radio');
  expect(measures()).toEqual(['2m7', '57', '1']);
  await press('Number notation', 'switch');
  expect(measures()).toEqual(['Fm7', 'B♭7', 'E♭']);
});

test('a section mark loops its section, a long press any stretch, and playing from outside clears the loop', async () => {
  const { id } = await open(writtenChart(TWO_SECTIONS));
  await press(/^Loop section B/);
  expect(getPractice(id)).toMatchObject({ loopStart: 4, loopEnd: 7 });
  fireEvent(screen.getByLabelText(/^Measure 4:/), 'longPress');
  expect(screen.getByLabelText('Play')).toBeTruthy();
  await press(/^Measure 2:/);
  expect(screen.getAllByTestId('looped-measure')).toHaveLength(3);

  await press(/^Measure 6:/);
  await press('Play from here');
  await settle(500);
  expect(playhead.get().bar.measureIndex).toBe(5);
  expect(getPractice(id).loopStart).toBeNull();
});

test('the header’s Play pauses on a second tap, and goes on from the same place on a third', async () => {
  const song = await open(writtenChart(TWO_SECTIONS, { tempo: 240 }));
  await press('Play the chart');
  await settle(2500);
  await press('Pause the band');
  const heardSeconds = secondsOf(speaker.played());
  await settle(2000);
  expect(secondsOf(speaker.played())).toBe(heardSeconds);
  expect(playhead.get()).toMatchObject({ songId: song.id, bar: { measureIndex: 2 } });
  await press('Play the chart');
  await settle(1000);
  expect(playhead.get().bar.measureIndex).toBe(3);
});

test('the band plays on through the form until a loop has both its ends', async () => {
  const { id } = await open(writtenChart(TWO_SECTIONS, { tempo: 240 }), { repeats: 2 });
  await press('Play');
  fireEvent(screen.getByLabelText(/^Measure 2:/), 'longPress');
  await settle(5500);
  expect(screen.getAllByTestId('looped-measure')).toHaveLength(1);
  expect(playhead.get().bar).toMatchObject({ measureIndex: 5, pass: 0 });
  await press(/^Measure 3:/);
  expect(getPractice(id)).toMatchObject({ loopStart: 1, loopEnd: 2 });

  fireEvent(screen.getByLabelText(/^Measure 7:/), 'longPress');
  await press('Done');
  expect(getPractice(id)).toMatchObject({ loopStart: 6, loopEnd: 6 });
  fireEvent(screen.getByLabelText(/^Measure 4:/), 'longPress');
  await press('Pause');
  expect(getPractice(id)).toMatchObject({ loopStart: 3, loopEnd: 3 });
});

test('moving the highlight redraws two measures, and a key step shows the new key', async () => {
  const drawnMeasure = jest.spyOn(signNames, 'describeSigns');
  const drawnRow = jest.spyOn(drawingView, 'DrawingView');
  await open(writtenChart('C | F | G7', { tempo: 240 }), { keyChange: 'half-up', keyEvery: 1 });
  await press('Play');
  await settle(500);
  expect(playhead.get().bar.measureIndex).toBe(0);
  drawnMeasure.mockClear();
  drawnRow.mockClear();
  await settle(1000);
  expect(drawnMeasure.mock.calls.map(([{ chords }]) => chords[0].root)).toEqual(['C', 'F']);
  expect(drawnRow).not.toHaveBeenCalled();
  await settle(2000);
  expect(measures()).toEqual(['D♭', 'G♭', 'A♭7']);
});

test('an exercise is read-only until it is copied, and a missing song says so', async () => {
  await renderApp(`/song/${EXERCISES[0].id}`);
  expect(screen.queryByLabelText('Edit')).toBeNull();
  await press('Copy to my songs');
  expect(songList.get()).toMatchObject([{ title: EXERCISES[0].title }]);
  expect(screen.getByLabelText('Edit')).toBeTruthy();
  await renderApp('/song/gone');
  expect(screen.getByText('This song is not in your library')).toBeTruthy();
});

test('the PDF is the chart as shown, under a safe name, and closing the print dialog is no failure', async () => {
  await loadStores();
  const { id } = await saveSong(writtenChart('F7', { keyRoot: 'F', title: '<b>&"../x' }));
  setPreferences({ globalTransposition: 'Bb' });
  await exportPdf(id);
  const [{ name, bytes }] = system.sharedFiles;
  expect(name).toMatch(/^[^<>"/]+\.pdf$/);
  expect(String(bytes)).toMatch(/ChordHand; src: url\(data:font\/otf;base64,T1RUTw.*B♭ part · Key of G.*>G<\/text>/s);
  expect(disk.files.has('file:///cache/Print/page.pdf')).toBe(false);

  printAsync.mockRejectedValueOnce(Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));
  await expect(printChart(id)).resolves.toBeUndefined();
  await settle(1000);
});
