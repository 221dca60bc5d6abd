import { joinDrawings, moveDrawing } from './drawing';
import type { Drawing } from './drawing';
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

/**
 * One row of the chart, for the screen and the page alike. It depends on no other row.
 * `headroom` keeps at least so many sizes free above the staff.
 */
export function layOutRow(row: Row, style: SheetStyle, headroom = PLAIN_ROW_GAP): RowLayout {
  const staff = layOutStaff(row, style);
  const above = layOutSignsAbove(staff.measures, style);
  const below = layOutWordsBelow(staff.measures, style);
  const staffTop = Math.round(Math.max(above.height + ROW_GAP * style.size, headroom * style.size)) + style.extraGap;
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
