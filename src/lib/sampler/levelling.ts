import { PARTS } from '@/lib/band/sounds';
import type { PlayedBar } from '@/lib/music/played-bar';

import type { Bank } from './bank';
import type { Trims } from './levels';
import type { Arrangement } from './renderer';
import { bandName, trimsFor } from './trims';

/** Where the parts' gains stand in a performance. Never changed in place. */
export interface Levelling {
  readonly band: string;
  readonly trims: Trims;
}

const MAX_STEP_RATIO = 10 ** (0.5 / 20);

/**
 * A new band has its own gains at once. The same band at a new tempo, key, loop or number of repeats would be heard to
 * jump, so it keeps its gains, and moves towards the new ones by a small step wherever it `mayStep`.
 */
export function levelBar(
  bank: Bank, arrangement: Arrangement, bar: PlayedBar, before: Levelling | null, mayStep: boolean,
): Levelling {
  const band = bandName(arrangement);
  if (band === before?.band && !mayStep) return before;
  const goal = trimsFor(bank, arrangement, bar);
  if (band !== before?.band) return { band, trims: goal };
  const trims = { ...before.trims };
  for (const part of PARTS) trims[part] = Math.max(trims[part] / MAX_STEP_RATIO, Math.min(trims[part] * MAX_STEP_RATIO, goal[part]));
  return { band, trims };
}
