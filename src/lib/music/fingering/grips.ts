import type { Harmony } from '../played-bar';
import { chordTones } from './chord-tones';
import { familiarGrips } from './familiar-shapes';
import { gripOn, NECKS, positionOf } from './fretboards';
import type { Fretboard, Frets, Grip, Neck } from './fretboards';
import { fingeringOf } from './hand';
import { pitchMask, searchNeck } from './neck-search';
import type { Shape, Wanted } from './neck-search';

const MOST_GRIPS = 8;
const FRETS_IN_REGION = 3;
const GRIPS_IN_REGION = 2;
/** Placing fingers is the slow step, so only each region's most promising shapes get that far. */
const TRIALS_IN_REGION = 5;

const cache = new Map<string, Grip[]>();

/**
 * Grips along the neck, familiar ones first and then the easiest; never empty. A slash bass is the
 * lowest note where the neck allows, and is left to the bassist where it does not.
 */
export function gripsFor(fretboard: Fretboard, harmony: Harmony): Grip[] {
  const { root, quality } = harmony;
  const bass = harmony.bass === root ? null : harmony.bass;
  const id = `${fretboard} ${root} ${quality} ${bass}`;
  let grips = cache.get(id);
  if (!grips) {
    grips = findGrips(fretboard, { root, quality, bass });
    cache.set(id, grips);
  }
  return grips;
}

function findGrips(fretboard: Fretboard, harmony: Harmony): Grip[] {
  const neck = NECKS[fretboard];
  const grips = familiarGrips(fretboard, harmony);
  for (const wanted of voicingsToTry(fretboard, harmony)) {
    addEasiest(neck, searchNeck(neck, wanted), grips);
    if (grips.length > 1) return grips;
  }
  return grips.length > 0 || harmony.bass === null ? grips : gripsFor(fretboard, { ...harmony, bass: null });
}

/** From the fullest to the barest. Only a chord with three or more other defining tones may lose its root. */
function voicingsToTry(fretboard: Fretboard, { root, quality, bass }: Harmony): Wanted[] {
  const { defining, optional } = chordTones(quality);
  const above = (intervals: number[]): number => pitchMask(intervals.map((interval) => root + interval));
  const rootless = above(defining) | pitchMask(bass === null ? [] : [bass]);
  const rooted = rootless | above([0]);
  const allowed = rooted | above(optional);

  const voicings: Wanted[] = [{ required: rooted, allowed, bass: bass ?? (fretboard === 'guitar' ? root : null) }];
  if (defining.length >= 3) voicings.push({ required: rootless, allowed, bass });
  return voicings;
}

function regionOf(frets: Frets): number {
  return Math.floor(Math.max(0, positionOf(frets) - 1) / FRETS_IN_REGION);
}

/** One is the other with strings left out, or the same. */
function overlaps(a: Frets, b: Frets): boolean {
  const within = (part: Frets, whole: Frets): boolean => part.every((fret, string) => fret === null || fret === whole[string]);
  return within(a, b) || within(b, a);
}

function addEasiest(neck: Neck, shapes: Shape[], grips: Grip[]): void {
  const trials: number[] = [];
  const playable: { grip: Grip; cost: number }[] = [];
  for (const { frets, flaws } of shapes.sort((a, b) => a.flaws - b.flaws)) {
    const region = regionOf(frets);
    if (trials[region] === TRIALS_IN_REGION) continue;
    const fingering = fingeringOf(neck, frets);
    if (!fingering) continue;
    trials[region] = (trials[region] ?? 0) + 1;
    playable.push({ grip: gripOn(neck, frets, fingering.fingers), cost: flaws + fingering.effort });
  }
  for (const { grip } of playable.sort((a, b) => a.cost - b.cost)) {
    if (grips.length === MOST_GRIPS) return;
    const neighbours = grips.filter(({ frets }) => regionOf(frets) === regionOf(grip.frets));
    if (neighbours.length < GRIPS_IN_REGION && !grips.some(({ frets }) => overlaps(frets, grip.frets))) grips.push(grip);
  }
}
