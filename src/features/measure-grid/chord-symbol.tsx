import type { ReactElement } from 'react';

import { usePreference } from '@/features/preferences/store';
import { chordFigure, descentOf, FIGURE_ASCENT, placeFigure } from '@/lib/formats/lead-sheet/chord-figure';
import { moveDrawing } from '@/lib/formats/lead-sheet/drawing';
import type { ChordFont } from '@/lib/formats/lead-sheet/lettering';
import { signBlock } from '@/lib/formats/lead-sheet/sign-glyphs';
import type { SignName } from '@/lib/formats/lead-sheet/sign-glyphs';
import type { ChordName } from '@/lib/music/chord-symbol';
import type { Key } from '@/lib/music/key';

import { DrawingView } from './drawing-view';

/** Room for strokes that lean out of their letter. */
const MARGIN = 2;

interface SymbolProps {
  /** The size of a chord's root. */
  size: number;
  color?: string;
}

interface ChordSymbolProps extends SymbolProps {
  /** With a quality and no root, the quality is drawn alone. */
  slot: ChordName;
  /** The user's choice unless given. */
  font?: ChordFont;
  numberKey?: Key;
  /** A wider symbol narrows to this. */
  maxWidth?: number;
}

/** A picture only: the control or row around it carries the name. */
export function ChordSymbol({ slot, size, color, font, numberKey, maxWidth = Infinity }: ChordSymbolProps): ReactElement {
  const chordFont = usePreference('chordFont');
  const figure = chordFigure(slot, { font: font ?? chordFont, numberKey });
  const width = Math.min(figure.width * size, maxWidth - 2 * MARGIN);
  const baseline = FIGURE_ASCENT * size;
  const runs = placeFigure(figure, { x: MARGIN, baseline, size, squeeze: width / (figure.width * size), ink: 'chord' });
  const height = baseline + descentOf([slot]) * size + MARGIN;
  return <DrawingView drawing={{ runs, boxes: [] }} width={width + 2 * MARGIN} height={height} color={color} />;
}

export function SignSymbol({ name, size, color }: SymbolProps & { name: SignName }): ReactElement {
  const sign = signBlock(name, size, 'chord');
  const drawing = moveDrawing(sign, MARGIN, sign.height + MARGIN);
  return <DrawingView drawing={drawing} width={sign.width + 2 * MARGIN} height={sign.height + 2 * MARGIN} color={color} />;
}
