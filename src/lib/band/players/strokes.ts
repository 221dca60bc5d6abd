import type { Random } from '@/lib/music/random';
import type { Seat } from '../harmony/voicing';
import type { Note } from '../note';
import type { Scene } from '../scene';
import { looseness, pulsesOf, velocityOf } from './touch';

/** By stroke; `stroke-keys.ts` says what each one is. */
const LEVELS: Record<string, number> = { X: 88, P: 88, 8: 84, b: 78, r: 80, v: 78, s: 78, 1: 76, g: 76, u: 60, o: 58, m: 44 };
const USUAL_LEVEL = 72;
const SCRATCH_SECONDS = 0.045;
/** The hand leaves the keys this long before the next chord. */
const LIFT_SECONDS = 0.02;
const STRUM_SECONDS = 0.015;

export interface Strike {
  stroke: string;
  keys: readonly number[];
  at: number;
  /** One for each key. */
  ends: readonly number[];
}

/** Keys fall together, a little behind the beat. Strings sound one by one: down on the beats and up between them. */
export function strike(scene: Scene, seat: Seat, { stroke, keys, at, ends }: Strike, random: Random, notes: Note[]): void {
  const isStrummed = seat.sound.fretboard !== undefined;
  const isUpstroke = isStrummed && (stroke === 'u' || (at * 2) % 1 === 0.5);
  const start = at + (isStrummed ? looseness(0.002, 0.002, scene, random) : looseness(0.01, 0.006, scene, random));
  const stringPulses = isStrummed ? pulsesOf(STRUM_SECONDS, scene) / Math.max(2, keys.length - 1) : 0;
  const level = (LEVELS[stroke] ?? USUAL_LEVEL) * (seat.isLayer ? 0.85 : 1) * (0.96 + 0.08 * random());
  keys.forEach((key, voice) => {
    const end = ends[voice];
    const length = stroke === 'm'
      ? Math.min(end - at, pulsesOf(SCRATCH_SECONDS, scene))
      : end - start - pulsesOf(LIFT_SECONDS, scene);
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
