import type { Hit } from './pattern';
import { swung } from './swing';
import type { Swing } from './swing';

/** Nobody strikes faster than this for long. */
const FASTEST_STROKE_SECONDS = 0.075;
const PICKUPS_IN_BAR = 2;

/** Leaves out the inner sixteenths and triplets that the tempo is too fast for. */
export function playableAt(tempo: number, hits: readonly Hit[]): readonly Hit[] {
  const shortest = (FASTEST_STROKE_SECONDS * tempo) / 60;
  if (shortest <= 1 / 4) return hits;
  return hits.filter(({ at }) => {
    const twelfths = Math.round(at * 12) % 12;
    return twelfths % 6 !== 3 && (twelfths !== 4 || shortest <= 1 / 3);
  });
}

/** A compound beat has room for three of a running four. */
export function threeToTheBeat(hits: readonly Hit[]): Hit[] {
  return hits.filter(({ at }, index) => at % 1 !== 0.75 || hits[index - 1]?.at !== at - 0.25);
}

/** About half the strokes. One that was held up to a stroke left out holds on through it. */
export function thinned(hits: readonly Hit[], barPulses: number): Hit[] {
  const gap = hits.length > 4 ? 1.5 : hits.length > 2 ? 2 : barPulses;
  const kept: Hit[] = [];
  for (const hit of hits) {
    const last = kept[kept.length - 1];
    const rest = last ? hit.at - last.at : Infinity;
    if (rest >= gap && (hits.length <= 4 || hit.at % 1 === 0 || rest >= 2)) kept.push({ ...hit });
    else if (last.end >= hit.at && last.overhang === undefined) last.end = hit.end;
  }
  return kept;
}

/** The last eighth of a long gap, or its last triplet where it ends on one; the middle of a short gap. */
function pickupIn(from: number, to: number): number {
  if (to - from < 1) return (from + to) / 2;
  return (to * 4) % 1 === 0 ? Math.ceil(to * 2 - 1) / 2 : Math.round(to * 3 - 1) / 3;
}

/** Adds a pickup to the ends of the longest gaps. */
export function thickened(
  hits: readonly Hit[], stroke: string, { pulses, tempo, swing }: { pulses: number; tempo: number; swing: Swing },
): Hit[] {
  const gaps = hits.length === 0 ? [{ from: 0, to: pulses }] : hits.flatMap(({ at, overhang }, index) => (
    overhang === undefined ? [{ from: at, to: hits[index + 1]?.at ?? pulses }] : []
  ));
  if (hits[0]?.at >= 1) gaps.push({ from: 0, to: hits[0].at });
  const lengthOf = ({ from, to }: { from: number; to: number }): number => Math.round((to - from) * 12);
  const pickups = gaps
    .sort((a, b) => lengthOf(b) - lengthOf(a) || b.from - a.from)
    .map(({ from, to }) => ({ stroke, at: pickupIn(from, to), end: to }))
    .filter(({ at, end }) => ((swung(end, swing) - swung(at, swing)) * 60) / tempo >= FASTEST_STROKE_SECONDS && isOnGrid(at))
    .slice(0, PICKUPS_IN_BAR);
  return [...hits, ...pickups].sort((a, b) => a.at - b.at);
}

/** Sixteenths, triplets, and the half-triplet before a beat. */
function isOnGrid(pulse: number): boolean {
  const twelfths = (pulse * 12) % 12;
  return [0, 3, 4, 6, 8, 9, 10].some((step) => Math.abs(twelfths - step) < 0.01);
}
