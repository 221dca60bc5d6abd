import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AppState, Linking, Platform } from 'react-native';

import { playerActions, transport } from '@/features/player/store';
import { setPractice } from '@/features/practice/store';
import { setPreferences } from '@/features/preferences/store';
import { startUp } from '@/features/shell/start-up';
import { saveSong } from '@/features/songs/store';
import { writeFile } from '@/lib/device/file-streams';
import { TEMPORARY_FOLDERS } from '@/lib/device/file-types';
import { files } from '@/lib/device/files';
import { storage } from '@test/doubles/async-storage';
import { session } from '@test/doubles/expo-audio/audio-mode';
import { room } from '@test/doubles/expo-audio/microphone';
import { players } from '@test/doubles/expo-audio/player';
import { speaker } from '@test/doubles/expo-audio/speaker';
import { disk } from '@test/doubles/expo-file-system';
import { system } from '@test/doubles/system';
import { loadStores, press, renderApp, settle, type } from '@test/support/render-app';
import { addTake, madeUpTune } from '@test/support/songbook';

import { record, recorderState } from './recorder';
import { recordingRecords, takeFileName } from './store';
import * as takes from './take';

const appStateListeners = new Set<(state) => void>();
let songId: string;

beforeEach(async () => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => void appStateListeners.delete(listener) };
  });
  room.reset();
  speaker.reset();
  await loadStores();
  songId = (await saveSong({ ...madeUpTune('Night Bus'), tempo: 240 })).id;
});

const takeNames = () => recordingRecords.get().map(({ name }) => name);
const fileOf = ({ id }) => disk.files.get(`file:///documents/takes/${takeFileName(id)}`);
const samplesOf = (take) => new Int16Array(new Uint8Array(fileOf(take).subarray(44)).buffer);
const leaveFile = (folder, name) => writeFile(folder, name, (write) => write(Uint8Array.of(1)));
const changeAppState = (state) => act(() => appStateListeners.forEach((listener) => listener(state)));

async function openChart(repeats = 99) {
  await renderApp(`/song/${songId}`);
  await act(async () => setPractice(songId, { repeats, countIn: false }));
  await press('Open player');
}

function expectNothingLeftOver() {
  expect(TEMPORARY_FOLDERS.flatMap(disk.namesIn)).toEqual([]);
  expect(disk.namesIn('takes').sort()).toEqual(recordingRecords.get().map(({ id }) => takeFileName(id)).sort());
  expect([disk.openHandles, room.microphones.size, Boolean(session.mode.allowsRecording)]).toEqual([0, 0, false]);
  expect(recorderState.get().status).toBe('idle');
}

/** Claps in 50 ms, to be heard by the microphone `delayMs` later, and gives the band's frame at the clap. */
function clap(delayMs = 0) {
  speaker.catchUp();
  room.clapsAtMs.push(Date.now() + 50 + delayMs);
  return speaker.played().length / 2 + 50 * 44.1;
}

/** The take is the band as the speaker played it, and a clap within 10 ms of each of these frames. */
function expectBandWithClaps(playedFrames) {
  const take = samplesOf(recordingRecords.get().at(-1));
  const band = speaker.played();
  const strays = [];
  for (let index = 0; index < take.length; index += 2) if (Math.abs(take[index] - 0.6 * band[index]) > 1) strays.push(index / 2);
  expect(band.some((sample) => sample > 1000)).toBe(true);
  expect(Math.abs(take.length - band.length) / 2 / 44.1).toBeLessThan(10);
  expect(strays).toHaveLength(playedFrames.length);
  strays.forEach((frame, index) => expect(Math.abs(frame - playedFrames[index]) / 44.1).toBeLessThan(10));
}

test('acceptance 10: with the microphone denied, Record explains and makes no file', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  room.isAllowed = false;
  await openChart();
  await press('Record');
  expect(screen.getByText('Recording needs the microphone')).toBeOnTheScreen();
  expect([...disk.files.keys(), transport.get()]).toEqual([null]);
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();

  Object.assign(room, { isAllowed: true, isTaken: true });
  await press('Record');
  expect(screen.getByText('The microphone is in use by a call or another app.')).toBeOnTheScreen();
  expectNothingLeftOver();
});

