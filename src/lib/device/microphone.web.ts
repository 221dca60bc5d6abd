import { audioContext, holdAudioContext } from './audio-output-context';
import type { OpenMicrophone } from './microphone-contract';
import { streamedMicrophone } from './microphone-stream';

const PROCESSOR = `registerProcessor('microphone', class extends AudioWorkletProcessor {
  pcm = new Int16Array(2048);
  filled = 0;
  process([[input]]) {
    for (let i = 0; i < 128; i++) this.pcm[this.filled++] = 32767 * Math.max(-1, Math.min(1, input?.[i] ?? 0));
    if (this.filled === this.pcm.length) { this.port.postMessage(this.pcm); this.filled = 0; }
    return true;
  }
});`;

/** Speech processing would duck and smear an instrument. */
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };

let processorLoaded: Promise<void> | undefined;

export const openMicrophone: OpenMicrophone = async (onFailure) => {
  const media = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED }).catch((error: DOMException) => {
    if (error.name === 'NotAllowedError') return null;
    throw new Error(`The microphone could not be opened: ${error.message}`);
  });
  if (!media) return null;
  const releaseContext = holdAudioContext();
  const release = (): void => {
    media.getTracks().forEach((track) => track.stop());
    releaseContext();
  };

  return streamedMicrophone(async (onBuffer) => {
    const context = audioContext();
    await (processorLoaded ??= context.audioWorklet.addModule(URL.createObjectURL(new Blob([PROCESSOR], { type: 'text/javascript' }))));
    const node = new AudioWorkletNode(context, 'microphone', { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' });
    node.port.onmessage = ({ data }: MessageEvent<Int16Array>) => onBuffer(data);
    const source = context.createMediaStreamSource(media);
    source.connect(node);
    return () => {
      source.disconnect();
      node.port.close();
      release();
    };
  }, onFailure).catch((error: unknown) => {
    release();
    throw error;
  });
};
