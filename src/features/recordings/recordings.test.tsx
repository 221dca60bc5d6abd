import { screen } from 'expo-router/testing-library';

import { setPreferences } from '@/features/preferences/store';
import { EXERCISES } from '@/lib/music/exercises/exercises';
import { room } from '@test/doubles/expo-audio/microphone';
import { speaker } from '@test/doubles/expo-audio/speaker';
import { disk } from '@test/doubles/expo-file-system';
import { press, renderApp, settle } from '@test/support/render-app';

import { recordingRecords } from './store';

async function tapRecord(isAllowed) {
  room.isAllowed = isAllowed;
  speaker.reset();
  await renderApp(`/song/${EXERCISES[0].id}`);
  await press('Open player');
  await press('Record');
}

test('with the microphone denied, Record explains and makes no file', async () => {
  await tapRecord(false);
  expect(screen.getByText('Recording needs the microphone')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeTruthy();
  expect([...disk.files.keys()]).toEqual([]);
  await press('Not now');
});

test('a clap that reaches the microphone 80 ms late lands where it was played', async () => {
  await tapRecord(true);
  setPreferences({ recordingDelayMs: 80 });
  await settle(1500);
  // The speaker's double advances in ticks, and its position is exact only just after one.
  for (const { length } = speaker.played(); speaker.played().length === length; ) await settle(1);
  const playedFrame = speaker.played().length / 2;
  room.clapAtMs = Date.now() + 80;
  await settle(1000);
  expect(recordingRecords.get()).toEqual([]);
  await press('Stop recording');
  await settle(1000);

  const [{ id }] = recordingRecords.get();
  const take = new Int16Array(new Uint8Array(disk.files.get(`file:///documents/takes/${id}.wav`).subarray(44)).buffer);
  const clapFrame = take.findIndex((sample) => sample > 22_000) >> 1;
  // The playlist's double reports its position 10 ms late, which the app cannot see.
  expect(Math.abs(clapFrame - playedFrame) / 44.1).toBeLessThanOrEqual(10);
  expect(take.filter((sample) => sample !== 0).length).toBeGreaterThan(1000);
  expect(disk.namesIn('scratch')).toEqual([]);
});

test('low storage aborts the take and leaves nothing', async () => {
  await tapRecord(true);
  disk.freeBytes = 10e6;
  await settle(2500);
  expect(screen.getByText(/Storage is too low/)).toBeTruthy();
  expect([...disk.namesIn('scratch'), ...disk.namesIn('takes'), ...recordingRecords.get()]).toEqual([]);
});
