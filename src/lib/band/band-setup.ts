import type { DrumGroup } from './drum-keys';
import type { Part } from './sounds';

export const DENSITIES = ['sparse', 'normal', 'busy'] as const;
export type Density = (typeof DENSITIES)[number];

export const REGISTERS = ['low', 'middle', 'high'] as const;
export type Register = (typeof REGISTERS)[number];

export interface PartSetup {
  /** Null is off, which only the layer may be. */
  soundId: string | null;
  /** 0 to 100. */
  volume: number;
  /** -100 (left) to 100 (right). */
  pan: number;
  /** -100 (dark) to 100 (bright). */
  tone: number;
  /** 0 (dry) to 100. */
  room: number;
  density: Density;
  /** Chord parts only. */
  register: Register;
}

/** Who plays and how they sound: a style's defaults under the musician's choices. */
export interface BandSetup {
  parts: Record<Part, PartSetup>;
  /** 0 to 100 each. */
  drumLevels: Record<DrumGroup, number>;
}

export const DEFAULT_VOLUME = 80;

export const DEFAULT_DRUM_LEVELS: BandSetup['drumLevels'] = {
  kick: DEFAULT_VOLUME,
  snare: DEFAULT_VOLUME,
  hiHat: DEFAULT_VOLUME,
  cymbals: DEFAULT_VOLUME,
  percussion: DEFAULT_VOLUME,
};

const STAGE: Record<Part, Pick<PartSetup, 'pan' | 'room'>> = {
  chords: { pan: -20, room: 35 },
  layer: { pan: 30, room: 45 },
  bass: { pan: 0, room: 10 },
  drums: { pan: 10, room: 25 },
};

/** The given sounds with every other control at its default. */
export function plainSetup(sounds: Record<Part, string | null>): BandSetup {
  const seat = (part: Part): PartSetup => (
    { soundId: sounds[part], volume: DEFAULT_VOLUME, tone: 0, density: 'normal', register: 'middle', ...STAGE[part] }
  );
  return {
    parts: { chords: seat('chords'), layer: seat('layer'), bass: seat('bass'), drums: seat('drums') },
    drumLevels: DEFAULT_DRUM_LEVELS,
  };
}
