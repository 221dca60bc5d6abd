import { bassText, chordText, qualityParts, rootSymbol } from '@/lib/music/chord-symbol';
import type { ChordName } from '@/lib/music/chord-symbol';
import type { Key } from '@/lib/music/key';
import type { Ink, Run } from './drawing';
import { setText } from './lettering';
import type { ChordFont } from './lettering';

export interface Notation {
  font: ChordFont;
  /** Set for number notation. */
  numberKey?: Key;
}

/** A chord symbol at size 1, with the root's baseline at the origin. */
export interface Figure {
  runs: Run[];
  width: number;
}

/** How far a figure reaches above and below its baseline. */
export const FIGURE_ASCENT = 0.88;
const PLAIN_DESCENT = 0.1;
const BASS_DESCENT = 0.7;

/** Size and baseline of each part. A root's accidental is large and low, so that B♭9 cannot pass for B(♭9). */
const DECKS = {
  root: { size: 1, y: 0 },
  accidental: { size: 0.9, y: -0.13 },
  minor: { size: 0.62, y: 0 },
  raised: { size: 0.6, y: -0.35 },
  upper: { size: 0.5, y: -0.42 },
  lower: { size: 0.5, y: 0.03 },
  bass: { size: 0.64, y: 0.57 },
  alone: { size: 0.8, y: -0.06 },
};
type Deck = keyof typeof DECKS;

const PART_GAP = 0.03;
const BASS_INDENT = 0.2;
/** How far the extension reaches back over the minor sign. */
const MINOR_TUCK = 0.03;

export function descentOf(chords: readonly ChordName[]): number {
  return chords.some(({ root, bass }) => root && bass) ? BASS_DESCENT : PLAIN_DESCENT;
}

/** Fitting a chart asks for each chord many times, and a whole songbook holds only a few thousand different ones. */
const knownFigures = new Map<string, Figure>();

/** A tight figure saves width by putting its alteration under its extension. */
export function chordFigure(chord: ChordName, notation: Notation, isTight = false): Figure {
  const { root, quality, writtenQuality, bass, noChord } = chord;
  const name = `${notation.font} ${notation.numberKey?.root} ${isTight} ${noChord} ${root} ${bass} ${quality} ${writtenQuality}`;
  let figure = knownFigures.get(name);
  if (!figure) knownFigures.set(name, (figure = drawFigure(chord, notation, isTight)));
  return figure;
}

function drawFigure(chord: ChordName, { font, numberKey }: Notation, isTight: boolean): Figure {
  const figure: Figure = { runs: [], width: 0 };
  const put = (text: string, deck: Deck, x: number): number => {
    const { runs, end } = setText(text, font, { ...DECKS[deck], x, ink: 'chord' });
    figure.runs.push(...runs);
    figure.width = Math.max(figure.width, end);
    return end;
  };

  if (!chord.root) {
    put(chordText(chord, numberKey), 'alone', 0);
    return figure;
  }

  const { name, accidental, isDegree } = rootSymbol(chord.root, chord.quality, numberKey);
  const { minor, extension, alterations } = qualityParts(chord);
  const rootEnd = isDegree
    ? put(name, 'root', put(accidental, 'accidental', 0))
    : put(accidental, 'accidental', put(name, 'root', 0));
  const minorEnd = put(minor, 'minor', rootEnd + PART_GAP);
  const raisedStart = minorEnd - (minor ? MINOR_TUCK : 0);
  const stack = (upper: string, lower: string, x: number) => {
    put(upper, 'upper', x);
    put(lower, 'lower', x);
  };

  if (alterations.length === 2) {
    stack(alterations[0], alterations[1], Math.max(minorEnd, put(extension, 'raised', raisedStart)) + PART_GAP);
  } else if (alterations.length === 1 && extension && isTight) {
    stack(extension, alterations[0], minorEnd);
  } else {
    put(extension + alterations.join(''), 'raised', raisedStart);
  }
  if (chord.bass) put(bassText(chord, numberKey), 'bass', BASS_INDENT);
  return figure;
}

export interface Placement {
  x: number;
  baseline: number;
  size: number;
  squeeze: number;
  ink: Ink;
}

export function placeFigure({ runs }: Figure, { x, baseline, size, squeeze, ink }: Placement): Run[] {
  return runs.map((run) => ({
    ...run,
    x: x + run.x * size * squeeze,
    y: baseline + run.y * size,
    size: run.size * size,
    squeeze,
    ink,
  }));
}
