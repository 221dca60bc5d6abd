import type { Chart, ChordSlot } from '../song';
import { beatStops } from './beats';
import { meterAt } from './measures';
import type { LooseMeasure, MeasureRange } from './measures';

/** The measure after the last one is a place too: writing there lengthens the song. */
export interface Cursor {
  measure: number;
  beat: number;
}

/** A chart being edited, with all that decides what the next key does. */
export interface Desk {
  chart: Chart;
  cursor: Cursor;
  /** From the bar chosen first to the one chosen last. */
  selection: { anchor: number; head: number } | null;
  /** Chords are typed into the bar, or small above it. */
  line: 'chords' | 'alternates';
  /** What the next note key means. */
  noteRole: 'root' | 'bass';
  /** The symbol from which the cursor has just advanced. */
  justTyped: Cursor | null;
  clipboard: readonly LooseMeasure[];
}

export function openDesk(chart: Chart, clipboard: Desk['clipboard'] = []): Desk {
  return { chart, cursor: barStart(0), selection: null, line: 'chords', noteRole: 'root', justTyped: null, clipboard };
}

export function barStart(measure: number): Cursor {
  return { measure, beat: 1 };
}

/** The bars that a key acts on: the selected ones, or else the cursor's. */
export function rangeOf({ selection, cursor }: Pick<Desk, 'selection' | 'cursor'>): MeasureRange {
  const { anchor, head } = selection ?? { anchor: cursor.measure, head: cursor.measure };
  return { start: Math.min(anchor, head), end: Math.max(anchor, head) };
}

export function slotsIn({ chart, line }: Desk, measure: number): readonly ChordSlot[] {
  return chart.measures[measure]?.[line] ?? [];
}

export function slotAtCursor(desk: Desk): ChordSlot | undefined {
  return slotsIn(desk, desk.cursor.measure).find(({ beat }) => beat === desk.cursor.beat);
}

function stopsIn(desk: Desk, measure: number): number[] {
  const slots = slotsIn(desk, measure);
  const stops = beatStops(slots, meterAt(desk.chart, measure));
  if (desk.line === 'chords') return stops;
  return stops.filter((stop) => Number.isInteger(stop) || slots.some(({ beat }) => beat === stop));
}

/** The nearest place to `cursor` that the chart has. */
export function placeCursor(desk: Desk, cursor: Cursor): Desk {
  const measure = Math.max(0, Math.min(cursor.measure, desk.chart.measures.length));
  const distance = (stop: number): number => Math.abs(stop - cursor.beat);
  const beat = stopsIn(desk, measure).reduce((best, stop) => (distance(stop) < distance(best) ? stop : best));
  return { ...desk, cursor: { measure, beat } };
}

/** A finger is wider than a beat, so a first touch on a bar means the symbol under it, and only a second means the beat. */
export function touchedPlace(desk: Desk, touch: Cursor): Cursor {
  if (touch.measure === desk.cursor.measure) return touch;
  const begun = slotsIn(desk, touch.measure).filter(({ beat }) => beat < touch.beat + 1);
  return { measure: touch.measure, beat: begun[begun.length - 1]?.beat ?? 1 };
}

export function stepCursor(desk: Desk, direction: 1 | -1): Desk {
  const { measure, beat } = desk.cursor;
  const stops = stopsIn(desk, measure);
  const next = stops[stops.indexOf(beat) + direction];
  if (next !== undefined) return { ...desk, cursor: { measure, beat: next } };
  const neighbour = measure + direction;
  if (neighbour < 0 || neighbour > desk.chart.measures.length) return desk;
  return { ...desk, cursor: { measure: neighbour, beat: direction > 0 ? 1 : Math.max(...stopsIn(desk, neighbour)) } };
}
