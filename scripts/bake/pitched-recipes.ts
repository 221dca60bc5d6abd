import type { Sound, Technique } from '@/lib/band/sounds';

import type { LoopPlan } from './loop';

export interface PitchedRecipe {
  /** How much of each note to keep. */
  seconds: number;
  /** Null lets the note end, for instruments that die away within `seconds`. */
  loop: LoopPlan | null;
  releaseSeconds: number;
  /** The source's velocity for each layer, softest first. */
  velocities: number[];
  /** The loudness of one note's first half second at velocity 100, in decibels of full scale. */
  loudnessDb: number;
  /** How many partials tell its pitch. */
  partials: number;
  /** The note starts where it reaches this share of its peak. */
  onsetShare: number;
  /** Played this many semitones higher in the source. */
  transposition?: number;
  isLeftOnly?: boolean;
}

const RINGING: LoopPlan = { seconds: 0.7, decayDbPerSecond: [3, 6] };
const SUSTAINED: LoopPlan = { seconds: 1.6, decayDbPerSecond: [0, 0] };
const STRUCK = { loop: RINGING, velocities: [88], partials: 4, onsetShare: 0.3 };
const TWO_LAYERS = [62, 100];

const BY_TECHNIQUE: Partial<Record<Technique, PitchedRecipe>> = {
  keys: { ...STRUCK, seconds: 2.6, releaseSeconds: 0.2, loudnessDb: -24 },
  guitar: { ...STRUCK, seconds: 2.3, releaseSeconds: 0.12, loudnessDb: -25 },
  mallets: { ...STRUCK, seconds: 2.3, releaseSeconds: 0.45, loudnessDb: -24, partials: 1 },
  sustain: { ...STRUCK, seconds: 2.6, loop: SUSTAINED, releaseSeconds: 0.08, loudnessDb: -28, onsetShare: 0.1 },
  plucked: { ...STRUCK, seconds: 2.4, releaseSeconds: 0.09, loudnessDb: -19 },
  held: { ...STRUCK, seconds: 1.8, loop: { seconds: 0.8, decayDbPerSecond: [0, 2] }, releaseSeconds: 0.07, loudnessDb: -20 },
};

const PIANO = { seconds: 3.1, velocities: TWO_LAYERS, isLeftOnly: true };

const BY_SOUND: Record<string, Partial<PitchedRecipe>> = {
  'grand-piano': PIANO,
  'mellow-piano': PIANO,
  'bright-piano': PIANO,
  'fm-piano': { velocities: TWO_LAYERS },
  clavinet: { seconds: 1.8, releaseSeconds: 0.05 },
  vibraphone: { velocities: TWO_LAYERS },
  marimba: { loop: null },
  strings: { seconds: 3, releaseSeconds: 0.45, isLeftOnly: true },
  'warm-pad': { seconds: 3.4, releaseSeconds: 0.6 },
  'jazz-guitar': { velocities: TWO_LAYERS },
  'muted-guitar': { seconds: 1, loop: null, releaseSeconds: 0.07 },
  'fretless-bass': { velocities: TWO_LAYERS },
};

export function recipeOf({ id, technique }: Sound): PitchedRecipe {
  const base = BY_TECHNIQUE[technique];
  if (!base) throw new Error(`"${id}" is not a pitched sound`);
  return { ...base, ...BY_SOUND[id] };
}
