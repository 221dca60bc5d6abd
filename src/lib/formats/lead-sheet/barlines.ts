import type { Box, Drawing } from './drawing';
import { setSign } from './lettering';
import type { Cell } from './rows';

/** A barline's strokes, from the measure's edge inwards. */
type Stroke = 'thin' | 'thick' | 'dots';

const STROKE_WIDTHS: Record<Stroke, number> = { thin: 0.04, thick: 0.11, dots: 0.13 };
const STROKE_GAP = 0.06;
const DOT_SPREAD = 0.17;
const REPEAT: Stroke[] = ['thick', 'thin', 'dots'];
const METER_SIZE = 0.92;
const METER_GAP = 0.11;
const METER_DIGIT_ZERO = 0xe080;

export interface Barline {
  strokes: Stroke[];
  /** At size 1. */
  width: number;
}

function barline(strokes: Stroke[]): Barline {
  return { strokes, width: strokes.reduce((sum, stroke) => sum + STROKE_WIDTHS[stroke] + STROKE_GAP, 0) };
}

/** Inside a row, a plain or double barline belongs to the measure before it. */
export function openingBarline({ measure, isSpare }: Cell, previous: Cell | undefined): Barline {
  if (measure.repeatStart) return barline(previous?.measure.repeatEnd ? REPEAT.slice(1) : REPEAT);
  if (previous || isSpare) return barline([]);
  return barline(measure.doubleBarStart || measure.sectionMark || measure.coda ? ['thin', 'thin'] : ['thin']);
}

export function closingBarline({ measure, isLast, endsSection, isSpare }: Cell, next: Cell | undefined): Barline {
  if (isSpare) return barline([]);
  if (measure.repeatEnd) return barline(REPEAT);
  if (measure.endBarline === 'final' || (isLast && !measure.endBarline)) return barline(['thick', 'thin']);
  if (next?.measure.repeatStart) return barline([]);
  return barline(measure.endBarline || endsSection || next?.measure.doubleBarStart ? ['thin', 'thin'] : ['thin']);
}

/** `inwards` is 1 at a measure's left edge and -1 at its right. */
export function drawBarline({ strokes }: Barline, edge: number, inwards: 1 | -1, height: number, size: number): Drawing {
  const ink = strokes.length === 1 ? 'barline' : 'chord';
  let offset = 0;
  const boxes = strokes.flatMap((stroke): Box[] => {
    const width = STROKE_WIDTHS[stroke] * size;
    const x = inwards === 1 ? edge + offset : edge - offset - width;
    offset += width + STROKE_GAP * size;
    if (stroke !== 'dots') return [{ x, y: 0, width, height, ink }];
    const dot = (side: number) => (height - width) / 2 + side * DOT_SPREAD * size;
    return [-1, 1].map((side) => ({ x, y: dot(side), width, height: width, radius: width / 2, ink }));
  });
  return { runs: [], boxes };
}

/** The time signature, with its left edge and its middle at the origin. */
export function drawMeter({ meter, showsMeter }: Cell, size: number): Drawing & { width: number } {
  if (!showsMeter) return { runs: [], boxes: [], width: 0 };
  const numbers = meter.split('/').map((number, line) => {
    const digits = number.replace(/\d/g, (digit) => String.fromCharCode(METER_DIGIT_ZERO + Number(digit)));
    return setSign(digits, { x: 0, y: (line - 0.5) * 0.54 * METER_SIZE * size, size: METER_SIZE * size, ink: 'sign' });
  });
  const widest = Math.max(...numbers.map(({ end }) => end));
  const runs = numbers.flatMap(({ runs: [run], end }) => ({ ...run, x: (widest - end) / 2 }));
  return { runs, boxes: [], width: widest + METER_GAP * size };
}
