import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';
import { AppState, Platform } from 'react-native';

import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

import { MICROPHONE_BUSY } from './microphone-contract';
import type { OpenMicrophone } from './microphone-contract';
import { openRecorder } from './microphone-recorder';
import { streamedMicrophone } from './microphone-stream';

/** Android's recorder cannot write PCM, so it takes buffers from a stream. */
async function listenToStream(onBuffer: (pcm: Int16Array) => void): Promise<() => void> {
  const stream = new AudioModule.AudioStream({ sampleRate: SAMPLE_RATE, channels: 1, encoding: 'int16' });
  const subscription = stream.addListener('audioStreamBuffer', ({ data }) => onBuffer(new Int16Array(data)));
  const stop = (): void => {
    subscription.remove();
    stream.stop();
    stream.release();
  };
  try {
    await stream.start().catch((cause: unknown) => {
      throw new Error(MICROPHONE_BUSY, { cause });
    });
    if (stream.sampleRate !== SAMPLE_RATE) throw new Error('This phone’s microphone cannot record at 44.1 kHz.');
  } catch (error) {
    stop();
    throw error;
  }
  return stop;
}

export const openMicrophone: OpenMicrophone = async (events) => {
  if (!(await requestRecordingPermissionsAsync()).granted) return null;
  const isIos = Platform.OS === 'ios';
  const microphone = await (isIos ? openRecorder(events) : streamedMicrophone(listenToStream, events));
  // Out of sight the band plays on, while iOS pauses the recorder and Android feeds the stream silence.
  const subscription = AppState.addEventListener('change', (state) => state === 'background' && events.onInterrupted());
  return {
    ...microphone,
    discard() {
      subscription.remove();
      return microphone.discard();
    },
  };
};
