import { kWeighted } from './filters';
import { clamp, curveThrough, framesIn, gainOf, hann, levelDb, peakOf, shaped } from './signal';

const LEAD_FRAMES = framesIn(0.0025);
const FADE_IN_FRAMES = framesIn(0.0007);
const SPAN_EDGES_SECONDS = [0, 0.1, 0.25, 0.5, 0.9, 1.5, 2.2, 3];
const MAX_EVENING_DB = 8;

/** Cuts what comes before the sound reaches `share` of its early peak, but for a short lead. */
export function withoutLateStart(signal: Float32Array, share: number): Float32Array {
  const peak = peakOf(signal.subarray(0, framesIn(0.25)));
  const onset = signal.findIndex((sample) => Math.abs(sample) >= share * peak);
  if (onset <= LEAD_FRAMES) return signal;
  return shaped(signal.subarray(onset - LEAD_FRAMES), (i) => Math.min(1, i / FADE_IN_FRAMES));
}

/** Ends the sound with a fade, once it has fallen `floorDb` under its peak or has lasted `seconds`. */
export function withFadedEnd(signal: Float32Array, seconds: number, floorDb: number): Float32Array {
  const floor = peakOf(signal) * gainOf(floorDb);
  const end = Math.min(framesIn(seconds), signal.findLastIndex((sample) => Math.abs(sample) > floor) + framesIn(0.02));
  const kept = signal.subarray(0, end);
  const fadeFrames = kept.length * 0.4;
  return shaped(kept, (i) => hann(0.5 * Math.min(1, (kept.length - 1 - i) / fadeFrames)));
}

export function openingLoudnessDb(signal: Float32Array, seconds: number): number {
  return levelDb(kWeighted(signal.subarray(0, framesIn(seconds))), 0, framesIn(seconds));
}

/**
 * Gives each of an instrument's notes, in order of pitch, the decay of its neighbours, so that they match in level
 * for as long as they are held. Neighbours often come from different recordings.
 */
export function withEvenDecays(notes: Float32Array[]): Float32Array[] {
  const edges = SPAN_EDGES_SECONDS.map(framesIn).filter((edge) => notes.every((note) => edge <= note.length));
  const middles = edges.slice(1).map((edge, span) => (edges[span] + edge) / 2);
  const decays = notes.map((note) => {
    const opening = levelDb(note, 0, framesIn(0.5));
    return middles.map((_, span) => Math.max(-70, levelDb(note, edges[span], edges[span + 1]) - opening));
  });
  return notes.map((note, index) => {
    const weights = notes.map((_, other) => Math.max(0, 4 - Math.abs(other - index)));
    const totalWeight = weights.reduce((sum, weight) => sum + weight);
    const gains = decays[index].map((own, span) => {
      const shared = decays.reduce((sum, decay, other) => sum + decay[span] * weights[other], 0) / totalWeight;
      return gainOf(clamp(shared - own, -MAX_EVENING_DB, MAX_EVENING_DB));
    });
    return shaped(note, curveThrough(middles, gains));
  });
}
