import { transposeKey, transposeNote } from './key';
import { mod12 } from './pitch';
import { keyOf } from './song';
import type { Chart, ChordSlot } from './song';

export const HORNS = ['C', 'Eb', 'Bb', 'F', 'G'] as const;
export type Horn = (typeof HORNS)[number];

/** How far above the sounding pitch each horn's part is written. */
export const HORN_SEMITONES: Record<Horn, number> = { C: 0, Eb: 9, Bb: 2, F: 7, G: 5 };

/** The chart in another key; the very same chart where the shift is whole octaves. */
export function transposeChart<T extends Chart>(chart: T, semitones: number): T {
  if (mod12(semitones) === 0) return chart;
  const key = transposeKey(keyOf(chart), semitones);
  const move = (slot: ChordSlot): ChordSlot => ({
    ...slot,
    root: slot.root && transposeNote(slot.root, semitones, key),
    bass: slot.bass && transposeNote(slot.bass, semitones, key),
  });
  return {
    ...chart,
    keyRoot: key.root,
    measures: chart.measures.map((measure) => ({
      ...measure,
      chords: measure.chords.map(move),
      ...(measure.alternates && { alternates: measure.alternates.map(move) }),
    })),
  };
}
