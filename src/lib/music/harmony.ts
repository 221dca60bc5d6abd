import type { Chord, Measure } from './song';

export interface ChordChange {
  /** From 1, as in `ChordSlot`. */
  beat: number;
  /** Null is N.C. */
  chord: Chord | null;
}

/**
 * The chords of each written measure, with repeat-bar signs, slashes, new basses and empty measures
 * resolved in written order. Every measure has a change on beat 1.
 */
export function resolveHarmony(measures: readonly Measure[]): ChordChange[][] {
  const bars: ChordChange[][] = [];
  let current: Chord | null = null;
  measures.forEach((measure, index) => {
    const barsBack = measure.repeatBar ?? (measure.chords.length === 0 && measures[index - 1]?.repeatBar === 2 ? 2 : 0);
    const changes: ChordChange[] = barsBack ? (bars[index - barsBack] ?? [{ beat: 1, chord: null }]) : ownChanges(measure, current);
    current = changes[changes.length - 1].chord;
    bars.push(changes);
  });
  return bars;
}

function ownChanges({ chords }: Measure, previous: Chord | null): ChordChange[] {
  const changes: ChordChange[] = [];
  let chord = previous;
  for (const { beat, root, quality, bass, noChord } of chords) {
    if (noChord) chord = null;
    else if (root) chord = { root, quality, bass };
    else if (bass) chord = chord && { ...chord, bass };
    else continue;
    changes.push({ beat, chord });
  }
  return changes[0]?.beat === 1 ? changes : [{ beat: 1, chord: previous }, ...changes];
}
