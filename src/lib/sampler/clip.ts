import { BLOCK_SAMPLES, blockBytes, decodeBlock, HISTORY_SAMPLES } from './adpcm';
import { SAMPLE_RATE } from './audio-format';
import type { Zone } from './bank-file';

/**
 * A zone at one pitch and at the output's rate, so that playing it is a bare multiply and add.
 * It is decoded only as far as some note has played it.
 */
export interface Clip {
  readonly zone: Zone;
  readonly pcm: Int16Array;
  readonly loopFrames: number;
  decodedFrames: number;
  readonly data: Int8Array;
  /** Recorded samples per output frame. */
  readonly stride: number;
  readonly window: Float32Array;
  decodedBlocks: number;
}

export function createClip(zone: Zone, data: Int8Array, semitones: number): Clip {
  const exactStride = (2 ** (semitones / 12) * zone.sampleRate) / SAMPLE_RATE;
  const loopFrames = Math.round(zone.loopSamples / exactStride);
  // A loop must last a whole number of frames, which costs less than a tenth of a cent.
  const stride = loopFrames ? zone.loopSamples / loopFrames : exactStride;
  return {
    zone,
    pcm: new Int16Array(Math.floor(zone.samples / stride)),
    loopFrames,
    decodedFrames: 0,
    data,
    stride,
    window: new Float32Array(HISTORY_SAMPLES + BLOCK_SAMPLES),
    decodedBlocks: 0,
  };
}

/** Catmull-Rom interpolation, with `position` counted in the window. */
function interpolate({ window, stride, pcm }: Clip, position: number, from: number, to: number): void {
  let next = (position | 0) + 2;
  let fraction = position - (position | 0);
  let before = window[next - 3];
  let left = window[next - 2];
  let right = window[next - 1];
  let after = window[next];
  let frame = from;
  while (frame < to) {
    const slope = right - before;
    const cubic = 3 * (left - right) + after - before;
    const square = 2 * (right - left) - slope - cubic;
    for (; fraction < 1 && frame < to; fraction += stride) {
      pcm[frame++] = left + 0.5 * fraction * (slope + fraction * (square + fraction * cubic));
    }
    if (frame === to) return;
    fraction -= 1;
    before = left;
    left = right;
    right = after;
    after = window[++next];
  }
}

export function decodeClip(clip: Clip, frames: number): void {
  const { zone, pcm, data, stride, window } = clip;
  const bytesPerBlock = blockBytes(zone.bits);
  const { offset, bits } = zone;
  const { length } = pcm;
  let { decodedFrames, decodedBlocks } = clip;
  while (decodedFrames < frames) {
    decodeBlock(data, offset + decodedBlocks * bytesPerBlock, bits, window);
    const position = decodedFrames * stride - decodedBlocks * BLOCK_SAMPLES + HISTORY_SAMPLES;
    // Interpolation looks two samples ahead. The margin keeps rounding from reaching past either end of the window.
    const reach = Math.min(length, decodedFrames + Math.ceil((window.length - 2 - 1e-6 - position) / stride));
    interpolate(clip, Math.max(1, position), decodedFrames, reach);
    decodedFrames = reach;
    decodedBlocks++;
  }
  clip.decodedFrames = decodedFrames;
  clip.decodedBlocks = decodedBlocks;
}
