// iOS's recorder and Android's stream, both hearing one room on the (fake) clock.
import { File } from 'expo-file-system';

const FRAMES_PER_MS = 44.1;
const BUFFER_MS = 100;

export const room = { isAllowed: true, clapAtMs: -Infinity };

export const requestRecordingPermissionsAsync = async () => ({ granted: room.isAllowed });
export const AudioQuality = { MAX: 127 };
export const IOSOutputFormat = { LINEARPCM: 'lpcm' };

function heard(fromMs, lengthMs) {
  const pcm = new Int16Array(Math.round(lengthMs * FRAMES_PER_MS));
  pcm[Math.round((room.clapAtMs - fromMs) * FRAMES_PER_MS)] = 32767;
  return pcm;
}

class AudioRecorder {
  uri = 'file:///cache/recording.wav';
  isRecording = false;
  startedAtMs = 0;
  pieces = [];
  get currentTime() {
    return (Buffer.concat(this.pieces).length / 2 / FRAMES_PER_MS + Date.now() - this.startedAtMs) / 1000;
  }
  async prepareToRecordAsync() {}
  record() {
    if (!this.isRecording) Object.assign(this, { isRecording: true, startedAtMs: Date.now() });
  }
  pause() {
    if (this.isRecording) this.pieces.push(Buffer.from(heard(this.startedAtMs, Date.now() - this.startedAtMs).buffer));
    this.isRecording = false;
  }
  async stop() {
    this.pause();
    const header = Buffer.alloc(4096);
    header.write('RIFF\0\0\0\0WAVEFLLR');
    header.writeUInt32LE(4068, 16);
    header.write('data', 4088);
    if (this.pieces.length > 0) new File(this.uri).write(Buffer.concat([header, ...this.pieces.splice(0)]));
  }
  release() {}
}

class AudioStream {
  sampleRate = 0;
  timer;
  listener;
  addListener(_event, listener) {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }
  async start() {
    this.sampleRate = 44_100;
    this.timer = setInterval(() => this.listener?.({ data: heard(Date.now() - BUFFER_MS, BUFFER_MS).buffer }), BUFFER_MS);
  }
  stop() {
    clearInterval(this.timer);
  }
  release() {}
}

export const AudioModule = { AudioRecorder, AudioStream };
