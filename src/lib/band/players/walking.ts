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
  /** The line leads to another chord, and not to a further tone of this one. */
  isChanging: boolean;
  random: Random;
}

type Approach = 'half-below' | 'half-above' | 'step-below' | 'step-above' | 'fifth';

/** Taken in turn from chorus to chorus, so that a change is not met the same way twice running. */
const APPROACHES: Approach[] = ['half-below', 'step-above', 'half-above', 'fifth', 'half-below', 'half-above', 'step-below'];
const SCALE_APPROACHES: Approach[] = ['step-below', 'step-above'];

/** By semitones between neighbouring notes: steps are best, then thirds, and a repeated note is worst. */
const LEAP_FLAWS = [7, 0.2, 0, 0.7, 0.9, 1.6, 4, 1.9, 4, 4, 6, 8, 3];

const AWKWARD_LEAP_FLAW = 4;
const MOST_SKETCHES = 3;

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

function isInReach(walk: Walk, from: number, key: number, notes: number): boolean {
  if (notes === 1) return leapFlaw(from, key) < AWKWARD_LEAP_FLAW || (Math.abs(key - from) === 6 && isChordTone(walk, key));
  // Within the scale there are too few ways in to refuse the note that the bar began on.
  return key !== from || !walk.isChromatic;
}

function chooseApproach(walk: Walk, from: number, target: number, notes: number, turn: number): number {
  const keys = (walk.isChromatic ? APPROACHES : SCALE_APPROACHES).flatMap((approach) => {
    const key = approachKey(walk, approach, from, target);
    // A major third can lead out of a minor chord, but inside one it is only wrong.
    const isWrongThird = !walk.isChanging && mod12(key - walk.root) === 4 && !isInScale(walk, key);
    const isFitting = approach === 'fifth' ? isChordTone(walk, key) : !isWrongThird;
    return isFitting && key >= walk.lowest && key <= walk.highest ? key : [];
  });
  const inReach = keys.filter((key) => isInReach(walk, from, key, notes));
  const ways = inReach.length > 0 ? inReach : keys;
  const inTurn = ways.filter((key, index) => key !== ways[(index + 1) % ways.length]);
  return inTurn[turn % inTurn.length] ?? ways[0] ?? target;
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

function sketchLine(walk: Walk, from: number, approach: number, target: number, notes: number): number[] {
  const line = [from];
  for (let notesLeft = notes - 2; notesLeft >= 0; notesLeft--) {
    line.push(choosePassing(walk, line[line.length - 2], line[line.length - 1], approach, target, notesLeft));
  }
  return [...line, approach];
}

/** Awkward leaps, leaps out of the scale, and returns to the note before last. */
function stumblesIn(walk: Walk, line: number[]): number {
  return line.filter((key, index) => index > 0 && (
    key === line[index - 2]
    || leapFlaw(line[index - 1], key) >= AWKWARD_LEAP_FLAW
    || (Math.abs(key - line[index - 1]) > 4 && !isInScale(walk, key))
  )).length;
}

/** The notes between `from` and `target`; the last one leads into it. */
export function walkTo(walk: Walk, from: number, target: number, notes: number, turn: number): number[] {
  const approach = chooseApproach(walk, from, target, notes, turn);
  if (notes === 1) return [approach];
  let best: number[] = [];
  let fewest = Infinity;
  for (let tries = 0; tries < MOST_SKETCHES && fewest > 0; tries++) {
    const line = sketchLine(walk, from, approach, target, notes);
    const stumbles = stumblesIn(walk, line);
    if (stumbles < fewest) [best, fewest] = [line, stumbles];
  }
  return best.slice(1);
}

/** A pedal point: the note at `from`, here or an octave away. */
export function pedalOn({ lowest, highest }: Walk, from: number, notes: number, turn: number): number[] {
  const octave = [from - 12, from + 12].find((key) => key >= lowest && key <= highest) ?? from;
  return Array.from({ length: notes }, (_, index) => (index >= turn % (notes + 1) ? octave : from));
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
