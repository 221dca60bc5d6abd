import { mod12 } from '@/lib/music/pitch';
import type { Random } from '@/lib/music/random';
import type { ChordScale } from '../harmony/scale';

/** Where a walking line is and what it may use. */
export interface Walk {
  root: number;
  scale: ChordScale;
  lowest: number;
  highest: number;
  /** The key that it tends towards. */
  middle: number;
  isChromatic: boolean;
  random: Random;
}

type Approach = 'half-below' | 'half-above' | 'step-below' | 'step-above' | 'fifth';

/** Taken in turn from chorus to chorus, so that a change is not met the same way twice running. */
const APPROACHES: Approach[] = ['half-below', 'step-above', 'half-above', 'fifth', 'half-below', 'half-above', 'step-below'];
const SCALE_APPROACHES: Approach[] = ['step-below', 'step-above'];

/** By semitones between neighbouring notes: steps are best, then thirds, and a repeated note is worst. */
const LEAP_FLAWS = [7, 0.2, 0, 0.7, 0.9, 1.6, 4, 1.9, 4, 4, 6, 8, 3];

function leapFlaw(from: number, to: number): number {
  return LEAP_FLAWS[Math.abs(to - from)] ?? 12;
}

export function isInScale({ root, scale }: Pick<Walk, 'root' | 'scale'>, key: number): boolean {
  return scale.steps.includes(mod12(key - root));
}

function isChordTone({ root, scale }: Walk, key: number): boolean {
  const interval = mod12(key - root);
  return scale.tones.includes(interval) && (interval === 0 || interval > 2);
}

/** The next note of the scale above (1) or below (-1), or the half step where the scale leaves a gap. */
export function scaleStep(walk: Pick<Walk, 'root' | 'scale'>, key: number, direction: number): number {
  return key + direction * (isInScale(walk, key + direction) || !isInScale(walk, key + 2 * direction) ? 1 : 2);
}

/** The octave of the next chord's note that carries the line on in its direction, by about a step a note. */
export function chooseTarget(walk: Walk, from: number, pitchClass: number, notes: number, direction: number): number {
  const { lowest, highest, middle, random } = walk;
  const ideal = from + direction * notes * 1.6;
  let best = from;
  let bestFlaw = Infinity;
  for (let key = lowest + mod12(pitchClass - lowest); key <= highest; key += 12) {
    const isOutOfReach = Math.abs(key - from) > 5 + notes * 2;
    const flaw = Math.abs(key - ideal) + 0.6 * Math.abs(key - middle) + random() * 5 + (isOutOfReach ? 12 : 0);
    if (flaw < bestFlaw) [best, bestFlaw] = [key, flaw];
  }
  return best;
}

function approachKey(walk: Walk, approach: Approach, from: number, target: number): number {
  if (approach === 'fifth') return from > target ? target + 7 : target - 5;
  const direction = approach.endsWith('above') ? 1 : -1;
  return approach.startsWith('half') ? target + direction : scaleStep(walk, target, direction);
}

function chooseApproach(walk: Walk, from: number, target: number, notes: number, turn: number): number {
  let best = target - 1;
  let bestFlaw = Infinity;
  const approaches = walk.isChromatic ? APPROACHES : SCALE_APPROACHES;
  for (let tries = 0; tries < approaches.length && tries < bestFlaw; tries++) {
    const approach = approaches[(turn + tries) % approaches.length];
    const key = approachKey(walk, approach, from, target);
    if (key < walk.lowest || key > walk.highest || (approach === 'fifth' && !isChordTone(walk, key))) continue;
    // Within the scale there are too few ways in to refuse the note that the bar began on.
    const reach = notes === 1 ? leapFlaw(from, key) : key === from && walk.isChromatic ? 3 : 0;
    const flaw = tries + (reach > 2 ? reach + 2 : 0);
    if (flaw < bestFlaw) [best, bestFlaw] = [key, flaw];
  }
  return best;
}

/** One note on the way from `from` to `approach`, with `notesLeft` more to come between. */
function choosePassing(
  walk: Walk, before: number, from: number, approach: number, target: number, notesLeft: number,
): number {
  const ideal = from + (approach - from) / (notesLeft + 2);
  const isLeavingPassingTone = !isChordTone(walk, from);
  let best = from;
  let bestFlaw = Infinity;
  for (let key = Math.max(walk.lowest, from - 7); key <= Math.min(walk.highest, from + 12); key++) {
    const isTone = isChordTone(walk, key);
    const isStep = Math.abs(key - from) <= 2;
    const isChromaticRun = walk.isChromatic && notesLeft === 0
      && key - approach === approach - target && Math.abs(key - approach) === 1 && from !== approach;
    if (!isTone && !(isStep && (isChromaticRun || isInScale(walk, key)))) continue;
    const flaw = leapFlaw(from, key) + 0.25 * Math.abs(key - ideal) + walk.random() * 2.4
      + (isTone ? 0 : isLeavingPassingTone ? 1.5 : 0.4)
      + (isLeavingPassingTone && !isStep ? 3 : 0)
      + (key === before ? 3.8 : 0)
      + (key === target ? 1 : 0)
      + (key === approach ? 3 : 0)
      + (notesLeft > 0 ? 0 : leapFlaw(key, approach) + (isTone || Math.abs(key - approach) <= 2 ? 0 : 4));
    if (flaw < bestFlaw) [best, bestFlaw] = [key, flaw];
  }
  return best;
}

/** The notes between `from` and `target`; the last one leads into it. */
export function walkTo(walk: Walk, from: number, target: number, notes: number, turn: number): number[] {
  const approach = chooseApproach(walk, from, target, notes, turn);
  const line = [from];
  for (let notesLeft = notes - 2; notesLeft >= 0; notesLeft--) {
    line.push(choosePassing(walk, line[line.length - 2], line[line.length - 1], approach, target, notesLeft));
  }
  return [...line.slice(1), approach];
}

/** As `walkTo`, for a line in two: a long note must belong to the chord, and is most often its fifth. */
export function strideTo(walk: Walk, from: number, target: number, notes: number, turn: number): number[] {
  let best = from;
  let bestFlaw = Infinity;
  for (let key = Math.max(walk.lowest, from - 12); key <= Math.min(walk.highest, from + 12); key++) {
    if (!isChordTone(walk, key)) continue;
    const interval = mod12(key - walk.root);
    const flaw = 0.25 * (Math.abs(key - from) + Math.abs(target - key)) + walk.random() * 2
      + (interval === walk.scale.steps[4] ? 0 : interval === walk.scale.steps[2] ? 0.5 : 2)
      + (key === from || key === target ? 3 : 0);
    if (flaw < bestFlaw) [best, bestFlaw] = [key, flaw];
  }
  return notes === 1 ? [best] : [best, ...walkTo(walk, best, target, notes - 1, turn)];
}
