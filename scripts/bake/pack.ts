import { type AdpcmBits, BLOCK_SAMPLES, blockBytes, decodeBlock, HISTORY_SAMPLES } from '@/lib/sampler/adpcm';
import type { BakedSound, Zone } from '@/lib/sampler/bank-file';

import { encodeAdpcm } from './adpcm-encoder';
import type { Recording } from './loop';
import { energiesOf } from './note-energy';
import { gainOf, levelDb, peakOf } from './signal';

/** Leaves room for coding noise and for peaks between samples, since clips are kept in 16 bits. */
const STORED_PEAK = 22_000;
const FULL_SCALE = 32_768;
/** Interpolation reads a little past the end, so a loop is continued to the end of that block. */
const GUARD_SAMPLES = 4;
/** More noise than this under a ringing note is heard as hiss. An attack masks its own. */
const HISS = { limitDb: -36, fromSeconds: 0.2 };

export interface FinishedZone extends Pick<Zone, 'lowKey' | 'highKey' | 'lowVelocity' | 'rootKey'> {
  recording: Recording;
  /** The fewest to use. */
  bits: AdpcmBits;
  /** Brings the recording, where 1 is full scale, to its loudness at velocity 100. */
  gainDb: number;
}

function hisses(signal: Float32Array, chunk: Int8Array, sampleRate: number): boolean {
  const window = new Float32Array(HISTORY_SAMPLES + BLOCK_SAMPLES);
  const noise = signal.map((sample, i) => {
    if (i % BLOCK_SAMPLES === 0) decodeBlock(chunk, (i / BLOCK_SAMPLES) * blockBytes(4), 4, window);
    return window[HISTORY_SAMPLES + (i % BLOCK_SAMPLES)] - sample;
  });
  const from = Math.round(HISS.fromSeconds * sampleRate);
  return levelDb(noise, from) - levelDb(signal, from) > HISS.limitDb;
}

function encode(signal: Float32Array, bits: AdpcmBits, sampleRate: number): { chunk: Int8Array; bits: AdpcmBits } {
  const chunk = encodeAdpcm(signal, bits);
  return bits === 4 && hisses(signal, chunk, sampleRate) ? encode(signal, 8, sampleRate) : { chunk, bits };
}

export function packZones(finished: FinishedZone[], releaseSeconds: number): BakedSound {
  const chunks: Int8Array[] = [];
  let offset = 0;
  const zones = finished.map(({ recording: { samples, ...playing }, gainDb, ...zone }): Zone => {
    const scale = STORED_PEAK / peakOf(samples);
    const stored = new Float32Array(Math.ceil((samples.length + GUARD_SAMPLES) / BLOCK_SAMPLES) * BLOCK_SAMPLES);
    for (let i = 0; i < samples.length; i++) stored[i] = samples[i] * scale;
    if (playing.loopSamples) {
      for (let i = samples.length; i < stored.length; i++) stored[i] = stored[i - playing.loopSamples] * playing.loopGain;
    }
    const { chunk, bits } = encode(stored, zone.bits, playing.sampleRate);
    chunks.push(chunk);
    offset += chunk.length;
    const gain = (gainOf(gainDb) * FULL_SCALE) / scale;
    return { ...zone, ...playing, bits, samples: samples.length, gain, energies: [], offset: offset - chunk.length };
  });
  const data = new Int8Array(offset);
  zones.forEach((zone, index) => data.set(chunks[index], zone.offset));
  return { releaseSeconds, zones: zones.map((zone) => ({ ...zone, energies: energiesOf(zone, data) })), data };
}
