import { steppedTempo } from '@/lib/music/practice-steps';

import { MAX_REPEATS } from './store';
import type { Practice } from './store';

const KEYS_IN_ALL = 12;

export function tempoSummary(practice: Practice, firstTempo: number): string {
  let lastTempo = firstTempo;
  for (let passes = 1; passes < practice.repeats; passes++) lastTempo = steppedTempo(practice, lastTempo, passes);
  if (practice.tempoMax <= firstTempo) return `The tempo stays at ${firstTempo}: raise the ceiling above it.`;
  if (lastTempo === firstTempo) return 'The song ends before the first step: add repeats.';
  return `From ${firstTempo} to ${lastTempo} BPM over ${practice.repeats} repeats. Stop goes back to ${firstTempo}.`;
}

export function keySummary({ repeats, keyEvery }: Practice): string {
  const keys = Math.min(KEYS_IN_ALL, Math.ceil(repeats / keyEvery));
  if (keys === 1) return 'The song ends before the first change: add repeats.';
  return `${keys === KEYS_IN_ALL ? 'All 12' : keys} keys over ${repeats} repeats. The next key shows in the last bars.`;
}

/** Null where that is no more than the song has, or more than it can have. */
export function repeatsForAllKeys({ repeats, keyEvery }: Practice): number | null {
  const needed = KEYS_IN_ALL * keyEvery;
  return needed > repeats && needed <= MAX_REPEATS ? needed : null;
}
