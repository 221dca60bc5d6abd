import { beatsInBar } from '@/lib/music/meter';
import { jumpMeasure } from '@/lib/music/play-order-signs';
import type { Chart, Measure } from '@/lib/music/song';
import { noChordSlot, readChord, slashSlot } from './chords';
import { addAlternate, addBarline, addSymbol, createBuilder, finishRun, warn } from './measure-builder';
import type { MeasureBuilder } from './measure-builder';
import { createKnownBars, pushPlainBars } from './plain-bars';
import { LONE_CODA, METERS_BY_TOKEN, SECTIONS_BY_TOKEN, UNWRITTEN_SLASH } from './tokens';

export interface ReadMeasures extends Pick<Chart, 'timeSig' | 'measures'> {
  warnings: string[];
  /** No pass turns back more often than this. */
  mostReturns: number;
  /** Every symbol counts, alternates and repeat signs too. */
  chordCount: number;
}

const SPACE = 32;
const CHORD_START = /[A-GW]/;
/** It would swallow the bars up to the next comment. */
const UNCLOSED_COMMENT = /<[^<>|]*\|[^<>]*</y;
const UNKNOWN_ROOT = /[H-Z][\dbmo^+#-]*(?:\/[A-G][b#]?)?/y;
const LONGEST_ALTERNATE = 120;

/** Takes the token at `start` and returns where the text goes on. */
type Reader = (builder: MeasureBuilder, text: string, start: number) => number;

function readCellChord(builder: MeasureBuilder, text: string, start: number): number {
  const { slot, end, isKnown } = readChord(text, start);
  if (slot.root) builder.lastChord = slot;
  const isBareW = !slot.root && !slot.bass && isKnown;
  addSymbol(builder, isBareW && builder.lastChord ? { ...builder.lastChord, beat: 1, bass: null } : slot);
  if (!isKnown) warn(builder, `unknown chord "${text.slice(start, end)}" became N.C.`);
  return end;
}

/** Most of a chart is runs of plain bars. Those are taken whole, not by the token. */
function readBarsOrChord(builder: MeasureBuilder, text: string, start: number): number {
  const { measures, symbolCount, hasAlternates, owesSecondBar } = builder;
  if (symbolCount > 0 || hasAlternates || owesSecondBar) return readCellChord(builder, text, start);
  const first = measures.length;
  const end = pushPlainBars(builder, text, start);
  if (end === start) return readCellChord(builder, text, start);
  finishRun(builder, first, text[end - 1]);
  return end;
}

function readAlternates(builder: MeasureBuilder, text: string, start: number): number {
  let cell = builder.cellCount - 1;
  let at = start + 1;
  const limit = Math.min(text.length, start + LONGEST_ALTERNATE);
  while (at < limit && !')|[]{}<('.includes(text[at])) {
    if (CHORD_START.test(text[at])) {
      const { slot, end, isKnown } = readChord(text, at);
      if (slot.root ?? slot.bass) addAlternate(builder, slot, cell++);
      else if (!isKnown) warn(builder, `unknown alternate chord "${text.slice(at, end)}" was left out`);
      at = end;
    } else if (text[at++] === 'n') addAlternate(builder, noChordSlot(), cell++);
  }
  return text[at] === ')' ? at + 1 : at;
}

function readComment(builder: MeasureBuilder, text: string, start: number): number {
  UNCLOSED_COMMENT.lastIndex = start;
  builder.lastCommentEnd ??= text.lastIndexOf('>');
  if (start > builder.lastCommentEnd || UNCLOSED_COMMENT.test(text)) return readUnknown(builder, text, start);
  const close = text.indexOf('>', start);
  builder.comments.push(text.slice(start + 1, close).replace(/^\*\d\d|</g, '').replaceAll('=', ' ').trim());
  return close + 1;
}

function readMeter(builder: MeasureBuilder, text: string, start: number): number {
  const token = text.slice(start, start + 3);
  const meter = METERS_BY_TOKEN.get(token);
  if (meter) {
    if (builder.measures.length === 0) builder.timeSig = meter;
    else builder.measure.timeSigChange = meter;
    builder.beatCount = beatsInBar(meter);
  } else if (/T\d\d/.test(token)) warn(builder, `unknown time signature "${token}" was skipped`);
  else return readUnknown(builder, text, start);
  return start + 3;
}

function readSection(builder: MeasureBuilder, text: string, start: number): number {
  const token = text.slice(start, start + 2);
  const mark = SECTIONS_BY_TOKEN.get(token);
  if (mark) builder.measure.sectionMark = mark;
  else if (/\*[A-Y]/i.test(token)) warn(builder, `unknown section mark "${token}" was skipped`);
  else return readUnknown(builder, text, start);
  return start + 2;
}

function readEnding(builder: MeasureBuilder, text: string, start: number): number {
  if (text.startsWith('N.C.', start)) {
    addSymbol(builder, noChordSlot());
    return start + 4;
  }
  if (!/\d/.test(text.charAt(start + 1))) return readUnknown(builder, text, start);
  builder.measure.ending = Number(text[start + 1]);
  return start + 2;
}

/** What looks like a chord keeps its place as N.C.; any other character is skipped. */
function readUnknown(builder: MeasureBuilder, text: string, start: number): number {
  UNKNOWN_ROOT.lastIndex = start;
  const symbol = UNKNOWN_ROOT.exec(text)?.[0];
  if (symbol && (symbol.length > 1 || symbol === 'H')) {
    addSymbol(builder, noChordSlot());
    warn(builder, `unknown chord "${symbol.slice(0, 20)}" became N.C.`);
    return start + symbol.length;
  }
  const character = String.fromCodePoint(text.codePointAt(start) as number);
  warn(builder, `unknown symbol "${character}" was skipped`);
  return start + character.length;
}

function readSpaces(builder: MeasureBuilder, text: string, start: number): number {
  let end = start + 1;
  while (end < text.length && text.charCodeAt(end) === SPACE) end++;
  builder.cellCount += end - start;
  return end;
}

function readBarline(builder: MeasureBuilder, text: string, start: number): number {
  addBarline(builder, text[start]);
  return start + 1;
}

function readSign(builder: MeasureBuilder, text: string, start: number): number {
  switch (text[start]) {
    case 'x': case 'r':
      addSymbol(builder, slashSlot());
      builder.repeatBar = text[start] === 'x' ? 1 : 2; break;
    case 'p':
      if (builder.symbolCount === 0) builder.opensInvisibly = text.startsWith(UNWRITTEN_SLASH, start);
      addSymbol(builder, slashSlot()); break;
    case 'n': addSymbol(builder, noChordSlot()); break;
    case 'S': builder.measure.segno = true; break;
    case 'Q': builder.codaSigns.push(builder.measures.length); break;
    case 'f': builder.measure.fermata = true; break;
    case 'U': builder.measure.end = true; break;
  }
  return start + 1;
}

const READERS: [firstCharacters: string, reader: Reader][] = [
  ['ABCDEFGW', readBarsOrChord],
  [' \u00a0', readSpaces],
  ['|[]{}Z', readBarline],
  ['xrpnSQfU', readSign],
  ['*', readSection],
  ['T', readMeter],
  ['N', readEnding],
  ['(', readAlternates],
  ['<', readComment],
  [',slY\n\r\t', (_builder, _text, start) => start + 1],
];
const READERS_BY_CODE = Array.from({ length: 256 }, (_, code) =>
  READERS.find(([characters]) => characters.includes(String.fromCharCode(code)))?.[1]);

function readTokens(builder: MeasureBuilder, text: string): void {
  for (let at = 0; at < text.length; ) at = (READERS_BY_CODE[text.charCodeAt(at)] ?? readUnknown)(builder, text, at);
  addBarline(builder, '');
}

/** The last coda sign starts the coda and earlier ones lead to it. So does a lone sign before its "al Coda". */
function placeCodaSigns(measures: Measure[], signs: number[], isLoneCoda: boolean): void {
  const places = signs.filter((index) => index < measures.length);
  const last = places.pop();
  if (last === undefined) return;
  const leadsToCoda =
    places.length === 0 && !isLoneCoda &&
    measures.some(({ jump }, index) => jump?.to === 'coda' && jumpMeasure(measures, index) >= last);
  for (const index of places) measures[index].toCoda = true;
  measures[last][leadsToCoda ? 'toCoda' : 'coda'] = true;
}

/** Numbers blank brackets, and gives a repeat that never opens its start in the first measure. */
function completeRepeats(measures: Measure[]): void {
  let hasStart = false;
  let ending = 0;
  for (const measure of measures) {
    if (measure.repeatStart) [hasStart, ending] = [true, 0];
    if (measure.ending !== undefined) ending = measure.ending ||= ending + 1;
    if (measure.repeatEnd && !hasStart) hasStart = measures[0].repeatStart = true;
  }
}

/** Reads a plain chart. Throws where it is past a limit. */
export function readMeasures(text: string, knownBars = createKnownBars()): ReadMeasures {
  const builder = createBuilder(knownBars);
  readTokens(builder, text);
  const { timeSig, measures, warnings, mostReturns, chordCount } = builder;
  placeCodaSigns(measures, builder.codaSigns, builder.codaSigns.length === 1 && text.includes(LONE_CODA));
  if ((text.includes('}') && !measures[0]?.repeatStart) || text.includes('N0')) completeRepeats(measures);
  return { timeSig, measures, warnings, mostReturns, chordCount };
}
