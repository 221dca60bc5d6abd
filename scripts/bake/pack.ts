import { type AdpcmBits, BLOCK_SAMPLES } from '@/lib/sampler/adpcm';
import type { BakedSound, Zone } from '@/lib/sampler/bank-file';

import { encodeAdpcm } from './adpcm-encoder';
import type { Recording } from './loop';
import { gainOf, peakOf } from './signal';

/** Leaves room for coding noise and for peaks between samples, since clips are kept in 16 bits. */
const STORED_PEAK = 22_000;
const FULL_SCALE = 32_768;
/** Interpolation reads a little past the end, so a loop is continued to the end of that block. */
const GUARD_SAMPLES = 4;

export interface FinishedZone extends Pick<Zone, 'lowKey' | 'highKey' | 'lowVelocity' | 'rootKey'> {
  recording: Recording;
  bits: AdpcmBits;
  /** Brings the recording, where 1 is full scale, to its loudness at velocity 100. */
  gainDb: number;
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
    const chunk = encodeAdpcm(stored, zone.bits);
    chunks.push(chunk);
    offset += chunk.length;
    const gain = (gainOf(gainDb) * FULL_SCALE) / scale;
    return { ...zone, ...playing, samples: samples.length, gain, offset: offset - chunk.length };
  });
  const data = new Int8Array(offset);
  zones.forEach((zone, index) => data.set(chunks[index], zone.offset));
  return { releaseSeconds, zones, trims: {}, data };
}
