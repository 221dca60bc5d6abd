import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/metrics';
import { layOutRow } from '@/lib/formats/lead-sheet/row-layout';
import type { Row } from '@/lib/formats/lead-sheet/rows';
import { sectionName } from '@/lib/formats/lead-sheet/sign-names';
import type { SheetStyle } from '@/lib/formats/lead-sheet/staff';
import { chordText } from '@/lib/music/chord-symbol';

import { DrawingView } from './drawing-view';
import type { GridHandlers, PlayingMeasure } from './grid-types';
import { MeasureCell } from './measure-cell';
import type { MeasureMarks } from './measure-cell';

/** The paper beside the outer barlines. */
export const ROW_MARGIN = SPACE.sm;

interface MeasureRowProps {
  row: Row;
  sheet: SheetStyle;
  /** One for each measure of the row. */
  marks: MeasureMarks[];
  hasChordButtons: boolean;
  hasSectionButtons: boolean;
  playing: PlayingMeasure;
  handlers: GridHandlers;
}

function RowContent(props: MeasureRowProps): ReactElement {
  const { row, sheet, marks, hasChordButtons, hasSectionButtons, playing, handlers } = props;
  const layout = layOutRow(row, sheet);
  const chordButtons = layout.measures.flatMap(({ cell, chords }) =>
    chords.map((chord, place) => ({ ...chord, measure: cell.index, place })),
  );
  return (
    <View testID="measure-row" style={[styles.row, { height: layout.height }]}>
      {layout.measures.map((placed, place) => (
        <MeasureCell key={place} {...{ placed, layout, playing, handlers }} numberKey={sheet.numberKey} {...marks[place]} />
      ))}
      <DrawingView drawing={layout} width={sheet.width} height={layout.height} />
      {hasChordButtons &&
        chordButtons.filter(({ slot }) => slot.root).map(({ slot, x, width, measure, place }) => (
          <Touchable
            key={`${measure} ${place}`}
            label={`Look up ${chordText(slot, sheet.numberKey)}`}
            onPress={() => handlers.onPressChord?.(measure, place)}
            onLongPress={() => handlers.onLongPressMeasure?.(measure)}
            style={[styles.button, { left: x, width, minWidth: width, top: layout.staffTop, height: layout.staffHeight }]}
          />
        ))}
      {hasSectionButtons &&
        layout.sections.map(({ mark, measureIndex, x, y, width, height }) => (
          <Touchable
            key={measureIndex}
            label={`Loop section ${sectionName(mark)} from measure ${measureIndex + 1}`}
            onPress={() => handlers.onPressSection?.(measureIndex)}
            onLongPress={() => handlers.onLongPressMeasure?.(measureIndex)}
            style={[styles.button, { left: x - ROW_MARGIN, width: width + 2 * ROW_MARGIN, top: y + (height - TOUCH_SIZE) / 2 }]}
          />
        ))}
    </View>
  );
}

/** Rows are planned afresh after every edit, so they are compared by content: only a changed one is drawn again. */
export const MeasureRow = memo(
  RowContent,
  (before, after) => before.playing === after.playing && JSON.stringify(before) === JSON.stringify(after),
);

const styles = StyleSheet.create({
  row: { marginHorizontal: ROW_MARGIN },
  button: { position: 'absolute' },
});
