import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { SPACE, TOUCH_SIZE } from '@/constants/metrics';
import type { RowLayout } from '@/lib/formats/lead-sheet/row-layout';
import { sectionName } from '@/lib/formats/lead-sheet/sign-names';
import { chordText } from '@/lib/music/chord-symbol';
import type { Key } from '@/lib/music/key';

import { LONG_PRESS_MS } from './grid-types';
import type { GridHandlers } from './grid-types';

interface ButtonsProps {
  layout: RowLayout;
  handlers: GridHandlers;
}

export function ChordButtons({ layout, handlers, numberKey }: ButtonsProps & { numberKey?: Key }): ReactElement {
  const lane = { top: layout.staffTop, height: layout.staffHeight };
  const buttons = layout.measures.flatMap(({ cell, chords }) =>
    chords.map(({ slot, x, width }, place) => slot.root && (
      <Touchable
        key={`${cell.index} ${place}`}
        label={`Look up ${chordText(slot, numberKey)}`}
        delayLongPress={LONG_PRESS_MS}
        onPress={() => handlers.onPressChord?.(cell.index, place)}
        onLongPress={() => handlers.onLongPressMeasure?.(cell.index)}
        style={[styles.button, lane, { left: x, width, minWidth: width }]}
      />
    )),
  );
  return <>{buttons}</>;
}

export function SectionButtons({ layout, handlers }: ButtonsProps): ReactElement {
  const buttons = layout.sections.map(({ mark, measureIndex, x, y, width, height }) => (
    <Touchable
      key={measureIndex}
      label={`Loop section ${sectionName(mark)} from measure ${measureIndex + 1}`}
      delayLongPress={LONG_PRESS_MS}
      onPress={() => handlers.onPressSection?.(measureIndex)}
      onLongPress={() => handlers.onLongPressMeasure?.(measureIndex)}
      style={[styles.button, { left: x - SPACE.sm, width: width + 2 * SPACE.sm, top: y + (height - TOUCH_SIZE) / 2 }]}
    />
  ));
  return <>{buttons}</>;
}

const styles = StyleSheet.create({ button: { position: 'absolute' } });
