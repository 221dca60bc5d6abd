import type { ChordSlot, Measure } from '@/lib/music/song';
import { beatsOfCells } from './beats';
import { readChord } from './chords';

/**
 * What the bars read so far have taught. A fake book has few different chords, and most of its bars come again.
 * Null marks text that is not plain. Measures share these chords, which never change.
 */
export interface KnownBars {
  chords: Map<string, ChordSlot | null>;
  /** By the meter's beats, then by the bar's text. */
  bars: Map<string, ChordSlot[] | null>[];
}

interface GrowingChart {
  measures: Measure[];
  beatCount: number;
  chordCount: number;
  knownBars: KnownBars;
}

const BAR = '[A-G\\dabdhlostux^+#/, -]{1,60}';
/** Up to 16 bars that look plain, with single barlines between them and any barline after the last. */
const RUN = new RegExp(`(?:${BAR}\\|){0,15}${BAR}(?=[|[\\]{}Z])`, 'y');
/** Ten times what a jazz fake book teaches. Past it, all is forgotten, which keeps memory bounded. */
const MOST_KNOWN = 50_000;
const REPEAT_BAR = ' x  ';
/** An empty cell, or a chord. Commas and the size switches `s` and `l` fill no cell. */
const CELL = / |[^ ,sl][^ ,]*/g;

export function createKnownBars(): KnownBars {
  return { chords: new Map(), bars: [] };
}

function readPlainChord(word: string): ChordSlot | null {
  if (!/^[A-G]/.test(word)) return null;
  const { slot, end, isKnown } = readChord(word, 0);
  return isKnown && end === word.length && slot.writtenQuality === undefined ? slot : null;
}

/** The chords of a bar that holds nothing but known chords with something between them, or else null. */
function readPlainBar(text: string, beatCount: number, known: KnownBars): ChordSlot[] | null {
  const words = text.match(CELL) ?? [];
  const chords: ChordSlot[] = [];
  const cells: number[] = [];
  let cellCount = 0;
  for (let index = 0; index < words.length; index++) {
    const word = words[index];
    if (word !== ' ') {
      let chord = known.chords.get(word);
      if (chord === undefined) known.chords.set(word, (chord = readPlainChord(word)));
      if (chord === null) return null;
      chords.push(chord);
      cells.push(cellCount);
    }
    if (chords.length > 0) cellCount++;
  }
  if (chords.length === 0) return null;
  if (chords.length === 1) return [chords[0]];
  const beats = beatsOfCells(cells, cellCount, beatCount);
  for (let index = 1; index < chords.length; index++) {
    const { root, quality, bass } = chords[index];
    chords[index] = { beat: beats[index], root, quality, bass, noChord: false };
  }
  return chords.slice();
}

/** Adds the bars from `start` on that hold only chords or a repeat sign. Returns the place after their last barline. */
export function pushPlainBars(chart: GrowingChart, text: string, start: number): number {
  RUN.lastIndex = start;
  if (!RUN.test(text)) return start;
  const barTexts = text.slice(start, RUN.lastIndex).split('|');
  const { measures, beatCount, knownBars: known } = chart;
  const bars = (known.bars[beatCount] ??= new Map());
  let end = start;
  let chordCount = 0;
  for (let index = 0; index < barTexts.length; index++) {
    const barText = barTexts[index];
    let chords = bars.get(barText);
    if (chords === undefined) bars.set(barText, (chords = readPlainBar(barText, beatCount, known)));
    if (chords !== null) measures.push({ chords });
    else if (barText === REPEAT_BAR) measures.push({ chords: [], repeatBar: 1 });
    else break;
    chordCount += chords ? chords.length : 1;
    end += barText.length + 1;
  }
  chart.chordCount += chordCount;
  if (bars.size + known.chords.size > MOST_KNOWN) Object.assign(known, createKnownBars());
  return end;
}
