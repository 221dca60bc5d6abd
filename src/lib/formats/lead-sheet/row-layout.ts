import type { Notation } from './chord-figure';
import { joinDrawings, moveDrawing } from './drawing';
import type { Drawing } from './drawing';
import { MEASURES_PER_ROW } from './rows';
import type { Row } from './rows';
import { layOutSignsAbove } from './signs-above';
import type { PlacedSection } from './signs-above';
import { layOutStaff } from './staff';
import type { PlacedMeasure, SheetStyle } from './staff';
import { layOutWordsBelow } from './words-below';

export interface RowLayout extends Drawing {
  height: number;
  staffTop: number;
  staffHeight: number;
  measures: PlacedMeasure[];
  sections: PlacedSection[];
}

/** Space over a row's highest sign, and over a row without signs, as multiples of the size. */
const ROW_GAP = 0.14;
const PLAIN_ROW_GAP = 0.3;

/** One row of the chart, for the screen and the page alike. It depends on no other row. */
export function layOutRow(row: Row, style: SheetStyle): RowLayout {
  const staff = layOutStaff(row, style);
  const above = layOutSignsAbove(staff.measures, style);
  const below = layOutWordsBelow(staff.measures, style);
  const staffTop = Math.round(Math.max(above.height + ROW_GAP * style.size, PLAIN_ROW_GAP * style.size));
  const drawings = [moveDrawing(joinDrawings([staff, above]), 0, staffTop), moveDrawing(below, 0, staffTop + staff.height)];
  return {
    ...joinDrawings(drawings),
    height: Math.ceil(staffTop + staff.height + below.height),
    staffTop,
    staffHeight: staff.height,
    measures: staff.measures,
    sections: above.sections.map((section) => ({ ...section, y: section.y + staffTop })),
  };
}

export interface Page {
  width: number;
  /** Null keeps the size from depending on the music, so that it holds still during editing. */
  height: number | null;
  /** The chart is not made smaller than this to fit the height. */
  minSize: number;
  maxSize: number;
}

const SIZE_PER_COLUMN = 0.39;
const STAFF_HEIGHTS = { roomy: 1.7, usual: 1.45 };
/** A chart that has to scroll shows about five rows at once. */
const SIZES_PER_SCREEN = 9;

/** The largest style in which the whole chart fits the page, or a comfortable one to scroll in. */
export function fitSheet(rows: readonly Row[], page: Page, notation: Notation): SheetStyle {
  const { width, height, minSize, maxSize } = page;
  const largest = Math.floor(Math.min(maxSize, (SIZE_PER_COLUMN * width) / MEASURES_PER_ROW));
  const styleAt = (size: number, staffHeight = STAFF_HEIGHTS.usual) => ({ ...notation, width, size, staffHeight });
  if (height === null) return styleAt(largest);

  if (rows.length * STAFF_HEIGHTS.usual * minSize < height) {
    const heightOf = (style: SheetStyle) => rows.reduce((sum, row) => sum + layOutRow(row, style).height, 0);
    const roomy = styleAt(largest, STAFF_HEIGHTS.roomy);
    if (heightOf(roomy) <= height) return roomy;
    for (let size = largest; size >= minSize; ) {
      const needed = heightOf(styleAt(size));
      if (needed <= height) return styleAt(size);
      size = Math.floor((size * height) / needed);
    }
  }
  return styleAt(Math.min(largest, Math.max(Math.floor(height / SIZES_PER_SCREEN), minSize)));
}
