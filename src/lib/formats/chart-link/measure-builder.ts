import { beatsInBar } from '@/lib/music/meter';
import type { Meter } from '@/lib/music/meter';
import { MAX_MEASURES } from '@/lib/music/song';
import type { ChordSlot, Measure } from '@/lib/music/song';
import { beatOfAlternate, beatsOfCells } from './beats';
import { instructionOf } from './instructions';
import { MAX_BAR_SYMBOLS } from './limits';
import { readPlain } from './text';

const MAX_WARNINGS = 20;
/** Narrower gaps are layout, not a bar that somebody left blank. */
const BLANK_BAR_CELLS = 3;

/** A chart being read. Its last fields describe the stretch since the latest barline. */
export interface MeasureBuilder {
  measures: Measure[];
  warnings: string[];
  meter: Meter;
  /** The latest chord with a root. */
  lastChord: ChordSlot | null;
  /** The measure of each coda sign. */
  codaSigns: number[];
  /** Collects signs until a stretch turns out to be a bar. Its chords' beats are not yet set. */
  measure: Measure;
  comments: string[];
  cellCount: number;
  /** The cell of each chord and alternate. */
  cells: number[];
  alternateCells: number[];
  /** The slash that opens the bar only holds its place. */
  opensInvisibly: boolean;
  /** The previous bar was `r`, and this stretch should be its blank second half. */
  owesSecondBar: boolean;
  opensWithPlainBarline: boolean;
}

export function createBuilder(): MeasureBuilder {
  return {
    measures: [], warnings: [], meter: '4/4', lastChord: null, codaSigns: [], measure: { chords: [] }, comments: [],
    cellCount: 0, cells: [], alternateCells: [], opensInvisibly: false, owesSecondBar: false, opensWithPlainBarline: false,
  };
}

export function warn({ warnings, measures }: MeasureBuilder, problem: string): void {
  if (warnings.length > MAX_WARNINGS) return;
  const warning = warnings.length < MAX_WARNINGS ? `Measure ${measures.length + 1}: ${problem}` : 'More problems follow';
  if (!warnings.includes(warning)) warnings.push(warning);
}

function pushMeasure({ measures }: MeasureBuilder, measure: Measure): void {
  if (measures.push(measure) > MAX_MEASURES) throw new Error(`It has more than ${MAX_MEASURES} measures`);
}

function pushLimited<T>(list: T[], item: T): void {
  if (list.push(item) > MAX_BAR_SYMBOLS) throw new Error(`One of its measures has more than ${MAX_BAR_SYMBOLS} symbols`);
}

/** Adds the second bar of an `r` that no blank stretch follows, and moves the closing barline past it. */
function addSecondBar(builder: MeasureBuilder): void {
  const { measures, codaSigns } = builder;
  const { repeatEnd, endBarline, ...first } = measures[measures.length - 1];
  measures[measures.length - 1] = first;
  for (let sign = codaSigns.length - 1; codaSigns[sign] === measures.length; sign--) codaSigns[sign]++;
  pushMeasure(builder, { chords: [], ...(repeatEnd && { repeatEnd }), ...(endBarline && { endBarline }) });
  builder.owesSecondBar = false;
}

export function addSymbol(builder: MeasureBuilder, slot: ChordSlot): void {
  if (builder.owesSecondBar) addSecondBar(builder);
  builder.measure.chords.push(slot);
  pushLimited(builder.cells, builder.cellCount++);
}

export function addAlternate(builder: MeasureBuilder, slot: ChordSlot, cell: number): void {
  (builder.measure.alternates ??= []).push(slot);
  pushLimited(builder.alternateCells, cell);
}

function applyComments(comments: string[], measure: Measure): void {
  for (const comment of comments) {
    const instruction = instructionOf(comment);
    const text = readPlain(comment).trim();
    if (instruction && !(instruction.jump && measure.jump)) Object.assign(measure, instruction);
    else if (text) pushLimited((measure.texts ??= []), text);
  }
  comments.length = 0;
}

function placeOnBeats(builder: MeasureBuilder): void {
  const { measure, alternateCells } = builder;
  const { chords, alternates } = measure;
  if (measure.repeatBar && chords.some(({ root, bass, noChord }) => root ?? bass ?? noChord)) delete measure.repeatBar;
  if (measure.repeatBar) chords.length = 0;
  if (chords.length > 1 || alternates) {
    const indent = chords.length > 0 ? builder.cells[0] : 0;
    const cells = chords.map((_, index) => builder.cells[index] - indent);
    const cellCount = builder.cellCount - indent;
    const beatCount = beatsInBar(builder.meter);
    const beats = beatsOfCells(cells, cellCount, beatCount);
    for (let index = 0; index < chords.length; index++) chords[index].beat = beats[index];
    alternates?.forEach((slot, index) => {
      const cell = Math.min(cellCount - 1, Math.max(0, alternateCells[index] - indent));
      slot.beat = beatOfAlternate(cell, { cells, beats, cellCount, beatCount });
    });
    alternates?.sort((one, other) => one.beat - other.beat);
  }
  if (builder.opensInvisibly) chords.shift();
}

function finishBar(builder: MeasureBuilder): void {
  const { measure, measures } = builder;
  placeOnBeats(builder);
  if (builder.comments.length > 0) applyComments(builder.comments, measure);
  if (measure.repeatBar && measures.length < measure.repeatBar) warn(builder, 'there is nothing to repeat, so it is N.C.');
  pushMeasure(builder, measure);
  builder.owesSecondBar = measure.repeatBar === 2;
  builder.measure = { chords: [] };
  builder.opensInvisibly = false;
  builder.cells.length = 0;
}

/** Padding is no bar: its signs wait for the next one, and its comments go to the previous one. */
function finishPadding(builder: MeasureBuilder, barline: string): void {
  const { measure, measures, cellCount } = builder;
  if (measures.length > 0) applyComments(builder.comments, measures[measures.length - 1]);
  const looksLikeBar = builder.opensWithPlainBarline && barline === '|' && cellCount >= BLANK_BAR_CELLS;
  if (measures.length > 0 && (looksLikeBar || measure.alternates)) warn(builder, 'a blank bar before it is not played');
  if (measure.alternates) delete measure.alternates;
}

/** Ends the stretch at a barline, or at the chart's end where `barline` is empty. */
export function addBarline(builder: MeasureBuilder, barline: string): void {
  if (builder.cells.length > 0 || (builder.owesSecondBar && builder.cellCount > 0)) finishBar(builder);
  else finishPadding(builder, barline);
  if (builder.owesSecondBar && barline === '') addSecondBar(builder);
  builder.cellCount = 0;
  builder.alternateCells.length = 0;
  builder.opensWithPlainBarline = barline === '|';
  if (barline === '|') return;
  const previous: Measure | undefined = builder.measures[builder.measures.length - 1];
  if (barline === '[') builder.measure.doubleBarStart = true;
  else if (barline === '{') builder.measure.repeatStart = true;
  else if (previous && barline === '}') previous.repeatEnd = true;
  else if (previous && barline) previous.endBarline = barline === 'Z' ? 'final' : 'double';
}
