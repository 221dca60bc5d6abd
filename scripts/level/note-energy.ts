import { SAMPLE_RATE } from '@/lib/sampler/audio-format';
import type { Bank } from '@/lib/sampler/bank';
import type { Zone } from '@/lib/sampler/bank-file';
import { type Clip, decodeClip } from '@/lib/sampler/clip';

import { kWeighted } from '../bake/filters';

/** The loudness-weighted energy that a note at velocity 100 has given off after so many seconds. */
export type EnergyCurve = (seconds: number) => number;

const STEP_FRAMES = 441;
const STEPS = 1200;
const FULL_SCALE = 32_768;

function curveOf(clip: Clip): EnergyCurve {
  const { pcm, loopFrames, zone } = clip;
  decodeClip(clip, pcm.length);
  const weighted = kWeighted(new Float32Array(pcm));
  const sums = new Float64Array(pcm.length + 1);
  for (let i = 0; i < pcm.length; i++) sums[i + 1] = sums[i] + weighted[i] ** 2;

  const totals = new Float64Array(STEPS + 1);
  let scale = (zone.gain / FULL_SCALE) ** 2 / SAMPLE_RATE;
  for (let step = 0, frame = 0; step < STEPS; step++, frame += STEP_FRAMES) {
    if (loopFrames && frame + STEP_FRAMES > pcm.length) {
      frame -= loopFrames;
      scale *= zone.loopGain ** 2;
    }
    totals[step + 1] =
      totals[step] + scale * (sums[Math.min(pcm.length, frame + STEP_FRAMES)] - sums[Math.min(pcm.length, frame)]);
  }
  return (seconds) => totals[Math.min(STEPS, Math.round((seconds * SAMPLE_RATE) / STEP_FRAMES))];
}

export function energyCurves(bank: Bank): (soundId: string, key: number, velocity: number) => EnergyCurve {
  const byZone = new Map<Zone, EnergyCurve>();
  const byNote = new Map<string, EnergyCurve[]>();
  return (soundId, key, velocity) => {
    if (!byNote.has(soundId)) byNote.set(soundId, Array(128 * 128));
    const known = byNote.get(soundId)!;
    if (known[key * 128 + velocity]) return known[key * 128 + velocity];
    const clip = bank.clip(soundId, key, velocity);
    if (!clip) throw new Error(`"${soundId}" has no key ${key}`);
    if (!byZone.has(clip.zone)) byZone.set(clip.zone, curveOf(clip));
    return (known[key * 128 + velocity] = byZone.get(clip.zone)!);
  };
}
