import { LAST_FRET, NECKS } from '@/lib/music/fingering/fretboards';
import { fingeringOf } from '@/lib/music/fingering/hand';
import { mod12 } from '@/lib/music/pitch';
import type { Shape } from './shapes';

const NECK = NECKS.guitar;
/** The lowest and highest string that a grip may use: D to high E, and low E to G. */
export const TOP_STRINGS = [2, 5] as const;
export const LOW_STRINGS = [0, 3] as const;

/** By semitones between neighbouring strings: seconds take a stretch, and blur a short stroke. */
const GAP_FLAWS = [0, 3, 0.6];

/** All stopped, so that the hand can damp them by letting go. */
function canHold(keys: number[], firstString: number): boolean {
  const stopped = keys.map((key, voice) => key - NECK.tuning[firstString + voice]);
  const [low, high] = [Math.min(...stopped), Math.max(...stopped)];
  if (low < 1 || high > LAST_FRET || high - low > NECK.span) return false;
  return fingeringOf(NECK, NECK.tuning.map((_, string) => stopped[string - firstString] ?? null)) !== null;
}

/** The shapes that fit on neighbouring strings among four of a guitar's, wherever on the neck they do. */
export function smallGrips(
  root: number, shapes: readonly Shape[], [lowest, highest]: readonly [number, number],
): { keys: number[]; flaw: number }[] {
  const grips = [];
  for (const { offsets, flaw } of shapes) {
    const gapFlaw = offsets.reduce((sum, offset, voice) => sum + (GAP_FLAWS[offset - offsets[voice - 1]] ?? 0), 0);
    const highestFirst = highest + 1 - offsets.length;
    for (let first = lowest; first <= highestFirst; first++) {
      const open = NECK.tuning[first];
      for (let bottom = open + mod12(root + offsets[0] - open); bottom <= open + LAST_FRET; bottom += 12) {
        const keys = offsets.map((offset) => bottom + offset - offsets[0]);
        if (canHold(keys, first)) grips.push({ keys, flaw: flaw + gapFlaw + highestFirst - first });
      }
    }
  }
  return grips;
}
