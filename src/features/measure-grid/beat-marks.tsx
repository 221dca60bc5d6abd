import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/constants/metrics';
import { useColors } from '@/hooks/use-colors';
import type { PlacedMeasure } from '@/lib/formats/lead-sheet/staff';

import type { GridCursor } from './grid-types';

const TICK_SIZE = 3;
const CURSOR_MARGIN = 2;
const MIN_CURSOR_WIDTH = 14;
/** The height of the cursor for alternate chords, as a multiple of the chords' size. */
export const ALTERNATE_LANE = 0.72;

/** From the measure's left edge: the chord on that beat, or the beat's share of the measure. */
function beatSpan({ x, room, chords }: PlacedMeasure, beat: number): { left: number; width: number } {
  const chord = chords.find(({ slot }) => slot.beat === beat);
  if (chord) return { left: chord.x - x, width: chord.width };
  const width = room.width / room.beats;
  return { left: room.x - x + (beat - 1) * width, width: Number.isInteger(beat) ? width : width / 2 };
}

/** A tap on a chord means that chord, even where it covers later beats. */
export function beatAt({ x, room, chords }: PlacedMeasure, offset: number): number {
  const chord = chords.find((lined) => x + offset >= lined.x && x + offset <= lined.x + lined.width);
  const beat = Math.floor(((x + offset - room.x) / room.width) * room.beats) + 1;
  return chord?.slot.beat ?? Math.min(room.beats, Math.max(1, beat));
}

/** The Editor's cursor, over a dot for each beat of its measure. */
export function BeatMarks({ placed, cursor }: { placed: PlacedMeasure; cursor: GridCursor }): ReactElement {
  const { accent, wash, muted } = useColors();
  const { x, room } = placed;
  const span = beatSpan(cursor.isAlternate ? { ...placed, chords: [] } : placed, cursor.beat);
  const box = { left: span.left - CURSOR_MARGIN, width: Math.max(MIN_CURSOR_WIDTH, span.width + 2 * CURSOR_MARGIN) };
  const lane = cursor.isAlternate ? { top: -ALTERNATE_LANE * room.size, height: ALTERNATE_LANE * room.size } : styles.onStaff;
  return (
    <>
      <View testID="cursor" style={[styles.cursor, box, lane, { borderColor: accent, backgroundColor: wash }]} />
      {Array.from({ length: room.beats }, (_, beat) => {
        const left = room.x - x + ((beat + 0.5) * room.width) / room.beats - TICK_SIZE / 2;
        return <View key={beat} style={[styles.tick, { left, backgroundColor: muted }]} />;
      })}
    </>
  );
}

const styles = StyleSheet.create({
  cursor: { position: 'absolute', borderWidth: 2, borderRadius: RADIUS.small, pointerEvents: 'none' },
  onStaff: { top: 0, bottom: 0 },
  tick: {
    position: 'absolute',
    bottom: TICK_SIZE + 1,
    width: TICK_SIZE,
    height: TICK_SIZE,
    borderRadius: RADIUS.pill,
    pointerEvents: 'none',
  },
});
