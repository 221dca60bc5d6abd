import { AudioModule, AudioQuality, IOSOutputFormat } from 'expo-audio';
import { File } from 'expo-file-system';
import { AppState } from 'react-native';

import { wavDataOffset } from '@/lib/formats/wav';
import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

import { setRecordingAllowed } from './audio-session';
import { emptyFolder } from './file-streams';
import { files } from './files';
import { MICROPHONE_BUSY } from './microphone-contract';
import type { Microphone, MicrophoneEvents } from './microphone-contract';

/** Core Audio pads a WAV header to 4 KB. */
const HEADER_SEARCH_BYTES = 16_384;

/** The native constructor takes iOS's own options flattened in with the common ones. */
const OPTIONS = {
  extension: '.wav',
  sampleRate: SAMPLE_RATE,
  numberOfChannels: 1,
  bitRate: 16 * SAMPLE_RATE,
  outputFormat: IOSOutputFormat.LINEARPCM,
  audioQuality: AudioQuality.MAX,
  linearPCMBitDepth: 16,
  linearPCMIsFloat: false,
  linearPCMIsBigEndian: false,
};

async function startRecorder({ onLost, onFailure }: MicrophoneEvents): Promise<Microphone> {
  const recorder = new AudioModule.AudioRecorder(OPTIONS);
  const { name } = new File(recorder.uri ?? '');
  let isPaused = false;
  const subscriptions = [
    // It also finishes when the system's audio restarts. The error is then about its next file, not about this one.
    recorder.addListener('recordingStatusUpdate', ({ hasError, error, mediaServicesDidReset }) =>
      hasError && !mediaServicesDidReset ? onFailure(`The microphone’s sound could not be stored: ${error}`) : onLost(),
    ),
    // The library starts every paused recorder when the app comes back.
    AppState.addEventListener('change', () => isPaused && recorder.pause()),
  ];

  function stop(): Promise<void> {
    subscriptions.splice(0).forEach((subscription) => subscription.remove());
    return recorder.stop();
  }

  async function discard(): Promise<void> {
    await stop().catch(() => undefined);
    recorder.release();
    await Promise.all([emptyFolder('ExpoAudio'), setRecordingAllowed(false)]);
  }

  try {
    await recorder.prepareToRecordAsync().catch((cause: unknown) => {
      throw new Error('The microphone could not be started. End any call, check the free storage and try again.', { cause });
    });
    recorder.record();
    // A refusal by the system is not reported in any other way.
    if (!recorder.isRecording) throw new Error(MICROPHONE_BUSY);
  } catch (error) {
    await discard();
    throw error;
  }

  return {
    frame: () => (recorder.isRecording ? recorder.currentTime * SAMPLE_RATE : null),
    setPaused(wanted) {
      isPaused = wanted;
      if (isPaused) return recorder.pause();
      recorder.record();
      if (!recorder.isRecording) onLost();
    },
    stop,
    async read() {
      const reader = await files.open('ExpoAudio', name);
      try {
        return { reader, dataOffset: wavDataOffset(await reader.read(0, HEADER_SEARCH_BYTES)) };
      } catch (error) {
        reader.close();
        throw error;
      }
    },
    discard,
  };
}

/** iOS captures with the recorder, since a stream there would silence the band. */
export async function openRecorder(events: MicrophoneEvents): Promise<Microphone> {
  await setRecordingAllowed(true);
  return startRecorder(events).catch(async (error: unknown) => {
    await setRecordingAllowed(false);
    throw error;
  });
}
