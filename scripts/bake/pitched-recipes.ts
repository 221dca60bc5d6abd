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
  /** The loudness of one note's opening at velocity 100, in decibels of full scale. */
  loudnessDb: number;
  /** How many partials tell its pitch. */
  partials: number;
  /** A fundamental with less of their power is blurred by the body's ring or an amplifier's noise, and is replaced. */
  faintShare: number;
  /** Changes of pitch that are slower than this are faults. */
  driftSeconds: number;
  /** The most that a note may have fallen after a second. */
  fastestFallDb: number;
  /** The note starts `leadSeconds` before it reaches this share of its peak. */
  onsetShare: number;
  leadSeconds?: number;
  /** Taken from another bank of the source, or from this many semitones higher. */
  bank?: number;
  transposition?: number;
  lowCutHertz?: number;
  /** Changes everything above 1.5 kHz. */
  trebleDb?: number;
  /** After the attack nothing above this remains. */
  tailHertz?: number;
  hasPairedStrings?: boolean;
  isLeftOnly?: boolean;
}

const RINGING: LoopPlan = { seconds: 0.7, decayDbPerSecond: [3, 5] };
const steadyLoop = (seconds: number): LoopPlan => ({ seconds, decayDbPerSecond: [0, 0] });
const PLAIN = {
  loop: RINGING, velocities: [88], partials: 5, faintShare: 0.15, driftSeconds: 0.12, fastestFallDb: 18, onsetShare: 0.3,
};
const TWO_LAYERS = [62, 100];

const BY_TECHNIQUE: Partial<Record<Technique, PitchedRecipe>> = {
  keys: { ...PLAIN, seconds: 2.6, releaseSeconds: 0.13, loudnessDb: -24, driftSeconds: 0.4 },
  guitar: { ...PLAIN, seconds: 2.3, releaseSeconds: 0.08, loudnessDb: -25 },
  mallets: { ...PLAIN, seconds: 2.3, releaseSeconds: 0.3, loudnessDb: -24, partials: 1 },
  sustain: { ...PLAIN, seconds: 2.6, releaseSeconds: 0.05, loudnessDb: -28, driftSeconds: 0.8, loop: steadyLoop(1.6) },
  plucked: { ...PLAIN, seconds: 2.4, releaseSeconds: 0.06, loudnessDb: -19, driftSeconds: 0.25, fastestFallDb: 11 },
  held: { ...PLAIN, seconds: 1.8, releaseSeconds: 0.05, loudnessDb: -20, driftSeconds: 0.5, loop: steadyLoop(0.8) },
};

const PIANO = { seconds: 3.1, velocities: TWO_LAYERS, fastestFallDb: 22, isLeftOnly: true };
/** Their lowest drawbar sounds an octave under the note, in the bass player's register. */
const ORGAN = { lowCutHertz: 150, onsetShare: 0.15 };

const BY_SOUND: Record<string, Partial<PitchedRecipe>> = {
  'grand-piano': PIANO,
  'mellow-piano': PIANO,
  'bright-piano': PIANO,
  'tine-piano': { velocities: [76, 116], trebleDb: 5, fastestFallDb: 12 },
  'fm-piano': { velocities: TWO_LAYERS },
  'electric-grand': { fastestFallDb: 14 },
  clavinet: { seconds: 1.8, releaseSeconds: 0.035 },
  'drawbar-organ': { ...ORGAN, trebleDb: 4 },
  'percussive-organ': ORGAN,
  'rock-organ': ORGAN,
  vibraphone: { velocities: TWO_LAYERS, fastestFallDb: 9 },
  marimba: { loop: null, fastestFallDb: 45 },
  strings: { seconds: 3, releaseSeconds: 0.3, leadSeconds: 0.06, isLeftOnly: true },
  'warm-pad': { seconds: 3.2, releaseSeconds: 0.4, onsetShare: 0.55, leadSeconds: 0.14 },
  accordion: { leadSeconds: 0.02 },
  'twelve-string': { bank: 0, hasPairedStrings: true, driftSeconds: 1 },
  ukulele: { fastestFallDb: 22 },
  banjo: { partials: 6, driftSeconds: 0.05, fastestFallDb: 25 },
  'jazz-guitar': { velocities: TWO_LAYERS },
  'muted-guitar': { seconds: 1, loop: null, releaseSeconds: 0.05, driftSeconds: 0.03, faintShare: 1, fastestFallDb: 55 },
  'driven-guitar': { lowCutHertz: 140, driftSeconds: 0.08, faintShare: 1 },
  'upright-bass': { tailHertz: 700 },
  'fretless-bass': { velocities: TWO_LAYERS },
  'synth-bass': { loop: RINGING },
  // Its lowest drawbar must sound the written note.
  'organ-bass': { transposition: 12 },
};

export function recipeOf({ id, technique }: Sound): PitchedRecipe {
  const base = BY_TECHNIQUE[technique];
  if (!base) throw new Error(`"${id}" is not a pitched sound`);
  return { ...base, ...BY_SOUND[id] };
}
