import { useMemo } from 'react';
import type { ReactElement, RefObject } from 'react';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { PanGesture } from 'react-native-gesture-handler';

import { layOutRow } from '@/lib/formats/lead-sheet/row-layout';
import type { SheetStyle } from '@/lib/formats/lead-sheet/staff';

import { LONG_PRESS_MS, rangeBetween } from './grid-types';
import type { GridHandlers } from './grid-types';
import { ROW_MARGIN } from './measure-row';
import { rowTop } from './use-follow';
import type { List } from './use-follow';

interface Point {
  x: number;
  y: number;
}

/** The measure under a point of the grid, or the nearest in its row; none above the first row or below the last. */
function measureAt(list: List, sheet: SheetStyle, { x, y }: Point): number | undefined {
  const row = list.props.data?.find((_, index) => {
    const depth = y - rowTop(list, index);
    return depth >= 0 && depth < (list.getLayout(index)?.height ?? 0);
  });
  if (!row) return undefined;
  const { measures } = layOutRow(row, sheet);
  return (measures.find((placed) => x - ROW_MARGIN < placed.x + placed.width) ?? measures[measures.length - 1]).cell.index;
}

interface SweepTarget {
  list: RefObject<List | null>;
  sheet: SheetStyle;
  handlers: GridHandlers;
}

function sweepGesture({ list, sheet, handlers }: SweepTarget): PanGesture {
  let sweep: { anchor: number; head: number } | null = null;
  const measureUnder = (point: Point) => (list.current ? measureAt(list.current, sheet, point) : undefined);
  return Gesture.Pan()
    .withTestId('sweep')
    .runOnJS(true)
    .activateAfterLongPress(LONG_PRESS_MS)
    .onStart((point) => {
      const anchor = measureUnder(point);
      sweep = anchor === undefined ? null : { anchor, head: anchor };
      // On a phone this gesture cancels the touch of the measure's own button, whose timer may not have fired yet.
      if (sweep) handlers.onLongPressMeasure?.(sweep.anchor);
    })
    .onUpdate((point) => {
      const head = measureUnder(point);
      if (!sweep || head === undefined || head === sweep.head) return;
      sweep.head = head;
      handlers.onSweep?.(rangeBetween(sweep.anchor, head));
    })
    .onEnd(() => {
      if (sweep) handlers.onSweepEnd?.(rangeBetween(sweep.anchor, sweep.head));
    });
}

/** Takes a long press that goes on as a drag across measures. A drag that starts at once is left to the scroll view. */
export function SweepArea({ list, sheet, handlers, children }: SweepTarget & { children: ReactElement }): ReactElement {
  const gesture = useMemo(() => sweepGesture({ list, sheet, handlers }), [list, sheet, handlers]);
  return <GestureDetector gesture={gesture} touchAction="pan-y">{children}</GestureDetector>;
}
