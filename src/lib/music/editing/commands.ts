import { blankMeasures } from '../blank-forms';
import type { BlankFormId } from '../blank-forms';
import type { Key } from '../key';
import type { Meter } from '../meter';
import type { NoteName } from '../pitch';
import { barStart, placeCursor, rangeOf, stepCursor, touchedPlace } from './desk';
import type { Cursor, Desk } from './desk';
import { setDetails, setKey } from './details';
import type { Details } from './details';
import {
  deleteMeasures, insertBlank, insertMeasures, meterAt, meterRun, pasteMeasures, setMeter, takeMeasures,
} from './measures';
import { setSign } from './signs';
import type { Sign } from './signs';
import {
  clearBars, erase, shareBar, typeBass, typeNoChord, typeQuality, typeRepeatBar, typeRoot, typeSlash,
} from './typing';

/** Everything that the Editor can do to a chart. Notes and keys are at concert pitch. */
export type Command =
  | { type: 'note'; note: NoteName }
  | { type: 'quality'; quality: string }
  | { type: 'repeat-bar'; bars: 1 | 2 }
  | { type: 'bass' | 'bass-alone' | 'no-chord' | 'slash' | 'alternates' | 'same-bar' | 'erase' }
  | { type: 'step'; direction: 1 | -1 }
  | { type: 'point' | 'touch'; cursor: Cursor }
  | { type: 'select'; measure: number }
  | { type: 'next-bar' | 'toggle-selection' | 'select-all' | 'dismiss' }
  | { type: 'insert-before' | 'insert-after' | 'copy' | 'cut' | 'paste' | 'duplicate' | 'clear' | 'delete' }
  | { type: 'sign'; sign: Sign }
  | { type: 'meter' | 'opening-meter'; meter: Meter }
  | { type: 'details'; details: Details }
  | { type: 'key'; key: Key; movesChords: boolean }
  | { type: 'form'; form: BlankFormId };

function select(desk: Desk, anchor: number, head: number): Desk {
  const last = desk.chart.measures.length - 1;
  return { ...desk, selection: last < 0 ? null : { anchor: Math.min(anchor, last), head: Math.min(head, last) } };
}

function copy(desk: Desk): Desk {
  const clipboard = takeMeasures(desk.chart, rangeOf(desk));
  return clipboard.length > 0 ? { ...desk, clipboard } : desk;
}

/** The cursor stays with its bar, or takes the place of the deleted ones. */
function remove(desk: Desk): Desk {
  const { start, end } = rangeOf(desk);
  const { measure, beat } = desk.cursor;
  const cursor = measure > end ? { measure: measure - (end - start + 1), beat } : barStart(Math.min(measure, start));
  return { ...desk, chart: deleteMeasures(desk.chart, { start, end }), cursor };
}

/** Pasted bars replace the chords of selected ones, and any left over follow them. */
function paste(desk: Desk): Desk {
  if (desk.clipboard.length === 0) return desk;
  const { start, end } = rangeOf(desk);
  const selected = desk.selection ? end - start + 1 : 0;
  const cleared = desk.selection ? clearBars(desk).chart : desk.chart;
  const withOverflow = pasteMeasures(cleared, start + selected, desk.clipboard.slice(selected));
  const chart = pasteMeasures(withOverflow, start, desk.clipboard.slice(0, selected));
  return { ...desk, chart, cursor: barStart(start + desk.clipboard.length) };
}

function run(desk: Desk, command: Command, before: Desk): Desk {
  const { chart, cursor } = desk;
  const range = rangeOf(desk);
  const after = Math.min(range.end + 1, chart.measures.length);
  switch (command.type) {
    case 'note':
      return (before.noteRole === 'bass' ? typeBass : typeRoot)(desk, command.note);
    case 'quality':
      return typeQuality(desk, command.quality);
    case 'bass':
      return before.noteRole === 'bass' ? desk : { ...desk, noteRole: 'bass', cursor: before.justTyped ?? cursor };
    case 'bass-alone':
      return { ...desk, noteRole: 'bass', line: 'chords' };
    case 'no-chord':
      return typeNoChord(desk);
    case 'slash':
      return typeSlash(desk);
    case 'repeat-bar':
      return typeRepeatBar(desk, command.bars);
    case 'alternates':
      return { ...desk, line: desk.line === 'chords' ? 'alternates' : 'chords' };
    case 'same-bar':
      return shareBar(desk, (before.justTyped ?? cursor).measure);
    case 'erase':
      return desk.selection ? clearBars(desk) : erase(desk);
    case 'step':
      return stepCursor(desk, command.direction);
    case 'next-bar':
      return { ...desk, cursor: barStart(cursor.measure + 1) };
    case 'point':
      return { ...desk, cursor: command.cursor };
    case 'touch':
      if (desk.selection) return select(desk, desk.selection.anchor, command.cursor.measure);
      return { ...desk, cursor: touchedPlace(desk, command.cursor) };
    case 'select':
      return select({ ...desk, cursor: barStart(command.measure) }, command.measure, command.measure);
    case 'toggle-selection':
      return desk.selection ? desk : select(desk, cursor.measure, cursor.measure);
    case 'select-all':
      return select(desk, chart.measures.length, 0);
    case 'dismiss':
      return desk;
    case 'insert-before':
      return { ...desk, chart: insertBlank(chart, range.start, meterAt(chart, range.start)), cursor: barStart(range.start) };
    case 'insert-after':
      return { ...desk, chart: insertBlank(chart, after, meterAt(chart, range.end)), cursor: barStart(after) };
    case 'copy':
      return copy(desk);
    case 'cut':
      return remove(copy(desk));
    case 'paste':
      return paste(desk);
    case 'duplicate':
      if (range.start === chart.measures.length) return desk;
      return { ...desk, chart: insertMeasures(chart, after, takeMeasures(chart, range)), cursor: barStart(after) };
    case 'clear':
      return clearBars(desk);
    case 'delete':
      return remove(desk);
    case 'sign':
      return { ...desk, chart: setSign(chart, range, command.sign) };
    case 'meter':
      return { ...desk, chart: setMeter(chart, desk.selection ? range : meterRun(chart, range.start), command.meter) };
    case 'opening-meter':
      return { ...desk, chart: setMeter(chart, meterRun(chart, 0), command.meter) };
    case 'details':
      return { ...desk, chart: setDetails(chart, command.details) };
    case 'key':
      return { ...desk, chart: setKey(chart, command.key, command.movesChords) };
    case 'form':
      return { ...desk, chart: { ...chart, measures: blankMeasures(command.form) }, cursor: barStart(0) };
  }
}

/** A command acts on the selected bars and then dismisses the selection. Throws a `Refusal` where it cannot act. */
export function applyCommand(desk: Desk, command: Command): Desk {
  const next = run({ ...desk, noteRole: 'root', justTyped: null }, command, desk);
  return placeCursor({ ...next, selection: next.selection === desk.selection ? null : next.selection }, next.cursor);
}
