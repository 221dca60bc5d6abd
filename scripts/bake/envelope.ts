import { alignedLowPass, kWeighted } from './filters';
import { clamp, curveThrough, framesIn, gainOf, hann, levelDb, peakOf, shaped } from './signal';

const SPAN_STARTS_SECONDS = [0, 0.1, 0.25, 0.5, 0.9, 1.4, 1.9, 2.5];
const MAX_EVENING_DB = 14;
const MAX_PROLONGING_DB = 30;

/** Cuts what comes before the sound reaches `share` of its early peak, but for a lead that fades in. */
export function withoutLateStart(signal: Float32Array, share: number, leadSeconds = 0.0025): Float32Array {
  const lead = framesIn(leadSeconds);
  const peak = peakOf(signal.subarray(0, framesIn(0.6)));
  const onset = signal.findIndex((sample) => Math.abs(sample) >= share * peak);
  if (onset <= lead) return signal;
  return shaped(signal.subarray(onset - lead), (i) => Math.min(1, (2 * i) / lead));
}

/** Ends the sound with a fade, once it has fallen `floorDb` under its peak or has lasted `seconds`. */
export function withFadedEnd(signal: Float32Array, seconds: number, floorDb: number): Float32Array {
  const floor = peakOf(signal) * gainOf(floorDb);
  const end = Math.min(framesIn(seconds), signal.findLastIndex((sample) => Math.abs(sample) > floor) + framesIn(0.02));
  const kept = signal.subarray(0, end);
  const fadeFrames = kept.length * 0.4;
  return shaped(kept, (i) => hann(0.5 * Math.min(1, (kept.length - 1 - i) / fadeFrames)));
}

/** Lets the overtones above `hertz` die away after the attack, and with them the buzz of a flawed loop in the source. */
export function withDarkTail(signal: Float32Array, hertz: number): Float32Array {
  const dark = alignedLowPass(signal, hertz);
  const brightShare = curveThrough([framesIn(0.2), framesIn(0.7)], [1, 0]);
  return dark.map((sample, i) => sample + (signal[i] - sample) * brightShare(i));
}

/** Halfway between the weighted and the plain level, so that notes of unlike brightness match by either measure. */
export function openingLoudnessDb(signal: Float32Array, seconds: number): number {
  const frames = framesIn(seconds);
  return (levelDb(kWeighted(signal.subarray(0, frames)), 0, frames) + levelDb(signal, 0, frames)) / 2;
}

/**
 * Gives each of an instrument's notes, in order of pitch, the decay of its neighbours, so that they match in level
 * for as long as they are held. Neighbours often come from different recordings. `fastestFallDb` limits how far a
 * note may have fallen after one second.
 */
export function withEvenDecays(notes: Float32Array[], fastestFallDb: number): Float32Array[] {
  const end = Math.min(...notes.map((note) => note.length));
  const edges = [...SPAN_STARTS_SECONDS.map(framesIn).filter((edge) => edge < 0.85 * end), end];
  const middles = edges.slice(1).map((edge, span) => (edges[span] + edge) / 2);
  const decays = notes.map((note) => {
    const opening = levelDb(note, 0, framesIn(0.5));
    return middles.map((_, span) => Math.max(-80, levelDb(note, edges[span], edges[span + 1]) - opening));
  });
  return notes.map((note, index) => {
    const weights = notes.map((_, other) => Math.max(0, 4 - Math.abs(other - index)));
    const totalWeight = weights.reduce((sum, weight) => sum + weight);
    const gains = decays[index].map((own, span) => {
      const shared = decays.reduce((sum, decay, other) => sum + decay[span] * weights[other], 0) / totalWeight;
      const lowest = -fastestFallDb * (middles[span] / framesIn(1)) ** 0.6;
      const prolonging = clamp(lowest - shared, 0, MAX_PROLONGING_DB);
      return gainOf(clamp(shared - own, -MAX_EVENING_DB, MAX_EVENING_DB) + prolonging);
    });
    return shaped(note, curveThrough(middles, gains));
  });
}
