import { mod12 } from './pitch';
import { seededRandom, shuffled } from './random';
import { MAX_TEMPO } from './song';

export const KEY_CHANGES = ['none', 'half-up', 'half-down', 'fourth-up', 'random'] as const;
export type KeyChange = (typeof KEY_CHANGES)[number];

/** How the tempo and the key move by themselves from pass to pass. */
export interface PracticeSteps {
  /** BPM added at each step; 0 is off. */
  tempoStep: number;
  /** Passes between steps. */
  tempoEvery: number;
  tempoMax: number;
  keyChange: KeyChange;
  keyEvery: number;
}

export const NO_STEPS: PracticeSteps = { tempoStep: 0, tempoEvery: 1, tempoMax: MAX_TEMPO, keyChange: 'none', keyEvery: 1 };

const KEY_STEP_SEMITONES = { 'half-up': 1, 'half-down': -1, 'fourth-up': 5 };
const OTHER_KEYS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];

export function steppedTempo(steps: PracticeSteps, tempo: number, passesDone: number): number {
  if (passesDone % steps.tempoEvery !== 0) return tempo;
  return Math.max(tempo, Math.min(tempo + steps.tempoStep, steps.tempoMax, MAX_TEMPO));
}

export function steppedTransposition(steps: PracticeSteps & { seed: number }, semitones: number, passesDone: number): number {
  if (steps.keyChange === 'none' || passesDone % steps.keyEvery !== 0) return semitones;
  if (steps.keyChange !== 'random') return mod12(semitones + KEY_STEP_SEMITONES[steps.keyChange]);
  // Going round one shuffled circle means that any twelve keys in a row all differ.
  const circle = [0, ...shuffled(seededRandom(steps.seed), OTHER_KEYS)];
  return circle[(circle.indexOf(mod12(semitones)) + 1) % circle.length];
}
