import type { Notation } from './chord-figure';
import { narrowestLine } from './chord-line';
import { layOutRow } from './row-layout';
import { MEASURES_PER_ROW } from './rows';
import type { Row } from './rows';
import { STAFF_HEIGHT } from './staff';
import type { SheetStyle } from './staff';

export interface Page {
  width: number;
  /** Null keeps the size from depending on the music, so that it holds still during editing. */
  height: number | null;
  /** The chart is not made smaller than this to fit the height. */
  minSize: number;
  maxSize: number;
}

/** The size as a share of a column's width: `usual` suits two chords to a bar. */
const COLUMN_SHARES = { usual: 0.39, sparse: 0.48 };
/** What barlines and breathing room add to a measure's chords, as a share of their width. */
const MEASURE_MARGIN = 1.25;
/** A chart that has to scroll shows at least four rows at once. */
const SIZES_PER_SCREEN = 8.8;
/** As a multiple of the smallest size. A tablet spends the rest of its room on more rows. */
const LARGEST_TO_SCROLL = 1.75;
const MAX_EXTRA_GAP = 0.45;

/** Larger than usual where all but the fullest tenth of the measures have room for it. */
function columnShareFor(rows: readonly Row[], notation: Notation): number {
  const widths = rows.flatMap(({ cells }) => cells.map(({ measure }) => narrowestLine(measure.chords, notation)));
  const full = widths.sort((a, b) => b - a)[Math.floor(widths.length / 10)] ?? 0;
  return Math.min(COLUMN_SHARES.sparse, Math.max(COLUMN_SHARES.usual, 1 / (full * MEASURE_MARGIN)));
}

/** The largest style in which the whole chart fits the page, or a comfortable one to scroll in. */
export function fitSheet(rows: readonly Row[], { width, height, minSize, maxSize }: Page, notation: Notation): SheetStyle {
  const sizeFor = (share: number) => Math.floor(Math.min(maxSize, (share * width) / MEASURES_PER_ROW));
  const styleAt = (size: number, extraGap = 0) => ({ ...notation, width, size, extraGap });
  const usual = sizeFor(COLUMN_SHARES.usual);
  if (height === null) return styleAt(usual);

  if (rows.length * STAFF_HEIGHT * minSize < height) {
    let size = sizeFor(columnShareFor(rows, notation));
    while (size >= minSize) {
      const style = styleAt(size);
      const needed = rows.reduce((sum, row) => sum + layOutRow(row, style).height, 0);
      if (needed <= height) return styleAt(size, Math.floor(Math.min(MAX_EXTRA_GAP * size, (height - needed) / rows.length)));
      size = Math.floor((size * height) / needed);
    }
  }
  const toScroll = Math.min(height / SIZES_PER_SCREEN, LARGEST_TO_SCROLL * minSize);
  return styleAt(Math.min(usual, Math.max(Math.floor(toScroll), minSize)));
}
