import { useEffect, useRef, useState } from 'react';

import type { Row } from '@/lib/formats/lead-sheet/rows';
import type { SheetStyle } from '@/lib/formats/lead-sheet/staff';

import type { GridHandlers } from './grid-types';

export function hasSameFields<T extends object>(a: T, b: T): boolean {
  const names = Object.keys(a) as (keyof T)[];
  return names.length === Object.keys(b).length && names.every((name) => a[name] === b[name]);
}

export function hasSameItems<T extends object>(a: readonly T[], b: readonly T[]): boolean {
  return a.length === b.length && a.every((item, index) => hasSameFields(item, b[index]));
}

interface Plan {
  rows: Row[];
  sheet: SheetStyle;
}

interface SteadyPlan extends Plan {
  /** The first measure of each row. */
  rowStarts: number[];
}

function createPlanKeeper(): (plan: Plan) => SteadyPlan {
  let last: SteadyPlan | undefined;
  const keepRow = (row: Row, index: number) => {
    const known = last?.rows[index];
    return known?.indent === row.indent && hasSameItems(known.cells, row.cells) ? known : row;
  };
  return ({ rows, sheet }) => {
    const rowStarts = rows.map(({ cells }) => cells[0].index);
    last = {
      rows: rows.map(keepRow),
      sheet: last && hasSameFields(last.sheet, sheet) ? last.sheet : sheet,
      rowStarts: last && hasSameFields(last.rowStarts, rowStarts) ? last.rowStarts : rowStarts,
    };
    return last;
  };
}

/** A chart is planned afresh after every edit. What came out the same keeps its identity, and is not laid out again. */
export function useSteadyPlan(plan: Plan): SteadyPlan {
  const [keep] = useState(createPlanKeeper);
  return keep(plan);
}

/** Handlers that never change and call the latest props, so that new callbacks redraw no row. */
export function useSteadyHandlers(handlers: GridHandlers): GridHandlers {
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });
  const [steady] = useState<GridHandlers>(() => ({
    onPressMeasure: (measure) => latest.current.onPressMeasure?.(measure),
    onPressBeat: (measure, beat) => latest.current.onPressBeat?.(measure, beat),
    onLongPressMeasure: (measure) => latest.current.onLongPressMeasure?.(measure),
    onSweep: (range) => latest.current.onSweep?.(range),
    onSweepEnd: (range) => latest.current.onSweepEnd?.(range),
    onPressChord: (measure, place) => latest.current.onPressChord?.(measure, place),
    onPressSection: (measure) => latest.current.onPressSection?.(measure),
  }));
  return steady;
}
