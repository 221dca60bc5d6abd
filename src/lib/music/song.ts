import type { Key, KeyMode } from './key';
import type { Meter } from './meter';
import type { NoteName } from './pitch';

export const MIN_TEMPO = 40;
export const MAX_TEMPO = 300;
export const MAX_TITLE_LENGTH = 120;
export const MAX_MEASURES = 999;

export interface Chord {
  root: NoteName;
  /** An id from the chord table. */
  quality: string;
  bass: NoteName | null;
}

/**
 * One symbol in a measure. With no root it is N.C. (`noChord`), the previous chord over a new
 * `bass`, or a slash on which the previous chord goes on.
 */
export interface ChordSlot {
  /** From 1, in the meter's own unit. A change between beats is fractional: 2.5. */
  beat: number;
  root: NoteName | null;
  /** An id from the chord table; empty without a root. */
  quality: string;
  bass: NoteName | null;
  noChord: boolean;
  /** A quality that its author typed freely. It is shown as written and sounds as `quality`. */
  writtenQuality?: string;
}

export const SECTION_MARKS = ['A', 'B', 'C', 'D', 'intro', 'verse'] as const;
export type SectionMark = (typeof SECTION_MARKS)[number];

export interface Jump {
  from: 'D.C.' | 'D.S.';
  /** `al Coda`, `al Fine`, or the number of the ending to take. */
  to: 'coda' | 'fine' | 1 | 2 | 3;
}

/** A measure's index is its place in the song. A sign that is absent is left out, never false. */
export interface Measure {
  /** In beat order. Empty: the previous chord goes on, unless `repeatBar` is set. */
  chords: ChordSlot[];
  /** Small chords above the measure: transposed, never played. */
  alternates?: ChordSlot[];
  /** 1: repeat the previous bar. 2: this bar and the next, which is empty, repeat the previous two. */
  repeatBar?: 1 | 2;
  timeSigChange?: Meter;
  sectionMark?: SectionMark;
  repeatStart?: true;
  repeatEnd?: true;
  /** How many times in all the passage sounds, where that is written ("3x"). */
  repeatCount?: number;
  /** An ending bracket starts here. */
  ending?: number;
  doubleBarStart?: true;
  /** The closing barline where it is neither plain nor a repeat. */
  endBarline?: 'double' | 'final';
  segno?: true;
  /** Leave for the coda after this measure. */
  toCoda?: true;
  /** The coda starts here. */
  coda?: true;
  jump?: Jump;
  fine?: true;
  /** END: the last pass stops on this measure. */
  end?: true;
  fermata?: true;
  /** Free text, shown under the measure. "Break" silences the drums. */
  texts?: string[];
}

/** What a link carries and the Editor edits. */
export interface Chart {
  title: string;
  composer: string;
  styleId: string;
  /** The feel as its author named it ("Medium Blues"); absent where it is just the style's name. */
  styleLabel?: string;
  keyRoot: NoteName;
  keyMode: KeyMode;
  tempo: number;
  timeSig: Meter;
  measures: Measure[];
}

export interface Song extends Chart {
  id: string;
  isExercise: boolean;
  /** Milliseconds since 1970, as are all stored times. */
  createdAt: number;
  updatedAt: number;
}

export function keyOf({ keyRoot, keyMode }: Pick<Chart, 'keyRoot' | 'keyMode'>): Key {
  return { root: keyRoot, mode: keyMode };
}

export function clampTempo(tempo: number): number {
  return Math.min(MAX_TEMPO, Math.max(MIN_TEMPO, Math.round(tempo)));
}

/** The meter in force in each measure. */
export function metersOf({ timeSig, measures }: Pick<Chart, 'timeSig' | 'measures'>): Meter[] {
  let meter = timeSig;
  return measures.map((measure) => (meter = measure.timeSigChange ?? meter));
}
