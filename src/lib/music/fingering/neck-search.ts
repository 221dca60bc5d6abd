import type { PitchClass } from '../pitch';
import { LAST_FRET } from './fretboards';
import type { Frets, Neck } from './fretboards';

/** Sets of pitch classes are bit masks, with C at bit 0. */
export interface Wanted {
  required: number;
  allowed: number;
  /** What the lowest note must be; null for any inversion. */
  bass: PitchClass | null;
}

export interface Shape {
  frets: Frets;
  /** What counts against it before any finger is placed. */
  flaws: number;
}

const FEWEST_STRINGS = 4;
/** Open strings belong to grips that stay within these frets. */
const OPEN_POSITION_FRETS = 5;
/** Below this MIDI note, neighbours closer than a third are mud. */
const CLEAR_REGISTER_KEY = 53;

export function pitchMask(pitches: readonly number[]): number {
  return pitches.reduce((mask, pitch) => mask | (1 << pitch % 12), 0);
}

function countBits(mask: number): number {
  let count = 0;
  for (let rest = mask; rest; rest &= rest - 1) count++;
  return count;
}

/**
 * Every strummable way to sound the notes within one hand's span. A strum may leave out strings at
 * either edge, and the one string that the finger on the bass note damps.
 */
export function searchNeck({ tuning, span }: Neck, { required, allowed, bass }: Wanted): Shape[] {
  const strings = tuning.length;
  const isReentrant = tuning[0] > tuning[1];
  const choices = tuning.map((open) => {
    const found: number[] = [];
    for (let fret = 0; fret <= LAST_FRET; fret++) if (allowed & (1 << (open + fret) % 12)) found.push(fret);
    return found;
  });
  const frets: Frets = tuning.map(() => null);
  const shapes: Shape[] = [];

  function visit(string: number, sounding: number, heard: number, low: number, high: number, hasOpen: boolean): void {
    const stringsLeft = strings - string;
    if (sounding + stringsLeft < FEWEST_STRINGS || countBits(required & ~heard) > stringsLeft) return;
    if (sounding >= FEWEST_STRINGS && frets[string - 1] !== null && (required & ~heard) === 0) {
      const flaws = flawsOf(tuning, frets, bass);
      if (flaws < Infinity) shapes.push({ frets: frets.slice(), flaws: flaws + countBits(allowed & ~heard) * 0.5 });
    }
    if (stringsLeft === 0) return;

    const options = choices[string];
    for (let index = 0; index < options.length; index++) {
      const fret = options[index];
      if (fret > low + span || (hasOpen && fret > OPEN_POSITION_FRETS)) break;
      if (fret === 0 ? high > OPEN_POSITION_FRETS : fret < high - span) continue;
      const pitch = (tuning[string] + fret) % 12;
      if (sounding === 0 && bass !== null && !isReentrant && pitch !== bass) continue;
      frets[string] = fret;
      const lowest = fret > 0 && fret < low ? fret : low;
      visit(string + 1, sounding + 1, heard | (1 << pitch), lowest, fret > high ? fret : high, hasOpen || fret === 0);
    }
    frets[string] = null;
    if (sounding === 0 || (sounding === 1 && frets[string - 1])) visit(string + 1, sounding, heard, low, high, hasOpen);
  }

  visit(0, 0, 0, LAST_FRET, 0, false);
  return shapes;
}

function flawsOf(tuning: readonly number[], frets: Frets, bass: PitchClass | null): number {
  let flaws = 0;
  let previous = 0;
  let lowest = Infinity;
  let highestFret = 0;
  let hasOpen = false;
  for (let string = 0; string < frets.length; string++) {
    const fret = frets[string];
    if (fret === null) {
      flaws += previous ? 0.7 : 0.5;
      continue;
    }
    const key = tuning[string] + fret;
    const step = Math.abs(key - previous);
    if (step === 0) flaws += tuning.length > FEWEST_STRINGS ? 1.5 : 0.2;
    else if (step < 3 && key < CLEAR_REGISTER_KEY) flaws += 3;
    else if (step === 1) flaws += 0.8;
    else if (step < 5 && previous < tuning[1] && tuning.length > FEWEST_STRINGS) flaws += 1;
    if (key < lowest) lowest = key;
    if (fret > highestFret) highestFret = fret;
    if (fret === 0) hasOpen = true;
    previous = key;
  }
  if (bass !== null && lowest % 12 !== bass) return Infinity;
  return flaws + highestFret * 0.25 + (hasOpen && highestFret > 3 ? (highestFret - 3) * 0.8 : 0);
}
