import type { ChordSlot } from '@/lib/music/song';
import { chordFigure } from './chord-figure';
import type { Figure, Notation } from './chord-figure';
import { TYPEFACES } from './lettering';

export interface LinedChord {
  slot: ChordSlot;
  figure: Figure;
  x: number;
  width: number;
  size: number;
  squeeze: number;
}

export interface Room {
  x: number;
  width: number;
  beats: number;
  /** The size of chords that have all the room they want. */
  size: number;
}

const CHORD_GAP = 0.2;
/** Symbols narrow this much before their alterations are stacked. */
const GENTLE_SQUEEZE = 0.86;

function lineWidth(figures: Figure[]): number {
  return figures.reduce((sum, { width }) => sum + width, CHORD_GAP * Math.max(0, figures.length - 1));
}

/** The least width, at size 1, in which the chords keep their full height. */
export function narrowestLine(slots: readonly ChordSlot[], notation: Notation): number {
  return lineWidth(slots.map((slot) => chordFigure(slot, notation, true))) * TYPEFACES[notation.font].minSqueeze;
}

/** Puts each chord on its beat. Crowded ones move aside, then narrow, and only then shrink. */
export function lineUpChords(slots: readonly ChordSlot[], room: Room, notation: Notation): LinedChord[] {
  let figures = slots.map((slot) => chordFigure(slot, notation));
  if (lineWidth(figures) * room.size * GENTLE_SQUEEZE > room.width) {
    figures = slots.map((slot) => chordFigure(slot, notation, true));
  }
  const fit = Math.min(1, room.width / (lineWidth(figures) * room.size));
  const squeeze = Math.max(fit, TYPEFACES[notation.font].minSqueeze);
  const size = (room.size * fit) / squeeze;
  const gap = CHORD_GAP * room.size * fit;

  let earliest = room.x;
  let widthToCome = lineWidth(figures) * room.size * fit;
  return slots.map((slot, index) => {
    const width = figures[index].width * room.size * fit;
    const onBeat = room.x + ((slot.beat - 1) / room.beats) * (room.width + gap);
    const x = Math.max(earliest, Math.min(onBeat, room.x + room.width - widthToCome));
    earliest = x + width + gap;
    widthToCome -= width + gap;
    return { slot, figure: figures[index], x, width, size, squeeze };
  });
}
