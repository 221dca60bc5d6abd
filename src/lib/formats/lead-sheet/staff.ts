import { beatsInBar } from '@/lib/music/meter';
import { closingBarline, drawBarline, drawMeter, openingBarline } from './barlines';
import { descentOf, FIGURE_ASCENT, placeFigure } from './chord-figure';
import type { Notation } from './chord-figure';
import { lineUpChords, narrowestLine } from './chord-line';
import type { LinedChord, Room } from './chord-line';
import { joinDrawings, moveDrawing } from './drawing';
import type { Drawing, Ink } from './drawing';
import { MEASURES_PER_ROW } from './rows';
import type { Cell, Row } from './rows';
import { signBlock } from './sign-glyphs';

export interface SheetStyle extends Notation {
  width: number;
  /** The size of a chord's root; every other length follows from it. */
  size: number;
  /** Spare height, shared out above each row. */
  extraGap: number;
}

export interface PlacedMeasure {
  cell: Cell;
  x: number;
  width: number;
  /** Where its beats lie, clear of barlines and time signature. */
  room: Room;
  chords: LinedChord[];
}

/** The band between the barlines, with its top at 0. */
export interface Staff extends Drawing {
  height: number;
  measures: PlacedMeasure[];
}

/** Lengths are multiples of the size. */
export const STAFF_HEIGHT = 1.45;
const BASS_CLEARANCE = 0.12;
const LEFT_PADDING = 0.13;
const RIGHT_PADDING = 0.05;
/** Barlines stay in columns unless a measure's chords would shrink below this share of their size. */
const SHRINK_BEFORE_WIDENING = 0.85;
const WIDEST_IN_COLUMNS = 2.2;

/** Crowded measures take width from the others, which stay equal. */
function shareWidth(needs: number[], total: number, column: number): number[] {
  const needed = needs.reduce((sum, need) => sum + need, 0);
  if (needed >= total) return needs.map((need) => (need * total) / needed);
  let level = column;
  let left = total;
  [...needs].sort((a, b) => b - a).forEach((need, rank) => {
    if (need <= level) return;
    left -= need;
    level = Math.min(level, left / (needs.length - rank - 1));
  });
  return needs.map((need) => Math.max(need, level));
}

/** The two-bar sign straddles its barline where the row has both bars and the second is clear. */
function drawSimile({ cell, x, width, room }: PlacedMeasure, straddles: boolean, middle: number): Drawing {
  if (!cell.measure.repeatBar) return { runs: [], boxes: [] };
  const sign = signBlock(cell.measure.repeatBar === 1 ? 'simile' : 'doubleSimile', room.size, 'chord');
  const centre = straddles ? x + width : room.x + room.width / 2;
  return moveDrawing(sign, centre - sign.width / 2, middle + sign.height / 2);
}

/** A beat's slash is pale, or `Dm / F` would read as a chord over a bass note. */
function inkOf({ slot: { root, bass, noChord } }: LinedChord): Ink {
  return root || bass || noChord ? 'chord' : 'remark';
}

export function layOutStaff({ cells, indent }: Row, style: SheetStyle): Staff {
  const { size } = style;
  const descent = descentOf(cells.flatMap(({ measure }) => measure.chords));
  const height = Math.max(STAFF_HEIGHT, FIGURE_ASCENT + descent + BASS_CLEARANCE) * size;
  const baseline = (height + (FIGURE_ASCENT - descent - 0.04) * size) / 2;

  const frames = cells.map((cell, place) => {
    const opening = openingBarline(cell, cells[place - 1]);
    const closing = closingBarline(cell, cells[place + 1]);
    const meter = drawMeter(cell, size);
    const left = (opening.width + LEFT_PADDING) * size + meter.width;
    return { opening, closing, meter, left, right: (closing.width + RIGHT_PADDING) * size };
  });
  const column = style.width / MEASURES_PER_ROW;
  const needs = cells.map(({ measure }, place) => {
    const chords = Math.max(0.9, narrowestLine(measure.chords, style) * SHRINK_BEFORE_WIDENING) * size;
    return Math.min(WIDEST_IN_COLUMNS * column, frames[place].left + chords + frames[place].right);
  });
  const widths = shareWidth(needs, style.width - indent * column, column);

  let x = indent * column;
  const drawings: Drawing[] = [];
  const measures = cells.map((cell, place) => {
    const { opening, closing, meter, left, right } = frames[place];
    const width = widths[place];
    const room = { x: x + left, width: width - left - right, beats: beatsInBar(cell.meter), size };
    const chords = lineUpChords(cell.measure.repeatBar ? [] : cell.measure.chords, room, style);
    const placed = { cell, x, width, room, chords };
    const next = cells[place + 1];
    const straddles =
      cell.measure.repeatBar === 2 && closing.strokes.length === 1 && next?.measure.chords.length === 0 && !next.showsMeter;
    drawings.push(
      drawBarline(opening, x, 1, height, size),
      drawBarline(closing, x + width, -1, height, size),
      moveDrawing(meter, x + (opening.width + LEFT_PADDING / 2) * size, height / 2),
      drawSimile(placed, straddles, height / 2),
      { runs: chords.flatMap((chord) => placeFigure(chord.figure, { ...chord, baseline, ink: inkOf(chord) })), boxes: [] },
    );
    x += width;
    return placed;
  });
  return { ...joinDrawings(drawings), height, measures };
}
