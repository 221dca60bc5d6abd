import { transposeKey } from '@/lib/music/key';
import type { Key } from '@/lib/music/key';
import { carryOver } from '@/lib/music/passes';
import type { PerformancePlan } from '@/lib/music/passes';
import type { PlayedBar } from '@/lib/music/played-bar';
import { steppedTransposition } from '@/lib/music/practice-steps';
import { keyOf } from '@/lib/music/song';

export interface Playhead {
  songId: string;
  /** The bar being heard. */
  bar: PlayedBar;
  /** The bar's tempo, or one just chosen that is still on its way. */
  tempo: number;
  /** Likewise. */
  transposition: number;
  /** The sounding key of the next pass, in the last bars before an automatic change. */
  nextKey: Key | null;
}

const NOTICE_BARS = 4;

interface Plans {
  heard: PerformancePlan;
  wanted: PerformancePlan;
}

/** While paused there is no sound to wait for, so a change shows at once. */
export function playheadAt(songId: string, heardBar: PlayedBar, { heard, wanted }: Plans, isPaused: boolean): Playhead {
  const coming = heard === wanted ? heardBar : carryOver(heardBar, heard, wanted);
  const { tempo, transposition } = coming;
  return { songId, bar: isPaused ? coming : heardBar, tempo, transposition, nextKey: nextKeyOf(coming, wanted) };
}

function nextKeyOf(bar: PlayedBar, plan: PerformancePlan): Key | null {
  const isNearEnd = bar.barsInPass - bar.barInPass <= Math.min(NOTICE_BARS, Math.ceil(bar.barsInPass / 2));
  if (bar.kind !== 'form' || !isNearEnd || bar.pass + 1 >= bar.passCount) return null;
  const transposition = steppedTransposition(plan, bar.transposition, bar.pass + 1);
  return transposition === bar.transposition ? null : transposeKey(keyOf(plan.chart), transposition);
}
