import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/metrics';
import { usePreference } from '@/features/preferences/store';
import { useColors } from '@/hooks/use-colors';
import { fitSheet } from '@/lib/formats/lead-sheet/fit-sheet';
import { planRows } from '@/lib/formats/lead-sheet/rows';
import type { Cell } from '@/lib/formats/lead-sheet/rows';
import type { Key } from '@/lib/music/key';
import type { Chart } from '@/lib/music/song';
import { createStore } from '@/lib/state/store';

import type { GridCursor, GridHandlers, MeasureRange, PlayingMeasure } from './grid-types';
import { renderRow, RowPropsContext } from './listed-row';
import type { MeasureMarks } from './measure-cell';
import { ROW_MARGIN } from './measure-row';
import { SweepArea } from './sweep-area';
import { reveal, useFollow } from './use-follow';
import type { List } from './use-follow';
import { useSteadyHandlers, useSteadyPlan } from './use-steady';

const NOTHING_PLAYING = createStore<number | null>(null);
const READING_SIZES = { minSize: 26, maxSize: 76 };
const EDITING_SIZES = { minSize: 26, maxSize: 40 };
const PAPER_PADDING = { paddingTop: SPACE.xs, paddingBottom: SPACE.md };
/** The list measures after each batch of rows; its default of two makes five passes of a 32-bar chart. */
const LARGE_BATCHES = { initialDrawBatchSize: 16 };
const NO_ANCHORING = { disabled: true };

interface MeasureGridProps extends GridHandlers {
  /** As it is to be shown: already transposed. */
  chart: Pick<Chart, 'timeSig' | 'measures'>;
  /** Shows numbers in this key in place of letters. */
  numberKey?: Key;
  /** Sizes the chords so that the whole chart shows in this height, where it can. Without it the size holds still. */
  fitHeight?: number;
  /** Adds an open bar after the last one. */
  hasSpareMeasure?: boolean;
  cursor?: GridCursor | null;
  selection?: MeasureRange | null;
  loop?: MeasureRange | null;
  /** By measure. */
  errors?: Readonly<Record<number, string | undefined>>;
  playing?: PlayingMeasure;
  /** Stops following the band, so that no row moves from under a finger. */
  isHeldStill?: boolean;
  /** Scrolled into view, unless the grid is following the band. */
  inView?: MeasureRange | null;
  footer?: ReactElement;
}

function holds(range: MeasureRange | null | undefined, index: number): boolean {
  return Boolean(range && range.start <= index && index <= range.end);
}

/** The chart on its sheet of paper, for reading and for editing. It fills its parent and scrolls. */
export function MeasureGrid(props: MeasureGridProps): ReactElement {
  const { chart, numberKey, fitHeight, hasSpareMeasure, cursor, selection, loop, errors, inView } = props;
  const { playing = NOTHING_PLAYING } = props;
  const chordFont = usePreference('chordFont');
  const { card } = useColors();
  const window = useWindowDimensions();
  // Until it is measured, the grid takes itself to span the screen, which spares the Chart a second drawing.
  const [width, setWidth] = useState(window.width - 2 * SPACE.sm);
  const [viewHeight, setViewHeight] = useState(window.height);
  const [isLoaded, setIsLoaded] = useState(false);
  const list = useRef<List>(null);
  const handlers = useSteadyHandlers(props);
  const onScroll = useFollow(list, props.isHeldStill ? NOTHING_PLAYING : playing, viewHeight);

  const plannedRows = planRows(chart, hasSpareMeasure);
  const room =
    fitHeight === undefined
      ? { ...EDITING_SIZES, height: null }
      : { ...READING_SIZES, height: fitHeight - PAPER_PADDING.paddingTop - PAPER_PADDING.paddingBottom };
  const fitted = fitSheet(plannedRows, { ...room, width: width - 2 * ROW_MARGIN }, { font: chordFont, numberKey });
  const { rows, sheet, rowStarts } = useSteadyPlan({ rows: plannedRows, sheet: fitted });

  const { start, end } = inView ?? {};
  useEffect(() => {
    if (!isLoaded || start === undefined || end === undefined || playing.get() !== null) return;
    // By the next frame the list has measured a row that the edit made taller.
    const frame = requestAnimationFrame(() => list.current && reveal(list.current, { start, end }, viewHeight));
    return () => cancelAnimationFrame(frame);
  }, [isLoaded, start, end, playing, viewHeight, chart, cursor?.isAlternate]);

  const marksOf = ({ index }: Cell): MeasureMarks => ({
    isSelected: holds(selection, index),
    isLooped: holds(loop, index),
    cursor: cursor?.measure === index ? cursor : undefined,
    error: errors?.[index],
  });
  const buttons = { hasChordButtons: Boolean(props.onPressChord), hasSectionButtons: Boolean(props.onPressSection) };
  const rowPropsAt = (index: number) => {
    const row = rows[index];
    if (!row) return undefined;
    const marks = row.cells.map(marksOf);
    return { row, sheet, marks, playing, handlers, ...buttons, hasAlternateCursor: marks.some((mark) => mark.cursor?.isAlternate) };
  };

  const paper = (
    <View
      collapsable={false}
      testID="measure-grid"
      style={[styles.paper, { backgroundColor: card }]}
      onLayout={({ nativeEvent: { layout } }) => {
        setWidth(Math.floor(layout.width));
        setViewHeight(Math.floor(layout.height));
      }}>
      <RowPropsContext value={rowPropsAt}>
        <FlashList
          ref={list}
          data={rowStarts}
          renderItem={renderRow}
          ListFooterComponent={props.footer}
          contentContainerStyle={PAPER_PADDING}
          maintainVisibleContentPosition={NO_ANCHORING}
          overrideProps={LARGE_BATCHES}
          keyboardShouldPersistTaps="handled"
          onLoad={() => setIsLoaded(true)}
          onScroll={onScroll}
        />
      </RowPropsContext>
    </View>
  );
  if (!props.onSweep) return paper;
  return <SweepArea list={list} rows={rows} sheet={sheet} handlers={handlers}>{paper}</SweepArea>;
}

const styles = StyleSheet.create({
  paper: { flex: 1, borderRadius: RADIUS.input, overflow: 'hidden' },
});