test('a known delay is taken out, before and after a pause, and each take is saved only on Stop', async () => {
  await openChart();
  for (const [index, recordingDelayMs] of [0, 80, 300, -40].entries()) {
    speaker.forgetPlayed();
    await act(async () => setPreferences({ recordingDelayMs }));
    await press('Record');
    await settle(730);
    const first = clap(recordingDelayMs);
    await settle(500);
    await press('Pause');
    await settle(1234);
    await press('Play');
    await settle(410);
    const second = clap(recordingDelayMs);
    await settle(500);
    expect(takeNames()).toHaveLength(index);
    await press('Stop recording');
    expectBandWithClaps([first, second]);
  }
  expect(takeNames()).toEqual(['Take 1', 'Take 2', 'Take 3', 'Take 4']);
  expectNothingLeftOver();
});

test('a call or leaving the app pauses the take, which can go on or be saved', async () => {
  await openChart();
  await press('Record');
  await settle(1000);
  room.interrupt();
  changeAppState('background');
  await settle(2000);
  room.endInterruption();
  changeAppState('active');
  clap(100);
  await settle(500);
  expect(transport.get().status).toBe('paused');

  await press('Play');
  await settle(600);
  const played = clap();
  await settle(600);
  room.interrupt();
  speaker.interrupt();
  await settle(2000);
  room.endInterruption();
  speaker.endInterruption();
  await settle(500);
  expect([transport.get().status, takeNames()]).toEqual(['paused', []]);
  await press('Stop recording');
  expectBandWithClaps([played]);
  expectNothingLeftOver();
});

test.each(['as it plays', 'during a pause', 'for a moment'])('a take whose microphone goes %s stops, is saved and says why', async (when) => {
  await openChart();
  await press('Record');
  await settle(700);
  const played = clap();
  await settle(500);
  if (when === 'during a pause') await press('Pause');
  room.isTaken = when !== 'for a moment';
  // A paused recorder that has lost the microphone says nothing until it is started again.
  if (when !== 'during a pause' || Platform.OS === 'android') act(room.crash);
  if (when === 'during a pause') await press('Play');
  await settle(3000);
  expect(screen.getByText('The microphone stopped working. Take 1 saved')).toBeOnTheScreen();
  expect(transport.get()).toBeNull();
  expectBandWithClaps([played]);
  expectNothingLeftOver();
});

test('the take stays in time when the band is sent to another measure, and is saved when the band ends', async () => {
  await openChart(1);
  await press('Record');
  await settle(1300);
  act(() => playerActions.play(songId, { fromMeasure: 1 }));
  await settle(300);
  const played = clap();
  await settle(8000);
  expect(screen.getByText('Take 1 saved')).toBeOnTheScreen();
  expectBandWithClaps([played]);
  expectNothingLeftOver();
});

test('a take shows its time in the dock, goes on in the Library, and is stopped from there', async () => {
  await openChart();
  await press('Record');
  await press('Close player');
  await settle(1200);
  expect(screen.getByRole('button', { name: 'Stop recording' })).toHaveTextContent('0:01');
  await press('Back');
  await settle(1000);
  expect(screen.getByRole('button', { name: 'Stop recording' })).toHaveTextContent('0:02');
  await press('Stop recording');
  await press('Show');
  expect(screen.getByText(/^0:02 · C · 240 BPM/)).toBeOnTheScreen();
  expectNothingLeftOver();
});

test('low storage aborts a take, or refuses it, and leaves nothing', async () => {
  await openChart();
  await press('Record');
  disk.freeBytes = 10e6;
  await settle(1500);
  expect(screen.getByText(/^The take was not saved. Storage is too low/)).toBeOnTheScreen();
  await press('Record');
  expect(screen.getByText(/^Storage is too low/)).toBeOnTheScreen();
  expect([takeNames(), transport.get()]).toEqual([[], null]);
  expectNothingLeftOver();
});

