import { DEFAULT_VOLUME } from '@/lib/band/band-setup';

/** The tempos at which each sound's trims are measured: a piano fades within a slow chord, and an organ does not. */
export const TRIM_TEMPOS = [40, 80, 160, 320];

/** The square law of MIDI volume, with no change at the default. */
export function levelGain(level: number): number {
  return (level / DEFAULT_VOLUME) ** 2;
}

export function velocityGain(velocity: number): number {
  return (velocity / 100) ** 1.6;
}

/** Reads between values that were measured at `TRIM_TEMPOS`. */
export function valueAtTempo(values: number[], tempo: number): number {
  const place = Math.max(0, Math.log2(tempo / TRIM_TEMPOS[0]));
  const below = Math.min(Math.floor(place), TRIM_TEMPOS.length - 2);
  return values[below] + (values[below + 1] - values[below]) * (place - below);
}

export function trimGain(trimsDb: number[] | undefined, tempo: number): number {
  return trimsDb ? 10 ** (valueAtTempo(trimsDb, tempo) / 20) : 1;
}
