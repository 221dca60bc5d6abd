import { useEffect, useMemo, useState } from 'react';
import type { ReactElement, RefObject } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';

import { layOutRow } from '@/lib/formats/lead-sheet/row-layout';
import type { Row } from '@/lib/formats/lead-sheet/rows';
import type { SheetStyle } from '@/lib/formats/lead-sheet/staff';
import { createStore } from '@/lib/state/store';
import type { Store } from '@/lib/state/store';

import { LONG_PRESS_MS, rangeBetween } from './grid-types';
import type { GridHandlers } from './grid-types';
import { holdScrollingWhile } from './hold-scrolling';
import { ROW_MARGIN } from './measure-row';
import { rowTop } from './use-follow';
import type { List } from './use-follow';

interface Point {
  x: number;
  y: number;
}

/** The measure under a point of the grid, or the nearest in its row; none above the first row or below the last. */
function measureAt(list: List, rows: Row[], sheet: SheetStyle, { x, y }: Point): number | undefined {
  const row = rows.find((_, index) => {
    const depth = y - rowTop(list, index);
    return depth >= 0 && depth < (list.getLayout(index)?.height ?? 0);
  });
  if (!row) return undefined;
  const { measures } = layOutRow(row, sheet);
  return (measures.find((placed) => x - ROW_MARGIN < placed.x + placed.width) ?? measures[measures.length - 1]).cell.index;
}

interface SweepTarget {
  list: RefObject<List | null>;
  rows: Row[];
  sheet: SheetStyle;
  handlers: GridHandlers;
}

/** Where the finger came to rest, and the measure that it has reached. */
interface Sweep {
  anchor: number;
  head: number;
}

function sweepGesture(sweep: Store<Sweep | null>, { list, rows, sheet, handlers }: SweepTarget): PanGesture {
  const measureUnder = (point: Point) => (list.current ? measureAt(list.current, rows, sheet, point) : undefined);
  return Gesture.Pan()
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((point) => {
      const anchor = measureUnder(point);
      if (anchor === undefined) return;
      sweep.set({ anchor, head: anchor });
      // On a phone this gesture cancels the touch of the measure's own button, whose timer may not have fired yet.
      handlers.onLongPressMeasure?.(anchor);
    })
    .onUpdate((point) => {
      const [now, head] = [sweep.get(), measureUnder(point)];
      if (!now || head === undefined || head === now.head) return;
      sweep.set({ ...now, head });
      handlers.onSweep?.(rangeBetween(now.anchor, head));
    })
    .onEnd(() => {
      const last = sweep.get();
      sweep.set(null);
      if (last) handlers.onSweepEnd?.(rangeBetween(last.anchor, last.head));
    });
}

/** Takes a long press that goes on as a drag across measures. A drag that starts at once is left to the scroll view. */
export function SweepArea({ list, rows, sheet, handlers, children }: SweepTarget & { children: ReactElement }): ReactElement {
  const [sweep] = useState(() => createStore<Sweep | null>(null));
  const gesture = useMemo(() => sweepGesture(sweep, { list, rows, sheet, handlers }), [sweep, list, rows, sheet, handlers]);
  useEffect(() => holdScrollingWhile(() => sweep.get() !== null), [sweep]);
  return <GestureDetector gesture={gesture} touchAction="pan-y">{children}</GestureDetector>;
}
