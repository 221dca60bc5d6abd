import type { Meter } from '@/lib/music/meter';
import { metersOf } from '@/lib/music/song';
import type { Chart, Measure } from '@/lib/music/song';

export const MEASURES_PER_ROW = 4;
/** Always the same object, so that an edit elsewhere does not redraw its row. */
const SPARE_MEASURE: Measure = { chords: [] };

/** A measure with all that its neighbours decide about its look. */
export interface Cell {
  index: number;
  measure: Measure;
  meter: Meter;
  showsMeter: boolean;
  isLast: boolean;
  /** The next measure opens a section, so a double barline comes between them. */
  endsSection: boolean;
  isUnderBracket: boolean;
  /** The open bar after the last one, where typing lengthens the song. */
  isSpare?: true;
}

export interface Row {
  /** Empty columns on the left, which put a later ending under the first. */
  indent: number;
  cells: Cell[];
}

function opensSection({ sectionMark, coda }: Measure): boolean {
  return Boolean(sectionMark || coda);
}

/** The last measure of the section that `start` lies in. */
export function sectionEnd(measures: readonly Measure[], start: number): number {
  let end = start;
  while (end + 1 < measures.length && !opensSection(measures[end + 1])) end++;
  return end;
}

/** A bracket runs to its repeat sign; a last ending, which has none, covers one measure. */
function bracketEnd(measures: readonly Measure[], start: number): number {
  for (let index = start; index < measures.length; index++) {
    const { ending, repeatStart, repeatEnd } = measures[index];
    if (index > start && (ending !== undefined || repeatStart || opensSection(measures[index]))) break;
    if (repeatEnd) return index;
  }
  return start;
}

function cellsOf(chart: Pick<Chart, 'timeSig' | 'measures'>): Cell[] {
  const { measures } = chart;
  const meters = metersOf(chart);
  let bracketedUntil = -1;
  return measures.map((measure, index) => {
    if (measure.ending !== undefined) bracketedUntil = bracketEnd(measures, index);
    const isLast = index === measures.length - 1;
    return {
      index,
      measure,
      meter: meters[index],
      showsMeter: meters[index] !== meters[index - 1],
      isLast,
      endsSection: !isLast && opensSection(measures[index + 1]),
      isUnderBracket: index <= bracketedUntil,
    };
  });
}

/** Sections shorter than a row run on, or a chart of many would be mostly gaps. */
function startsRow(measures: readonly Measure[], { index, measure }: Cell): boolean {
  const { coda, sectionMark } = measure;
  return Boolean(coda || (sectionMark && sectionEnd(measures, index) - index + 1 >= MEASURES_PER_ROW));
}

function spareCell(index: number, meter: Meter): Cell {
  const look = { showsMeter: index === 0, isLast: false, endsSection: false, isUnderBracket: false };
  return { ...look, index, measure: SPARE_MEASURE, meter, isSpare: true };
}

export function planRows(chart: Pick<Chart, 'timeSig' | 'measures'>, hasSpare = false): Row[] {
  const cells = cellsOf(chart);
  if (hasSpare) cells.push(spareCell(cells.length, cells[cells.length - 1]?.meter ?? chart.timeSig));
  const rows: Row[] = [];
  let row: Row | undefined;
  let firstEndingColumn = 0;
  for (const cell of cells) {
    if (!row || row.cells.length === MEASURES_PER_ROW || startsRow(chart.measures, cell)) {
      rows.push((row = { indent: 0, cells: [] }));
    }
    if (cell.measure.ending === 1) firstEndingColumn = row.cells.length;
    row.cells.push(cell);
    if (row.cells[0].measure.ending !== undefined && row.cells[0].measure.ending !== 1) {
      row.indent = firstEndingColumn + row.cells.length <= MEASURES_PER_ROW ? firstEndingColumn : 0;
    }
  }
  return rows;
}
