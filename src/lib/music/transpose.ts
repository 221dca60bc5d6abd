import { qualityOf } from './chord-table';
import type { QualityFamily } from './chord-table';
import { keySignature, spellingIn, transposeKey, transposeNote } from './key';
import type { Key } from './key';
import { mod12, pitchClassOf, spellPitch } from './pitch';
import type { NoteName } from './pitch';
import { keyOf } from './song';
import type { Chart, ChordSlot } from './song';

export const HORNS = ['C', 'Eb', 'Bb', 'F', 'G'] as const;
export type Horn = (typeof HORNS)[number];

/** How far above the sounding pitch each horn's part is written. */
export const HORN_SEMITONES: Record<Horn, number> = { C: 0, Eb: 9, Bb: 2, F: 7, G: 5 };

/** The roots that charts in C and A minor write with a sharp: C♯°7 and F♯7, but D♭7 and G♭Δ7. */
const SHARP_ROOTS: Record<QualityFamily, readonly NoteName[]> = {
  major: [],
  dominant: ['F#'],
  altered: ['F#'],
  suspended: ['F#'],
  minor: ['F#', 'C#'],
  diminished: ['F#', 'C#', 'G#'],
};

/** Where the key has no signature to go by, the quality spells the root and the root spells the bass. */
export function transposeChord<T extends Pick<ChordSlot, 'root' | 'quality' | 'bass'>>(chord: T, semitones: number, targetKey: Key): T {
  if (mod12(semitones) === 0) return chord;
  const [root, bass] = [chord.root, chord.bass].map((note) => note && transposeNote(note, semitones, targetKey));
  if (!root || keySignature(targetKey) !== 0) return { ...chord, root, bass };
  const sharpRoot = SHARP_ROOTS[qualityOf(chord.quality).family].find((note) => pitchClassOf(note) === pitchClassOf(root));
  const ownKey: Key = { root: sharpRoot ?? spellPitch(pitchClassOf(root), 'flats'), mode: 'major' };
  return { ...chord, root: ownKey.root, bass: bass && spellPitch(pitchClassOf(bass), spellingIn(ownKey, pitchClassOf(bass))) };
}

/** The chart in another key; the very same chart where the shift is whole octaves. */
export function transposeChart<T extends Chart>(chart: T, semitones: number): T {
  if (mod12(semitones) === 0) return chart;
  const key = transposeKey(keyOf(chart), semitones);
  const move = (slot: ChordSlot): ChordSlot => transposeChord(slot, semitones, key);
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
