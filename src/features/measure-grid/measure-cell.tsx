import { memo } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { GestureResponderEvent } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import type { RowLayout } from '@/lib/formats/lead-sheet/row-layout';
import { describeSigns } from '@/lib/formats/lead-sheet/sign-names';
import type { PlacedMeasure } from '@/lib/formats/lead-sheet/staff';
import { measureText } from '@/lib/music/chord-symbol';
import type { Key } from '@/lib/music/key';
import { useStore } from '@/lib/state/store';

import { beatAt, BeatMarks } from './beat-marks';
import { LONG_PRESS_MS } from './grid-types';
import type { GridCursor, GridHandlers, PlayingMeasure } from './grid-types';
import { hasSameFields } from './use-steady';

export interface MeasureMarks {
  isSelected: boolean;
  isLooped: boolean;
  cursor?: GridCursor;
  error?: string;
}

interface MeasureCellProps extends MeasureMarks {
  placed: PlacedMeasure;
  layout: RowLayout;
  numberKey?: Key;
  playing: PlayingMeasure;
  handlers: GridHandlers;
}

/** A browser's click has `offsetX` where a phone's touch has `locationX`; a key press has neither. */
function pressOffset(event: GestureResponderEvent | undefined): number {
  const { locationX, offsetX }: { locationX?: number; offsetX?: number } = event?.nativeEvent ?? {};
  return locationX ?? offsetX ?? 0;
}

/** The button and the coloured ground behind one measure. Its row draws the music on top. */
function CellContent(props: MeasureCellProps): ReactElement {
  const { placed, layout, numberKey, playing, handlers, isSelected, isLooped, cursor, error } = props;
  const { index, measure, isSpare } = placed.cell;
  const colors = useColors();
  const isPlaying = useStore(playing, (current) => current === index);
  const outline = error ? colors.danger : isPlaying && colors.accent;
  const fill = error ? colors.dangerWash : isPlaying || isSelected ? colors.wash : isLooped && colors.goldWash;
  const rule = isLooped ? colors.gold : isSelected && colors.accent;

  return (
    <Pressable
      role="button"
      aria-label={isSpare ? 'Add a measure' : `Measure ${index + 1}: ${measureText(measure, numberKey)}`}
      accessibilityHint={[error, isLooped && 'In the loop', describeSigns(measure)].filter(Boolean).join(', ')}
      accessibilityState={{ selected: isSelected }}
      delayLongPress={LONG_PRESS_MS}
      onLongPress={() => handlers.onLongPressMeasure?.(index)}
      onPress={(event) => {
        handlers.onPressMeasure?.(index);
        handlers.onPressBeat?.(index, beatAt(placed, pressOffset(event)));
      }}
      style={({ pressed }) => [
        styles.cell,
        { left: placed.x, width: placed.width, top: layout.staffTop, height: layout.staffHeight },
        fill && { backgroundColor: fill },
        pressed && { backgroundColor: colors.inset },
      ]}>
      {isSpare && (
        <View style={[styles.overlay, styles.spare, { borderColor: colors.track }]}>
          {!cursor && <Icon name="add" tone="muted" />}
        </View>
      )}
      {rule && (
        <View testID={isLooped ? 'looped-measure' : 'selected-measure'} style={[styles.rule, { backgroundColor: rule }]} />
      )}
      {outline && (
        <View
          testID={error ? 'measure-error' : 'playing-measure'}
          style={[styles.overlay, styles.outline, { borderColor: outline }]}
        />
      )}
      {cursor && <BeatMarks placed={placed} cursor={cursor} />}
    </Pressable>
  );
}

/** An edit lays its whole row out afresh, but mostly leaves the other measures where they were. */
function isSameCell({ placed: a, layout: aRow, ...before }: MeasureCellProps, { placed: b, layout: bRow, ...after }: MeasureCellProps): boolean {
  const isSamePlace = a.x === b.x && a.width === b.width && aRow.staffTop === bRow.staffTop && aRow.staffHeight === bRow.staffHeight;
  const isSameMusic = hasSameFields(a.cell, b.cell) && hasSameFields(a.room, b.room) && a.chords.every(({ width }, at) => width === b.chords[at].width);
  return isSamePlace && isSameMusic && hasSameFields(before, after);
}

export const MeasureCell = memo(CellContent, isSameCell);

const styles = StyleSheet.create({
  cell: { position: 'absolute' },
  overlay: { position: 'absolute', pointerEvents: 'none', borderRadius: RADIUS.small },
  /** Its sides lie on the barlines, which are drawn at each measure's right edge, so it touches no chord. */
  outline: { top: -2, bottom: -2, left: -1.5, right: -0.5, borderWidth: 2, borderRadius: 4 },
  spare: { inset: 4, borderWidth: 1, borderStyle: 'dashed', alignItems: 'center', justifyContent: 'center' },
  rule: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 3, pointerEvents: 'none' },
});
