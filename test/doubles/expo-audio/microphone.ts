// iOS's recorder and Android's stream, after AudioRecorder.swift and AudioStream.kt. Both hear one room on the (fake) clock.
import { Directory, File, Paths } from 'expo-file-system';

import { disk } from '../expo-file-system';
import { session } from './audio-mode';

const FRAMES_PER_MS = 44.1;
const BUFFER_MS = 100;
/** Android's buffers pass through the main thread, each late by an amount of its own. */
const BUFFER_LAGS_MS = [3, 21, 8, 40, 2, 13];

export const room = {
  isAllowed: true,
  /** Held by a call or another app. */
  isTaken: false,
  /** When, by `Date.now`, a one-sample click reaches the microphone. */
  clapsAtMs: [] as number[],
  /** Recorders and streams that have not been released. */
  microphones: new Set<AudioRecorder | AudioStream>(),
  /** iOS pauses its recorders for a call or in the background, and afterwards starts all that are paused. */
  interrupt: () => recorders().forEach((recorder) => recorder.pause()),
  endInterruption: () => recorders().forEach((recorder) => recorder.record()),
  /** The system's audio service dies. Unless the microphone is taken, iOS then prepares the recorder on a new file. */
  crash: () => room.microphones.forEach((microphone) => microphone.crash()),
  failRecorders: () => recorders().forEach((recorder) => recorder.failToWrite()),
  reset: () => Object.assign(room, { isAllowed: true, isTaken: false, clapsAtMs: [] }),
};

const recorders = () => [...room.microphones].filter((microphone) => microphone instanceof AudioRecorder);

export const requestRecordingPermissionsAsync = async () => ({ granted: room.isAllowed });
export const AudioQuality = { MAX: 127 };
export const IOSOutputFormat = { LINEARPCM: 'lpcm' };

function heard(fromMs, lengthMs) {
  const pcm = new Int16Array(Math.round(lengthMs * FRAMES_PER_MS));
  for (const atMs of room.clapsAtMs) pcm[Math.round((atMs - fromMs) * FRAMES_PER_MS)] = 32767;
  return pcm;
}

/** Core Audio fills the header out so that the samples start at 4 KB. */
function coreAudioHeader() {
  const header = Buffer.alloc(4096);
  header.write('RIFF\0\0\0\0WAVE');
  let offset = 12;
  for (const [id, size] of Object.entries({ JUNK: 28, 'fmt ': 16, FLLR: 4008, data: 0 })) {
    header.write(id, offset);
    offset = header.writeUInt32LE(size, offset + 4) + size;
  }
  return header;
}

class Emitter {
  listener;
  addListener(_event, listener) {
    this.listener = listener;
    return { remove: () => (this.listener = undefined) };
  }
}

class AudioRecorder extends Emitter {
  file;
  state = 'idle';
  isRecording = false;
  allowsRecording = session.mode.allowsRecording;
  startedAtMs = 0;
  pieces = [];
  constructor({ extension, outputFormat, sampleRate, numberOfChannels, linearPCMBitDepth }) {
    super();
    expect([extension, outputFormat, sampleRate, numberOfChannels, linearPCMBitDepth]).toEqual(['.wav', 'lpcm', 44_100, 1, 16]);
    const folder = new Directory(Paths.cache, 'ExpoAudio');
    folder.create({ idempotent: true });
    this.file = new File(folder, `recording-${Date.now()}${extension}`);
    room.microphones.add(this);
  }
  get uri() {
    return this.file.uri;
  }
  get currentTime() {
    const frames = this.pieces.reduce((sum, piece) => sum + piece.length / 2, 0);
    return (frames / FRAMES_PER_MS + Date.now() - this.startedAtMs) / 1000;
  }
  async prepareToRecordAsync() {
    try {
      this.file.write(coreAudioHeader());
    } catch {
      throw new Error("Calling the 'prepareToRecordAsync' function has failed\n→ Caused by: Audio recording error: Failed to prepare recorder");
    }
    this.state = 'prepared';
  }
  record() {
    if (!this.allowsRecording) throw new Error('Recording not allowed on iOS. Enable with Audio.setAudioModeAsync');
    if (this.state !== 'prepared' && this.state !== 'paused') return;
    // The library ignores what AVAudioRecorder answers.
    Object.assign(this, { state: 'recording', isRecording: !room.isTaken, startedAtMs: Date.now() });
  }
  pause() {
    if (this.state !== 'recording') return;
    if (this.isRecording) this.pieces.push(Buffer.from(heard(this.startedAtMs, Date.now() - this.startedAtMs).buffer));
    Object.assign(this, { state: 'paused', isRecording: false });
  }
  async stop() {
    this.pause();
    if (this.state !== 'paused') return;
    this.state = 'stopped';
    this.flush();
    this.listener?.({ isFinished: true, hasError: false, error: null });
  }
  /** The system writes as it records, and reports a failure only as an event. */
  flush() {
    disk.files.set(this.uri, Buffer.concat([coreAudioHeader(), ...this.pieces]));
  }
  failToWrite() {
    this.state = 'error';
    this.listener?.({ isFinished: true, hasError: true, error: 'The operation couldn’t be completed.' });
  }
  crash() {
    this.pause();
    this.flush();
    if (!room.isTaken) {
      Object.assign(this, { file: new File(Paths.cache, 'ExpoAudio', 'next.wav'), pieces: [], state: 'prepared' });
      this.file.write(coreAudioHeader());
      return this.listener?.({ isFinished: true, hasError: false, error: null, mediaServicesDidReset: true });
    }
    this.state = 'error';
    this.listener?.({ isFinished: true, hasError: true, error: 'Media services were reset by the system', mediaServicesDidReset: true });
  }
  release() {
    room.microphones.delete(this);
  }
}

class AudioStream extends Emitter {
  sampleRate = 0;
  timer;
  constructor({ sampleRate, channels, encoding }) {
    super();
    expect([sampleRate, channels, encoding]).toEqual([44_100, 1, 'int16']);
    room.microphones.add(this);
  }
  async start() {
    if (room.isTaken) throw new Error(
      "Call to function 'AudioStream.start' has been rejected.\n→ Caused by: Failed to start the audio stream. The microphone is likely held by another app",
    );
    this.sampleRate = 44_100;
    let count = 0;
    this.timer = setInterval(() => {
      const data = heard(Date.now() - BUFFER_MS, BUFFER_MS).buffer;
      setTimeout(() => this.listener?.({ data }), BUFFER_LAGS_MS[count++ % BUFFER_LAGS_MS.length]);
    }, BUFFER_MS);
  }
  stop() {
    clearInterval(this.timer);
  }
  /** The library ignores failed reads. */
  crash() {
    this.stop();
  }
  release() {
    this.stop();
    room.microphones.delete(this);
  }
}

export const AudioModule = { AudioRecorder, AudioStream };
