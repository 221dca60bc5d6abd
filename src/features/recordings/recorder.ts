import { Linking, Platform } from 'react-native';

import { ask } from '@/components/ui/dialog';
import { showError, showToast } from '@/components/ui/toast';
import { arrangementOf } from '@/features/player/arrangement';
import { listenToOutput, playerActions, transport } from '@/features/player/store';
import { preferenceRecords } from '@/features/preferences/store';
import { getSong } from '@/features/songs/store';
import { setRecordingAllowed } from '@/lib/device/audio-session';
import { files } from '@/lib/device/files';
import { openMicrophone } from '@/lib/device/microphone';
import { transposeKey } from '@/lib/music/key';
import type { PerformancePlan } from '@/lib/music/passes';
import { keyOf } from '@/lib/music/song';
import { CHANNELS, SAMPLE_RATE } from '@/lib/sampler/audio-format';
import { messageOf } from '@/lib/state/errors';
import { newId } from '@/lib/state/ids';
import { createStore } from '@/lib/state/store';

import { recordingRecords, takeFileName } from './store';
import { startTake } from './take';
import type { Take } from './take';

const LONGEST_TAKE_FRAMES = 60 * 60 * SAMPLE_RATE;
const SPARE_BYTES = 20e6;

export const recorderStatus = createStore<'idle' | 'busy' | 'recording'>('idle');

/** There must always be room to write the mix of what has been recorded so far. */
async function checkRoom(frames: number): Promise<void> {
  if ((await files.freeBytes()) < SPARE_BYTES + 2 * CHANNELS * frames) {
    throw new Error('Storage is too low to record. Free some space and try again.');
  }
}

async function explainPermission(): Promise<void> {
  const isWeb = Platform.OS === 'web';
  const answer = await ask({
    title: 'Recording needs the microphone',
    message: `Allow the microphone in ${isWeb ? 'your browser’s site settings' : 'system settings'}. Takes stay on this device.`,
    choices: isWeb ? [] : [{ value: 'open', label: 'Open settings', look: 'primary' }],
    cancelLabel: 'Not now',
  });
  if (answer) await Linking.openSettings();
}

async function saveTake(take: Take, songId: string, { chart, tempo, transposition }: PerformancePlan): Promise<void> {
  if (take.frames() === 0 || !getSong(songId)) return;
  const id = newId();
  await take.write(takeFileName(id), preferenceRecords.get().recordingDelayMs);
  const { root: keyRoot, mode: keyMode } = transposeKey(keyOf(chart), transposition);
  const name = `Take ${recordingRecords.get().filter((other) => other.songId === songId).length + 1}`;
  const durationMs = Math.round((1000 * take.frames()) / SAMPLE_RATE);
  const record = { id, songId, name, durationMs, tempo, keyRoot, keyMode, createdAt: Date.now(), updatedAt: Date.now() };
  for (;;) {
    try {
      await recordingRecords.save((takes) => [...takes, record]);
      return showToast(`${name} saved`);
    } catch (error) {
      const choices = [{ value: 'retry', label: 'Try again' }];
      if (!(await ask({ title: 'The take could not be saved', message: messageOf(error), choices, cancelLabel: 'Discard it' }))) {
        return files.remove('takes', takeFileName(id));
      }
    }
  }
}

/** Resolves when the band stops or moves to another song. A pause or an interruption only pauses the take. */
function followBand(take: Take, songId: string, failure: Promise<never>): Promise<void> {
  const stops: (() => void)[] = [];
  const stopListening = (): void => stops.forEach((stop) => stop());
  const ended = new Promise<void>((resolve, reject) => {
    let checkedFrames = 0;
    playerActions.play(songId);
    stops.push(
      listenToOutput((pcm) => {
        take.addBand(pcm).catch(reject);
        if (take.frames() - checkedFrames < SAMPLE_RATE) return;
        checkedFrames = take.frames();
        checkRoom(checkedFrames).then(() => checkedFrames >= LONGEST_TAKE_FRAMES && playerActions.stop(), reject);
      }),
      transport.subscribe(() => {
        const now = transport.get();
        if (now?.songId === songId) return take.setPaused(now.status === 'paused');
        stopListening();
        resolve();
      }),
    );
  });
  return Promise.race([ended, failure]).finally(stopListening);
}

async function runTake(songId: string): Promise<void> {
  const { plan } = arrangementOf(songId);
  let fail: (error: unknown) => void = () => undefined;
  const failure = new Promise<never>((_resolve, reject) => (fail = reject));
  await checkRoom(0);
  await setRecordingAllowed(true);
  const microphone = await openMicrophone(fail);
  if (!microphone) return void explainPermission().catch(showError);
  let take: Take | undefined;
  try {
    take = await startTake(microphone);
    recorderStatus.set('recording');
    await followBand(take, songId, failure);
    recorderStatus.set('busy');
    await saveTake(take, songId, plan);
  } catch (error) {
    playerActions.stop();
    throw new Error(`The take was not saved. ${messageOf(error)}`);
  } finally {
    await (take ?? microphone).discard();
  }
}

/** Starts the microphone, then the band. The take is saved when the band stops. */
export function record(songId: string): void {
  if (recorderStatus.get() !== 'idle') return;
  recorderStatus.set('busy');
  runTake(songId)
    .finally(() => setRecordingAllowed(false))
    .catch(showError)
    .finally(() => recorderStatus.set('idle'));
}
