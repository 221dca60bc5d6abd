import { beatsInBar } from '@/lib/music/meter';
import type { Meter } from '@/lib/music/meter';
import { metersOf } from '@/lib/music/song';
import type { Chart, ChordSlot, Measure } from '@/lib/music/song';
import { beatOfAlternate, beatsOfCells } from './beats';
import { writeChord } from './chords';
import { instructionOf, jumpText } from './instructions';
import { MAX_BAR_SYMBOLS } from './limits';
import { verbatim, writeChartText } from './text';
import { LONE_CODA, meterToken, sectionToken, UNWRITTEN_SLASH } from './tokens';

const USUAL_CELLS = 4;
const FINE_CELL_COUNTS = Array.from({ length: MAX_BAR_SYMBOLS * 2 }, (_, index) => index + 2);
const ROUNDING_ERROR = 1e-9;

function cellOfBeat(beat: number, cellCount: number, beatCount: number): number {
  return Math.floor(((beat - 1) * cellCount) / beatCount + ROUNDING_ERROR);
}

function readsBack(beats: number[], alternates: readonly ChordSlot[], cellCount: number, beatCount: number): boolean {
  const cells = beats.map((beat) => cellOfBeat(beat, cellCount, beatCount));
  const isSame = (one: number, other: number): boolean => Math.abs(one - other) < ROUNDING_ERROR;
  const grid = { cells, beats, cellCount, beatCount, alternateCount: alternates.length };
  return (
    beatsOfCells(cells, cellCount, beatCount).every((beat, index) => isSame(beat, beats[index]) && cells[index] !== cells[index - 1]) &&
    alternates.every(({ beat }) => isSame(beatOfAlternate(cellOfBeat(beat, cellCount, beatCount), grid), beat))
  );
}

/** Four cells where that reads back the same, else a cell a beat, else the fewest that do. */
function cellCountFor(beats: number[], alternates: readonly ChordSlot[], beatCount: number): number {
  const fits = (cellCount: number): boolean => readsBack(beats, alternates, cellCount, beatCount);
  return [USUAL_CELLS, beatCount].find(fits) ?? FINE_CELL_COUNTS.find(fits) ?? Math.max(beatCount, beats.length);
}

/** The text of each cell. */
function writeCells({ chords, alternates = [], repeatBar }: Measure, beatCount: number, isSecondBar: boolean): string[] {
  const symbols = repeatBar ? [] : chords.map((slot) => ({ beat: slot.beat, text: writeChord(slot) }));
  if (!repeatBar && symbols[0]?.beat !== 1 && !(isSecondBar && symbols.length === 0)) symbols.unshift({ beat: 1, text: UNWRITTEN_SLASH });
  const cellCount = cellCountFor(symbols.map(({ beat }) => beat), alternates, beatCount);
  const cells = new Array<string>(cellCount).fill(' ');
  let cell = -1;
  symbols.forEach(({ beat, text }, index) => {
    cell = Math.min(cellCount - (symbols.length - index), Math.max(cell + 1, cellOfBeat(beat, cellCount, beatCount)));
    cells[cell] = text;
  });
  if (repeatBar) cells[repeatBar === 1 ? 1 : cellCount - 1] = repeatBar === 1 ? 'x' : 'r';
  const isCrowded = cells.some((text, index) => index > 0 && text !== ' ' && cells[index - 1] !== ' ');
  const needsComma = cells.map((text, index) => text !== ' ' && index + 1 < cellCount && cells[index + 1] !== ' ');
  for (const slot of alternates) cells[cellOfBeat(slot.beat, cellCount, beatCount)] += `(${writeChord(slot)})`;
  const texts = cells.map((text, index) => (needsComma[index] ? `${text},` : text));
  return isCrowded ? [`s${texts[0]}`, ...texts.slice(1, -1), `${texts[cellCount - 1]},l`] : texts;
}

function writeComment(text: string): string {
  const comment = writeChartText(text.replace(/[<>]/g, ''));
  return `<${comment.startsWith('*') || instructionOf(comment) ? verbatim(comment) : comment}>`;
}

function openingSigns(measure: Measure, meter: Meter | undefined, endingToken: string, codaToken: string): string {
  return [
    measure.sectionMark && sectionToken(measure.sectionMark),
    meter && meterToken(meter),
    endingToken,
    measure.segno && 'S',
    measure.coda && codaToken,
    measure.end && 'U',
    measure.fermata && 'f',
    measure.texts?.map(writeComment).join(''),
    measure.jump && `<${jumpText(measure.jump)}>`,
  ].join('');
}

/** These go before the last cell, where a player looks for them. */
function closingSigns({ toCoda, fine, repeatCount }: Measure): string {
  return [toCoda && 'Q', fine && '<Fine>', repeatCount && `<${repeatCount}x>`].join('');
}

function barlines(before: Measure | undefined, after: Measure | undefined): string {
  const closing = [before?.repeatEnd && '}', before?.endBarline && (before.endBarline === 'final' ? 'Z' : ']')].join('');
  const opening = [after?.doubleBarStart && '[', after?.repeatStart && '{'].join('');
  return closing + opening || '|';
}

/** The plain chart, before compression. */
export function writeMeasures(chart: Pick<Chart, 'timeSig' | 'measures'>): string {
  const { measures } = chart;
  const meters = metersOf(chart);
  const codaToken = measures.some(({ toCoda }) => toCoda) ? 'Q' : LONE_CODA;
  let lastEnding = 0;
  const bars = measures.map((measure, index) => {
    const { ending } = measure;
    if (measure.repeatStart) lastEnding = 0;
    // Other programs know three endings and a blank bracket, which reads as the next number.
    const isBlankBracket = ending !== undefined && ending > 3 && (ending === lastEnding + 1 || ending > 9);
    const endingToken = ending === undefined ? '' : `N${isBlankBracket ? 0 : ending}`;
    lastEnding = ending ?? lastEnding;
    const cells = writeCells(measure, beatsInBar(meters[index]), measures[index - 1]?.repeatBar === 2);
    const lastCell = cells.pop();
    const opening = openingSigns(measure, index === 0 ? meters[0] : measure.timeSigChange, endingToken, codaToken);
    return barlines(measures[index - 1], measure) + opening + cells.join('') + closingSigns(measure) + lastCell;
  });
  return `${bars.join('')}${barlines(measures[measures.length - 1], undefined)} `;
}
