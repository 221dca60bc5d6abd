import type { ChordSlot, Measure } from '@/lib/music/song';
import { beatsOfCells } from './beats';
import { readChord } from './chords';
import { pushMeasure } from './measure-builder';

/** By their text. Null marks text that is not plain. */
type Bars = Map<string, ChordSlot[] | null>;

/**
 * What the bars read so far have taught. A fake book has few different chords, and most of its bars come again.
 * Measures share these chords, which never change.
 */
export interface KnownBars {
  /** By their beat, then by their text. */
  chords: Map<number, Map<string, ChordSlot | null>>;
  /** By the meter's beats. */
  bars: Bars[];
  size: number;
}

interface GrowingChart {
  measures: Measure[];
  beatCount: number;
  chordCount: number;
  knownBars: KnownBars;
}

/** Looks plain, and a barline follows. */
const BAR = /[A-G\dabdhlostux^+#/, -]{1,60}(?=[|[\]{}Z])/y;
/** Several times what a jazz fake book teaches. Past it, all is forgotten, which keeps memory bounded. */
const MOST_KNOWN = 50_000;
const REPEAT_BAR = ' x  ';
/** The chords of the bar being read, and the cell of each. These lists are reused: their ends are stale. */
const words: string[] = [];
const cells: number[] = [];

export function createKnownBars(): KnownBars {
  return { chords: new Map(), bars: [], size: 0 };
}

function readPlainChord(word: string, beat: number): ChordSlot | null {
  if (!/^[A-G]/.test(word)) return null;
  const { slot, end, isKnown } = readChord(word, 0);
  slot.beat = beat;
  return isKnown && end === word.length && slot.writtenQuality === undefined ? slot : null;
}

function knownChord(word: string, beat: number, known: KnownBars): ChordSlot | null {
  let chords = known.chords.get(beat);
  if (!chords) known.chords.set(beat, (chords = new Map()));
  let chord = chords.get(word);
  if (chord === undefined) {
    chords.set(word, (chord = readPlainChord(word, beat)));
    known.size++;
  }
  return chord;
}

/** The chords of a bar that holds nothing but known chords, none for a repeat sign, and null for any other bar. */
function readPlainBar(text: string, beatCount: number, known: KnownBars): ChordSlot[] | null {
  if (text === REPEAT_BAR) return [];
  let count = 0;
  let cellCount = 0;
  for (let at = 0; at < text.length; ) {
    const start = at;
    const first = text[at++];
    // Commas and the size switches fill no cell.
    if (first === ',' || first === 's' || first === 'l') continue;
    if (first !== ' ') {
      while (at < text.length && text[at] !== ' ' && text[at] !== ',') at++;
      words[count] = text.slice(start, at);
      cells[count++] = cellCount;
    }
    if (count > 0) cellCount++;
  }
  if (count === 0) return null;
  const beats = beatsOfCells(cells.slice(0, count), cellCount, beatCount);
  const chords = new Array<ChordSlot>(count);
  for (let index = 0; index < count; index++) {
    const chord = knownChord(words[index], beats[index], known);
    if (!chord) return null;
    chords[index] = chord;
  }
  return chords;
}

function pushBar(chart: GrowingChart, chords: ChordSlot[]): void {
  pushMeasure(chart.measures, chords.length > 0 ? { chords } : { chords, repeatBar: 1 });
  chart.chordCount += chords.length || 1;
}

/** Adds bars for as long as each was met before and ends at a single barline, which needs no pattern. */
function pushKnownBars(chart: GrowingChart, bars: Bars, text: string, start: number): number {
  let at = start;
  for (let end = text.indexOf('|', at); end > at; end = text.indexOf('|', at)) {
    const chords = bars.get(text.slice(at, end));
    if (!chords) break;
    pushBar(chart, chords);
    at = end + 1;
  }
  return at;
}

/** Adds the bars from `start` on that hold only chords or a repeat sign. Returns the place after their last barline. */
export function pushPlainBars(chart: GrowingChart, text: string, start: number): number {
  const { beatCount, knownBars: known } = chart;
  if (known.size > MOST_KNOWN) Object.assign(known, createKnownBars());
  const bars = (known.bars[beatCount] ??= new Map());
  let at = start;
  for (BAR.lastIndex = at; BAR.test(text); BAR.lastIndex = at) {
    const end = BAR.lastIndex;
    const barText = text.slice(at, end);
    let chords = bars.get(barText);
    if (chords === undefined) {
      bars.set(barText, (chords = readPlainBar(barText, beatCount, known)));
      known.size++;
    }
    if (chords === null) break;
    pushBar(chart, chords);
    if (text[end] !== '|') return end + 1;
    at = pushKnownBars(chart, bars, text, end + 1);
  }
  return at;
}
