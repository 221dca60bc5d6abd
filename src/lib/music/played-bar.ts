import type { Key } from './key';
import type { Meter } from './meter';
import type { PitchClass } from './pitch';

/** A chord at sounding pitch, placed in its bar. Times are in pulses: counts of the tempo. */
export interface SoundingChord {
  startPulse: number;
  pulses: number;
  /** Null is N.C. */
  harmony: Harmony | null;
}

export interface Harmony {
  root: PitchClass;
  /** An id from the chord table. */
  quality: string;
  /** A written slash bass. */
  bass: PitchClass | null;
}

/** One bar of a performance: all that the band needs to play it. */
export interface PlayedBar {
  /** A count-in has no chords. The ending follows the last bar and holds the final chord. */
  kind: 'count-in' | 'form' | 'ending';
  /** Bars played before this one since the count-in. */
  serial: number;
  /** The written measure, from 0; the first one during a count-in, the last one in the ending. */
  measureIndex: number;
  /** From 0. */
  pass: number;
  passCount: number;
  /** From 0. */
  barInPass: number;
  barsInPass: number;
  /** Bars since the section began, from 0, and until it ends: 0 in its last bar. */
  barInSection: number;
  barsLeftInSection: number;
  /** Sections before this one in the pass. */
  sectionInPass: number;
  /** The section is marked B, or C as in an ABAC tune: Latin/Swing and its like change feel there. */
  isBridge: boolean;
  /** The chart says "Break": no drums. */
  isBreak: boolean;
  meter: Meter;
  tempo: number;
  /** Semitones from the written key, automatic key steps included. */
  transposition: number;
  /** The sounding key. */
  key: Key;
  /** They fill the bar without gaps. */
  chords: SoundingChord[];
}
