import type { Drawing, Ink, Run } from './drawing';
import { setText } from './lettering';
import type { ChordFont } from './lettering';
import { directionsOf } from './sign-names';
import { createSkyline } from './skyline';
import type { PlacedMeasure, SheetStyle } from './staff';

const DIRECTION_SIZE = 0.52;
const REMARK_SIZE = 0.46;
const LINE_HEIGHT = 1.08;
const ASCENT = 0.84;
const CLEARANCE = 0.05;
const WORD_MARGIN = 0.15;

/** Breaks at spaces, and inside a word only where it is wider than a line. */
function wrap(text: string, font: ChordFont, size: number, width: number): string[] {
  const widthOf = (piece: string) => setText(piece, font, { x: 0, y: 0, size, ink: 'remark' }).end;
  const pieces = text.split(/\s+/).flatMap((word) => (widthOf(word) > width ? [...word, ' '] : [word, ' ']));
  const lines = [''];
  let used = 0;
  for (const piece of pieces) {
    if (piece !== ' ' && used + widthOf(piece) > width) {
      lines.push('');
      used = 0;
    }
    lines[lines.length - 1] += piece;
    used += widthOf(piece);
  }
  return lines.map((line) => line.trim()).filter(Boolean);
}

/** Jumps and the author's remarks, with the staff's bottom at 0. */
export function layOutWordsBelow(measures: PlacedMeasure[], style: SheetStyle): Drawing & { height: number } {
  const skyline = createSkyline(CLEARANCE * style.size);
  const margin = WORD_MARGIN * style.size;
  const runs: Run[] = [];
  const write = (text: string, size: number, ink: Ink, leftFor: (width: number) => number) => {
    const lines = wrap(text, style.font, size, style.width - 2 * margin).map((line) =>
      setText(line, style.font, { x: 0, y: ASCENT * size, size, ink }),
    );
    const width = Math.max(0, ...lines.map(({ end }) => end));
    const x = Math.max(margin / 2, Math.min(leftFor(width), style.width - margin / 2 - width));
    const top = skyline.add(x - margin, width + 2 * margin, lines.length * LINE_HEIGHT * size);
    lines.forEach((line, number) => {
      runs.push(...line.runs.map((run) => ({ ...run, x: run.x + x, y: run.y + top + number * LINE_HEIGHT * size })));
    });
  };

  for (const { cell, x, width } of measures) {
    for (const text of directionsOf(cell.measure)) {
      write(text, DIRECTION_SIZE * style.size, 'sign', (textWidth) => x + width - textWidth);
    }
  }
  for (const { cell, x } of measures) {
    for (const text of cell.measure.texts ?? []) write(text, REMARK_SIZE * style.size, 'remark', () => x + margin);
  }
  return { runs, boxes: [], height: skyline.reach(0, style.width) };
}