test('whichever write fails, the take is saved whole or its loss is shown, and earlier takes are kept', async () => {
  await addTake(songId);
  const [earlier] = recordingRecords.get();
  const earlierBytes = Buffer.from(fileOf(earlier));
  await renderApp('/playlists');
  const outcomes = new Set();
  for (let failing = 1, count = 1; count >= failing - 1; failing++) {
    count = 0;
    disk.failsWrite = (_, uri) => /\/(scratch|takes|ExpoAudio)\//.test(uri) && ++count === failing;
    storage.failsWrite = (_, key) => key === 'recordings' && ++count === failing;
    const before = takeNames().length;
    act(() => record(songId));
    await settle(210);
    act(playerActions.stop);
    await settle();
    const isAsked = screen.queryByText('The take could not be saved') !== null;
    if (isAsked) await press('Try again');
    const isSaved = takeNames().length > before;
    const loss = /^(The take was not saved. )?This device’s storage is full|^The microphone could not be started.*storage/;
    expect(screen.getByText(isSaved ? /^Take \d+ saved$/ : loss)).toBeOnTheScreen();
    outcomes.add(`${isAsked ? 'asked, ' : ''}${isSaved ? 'saved' : 'aborted'}`);
    expectNothingLeftOver();

    const kept = recordingRecords.get();
    disk.failsWrite = () => false;
    storage.restart();
    await act(loadStores);
    expect(recordingRecords.get()).toEqual(kept);
    expect(fileOf(earlier)).toEqual(earlierBytes);
    for (const take of kept) expect(fileOf(take).readUInt32LE(40)).toBe(fileOf(take).length - 44);
  }
  expect([...outcomes]).toEqual(['aborted', 'asked, saved', 'saved']);

  const saved = recordingRecords.get();
  storage.failsWrite = () => true;
  act(() => record(songId));
  await settle(300);
  act(playerActions.stop);
  await press('Discard the take');
  expect(recordingRecords.get()).toEqual(saved);
  expectNothingLeftOver();
});

if (Platform.OS === 'ios') {
  test('a recorder that cannot write its file aborts the take and says so', async () => {
    await openChart();
    await press('Record');
    await settle(300);
    act(room.failRecorders);
    await settle();
    expect(screen.getByText(/^The take was not saved. The microphone’s sound could not be stored/)).toBeOnTheScreen();
    expect([takeNames(), transport.get()]).toEqual([[], null]);
    expectNothingLeftOver();
  });
}

test('a take that cannot be saved waits while the user makes room', async () => {
  await addTake(songId);
  await renderApp('/recordings');
  act(() => record(songId));
  await settle(300);
  disk.failsWrite = (_, uri) => uri.includes('/takes/') && takeNames().length > 0;
  act(playerActions.stop);
  await settle();
  for (const step of ['Later', 'More for Take 1', 'Delete', 'Delete', 'Save the take']) await press(step);
  expect(screen.getByText('Take 1 saved')).toBeOnTheScreen();
  expectBandWithClaps([]);
  expectNothingLeftOver();
});

test('a take holds 60 minutes and no more', async () => {
  const microphone = { frame: () => null };
  let writtenBytes = 0;
  const writer = { write: async (bytes) => void (writtenBytes += bytes.length), close: async () => undefined };
  jest.spyOn(files, 'create').mockResolvedValueOnce(writer);
  const take = await takes.startTake(microphone as never);
  const second = new Int16Array(2 * 44_100);
  for (let count = 1; count < 3600; count++) await take.addBand(second);
  await take.addBand(second.subarray(2));
  expect(take.isFull()).toBe(false);
  await take.addBand(second);
  expect([take.isFull(), take.seconds(), writtenBytes]).toEqual([true, 3600, 3600 * second.byteLength]);
});

test('a take that reaches the limit stops the band and is saved', async () => {
  const { startTake } = takes;
  jest.spyOn(takes, 'startTake').mockImplementationOnce(async (microphone) => {
    const take = await startTake(microphone);
    return { ...take, isFull: () => take.seconds() >= 1 };
  });
  await openChart();
  await press('Record');
  await settle(1200);
  expect(screen.getByText('Take 1 saved at the limit of 60 minutes')).toBeOnTheScreen();
  expect(transport.get()).toBeNull();
  expectNothingLeftOver();
});

