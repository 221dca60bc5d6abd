import { DEFAULT_VOLUME } from '@/lib/band/band-setup';
import type { Part } from '@/lib/band/sounds';

/** A gain for each part, under the musician's own controls. */
export type Trims = Readonly<Record<Part, number>>;

export const NO_TRIMS: Trims = { chords: 1, layer: 1, bass: 1, drums: 1 };

/** The square law of MIDI volume, with no change at the default. */
export function levelGain(level: number): number {
  return (level / DEFAULT_VOLUME) ** 2;
}

export function velocityGain(velocity: number): number {
  return (velocity / 100) ** 1.6;
}
