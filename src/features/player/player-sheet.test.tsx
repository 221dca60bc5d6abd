import { speaker } from '@test/doubles/expo-audio/speaker';
import { defaultArrangement, renderOffline, secondsAlike, secondsOf } from '@test/support/offline-audio';
import { loadStores, nudge, press, renderApp, settle } from '@test/support/render-app';
import { writtenChart } from '@test/support/written-chart';
import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { playableStyle } from '@/features/packs/store';
import { getPractice, setPractice } from '@/features/practice/store';
import { setPreferences } from '@/features/preferences/store';
import { getSong, saveSong } from '@/features/songs/store';
import { getBandSetup } from '@/features/style-prefs/store';

import { playerActions, playhead } from './store';

const TWELVE_BARS = 'F7 | Bb7 | F7 | F7 | Bb7 | Bdim7 | F7 | D7 | Gm7 | C7 | F7 | C7';

async function openPlayer(chart) {
  await loadStores();
  const song = await saveSong(chart);
  speaker.reset();
  await renderApp(`/song/${song.id}`);
  await press('Open player');
  return song;
}

/** Looks at the screen four times a second until the band has stopped, and lists what it saw. */
async function watchToEnd(look) {
  const seen = [];
  while (screen.queryByLabelText('Pause')) {
    const now = look();
    if (now !== undefined && now !== seen.at(-1)) seen.push(now);
    await settle(250);
  }
  return seen;
}

function expectPlayed(arrangement) {
  const expected = renderOffline(arrangement);
  expect(secondsAlike(speaker.played(), expected)).toBe(secondsOf(speaker.played()));
  expect(secondsOf(speaker.played())).toBeCloseTo(secondsOf(expected), 1);
}

afterEach(() => act(playerActions.stop));

test('check 6: measures 5–8 with repeats 2 are played twice, and then the band stops', async () => {
  const song = await openPlayer(writtenChart(TWELVE_BARS, { keyRoot: 'F', tempo: 300 }));
  fireEvent(screen.getByLabelText(/^Measure 5:/), 'longPress');
  await press(/^Measure 8:/);
  await press('Decrease repeats');
  await press('Count-in', 'switch');
  await press('Play');
  expect(await watchToEnd(() => playhead.get()?.bar.measureIndex)).toEqual([4, 5, 6, 7, 4, 5, 6, 7]);
  expectPlayed(defaultArrangement(song, { loop: { start: 4, end: 7 }, repeats: 2 }));
  expect(screen.queryByTestId('playing-measure')).toBeNull();
});

test('check 7: the tempo reads 100, 105, 110, 110 and is back at 100 after the stop', async () => {
  const song = await openPlayer(writtenChart('C6', { tempo: 100 }));
  await press('Increase repeats');
  await press('Practice settings');
  await press('Raise the tempo', 'switch');
  await act(() => setPractice(song.id, { tempoMax: 120 }));
  await nudge('Tempo ceiling', -2);
  expect(screen.getByText(/^From 100 to 110 BPM over 4 repeats/)).toBeTruthy();
  await press('Close');
  await press('Play');
  expect(await watchToEnd(() => screen.queryByText(/BPM · (Pass|Count)/)?.props.children)).toEqual([
    '100 BPM · Count-in', '100 BPM · Pass 1/4', '105 BPM · Pass 2/4', '110 BPM · Pass 3/4', '110 BPM · Pass 4/4',
  ]);
  expect(screen.getByText('100 BPM · 4 passes')).toBeTruthy();
  expect(getSong(song.id).tempo).toBe(100);
  expectPlayed(defaultArrangement(song, { countIn: true, repeats: 4, tempoStep: 5, tempoMax: 110 }));
});

test('announces the next key as the horn reads it, and turns the chart with the band', async () => {
  const song = await openPlayer(writtenChart('C6 | G7', { tempo: 240 }));
  await act(() => setPreferences({ globalTransposition: 'Bb' }));
  await act(() => setPractice(song.id, { keyChange: 'fourth-up', countIn: false }));
  await press('Play');
  await settle(1500);
  expect(screen.getByText('Next key: G')).toBeTruthy();
  expect(screen.getByLabelText('Measure 1: D6')).toBeTruthy();
  await settle(1000);
  expect(screen.getByTestId('player-key')).toHaveTextContent('G');
  expect(screen.getByLabelText('Measure 1: G6')).toBeTruthy();
  await press('Stop');
  expect(screen.getByLabelText('Measure 1: D6')).toBeTruthy();
});

test('during key steps, Transpose starts from the key that sounds and can go back to the first', async () => {
  const song = await openPlayer(writtenChart('C6 | G7 | C6 | G7 | C6 | G7', { tempo: 300 }));
  await act(() => setPractice(song.id, { keyChange: 'fourth-up', countIn: false }));
  await press('Play');
  await settle(5000);
  await press('Pause');
  await press('Transpose: Key F');
  expect(screen.getByRole('radio', { name: 'Key of F' })).toBeChecked();
  await press('Key of C, original', 'radio');
  expect(screen.getByLabelText('Measure 1: C6')).toBeTruthy();

  await press('Play');
  await press('Transpose: Key C');
  await press('Half step up');
  await press('Half step up');
  await settle(2500);
  expect(screen.getByTestId('player-key')).toHaveTextContent('D');
});

test('Loop takes the row being played, and brings back only a loop that it switched off', async () => {
  const song = await openPlayer(writtenChart('Gm7 | C7 | [A] F | Dm | Gm | C7 | F | F'));
  const loop = () => [getPractice(song.id).loopStart, getPractice(song.id).loopEnd];
  for (let presses = 0; presses < 3; presses++) await press('Loop');
  expect(loop()).toEqual([0, 1]);
  await press('Clear loop 1–2');
  await press(/^Measure 5:/);
  await press('Play from here');
  await settle(300);
  await press('Loop');
  expect(loop()).toEqual([2, 5]);
});

test('remembers a song’s settings, keeps mute out of the style, and notes a locked style', async () => {
  const song = await openPlayer(writtenChart(TWELVE_BARS, { styleId: 'choro-carioca' }));
  expect(screen.getByText('Choro Carioca is locked')).toBeTruthy();
  for (let tap = 0; tap < 4; tap++) {
    fireEvent.press(screen.getByLabelText('Tap the tempo'), { timeStamp: 400 * tap });
    await settle(100 * tap);
  }
  await press('Mute bass');
  await press('Loop');
  await nudge('Drums volume', -3);
  await renderApp(`/song/${song.id}`);
  expect(getPractice(song.id)).toMatchObject({ tempo: 150, mutedParts: ['bass'], loopStart: 0, loopEnd: 3 });
  expect(getBandSetup(playableStyle(song.styleId).style.id).parts).toMatchObject({ bass: { volume: 80 }, drums: { volume: 77 } });
});

test('names the song that is sounding on another chart, where Play swaps to that chart and Stop ends either', async () => {
  const first = await openPlayer(writtenChart(TWELVE_BARS, { title: 'First' }));
  const second = await act(() => saveSong(writtenChart('C6', { title: 'Second' })));
  await press('Play');
  await act(() => router.replace(`/song/${second.id}`));
  await settle(300);
  expect(screen.getByText('Playing: First')).toBeTruthy();
  expect(screen.queryByTestId('playing-measure')).toBeNull();
  await press('Play');
  await act(() => router.replace(`/song/${first.id}`));
  await settle(300);
  expect([playhead.get().songId, speaker.playlists.size]).toEqual([second.id, 1]);
  await press('Stop');
  expect([playhead.get(), speaker.playlists.size]).toEqual([null, 0]);
});