test('start-up removes the take that a killed app was saving, once it can read the records', async () => {
  await addTake(songId);
  await openChart();
  await press('Record');
  await settle(300);
  storage.failsWrite = (_, key) => key === 'recordings';
  await press('Stop recording');
  const filesWhenKilled = [...disk.files];
  await press('Discard the take');
  storage.restart();

  disk.files = new Map(filesWhenKilled);
  storage.failsRead = (key) => key === 'recordings';
  await renderApp('/recordings');
  await press('Open the rest');
  expect(screen.getByText('Their sound files are kept.')).toBeOnTheScreen();
  expect(disk.namesIn('takes')).toHaveLength(2);

  disk.files = new Map(filesWhenKilled);
  await Promise.all(TEMPORARY_FOLDERS.map((folder) => leaveFile(folder, disk.namesIn('takes')[0])));
  storage.restart();
  await renderApp('/playlists');
  expect(takeNames()).toEqual(['Take 1']);
  expectNothingLeftOver();
});

test('start-up keeps takes whose records were lost, also once there are new ones', async () => {
  await leaveFile('takes', 'only.wav');
  await startUp();
  await addTake(songId);
  await startUp();
  expect(disk.namesIn('takes')).toEqual(['only.wav', takeFileName(recordingRecords.get()[0].id)]);
});

test('Cancel stops the export of a long take and leaves no file', async () => {
  await addTake(songId);
  await writeFile('takes', disk.namesIn('takes')[0], (write) => write(new Uint8Array(5e6)));
  await renderApp('/recordings');
  await press('More for Take 1');
  // The clock is faked, so each write is made to take long enough for the export to let the screen draw.
  disk.failsWrite = () => void jest.setSystemTime(Date.now() + 100) ?? false;
  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  await settle(2);
  expect(screen.getByText(/^Making the WAV file: [1-9]\d?%$/)).toBeOnTheScreen();
  await press('Cancel');
  expect(system.sharedFiles).toEqual([]);
  expectNothingLeftOver();
});

test('the list of all takes has them under their songs, the latest first', async () => {
  const other = await saveSong(madeUpTune('Day Ferry'));
  for (const id of [songId, other.id, songId]) await addTake(id);
  await recordingRecords.save((all) => all.map((take, index) => ({ ...take, name: `Take ${index}`, createdAt: index })));
  await renderApp('/recordings');
  const lines = screen.getAllByText(/^(Night Bus|Day Ferry|Take \d)$/).map(({ props }) => props.children);
  expect(lines).toEqual(['Night Bus', 'Take 2', 'Take 0', 'Day Ferry', 'Take 1']);
});

test('a take is listed for the user’s horn, and is played, renamed, exported and deleted', async () => {
  await addTake(songId);
  await addTake('another song');
  const [take, other] = recordingRecords.get();
  await renderApp(`/recordings?songId=${songId}`);
  await act(async () => setPreferences({ globalTransposition: 'Bb' }));
  expect(screen.getByText(/^0:00 · D · 120 BPM/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Take 1' }));
  await settle(1);
  expect([...players]).toMatchObject([{ uri: expect.stringContaining(take.id), playing: true }]);
  await settle(20);
  expect(players.size).toBe(0);

  await press('More for Take 1');
  await press('Rename');
  await type('Name', '<b>&"../x');
  await press('Save');
  await press('More for <b>&"../x');
  await press('Export');
  expect(system.sharedFiles).toEqual([{ name: 'Night Bus b & x.wav', mimeType: 'audio/wav', bytes: fileOf(take) }]);

  await press('More for <b>&"../x');
  await press('Delete');
  await press('Delete');
  await renderApp('/recordings');
  expect(recordingRecords.get()).toEqual([other]);
  expectNothingLeftOver();

  await leaveFile('takes', takeFileName(other.id));
  await press('Take 1');
  expect(screen.getByText(/“Take 1” could not be played/)).toBeOnTheScreen();
  disk.files.clear();
  await press('Take 1');
  expect(screen.getByText(/^The sound of “Take 1” is missing/)).toBeOnTheScreen();
});
