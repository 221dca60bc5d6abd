import type { Drawing } from '@/lib/formats/lead-sheet/drawing';
import type { ReadableStore } from '@/lib/state/store';

export const LONG_PRESS_MS = 350;

/** Measures count from 0 and beats from 1. */
export interface GridCursor {
  measure: number;
  beat: number;
  isAlternate?: boolean;
}

/** Both ends belong to it. */
export interface MeasureRange {
  start: number;
  end: number;
}

export function rangeBetween(one: number, other: number): MeasureRange {
  return { start: Math.min(one, other), end: Math.max(one, other) };
}

export interface GridHandlers {
  onPressMeasure?: (measure: number) => void;
  onPressBeat?: (measure: number, beat: number) => void;
  onLongPressMeasure?: (measure: number) => void;
  /** Lets a long press go on as a drag, and reports each range that it reaches. */
  onSweep?: (range: MeasureRange) => void;
  onSweepEnd?: (range: MeasureRange) => void;
  /** Makes each chord a button of its own; `place` counts the measure's chords from 0. */
  onPressChord?: (measure: number, place: number) => void;
  /** Makes each section mark a button. */
  onPressSection?: (measure: number) => void;
}

export interface DrawingViewProps {
  drawing: Drawing;
  width: number;
  height: number;
  /** Takes the place of the chords' ink. */
  color?: string;
}

/** The measure being played. Each measure listens for itself, so that a move redraws only two. */
export type PlayingMeasure = ReadableStore<number | null>;
