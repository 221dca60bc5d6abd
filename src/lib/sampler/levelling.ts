import { type Part, PARTS } from '@/lib/band/sounds';
import type { PerformancePlan } from '@/lib/music/passes';

import { NO_TRIMS, type Trims } from './levels';

/** Where the parts' gains stand in a performance. Never changed in place. */
export interface Levelling {
  /** What the notes are played with. */
  readonly trims: Trims;
  /** What the rehearsal asks for. */
  readonly goal: Trims;
  readonly plan: PerformancePlan;
}

const MAX_RATIO_PER_BAR = 10 ** (0.5 / 20);

function trimsOf(gainOf: (part: Part) => number): Trims {
  const trims = { ...NO_TRIMS };
  for (const part of PARTS) trims[part] = gainOf(part);
  return trims;
}

/**
 * A new sound, tempo or key changes the notes at once, and their gain with them. A new loop or number of repeats leaves
 * the notes much as they were, so a new gain would be heard as a jump: it is approached bar by bar instead.
 */
export function levelTowards(before: Levelling | null, goal: Trims, plan: PerformancePlan, isBarline: boolean): Levelling {
  if (!before) return { trims: goal, goal, plan };
  const { repeats, loop } = before.plan;
  const isSameForm = repeats === plan.repeats && loop?.start === plan.loop?.start && loop?.end === plan.loop?.end;
  const reach = isBarline ? MAX_RATIO_PER_BAR : 1;
  const trims = trimsOf((part) => {
    const lag = before.trims[part] / (isSameForm ? before.goal : goal)[part];
    return goal[part] * (lag > 1 ? Math.max(1, lag / reach) : Math.min(1, lag * reach));
  });
  return { trims, goal, plan };
}
