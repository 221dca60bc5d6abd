import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { ask } from '@/components/ui/dialog';
import { showError, showToast } from '@/components/ui/toast';
import { arrangementOf } from '@/features/player/arrangement';
import { listenToOutput, playerActions, playhead, transport } from '@/features/player/store';
import { openMicrophone } from '@/lib/device/microphone';
import { transposeKey } from '@/lib/music/key';
import { keyOf } from '@/lib/music/song';
import { messageOf } from '@/lib/state/errors';
import { createStore } from '@/lib/state/store';
import type { ReadableStore } from '@/lib/state/store';

import { saveTake } from './save-take';
import type { TakeDetails } from './save-take';
import { recordingRecords } from './store';
import { checkRoomForTake, LONGEST_TAKE_MINUTES, startTake } from './take';
import type { Take } from './take';

type RecorderState =
  | { status: 'idle' | 'starting' }
  | { status: 'recording'; seconds: number }
  | { status: 'saving'; percent: number }
  | { status: 'unsaved'; retry: () => void };

const state = createStore<RecorderState>({ status: 'idle' });
export const recorderState: ReadableStore<RecorderState> = state;

async function explainPermission(): Promise<void> {
  const isWeb = Platform.OS === 'web';
  const steps = isWeb
    ? 'Open the site settings from the icon beside the address, allow the microphone, then tap Record again.'
    : 'Allow the microphone in system settings, then tap Record again.';
  const answer = await ask({
    title: 'Recording needs the microphone',
    message: `${steps} Takes stay on this device.`,
    choices: isWeb ? [] : [{ value: 'open', label: 'Open settings', look: 'primary' }],
    cancelLabel: isWeb ? 'OK' : 'Not now',
  });
  if (answer) await Linking.openSettings();
}

/** The sounding key and the tempo that the take begins in, which practice steps may have moved. */
function openingDetails(songId: string): TakeDetails {
  const { plan } = arrangementOf(songId);
  const now = playhead.get();
  const { tempo, transposition } = now?.songId === songId ? now.bar : plan;
  const { root: keyRoot, mode: keyMode } = transposeKey(keyOf(plan.chart), transposition);
  return { songId, tempo, keyRoot, keyMode };
}

/** Resolves when the band stops or moves to another song. A pause or an interruption only pauses the take. */
function followBand(take: Take, songId: string, onFailure: (error: unknown) => void): Promise<void> {
  return new Promise((resolve) => {
    playerActions.play(songId);
    state.set({ status: 'recording', seconds: 0 });
    const stopListening = listenToOutput((pcm) => {
      const secondsBefore = Math.floor(take.seconds());
      take.addBand(pcm).then(() => isFollowed() && take.isFull() && playerActions.stop(), onFailure);
      const seconds = Math.floor(take.seconds());
      if (seconds > secondsBefore) state.set({ status: 'recording', seconds });
    });
    const isFollowed = (): boolean => transport.get()?.songId === songId;
    const follow = (): void => {
      if (isFollowed()) return take.setPaused(transport.get()?.status === 'paused');
      stopListening();
      unsubscribe();
      resolve();
    };
    const unsubscribe = transport.subscribe(follow);
    follow();
  });
}

function showSaving(fraction: number): void {
  state.set({ status: 'saving', percent: Math.floor(100 * fraction) });
}

async function waitForRetry(): Promise<void> {
  await new Promise<void>((retry) => state.set({ status: 'unsaved', retry }));
  showSaving(0);
}

async function runTake(songId: string): Promise<void> {
  const unreadable = recordingRecords.readFailure.get();
  if (unreadable) throw new Error(unreadable);
  await checkRoomForTake();

  let failure: string | undefined;
  let isMicrophoneLost = false;
  const whileRecording = (action: () => void) => (): void => {
    if (state.get().status === 'recording') action();
  };
  const stopBand = whileRecording(playerActions.stop);
  const onFailure = (error: unknown): void => {
    failure ??= messageOf(error);
    stopBand();
  };
  const onLost = (): void => {
    if (state.get().status === 'starting') return onFailure('The microphone stopped working.');
    isMicrophoneLost = true;
    stopBand();
  };
  const microphone = await openMicrophone({ onInterrupted: whileRecording(playerActions.pause), onLost, onFailure });
  if (!microphone) return void explainPermission().catch(showError);

  const take = await startTake(microphone);
  try {
    const details = openingDetails(songId);
    if (!failure) await followBand(take, songId, onFailure);
    showSaving(0);
    await take.endCapture().catch(onFailure);
    if (failure) throw new Error(`The take was not saved. ${failure}`);
    const name = take.seconds() > 0 && (await saveTake(take, details, { onProgress: showSaving, waitForRetry }));
    if (!name) return;
    const cause = take.isFull() ? ` at the limit of ${LONGEST_TAKE_MINUTES} minutes` : '';
    showToast(isMicrophoneLost ? `The microphone stopped working. ${name} saved` : `${name} saved${cause}`, {
      label: 'Show',
      run: () => router.navigate({ pathname: '/recordings', params: { songId } }),
    });
  } finally {
    await take.discard();
  }
}

/** Starts the microphone, then the band, or joins the band where it is. The take is saved when the band stops. */
export function record(songId: string): void {
  if (state.get().status !== 'idle') return;
  state.set({ status: 'starting' });
  runTake(songId).catch(showError).finally(() => state.set({ status: 'idle' }));
}
