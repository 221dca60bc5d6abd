/**
 * The chord players' strokes: `x` the chord, `X` accented, `o` soft, `u` a light upstroke on the top notes, `m` a muted
 * scratch, `b` the lowest note, `c` all but the lowest, `i` all but the highest, `8` the highest in octaves, and
 * `1` to `4` single notes from the bottom up, which ring on.
 */
import type { Random } from '@/lib/music/random';
import type { Seat } from '../harmony/voicing';
import type { Note } from '../note';
import type { Scene } from '../scene';
import { looseness, pulsesOf, velocityOf } from './touch';

const LEVELS: Record<string, number> = { X: 88, o: 58, u: 60, m: 44, b: 78, 8: 84, 1: 76 };
const USUAL_LEVEL = 72;
const SCRATCH_SECONDS = 0.045;
/** The hand leaves the keys this long before the next chord. */
const LIFT_SECONDS = 0.02;
const STRUM_SECONDS = 0.015;

export function isSingleNote(stroke: string): boolean {
  return stroke >= '1' && stroke <= '4';
}

export function keysStruck(stroke: string, voicing: readonly number[], { sound }: Seat): readonly number[] {
  const top = voicing.length - 1;
  if (stroke === 'b' || stroke === '1') return [voicing[0]];
  if (isSingleNote(stroke)) return [voicing[Math.max(Math.min(1, top), top - 4 + Number(stroke))]];
  switch (stroke) {
    case 'u': case 'm': return voicing.slice(-3);
    case 'c': return voicing.slice(1);
    case 'i': return voicing.slice(0, top);
    case '8': return sound.fretboard || voicing[top] + 12 > sound.range[1]
      ? [voicing[0], voicing[top]]
      : [voicing[top], voicing[top] + 12];
    default: return voicing;
  }
}

export interface Strike {
  stroke: string;
  keys: readonly number[];
  at: number;
  end: number;
}

/** Keys fall together, a little behind the beat. Strings sound one by one: down on the beats and up between them. */
export function strike(scene: Scene, seat: Seat, { stroke, keys, at, end }: Strike, random: Random, notes: Note[]): void {
  const isStrummed = seat.sound.fretboard !== undefined;
  const isUpstroke = isStrummed && (stroke === 'u' || (at * 2) % 1 === 0.5);
  const start = at + (isStrummed ? looseness(0.002, 0.002, scene, random) : looseness(0.01, 0.006, scene, random));
  const stringPulses = isStrummed ? pulsesOf(STRUM_SECONDS, scene) / Math.max(2, keys.length - 1) : 0;
  const length = stroke === 'm'
    ? Math.min(end - at, pulsesOf(SCRATCH_SECONDS, scene))
    : end - start - pulsesOf(LIFT_SECONDS, scene);
  const level = (LEVELS[stroke] ?? USUAL_LEVEL) * (seat.isLayer ? 0.85 : 1) * (0.96 + 0.08 * random());
  keys.forEach((key, voice) => {
    const delay = stringPulses * (isUpstroke ? keys.length - 1 - voice : voice);
    notes.push({
      part: seat.isLayer ? 'layer' : 'chords',
      key,
      // The top voice sings a little over the others.
      velocity: velocityOf(voice === keys.length - 1 ? level * 1.06 : level, scene, random),
      startPulse: start + delay,
      pulses: Math.max(length - delay, (end - at) / 3),
    });
  });
}
