import { audioContext, holdAudioContext } from './audio-output-context';
import type { OpenMicrophone } from './microphone-contract';
import { streamedMicrophone } from './microphone-stream';

const PROCESSOR = `registerProcessor('microphone', class extends AudioWorkletProcessor {
  pcm = new Int16Array(2048);
  filled = 0;
  isOpen = true;
  constructor() {
    super();
    this.port.onmessage = () => (this.isOpen = false);
  }
  process([[input]]) {
    for (let i = 0; i < 128; i++) this.pcm[this.filled++] = 32767 * Math.max(-1, Math.min(1, input?.[i] ?? 0));
    if (this.filled === this.pcm.length) { this.port.postMessage(this.pcm); this.filled = 0; }
    return this.isOpen;
  }
});`;

/** Speech processing would duck and smear an instrument. */
const UNPROCESSED = { echoCancellation: false, noiseSuppression: false, autoGainControl: false };
const MONO_INPUT: AudioWorkletNodeOptions = { numberOfOutputs: 0, channelCount: 1, channelCountMode: 'explicit' };

let processorLoaded: Promise<void> | undefined;

export const openMicrophone: OpenMicrophone = async (events) => {
  const media = await navigator.mediaDevices.getUserMedia({ audio: UNPROCESSED }).catch((error: DOMException) => {
    if (error.name === 'NotAllowedError') return null;
    if (error.name === 'NotFoundError') throw new Error('No microphone was found. Connect one and try again.');
    throw new Error(`The microphone could not be opened: ${error.message}`);
  });
  if (!media) return null;
  const [track] = media.getAudioTracks();
  track.onmute = events.onInterrupted;
  track.onended = events.onLost;
  const releaseContext = holdAudioContext();
  const release = (): void => {
    track.stop();
    releaseContext();
  };

  return streamedMicrophone(async (onBuffer) => {
    const context = audioContext();
    const script = new Blob([PROCESSOR], { type: 'text/javascript' });
    await (processorLoaded ??= context.audioWorklet.addModule(URL.createObjectURL(script)));
    const node = new AudioWorkletNode(context, 'microphone', MONO_INPUT);
    node.port.onmessage = ({ data }: MessageEvent<Int16Array>) => onBuffer(data);
    const source = context.createMediaStreamSource(media);
    source.connect(node);
    return () => {
      source.disconnect();
      node.port.postMessage('close');
      release();
    };
  }, events).catch((error: unknown) => {
    release();
    throw error;
  });
};
