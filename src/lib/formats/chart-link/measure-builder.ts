import type { Meter } from '@/lib/music/meter';
import { MAX_MEASURES } from '@/lib/music/song';
import type { ChordSlot, Measure } from '@/lib/music/song';
import { beatOfAlternate, beatsOfCells } from './beats';
import { instructionOf } from './instructions';
import { MAX_BAR_SYMBOLS } from './limits';
import type { KnownBars } from './plain-bars';
import { readPlain } from './text';

const TOO_MANY_SYMBOLS = `One of its measures has more than ${MAX_BAR_SYMBOLS} symbols`;
const MAX_WARNINGS = 20;
/** Narrower gaps are layout, not a bar that somebody left blank. */
const BLANK_BAR_CELLS = 3;
/** To the sign, and from there to a coda, which may be written anywhere. */
const RETURNS_OF_A_JUMP = 2;

/** A chart being read. Its last fields describe the stretch since the latest barline. */
export interface MeasureBuilder {
  knownBars: KnownBars;
  measures: Measure[];
  warnings: string[];
  /** The opening meter, and the beats of the one in force. */
  timeSig: Meter;
  beatCount: number;
  /** The latest chord with a root. */
  lastChord: ChordSlot | null;
  chordCount: number;
  /** Counts generously how often repeats and jumps can turn a pass back. */
  mostReturns: number;
  /** The measure of each coda sign. */
  codaSigns: number[];
  /** Where the text's last `>` stands, once a comment has asked. */
  lastCommentEnd: number | undefined;
  /** Collects signs until a stretch turns out to be a bar, which then sets its chords. */
  measure: Measure;
  comments: string[];
  cellCount: number;
  symbolCount: number;
  /** The symbols, and the cell of each symbol and alternate. These lists are reused: their ends are stale. */
  symbols: ChordSlot[];
  cells: number[];
  alternateCells: number[];
  hasAlternates: boolean;
  /** The bar holds `x` (1) or `r` (2). */
  repeatBar: 0 | 1 | 2;
  /** The slash that opens the bar only holds its place. */
  opensInvisibly: boolean;
  /** The previous bar was `r`, and this stretch should be its blank second half. */
  owesSecondBar: boolean;
  opensWithPlainBarline: boolean;
}

export function createBuilder(knownBars: KnownBars): MeasureBuilder {
  return {
    measures: [], warnings: [], timeSig: '4/4', beatCount: 4, lastChord: null, codaSigns: [], measure: { chords: [] }, comments: [],
    cellCount: 0, symbolCount: 0, symbols: [], cells: [], alternateCells: [], hasAlternates: false, repeatBar: 0,
    chordCount: 0, mostReturns: 0, lastCommentEnd: undefined, knownBars, opensInvisibly: false, owesSecondBar: false, opensWithPlainBarline: false,
  };
}

export function warn(builder: MeasureBuilder, problem: string): void {
  const { warnings, measures } = builder;
  if (warnings.length > MAX_WARNINGS) return;
  const warning = warnings.length < MAX_WARNINGS ? `Measure ${measures.length + 1}: ${problem}` : 'More problems follow';
  if (!warnings.includes(warning)) warnings.push(warning);
}

export function pushMeasure(measures: Measure[], measure: Measure): void {
  if (measures.push(measure) > MAX_MEASURES) throw new Error(`It has more than ${MAX_MEASURES} measures`);
}

function pushLimited<T>(list: T[], item: T): void {
  if (list.push(item) > MAX_BAR_SYMBOLS) throw new Error(TOO_MANY_SYMBOLS);
}

/** Adds the second bar of an `r` that no blank stretch follows, and moves the closing barline past it. */
function addSecondBar(builder: MeasureBuilder): void {
  const { measures, codaSigns } = builder;
  const { repeatEnd, endBarline, ...first } = measures[measures.length - 1];
  measures[measures.length - 1] = first;
  for (let sign = codaSigns.length - 1; codaSigns[sign] === measures.length; sign--) codaSigns[sign]++;
  pushMeasure(measures, { chords: [], ...(repeatEnd && { repeatEnd }), ...(endBarline && { endBarline }) });
  builder.owesSecondBar = false;
}

export function addSymbol(builder: MeasureBuilder, slot: ChordSlot): void {
  if (builder.owesSecondBar) addSecondBar(builder);
  if (builder.symbolCount === MAX_BAR_SYMBOLS) throw new Error(TOO_MANY_SYMBOLS);
  builder.chordCount++;
  builder.symbols[builder.symbolCount] = slot;
  builder.cells[builder.symbolCount++] = builder.cellCount++;
}

export function addAlternate(builder: MeasureBuilder, slot: ChordSlot, cell: number): void {
  const alternates = (builder.measure.alternates ??= []);
  builder.alternateCells[alternates.length] = cell;
  builder.hasAlternates = true;
  builder.chordCount++;
  pushLimited(alternates, slot);
}

