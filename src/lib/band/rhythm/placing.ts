import type { Harmony } from '@/lib/music/played-bar';
import { isSameHarmony } from '../scene';
import type { Scene, Span } from '../scene';
import type { Hit } from './pattern';
import { swung } from './swing';

/** A hit in swung time, with the chord that it plays. */
export interface Placed {
  stroke: string;
  at: number;
  end: number;
  span: Span;
  harmony: Harmony;
  /** The first to play a new chord. */
  isOpening: boolean;
}

/** An anticipation from the bar before, which has stated this bar's first chord. */
export interface Carried {
  harmony: Harmony;
  pulses: number;
}

/** The bass meets every change on its beat; a comper only has to play each chord at some point, unless it is pushed. */
export type Duty = 'on-the-change' | 'within-the-chord';

const SLACK = 0.01;

function spanAt({ spans, pulses, coming }: Scene, at: number): Span | null {
  if (at > pulses - SLACK) return coming;
  let index = spans.length - 1;
  while (spans[index].start > at + SLACK) index--;
  return spans[index];
}

/** The chord that a hit plays: its own, or the one that it anticipates. */
function spanFor(scene: Scene, hit: Hit, nextAt: number, duty: Duty): Span {
  const own = spanAt(scene, hit.at) as Span;
  const target = Math.min(scene.pulses, Math.floor(hit.at) + 1);
  const isMarked = hit.overhang !== undefined;
  const isLeading = duty === 'within-the-chord' && !scene.groove.waitsForChanges
    && target - hit.at <= 0.5 && nextAt > target + SLACK && target < scene.pulses;
  const isOnChange = own.isChange && hit.at < own.start + SLACK;
  if (!(isMarked || isLeading) || !own.harmony || isOnChange || Math.abs(own.end - target) > SLACK) return own;
  const ahead = spanAt(scene, target);
  return ahead?.harmony && (ahead !== scene.coming || !scene.isLastBar) ? ahead : own;
}

function addMissing(placed: Placed[], span: Span, harmony: Harmony, duty: Duty): void {
  const own = placed.filter((hit) => hit.span === span);
  // A bass note that comes early but stops short of the change leaves it still to be met.
  const isCutShort = duty === 'on-the-change' && own.length > 0 && own[0].end < span.start + SLACK;
  if (isCutShort) own[0].isOpening = true;
  const first: Placed | undefined = own[isCutShort ? 1 : 0];
  const isPushed = span.start % 1 !== 0;
  const isStated = first && ((duty === 'within-the-chord' && !isPushed) || first.at < span.start + SLACK);
  if (isStated) {
    first.isOpening = true;
    return;
  }
  const place = placed.filter(({ at }) => at < span.start).length;
  const heldUntil = placed[place - 1]?.end ?? 0;
  // A push is tied over the beat that it anticipates.
  const isTied = isPushed && first !== undefined && first.at === Math.ceil(span.start);
  const end = Math.max(heldUntil, isTied ? first.end : 0, span.start + (duty === 'on-the-change' ? 1 : 0.6));
  placed.splice(place, isTied ? 1 : 0, { stroke: 'x', at: span.start, end, span, harmony, isOpening: true });
}

/**
 * Fits a figure to the bar's chords: every new chord gets played, nothing sounds on N.C. or rings into
 * another chord, and an anticipation plays the chord to come.
 */
export function placeHits(
  scene: Scene, hits: readonly Hit[], duty: Duty, carriedIn: Carried | null,
): { placed: Placed[]; carried: Carried | null } {
  const { spans, swing, pulses, coming } = scene;
  const held = carriedIn && isSameHarmony(carriedIn.harmony, spans[0].harmony) ? carriedIn : null;
  const timed = hits
    .map((hit) => ({ ...hit, at: swung(hit.at, swing), end: swung(hit.end, swing) }))
    .filter(({ at }) => !held || (at > 0 && at > held.pulses - SLACK));

  const placed: Placed[] = [];
  timed.forEach((hit, index) => {
    const span = spanFor(scene, hit, timed[index + 1]?.at ?? pulses, duty);
    if (!span.harmony) return;
    const overhang = span === coming && hit.end > pulses - SLACK ? swung(hit.overhang ?? 0, swing) : 0;
    placed.push({ stroke: hit.stroke, at: hit.at, end: hit.end + overhang, span, harmony: span.harmony, isOpening: false });
  });

  for (const span of spans) {
    if (span.harmony && span.isChange && !(held && span === spans[0])) addMissing(placed, span, span.harmony, duty);
  }
  placed.forEach((hit, index) => {
    hit.end = Math.min(hit.end, hit.span.end, placed[index + 1]?.at ?? Infinity);
    if (hit.span === coming) hit.isOpening = coming.isChange && placed[index - 1]?.span !== coming;
  });

  const last = placed[placed.length - 1];
  const isCarried = last !== undefined && last.span === coming;
  return { placed, carried: isCarried ? { harmony: last.harmony, pulses: Math.max(0, last.end - pulses) } : null };
}
