import { useLayoutState } from '@shopify/flash-list';
import { memo, useLayoutEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { useIsPastFirstFrame } from '@/hooks/use-first-frame';
import { layOutRow } from '@/lib/formats/lead-sheet/row-layout';
import type { Row } from '@/lib/formats/lead-sheet/rows';
import type { SheetStyle } from '@/lib/formats/lead-sheet/staff';

import { ALTERNATE_LANE } from './beat-marks';
import { DrawingView } from './drawing-view';
import type { GridHandlers, PlayingMeasure } from './grid-types';
import { MeasureCell } from './measure-cell';
import type { MeasureMarks } from './measure-cell';
import { ChordButtons, SectionButtons } from './row-buttons';
import { hasSameFields, hasSameItems } from './use-steady';

/** The paper beside the outer barlines. */
export const ROW_MARGIN = SPACE.sm;

export interface MeasureRowProps {
  row: Row;
  sheet: SheetStyle;
  /** One for each measure of the row. */
  marks: MeasureMarks[];
  /** Makes room over the staff, so that the cursor stays out of the row above. */
  hasAlternateCursor: boolean;
  hasChordButtons: boolean;
  hasSectionButtons: boolean;
  playing: PlayingMeasure;
  handlers: GridHandlers;
}

function RowContent(props: MeasureRowProps): ReactElement {
  const { row, sheet, marks, hasAlternateCursor, hasChordButtons, hasSectionButtons, playing, handlers } = props;
  const layout = layOutRow(row, sheet, hasAlternateCursor ? ALTERNATE_LANE : undefined);
  // Setting this state has the list move the later rows before the frame shows.
  const [listedHeight, setListedHeight] = useLayoutState(layout.height);
  useLayoutEffect(() => {
    if (listedHeight !== layout.height) setListedHeight(layout.height);
  }, [listedHeight, layout.height, setListedHeight]);
  // The music is drawn first. Its buttons, which cost more and show nothing, follow without holding up that frame.
  const isTouchable = useIsPastFirstFrame();
  return (
    <View testID="measure-row" style={[styles.row, { height: layout.height }]}>
      {isTouchable && layout.measures.map((placed, place) => (
        <MeasureCell key={place} {...{ placed, layout, playing, handlers }} numberKey={sheet.numberKey} {...marks[place]} />
      ))}
      <DrawingView drawing={layout} width={sheet.width} height={layout.height} />
      {isTouchable && hasChordButtons && <ChordButtons layout={layout} handlers={handlers} numberKey={sheet.numberKey} />}
      {isTouchable && hasSectionButtons && <SectionButtons layout={layout} handlers={handlers} />}
    </View>
  );
}

export const MeasureRow = memo(
  RowContent,
  ({ marks: marksBefore, ...before }, { marks, ...after }) => hasSameFields(before, after) && hasSameItems(marksBefore, marks),
);

const styles = StyleSheet.create({ row: { marginHorizontal: ROW_MARGIN } });