function applyComments(builder: MeasureBuilder, measure: Measure): void {
  const { comments } = builder;
  for (const comment of comments) {
    const instruction = instructionOf(comment);
    const text = readPlain(comment).trim();
    if (instruction) builder.mostReturns += instruction.repeatCount ?? RETURNS_OF_A_JUMP;
    if (instruction && !(instruction.jump && measure.jump)) Object.assign(measure, instruction);
    else if (text) pushLimited((measure.texts ??= []), text);
  }
  comments.length = 0;
}

function placeOnBeats(builder: MeasureBuilder, { chords, alternates }: Measure): void {
  const indent = chords.length > 0 ? builder.cells[0] : 0;
  const cells = builder.cells.slice(0, chords.length);
  for (let index = 0; index < cells.length; index++) cells[index] -= indent;
  const cellCount = builder.cellCount - indent;
  const { beatCount } = builder;
  const beats = beatsOfCells(cells, cellCount, beatCount);
  for (let index = 0; index < chords.length; index++) chords[index].beat = beats[index];
  if (!alternates) return;
  for (let index = 0; index < alternates.length; index++) {
    const cell = Math.min(cellCount - 1, Math.max(0, builder.alternateCells[index] - indent));
    alternates[index].beat = beatOfAlternate(cell, { cells, beats, cellCount, beatCount, alternateCount: alternates.length });
  }
  alternates.sort((one, other) => one.beat - other.beat);
}

/** Beside real chords, a repeat-bar sign is a slash. */
function applyRepeatBar(builder: MeasureBuilder, measure: Measure, bars: 1 | 2): void {
  if (measure.chords.some(({ root, bass, noChord }) => root ?? bass ?? noChord)) return;
  measure.repeatBar = bars;
  measure.chords = [];
  builder.owesSecondBar = bars === 2;
  if (builder.measures.length < bars) warn(builder, 'there is nothing to repeat, so it is N.C.');
}

function placeSymbols(builder: MeasureBuilder, measure: Measure): void {
  measure.chords = builder.symbols.slice(0, builder.symbolCount);
  builder.owesSecondBar = false;
  if (builder.repeatBar) applyRepeatBar(builder, measure, builder.repeatBar);
  if (builder.symbolCount > 1 || builder.hasAlternates) placeOnBeats(builder, measure);
  if (builder.opensInvisibly) measure.chords.shift();
  builder.symbolCount = builder.repeatBar = 0;
  builder.opensInvisibly = false;
}

function finishBar(builder: MeasureBuilder): void {
  const { measure } = builder;
  placeSymbols(builder, measure);
  if (builder.comments.length > 0) applyComments(builder, measure);
  pushMeasure(builder.measures, measure);
  builder.measure = { chords: measure.chords };
}

/** Padding is no bar: its signs wait for the next one, and its comments go to the previous one. */
function finishPadding(builder: MeasureBuilder, barline: string): void {
  const { measure, measures, cellCount } = builder;
  if (measures.length > 0 && builder.comments.length > 0) applyComments(builder, measures[measures.length - 1]);
  const looksLikeBar = builder.opensWithPlainBarline && barline === '|' && cellCount >= BLANK_BAR_CELLS;
  if (measures.length > 0 && (looksLikeBar || builder.hasAlternates)) warn(builder, 'a blank bar before it is not played');
  if (builder.hasAlternates) delete measure.alternates;
}

function markBarline(builder: MeasureBuilder, barline: string): void {
  builder.cellCount = 0;
  builder.hasAlternates = false;
  builder.opensWithPlainBarline = barline === '|';
  if (barline === '|') return;
  if (barline === '}') builder.mostReturns++;
  const previous: Measure | undefined = builder.measures[builder.measures.length - 1];
  if (barline === '[') builder.measure.doubleBarStart = true;
  else if (barline === '{') builder.measure.repeatStart = true;
  else if (previous && barline === '}') previous.repeatEnd = true;
  else if (previous && barline) previous.endBarline = barline === 'Z' ? 'final' : 'double';
}

/** Ends the stretch at a barline, or at the chart's end where `barline` is empty. */
export function addBarline(builder: MeasureBuilder, barline: string): void {
  if (builder.symbolCount > 0 || (builder.owesSecondBar && builder.cellCount > 0)) finishBar(builder);
  else finishPadding(builder, barline);
  if (builder.owesSecondBar && barline === '') addSecondBar(builder);
  markBarline(builder, barline);
}

/** Takes in the whole bars that were pushed from `first` on, the last of which ends at `barline`. */
export function finishRun(builder: MeasureBuilder, first: number, barline: string): void {
  const { measure, measures } = builder;
  measure.chords = measures[first].chords;
  measures[first] = measure;
  if (builder.comments.length > 0) applyComments(builder, measure);
  builder.measure = { chords: measure.chords };
  let last = measures.length - 1;
  while (measures[last].repeatBar) last--;
  const { chords } = measures[last];
  builder.lastChord = chords[chords.length - 1];
  markBarline(builder, barline);
}
