import { clampTempo, MIN_TEMPO } from '@/lib/music/song';

const TAPS_KEPT = 8;
/** A longer wait than a beat at the slowest tempo starts a new count. */
const LONGEST_BEAT_MS = (1.2 * 60_000) / MIN_TEMPO;

/** The times of the taps that still count, after one more. */
export function withTap(tapsMs: readonly number[], nowMs: number): number[] {
  return nowMs - tapsMs[tapsMs.length - 1] <= LONGEST_BEAT_MS ? [...tapsMs.slice(1 - TAPS_KEPT), nowMs] : [nowMs];
}

/** Null until the third tap: the gap between two is too rough to steer a playing band by. */
export function tappedTempo(tapsMs: readonly number[]): number | null {
  if (tapsMs.length < 3) return null;
  return clampTempo((60_000 * (tapsMs.length - 1)) / (tapsMs[tapsMs.length - 1] - tapsMs[0]));
}
