import { SAMPLE_RATE } from '@/lib/sampler/audio-format';
import { ENERGY_SECONDS, type Zone } from '@/lib/sampler/bank-file';
import { createClip, decodeClip } from '@/lib/sampler/clip';

import { kWeighted } from './filters';
import { framesIn } from './signal';

const FULL_SCALE = 32_768;

/** The loudness-weighted energy that a zone, held at velocity 100, has given off by each of `ENERGY_SECONDS`. */
export function energiesOf(zone: Zone, data: Int8Array): number[] {
  const clip = createClip(zone, data, 0);
  decodeClip(clip, clip.pcm.length);
  const weighted = kWeighted(new Float32Array(clip.pcm));
  let scale = (zone.gain / FULL_SCALE) ** 2 / SAMPLE_RATE;
  let [energy, frame, position] = [0, 0, 0];
  return ENERGY_SECONDS.map((seconds) => {
    for (const end = framesIn(seconds); frame < end && position < weighted.length; frame++) {
      energy += scale * weighted[position++] ** 2;
      if (position < weighted.length) continue;
      position -= clip.loopFrames;
      scale *= zone.loopGain ** 2;
    }
    return Number(energy.toPrecision(4));
  });
}
