import type { Page } from '@playwright/test';

export interface CapturedAudio {
  sampleRate: number;
  /** Interleaved stereo, from the first sound on. Silence after that, as in a gap or a pause, is kept. */
  pcm: Int16Array;
  /** When a frame of `pcm` left the speaker, on the page's `performance.now()` clock. */
  heardAtMs(frame: number): number;
}

interface Capture {
  sampleRate: number;
  blocks: Int16Array[];
  /** Pairs of a captured frame and the time at which it was heard. */
  clock: [number, number][];
  ready: Promise<unknown>;
}

type CapturePage = typeof globalThis & { audioCapture: Capture };

/** Runs in the page before the app: everything connected to a context's destination is also sent to a recorder. */
function tapWebAudio(): void {
  const capture: Capture = { sampleRate: 0, blocks: [], clock: [], ready: Promise.resolve() };
  (globalThis as CapturePage).audioCapture = capture;
  const processor = `registerProcessor('tap', class extends AudioWorkletProcessor {
    process([[left, right = left]]) {
      const block = new Int16Array(256);
      for (let i = 0; left && i < 128; i++) {
        block[2 * i] = Math.max(-32768, Math.min(32767, Math.round(left[i] * 32768)));
        block[2 * i + 1] = Math.max(-32768, Math.min(32767, Math.round(right[i] * 32768)));
      }
      this.port.postMessage([currentFrame, block], [block.buffer]);
      return true;
    }
  });`;

  const connect = AudioNode.prototype.connect as (this: AudioNode, ...args: unknown[]) => AudioNode;
  const taps = new WeakMap<BaseAudioContext, AudioNode>();

  function record(context: AudioContext, contextFrame: number, block: Int16Array): void {
    if (capture.blocks.length === 0 && !block.some(Boolean)) return;
    capture.sampleRate = context.sampleRate;
    if (capture.blocks.length % 64 === 0) {
      const { contextTime = 0, performanceTime = 0 } = context.getOutputTimestamp();
      capture.clock.push([capture.blocks.length * 128, performanceTime + (contextFrame / context.sampleRate - contextTime) * 1000]);
    }
    capture.blocks.push(block);
  }

  globalThis.AudioContext = class extends AudioContext {
    constructor(options?: AudioContextOptions) {
      super(options);
      const tap = new GainNode(this);
      taps.set(this, tap);
      let isUsed = false;
      const url = URL.createObjectURL(new Blob([processor], { type: 'text/javascript' }));
      capture.ready = this.audioWorklet.addModule(url).then(() => {
        const recorder = new AudioWorkletNode(this, 'tap');
        recorder.port.onmessage = ({ data: [frame, block] }) => {
          // A context that only listens, as to a microphone, adds nothing to the capture.
          isUsed ||= block.some(Boolean);
          if (isUsed) record(this, frame, block);
        };
        connect.call(connect.call(tap, recorder), this.destination);
      });
    }
  };

  AudioNode.prototype.connect = function (this: AudioNode, target: unknown, ...rest: unknown[]) {
    const tap = taps.get(this.context);
    if (tap && target === this.context.destination) connect.call(this, tap);
    return connect.call(this, target, ...rest);
  } as AudioNode['connect'];
}

/** Call before the page loads. It lasts through reloads, each of which starts an empty capture. */
export async function captureAudio(page: Page): Promise<void> {
  await page.addInitScript(tapWebAudio);
}

/** Forgets what was captured; the capture begins again with the next sound. */
export async function clearCapturedAudio(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const capture = (globalThis as CapturePage).audioCapture;
    await capture.ready;
    capture.blocks = [];
    capture.clock = [];
  });
}

export async function waitForAudio(page: Page, seconds: number): Promise<void> {
  await page.waitForFunction((wanted) => {
    const { blocks, sampleRate } = (globalThis as CapturePage).audioCapture;
    return blocks.length > 0 && blocks.length * 128 >= wanted * sampleRate;
  }, seconds, { polling: 50, timeout: (seconds + 30) * 1000 });
}

export async function capturedAudio(page: Page): Promise<CapturedAudio> {
  const { sampleRate, clock, base64 } = await page.evaluate(async () => {
    const { blocks, sampleRate, clock } = (globalThis as CapturePage).audioCapture;
    const reader = new FileReader();
    reader.readAsDataURL(new Blob(blocks as BlobPart[]));
    await new Promise((resolve) => (reader.onload = resolve));
    return { sampleRate, clock, base64: String(reader.result).split(',')[1] ?? '' };
  });
  const samples = new Int16Array(Uint8Array.from(Buffer.from(base64, 'base64')).buffer);
  const silentFrames = Math.max(0, samples.findIndex(Boolean)) >> 1;
  return {
    sampleRate,
    pcm: samples.subarray(silentFrames * 2),
    heardAtMs(frame) {
      const [knownFrame, knownMs] = clock.filter(([at]) => at <= frame + silentFrames).pop() ?? [0, NaN];
      return knownMs + ((frame + silentFrames - knownFrame) / sampleRate) * 1000;
    },
  };
}
