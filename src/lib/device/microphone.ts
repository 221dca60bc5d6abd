import { AudioModule, AudioQuality, IOSOutputFormat, requestRecordingPermissionsAsync } from 'expo-audio';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { wavDataOffset } from '@/lib/formats/take-mix';
import { SAMPLE_RATE } from '@/lib/sampler/audio-format';

import { files } from './files';
import type { Microphone, OpenMicrophone } from './microphone-contract';
import { streamedMicrophone } from './microphone-stream';

/** iOS pads a WAV header to 4 KB. */
const HEADER_SEARCH_BYTES = 16_384;

/** iOS uses the recorder, since a stream there would silence the band. */
async function openRecorder(): Promise<Microphone> {
  const linearPcm = { outputFormat: IOSOutputFormat.LINEARPCM, audioQuality: AudioQuality.MAX, linearPCMBitDepth: 16 };
  // The constructor takes the platform's options flattened in with the common ones.
  const recorder = new AudioModule.AudioRecorder({
    extension: '.wav', sampleRate: SAMPLE_RATE, numberOfChannels: 1, bitRate: 16 * SAMPLE_RATE, ...linearPcm,
  });
  const file = new File(recorder.uri ?? '');

  async function discard(): Promise<void> {
    await recorder.stop().catch(() => undefined);
    recorder.release();
    if (file.exists) file.delete();
  }

  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch (error) {
    await discard();
    throw error;
  }
  return {
    frame: () => (recorder.isRecording ? recorder.currentTime * SAMPLE_RATE : null),
    setPaused: (isPaused) => (isPaused ? recorder.pause() : recorder.record()),
    async stop() {
      await recorder.stop();
      // A move changes the address of the object that it is called on, so `file` then points at the scratch copy.
      await file.move(new File(await files.uriOf('scratch', 'microphone.wav')), { overwrite: true });
      const reader = await files.open('scratch', 'microphone.wav');
      return { reader, dataOffset: wavDataOffset(await reader.read(0, HEADER_SEARCH_BYTES)) };
    },
    discard,
  };
}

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
    await stream.start();
    if (stream.sampleRate !== SAMPLE_RATE) throw new Error('This phone’s microphone cannot record at 44.1 kHz.');
  } catch (error) {
    stop();
    throw error;
  }
  return stop;
}

export const openMicrophone: OpenMicrophone = async (onFailure) => {
  if (!(await requestRecordingPermissionsAsync()).granted) return null;
  return Platform.OS === 'ios' ? openRecorder() : streamedMicrophone(listenToStream, onFailure);
};
