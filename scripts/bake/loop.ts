import { clamp, gainOf, hann, levelDb } from './signal';

/** Samples ready to store. The last `loopSamples` repeat, each turn `loopGain` times as loud. */
export interface Recording {
  samples: Float32Array;
  sampleRate: number;
  loopSamples: number;
  loopGain: number;
}

export interface LoopPlan {
  /** The loop lasts between 70% and all of this. */
  seconds: number;
  /** The slowest and fastest decay to allow while it turns. */
  decayDbPerSecond: readonly [number, number];
}

function likeness(samples: Float32Array, first: number, second: number, length: number, skip: number): number {
  let shared = 0, firstEnergy = 1e-20, secondEnergy = 1e-20;
  for (let i = 0; i < length; i += skip) {
    shared += samples[first + i] * samples[second + i];
    firstEnergy += samples[first + i] ** 2;
    secondEnergy += samples[second + i] ** 2;
  }
  return shared / Math.sqrt(firstEnergy * secondEnergy);
}

/** The length at which the end best repeats what came before, near a whole number of periods so that it stays in tune. */
function bestLoopLength(samples: Float32Array, longest: number, fade: number, period: number): number {
  const end = samples.length - fade;
  const skip = Math.max(1, Math.floor(fade / 1500));
  const slack = Math.min(6, Math.floor(period / 16));
  let best = { length: longest, likeness: -1 };
  for (let periods = Math.ceil((0.7 * longest) / period); periods * period <= longest; periods++) {
    const middle = Math.round(periods * period);
    for (let length = middle - slack; length <= middle + slack; length++) {
      const candidate = likeness(samples, end - length, end, fade, skip);
      if (candidate > best.likeness) best = { length, likeness: candidate };
    }
  }
  return best.length;
}

/** Makes the end of a note into a loop that goes on decaying as the note did. `hertz` is 0 for noise. */
export function looped(note: Float32Array, sampleRate: number, hertz: number, plan: LoopPlan): Recording {
  const longest = Math.round(plan.seconds * sampleRate);
  const fade = Math.round(0.4 * longest);
  const loopSamples = hertz ? bestLoopLength(note, longest, fade, sampleRate / hertz) : longest;
  const end = note.length;
  const start = end - loopSamples;

  const half = Math.floor(end / 3);
  const ownDecay = ((levelDb(note, end - 2 * half, end - half) - levelDb(note, end - half, end)) * sampleRate) / half;
  const loopDb = (-clamp(ownDecay, ...plan.decayDbPerSecond) * loopSamples) / sampleRate;
  const loopGain = gainOf(loopDb);

  // Tilt the loop so that it falls by exactly that much, or a beat in the recording would pump at every turn.
  const tiltDb = loopDb - (levelDb(note, end - fade, end) - levelDb(note, start - fade, start));
  const samples = note.slice();
  const tiltStep = gainOf(tiltDb / loopSamples);
  for (let i = start, gain = 1; i < end; i++) {
    samples[i] *= gain;
    if (i < end - fade / 2) gain *= tiltStep ** (loopSamples / (loopSamples - fade / 2));
  }

  const alike = Math.max(0, likeness(samples, start - fade, end - fade, fade, 1));
  for (let i = end - fade; i < end; i++) {
    const share = hann((0.5 * (i - end + fade + 1)) / fade);
    const power = share ** 2 + (1 - share) ** 2 + 2 * alike * share * (1 - share);
    samples[i] = ((1 - share) * samples[i] + share * loopGain * samples[i - loopSamples]) / Math.sqrt(power);
  }
  return { samples, sampleRate, loopSamples, loopGain };
}
