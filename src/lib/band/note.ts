import type { Part } from './sounds';

/** Times are in pulses (counts of the tempo) from the start of the note's bar, with swing and looseness applied. */
export interface Note {
  part: Part;
  /** A MIDI note; for drums, a General MIDI key. */
  key: number;
  /** 1 to 127. */
  velocity: number;
  /** Never negative: an anticipation belongs to the bar in which it is struck. */
  startPulse: number;
  /** May reach past the bar. Drums ring out whatever this says, except for a brush stir. */
  pulses: number;
  /** The same key is already held from the bar before: lengthen that note rather than strike again. */
  isTied?: true;
}
