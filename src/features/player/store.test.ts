import { disk } from '@test/doubles/expo-file-system';
import { session } from '@test/doubles/expo-audio/audio-mode';
import { speaker } from '@test/doubles/expo-audio/speaker';
import { renderOffline, secondsAlike, secondsOf } from '@test/support/offline-audio';
import { writtenChart } from '@test/support/written-chart';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';

import { showError } from '@/components/ui/toast';
import { setPractice } from '@/features/practice/store';
import { RECORD_LOADERS } from '@/features/shell/load-records';
import { removeSong, saveSong } from '@/features/songs/store';
import { getBandSetup, setPart } from '@/features/style-prefs/store';
import { pick, seededRandom } from '@/lib/music/random';
import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

import { arrangementOf } from './arrangement';
import { auditionOf } from './audition';
import { listenToOutput, playerActions, playhead, setSetupOverride, transport } from './store';

jest.mock('@/components/ui/toast', () => ({ showError: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const { audition, pause, play, prepare, setTempo, stop } = playerActions;
const wait = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
const playedSeconds = () => secondsOf(speaker.played());
const expectPlayedStartOf = (expected) => expect(secondsAlike(speaker.played(), expected)).toBe(playedSeconds());
const [[, onAppState]] = AppState.addEventListener.mock.calls;
const comeToFront = () => onAppState('active');
let id;
let isScreenAwake = false;
activateKeepAwakeAsync.mockImplementation(async () => (isScreenAwake = true));
deactivateKeepAwake.mockImplementation(async () => (isScreenAwake = false));

/** As in Android's background: timeouts are held back until the app returns, while native events go on. */
async function withTimersStopped(seconds) {
  const start = globalThis.setTimeout;
  const returnsAtMs = Date.now() + seconds * 1000;
  globalThis.setTimeout = (run) => start(run, returnsAtMs - Date.now() + 1);
  await wait(seconds);
  globalThis.setTimeout = start;
}

async function waitForEnd() {
  for (let seconds = 0; transport.get() && seconds < 60; seconds++) await wait(1);
  expect(transport.get()).toBeNull();
}

beforeEach(async () => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  speaker.reset();
  await Promise.all(RECORD_LOADERS.map((load) => load()));
  ({ id } = await saveSong(writtenChart('Dm7 G7 | C6', { tempo: 160 })));
  setPractice(id, { repeats: 2, countIn: false });
});

afterEach(async () => {
  stop();
  await wait(1);
  expect(speaker.faults).toEqual([]);
  expect([speaker.playlists.size, playhead.get(), isScreenAwake]).toEqual([0, null, false]);
  expect(disk.namesIn('band')).toEqual([]);
});

test('plays exactly an offline render across passes, a pause and a change of tempo', async () => {
  const heard = [];
  const stopListening = listenToOutput((pcm) => heard.push(Buffer.from(pcm.slice().buffer)));
  const opening = arrangementOf(id);
  prepare(id);
  await wait(1);
  play(id);
  await wait(1.234);
  pause();
  const pausedAt = playedSeconds();
  await wait(5);
  expect(playedSeconds()).toBe(pausedAt);
  play(id);
  await wait(1.3);
  setTempo(id, 200);
  expect(playhead.get()).toMatchObject({ tempo: 200, bar: { tempo: 160 } });
  await waitForEnd();
  stopListening();

  // Asked for at 2.5 s, the change comes with the first file that starts more than a second later.
  const expected = renderOffline(opening, [[4 * SAMPLE_RATE, arrangementOf(id)]]);
  expectPlayedStartOf(expected);
  expect(playedSeconds()).toBe(secondsOf(expected));
  expect(Buffer.concat(heard).equals(Buffer.from(expected.slice().buffer))).toBe(true);
  expect(session.mode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
  expect([activateKeepAwakeAsync, deactivateKeepAwake].map((call) => call.mock.calls.length)).toEqual([2, 2]);
});

test('moves the playhead with the sound, and gives notice of the next key', async () => {
  setPractice(id, { keyChange: 'fourth-up' });
  const moves = [];
  const unsubscribe = playhead.subscribe(() => playhead.get() && moves.push({ ...playhead.get(), seconds: playedSeconds() }));
  play(id);
  await wait(5.9);
  unsubscribe();
  expect(moves.map(({ bar, nextKey }) => `${bar.measureIndex} ${bar.key.root} ${nextKey?.root}`)).toEqual([
    '0 C undefined', '1 C F', '0 F undefined', '1 F undefined',
  ]);
  moves.forEach(({ seconds }, bar) => expect(Math.abs(seconds - 1.5 * bar)).toBeLessThan(0.05));
});

test('knows the position to the millisecond, though the playlist’s statuses come late', async () => {
  const lagsMs = [];
  const stopListening = listenToOutput((_pcm, endFrame) => {
    speaker.catchUp();
    // A stretch that crosses from one file to the next comes in two pieces, and only the second ends now.
    if (endFrame % SAMPLE_RATE !== 0) lagsMs.push(1000 * (playedSeconds() - endFrame / SAMPLE_RATE));
  });
  play(id);
  await wait(2.5);
  stopListening();
  expect(lagsMs.length).toBeGreaterThan(100);
  expect(Math.max(...lagsMs.map(Math.abs))).toBeLessThan(1.1);
});

test('takes up a change made while paused as soon as it resumes', async () => {
  const opening = arrangementOf(id);
  let pausedFrame;
  const stopListening = listenToOutput((_pcm, endFrame) => (pausedFrame = endFrame));
  play(id);
  await wait(1.7);
  pause();
  stopListening();
  setPractice(id, { transposition: 2, mutedParts: ['bass'] });
  expect(playhead.get().bar.key.root).toBe('D');
  await wait(1);
  speaker.reset();
  play(id);
  await wait(2);
  const expected = renderOffline(opening, [[pausedFrame, arrangementOf(id)]]).subarray(2 * pausedFrame);
  expect(playedSeconds()).toBeGreaterThan(1.9);
  expectPlayedStartOf(expected);
  expect(getBandSetup('medium-swing').parts.bass.volume).toBe(80);
});

test('goes on from the right frame after the thread has been busy for longer than the queue', async () => {
  play(id);
  await wait(0.5);
  const now = performance.now.bind(performance);
  const clock = jest.spyOn(performance, 'now').mockImplementation(() => now() + 8000);
  await wait(0.5);
  expect(speaker.finishes).toBe(1);
  await wait(2);
  expect(transport.get().status).toBe('playing');
  expect(playedSeconds()).toBeGreaterThan(6);
  expectPlayedStartOf(renderOffline(arrangementOf(id)));
  stop();
  clock.mockRestore();
});

test('stays paused after a call, though the system restarts what it stopped', async () => {
  play(id);
  await wait(2.3);
  speaker.interrupt();
  await wait(0.1);
  expect(transport.get().status).toBe('paused');
  const before = speaker.played();
  speaker.reset();
  speaker.endInterruption();
  await wait(2);
  expect(playedSeconds()).toBe(0);

  play(id);
  await wait(1);
  const whole = Buffer.from(renderOffline(arrangementOf(id)).buffer);
  const resumedAtFrame = whole.indexOf(Buffer.from(speaker.played().buffer)) / 4;
  expect(Math.abs(resumedAtFrame - before.length / 2)).toBeLessThan(0.03 * SAMPLE_RATE);
});

test('keeps the queue full and the disk tidy with timers stopped, as in Android’s background', async () => {
  setPractice(id, { repeats: 9 });
  play(id);
  await wait(0.1);
  await withTimersStopped(10);
  expect(playedSeconds()).toBeGreaterThan(10);
  expect(speaker.finishes).toBe(0);
  expect(disk.namesIn('band').length).toBeLessThanOrEqual(6);

  // The system may have taken the wake lock meanwhile.
  isScreenAwake = false;
  comeToFront();
  await wait(0);
  expect(isScreenAwake).toBe(true);
});

test('stops and says why when the disk fills up', async () => {
  play(id);
  await wait(0.5);
  disk.freeBytes = 0;
  await wait(2);
  expect(transport.get()).toBeNull();
  expect(showError.mock.calls[0][0].message).toMatch(/free storage/);
});

test('does not claim to be playing when the system refuses the sound', async () => {
  speaker.isTaken = true;
  play(id);
  await wait(4);
  const outcome = transport.get()?.status ?? showError.mock.calls[0][0].message;
  expect(outcome).toMatch(Platform.OS === 'ios' ? /could not be started/ : 'paused');
  speaker.isTaken = false;
  play(id);
  await wait(1);
  expect(playedSeconds()).toBeGreaterThan(0.9);
  expectPlayedStartOf(renderOffline(arrangementOf(id)));
});

test('stops when the song is deleted', async () => {
  play(id);
  await wait(0.5);
  await removeSong(id);
  expect([transport.get(), playhead.get()]).toEqual([null, null]);
});

test('auditions two bars of the song when stopped, and leaves a playing band to it', async () => {
  setPart('bossa-nova', 'chords', { soundId: 'vibraphone' });
  audition('bossa-nova', id);
  await wait(3.2);
  expect(transport.get()).toBeNull();
  expect(auditionOf('bossa-nova', id).plan).toMatchObject({ tempo: 160, repeats: 1, countIn: false });
  expect(playedSeconds()).toBeGreaterThan(3);
  expectPlayedStartOf(renderOffline(auditionOf('bossa-nova', id)));

  play(id);
  audition('medium-swing', id);
  await wait(0.2);
  expect([transport.get().status, speaker.playlists.size]).toEqual(['playing', 1]);
});

const STEPS_PER_SEED = 80;
const SEEDS = [...Array(Math.ceil(Number(process.env.FUZZ_RUNS ?? 160) / STEPS_PER_SEED)).keys()];

test.each(SEEDS)('leaves no second band, highlight, file or wake lock, however it is hammered (seed %i)', async (seed) => {
  const random = seededRandom(seed);
  const ids = [id, (await saveSong(writtenChart('F7 | Bb7', { tempo: 280 }))).id];
  const song = () => pick(random, ids);
  const otherChart = () => writtenChart(pick(random, ['C', 'F7 | Bb7', 'Am | D7 | G | G']), { tempo: 280 });
  const actions = [
    () => play(song()),
    () => play(song()),
    () => play(song(), { fromMeasure: 1 }),
    () => prepare(song()),
    () => setTempo(song(), 40 + 260 * random()),
    () => setPractice(song(), { transposition: Math.floor(12 * random()), loopStart: pick(random, [null, 0, 1]), loopEnd: 1 }),
    () => setPractice(song(), { styleId: pick(random, [null, 'bossa-nova']), repeats: pick(random, [1, 9]) }),
    () => setPart('medium-swing', 'chords', { soundId: pick(random, ['jazz-guitar', 'drawbar-organ']) }),
    () => setSetupOverride(pick(random, [null, getBandSetup('bossa-nova')])),
    () => audition(pick(random, ['medium-swing', 'bossa-nova']), pick(random, [null, id])),
    () => saveSong(otherChart(), song()),
    () => removeSong(ids[1]).then(() => saveSong(otherChart())).then((added) => (ids[1] = added.id)),
    () => (disk.failsWrite = pick(random, [() => false, () => false, (count) => count % 5 === 0])),
    () => withTimersStopped(1.5).then(comeToFront),
    speaker.interrupt,
    speaker.endInterruption,
    pause,
    stop,
  ];
  for (let step = 0; step < STEPS_PER_SEED; step++) {
    await pick(random, actions)();
    const seconds = pick(random, [null, null, 0, 0.01, 0.15, 0.7]);
    if (seconds !== null) await wait(seconds);
    expect([...speaker.playlists].filter(({ playing }) => playing).length).toBeLessThanOrEqual(1);
    expect([undefined, transport.get()?.songId]).toContain(playhead.get()?.songId);
    if (seconds !== null) expect(isScreenAwake).toBe(transport.get()?.status === 'playing');
    speaker.forgetPlayed();
  }
  setSetupOverride(null);
  for (const [error] of showError.mock.calls) expect(error.message).toMatch(/free storage/);
});
