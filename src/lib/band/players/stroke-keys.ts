/**
 * Which keys a chord player's stroke takes: `x` `X` `o` the whole chord, `u` and `m` its top notes, `b` the lowest,
 * `c` all but the lowest, and `1` to `4` single notes from the bottom up. A montuno has `8`, its
 * outer note in octaves, and `i`, the notes between. Below the chord lie `r` the root, `v` the alternate bass, `p` the
 * root and fifth, and `s` the root and sixth. On a guitar, `P` is a power chord and `g` the guide tones that it lacks;
 * anything else plays the whole chord for them.
 */
import { qualityOf } from '@/lib/music/chord-table';
import { chordTones } from '@/lib/music/fingering/chord-tones';
import type { Key } from '@/lib/music/key';
import { mod12 } from '@/lib/music/pitch';
import type { Harmony } from '@/lib/music/played-bar';
import { scaleOf } from '../harmony/scale';
import { lowestClearKey } from '../harmony/spacing';
import type { Seat } from '../harmony/voicing';

/** A chord under the player's hands. */
export interface Hold {
  seat: Seat;
  harmony: Harmony;
  key: Key;
  voicing: readonly number[];
}

const LEFT_HAND_BELOW_CENTRE = 18;

export function isBassNote(stroke: string): boolean {
  return stroke === 'r' || stroke === 'v';
}

/** These ring on under the strokes that follow. */
export function isSingleNote(stroke: string): boolean {
  return (stroke >= '1' && stroke <= '4') || isBassNote(stroke);
}

/** A layer, mallets and small grips have no bass register, and take such strokes from the chord itself. */
function reachesLow({ sound, isLayer, isOnTopStrings }: Seat): boolean {
  return !isLayer && !isOnTopStrings && (sound.fretboard ? sound.fretboard === 'guitar' : sound.technique !== 'mallets');
}

function hasPowerChords(seat: Seat): boolean {
  return seat.sound.fretboard === 'guitar' && reachesLow(seat);
}

function lowKey({ sound, centre }: Seat, pitchClass: number, intervalAbove: number): number {
  const lowest = Math.max(sound.range[0], centre - LEFT_HAND_BELOW_CENTRE, lowestClearKey(intervalAbove));
  return lowest + mod12(pitchClass - lowest);
}

/** An octave lower where it would rub against the chord that it rings under. */
function keyUnder(voicing: readonly number[], pitchClass: number, seat: Seat): number {
  const key = lowKey(seat, pitchClass, 12);
  return key > voicing[0] - 3 && key - 12 >= seat.sound.range[0] ? key - 12 : key;
}

function bassNote(stroke: string, { seat, harmony, key, voicing }: Hold): number {
  if (!reachesLow(seat)) return voicing[stroke === 'r' ? 0 : 1];
  const pitchClass = harmony.bass ?? harmony.root;
  const root = seat.sound.fretboard && mod12(voicing[0]) === pitchClass ? voicing[0] : keyUnder(voicing, pitchClass, seat);
  if (stroke === 'r' || pitchClass !== harmony.root) return root;
  const fifth = root + scaleOf(harmony, key).steps[4];
  return fifth - 12 >= seat.sound.range[0] ? fifth - 12 : fifth;
}

/** The boogie's sixth belongs to plain dominants and sixth chords; on any other the fifth stays. */
function lowPair(stroke: string, { seat, harmony, key, voicing }: Hold): readonly number[] {
  if (!reachesLow(seat)) return voicing.slice(1);
  const { steps, tones } = scaleOf(harmony, key);
  const hasSixth = steps[4] === 7 && steps[5] === 9 && (tones.includes(9) || qualityOf(harmony.quality).family === 'dominant');
  const interval = stroke === 's' && hasSixth ? 9 : steps[4];
  const root = lowKey(seat, harmony.root, steps[4]);
  return stroke === 'P' ? [root, root + interval, root + 12] : [root, root + interval];
}

/** The fewest neighbouring voices, two at least, that hold what a power chord lacks. */
function guideTones({ harmony, voicing }: Hold): readonly number[] {
  const tones = voicing.map((key) => mod12(key - harmony.root));
  const voices = chordTones(harmony.quality).defining.filter((tone) => tone !== 7).map((tone) => tones.lastIndexOf(mod12(tone)));
  const last = Math.max(1, ...voices);
  return voicing.slice(Math.max(0, Math.min(last - 1, ...voices)), last + 1);
}

/** A keyboard builds its montuno on the top voice, and a neck on the lowest string. */
function montuno(stroke: string, { seat: { sound }, voicing }: Hold): readonly number[] {
  if (sound.fretboard) {
    const hasOctave = sound.fretboard === 'guitar' && voicing[0] + 12 <= sound.range[1];
    if (stroke === 'i') return voicing.slice(1);
    return hasOctave ? [voicing[0], voicing[0] + 12] : [Math.min(...voicing), Math.max(...voicing)];
  }
  const top = voicing[voicing.length - 1];
  const thumb = top + 12 <= sound.range[1] ? top : top - 12;
  if (stroke === '8') return sound.technique === 'keys' ? [thumb - 12, thumb, thumb + 12] : [thumb, thumb + 12];
  const between = new Set(voicing.map((key) => thumb + mod12(key - thumb)));
  return [...between].filter((key) => key !== thumb).sort((a, b) => a - b);
}

/** The whole chord, for a stroke that has to state it alone. A montuno fills in its octaves and keeps its register. */
export function completed(stroke: string, hold: Hold): readonly number[] {
  if ((stroke !== '8' && stroke !== 'i') || hold.seat.sound.fretboard) return hold.voicing;
  return [...montuno('8', hold), ...montuno('i', hold)].sort((a, b) => a - b);
}

export function keysStruck(stroke: string, hold: Hold): readonly number[] {
  const { voicing } = hold;
  const top = voicing.length - 1;
  switch (stroke) {
    case 'b': case '1': return [voicing[0]];
    case '2': case '3': case '4': return [voicing[Math.max(Math.min(1, top), top - 4 + Number(stroke))]];
    case 'u': case 'm': return voicing.slice(-3);
    case 'c': return voicing.slice(1);
    case '8': case 'i': return montuno(stroke, hold);
    case 'r': case 'v': return [bassNote(stroke, hold)];
    case 'p': case 's': return lowPair(stroke, hold);
    case 'P': return hasPowerChords(hold.seat) ? lowPair(stroke, hold) : voicing;
    case 'g': return hasPowerChords(hold.seat) ? guideTones(hold) : voicing;
    default: return voicing;
  }
}
